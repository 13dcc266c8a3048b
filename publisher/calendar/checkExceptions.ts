import { addDays, daysBetween, type Day } from "@core/dates";

import { cached, groupBy } from "../collections";
import { abridge } from "../messages/translate";
import type { DateRange } from "../sheets/city";
import type { Exception } from "../sheets/exceptions";
import type { Outcome, Pair } from "./applyExceptions";

/** A longer move is more likely a wrong year or month. */
const USUAL_MOVE_DAYS = 31;

/** Reports exceptions that disagree, and those that do nothing, which hints at a wrong date. */
export function checkExceptions(
  exceptions: Exception[],
  outcomes: Outcome[],
  range: DateRange,
): void {
  for (const { first, second, day } of distinct(outcomes.flatMap((one) => one.conflicts))) {
    const [above, below] = first.row.number < second.row.number ? [first, second] : [second, first];
    below.row.error("exceptionsConflict", "date", { other: above.row.number, day });
  }
  for (const { first, second, day } of distinct(outcomes.flatMap((one) => one.survivors))) {
    second.row.warn("collectionStays", "date", { other: first.row.number, day });
  }

  const matched = new Map<Exception, Set<Day>>();
  for (const outcome of outcomes) {
    for (const [exception, days] of outcome.matched) {
      const all = cached(matched, exception, () => new Set());
      for (const day of days) all.add(day);
    }
  }
  for (const exception of exceptions) checkDates(exception, matched.get(exception), range);
}

/** One for each two rows. */
function distinct(pairs: Pair[]): Pair[] {
  const rowsOf = ({ first, second }: Pair): string =>
    [first.row.number, second.row.number].sort().join();
  return [...groupBy(pairs, rowsOf).values()].map((same) => same[0]!);
}

function checkDates(
  { row, action, days, newDays, typeIds, areaIds }: Exception,
  matched: Set<Day> | undefined,
  { from, to }: DateRange,
): void {
  const isInside = (day: Day): boolean => day >= from && day <= to;
  if (!days.some(isInside) && !newDays.some(isInside)) return row.warn("exceptionOutside", "date");
  if (!matched) {
    // A city-wide break is often listed day by day, Sundays included.
    const isBreak = action === "cancel" && !typeIds && !areaIds;
    return isBreak ? row.warn("cancelsNothing", "date") : row.error("matchesNothing", "date");
  }

  // A run of days rightly has idle ones. A date that is listed alone should not be one.
  const listed = new Set(days);
  const isAlone = (day: Day): boolean =>
    !listed.has(addDays(day, -1)) && !listed.has(addDays(day, 1));
  const idle = days.filter((day) => isInside(day) && !matched.has(day) && isAlone(day));
  if (idle.length > 0) row.warn("idleDates", "date", { dates: abridge(idle) });

  const isFar = (day: Day, index: number): boolean =>
    Math.abs(daysBetween(days[index]!, day)) > USUAL_MOVE_DAYS;
  if (newDays.some(isFar)) row.warn("movedFar", "newDate", { days: USUAL_MOVE_DAYS });
  else if (!newDays.every(isInside)) row.warn("movedOutside", "newDate");
}
