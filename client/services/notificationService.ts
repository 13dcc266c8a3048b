import Constants from "expo-constants";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { openSettings } from "expo-linking";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { isDay } from "@core/dates";

import type { NotificationService } from "./notificationService.types";
import { isPush, watchTaps } from "./notificationTaps";

const CHANNEL_ID = "collection-alerts";
const ANDROID_12 = 31;

async function isChannelMuted(): Promise<boolean> {
  if (Platform.OS !== "android") return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID).catch(() => null);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

export const notificationService: NotificationService = {
  showInForeground: () =>
    Notifications.setNotificationHandler({
      // Android shows no banner without a sound.
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    }),

  async prepare(name) {
    if (Platform.OS !== "android") return;
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
  },

  async permission() {
    const { status, canAskAgain, ios } = await Notifications.getPermissionsAsync();
    const { PROVISIONAL, EPHEMERAL } = Notifications.IosAuthorizationStatus;
    if (status === "granted" || ios?.status === PROVISIONAL || ios?.status === EPHEMERAL) {
      return (await isChannelMuted()) ? "denied" : "allowed";
    }
    // Android 13 says "denied" before it has ever asked, and earlier versions have no prompt.
    const hasPrompt = Platform.OS !== "android" || Platform.Version >= 33;
    return canAskAgain && hasPrompt ? "canAsk" : "denied";
  },

  async ask() {
    await Notifications.requestPermissionsAsync();
  },

  async pending() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({
      id: identifier,
      date: String(content.data?.date),
      fireAt: Number(content.data?.fireAt),
      areaId: String(content.data?.areaId),
      body: content.body ?? "",
    }));
  },

  async schedule({ id, date, fireAt, title, body }, areaId) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      // iOS reads a trigger back only as a countdown, so the instant travels in the data.
      content: { title, body, sound: true, data: { date, fireAt, areaId } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireAt,
        channelId: CHANNEL_ID,
      },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  onTap: (handler) =>
    watchTaps(
      (request) => !isPush(request),
      ({ content }) => {
        const date = content.data?.date;
        if (isDay(date)) handler(date);
      },
    ),

  openSettings: () => openSettings(),
  canOpenExactAlarmSettings: Platform.OS === "android" && Platform.Version >= ANDROID_12,

  async openExactAlarmSettings() {
    const data = `package:${Constants.expoConfig?.android?.package}`;
    await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data }).catch(() =>
      openSettings(),
    );
  },
};
