import type { AreaContent } from "@core/content/areaContent";

import type { Stored } from "./storedContentService";

/** A spare of the area's file that is read without waiting. It may be missing, or a step behind. */
export interface LaunchCopy {
  read(areaId: string | null): Stored<AreaContent> | null;
  write(areaId: string | null, stored: Stored<AreaContent> | null): void;
}
