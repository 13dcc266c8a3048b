import { never, phone } from "./phone";

const MAX_PENDING = 64;

/** The system's side of notifications. It outlives the app's process, as the rest of `phone` does. */
export const system = () =>
  (phone.notifications ??= {
    /** "notAsked", "granted" or "denied". */
    permission: "notAsked",
    /** What the resident answers to the prompt. */
    answer: "granted",
    prompts: 0,
    pending: new Map(),
    delivered: [],
    channels: new Map(),
    /** Called with the call's name and target before each one; may throw, wait or kill. */
    beforeCall: (_name, _id) => {},
    lastResponse: null,
    getPushToken: async () => ({ type: "ios", data: "device-token" }),
    pushRegistered: false,
    backgroundAvailable: true,
    registeredTasks: new Set(),
    intents: [],
  });

/** What the running process has handed to the system. A kill replaces `phone.listeners`. */
export const app = () =>
  (phone.listeners.notifications ??= {
    handler: null,
    taps: new Set(),
    arrivals: new Set(),
    tasks: new Map(),
  });

/** Delivers what has fallen due, unless `system().holding` says that Android is delaying it. */
function deliverDue() {
  const { pending, delivered, holding } = system();
  for (const request of inFireOrder(pending)) {
    if (holding || request.trigger.date > Date.now()) break;
    pending.delete(request.identifier);
    delivered.push(request);
  }
}

const inFireOrder = (pending) =>
  [...pending.values()].sort((a, b) => a.trigger.date - b.trigger.date);

const summary = ({ identifier, content, trigger }) => ({
  id: identifier,
  title: content.title,
  body: content.body,
  fireAt: trigger.date,
});

export function pendingAlerts() {
  deliverDue();
  return inFireOrder(system().pending).map(summary);
}

export function deliveredAlerts() {
  deliverDue();
  return system().delivered.map(summary);
}

export const PUSH = { identifier: "push-1", content: { data: {} }, trigger: { type: "push" } };

export function tapNotification(request) {
  const response = { notification: { request, date: Date.now() } };
  system().lastResponse = response;
  app().taps.forEach((listener) => listener(response));
}

function listen(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** expo-notifications for one process. Once that is killed, its calls never land. */
export function fakeNotifications() {
  const owner = phone.process;
  const call =
    (name, effect) =>
    async (...args) => {
      if (phone.process === owner) await system().beforeCall(name, args[0]?.identifier ?? args[0]);
      if (phone.process !== owner) return never();
      deliverDue();
      return effect(...args);
    };
  // Like Android 13, it says "denied" before it has ever asked.
  const permission = () => ({
    status: system().permission === "granted" ? "granted" : "denied",
    canAskAgain: system().permission !== "denied",
  });

  return {
    AndroidImportance: { NONE: 2, HIGH: 6 },
    IosAuthorizationStatus: { PROVISIONAL: 3, EPHEMERAL: 4 },
    SchedulableTriggerInputTypes: { DATE: "date" },
    setNotificationHandler: (handler) => (app().handler = handler),
    getPermissionsAsync: call("permission", permission),
    requestPermissionsAsync: call("ask", () => {
      if (system().permission === "notAsked") {
        system().prompts++;
        system().permission = system().answer;
      }
      return permission();
    }),
    // Only the resident can change the importance of a channel that exists.
    setNotificationChannelAsync: call("channel", (id, channel) =>
      system().channels.set(id, { ...channel, ...system().channels.get(id), name: channel.name }),
    ),
    getNotificationChannelAsync: async (id) => system().channels.get(id) ?? null,
    getAllScheduledNotificationsAsync: call("list", () =>
      [...system().pending.values()].map((request) => ({
        ...request,
        trigger: { type: "timeInterval" },
      })),
    ),
    scheduleNotificationAsync: call("schedule", (request) => {
      const { pending } = system();
      if (request.trigger?.type !== "date") throw new Error("It would fire at once");
      if (request.trigger.date - Date.now() < 1000) throw new Error("The time has passed");
      if (pending.has(request.identifier) || pending.size < MAX_PENDING) {
        pending.set(request.identifier, request);
      }
      return request.identifier;
    }),
    cancelScheduledNotificationAsync: call("cancel", (id) => void system().pending.delete(id)),
    dismissAllNotificationsAsync: call("dismiss", () => void (system().delivered = [])),
    getLastNotificationResponse: () => system().lastResponse,
    clearLastNotificationResponse: () => (system().lastResponse = null),
    addNotificationResponseReceivedListener: (listener) => listen(app().taps, listener),
    addNotificationReceivedListener: (listener) => listen(app().arrivals, listener),
    getDevicePushTokenAsync: call("register", async () => {
      const token = await system().getPushToken();
      system().pushRegistered = true;
      return token;
    }),
    unregisterForNotificationsAsync: call("unregister", () => {
      system().pushRegistered = false;
    }),
  };
}

export const fakeTaskManager = { defineTask: (name, task) => app().tasks.set(name, task) };

export const fakeBackgroundTask = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: async () => (system().backgroundAvailable ? 2 : 1),
  registerTaskAsync: async (name) => void system().registeredTasks.add(name),
};

export const fakeIntentLauncher = {
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: "android.settings.REQUEST_SCHEDULE_EXACT_ALARM" },
  startActivityAsync: async (action, options) => system().intents.push({ action, ...options }),
};
