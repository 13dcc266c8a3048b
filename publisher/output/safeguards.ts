import type { ContentPackage } from "@core/content/types";
import { addDays, daysBetween, type Day } from "@core/dates";

import { abridge } from "../messages/translate";
import type { Report } from "../report";

export interface Permissions {
  /** Publish although residents may have chosen an area that is now gone. */
  allowDroppedAreas?: boolean;
  /** Publish although today or later dates leave the calendar. */
  allowDroppedDates?: boolean;
}

const ENDING_SOON_DAYS = 60;

/** Refuses to take from residents what the previous output gave them, until told to. */
export function guardAgainstLosses(
  before: ContentPackage,
  after: ContentPackage,
  today: Day,
  { allowDroppedAreas, allowDroppedDates }: Permissions,
  report: Report,
): void {
  const kept = new Set(after.areas.map((area) => area.id));
  const dropped = before.areas.filter((area) => !kept.has(area.id));
  if (dropped.length > 0 && !allowDroppedAreas) {
    const areas = abridge(dropped.map((area) => `${area.districtName} ${area.name} (${area.id})`));
    report.error("droppedAreas", {}, { count: dropped.length, areas });
  }

  const first = latest(today, before.calendarFrom);
  const lostRanges: [Day, Day][] = [
    [first, earliest(before.calendarTo, addDays(after.calendarFrom, -1))],
    [latest(first, addDays(after.calendarTo, 1)), before.calendarTo],
  ];
  for (const [from, to] of lostRanges) {
    if (from <= to && !allowDroppedDates) report.error("droppedDates", {}, { from, to });
  }
}

export function warnAboutRange(content: ContentPackage, today: Day, report: Report): void {
  const { calendarFrom: from, calendarTo: to } = content;
  const days = daysBetween(today, to);
  if (days < 0) report.warn("calendarEnded", {}, { to });
  else if (days <= ENDING_SOON_DAYS) report.warn("calendarEndsSoon", {}, { to, days });
  if (from > today) report.warn("calendarNotStarted", {}, { from });
}

const latest = (one: Day, other: Day): Day => (one > other ? one : other);
const earliest = (one: Day, other: Day): Day => (one < other ? one : other);
