import { createHash } from "node:crypto";

import { MAX_PACKAGE_BYTES, MAX_PACKAGE_MEGABYTES } from "@core/content/problems";
import type { CollectionDay, WasteType } from "@core/content/types";
import { eachDay } from "@core/dates";

import { cached, groupBy, unique } from "../collections";
import type { Report } from "../report";
import type { DateRange } from "../sheets/city";
import type { Exception, ExceptionSheet } from "../sheets/exceptions";
import type { PlannedArea } from "../sheets/schedule";
import { applyExceptions, type Calendar, type Outcome } from "./applyExceptions";
import { calendarChecker } from "./checkCalendar";
import { ruleExpander } from "./expandRules";

/** What the exceptions did to some areas that are treated alike. */
export interface AreaOutcome extends Outcome {
  areaIds: string[];
}

export interface PlannedCalendar {
  collectionDays: CollectionDay[];
  outcomes: AreaOutcome[];
}

/**
 * The dated rows of every area. Areas with the same rows get `sameScheduleAs` in their place.
 * `undefined` when the rows would not fit in a package.
 */
export function planCalendar(
  planned: PlannedArea[],
  { exceptions, complete }: ExceptionSheet,
  types: WasteType[],
  range: DateRange,
  report: Report,
): PlannedCalendar | undefined {
  const days = eachDay(range.from, range.to);
  // A collection may be moved into the range from a day outside it.
  const movedDays = exceptions.flatMap(({ action, days }) => (action === "move" ? days : []));
  const expand = ruleExpander(unique([...days, ...movedDays]));
  const check = calendarChecker(range, types, report);
  const typeOrder = types.map((type) => type.id);

  const collectionDays: CollectionDay[] = [];
  const outcomes: AreaOutcome[] = [];
  const owners = new Map<string, string>();
  const typeLists = new Map<string, string[]>();
  let bytes = 0;
  for (const alike of groupAlike(planned, exceptions)) {
    const { area, collections } = alike[0]!;
    const calendar: Calendar = new Map();
    for (const { rules, typeIds } of collections) {
      for (const day of expand(rules)) {
        const ofDay = cached(calendar, day, () => new Set());
        for (const id of typeIds) ofDay.add(id);
      }
    }
    const outcome = applyExceptions(calendar, exceptionsFor(area.id, exceptions));
    outcomes.push({ ...outcome, areaIds: alike.map((entry) => entry.area.id) });

    const rows = days.flatMap((date): CollectionDay[] => {
      const ofDay = calendar.get(date);
      if (!ofDay?.size) return [];
      const ids = typeOrder.filter((id) => ofDay.has(id));
      return [
        { areaId: area.id, date, wasteTypeIds: cached(typeLists, ids.join("\0"), () => ids) },
      ];
    });
    if (complete) check(alike, rows);

    const fingerprint = createHash("sha256")
      .update(JSON.stringify(rows.map((row) => [row.date, row.wasteTypeIds])))
      .digest("base64");
    const owner = cached(owners, fingerprint, () => area.id);
    for (const entry of alike) if (entry.area.id !== owner) entry.area.sameScheduleAs = owner;
    if (owner !== area.id) continue;
    collectionDays.push(...rows);
    bytes += Buffer.byteLength(JSON.stringify(rows));
    if (bytes > MAX_PACKAGE_BYTES) {
      report.error("packageTooLarge", {}, { limit: MAX_PACKAGE_MEGABYTES });
      return undefined;
    }
  }
  return { collectionDays, outcomes };
}

const exceptionsFor = (areaId: string, exceptions: Exception[]): Exception[] =>
  exceptions.filter(({ areaIds }) => areaIds?.has(areaId) ?? true);

/** Areas with the same cells and the same exceptions, whose calendar is worked out once. */
function groupAlike(planned: PlannedArea[], exceptions: Exception[]): PlannedArea[][] {
  const local = exceptions.filter((exception) => exception.areaIds);
  const numbers = new Map<object, number>();
  const numberOf = (shared: object): number => cached(numbers, shared, () => numbers.size);
  const groups = groupBy(planned, ({ area, collections }) =>
    JSON.stringify([
      collections.map(({ rules, typeIds }) => [numberOf(rules), numberOf(typeIds)]),
      exceptionsFor(area.id, local).map(numberOf),
    ]),
  );
  return [...groups.values()];
}
