import { dayOf, dayParts } from "@core/dates";
import fc from "fast-check";

import { parseDay, parseDays } from "./days";
import { parseMoment, parseTime, parseUtcOffset } from "./times";

test.each(["8:30", "08:30:00", "８：３０", "8時30分", "午前8時半まで", "8:30 AM"])(
  "%s is 08:30",
  (text) => {
    expect(parseTime(text).value).toBe("08:30");
  },
);

test.each(["8", "830", "24:00", "8:60", "午前12時", "朝"])("%s is no time", (text) => {
  expect(parseTime(text).ok).toBe(false);
});

test("reads afternoons, moments and offsets", () => {
  expect(parseTime("午後7時").value).toBe("19:00");
  expect(parseMoment("2027/1/5 9:15").value).toEqual({ day: "2027-01-05", time: "09:15" });
  const offsets = ["+09:00", "9", "JST", "-3:30"].map((text) => parseUtcOffset(text).value);
  expect(offsets).toEqual([540, 540, 540, -210]);
});

test.each(["540", "+09:01", "+15:00"])("%s is no zone's offset", (text) => {
  expect(parseUtcOffset(text)).toMatchObject({ code: "badOffset" });
});

test("every way to write a date gives that date", () => {
  fc.assert(
    fc.property(fc.integer({ min: 18_300, max: 40_000 }).map(dayOf), (day) => {
      const { year, month, date } = dayParts(day);
      const texts = [
        day.replace(/-/g, ""),
        `${year}/${month}/${date} 0:00:00`,
        `令和${year - 2018}年${month}月${date}日`,
      ];
      for (const text of texts) expect(parseDay(text).value).toBe(day);
    }),
  );
});

test("reads ranges, and refuses a reversed one", () => {
  expect(parseDays("2026/12/31～2027/1/1、20270103").value).toEqual([
    "2026-12-31",
    "2027-01-01",
    "2027-01-03",
  ]);
  expect(parseDays("2026/12/31〜2026/01/03").code).toBe("reversedRange");
});
