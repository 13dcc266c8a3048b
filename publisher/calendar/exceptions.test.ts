import { build, citySheet, codes, daysOf } from "../test-support/sheets";

const HEADER = "date,action,wasteType,district,area,newDate,note";
const except = (rows, files = {}) =>
  build({ "exceptions.csv": [HEADER, ...rows].join("\n"), ...files });
const north = (result) => daysOf(result.content, "north");

test("cancelling Cans leaves Plastic", async () => {
  expect(north(await except(["2027-01-08,cancel,缶"]))["2027-01-08"]).toEqual(["plastic"]);
});

test.each([
  [
    "a move out of a break joins its new day",
    ["2026-12-31〜2027-01-03,cancel", "2027-01-01,move,缶,,,2027-01-04"],
    { "2026-12-31": undefined, "2027-01-01": undefined, "2027-01-04": ["burn", "cans"] },
  ],
  [
    "a week shifts by one day",
    ["2027-01-07,move,,,,2027-01-08", "2027-01-08,move,,,,2027-01-09"],
    { "2027-01-07": undefined, "2027-01-08": ["burn"], "2027-01-09": ["cans", "plastic"] },
  ],
  [
    "an extra collection stands inside a break",
    ["2026-12-29〜2027-01-03,cancel", "2026-12-30,add,可燃"],
    { "2026-12-30": ["burn"], "2026-12-31": undefined },
  ],
  [
    "one district opts out of an extra collection",
    ["2026-12-30,add,可燃", "2026-12-30,cancel,可燃,北区"],
    { "2026-12-30": undefined },
  ],
])("%s, in either order of rows", async (_, rows, expected) => {
  for (const ordered of [rows, rows.toReversed()]) {
    const days = north(await except(ordered));
    for (const [day, types] of Object.entries(expected))
      expect([day, days[day]]).toEqual([day, types]);
  }
});

test("moves cross the edge of the range", async () => {
  const result = await except(["2026-12-31,move,,,,2027-01-02", "2027-03-29,move,,,,2027-04-01"], {
    "city.csv": citySheet("2027-01-01"),
  });
  expect(north(result)["2027-01-02"]).toEqual(["burn"]);
  expect(north(result)["2027-03-29"]).toBeUndefined();
  expect(codes(result.warnings)).toContain("movedOutside");
});

test.each([
  ["matchesNothing", ["2027-01-07,cancel,缶"]],
  ["matchesNothing", ["2027-01-10,move,,,,2027-01-11"]],
  ["ambiguousArea", ["2027-01-07,cancel,,,本町"]],
  ["unknownArea", ["2027-01-07,cancel,,南区,north"]],
  ["addNeedsType", ["2027-01-07,add"]],
  ["moveNeedsDate", ["2027-01-07,move"]],
  ["newDateWithoutMove", ["2027-01-07,cancel,,,,2027-01-08"]],
  ["moveLengths", ["2027-01-07〜2027-01-08,move,,,,2027-01-09"]],
  ["exceptionsConflict", ["2027-01-07,move,,,,2027-01-08", "2027-01-07,move,,,,2027-01-09"]],
  ["exceptionsConflict", ["2027-01-10,add,缶", "2027-01-10,cancel"]],
  ["emptyMonths", ["2027-02-01〜2027-02-28,cancel,,北区"]],
])("%s: %j", async (code, rows) => {
  expect(codes((await except(rows)).errors)).toEqual([code]);
});

test.each([
  ["collectionStays", ["2027-01-09,add,缶", "2027-01-09〜2027-01-11,cancel"]],
  ["collectionStays", ["2027-01-07,add,缶", "2027-01-07,move,,,,2027-01-09"]],
  ["idleDates", ["2027-01-08、2027-01-14,cancel,缶"]],
  ["movedFar", ["2027-01-07,move,,,,2027-03-09"]],
])("warns of %s: %j", async (code, rows) => {
  expect(codes((await except(rows)).warnings)).toContain(code);
});

test("an ordinary year end gets no warning", async () => {
  const { warnings } = await except([
    "2026-12-29〜2027-01-03,cancel",
    "2026-12-30,add,可燃",
    "2027-01-07,move,,,,2027-01-08",
    "2027-01-08,move,,,,2027-01-09",
  ]);
  expect(codes(warnings)).toEqual(["noPrevious"]);
});

test.each([
  ["対象", "北部のみ"],
  ["地区ID", "1"],
  ["まで", "1/12"],
])("an unread column %s cannot widen or shorten an exception", async (header, cell) => {
  const { errors } = await build({
    "exceptions.csv": `date,action,${header}\n2027-01-08,cancel,${cell}`,
  });
  expect(codes(errors)).toEqual(["unknownScopeColumn"]);
});

test.each(["例外 2027.txt", "例外.csv.txt"])("%s is read", async (name) => {
  const result = await build({ [name]: "date,action,type\n2027-01-08,cancel,缶" });
  expect(north(result)["2027-01-08"]).toEqual(["plastic"]);
});

test("a misnamed column or sheet cannot widen or lose an exception", async () => {
  const column = await build({ "exceptions.csv": "date,action,何を\n2027-01-08,cancel,缶" });
  expect(codes(column.errors)).toEqual(["unknownScopeColumn"]);
  const sheet = await build({ "exeptions.csv": "date,action\n2027-01-08,cancel" });
  expect(codes(sheet.errors)).toEqual(["unnamedExceptions"]);
});

test("holidays are noted for all, and a move for the areas it moved", async () => {
  const { content } = await except(["2027-01-01,move,缶,,,2027-01-04,缶は4日"]);
  expect(content.dayNotes.filter((note) => note.date.match(/01-0[14]/))).toMatchObject([
    { date: "2027-01-01", text: "元日", holiday: true },
    { date: "2027-01-01", text: "缶は4日", areaIds: ["north"] },
    { date: "2027-01-04", text: "缶は4日", areaIds: ["north"] },
  ]);
});
