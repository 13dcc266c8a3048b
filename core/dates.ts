/**
 * A calendar day, `YYYY-MM-DD`. Days are strings, which compare in order, and their arithmetic
 * runs in UTC: a local `Date` would shift with the device's zone and its daylight saving.
 */
export type Day = string;
/** A calendar month, `YYYY-MM`. */
export type Month = string;
/** A time of day, `HH:mm`. */
export type Time = string;

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

const DAY_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

const twoDigits = (value: number): string => String(value).padStart(2, "0");

export function isDay(value: unknown): value is Day {
  return typeof value === "string" && DAY_PATTERN.test(value) && dayOf(dayNumber(value)) === value;
}

export function isTime(value: unknown): value is Time {
  return typeof value === "string" && TIME_PATTERN.test(value);
}

export function makeDay(year: number, month: number, date: number): Day {
  return `${String(year).padStart(4, "0")}-${twoDigits(month)}-${twoDigits(date)}`;
}

export function makeTime(hours: number, minutes: number): Time {
  return `${twoDigits(hours)}:${twoDigits(minutes)}`;
}

export function dayParts(day: Day): { year: number; month: number; date: number } {
  return { year: +day.slice(0, 4), month: +day.slice(5, 7), date: +day.slice(8, 10) };
}

/** Days since 1970-01-01. */
export function dayNumber(day: Day): number {
  const { year, month, date } = dayParts(day);
  return Date.UTC(year, month - 1, date) / DAY_MS;
}

/** The inverse of `dayNumber`. */
export function dayOf(daysSinceEpoch: number): Day {
  const utc = new Date(daysSinceEpoch * DAY_MS);
  return makeDay(utc.getUTCFullYear(), utc.getUTCMonth() + 1, utc.getUTCDate());
}

export function addDays(day: Day, count: number): Day {
  return dayOf(dayNumber(day) + count);
}

export function daysBetween(from: Day, to: Day): number {
  return dayNumber(to) - dayNumber(from);
}

/** Every day from `from` to `to`, both included. */
export function eachDay(from: Day, to: Day): Day[] {
  const first = dayNumber(from);
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, offset) => dayOf(first + offset));
}

/** 0 for Sunday to 6 for Saturday. */
export function weekdayOf(day: Day): number {
  return new Date(dayNumber(day) * DAY_MS).getUTCDay();
}

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function addMonths(month: Month, count: number): Month {
  const parts = dayParts(firstDayOf(month));
  const months = parts.year * 12 + parts.month - 1 + count;
  return monthOf(makeDay(Math.floor(months / 12), (months % 12) + 1, 1));
}

export function firstDayOf(month: Month): Day {
  return `${month}-01`;
}

export function lastDayOf(month: Month): Day {
  const parts = dayParts(firstDayOf(month));
  return dayOf(Date.UTC(parts.year, parts.month, 0) / DAY_MS);
}

export function minutesOf(time: Time): number {
  return +time.slice(0, 2) * 60 + +time.slice(3, 5);
}
