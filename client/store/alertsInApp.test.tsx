import { act, screen, within } from "@testing-library/react-native";

import { TODAY, TOMORROW, makeNotice, makePackage } from "../../test-support/packages";
import { at, bodiesFor } from "../test-support/alertProcess";
import {
  app,
  deliveredAlerts,
  pendingAlerts,
  system,
  tapNotification,
} from "../test-support/fakeNotifications";
import { launchApp, settle, setUpApp, tap } from "../test-support/launchApp";
import { killProcess, publish } from "../test-support/phone";

const currentRoute = () => require("@/navigation/navigationRef").navigationRef.getCurrentRoute();

async function setUpWithAlerts(areaId) {
  await setUpApp(makePackage(), areaId, /^Allow/);
}

async function openSettings() {
  await tap(screen.getByTestId("tab-more"));
  await tap(screen.getByText("Settings"));
}

test("acceptance 4: at 20:00 a notification reads Tomorrow: Burnable", async () => {
  await setUpWithAlerts();
  act(() => require("./recordsStore").updateSettings({ dayBeforeTime: "20:00" }));
  await settle();
  killProcess();
  jest.setSystemTime(at(TODAY, "20:00") - 1);
  expect(deliveredAlerts()).toEqual([]);
  jest.setSystemTime(at(TODAY, "20:00"));
  expect(deliveredAlerts().map(({ body }) => body)).toEqual(["Tomorrow: Burnable"]);
});

test("acceptance 5: with Cans off, a day with only Cans has no alert", async () => {
  await setUpWithAlerts("south-1");
  expect(bodiesFor(TOMORROW)).toEqual(["Tomorrow: Cans", "Today: Cans"]);
  await openSettings();
  await tap(screen.getByRole("switch", { name: /Cans/ }));
  expect(bodiesFor(TOMORROW)).toEqual([]);
  expect(pendingAlerts()[0].body).toBe("Tomorrow: Burnable");
});

test("acceptance 10: a schedule change shows a banner, is unread, and moves the alert", async () => {
  await setUpWithAlerts();
  expect(bodiesFor(TOMORROW)).toEqual(["Tomorrow: Burnable", "Today: Burnable"]);
  expect(screen.queryByTestId("change-banner")).toBeNull();
  publish(
    makePackage({
      version: 2,
      notices: [makeNotice("swap", { category: "scheduleChange", affectedDates: [TOMORROW] })],
      collectionDays: makePackage().collectionDays.map((row) =>
        row.date === TOMORROW ? { ...row, wasteTypeIds: ["plastic"] } : row,
      ),
    }),
  );
  await launchApp();
  expect(screen.getByTestId("change-banner")).toHaveTextContent(/Notice swap/);
  expect(within(screen.getByTestId("tab-more")).getByTestId("unread-dot")).toBeOnTheScreen();
  expect(bodiesFor(TOMORROW)).toEqual(["Tomorrow: Plastic", "Today: Plastic"]);
});

test("a tapped alert opens its day, from another screen and from a cold start", async () => {
  await setUpWithAlerts();
  await openSettings();
  act(() => tapNotification(system().pending.get("sameDay-2027-01-18")));
  await settle();
  expect(currentRoute()).toMatchObject({ name: "Calendar", params: { date: "2027-01-18" } });

  killProcess();
  tapNotification(system().pending.get("dayBefore-2027-02-03"));
  await launchApp();
  expect(currentRoute()).toMatchObject({ name: "Calendar", params: { date: "2027-02-03" } });
  expect(screen.getByTestId("day-2027-02-03")).toBeOnTheScreen();

  await launchApp();
  expect(currentRoute().params?.date).toBeUndefined();
});

test("an urgent push opens Notices and refreshes", async () => {
  await setUpWithAlerts();
  const before = pendingAlerts();
  publish(makePackage({ version: 2, notices: [makeNotice("storm")] }));
  act(() => require("@/services/localPushService").fireUrgentNotice());
  await settle();
  expect(screen.getByTestId("notice-storm")).toBeOnTheScreen();
  expect(pendingAlerts()).toEqual(before);
});

test("the entry file defines the task, and lets alerts show while the app is open", async () => {
  await launchApp();
  require("../index");
  expect([...app().tasks.keys()]).toEqual([...system().registeredTasks]);
  expect(await app().handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});
