import { eachDay, weekdayOf } from "@core/dates";
import fc from "fast-check";

import { ruleExpander } from "../calendar/expandRules";
import { WEEKDAY_KANJI } from "./days";
import { parseRules } from "./rules";

// April 2026 starts on a Wednesday.
const APRIL = eachDay("2026-04-01", "2026-04-30");
const datesOf = (text) => {
  const rules = parseRules(text);
  return rules.ok
    ? ruleExpander(APRIL)(rules.value).map((day) => Number(day.slice(8)))
    : rules.code;
};

test.each([
  [
    [2, 6, 9, 13, 16, 20, 23, 27, 30],
    "月・木曜日|月 木|月木|毎週月・木曜日|月曜日;木曜日|Mon Thu|月曜、木曜|月 ・ 木 曜日|月曜日\n木曜日",
  ],
  [
    [13, 27],
    "第２・４月曜日|第2,4月曜日|第2;第4月曜日|2・4回目の月曜日|月2 月4|第二・第四月曜|毎月第2第4月曜日|月曜日(第2・4)|2nd & 4th Mon|第2月曜日・第4月曜日|第 2・4 月曜日",
  ],
  [[1, 15, 29], "水1 水3 水5|隔週 2026/04/01|隔水20150121|隔週水曜日(2026/03/18から)"],
  [[6, 20], "隔週 2026/04/06|隔月20150112"],
  [[20], "隔週 2026/04/20"],
  [[24], "最終金曜日|last Fri"],
  [[5], "第1日曜日|日1"],
  [[9, 13], "第2月・木曜日"],
  [[3, 8, 10, 17, 24], "金曜日 第2水曜日|第2水曜日 金曜日|第2水曜日・毎週金曜日|水2 金"],
  [[1, 15], "2026/04/01,2026/04/15|20260401 20260415|令和8年4月1日、R8.4.15(水)|毎月1日・15日"],
  [[3, 7, 10, 17, 24], "2026/04/07・毎週金曜日|金曜日 2026/04/07|2026/04/07(火)、金"],
  [[], "なし|－|第5月曜日"],
])("April has %j by each of %s", (dates, texts) => {
  for (const text of texts.split("|")) expect([text, datesOf(text)]).toEqual([text, dates]);
});

test.each([
  ...["水2 水4x", "2026041", "202604011", "4月1日", "4/1", "月1回", "第6月曜日", "第2週の水曜日"],
  ...[
    "水曜日日",
    "月曜 日",
    "毎日",
    "月曜日(祝日を除く)",
    "第2火曜日・金曜日",
    "月2・4水曜日",
    "隔週水曜日",
  ],
  ...[
    "隔月20150113",
    "2026/02/30",
    "2026/04/01(木)",
    "01/04/2026",
    "偶数月の第2水曜日",
    "月・木(第2)",
  ],
  ...["第1・3", "水13", "4月 第1水曜日", "2026/04/01〜2026/04/03"],
])("%s is an error", (text) => {
  expect(parseRules(text).ok).toBe(false);
});

test.each([
  ["weekdayBesideDate", "2026/04/07 火|2026/04/07 水曜日 2026/04/21|隔週 2026/04/07 火曜日"],
  ["idleRule", "火曜日 隔週 2026/04/07|火 2026/04/07|水曜日 第1・3水曜日|月・木 隔週 2026/04/06"],
  ["ambiguousRule", "火・金1・3|月・水・金2"],
])("a weekday that may not mean every week is %s", (code, texts) => {
  for (const text of texts.split("|")) expect([text, datesOf(text)]).toEqual([text, code]);
});

const nthRule = fc.record({
  weekday: fc.integer({ min: 0, max: 6 }),
  weeks: fc.subarray([1, 2, 3, 4, 5], { minLength: 1 }),
  mark: fc.constantFrom("・", ",", "、", ";第", "・第"),
});
const written = ({ weekday, weeks, mark }) => `第${weeks.join(mark)}${WEEKDAY_KANJI[weekday]}曜日`;

test("an nth rule picks those of the month's weekdays", () => {
  fc.assert(
    fc.property(nthRule, (rule) => {
      const all = APRIL.filter((day) => weekdayOf(day) === rule.weekday);
      const picked = all.filter((_, index) => rule.weeks.includes(index + 1));
      expect(datesOf(written(rule))).toEqual(picked.map((day) => Number(day.slice(8))));
    }),
  );
});

test("a stray character anywhere fails the cell", () => {
  fc.assert(
    fc.property(nthRule, fc.nat(), fc.constantFrom(..."x?あ9頃"), (rule, seed, stray) => {
      const text = written(rule);
      const at = seed % (text.length + 1);
      expect(parseRules(text.slice(0, at) + stray + text.slice(at)).ok).toBe(false);
    }),
  );
});
