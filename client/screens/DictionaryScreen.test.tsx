import { fireEvent, screen, within } from "@testing-library/react-native";

import { makeItem, makePackage } from "../../test-support/packages";
import { launchApp, settle, setUpApp, tap, type, wait } from "../test-support/launchApp";
import { phone } from "../test-support/phone";

const NO_MATCH = "No matching item. Check the FAQ or the Guide";

const content = makePackage({
  items: [
    makeItem("stand", "カサ立て", {
      reading: "かさたて",
      wasteTypeId: "bulky",
      otherWasteTypeIds: ["plastic"],
    }),
    makeItem("umbrella", "かさ", {
      aliases: ["アンブレラ"],
      instructions: "Tie it shut. Then bag it.",
      precautions: "Mind the ribs.",
    }),
    makeItem("can", "空き缶", { reading: "あきかん", wasteTypeId: "cans" }),
    makeItem("pan", "フライパン", { reading: "ふらいぱん" }),
  ],
});

const field = () => screen.getByTestId("dictionary-search");
const button = (name) => screen.getByRole("button", { name });
const listed = () => screen.queryAllByTestId(/^item-/).map(({ props }) => props.testID.slice(5));
const stars = (name) => screen.getAllByRole("button", { name: `Favourite: ${name}` });

async function openDictionary(query) {
  await setUpApp(content);
  await tap(screen.getByTestId("tab-dictionary"));
  if (query) await type(field(), query);
}

test("acceptance 6: the katakana form of a hiragana name finds that item first", async () => {
  await openDictionary("カサ");
  expect(listed()).toEqual(["umbrella", "stand"]);
});

test("acceptance 7: a search that matches nothing links to the FAQ and the Guide", async () => {
  await openDictionary("zzqqxx");
  expect(screen.getByText(NO_MATCH)).toBeOnTheScreen();
  expect(listed()).toEqual([]);

  await tap(button("Open the Guide"));
  expect(screen.getByRole("heading", { name: "Guide" })).toBeOnTheScreen();
  await tap(screen.getByTestId("tab-dictionary"));
  await tap(button("Check the FAQ"));
  expect(screen.getByRole("heading", { name: "FAQ" })).toBeOnTheScreen();
});

test("acceptance 8: a starred item tops the list until it is unstarred", async () => {
  await openDictionary("フライパン");
  await tap(stars("フライパン")[0]);
  await type(field(), "");
  expect(screen.getByRole("heading", { name: "Favourites" })).toBeOnTheScreen();
  expect(listed()).toEqual(["pan", "can", "umbrella", "stand", "pan"]);

  await tap(stars("フライパン")[0]);
  expect(screen.queryByText("Favourites")).toBeNull();
  expect(listed()).toHaveLength(4);
});

test("the list is grouped by kana row, and each card has its types and a note", async () => {
  await openDictionary();
  for (const name of ["あ", "か", "は"])
    expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
  const card = (id) => within(screen.getByTestId(`item-${id}`));
  expect(card("umbrella").getByText("Tie it shut.")).toBeOnTheScreen();
  expect(card("pan").getByText("Next collection: Thu, Jan 7 · tomorrow")).toBeOnTheScreen();
  for (const text of ["Bulky", "Plastic", "Put Bulky in a clear bag."])
    expect(card("stand").getByText(text)).toBeOnTheScreen();
});

test("the search waits for a pause of 150 ms, and names the alias that matched", async () => {
  await openDictionary();
  fireEvent.changeText(field(), "あんぶれら");
  await wait(149);
  expect(listed()).toHaveLength(4);
  await wait(1);
  expect(listed()).toEqual(["umbrella"]);
  expect(screen.getByText("Also called: アンブレラ")).toBeOnTheScreen();
});

test("a guess stands under Similar items, below the no-results message", async () => {
  await openDictionary("フライペン");
  expect(screen.getByText(NO_MATCH)).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Similar items" })).toBeOnTheScreen();
  expect(listed()).toEqual(["pan"]);
});

test("a filter keeps items of any of their types, and says when it hides results", async () => {
  await openDictionary();
  await tap(screen.getByTestId("filter-plastic"));
  expect(listed()).toEqual(["stand"]);
  await type(field(), "空き缶");
  await tap(button("Show 1 in other waste types"));
  expect(listed()).toEqual(["can"]);
});

test("favourites and recent searches outlive the process, and searches can be cleared", async () => {
  await openDictionary("kasa");
  await tap(screen.getByTestId("item-umbrella"));
  await tap(stars("かさ")[0]);

  await launchApp();
  await tap(screen.getByTestId("tab-dictionary"));
  expect(listed()[0]).toBe("umbrella");
  await tap(button("kasa"));
  expect(field()).toHaveProp("defaultValue", "kasa");
  expect(listed()).toEqual(["umbrella", "stand"]);

  await type(field(), "");
  await tap(button("Clear recent searches"));
  expect(screen.queryByText("Recent searches")).toBeNull();
});

test("the search key remembers what is in the field, even before the pause ends", async () => {
  await openDictionary();
  fireEvent.changeText(field(), "かん");
  fireEvent(field(), "submitEditing");
  await settle();
  await type(field(), "");
  expect(button("かん")).toBeOnTheScreen();
});

test("an item gives its next collection, instructions and precautions", async () => {
  await openDictionary();
  await tap(screen.getByTestId("item-umbrella"));
  for (const text of ["Thu, Jan 7 · tomorrow", "Tie it shut. Then bag it.", "Mind the ribs."])
    expect(screen.getByText(text)).toBeOnTheScreen();
  expect(button("Burnable in the Guide")).toBeOnTheScreen();
});

test("an item that must be booked says how to apply, beside its other type", async () => {
  await openDictionary();
  await tap(screen.getByTestId("item-stand"));
  for (const text of ["Book in advance", "How to apply", "Put Bulky in a clear bag.", "Plastic"])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test("a link fills the field, and one to a removed item says so", async () => {
  await setUpApp(content);
  phone.initialUrl = "gomi-calendar://dictionary?q=akikan";
  await launchApp();
  expect(listed()).toEqual(["can"]);

  phone.initialUrl = "gomi-calendar://item/removed";
  await launchApp();
  expect(screen.getByText("This is no longer published")).toBeOnTheScreen();
});
