import type { City } from "@core/content/types";
import type { Day, Time } from "@core/dates";

import type { Place, Report } from "../report";
import type { Grid } from "../source/grid";
import { columnLetters, readHeader } from "../source/headers";
import { inEnglish } from "../source/row";
import { CITY_KEYS } from "../source/vocabulary";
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

const SPEC = { columns: CITY_KEYS, required: [] };
const REQUIRED: Key[] = ["name", "calendarFrom", "calendarTo"];
const HEADER_WORD = /^(?:key|項目名?|キー|設定項目)$/i;

const parseUrl: Parser<string> = (text) =>
  /^https?:\/\/\S+$/i.test(text) && URL.canParse(text) ? accept(text) : refuse("badUrl");

export function readCity(grid: Grid | undefined, report: Report): CitySheet {
  if (!grid) return { city: { name: "" } };
  const entries = readEntries(grid, report);
  const text = (key: Key | `${Key}_en`): string => entries.get(key)?.found ?? "";
  function parse<Value>(key: Key, parser: Parser<Value>): Value | undefined {
    if (!text(key)) return undefined;
    const parsed = parser(text(key));
    if (parsed.ok) return parsed.value;
    report.error(parsed.code, entries.get(key), parsed.values);
    return undefined;
  }

  for (const key of REQUIRED.filter((required) => !text(required))) {
    const place = entries.get(key) ?? { sheet: grid.label };
    report.error("missingKey", place, { name: bothNames(CITY_KEYS, key) });
  }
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

/** Each key's value: the cell to its right. Columns further right are the editor's own notes. */
function readEntries({ label: sheet, rows }: Grid, report: Report): Map<string, Entry> {
  const entries = new Map<string, Entry>();
  rows.forEach((cells, index) => {
    const at = cells.findIndex(Boolean);
    if (at < 0) return;
    const { field, english, header } = readHeader([cells[at]!], SPEC)[0]!;
    const found = cells[at + 1] ?? "";
    const place = { sheet, row: index + 1, column: `${columnLetters(at + 1)} (${header})`, found };
    // A title has no value, or repeats itself across merged cells.
    const isTitle = !found || found === header;
    if (!field) {
      if (!isTitle && !HEADER_WORD.test(plain(header))) report.warn("ignoredKey", place);
      return;
    }
    const key = english ? `${field}_en` : field;
    const other = entries.get(key);
    if (!other?.found) entries.set(key, place);
    else if (found && found !== other.found) report.error("keyTwice", place, { other: other.row! });
  });
  return entries;
}
