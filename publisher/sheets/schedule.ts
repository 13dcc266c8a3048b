import { feedFileName } from "@core/content/feedPath";
import type { Area } from "@core/content/types";

import { cached, groupBy } from "../collections";
import { LIMITS } from "../limits";
import type { Place, Report } from "../report";
import type { Grid } from "../source/grid";
import { openTable } from "../source/table";
import { SCHEDULE } from "../source/vocabulary";
import { confirmWeekday, WEEKDAY_KANJI } from "../values/days";
import { accept, type Parsed } from "../values/parsed";
import { parseRules, saysNothing, type Rule } from "../values/rules";
import { nameKey } from "../values/text";
import { areaOfRow } from "./areaOfRow";
import type { DateRange } from "./city";
import { givenId, idFromNames, IdRegister } from "./ids";
import { readLayout, type ScheduleLayout, type ScheduleRow } from "./scheduleLayout";
import type { TypeNames } from "./typeNames";

/** One cell's rules and the types they collect. Cells with the same text share one `rules`. */
export interface Collection {
  typeIds: string[];
  rules: Rule[];
}

export interface PlannedArea {
  area: Area;
  /** The cell that names it. */
  place: Place;
  collections: Collection[];
  /** False when one of its cells has been reported, so that its calendar is not known. */
  sound: boolean;
}

const RESERVED_ON_WINDOWS = /^(?:con|prn|aux|nul|com\d|lpt\d)\./i;

/** `undefined` when the sheet cannot be used. */
export function readSchedule(
  grid: Grid,
  names: TypeNames,
  range: DateRange | undefined,
  report: Report,
): PlannedArea[] | undefined {
  const table = openTable(grid, SCHEDULE, report);
  const layout = table && readLayout(table, names);
  if (!table || !layout) return undefined;

  const groups = groupRows(table.rows, layout);
  if (groups.length === 0 || groups.length > LIMITS.areas) {
    report.error("rowCount", { sheet: table.sheet }, { limit: LIMITS.areas });
    return undefined;
  }

  const readCollections = collectionReader(layout, names, range, report);
  const ids = new IdRegister();
  const planned: PlannedArea[] = [];
  for (const { rows, ownId } of groups) {
    const row = rows[0]!;
    const area = areaOfRow(row, layout);
    const cells = rows.flatMap(readCollections);
    if (!area) continue;
    const fullName = [area.districtName, area.name];
    const id = ownId ? ids.claim(row, layout.areaField, ...fullName) : idFromNames(...fullName);
    if (!id) continue;
    const deadlines = rows.filter(
      (other) => other.text("deadlineTime") !== row.text("deadlineTime"),
    );
    deadlines[0]?.error("deadlinesDiffer", "deadlineTime", { other: row.number });
    if (layout.districtField && !area.districtName) row.warn("noDistrict", layout.districtField);
    planned.push({
      area: { id, ...area },
      place: row.place(layout.areaField),
      collections: cells.filter((cell) => cell !== undefined),
      sound: layout.complete && !cells.includes(undefined),
    });
  }
  checkAreasApart(planned, report);
  return planned;
}

/** The rows of each area: one, or all that name it where each collection has a row. */
function groupRows(rows: ScheduleRow[], layout: ScheduleLayout) {
  if (!layout.dayField) return rows.map((row) => ({ rows: [row], ownId: true }));
  const fields = [layout.districtField, layout.areaField, "chome", "block"] as const;
  const keys = new Map<string, string>();
  const nameOf = (row: ScheduleRow): string => {
    const typed = fields.map((field) => (field ? row.text(field) : "")).join("\0");
    return cached(keys, typed, () => nameKey(typed));
  };
  const byName = groupBy(rows, nameOf);
  // In open data the id column often numbers the rows, not the areas.
  const ownId = byName.size === rows.length || new Set(rows.map(givenId)).size < rows.length;
  const groups = ownId ? groupBy(rows, (row) => `${givenId(row)}\0${nameOf(row)}`) : byName;
  return [...groups.values()].map((group) => ({ rows: group, ownId }));
}

/** Reads a row's cells of rules. A cell that has been reported gives `undefined`. */
function collectionReader(
  { typeColumns, dayField }: ScheduleLayout,
  names: TypeNames,
  range: DateRange | undefined,
  report: Report,
): (row: ScheduleRow) => (Collection | undefined)[] {
  const parsedRules = new Map<string, Parsed<Rule[]>>();
  const parsedTypes = new Map<string, Parsed<string[]>>();
  const parseTypes = (text: string) => cached(parsedTypes, text, () => names.parseGroup(text));

  function rulesAt(row: ScheduleRow, at: Parameters<ScheduleRow["parse"]>[0]): Rule[] | undefined {
    const rules = row.parse(at, (text) => cached(parsedRules, text, () => parseRules(text)));
    const isOutside = (rule: Rule): boolean =>
      rule.kind === "date" && range !== undefined && (rule.day < range.from || rule.day > range.to);
    if (rules?.some(isOutside)) report.warn("datesOutside", { ...row.place(at), found: undefined });
    return rules;
  }

  function datedCollection(row: ScheduleRow, field: "date" | "weekday"): Collection | undefined {
    const typeText = row.text("wasteType");
    // Calendars exported whole have a row for days without a collection too.
    if (!typeText && field === "date" && typeColumns.length === 0) row.warn("noType", "wasteType");
    if (saysNothing(typeText) || (!typeText && field === "date")) return { typeIds: [], rules: [] };
    const typeIds = row.required("wasteType") ? row.parse("wasteType", parseTypes) : undefined;
    const rules = row.required(field) ? rulesAt(row, field) : undefined;
    const [rule, another] = rules ?? [];
    if (rule?.kind === "date" && !another) {
      row.parse("weekday", (text) =>
        WEEKDAY_KANJI.includes(text[0]!) ? confirmWeekday(rule.day, text[0]!) : accept(rule.day),
      );
    }
    return typeIds && rules && { typeIds, rules };
  }

  return (row) => {
    const cells = typeColumns.flatMap(({ column, typeIds }) => {
      if (row.cell(column)) {
        const rules = rulesAt(row, column);
        return [rules && { typeIds, rules }];
      }
      const isFilled = (other: (typeof typeColumns)[number]): boolean =>
        other.typeIds.includes(typeIds[0]!) && row.cell(other.column) !== "";
      // Cells that were merged in Excel come out of a CSV file empty.
      if (!dayField && !typeColumns.some(isFilled)) row.warn("emptyRule", column);
      return [];
    });
    return dayField ? [...cells, datedCollection(row, dayField)] : cells;
  };
}

/** Residents must be able to tell areas apart, and every system their feeds. */
function checkAreasApart(planned: PlannedArea[], report: Report): void {
  const rowsByFeed = new Map<string, number>();
  const rowsByName = new Map<string, number>();
  for (const { area, place } of planned) {
    const feed = feedFileName(area.id).toLowerCase();
    const atId = { ...place, column: "ID", found: area.id };
    if (Buffer.byteLength(feed) > LIMITS.feedNameBytes || RESERVED_ON_WINDOWS.test(feed)) {
      report.error("unusableId", atId);
    }
    const sameFeed = cached(rowsByFeed, feed, () => place.row!);
    if (sameFeed !== place.row) report.error("idsDifferByCase", atId, { other: sameFeed });
    const key = nameKey(`${area.districtName}\0${area.name}`);
    const sameName = cached(rowsByName, key, () => place.row!);
    if (sameName !== place.row) report.warn("sameAreaName", place, { other: sameName });
  }
}
