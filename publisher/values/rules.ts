import { weekdayOf, type Day } from "@core/dates";

import { confirmWeekday, DATE_PATTERN, parseDay, WEEKDAY_KANJI } from "./days";
import { accept, refuse, type Parsed } from "./parsed";
import { nameKey, plain } from "./text";

/** Stands in `weeks` for a month's last such weekday. */
export const LAST_WEEK = -1;

export type Rule =
  | { kind: "weekly"; weekdays: number[] }
  | { kind: "nth"; weekdays: number[]; weeks: number[] }
  | { kind: "fortnightly"; from: Day }
  | { kind: "monthly"; dates: number[] }
  | { kind: "date"; day: Day };

const NOTHING = /^(?:[-ー×/]+|なし|無し?|収集(?:なし|無し)|none)$/;
const ENGLISH_WEEKDAYS = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"];
const ENGLISH_WEEKDAY =
  /\b(?:(?:sun|mon|tues|wednes|thurs|fri|satur)days?|sun|mon|tues?|wed|thu(?:rs?)?|fri|sat)\b\.?/g;

// The patterns below read text in which every run of white space is one space.
const KANJI = `[${WEEKDAY_KANJI}]`;
const WEEKDAY = `${KANJI}(?: ?曜日?)?`;
const MARK = "[・,、;/&と]";
const JOIN = `(?: ?${MARK} ?)`;
const GAP = `(?:${JOIN}| )`;
const WEEK = String.raw`(?:第 ?[1-5](?!\d)|[1-5](?!\d)(?: ?(?:回目|番目))?|最終|最後)`;
const WEEKS = `${WEEK}(?:(?:${GAP}|\\.|(?=第))${WEEK})*`;
// A bare 4月 or 1日 is part of a date, not the fourth Monday or the first Sunday.
const NOT_A_DATE = String.raw`(?!\d(?:(?:${GAP}|\.)\d)* ?[月日](?! ?曜))`;
// One weekday after a date may be that date's own, or a weekly rule.
const LOOSE_WEEKDAY = `(?=(?<loose> ${WEEKDAY})(?:$|${GAP}(?!${KANJI}))|)`;
const CLAUSE_END = new RegExp(
  `(?: ?${MARK})+ ?| |$|(?<=曜|曜日)(?=第|毎|${KANJI}曜)|(?<=\\))`,
  "y",
);

type Groups = Record<string, string | undefined>;
type Clause = [pattern: RegExp, read: (groups: Groups) => Parsed<Rule>];

const clause = (pattern: string, read: Clause[1]): Clause => [new RegExp(pattern, "y"), read];

/** Each way to write one rule. At each place in a cell, the first that fits is taken. */
const CLAUSES: Clause[] = [
  clause(`(?<date>${DATE_PATTERN})${LOOSE_WEEKDAY}`, ({ date, loose }) => {
    if (loose) return refuse("weekdayBesideDate");
    const day = parseDay(date!);
    return day.ok ? accept({ kind: "date", day: day.value }) : day;
  }),
  // 隔週 2026/04/06, 隔水20150114, 隔週水曜日(2026/04/08から)
  clause(
    `隔週? ?(?:の?(?<weekday>${KANJI})(?:曜日?)?)?[ :]?(?<open>\\()?(?<date>${DATE_PATTERN})(?: ?(?:から|~|起点))?(?<close>\\))?${LOOSE_WEEKDAY}`,
    ({ weekday, date, open, close, loose }) => {
      if (loose) return refuse("weekdayBesideDate");
      if (Boolean(open) !== Boolean(close)) return refuse("badRule");
      let day = parseDay(date!);
      if (day.ok && weekday) day = confirmWeekday(day.value, weekday);
      return day.ok ? accept({ kind: "fortnightly", from: day.value }) : day;
    },
  ),
  clause("隔", () => refuse("fortnightNeedsDate")),
  // 毎月1日・15日
  clause(String.raw`毎月 ?(?<dates>(?:\d\d?日?${JOIN})*\d\d?)日(?! ?曜)`, ({ dates }) => {
    const numbers = dates!.match(/\d+/g)!.map(Number);
    const possible = numbers.every((date) => date >= 1 && date <= 31);
    return possible ? accept({ kind: "monthly", dates: numbers }) : refuse("badRule");
  }),
  // 第2・4月曜日, 2・4回目の月曜日, 最終金曜日, 第1・3月・木曜日
  clause(
    `(?:毎月の? ?)?${NOT_A_DATE}(?<weeks>${WEEKS}) ?の? ?(?<days>${KANJI}(?:(?: ?・ ?)?${KANJI})*(?: ?曜日?)?)` +
      // Whether 第2 reaches a weekday that follows cannot be told, unless 曜日 and a space end it.
      `(?=(?<loose>(?:${JOIN}|(?<!曜|曜日) |)${KANJI}(?!\\d))|)`,
    ({ weeks, days, loose }) => (loose ? refuse("ambiguousRule") : nth(days!, weeks!)),
  ),
  // 火1, 火1・3, 火曜日(第1・3)
  clause(`(?<days>${KANJI})(?<weeks>[1-5](?:${JOIN}[1-5])*)(?!\\d)`, ({ days, weeks }) =>
    nth(days!, weeks!),
  ),
  clause(
    `(?<days>${WEEKDAY}) ?\\( ?(?<weeks>(?=第|\\d ?[回番]|\\d${JOIN})${WEEKS}) ?\\)`,
    (groups) => nth(groups.days!, groups.weeks!),
  ),
  // 月~金
  clause(
    `(?:毎週 ?)?(?<first>${KANJI})(?:曜日?)? ?(?:~|から) ?(?<last>${KANJI})(?:曜日?)?(?:まで)?`,
    ({ first, last }) => {
      const start = WEEKDAY_KANJI.indexOf(first!);
      const length = ((WEEKDAY_KANJI.indexOf(last!) - start + 7) % 7) + 1;
      const weekdays = Array.from({ length }, (_, offset) => (start + offset) % 7);
      return accept({ kind: "weekly", weekdays });
    },
  ),
  // 毎週火・金曜日, 火金. Weekdays with anything between them are each a rule of their own.
  clause(
    // A lone 日 after 曜 or 曜日 is more likely a stray than a Sunday.
    `(?:毎週の? ?|毎(?=${KANJI}曜))?(?!(?<=曜|曜 )日(?!曜))(?<days>${KANJI}+(?: ?曜日?)?)` +
      // The weeks in 火・金(第1) or 火・金1 may be meant for both.
      `(?=(?<loose>${JOIN}${WEEKDAY} ?\\(|(?<!曜|曜日)(?: ?・ ?${KANJI}){1,6}[1-5])|)`,
    ({ days, loose }) =>
      loose ? refuse("ambiguousRule") : accept({ kind: "weekly", weekdays: weekdaysIn(days!) }),
  ),
];

/** Whether a cell says outright that nothing is collected. */
export const saysNothing = (text: string): boolean => NOTHING.test(nameKey(text));

/** Every rule in a cell. One character that belongs to no rule fails the whole cell. */
export function parseRules(text: string): Parsed<Rule[]> {
  if (saysNothing(text)) return accept([]);
  const written = inJapanese(plain(text).toLowerCase()).replace(/\s+/g, " ").trim();
  const rules: Rule[] = [];
  for (let at = 0; at < written.length; at = CLAUSE_END.lastIndex) {
    const found = clauseAt(written, at);
    if (!found) return refuse("badRule");
    if (!found.rule.ok) return found.rule;
    rules.push(found.rule.value);
    CLAUSE_END.lastIndex = found.end;
    if (!CLAUSE_END.test(written)) return refuse("badRule");
  }
  return hasIdleRule(rules) ? refuse("idleRule") : accept(rules);
}

/** The rules of a cell that may hold something else. */
export function rulesIn(text: string): Rule[] {
  const rules = parseRules(text);
  return rules.ok ? rules.value : [];
}

export const isRule = (text: string): boolean => rulesIn(text).length > 0;

/** In `火曜日 隔週 2026/04/07` the weekday only describes the other rule, and is not every week. */
function hasIdleRule(rules: Rule[]): boolean {
  const weekly = new Set(rules.flatMap((rule) => (rule.kind === "weekly" ? rule.weekdays : [])));
  return rules.some((rule) => {
    if (rule.kind === "nth") return rule.weekdays.some((weekday) => weekly.has(weekday));
    if (rule.kind === "fortnightly") return weekly.has(weekdayOf(rule.from));
    return rule.kind === "date" && weekly.has(weekdayOf(rule.day));
  });
}

function clauseAt(text: string, at: number): { rule: Parsed<Rule>; end: number } | undefined {
  for (const [pattern, read] of CLAUSES) {
    pattern.lastIndex = at;
    const match = pattern.exec(text);
    if (match) return { rule: read(match.groups ?? {}), end: pattern.lastIndex };
  }
  return undefined;
}

/** Rewrites English and kanji numerals into the words that the clauses know. */
function inJapanese(text: string): string {
  return (
    text
      // "2nd Tue Fri" must stay as doubtful as 第2火 金, so no 曜日 is added to close it.
      .replace(
        ENGLISH_WEEKDAY,
        (name) => WEEKDAY_KANJI[ENGLISH_WEEKDAYS.indexOf(name.slice(0, 3))]!,
      )
      .replace(/\b(1st|2nd|3rd|4th|5th)\b/g, (ordinal) => `第${ordinal[0]}`)
      .replace(/\blast\b/g, "最終")
      .replace(/\bevery\b/g, "毎週")
      .replace(/\band\b|及び|および/g, "、")
      .replace(/[一二三四五]/g, (numeral) => String("一二三四五".indexOf(numeral) + 1))
  );
}

function weekdaysIn(text: string): number[] {
  const kanji = text.replace(/曜日?/, "").match(new RegExp(KANJI, "g"))!;
  return kanji.map((weekday) => WEEKDAY_KANJI.indexOf(weekday));
}

function nth(days: string, weeks: string): Parsed<Rule> {
  const numbers = weeks.match(/\d|最/g)!.map((week) => (week === "最" ? LAST_WEEK : Number(week)));
  return accept({ kind: "nth", weekdays: weekdaysIn(days), weeks: numbers });
}
