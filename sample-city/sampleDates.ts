import { addDays, addMonths, eachDay, firstDayOf, lastDayOf, monthOf, type Day } from "@core/dates";

import { firstWeekdayFrom } from "../publisher/values/days";

const SUNDAY = 0;
/** The day on which every area of schedule.csv has its plastics collected. */
const WEDNESDAY = 3;

/** 31 December to 3 January, as the sheets tell residents. */
function isYearEnd(day: Day): boolean {
  const monthAndDate = day.slice(5);
  return monthAndDate === "12-31" || monthAndDate <= "01-03";
}

/** The first such weekday from `earliest` on which neither it nor the next day is in the break. */
function weekdayClearOfYearEnd(weekday: number, earliest: Day): Day {
  const day = firstWeekdayFrom(earliest, weekday);
  return isYearEnd(day) || isYearEnd(addDays(day, 1)) ? addDays(day, 7) : day;
}

/** The days that each placeholder in the sheets stands for. */
export function sampleDates(today: Day): Record<string, Day[]> {
  const calendarFrom = firstDayOf(addMonths(monthOf(today), -1));
  const calendarTo = lastDayOf(addMonths(monthOf(today), 11));
  // Today and tomorrow stay regular, so that a visitor first sees an ordinary day.
  const movedFrom = weekdayClearOfYearEnd(WEDNESDAY, addDays(today, 2));

  return {
    calendarFrom: [calendarFrom],
    calendarTo: [calendarTo],
    yearEndDay: eachDay(calendarFrom, calendarTo).filter(isYearEnd),
    movedFrom: [movedFrom],
    movedTo: [addDays(movedFrom, 1)],
    fairDay: [weekdayClearOfYearEnd(SUNDAY, addDays(today, 14))],
    yesterday: [addDays(today, -1)],
    fourDaysAgo: [addDays(today, -4)],
    lastWeek: [addDays(today, -7)],
    twoWeeksAgo: [addDays(today, -14)],
  };
}
