import { makeItem } from "../../../test-support/packages";
import { finish } from "../../work";
import { buildGroups } from "./browse";

const outline = (items, language) =>
  finish(buildGroups(items, language)).map(
    (group) => `${group.label}:${group.items.map(({ id }) => id)}`,
  );
const item = (name, reading, en = "") =>
  makeItem(name, name, { reading, translations: { en: { name: en } } });

test("files items in kana rows in dictionary order, by name where there is no reading", () => {
  const items = [
    item("CD", ""),
    item("傘", "かさ"),
    item("額", "がく"),
    item("カード", ""),
    item("貝", "かい"),
    item("椅子", "イス"),
  ];
  expect(outline(items, "ja")).toEqual(["あ:椅子", "か:カード,貝,額,傘", "#:CD"]);
  expect(outline(items, "en")).toEqual(outline(items, "ja"));
});

test("files a translated city from A to Z in English", () => {
  const items = [item("傘", "かさ", "Umbrella"), item("缶", "かん", "can"), item("畳", "たたみ")];
  expect(outline(items, "en")).toEqual(["C:缶", "U:傘", "#:畳"]);
});
