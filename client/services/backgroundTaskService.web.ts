import type { BackgroundTaskService } from "./backgroundTaskService.types";

/** Nothing runs once a page is closed. */
export const backgroundTaskService: BackgroundTaskService = {
  define: () => {},
  register: async () => {},
};
