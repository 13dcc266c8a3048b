import assert from "node:assert/strict";

import fc from "fast-check";

import "../../../test-support/seedProperties";
import { instantOf, wallClockAt } from "../../clock";
import { dayParts, eachDay, firstDayOf, lastDayOf, monthOf, weekdayOf } from "../../dates";
import { formatDay } from "../format";
import { monthGrid, periodStart, weekFrom } from "../periods";

const WEEKDAYS = "日月火水木金土";
const days = eachDay("2026-12-01", "2028-03-31");

// Every day of the span, so that no change of daylight saving is missed.
for (const day of days) {
  const { month, date } = dayParts(day);
  assert.equal(formatDay(day, "ja"), `${month}月${date}日(${WEEKDAYS[weekdayOf(day)]})`);
  assert.equal(weekFrom(periodStart("week", day))[(weekdayOf(day) + 6) % 7], day);
  assert.deepEqual(wallClockAt(instantOf({ day, time: "06:30" })), { day, time: "06:30" });
}

fc.assert(
  fc.property(fc.constantFrom(...days), fc.nat(86_399_999), (day, elapsed) => {
    assert.equal(wallClockAt(Date.parse(`${day}T00:00+09:00`) + elapsed, 540).day, day);
    const month = monthOf(day);
    const cells = monthGrid(month).flat();
    assert.deepEqual(cells.filter(Boolean), eachDay(firstDayOf(month), lastDayOf(month)));
    assert.equal(cells.indexOf(day) % 7, (weekdayOf(day) + 6) % 7);
  }),
);

console.log(Intl.DateTimeFormat().resolvedOptions().timeZone);
