import { screen, within } from "@testing-library/react-native";

import { makeNotice, makePackage } from "../../test-support/packages";
import { launchApp, setUpApp, tap } from "../test-support/launchApp";

const notices = [
  makeNotice("fair", { category: "event", publishedAt: "2026-12-20T09:00:00+09:00" }),
  makeNotice("snow", {
    category: "scheduleChange",
    publishedAt: "2027-01-04T16:00:00Z",
    affectedDates: ["2027-02-11"],
  }),
  makeNotice("south", { areaIds: ["south-1"] }),
];

const button = (name) => screen.getByRole("button", { name });
const row = (id) => within(screen.getByTestId(`notice-${id}`));

async function openNotices() {
  await tap(screen.getByTestId("tab-more"));
  await tap(button(/^Notices/));
}

test("the area's notices are listed newest first, with category and the city's date", async () => {
  await setUpApp(makePackage({ notices }));
  await openNotices();
  const ids = screen.getAllByTestId(/^notice-/).map(({ props }) => props.testID);
  expect(ids).toEqual(["notice-snow", "notice-fair"]);
  expect(row("snow").getByText("Schedule change")).toBeOnTheScreen();
  expect(row("snow").getByText("Jan 5, 2027")).toBeOnTheScreen();
});

test("opening a notice clears its dot for good", async () => {
  await setUpApp(makePackage({ notices }));
  await openNotices();
  await tap(screen.getByTestId("notice-fair"));
  expect(screen.getByText("Body of fair")).toBeOnTheScreen();
  await tap(button("Back"));
  expect(row("fair").queryByTestId("unread-dot")).toBeNull();
  expect(row("snow").getByTestId("unread-dot")).toBeOnTheScreen();

  await launchApp();
  await tap(screen.getByTestId("tab-more"));
  expect(within(button(/^Notices/)).getByText("1 unread")).toBeOnTheScreen();
});

test("an affected date opens the calendar on that day", async () => {
  await setUpApp(makePackage({ notices }));
  await openNotices();
  await tap(screen.getByTestId("notice-snow"));
  await tap(button("Thu, Feb 11"));
  expect(screen.getByTestId("day-2027-02-11")).toBeOnTheScreen();
});

test("with no notices, the list says what will appear in it", async () => {
  await setUpApp();
  await openNotices();
  expect(screen.getByText("No notices")).toBeOnTheScreen();
});
