import { eachWeekOfInterval } from "date-fns/eachWeekOfInterval";
import { startOfWeek } from "date-fns/startOfWeek";

import type { PackageHeader } from "../content/types";
import {
  addDays,
  addMonths,
  eachDay,
  firstDayOf,
  lastDayOf,
  monthOf,
  type Day,
  type Month,
} from "../dates";
import { fromLocalDate, toLocalDate } from "./localDate";

export type PeriodUnit = "week" | "month";
type Range = Pick<PackageHeader, "calendarFrom" | "calendarTo">;

const FROM_MONDAY = { weekStartsOn: 1 } as const;

/** The first day of the week or month that holds `day`. */
export function periodStart(unit: PeriodUnit, day: Day): Day {
  return unit === "month"
    ? firstDayOf(monthOf(day))
    : fromLocalDate(startOfWeek(toLocalDate(day), FROM_MONDAY));
}

export function weekFrom(monday: Day): Day[] {
  return eachDay(monday, addDays(monday, 6));
}

/** A month's weeks from Monday, with `null` for the days of its neighbours. */
export function monthGrid(month: Month): (Day | null)[][] {
  const interval = { start: toLocalDate(firstDayOf(month)), end: toLocalDate(lastDayOf(month)) };
  return eachWeekOfInterval(interval, FROM_MONDAY).map((monday) =>
    weekFrom(fromLocalDate(monday)).map((day) => (monthOf(day) === month ? day : null)),
  );
}

export function publishedMonths({ calendarFrom, calendarTo }: Range): Month[] {
  const months = [monthOf(calendarFrom)];
  while (months.at(-1) !== monthOf(calendarTo)) months.push(addMonths(months.at(-1)!, 1));
  return months;
}

/**
 * The start of the period before or after the one that holds `day`, or `null` at the edge of the
 * months that the calendar covers. From outside them, a step towards them lands on the edge.
 */
export function adjacentPeriod(range: Range, unit: PeriodUnit, day: Day, step: -1 | 1): Day | null {
  const first = periodStart(unit, firstDayOf(monthOf(range.calendarFrom)));
  const last = periodStart(unit, lastDayOf(monthOf(range.calendarTo)));
  const current = periodStart(unit, day);
  if (step > 0 ? current >= last : current <= first) return null;
  const next =
    unit === "week" ? addDays(current, 7 * step) : firstDayOf(addMonths(monthOf(current), step));
  return next < first ? first : next > last ? last : next;
}
