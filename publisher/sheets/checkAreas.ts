import { feedFileName } from "@core/content/feedPath";

import { cached, groupBy, unique } from "../collections";
import { LIMITS } from "../limits";
import type { Report } from "../report";
import { nameKey, plain } from "../values/text";
import { givenId } from "./ids";
import type { PlannedArea } from "./schedule";
import type { ScheduleLayout, ScheduleRow } from "./scheduleLayout";

const RESERVED_ON_WINDOWS = /^(?:con|prn|aux|nul|com\d|lpt\d)\./i;
/** Row numbers, months and years, which divide an area's rows without dividing the area. */
const NOT_A_PLACE = /^(?:[\d\s/.:-]*|(?:令和|R)?[\d年月日度]+|[上下前後]半?期)$/;

/** Residents must be able to tell areas apart, and every system their feeds. */
export function checkAreasApart(planned: PlannedArea[], report: Report): void {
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

/** Rows of one name that lack its id would become a second area, and each would miss days. */
export function checkIdIsOnEveryRow(namesakes: ScheduleRow[]): void {
  const other = namesakes.find(givenId)?.number;
  if (other === undefined) return;
  for (const row of namesakes) if (!givenId(row)) row.error("idOnSomeRows", "id", { other });
}

/**
 * Two halves of a town that differ only in a column that is not read would become one area, with
 * the days of both. Such a column divides the rows into parts that each have every type.
 */
export function checkAreaIsWhole(rows: ScheduleRow[], { ignored }: ScheduleLayout): void {
  const countTypes = (part: ScheduleRow[]): number =>
    unique(part.map((row) => row.text("wasteType"))).length;
  for (const column of ignored) {
    const parts = groupBy(rows, (row) => row.cell(column));
    const [first, second] = parts.values();
    if (!first || !second || [...parts.keys()].some((text) => NOT_A_PLACE.test(plain(text))))
      continue;
    const types = countTypes(rows);
    if ([...parts.values()].every((part) => countTypes(part) === types)) {
      second[0]!.error("areaInParts", column, { other: first[0]!.number });
    }
  }
}
