import fc from "fast-check";

import { makeType } from "../../test-support/packages";
import { eachDay } from "../dates";
import { finish } from "../work";
import { indexSchedules, scheduleOf, scheduleOwners } from "./schedules";

const RANGE = { calendarFrom: "2026-12-30", calendarTo: "2027-01-03" };
const DAYS = eachDay("2026-12-28", "2027-01-05");
// Ids that would collide if joined carelessly or used as an object's keys.
const TYPE_IDS = ["a", "b", "a,b", "__proto__"];
const OWNER_IDS = ["1", "constructor", "north"];

const row = fc.record({
  areaId: fc.constantFrom(...OWNER_IDS),
  date: fc.constantFrom(...DAYS),
  wasteTypeIds: fc.array(fc.constantFrom(...TYPE_IDS), { maxLength: 4 }),
});

/** The owners, then areas that each share with any one before them, all in any order. */
const anyAreas = fc.array(fc.nat(), { maxLength: 8 }).chain((picks) => {
  const areas = OWNER_IDS.map((id) => ({ id }));
  picks.forEach((pick, at) =>
    areas.push({ id: `sharer-${at}`, sameScheduleAs: areas[pick % areas.length].id }),
  );
  return fc.shuffledSubarray(areas, { minLength: areas.length });
});

test("each area gets exactly its rows, in any order, repeated, or through a chain of sharing", () => {
  fc.assert(
    fc.property(
      anyAreas,
      fc.array(row, { maxLength: 40, size: "max" }),
      fc.shuffledSubarray(TYPE_IDS, { minLength: TYPE_IDS.length }),
      (areas, collectionDays, typeOrder) => {
        const wasteTypes = TYPE_IDS.map((id) =>
          makeType(id, id, { sortOrder: typeOrder.indexOf(id) }),
        );
        const built = finish(indexSchedules({ ...RANGE, areas, wasteTypes, collectionDays }));
        const index = JSON.parse(JSON.stringify(built));
        const ownerOf = (id) => {
          const { sameScheduleAs } = areas.find((area) => area.id === id);
          return sameScheduleAs ? ownerOf(sameScheduleAs) : id;
        };

        for (const { id } of areas) {
          const rows = collectionDays.filter(
            ({ areaId, date }) =>
              areaId === ownerOf(id) && date >= RANGE.calendarFrom && date <= RANGE.calendarTo,
          );
          const typesOn = (day) =>
            typeOrder.filter((typeId) =>
              rows.some(({ date, wasteTypeIds }) => date === day && wasteTypeIds.includes(typeId)),
            );
          const expected = DAYS.map((day) => [day, typesOn(day)]).filter(([, ids]) => ids.length);
          const schedule = scheduleOf(index, id);
          expect(schedule && Object.entries(schedule)).toEqual(rows.length ? expected : null);
        }
      },
    ),
    { numRuns: 300 },
  );
});

test("sharing with nobody, with itself or in a circle gives an area no owner", () => {
  const sharing = { lost: "nobody", self: "self", a: "b", b: "a", tail: "a", sound: "owner" };
  const areas = Object.entries(sharing).map(([id, sameScheduleAs]) => ({ id, sameScheduleAs }));
  expect(Object.fromEntries(scheduleOwners([...areas, { id: "owner" }]))).toEqual({
    owner: "owner",
    sound: "owner",
  });
});
