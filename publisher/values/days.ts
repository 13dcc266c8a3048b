import { addDays, daysBetween, eachDay, isDay, makeDay, weekdayOf, type Day } from "@core/dates";

import { unique } from "../collections";
import { LIMITS } from "../limits";
import { accept, refuse, type Parsed } from "./parsed";
import { plain } from "./text";

/** In the order of `weekdayOf`. */
export const WEEKDAY_KANJI = "日月火水木金土";

const YEAR_BEFORE_ERA: Record<string, number> = { 令和: 2018, r: 2018, 平成: 1988, h: 1988 };
const FIRST_YEAR = 1989;
const LAST_YEAR = 2099;

const YEAR = String.raw`(?:(?:令和|平成|[rh])\s*(?:\d{1,2}|元)|\d{4})`;
const DIGITS = String.raw`\d{8}|${YEAR}\s*(?:年\s*\d{1,2}\s*月\s*\d{1,2}\s*日|[/.-]\s*\d{1,2}\s*[/.-]\s*\d{1,2})`;
const STATED_WEEKDAY = String.raw`\s*\(\s*([${WEEKDAY_KANJI}])(?:曜日?)?(?:・?祝)?\s*\)`;
// Databases and spreadsheets write a bare date as its midnight.
const MIDNIGHT = String.raw`(?:\s+|t)0?0:00(?::00(?:\.0+)?)?(?![\d:])`;

/**
 * A date in `plain` lower-case text. The year always comes first and is never left out: 4/1 from
 * last year's sheet, or 01/04/2026, would have to be guessed.
 */
export const DATE_PATTERN = String.raw`(?:${DIGITS})(?!\d)(?:${STATED_WEEKDAY})?(?:${MIDNIGHT})?`;

const ONE_DATE = new RegExp(`^${DATE_PATTERN}$`);
const DATE_OR_RANGE = new RegExp(
  String.raw`(?<from>${DATE_PATTERN})(?:\s*(?:~|から|-|ー|to|\.\.)\s*(?<to>${DATE_PATTERN})(?:\s*まで)?)?(?:[\s,、;・]+|$)`,
  "y",
);

/** The first such weekday on or after `earliest`. */
export const firstWeekdayFrom = (earliest: Day, weekday: number): Day =>
  addDays(earliest, (weekday - weekdayOf(earliest) + 7) % 7);

export function parseDay(text: string): Parsed<Day> {
  const written = plain(text).toLowerCase();
  const match = ONE_DATE.exec(written);
  if (!match) return refuse("badDate");

  const digits = written.replace(/^(\d{4})(\d\d)(\d\d)/, "$1-$2-$3").replace("元", "1");
  const [year = 0, month = 0, date = 0] = digits.match(/\d+/g)!.map(Number);
  const fullYear = year + (YEAR_BEFORE_ERA[/^[^\d\s]*/.exec(digits)![0]] ?? 0);
  const day = makeDay(fullYear, month, date);
  if (fullYear < FIRST_YEAR || fullYear > LAST_YEAR || !isDay(day)) {
    return refuse("impossibleDate", { date: written });
  }
  return match[1] ? confirmWeekday(day, match[1]) : accept(day);
}

/** A date and a weekday that disagree mean that one of them is a slip. */
export function confirmWeekday(day: Day, kanji: string): Parsed<Day> {
  const actual = WEEKDAY_KANJI[weekdayOf(day)]!;
  return actual === kanji ? accept(day) : refuse("wrongWeekday", { day, actual, stated: kanji });
}

/** Dates and ranges of dates, as every day they cover. */
export function parseDays(text: string): Parsed<Day[]> {
  const written = plain(text).toLowerCase();
  const days: Day[] = [];
  DATE_OR_RANGE.lastIndex = 0;
  do {
    const ends = DATE_OR_RANGE.exec(written)?.groups;
    if (!ends) return refuse("badDates");
    const from = parseDay(ends.from!);
    if (!from.ok) return from;
    const to = ends.to ? parseDay(ends.to) : from;
    if (!to.ok) return to;
    const range = parseRange(from.value, to.value, days.length);
    if (!range.ok) return range;
    days.push(...range.value);
  } while (DATE_OR_RANGE.lastIndex < written.length);
  return accept(unique(days));
}

export function parseRange(from: Day, to: Day, daysSoFar = 0): Parsed<Day[]> {
  if (to < from) return refuse("reversedRange", { from, to });
  if (daysSoFar + daysBetween(from, to) >= LIMITS.calendarDays) {
    return refuse("rangeTooLong", { limit: LIMITS.calendarDays });
  }
  return accept(eachDay(from, to));
}
