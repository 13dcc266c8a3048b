import { MIN_LEAD_MS, type PendingAlert } from "@core/alerts/dueAlerts";
import { MAX_PENDING_ALERTS, type PlannedAlert } from "@core/alerts/planAlerts";

import { notificationService } from "./notificationService";

interface Replacement {
  plan: PlannedAlert[];
  areaId: string;
  /** What was scheduled last time, in case the system cannot list it. */
  knownIds: string[];
  spare(pending: PendingAlert): boolean;
}

/**
 * Cancels the old alerts, then schedules the plan. Nothing is skipped for being listed already:
 * Android keeps listing alarms that it has dropped. Never rejects.
 */
export async function replaceAlerts({ plan, areaId, knownIds, spare }: Replacement): Promise<{
  scheduled: PlannedAlert[];
  /** The ids of the old alerts that were spared, or could not be cancelled. */
  leftIds: Set<string>;
}> {
  const pending = await notificationService.pending().catch(() => null);
  const sparedIds = new Set(pending?.filter(spare).map(({ id }) => id));
  const oldIds = (pending?.map(({ id }) => id) ?? knownIds).filter((id) => !sparedIds.has(id));
  const leftIds = new Set(sparedIds);
  await Promise.all(
    oldIds.map((id) => notificationService.cancel(id).catch(() => leftIds.add(id))),
  );

  const scheduled: PlannedAlert[] = [];
  for (const alert of plan) {
    const isFull = !leftIds.has(alert.id) && scheduled.length + leftIds.size >= MAX_PENDING_ALERTS;
    if (isFull || sparedIds.has(alert.id) || alert.fireAt < Date.now() + MIN_LEAD_MS) continue;
    try {
      await notificationService.schedule(alert, areaId);
      scheduled.push(alert);
      leftIds.delete(alert.id);
    } catch {
      // The rest still count, and the next reschedule tries this one again.
    }
  }
  return { scheduled, leftIds };
}
