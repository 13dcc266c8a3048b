import { create } from "zustand";

import { alertText } from "@core/alerts/alertText";
import { withTypeAlert, withTypesSeen } from "@core/alerts/alertTypes";
import { isAboutToRing, type PendingAlert } from "@core/alerts/dueAlerts";
import { planAlerts, type PlannedAlert } from "@core/alerts/planAlerts";
import { localizeAreaContent } from "@core/content/areaContent";

import { notificationService } from "@/services/notificationService";
import type { NotificationPermission } from "@/services/notificationService.types";
import { oneAtATime } from "@/services/oneAtATime";
import { replaceAlerts } from "@/services/replaceAlerts";

import { unregisterPush } from "./alertPush";
import { loadContent, savedAreaId, useContentStore } from "./contentStore";
import { currentLanguage } from "./deviceStore";
import { NO_RECORDS, type ScheduledAlert } from "./records";
import { updateRecords, updateSettings, useRecordsStatus, useRecordsStore } from "./recordsStore";

interface AlertsState {
  permission: NotificationPermission | "unknown";
  /** The plan in fire order, whatever the permission. */
  upcoming: PlannedAlert[];
}

export const useAlertsStore = create<AlertsState>(() => ({ permission: "unknown", upcoming: [] }));

const inTurn = oneAtATime();
let waiting: Promise<void> | null = null;

/** Brings the phone's alerts in line with the stores. Calls made while one runs share the next. */
export function rescheduleAlerts(): Promise<void> {
  waiting ??= inTurn(async () => {
    try {
      // Before the next call is let in, so that this write does not ask for another run.
      rememberTypes();
    } finally {
      waiting = null;
    }
    await readPermission();
    await applyPlan();
  });
  return waiting;
}

export async function askPermission(): Promise<void> {
  await prepareChannel();
  // A prompt that failed to show has no answer, and so is no refusal.
  const answer = await notificationService
    .ask()
    .then(() => notificationService.permission())
    .catch(() => null);
  updateRecords(() => ({ promptRefused: answer === "canAsk" }));
  await rescheduleAlerts();
}

export const openNotificationSettings = (): Promise<void> => notificationService.openSettings();

export const { canOpenExactAlarmSettings } = notificationService;

export async function openExactAlarmSettings(): Promise<void> {
  await notificationService.openExactAlarmSettings();
  // Alarms set before the permission was given stay inexact.
  await rescheduleAlerts();
}

export function setTypeAlert(typeId: string, on: boolean): void {
  const { settings } = useRecordsStore.getState();
  if (settings) updateSettings(withTypeAlert(settings, typeId, on));
}

/** Clears every record and alert. The city's content stays, so setup works offline. */
export async function resetApp(): Promise<void> {
  // The reschedule clears the list of alerts, once it has cancelled them.
  updateRecords(({ scheduledAlerts }) => ({ ...NO_RECORDS, scheduledAlerts }));
  void unregisterPush();
  await Promise.all([
    loadContent(),
    rescheduleAlerts(),
    notificationService.dismissAll().catch(() => {}),
  ]);
}

// Expo Go has no channels, and its alerts ring without one.
const prepareChannel = (): Promise<void> =>
  notificationService.prepare(alertText[currentLanguage()].channelName).catch(() => {});

async function readPermission(): Promise<void> {
  await prepareChannel();
  const permission = await notificationService.permission().catch(() => null);
  const refused = permission === "canAsk" && useRecordsStore.getState().promptRefused;
  if (permission) useAlertsStore.setState({ permission: refused ? "denied" : permission });
}

function rememberTypes(): void {
  const { settings } = useRecordsStore.getState();
  const { content } = useContentStore.getState();
  if (!settings || !content) return;
  const choices = withTypesSeen(content, settings);
  if (choices.seenTypeIds.length > settings.seenTypeIds.length) updateSettings(choices);
}

async function applyPlan(): Promise<void> {
  if (useRecordsStatus.getState().phase !== "loaded") return;
  const { settings } = useRecordsStore.getState();
  const { loaded, content, areaId } = useContentStore.getState();
  // The saved area's days are still being read, and their arrival reschedules.
  if (settings && (!loaded || areaId !== settings.areaId)) return;

  if (!settings || !content) {
    useAlertsStore.setState({ upcoming: [] });
    // Content that cannot be read is no reason to drop this area's alerts.
    return replaceWith([], (pending) => pending.areaId === settings?.areaId);
  }

  const language = currentLanguage();
  const inputs = { content: localizeAreaContent(content, language), settings, language };
  const upcoming = planAlerts(inputs, Date.now());
  useAlertsStore.setState({ upcoming });
  // A permission that could not be read may well be there.
  const mayRing = ["allowed", "unknown"].includes(useAlertsStore.getState().permission);
  await replaceWith(
    mayRing ? upcoming : [],
    (pending) => mayRing && isAboutToRing(pending, inputs, Date.now()),
  );
}

async function replaceWith(
  plan: PlannedAlert[],
  spare: (pending: PendingAlert) => boolean,
): Promise<void> {
  const known = useRecordsStore.getState().scheduledAlerts;
  const { scheduled, leftIds } = await replaceAlerts({
    plan,
    spare,
    areaId: savedAreaId() ?? "",
    knownIds: known.map((alert) => alert.localNotificationId),
  });
  const scheduledAlerts = [
    ...known.filter((alert) => leftIds.has(alert.localNotificationId)),
    ...scheduled.map(recordOf),
  ];
  if (JSON.stringify(scheduledAlerts) !== JSON.stringify(known)) {
    updateRecords(() => ({ scheduledAlerts }));
  }
}

function recordOf({ id, fireAt, kind, date }: PlannedAlert): ScheduledAlert {
  return { localNotificationId: id, fireAt: new Date(fireAt).toISOString(), kind, date };
}
