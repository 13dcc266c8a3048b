import { backgroundTaskService } from "@/services/backgroundTaskService";
import { notificationService } from "@/services/notificationService";

import { rescheduleAlerts } from "./alertsStore";
import { useContentStore } from "./contentStore";
import { loadStoredState } from "./lifecycle";
import { refreshContent } from "./refreshStore";

/** What must be in place before any screen is, since the system may start the app without one. */
export function defineAlertHandlers(): void {
  notificationService.showInForeground();
  backgroundTaskService.define(topUpAlerts);
}

async function topUpAlerts(): Promise<boolean> {
  if (!(await loadStoredState())) return false;
  // First from the stored copy: the system may end the task during a slow download.
  await rescheduleAlerts();
  const { copyName } = useContentStore.getState();
  await refreshContent();
  if (useContentStore.getState().copyName !== copyName) await rescheduleAlerts();
  return true;
}
