import { makePackage } from "../../test-support/packages";
import { pendingAlerts, system } from "./fakeNotifications";
import { newProcess } from "./launchApp";
import { phone, publish } from "./phone";

export const idle = () => jest.advanceTimersByTimeAsync(1000);
export const at = (day, time) => Date.parse(`${day}T${time}:00+09:00`);
export const bodiesFor = (date) =>
  pendingAlerts()
    .filter(({ id }) => id.endsWith(date))
    .map(({ body }) => body);

/** Launches all of the app but its screens, which is many times quicker. */
export async function launchAlerts() {
  newProcess();
  const stores = {
    ...require("@/store/alertsStore"),
    ...require("@/store/recordsStore"),
    ...require("@/store/refreshStore"),
    ...require("@/store/setupStore"),
    openDay: jest.fn(),
    openNotices: jest.fn(),
  };
  const { keepCurrent, keepTime, loadStoredState } = require("@/store/lifecycle");
  keepTime();
  void loadStoredState().then(() => {
    keepCurrent();
    require("@/store/alertLifecycle").keepAlertsCurrent(stores);
  });
  await idle();
  return stores;
}

export async function setUpAlerts(content = makePackage(), permission = "granted") {
  system().permission = permission;
  publish(content);
  const stores = await launchAlerts();
  void stores.chooseArea(content.areas[0].id);
  await idle();
  return stores;
}

export async function resumeAlerts(time = Date.now()) {
  jest.setSystemTime(time);
  phone.listeners.appState.forEach((listener) => listener("active"));
  await idle();
}
