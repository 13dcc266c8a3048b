import * as BackgroundTask from "expo-background-task";
import { defineTask } from "expo-task-manager";

import type { BackgroundTaskService } from "./backgroundTaskService.types";

// Registering again ignores new options, so a new interval needs a new name.
const TASK_NAME = "top-up-alerts";
const MINIMUM_INTERVAL_MINUTES = 6 * 60;

export const backgroundTaskService: BackgroundTaskService = {
  define: (task) =>
    defineTask(TASK_NAME, async () => {
      const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
      return (await task().catch(() => false)) ? Success : Failed;
    }),

  async register() {
    const status = await BackgroundTask.getStatusAsync();
    if (status !== BackgroundTask.BackgroundTaskStatus.Available) return;
    await BackgroundTask.registerTaskAsync(TASK_NAME, {
      minimumInterval: MINIMUM_INTERVAL_MINUTES,
    });
  },
};
