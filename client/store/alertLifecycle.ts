import type { Day } from "@core/dates";

import { backgroundTaskService } from "@/services/backgroundTaskService";
import { notificationService } from "@/services/notificationService";
import { pushService } from "@/services/pushService";

import { registerPush, unregisterPush } from "./alertPush";
import { rescheduleAlerts, useAlertsStore } from "./alertsStore";
import { useContentStore } from "./contentStore";
import { useDeviceStore } from "./deviceStore";
import { onResume } from "./lifecycle";
import { useRecordsStore } from "./recordsStore";
import { refreshAfresh } from "./refreshStore";

interface Destinations {
  openDay(date: Day): void;
  openNotices(): void;
}

/** Keeps alerts and push current while the app runs, and follows taps. Returns how to stop. */
export function keepAlertsCurrent({ openDay, openNotices }: Destinations): () => void {
  const reschedule = (): void => void rescheduleAlerts();
  reschedule();
  backgroundTaskService.register().catch(() => {});

  const stops = [
    onResume(reschedule),
    useContentStore.subscribe(reschedule),
    useRecordsStore.subscribe((records, before) => {
      if (records.settings !== before.settings || records.language !== before.language)
        reschedule();
    }),
    useDeviceStore.subscribe((device, before) => {
      const next = useAlertsStore.getState().upcoming[0];
      if (device.language !== before.language || (next && next.fireAt <= device.now)) reschedule();
    }),
    notificationService.onTap(openDay),
    pushService.onUrgentNotice((event) => {
      if (event === "opened") openNotices();
      void refreshAfresh();
    }),
    followPushSetting(),
  ];
  return () => stops.forEach((stop) => stop());
}

function followPushSetting(): () => void {
  let registered = false;
  function follow(): void {
    const { settings } = useRecordsStore.getState();
    const allowed = useAlertsStore.getState().permission === "allowed";
    if (settings?.urgentPushEnabled && allowed && !registered) {
      registered = true;
      void registerPush();
    } else if (!settings?.urgentPushEnabled && registered) {
      registered = false;
      if (settings) void unregisterPush();
    }
  }
  /** Finishes what failed for want of a network. */
  function retry(): void {
    const { settings } = useRecordsStore.getState();
    if (registered && !settings?.pushToken) void registerPush();
    if (settings?.pushToken && !settings.urgentPushEnabled) void unregisterPush();
  }
  retry();
  follow();
  const stops = [
    useRecordsStore.subscribe(follow),
    useAlertsStore.subscribe(follow),
    onResume(retry),
  ];
  return () => stops.forEach((stop) => stop());
}
