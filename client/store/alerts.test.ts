import { TODAY, TOMORROW, makePackage, makeType, weeklyRows } from "../../test-support/packages";
import {
  at,
  bodiesFor,
  idle,
  launchAlerts,
  resumeAlerts,
  setUpAlerts,
} from "../test-support/alertProcess";
import { response } from "../test-support/fakeNetwork";
import { deliveredAlerts, pendingAlerts, system } from "../test-support/fakeNotifications";
import { phone, publish } from "../test-support/phone";

const row = (date, ...wasteTypeIds) => ({ areaId: "north-1", date, wasteTypeIds });

test("a Friday with no row gets no alert on the evening before", async () => {
  jest.setSystemTime(at("2026-12-24", "07:00"));
  const fridays = weeklyRows("north-1", { 5: ["burnable"] });
  await setUpAlerts(
    makePackage({ collectionDays: fridays.filter(({ date }) => date !== "2027-01-01") }),
  );
  const evenings = pendingAlerts().filter(({ body }) => body.startsWith("Tomorrow"));
  expect(evenings.slice(0, 2).map(({ fireAt }) => fireAt)).toEqual([
    at("2026-12-24", "19:00"),
    at("2027-01-07", "19:00"),
  ]);
});

test.each([
  [503, "Unavailable"],
  [200, "<html>Sign in to Wi-Fi</html>"],
])("alerts are intact after a %i that says %s, and a restart", async (status, text) => {
  await setUpAlerts();
  const before = pendingAlerts();
  phone.served["version.json"] = phone.served["package.json"] = () => response(status, text);
  await resumeAlerts();
  await launchAlerts();
  expect(before).toHaveLength(60);
  expect(pendingAlerts()).toEqual(before);
});

test("two rows for one date make one alert of each kind", async () => {
  await setUpAlerts(
    makePackage({ collectionDays: [row(TOMORROW, "cans"), row(TOMORROW, "burnable")] }),
  );
  expect(bodiesFor(TOMORROW)).toEqual(["Tomorrow: Burnable, Cans", "Today: Burnable, Cans"]);
});

test("a type that an update adds alerts, and a muted one stays muted", async () => {
  const { setTypeAlert } = await setUpAlerts();
  setTypeAlert("cans", false);
  await idle();
  publish(
    makePackage({
      version: 2,
      wasteTypes: [...makePackage().wasteTypes, makeType("glass", "Glass")],
      collectionDays: [row(TOMORROW, "cans", "glass")],
    }),
  );
  const { useRecordsStore } = await launchAlerts();
  expect(bodiesFor(TOMORROW)).toEqual(["Tomorrow: Glass", "Today: Glass"]);
  expect(useRecordsStore.getState().settings.alertTypeIds).toEqual([
    "burnable",
    "plastic",
    "glass",
  ]);
});

test("a type that stops needing a booking alerts, unless the resident turned it off", async () => {
  const withPickup = (version, pickup) =>
    makePackage({
      version,
      wasteTypes: [makeType("bulky", "Bulky", { pickup }), makeType("metal", "Metal", { pickup })],
      collectionDays: [row(TOMORROW, "bulky", "metal")],
      items: [],
    });
  const { setTypeAlert } = await setUpAlerts(withPickup(1, "onRequest"));
  expect(bodiesFor(TOMORROW)).toEqual([]);
  setTypeAlert("metal", true);
  setTypeAlert("metal", false);
  publish(withPickup(2, "scheduled"));
  await resumeAlerts();
  expect(bodiesFor(TOMORROW)).toEqual(["Tomorrow: Bulky", "Today: Bulky"]);
});

test("a resume that changes nothing writes nothing", async () => {
  await setUpAlerts();
  phone.beforeRecordStep = jest.fn();
  await resumeAlerts();
  expect(phone.beforeRecordStep).not.toHaveBeenCalled();
});

test("a launch, a refresh and a settings change that overlap leave only the last plan", async () => {
  await setUpAlerts();
  publish(makePackage({ version: 2, collectionDays: [row(TOMORROW, "cans")] }));
  system().beforeCall = () => new Promise((resolve) => setTimeout(resolve, 50));
  const { updateSettings, useRecordsStore } = await launchAlerts();
  updateSettings({ dayBeforeTime: "20:00" });
  await jest.advanceTimersByTimeAsync(20_000);
  expect(pendingAlerts().map(({ fireAt, body }) => [fireAt, body])).toEqual([
    [at(TODAY, "20:00"), "Tomorrow: Cans"],
    [at(TOMORROW, "06:30"), "Today: Cans"],
  ]);
  expect(useRecordsStore.getState().scheduledAlerts).toHaveLength(2);
});

test("alerts that the system dropped or refused come back on resume", async () => {
  await setUpAlerts();
  const all = pendingAlerts();
  system().pending.clear();
  system().beforeCall = (name, id) => {
    if (name === "schedule" && id === all[0].id) throw new Error("Refused");
  };
  await resumeAlerts();
  expect(pendingAlerts()).toEqual(all.slice(1));
  system().beforeCall = () => {};
  await resumeAlerts();
  expect(pendingAlerts()).toEqual(all);
});

test("a due alert that Android still holds is spared until it turns wrong", async () => {
  const { setTypeAlert } = await setUpAlerts();
  system().holding = true;
  await resumeAlerts(at(TODAY, "19:20"));
  expect(bodiesFor(TOMORROW)).toEqual(["Tomorrow: Burnable", "Today: Burnable"]);
  expect(pendingAlerts()).toHaveLength(60);
  setTypeAlert("burnable", false);
  await idle();
  expect(bodiesFor(TOMORROW)).toEqual([]);
});

test("opening the app seconds before an alert does not lose it", async () => {
  const { useAlertsStore } = await setUpAlerts();
  await resumeAlerts(at(TODAY, "19:00") - 3000);
  await jest.advanceTimersByTimeAsync(5000);
  expect(deliveredAlerts().map(({ body }) => body)).toEqual(["Tomorrow: Burnable"]);
  expect(useAlertsStore.getState().upcoming[0].body).toBe("Today: Burnable");
});

test("alerts follow the permission, and the plan is listed either way", async () => {
  const { askPermission, useAlertsStore } = await setUpAlerts(makePackage(), "notAsked");
  expect(useAlertsStore.getState().permission).toBe("canAsk");
  expect([system().prompts, pendingAlerts().length]).toEqual([0, 0]);
  await askPermission();
  expect(pendingAlerts()).toHaveLength(60);
  system().permission = "denied";
  await resumeAlerts();
  expect(useAlertsStore.getState().permission).toBe("denied");
  expect([useAlertsStore.getState().upcoming.length, pendingAlerts().length]).toEqual([60, 0]);
});

test("a refused prompt counts as denied, though Android would allow another", async () => {
  const { askPermission, useAlertsStore } = await setUpAlerts(makePackage(), "notAsked");
  system().answer = "notAsked";
  await askPermission();
  expect(useAlertsStore.getState().permission).toBe("denied");
});

test("a prompt that failed to show is no refusal", async () => {
  const { askPermission, useAlertsStore } = await setUpAlerts(makePackage(), "notAsked");
  system().beforeCall = (name) => name === "ask" && Promise.reject(new Error("No activity"));
  await askPermission();
  expect(useAlertsStore.getState().permission).toBe("canAsk");
});

test("on Android, a muted channel counts as denied", async () => {
  const { useAlertsStore } = await setUpAlerts();
  require("react-native").Platform.OS = "android";
  await resumeAlerts();
  const channel = system().channels.get([...system().pending.values()][0].trigger.channelId);
  expect(channel).toEqual({ name: "Collection alerts", importance: 6 });
  channel.importance = 2;
  await resumeAlerts();
  expect(useAlertsStore.getState().permission).toBe("denied");
});

test("a change of area or language rewrites the alerts, and a lost area cancels them", async () => {
  const { chooseArea, updateRecords } = await setUpAlerts();
  void chooseArea("south-1");
  await idle();
  expect(bodiesFor(TOMORROW)).toEqual(["Tomorrow: Cans", "Today: Cans"]);
  updateRecords(() => ({ language: "ja" }));
  await idle();
  expect(bodiesFor(TOMORROW)).toEqual(["明日：Cans", "今日：Cans"]);
  const areas = makePackage().areas.slice(0, 1);
  publish(makePackage({ version: 2, areas, collectionDays: [row(TOMORROW, "cans")] }));
  await resumeAlerts();
  expect(pendingAlerts()).toEqual([]);
});

test("a launch that cannot read the content keeps the alerts", async () => {
  await setUpAlerts();
  phone.files.clear();
  phone.connected = false;
  await launchAlerts();
  expect(pendingAlerts()).toHaveLength(60);
});

test("a reset in the middle of scheduling leaves no record and no alert", async () => {
  const { resetApp, useRecordsStore } = await setUpAlerts();
  system().beforeCall = () => new Promise((resolve) => setTimeout(resolve, 50));
  await resumeAlerts(at(TODAY, "19:30"));
  void resetApp();
  await jest.advanceTimersByTimeAsync(20_000);
  expect([pendingAlerts(), deliveredAlerts()]).toEqual([[], []]);
  expect(useRecordsStore.getState()).toEqual(require("./records").NO_RECORDS);
});
