import type { City } from "@core/content/types";
import type { Day, Time } from "@core/dates";

import type { Place, Report } from "../report";
import type { Grid } from "../source/grid";
import { columnLetters, readHeader } from "../source/headers";
import { inEnglish } from "../source/row";
import { CITY, CITY_KEYS } from "../source/vocabulary";
import { bothNames } from "../values/choices";
import { parseDay, parseRange } from "../values/days";
import { accept, refuse, type Parser } from "../values/parsed";
import { oneLine, plain } from "../values/text";
import { parseTime, parseUtcOffset } from "../values/times";

export interface DateRange {
  from: Day;
  to: Day;
}

export interface CitySheet {
  city: City;
  /** Absent when either end has been reported. */
  range?: DateRange;
  deadlineTime?: Time;
}

type Key = keyof typeof CITY_KEYS;
type Entry = Place & { found: string };

const REQUIRED: Key[] = ["name", "calendarFrom", "calendarTo"];
const KEY_HEADER = /^(?:key|項目名?|キー|設定項目)$/i;
const VALUE_HEADER = /^(?:value|値|内容|設定値)$/i;

const parseUrl: Parser<string> = (text) =>
  /^https?:\/\/\S+$/i.test(text) && URL.canParse(text) ? accept(text) : refuse("badUrl");

export function readCity(grid: Grid | undefined, report: Report): CitySheet {
  if (!grid) return { city: { name: "" } };
  const entries = readEntries(grid, report);
  const text = (key: Key | `${Key}_en`): string => entries.get(key)?.found ?? "";
  const placeOf = (key: Key): Place => entries.get(key) ?? { sheet: grid.label };
  function parse<Value>(key: Key, parser: Parser<Value>): Value | undefined {
    if (!text(key)) return undefined;
    const parsed = parser(text(key));
    if (parsed.ok) return parsed.value;
    report.error(parsed.code, entries.get(key), parsed.values);
    return undefined;
  }

  for (const key of REQUIRED.filter((required) => !text(required))) {
    report.error("missingKey", placeOf(key), { name: bothNames(CITY_KEYS, key) });
  }
  if (!text("utcOffset")) report.warn("noUtcOffset", placeOf("utcOffset"));
  const from = parse("calendarFrom", parseDay);
  const to = parse("calendarTo", parseDay);
  const days = from && to && parse("calendarTo", () => parseRange(from, to));
  return {
    city: {
      name: oneLine(text("name")),
      utcOffsetMinutes: parse("utcOffset", parseUtcOffset),
      phone: plain(text("phone")) || undefined,
      url: parse("url", parseUrl),
      attribution: text("attribution") || undefined,
      translations: inEnglish({ name: text("name_en"), attribution: text("attribution_en") }),
    },
    range: days ? { from, to } : undefined,
    deadlineTime: parse("deadlineTime", parseTime),
  };
}

/** Without a header, a key is its row's first cell and the value the next. The rest are notes. */
function readEntries({ label: sheet, rows }: Grid, report: Report): Map<string, Entry> {
  const entries = new Map<string, Entry>();
  const columnsOf = (cells: string[]): number[] =>
    [KEY_HEADER, VALUE_HEADER].map((word) => cells.findIndex((cell) => word.test(plain(cell))));
  const named = rows.map(columnsOf).find((columns) => !columns.includes(-1));
  rows.forEach((cells, index) => {
    const [at = cells.findIndex(Boolean), valueAt = at + 1] = named ?? [];
    if (!cells[at]) return;
    const { field, english, header } = readHeader([cells[at]!], CITY)[0]!;
    const found = cells[valueAt] ?? "";
    const place = { sheet, row: index + 1, column: `${columnLetters(valueAt)} (${header})`, found };
    // A title has no value, or repeats itself across merged cells.
    const isTitle = !found || found === header;
    if (!field) {
      if (!isTitle && !KEY_HEADER.test(plain(header))) report.warn("ignoredKey", place);
      return;
    }
    const key = english ? `${field}_en` : field;
    const other = entries.get(key);
    if (!other?.found) entries.set(key, place);
    else if (found && found !== other.found) report.error("keyTwice", place, { other: other.row! });
  });
  return entries;
}
