import { screen, within } from "@testing-library/react-native";

import { makeNotice, makePackage, TOMORROW, weeklyRows } from "../../test-support/packages";
import {
  launchApp,
  newProcess,
  openInRunningProcess,
  resumeApp,
  setUpApp,
  tap,
  type,
  wait,
} from "../test-support/launchApp";
import { BASE_URL, phone, publish } from "../test-support/phone";
import { fillDisk } from "../test-support/startStores";

const HOUR = 3_600_000;
const byId = (id) => screen.getByTestId(id);
const button = (name) => screen.getByRole("button", { name });

test("acceptance 1: a fresh install leads through district, area and permission to Home", async () => {
  publish(makePackage());
  await launchApp();
  await tap(screen.getByText("North"));
  await tap(byId("area-north-1"));
  await tap(button("Allow notifications"));
  expect(byId("today-card")).toHaveTextContent(/Today.*Cans.*by 8:30.*Plastic/);
  expect(byId("tomorrow-card")).toHaveTextContent(/Tomorrow.*Burnable/);
});

test("acceptance 3: tapping a date of the month lists the package's types", async () => {
  await setUpApp();
  await tap(byId("view-month"));
  await tap(byId("day-2027-01-13"));
  expect(byId("selected-day")).toHaveTextContent(/Wed, Jan 13.*Cans.*Plastic/);
  expect(byId("selected-day")).not.toHaveTextContent(/Burnable/);
  expect(byId("day-2027-01-13")).toHaveAccessibleName("Wednesday, January 13, Cans, Plastic.");

  await tap(within(screen.getByLabelText("Pick out a type's days")).getByLabelText("Burnable"));
  expect(byId("day-2027-01-13")).not.toHaveTextContent(/Cans/);
  expect(byId("picked-type")).toHaveTextContent(/Mon, Jan 4 · Thu, Jan 7/);
});

test("the cards follow the deadline, midnight and a resume three days later", async () => {
  await setUpApp();
  await wait(2 * HOUR);
  expect(byId("today-card")).toHaveTextContent(/8:30 deadline has passed/);
  await resumeApp("2027-01-06T23:58:00+09:00");
  await wait(HOUR / 20);
  expect(byId("today-card")).toHaveTextContent(/Thu, Jan 7.*Burnable.*by 8:30/);
  await resumeApp("2027-01-10T07:00:00+09:00");
  expect(byId("today-card")).toHaveTextContent(
    /Sun, Jan 10.*No collection.*Next collection: Mon, Jan 11/,
  );
});

test("past the calendar's end a day is not yet published, and Home asks for an update", async () => {
  await setUpApp();
  await resumeApp("2027-03-31T07:00:00+09:00");
  expect(byId("tomorrow-card")).toHaveTextContent(/Schedule not yet published/);
  expect(screen.queryByText(/Please update/)).toBeNull();
  await resumeApp("2027-04-01T07:00:00+09:00");
  expect(screen.getByText(/Please update/)).toBeOnTheScreen();
});

test("arrows stop at the published range, and one tap returns to today", async () => {
  await setUpApp();
  await tap(byId("view-month"));
  await tap(byId("previous-period"));
  expect(byId("previous-period")).toBeDisabled();
  await tap(byId("view-week"));
  expect(byId("day-2026-11-30")).toHaveTextContent(/Schedule not yet published/);
  await tap(button("Back to today"));
  expect(screen.getByText("Jan 4 – Jan 10")).toBeOnTheScreen();
});

test("a changed day shows its note and leads to its notice", async () => {
  const notices = [makeNotice("moved", { category: "scheduleChange", affectedDates: [TOMORROW] })];
  await setUpApp(makePackage({ notices, dayNotes: [{ date: TOMORROW, text: "Snow route" }] }));
  expect(byId("tomorrow-card")).toHaveTextContent(/Snow route/);
  await tap(within(byId("tomorrow-card")).getByText("Notice moved"));
  expect(screen.getByText("Body of moved")).toBeOnTheScreen();
});

test("a traveller sees the city's day, and is told so", async () => {
  await setUpApp();
  expect(screen.queryByText(/Showing the city's day/)).toBeNull();
  phone.timeZone = "America/Los_Angeles";
  await resumeApp("2027-01-06T21:30:00Z");
  expect(
    screen.getByText("Showing the city's day. It is Thu, Jan 7 6:30 there."),
  ).toBeOnTheScreen();
});

test("areas of one name are told apart by district or collections, and saved by id", async () => {
  const [north, south] = makePackage().areas;
  publish(
    makePackage({
      areas: [
        north,
        { ...south, name: "Honcho", districtName: "North" },
        { ...north, id: "east-1", districtName: "East" },
      ],
    }),
  );
  await launchApp();
  await type(byId("area-search"), "honcho");
  expect(byId("area-east-1")).toHaveTextContent(/East/);
  expect(byId("area-north-1")).toHaveTextContent(/Wed, Jan 6\s+Cans, Plastic/);
  await tap(byId("area-south-1"));
  await launchApp();
  expect(byId("tomorrow-card")).toHaveTextContent(/Cans/);
});

test("the calendar prints, is shared as a PDF and is subscribed to", async () => {
  await setUpApp(makePackage({ calendarFeeds: true }));
  await tap(button("Print and subscribe"));
  await tap(screen.getByText("Print"));
  expect(phone.printed[0].html.match(/<h1>.*?</g)).toEqual(["<h1>January 2027<"]);
  await tap(button("All months"));
  await tap(screen.getByText("Share as PDF"));
  expect(phone.files.get(phone.shared[0]).match(/<h1>/g)).toHaveLength(4);
  await tap(screen.getByText("Subscribe in your calendar app"));
  expect(phone.openedUrls).toEqual([
    `${BASE_URL.replace("https", "webcal")}/calendars/north-1.ics`,
  ]);
});

test("a deep link opens the calendar on its day", async () => {
  await setUpApp();
  phone.initialUrl = "gomi-calendar://?date=2027-02-04";
  await launchApp();
  expect(byId("selected-day")).toHaveTextContent(/Thu, Feb 4.*Burnable/);
});

test("the first frame shows this morning, in a process that started last night", async () => {
  await setUpApp();
  newProcess();
  require("@/store/deviceStore").currentLanguage();
  jest.setSystemTime(Date.now() + 24 * HOUR);
  const frames = jest.spyOn(globalThis, "requestAnimationFrame").mockReturnValue(0);
  await openInRunningProcess();
  frames.mockRestore();
  const card = within(byId("first-frame")).getByTestId("today-card");
  expect(card).toHaveTextContent(/Thu, Jan 7.*Burnable/);
});

test("at large text, Tomorrow comes first once today is over", async () => {
  phone.fontScale = 2;
  await setUpApp();
  const order = () => screen.getAllByTestId(/-card$/).map(({ props }) => props.testID);
  expect(order()).toEqual(["today-card", "tomorrow-card"]);
  await resumeApp("2027-01-06T20:00:00+09:00");
  expect(order()).toEqual(["tomorrow-card", "today-card"]);
});

test("at large text, only a change to today or tomorrow stands above the first card", async () => {
  phone.fontScale = 2;
  const change = (id, date) =>
    makeNotice(id, { category: "scheduleChange", affectedDates: [date] });
  await setUpApp(
    makePackage({ notices: [change("later", "2027-01-14"), change("soon", TOMORROW)] }),
  );
  const [first, second, third] = screen.getAllByTestId(/-(card|banner)$/);
  expect(first).toHaveTextContent(/^Notice soon/);
  expect(second).toHaveTextContent(/^Today/);
  expect(third).toHaveTextContent(/^Notice later/);
});

test.each([
  ["could not be saved", fillDisk],
  ["could not be used", () => publish(makePackage({ version: 2, calendarTo: "2020-01-01" }))],
])("Home says that its days may be old while an update %s", async (reason, fault) => {
  const collectionDays = weeklyRows("north-1", { 3: ["burnable"] });
  const update = makePackage({ version: 2, collectionDays });
  await setUpApp();
  publish(update);
  fault();
  await launchApp();
  phone.served["version.json"] = "<h1>Sign in to Wi-Fi</h1>";
  await tap(button(new RegExp(reason)));
  expect(screen.getByText(/may be out of date/)).toBeOnTheScreen();
  expect(byId("today-card")).toHaveTextContent(/Cans/);

  phone.beforeFileStep = () => {};
  publish(update);
  await tap(button(new RegExp(reason)));
  expect(byId("today-card")).toHaveTextContent(/Burnable/);
  expect(screen.queryByText(/may be out of date/)).toBeNull();
});

test("the banner says which days a change is about", async () => {
  const affectedDates = ["2027-01-14", "2027-01-13"];
  await setUpApp(
    makePackage({ notices: [makeNotice("move", { category: "scheduleChange", affectedDates })] }),
  );
  expect(byId("change-banner")).toHaveTextContent(/Wed, Jan 13 · Thu, Jan 14/);
});

test("at large text, a linked day stands above the month's list", async () => {
  await setUpApp();
  phone.initialUrl = "gomi-calendar://?date=2027-02-25";
  phone.fontScale = 2;
  await launchApp();
  const [first] = screen.getAllByTestId(/^(selected-day|day-)/);
  expect(first).toHaveTextContent(/Thu, Feb 25.*Burnable/);
});

test.each(["9999-12-31", "0100-01-01", "soon"])("a link to %s opens this week", async (date) => {
  await setUpApp();
  phone.initialUrl = `gomi-calendar://?view=week&date=${date}`;
  await launchApp();
  expect(byId(`day-${TOMORROW}`)).toHaveTextContent(/Thu7Burnable/);
});

test("a day that a link opened does not outlive that day", async () => {
  await setUpApp();
  phone.initialUrl = `gomi-calendar://?date=${TOMORROW}`;
  await launchApp();
  await resumeApp("2027-01-11T07:00:00+09:00");
  expect(byId("today-card")).toHaveTextContent(/Mon, Jan 11/);
});

test("a type's days in a month that is only partly published are not called none", async () => {
  await setUpApp(makePackage({ calendarTo: "2027-02-02" }));
  await tap(byId("view-month"));
  await tap(byId("next-period"));
  await tap(within(screen.getByLabelText("Pick out a type's days")).getByLabelText("Cans"));
  expect(byId("picked-type")).toHaveTextContent(/Schedule not yet published/);
});

test("a dated type that needs a booking says so in the week and the month", async () => {
  await setUpApp(
    makePackage({
      collectionDays: [{ areaId: "north-1", date: TOMORROW, wasteTypeIds: ["bulky"] }],
    }),
  );
  await tap(byId("view-week"));
  expect(byId(`day-${TOMORROW}`)).toHaveTextContent(/Bulky \(by booking only\)/);
  await tap(byId("view-month"));
  expect(byId(`day-${TOMORROW}`)).toHaveTextContent(/Bulky\s\(book\)/);
});
