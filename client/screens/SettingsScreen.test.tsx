import { fireEvent, screen, within } from "@testing-library/react-native";

import { makePackage } from "../../test-support/packages";
import { pendingAlerts, system } from "../test-support/fakeNotifications";
import { launchApp, resumeApp, settle, setUpApp, tap, type } from "../test-support/launchApp";
import { phone, publish } from "../test-support/phone";
import { uriOfPart } from "../test-support/startStores";

let mockAndroid = false;
jest.mock("react-native/Libraries/Utilities/Platform", () => {
  const { default: ios } = jest.requireActual("react-native/Libraries/Utilities/Platform");
  const android = { ...ios, OS: "android", Version: 34 };
  return { __esModule: true, default: mockAndroid ? android : ios };
});
afterEach(() => (mockAndroid = false));

const ALLOW = "Allow notifications";
const OFF = "Notifications are off for this app";
const button = (name) => screen.getByRole("button", { name });
const toggle = (name) => screen.getByRole("switch", { name });
const upcoming = () => within(screen.getByTestId("upcoming-alerts"));
const bodies = () => pendingAlerts().map(({ body }) => body);

async function openSettings() {
  phone.initialUrl = "gomi-calendar://settings";
  await launchApp();
}

async function setUpAndOpen(answer = ALLOW, content = makePackage()) {
  await setUpApp(content, "north-1", answer);
  await openSettings();
}

async function setSwitch(name, on) {
  fireEvent(toggle(name), "valueChange", on);
  await settle();
}

async function pickTime(label, hours, minutes, answer = "Done") {
  await tap(button(new RegExp(`^${label} time`)));
  const timestamp = Date.UTC(2024, 0, 10, hours, minutes);
  fireEvent(screen.UNSAFE_getByType("RNDateTimePicker"), "change", { nativeEvent: { timestamp } });
  await tap(screen.getByText(answer));
}

test("acceptance 11: denied notifications show the warning and its button, and times are saved", async () => {
  system().answer = "denied";
  await setUpAndOpen();
  expect(screen.getByText(OFF)).toBeOnTheScreen();
  await tap(button("Open system settings"));
  expect(phone.openedUrls).toEqual(["app-settings:"]);

  await pickTime("Day-before alert", 20, 15);
  await pickTime("Same-day alert", 0, 0);
  await openSettings();
  expect(button("Day-before alert time, 20:15")).toBeOnTheScreen();
  expect(button("Same-day alert time, 0:00")).toBeOnTheScreen();
  expect(pendingAlerts()).toEqual([]);

  system().permission = "granted";
  await resumeApp();
  expect(screen.queryByText(OFF)).toBeNull();
  expect(+pendingAlerts()[0].fireAt).toBe(Date.parse("2027-01-06T20:15:00+09:00"));
});

test("Later is not a refusal: Settings can still ask", async () => {
  await setUpAndOpen("Later");
  expect(system().prompts).toBe(0);
  expect(screen.queryByText(OFF)).toBeNull();
  await tap(button(ALLOW));
  expect(screen.queryByRole("button", { name: ALLOW })).toBeNull();
  expect(bodies()[0]).toBe("Tomorrow: Burnable");
});

test("the switches decide which alerts are pending and listed, and are saved", async () => {
  await setUpAndOpen();
  expect(upcoming().getAllByTestId("upcoming-alert")[0]).toHaveTextContent(
    "Tomorrow: BurnableWed, Jan 6 19:00",
  );
  expect(upcoming().getByText(/planned through Wed, Mar 17/)).toBeOnTheScreen();
  expect(screen.queryByRole("switch", { name: "Bulky" })).toBeNull();

  await setSwitch("Burnable", false);
  await setSwitch("Day-before alert", false);
  await setSwitch("Urgent notice push", false);
  expect(new Set(bodies())).toEqual(new Set(["Today: Cans, Plastic"]));
  await setSwitch("Same-day alert", false);
  expect(bodies()).toEqual([]);
  expect(upcoming().getByText(/No alerts are coming/)).toBeOnTheScreen();

  await openSettings();
  const values = ["Burnable", "Cans", "Urgent notice push"].map((name) => toggle(name).props.value);
  expect(values).toEqual([false, true, false]);
});

test("a time past the deadline is allowed with a warning, and a cancelled pick changes nothing", async () => {
  await setUpAndOpen();
  await pickTime("Same-day alert", 8, 30);
  await pickTime("Same-day alert", 10, 0, "Cancel");
  expect(screen.queryByTestId("deadline-warning")).toBeNull();
  await pickTime("Same-day alert", 8, 31);
  expect(screen.getByText("This alert is later than the 8:30 deadline")).toBeOnTheScreen();
  expect(+pendingAlerts()[0].fireAt).toBe(Date.parse("2027-01-06T08:31:00+09:00"));
});

test("Android warns within an hour of the deadline, and offers its exact-alarm page", async () => {
  mockAndroid = true;
  const content = makePackage();
  content.areas[0].deadlineTime = "07:00";
  await setUpAndOpen(ALLOW, content);
  expect(screen.getByText(/may miss the 7:00 deadline/)).toBeOnTheScreen();
  await tap(button(/Ring alerts on time/));
  expect(system().intents[0].action).toBe("android.settings.REQUEST_SCHEDULE_EXACT_ALARM");
});

test("changing the area reschedules the alerts", async () => {
  await setUpAndOpen();
  await tap(button(/Change area/));
  await type(screen.getByTestId("area-search"), "Minato");
  await tap(screen.getByTestId("area-south-1"));
  expect(bodies()[0]).toBe("Tomorrow: Cans");
});

test("a district whose areas the device has lost offers Retry, and is not called gone", async () => {
  await setUpApp();
  for (const part of ["city", "package"]) phone.files.set(uriOfPart(part), "");
  phone.connected = false;
  phone.initialUrl = "gomi-calendar://area/list?district=South";
  await launchApp();
  phone.connected = true;
  await tap(button("Retry"));
  expect(screen.getByTestId("area-south-1")).toBeOnTheScreen();
});

test("the language changes at once, and can follow the device again", async () => {
  await setUpAndOpen();
  await tap(button("日本語"));
  expect(toggle("前日の通知")).toBeOnTheScreen();
  await openSettings();
  await tap(button("自動"));
  expect(toggle("Day-before alert")).toBeOnTheScreen();
});

test("Check for updates says what happened, and why if it failed", async () => {
  await setUpAndOpen();
  const check = async () => {
    await tap(button("Check for updates"));
    return screen.getByTestId("update-outcome");
  };
  expect(screen.getByText("Jan 4, 2027 9:00 · Version 1")).toBeOnTheScreen();
  expect(await check()).toHaveTextContent("The content is up to date");

  const items = [...makePackage().items, { id: "broken" }];
  publish(makePackage({ version: 2, generatedAt: "2027-01-05T16:00:00Z", items }));
  expect(await check()).toHaveTextContent("The content has been updated");
  expect(screen.getByText(/^1 faulty entry/)).toBeOnTheScreen();

  publish(makePackage({ version: 3, calendarTo: "2020-01-01" }));
  expect(await check()).toHaveTextContent(/has a fault and was not used/);
  expect(screen.getByText("Jan 6, 2027 1:00 · Version 2")).toBeOnTheScreen();
});

test("Reset app asks first, then clears the records and the alerts", async () => {
  await setUpAndOpen();
  await tap(button("Reset app"));
  await tap(button("Cancel"));
  expect(pendingAlerts()).toHaveLength(60);

  await tap(button("Reset app"));
  await tap(button("Reset"));
  expect(screen.getByTestId("area-search")).toBeOnTheScreen();
  expect(pendingAlerts()).toEqual([]);
  await launchApp();
  expect(screen.getByTestId("area-search")).toBeOnTheScreen();
});
