import type { Day } from "@core/dates";

import type { DateRange } from "../sheets/city";
import type { Exception } from "../sheets/exceptions";
import type { AreaOutcome } from "./planCalendar";

/** Reports exceptions that disagree, and those that do nothing, which hints at a wrong date. */
export function checkExceptions(
  exceptions: Exception[],
  outcomes: AreaOutcome[],
  { from, to }: DateRange,
): void {
  const isInside = (day: Day): boolean => day >= from && day <= to;
  const reportedPairs = new Set<string>();
  for (const { first, second, day } of outcomes.flatMap((outcome) => outcome.conflicts)) {
    const [above, below] = first.row.number < second.row.number ? [first, second] : [second, first];
    const pair = `${above.row.number},${below.row.number}`;
    if (reportedPairs.has(pair)) continue;
    reportedPairs.add(pair);
    below.row.error("exceptionsConflict", "date", { other: above.row.number, day });
  }

  const matched = new Set<Exception>();
  for (const outcome of outcomes) outcome.matched.forEach((exception) => matched.add(exception));
  for (const exception of exceptions) {
    const { row, action, days, newDays, typeIds, areaIds } = exception;
    if (![...days, ...newDays].some(isInside)) row.warn("exceptionOutside", "date");
    else if (matched.has(exception)) {
      if (!newDays.every(isInside)) row.warn("movedOutside", "newDate");
    } else if (action === "cancel" && !typeIds && !areaIds) {
      // A city-wide break is often listed day by day, Sundays included.
      row.warn("cancelsNothing", "date");
    } else row.error("matchesNothing", "date");
  }
}
