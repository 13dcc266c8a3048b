import Constants from "expo-constants";
import * as Notifications from "expo-notifications";

import { localPushService } from "./localPushService";
import { isPush, watchTaps } from "./notificationTaps";
import type { PushService } from "./pushService.types";

const REGISTRATION_TIMEOUT_MS = 15_000;

const devicePushService: PushService = {
  async register() {
    let timer: ReturnType<typeof setTimeout> | undefined;
    // Offline, iOS never answers.
    const timeout = new Promise<null>((resolve) => {
      timer = setTimeout(() => resolve(null), REGISTRATION_TIMEOUT_MS);
    });
    try {
      const token = await Promise.race([Notifications.getDevicePushTokenAsync(), timeout]);
      return typeof token?.data === "string" ? token.data : null;
    } catch {
      return null;
    } finally {
      clearTimeout(timer);
    }
  },

  onUrgentNotice(handler) {
    const stopTaps = watchTaps(isPush, () => handler("opened"));
    const arrivals = Notifications.addNotificationReceivedListener(({ request }) => {
      if (isPush(request)) handler("arrived");
    });
    return () => {
      stopTaps();
      arrivals.remove();
    };
  },

  unregister: () => Notifications.unregisterForNotificationsAsync(),
};

export const pushService: PushService =
  Constants.expoConfig?.extra?.devicePush === true ? devicePushService : localPushService;
