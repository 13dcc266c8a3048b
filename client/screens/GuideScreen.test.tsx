import { screen, within } from "@testing-library/react-native";

import { makePackage, TODAY } from "../../test-support/packages";
import { launchApp, resumeApp, setUpApp, tap } from "../test-support/launchApp";
import { phone } from "../test-support/phone";

const nextCollection = () => within(screen.getByTestId("next-collection"));

async function openType(id, content = makePackage()) {
  await setUpApp(content);
  await tap(screen.getByTestId("tab-guide"));
  await tap(screen.getByTestId(`guide-${id}`));
}

test("a type's page has its rules, and a next collection that follows the clock", async () => {
  await openType("cans");
  await resumeApp(`${TODAY}T08:00:00+09:00`);
  for (const text of ["Cans things", "Put Cans in a clear bag.", "Do not put Cans out at night."])
    expect(screen.getByText(text)).toBeOnTheScreen();
  for (const text of ["Next collection", "Wed, Jan 6 · today", "Put out by 8:30"])
    expect(nextCollection().getByText(text)).toBeOnTheScreen();

  await resumeApp(`${TODAY}T09:00:00+09:00`);
  expect(nextCollection().getByText("Wed, Jan 13 · in 7 days")).toBeOnTheScreen();
});

test.each([
  ["onRequest", "Book in advance"],
  ["notCollected", "Not collected by the city"],
])("an undated %s type shows no deadline", async (pickup, reason) => {
  const content = makePackage();
  content.wasteTypes.find(({ id }) => id === "bulky").pickup = pickup;
  await openType("bulky", content);
  expect(nextCollection().getByText(reason)).toBeOnTheScreen();
  expect(nextCollection().queryByText(/8:30|Next collection/)).toBeNull();
});

test("a translated type keeps the name that is printed on bags and signs", async () => {
  const content = makePackage();
  Object.assign(content.wasteTypes[0], {
    name: "普通ごみ",
    translations: { en: { name: "Burnable" } },
  });
  await openType("burnable", content);
  expect(screen.getByRole("heading", { name: "Burnable" })).toBeOnTheScreen();
  expect(screen.getByText("普通ごみ")).toBeOnTheScreen();
});

test("a link to a removed type says so", async () => {
  await setUpApp();
  phone.initialUrl = "gomi-calendar://type/removed";
  await launchApp();
  expect(screen.getByText("This is no longer published")).toBeOnTheScreen();
});
