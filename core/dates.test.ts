import fc from "fast-check";

import { instantOf, wallClockAt } from "./clock";
import {
  addDays,
  addMonths,
  dayNumber,
  dayOf,
  daysBetween,
  isDay,
  lastDayOf,
  monthOf,
  weekdayOf,
} from "./dates";

const anyDay = fc
  .integer({ min: dayNumber("1999-01-01"), max: dayNumber("2101-12-31") })
  .map(dayOf);

test.each([
  ["2028-02-29", true],
  ["2027-02-29", false],
  ["2100-02-29", false],
  ["2027-13-01", false],
  ["2027-1-6", false],
])("%s is a day: %s", (text, expected) => expect(isDay(text)).toBe(expected));

test("days cross month ends, year ends and 29 February", () => {
  expect(
    ["2026-12-31", "2027-02-28", "2028-02-28", "2028-02-29"].map((day) => addDays(day, 1)),
  ).toEqual(["2027-01-01", "2027-03-01", "2028-02-29", "2028-03-01"]);
  fc.assert(
    fc.property(anyDay, fc.nat(800), (day, count) => {
      expect(daysBetween(day, addDays(day, count))).toBe(count);
      expect(weekdayOf(addDays(day, count))).toBe((weekdayOf(day) + count) % 7);
      expect(addDays(lastDayOf(monthOf(day)), 1)).toBe(`${addMonths(monthOf(day), 1)}-01`);
    }),
  );
});

test("at 21:30Z on 6 January it is already the 7th in a city at +09:00", () => {
  expect(wallClockAt(Date.parse("2027-01-06T21:30Z"), 540)).toEqual({
    day: "2027-01-07",
    time: "06:30",
  });
});

test("a wall clock and its instant agree at every offset", () => {
  fc.assert(
    fc.property(
      anyDay,
      fc.constantFrom("00:00", "06:30", "23:59"),
      fc.integer({ min: -660, max: 840 }),
      (day, time, offset) => {
        expect(wallClockAt(instantOf({ day, time }, offset), offset)).toEqual({ day, time });
      },
    ),
  );
});
