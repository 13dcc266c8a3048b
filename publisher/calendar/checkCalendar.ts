import type { CollectionDay, WasteType } from "@core/content/types";
import { dayNumber, dayOf, eachDay, monthOf, type Day } from "@core/dates";

import { append, cached, groupBy } from "../collections";
import type { Report } from "../report";
import type { DateRange } from "../sheets/city";
import type { PlannedArea } from "../sheets/schedule";

/** A month that the range only touches may rightly have no collection. */
const MIN_DAYS_OF_A_MONTH = 14;
/** A type collected monthly that skips January waits this long. */
const LONGEST_USUAL_WAIT_DAYS = 70;
const NEW_YEARS_DAY = "-01-01";

/** Answers with a check for the rows that some areas share, which reports what looks forgotten. */
export function calendarChecker(
  range: DateRange,
  types: WasteType[],
  report: Report,
): (areas: PlannedArea[], rows: CollectionDay[]) => void {
  const months = [...groupBy(eachDay(range.from, range.to), monthOf)]
    .filter(([, days]) => days.length >= MIN_DAYS_OF_A_MONTH)
    .map(([month]) => month);
  const dayNumbers = new Map<Day, number>();

  /** Listed dates run out when the range is extended and they are not. */
  function typesThatStop(rows: CollectionDay[]): { type: string; day: Day }[] {
    const daysByType = new Map<string, number[]>();
    for (const { date, wasteTypeIds } of rows) {
      const number = cached(dayNumbers, date, () => dayNumber(date));
      for (const id of wasteTypeIds) append(daysByType, id, number);
    }
    return types.flatMap(({ id, name }) => {
      const days = daysByType.get(id) ?? [];
      if (days.length < 3) return [];
      const waits = days.slice(1).map((day, index) => day - days[index]!);
      const last = days.at(-1)!;
      const stops =
        dayNumber(range.to) - last > Math.max(LONGEST_USUAL_WAIT_DAYS, 2 * Math.max(...waits));
      return stops ? [{ type: name, day: dayOf(last) }] : [];
    });
  }

  return (areas, rows) => {
    // The app would show a gap as "No collection", day after day.
    const served = new Set(rows.map((row) => monthOf(row.date)));
    const empty = months.filter((month) => !served.has(month));
    const stopped = typesThatStop(rows);
    // Weekly rules run through a New Year that nobody has added to the exceptions yet.
    const newYears = rows.filter((row) => row.date.endsWith(NEW_YEARS_DAY));
    for (const { place } of areas.filter((entry) => entry.sound)) {
      const row = { sheet: place.sheet, row: place.row };
      if (rows.length === 0) report.error("noCollection", place);
      else if (empty.length > 0) report.error("emptyMonths", place, { months: empty.join(", ") });
      else for (const values of stopped) report.warn("typeStops", row, values);
      for (const { date } of newYears) report.warn("newYearCollection", row, { day: date });
    }
  };
}
