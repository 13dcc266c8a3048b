import { screen } from "@testing-library/react-native";

import { makePackage, TODAY } from "../test-support/packages";
import { launchApp, resumeApp, setConnected, tap } from "./test-support/launchApp";
import { phone, publish } from "./test-support/phone";
import {
  failRecords,
  mendStorage,
  packageWithToday,
  runningStores,
  setUpStores,
  uriOfPart,
} from "./test-support/startStores";

const NO_CONTENT = "Content not downloaded yet. Connect to the internet and retry";
const button = (name) => screen.getByRole("button", { name });
const todayCard = () => screen.getByTestId("today-card");
const versionInUse = () => runningStores().content().version;

afterEach(() => jest.restoreAllMocks());

test("acceptance 2: a first launch offline shows Retry on every tab and blocks setup", async () => {
  publish(makePackage());
  phone.connected = false;
  await launchApp();
  for (const tab of ["dictionary", "guide", "more", "home"]) {
    await tap(screen.getByTestId(`tab-${tab}`));
    expect(screen.getByText(NO_CONTENT)).toBeOnTheScreen();
    await tap(button("Retry"));
  }
  expect(screen.queryByTestId("area-search")).toBeNull();
  expect(runningStores().records().settings).toBeNull();

  // Retry must not wait for the system to report the connection.
  phone.connected = true;
  await tap(button("Retry"));
  expect(screen.getByTestId("area-search")).toBeOnTheScreen();
  expect(screen.queryByText(NO_CONTENT)).toBeNull();
});

test("acceptance 12: a package with an unknown area is rejected and the version stays", async () => {
  await setUpStores();
  await launchApp();
  const filesBefore = new Map(phone.files);
  const faulty = packageWithToday(2, "burnable");
  faulty.collectionDays.push({ areaId: "nowhere", date: TODAY, wasteTypeIds: ["cans"] });
  publish(faulty);

  await tap(screen.getByTestId("tab-more"));
  await tap(button(/^Settings/));
  await tap(button("Check for updates"));
  expect(screen.getAllByText(/was not used\. No area has this id.*"nowhere"/)).not.toEqual([]);
  expect(screen.getByText(/Version 1\b/)).toBeOnTheScreen();
  expect(screen.queryByTestId("offline-bar")).toBeNull();
  expect(versionInUse()).toBe(1);

  await launchApp();
  expect(versionInUse()).toBe(1);
  expect(phone.files).toEqual(filesBefore);
  expect(todayCard()).toHaveTextContent(/Cans.*Plastic/);
  expect(todayCard()).not.toHaveTextContent(/Burnable/);
});

test("losing the connection shows the offline bar, and regaining it brings the update", async () => {
  await setUpStores();
  await launchApp();
  await setConnected(false);
  expect(screen.getByTestId("offline-bar")).toHaveTextContent(/Offline: showing content from/);
  publish(packageWithToday(2, "burnable"));
  await setConnected(true);
  expect(screen.queryByTestId("offline-bar")).toBeNull();
  expect(todayCard()).toHaveTextContent(/Burnable/);
});

test("when a new package lacks the saved area, the app says so and asks for another", async () => {
  const stores = await setUpStores(makePackage(), "south-1");
  stores.updateSettings({ dayBeforeTime: "20:15" });
  await stores.loadContent();
  publish({ ...packageWithToday(2, "burnable"), areas: makePackage().areas.slice(0, 1) });
  await launchApp();
  expect(screen.getByText("Your area is no longer in the city's calendar")).toBeOnTheScreen();
  expect(screen.queryByTestId("today-card")).toBeNull();
  expect(runningStores().records().scheduledAlerts).toEqual([]);

  await tap(button(/North/));
  await tap(screen.getByTestId("area-north-1"));
  expect(todayCard()).toHaveTextContent(/Burnable/);
  expect(runningStores().records().settings.dayBeforeTime).toBe("20:15");
});

test("after the base URL changes, the old copy stays until any valid package comes", async () => {
  await setUpStores(makePackage({ version: 9 }));
  phone.baseUrl = "https://new.example/content";
  publish({ ...packageWithToday(1, "burnable"), areas: [] });
  await launchApp();
  expect(todayCard()).toHaveTextContent(/Cans.*Plastic/);

  publish(packageWithToday(1, "burnable"));
  await resumeApp();
  expect(versionInUse()).toBe(1);
  expect(todayCard()).toHaveTextContent(/Burnable/);
});

test("an unexpected error gets a screen whose button leads back to Home", async () => {
  await setUpStores();
  const slice = JSON.parse(phone.files.get(uriOfPart("area")));
  slice.data.wasteTypes = null;
  phone.files.set(uriOfPart("area"), JSON.stringify(slice));
  phone.connected = false;
  jest.spyOn(console, "error").mockImplementation(() => {});
  await launchApp();
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();

  await tap(button("Start again"));
  expect(todayCard()).toHaveTextContent(/Cans.*Plastic/);
});

test("settings that cannot be read get a screen with Retry, not first-run setup", async () => {
  await setUpStores();
  failRecords("read");
  await launchApp();
  expect(screen.getByText("Your settings could not be read")).toBeOnTheScreen();

  mendStorage();
  await tap(button("Retry"));
  expect(todayCard()).toHaveTextContent(/Cans.*Plastic/);
});
