import * as Notifications from "expo-notifications";

export const isPush = ({ trigger }: Notifications.NotificationRequest): boolean =>
  trigger !== null && "type" in trigger && trigger.type === "push";

/** Reports each accepted tap once, including the one that started the app. Returns how to stop. */
export function watchTaps(
  accepts: (request: Notifications.NotificationRequest) => boolean,
  handler: (request: Notifications.NotificationRequest) => void,
): () => void {
  let lastTap: string | undefined;
  function report(response: Notifications.NotificationResponse | null): void {
    if (!response || !accepts(response.notification.request)) return;
    const { request, date } = response.notification;
    Notifications.clearLastNotificationResponse();
    // The tap that started the app can reach the listener too.
    const tap = `${request.identifier} ${date}`;
    if (tap === lastTap) return;
    lastTap = tap;
    handler(request);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  report(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}
