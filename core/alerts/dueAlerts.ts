import { MINUTE_MS } from "../dates";
import { alertsFor, type AlertInputs, type PlannedAlert } from "./planAlerts";

/** iOS rejects a time that has passed when the call lands, so none this close is scheduled. */
export const MIN_LEAD_MS = 5000;
/** Android may hold an inexact alarm for an hour, and longer while it saves battery. */
const DELIVERY_DELAY_MS = 120 * MINUTE_MS;

/** An alert that the system still lists. */
export interface PendingAlert extends Pick<PlannedAlert, "id" | "date" | "fireAt" | "body"> {
  areaId: string;
}

/** Whether an alert is still right but too near its time to be scheduled again if cancelled. */
export function isAboutToRing(pending: PendingAlert, inputs: AlertInputs, now: number): boolean {
  return (
    pending.fireAt > now - DELIVERY_DELAY_MS &&
    // Twice the lead, since the clock moves on between cancelling and scheduling.
    pending.fireAt < now + 2 * MIN_LEAD_MS &&
    alertsFor(inputs, pending.date).some(
      ({ id, fireAt, body }) =>
        id === pending.id && fireAt === pending.fireAt && body === pending.body,
    )
  );
}
