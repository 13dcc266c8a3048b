import { indexSchedules, scheduleAt, type Schedule } from "@core/content/schedules";
import type { ContentPackage } from "@core/content/types";
import { eachDay, type Day } from "@core/dates";
import { finish } from "@core/work";

import { cached } from "../collections";

export const COUNTED_LISTS = ["areas", "wasteTypes", "items", "faqs", "notices"] as const;

export interface Counts {
  added: number;
  removed: number;
  changed: number;
}

export type Changes = Record<(typeof COUNTED_LISTS)[number], Counts> & {
  /** Among the areas and dates that both packages have: where the types differ. */
  days: { count: number; areas: number; dates: Day[] };
  /** Absent when the range is the same. */
  previousRange?: { from: Day; to: Day };
};

/** What a resident could notice between two packages, both as the app reads them. */
export function changesBetween(before: ContentPackage, after: ContentPackage): Changes {
  const { calendarFrom: from, calendarTo: to } = before;
  return {
    previousRange:
      from === after.calendarFrom && to === after.calendarTo ? undefined : { from, to },
    areas: countRecords(before.areas, after.areas),
    wasteTypes: countRecords(before.wasteTypes, after.wasteTypes),
    items: countRecords(before.items, after.items),
    faqs: countRecords(before.faqs, after.faqs),
    notices: countRecords(before.notices, after.notices),
    days: countDays(before, after),
  };
}

function countRecords(before: { id: string }[], after: { id: string }[]): Counts {
  // These two change when other rows are added or sorted.
  const textOf = (record: object): string =>
    JSON.stringify({ ...record, sameScheduleAs: undefined, sortOrder: undefined });
  const old = new Map(before.map((record) => [record.id, textOf(record)]));
  const kept = after.filter((record) => old.has(record.id));
  return {
    added: after.length - kept.length,
    removed: before.length - kept.length,
    changed: kept.filter((record) => old.get(record.id) !== textOf(record)).length,
  };
}

function countDays(before: ContentPackage, after: ContentPackage): Changes["days"] {
  const [oldIndex, newIndex] = [finish(indexSchedules(before)), finish(indexSchedules(after))];
  const shared = eachDay(after.calendarFrom, after.calendarTo).filter(
    (day) => day >= before.calendarFrom && day <= before.calendarTo,
  );
  const typesOn = (schedule: Schedule, day: Day): string => `${schedule[day]?.toSorted()}`;
  const oldPositions = new Map(oldIndex.areas);
  const byPair = new Map<string, number>();
  const dates = new Set<Day>();
  let [count, areas] = [0, 0];
  for (const [areaId, position] of newIndex.areas) {
    const oldPosition = oldPositions.get(areaId);
    if (oldPosition === undefined) continue;
    const differing = cached(byPair, `${oldPosition} ${position}`, () => {
      const [was, is] = [scheduleAt(oldIndex, oldPosition), scheduleAt(newIndex, position)];
      const days = shared.filter((day) => typesOn(was, day) !== typesOn(is, day));
      for (const day of days) dates.add(day);
      return days.length;
    });
    count += differing;
    if (differing > 0) areas++;
  }
  return { count, areas, dates: [...dates].sort() };
}
