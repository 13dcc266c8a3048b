import { kanaSpellings } from "./romaji";

test.each([
  ["shimbun", "しんぶん"],
  ["sinnbunn", "しんぶん"],
  ["konnyaku", "こんにゃく"],
  ["matcha", "まっちゃ"],
  ["Tōfu", "とうふ"],
  ["totanita", "とたんいた"],
  ["honch", "ほんちょ"],
  ["でんしぴあｎ", "でんしぴあの"],
])("%s may be %s", (typed, kana) => {
  expect(kanaSpellings(typed)).toContain(kana);
});

test.each(["", "かさ", "kkxzk"])("%j is not romaji", (typed) => {
  expect(kanaSpellings(typed)).toEqual([]);
});
