import type { NotificationService } from "./notificationService.types";

const nothing = async (): Promise<void> => {};

/** A page cannot ring once it is closed, so the browser only lists the plan. */
export const notificationService: NotificationService = {
  showInForeground: () => {},
  prepare: nothing,
  permission: async () => "unsupported",
  ask: nothing,
  pending: async () => [],
  schedule: nothing,
  cancel: nothing,
  dismissAll: nothing,
  onTap: () => () => {},
  openSettings: nothing,
  canOpenExactAlarmSettings: false,
  openExactAlarmSettings: nothing,
};
