import {
  DAY_MS,
  MINUTE_MS,
  dayNumber,
  dayOf,
  dayParts,
  makeTime,
  minutesOf,
  type Day,
  type Time,
} from "./dates";

/** What a clock on the wall shows. */
export interface WallClock {
  day: Day;
  time: Time;
}

/** The wall clock at an instant: the city's when its UTC offset is given, else the device's. */
export function wallClockAt(epochMs: number, utcOffsetMinutes?: number): WallClock {
  const offset = utcOffsetMinutes ?? -new Date(epochMs).getTimezoneOffset();
  const shifted = new Date(epochMs + offset * MINUTE_MS);
  return {
    day: dayOf(Math.floor(shifted.getTime() / DAY_MS)),
    time: makeTime(shifted.getUTCHours(), shifted.getUTCMinutes()),
  };
}

/** The inverse of `wallClockAt`, in epoch milliseconds. */
export function instantOf({ day, time }: WallClock, utcOffsetMinutes?: number): number {
  if (utcOffsetMinutes !== undefined) {
    return dayNumber(day) * DAY_MS + (minutesOf(time) - utcOffsetMinutes) * MINUTE_MS;
  }
  const { year, month, date } = dayParts(day);
  return new Date(year, month - 1, date, 0, minutesOf(time)).getTime();
}
