import { weekdayOf, type Day } from "@core/dates";

import type { ColorName } from "@/constants/colors";

/** As on Japanese calendars: Saturdays blue, Sundays and holidays red. */
export function dayColor(date: Day, holiday = false): ColorName {
  if (holiday || weekdayOf(date) === 0) return "danger";
  return weekdayOf(date) === 6 ? "saturday" : "text";
}
