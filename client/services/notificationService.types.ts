import type { PendingAlert } from "@core/alerts/dueAlerts";
import type { PlannedAlert } from "@core/alerts/planAlerts";
import type { Day } from "@core/dates";

export type NotificationPermission = "allowed" | "canAsk" | "denied" | "unsupported";

/** Local alerts. Any call may reject. */
export interface NotificationService {
  /** Lets notifications show while the app is open. Call it from the entry file. */
  showInForeground(): void;
  /** Creates or renames Android's channel, which must exist before asking or scheduling. */
  prepare(channelName: string): Promise<void>;
  permission(): Promise<NotificationPermission>;
  /** Shows the system's prompt, if it still will. */
  ask(): Promise<void>;
  pending(): Promise<PendingAlert[]>;
  /** Replaces any alert of the same id. */
  schedule(alert: PlannedAlert, areaId: string): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes what has already been delivered. */
  dismissAll(): Promise<void>;
  /** Reports each tap once, including the one that started the app. Returns how to stop. */
  onTap(handler: (date: Day) => void): () => void;
  openSettings(): Promise<void>;
  canOpenExactAlarmSettings: boolean;
  openExactAlarmSettings(): Promise<void>;
}
