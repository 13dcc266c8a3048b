import { dayParts, makeDay, type Day } from "../dates";

/** A day as date-fns wants it. Noon is clear of every daylight-saving jump. */
export function toLocalDate(day: Day): Date {
  const { year, month, date } = dayParts(day);
  return new Date(year, month - 1, date, 12);
}

export function fromLocalDate(local: Date): Day {
  return makeDay(local.getFullYear(), local.getMonth() + 1, local.getDate());
}
