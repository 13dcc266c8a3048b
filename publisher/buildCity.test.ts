import fs from "node:fs";
import { join } from "node:path";

import { describeFinding } from "./messages/describeFinding";
import { starterWorkbook } from "./starter/starterWorkbook";
import {
  build,
  citySheet,
  codes,
  daysOf,
  folderOf,
  NOW,
  SHEETS,
  snapshotOf,
} from "./test-support/sheets";

const CANCEL = { "exceptions.csv": "date,action,wasteType\n2027-01-08,cancel,缶" };
const [HEADER, NORTH, SOUTH] = SHEETS["schedule.csv"].split("\n");

test("the version stays without a change, and rises with one whatever the clock says", async () => {
  const first = await build();
  const { out } = first;
  expect(codes(first.warnings)).toContain("noPrevious");
  const same = await build({}, { out, now: NOW + 5000 });
  expect(same).toMatchObject({ unchanged: true, content: { version: first.content.version } });
  const slowClock = await build(CANCEL, { out, now: NOW - 60_000 });
  expect(slowClock.content.version).toBeGreaterThan(first.content.version);
  expect(slowClock.changes.days).toEqual({ count: 1, areas: 1, dates: ["2027-01-08"] });
  const elsewhere = await build(CANCEL, { now: NOW + 200 });
  expect(elsewhere.content.version).toBeGreaterThan(first.content.version);
});

test("a calendar from April may not replace March on 10 March", async () => {
  const { out } = await build();
  const before = snapshotOf(out);
  const april = { "city.csv": citySheet("2027-04-01", "2028-03-31") };
  const now = Date.parse("2027-03-10T03:00Z");
  expect((await build(april, { out, now })).errors).toMatchObject([
    { code: "droppedDates", values: { from: "2027-03-10", to: "2027-03-31" } },
  ]);
  expect(snapshotOf(out)).toEqual(before);
  expect((await build(april, { out, now, allowDroppedDates: true })).ok).toBe(true);
});

test("an area is dropped only when told to, and its feed with it", async () => {
  const { out } = await build();
  const fewer = { "schedule.csv": `${HEADER}\n${NORTH}` };
  expect(codes((await build(fewer, { out })).errors)).toEqual(["droppedAreas"]);
  await build(fewer, { out, allowDroppedAreas: true });
  expect(fs.readdirSync(join(out, "calendars"))).toEqual(["north.ics"]);
});

test.each(["", "utcOffset,\n"])("warns of a city without its offset: %j", async (row) => {
  const city = citySheet().replace("utcOffset,+09:00\n", row);
  const { content, warnings } = await build({ "city.csv": city });
  expect(content.city.utcOffsetMinutes).toBeUndefined();
  expect(warnings).toContainEqual(
    expect.objectContaining({ code: "noUtcOffset", sheet: "city.csv" }),
  );
});

test("warns within 60 days of the end", async () => {
  expect(codes((await build()).warnings)).not.toContain("calendarEndsSoon");
  const late = await build({}, { now: Date.parse("2027-02-01") });
  expect(codes(late.warnings)).toContain("calendarEndsSoon");
});

test("version.json goes last, and a failure there puts everything back", async () => {
  const { out } = await build();
  const before = snapshotOf(out);
  const rename = fs.renameSync;
  const replaced = [];
  const spy = jest.spyOn(fs, "renameSync").mockImplementation((from, to) => {
    replaced.push(to);
    if (to === join(out, "version.json"))
      throw Object.assign(new Error("locked"), { syscall: "rename" });
    rename(from, to);
  });
  const result = await build(CANCEL, { out, now: NOW + 5000 });
  spy.mockRestore();
  expect(codes(result.errors)).toEqual(["fileSystem"]);
  expect(replaced.slice(1, 4)).toEqual(
    ["calendars", "package.json", "version.json"].map((name) => join(out, name)),
  );
  expect(snapshotOf(out)).toEqual(before);
});

test("npm's package.json is never overwritten", async () => {
  const out = folderOf({ "package.json": '{"name":"app","version":"1.0.0"}' });
  expect(codes((await build({}, { out })).errors)).toEqual(["foreignOutput"]);
});

test("ids made from names survive added and sorted rows", async () => {
  const idsOf = async (...rows) => {
    const text = [HEADER, ...rows].map((row) => row.replace(/^\w+,/, "")).join("\n");
    return (await build({ "schedule.csv": text })).content.areas.map((area) => area.id);
  };
  const [north, south] = await idsOf(NORTH, SOUTH);
  const more = await idsOf(NORTH.replace("本町", "新町"), SOUTH, NORTH);
  expect(more.slice(1)).toEqual([south, north]);
});

test("one run reports every sheet's errors, with their places", async () => {
  const { errors, out } = await build({
    "schedule.csv": `${HEADER}\n\n${NORTH.replace("月・木曜日", "水2 水4x")}\n${SOUTH}`,
    "exceptions.csv": "date,action\n2027018,cancel",
    "items.csv": "name,wasteType\n傘,不燃\nなべ,不燃",
  });
  expect(errors).toMatchObject([
    { code: "badRule", sheet: "schedule.csv", rows: [3], column: "F (可燃)", found: "水2 水4x" },
    { code: "badDates", sheet: "exceptions.csv", rows: [2], found: "2027018" },
    { code: "unknownType", rows: [2, 3], found: "不燃" },
  ]);
  expect(describeFinding(errors[0], "ja")).toContain(
    "schedule.csv、3行目、列 F (可燃)、「水2 水4x」",
  );
  expect(fs.existsSync(out)).toBe(false);
});

test.each(
  [
    ["rulesWithoutType", "area,可燃,びん\n本町,月,第2水曜日"],
    ["rulesWithoutType", "area,缶の週,缶の曜日\n本町,1・3,月"],
    ["rulesWithoutType", "area,可燃,缶,缶の頻度\n本町,月,水,月1回"],
    ["rulesWithoutType", "area,可燃,びん\n本町,月,1/5・1/19"],
    ["rulesWithoutType", "area,可燃,びん\n本町,月,水(午前)"],
    ["areaInParts", "町名,範囲,曜日,種類\n本町,線路の北,月,可燃\n本町,線路の南,火,可燃"],
    ["areaInParts", "区,地区,町名,曜日,種類\n北区,A,本町,月,可燃\n北区,B,本町,火,可燃"],
    ["idOnSomeRows", "ID,町名,曜日,種類\na,本町,月,可燃\n,本町,水,缶\n,本町,金,プラ"],
    ["idOnSomeRows", "ID,町名,曜日,種類\n,本町,月,可燃\na,本町,水,缶\na,本町,金,プラ"],
    ["wrongWeekday", "町名,収集日,曜日,種類\n本町,2027/01/05,(水),可燃\n本町,月,,缶"],
    ["wrongWeekday", "町名,収集日,曜日,種類\n本町,2027/01/05,Wed,可燃\n本町,月,,缶"],
    ["brokenCsv", 'area,可燃\n"本町,月\n"新町",火'],
    ["sheetTooLarge", `area,可燃\n${",".repeat(1_000_000)}`],
    ["noCollection", "area,可燃\n本町,なし"],
    ["emptyMonths", "area,可燃\n本町,20261201 20270105 20270302"],
    ["duplicateName", "area,可燃\n本町,月\n本町,火"],
    ["idsDifferByCase", "id,area,可燃\na,本町,月\nA,新町,火"],
    ["tooManyCells", "area,可燃\n本町,月,木\n新町,火"],
    ["unknownLayout", "日付,北区,南区\n2027-01-04,1,2"],
    ["brokenCsv", 'area,可燃\n本町,"月'],
    ["fileTooLarge", Buffer.alloc(21 * 1024 * 1024, "a")],
  ].map(([code, text]) => ({ code, text })),
)("a schedule fails with $code", async ({ code, text }) => {
  expect(codes((await build({ "schedule.csv": text })).errors)).toEqual([code]);
});

test("columns that only number or describe an area's rows leave it whole", async () => {
  const { content } = await build({
    "schedule.csv": "No,町名,袋,曜日,種類\n1,本町,赤,月,可燃\n2,本町,赤,木,可燃\n3,本町,青,水,缶",
  });
  expect(daysOf(content, content.areas[0].id)).toMatchObject({
    "2027-01-04": ["burn"],
    "2027-01-06": ["cans"],
    "2027-01-07": ["burn"],
  });
});

test.each([
  ["extraSeparator", "area,可燃,缶\n本町,月,木,\n新町,火,水", {}],
  ["ruleInRemark", "area,可燃,備考\n本町,月,当面は休止", {}],
  ["newYearCollection", "area,可燃\n本町,金", { day: "2027-01-01" }],
  [
    "typeStops",
    "area,可燃,缶\n本町,月,20261202 20261216 20261230",
    { type: "缶", day: "2026-12-30" },
  ],
])("a schedule is warned of %s", async (code, text, values) => {
  const { warnings } = await build({ "schedule.csv": text });
  expect(warnings.filter((warning) => warning.code === code)).toMatchObject([
    { rows: [2], values },
  ]);
});

test("the next build clears away an interrupted one", async () => {
  const { out } = await build();
  fs.mkdirSync(join(out, ".building-abc", "calendars"), { recursive: true });
  await build(CANCEL, { out });
  expect(fs.readdirSync(out).sort()).toEqual(["calendars", "package.json", "version.json"]);
});

test.each(["2027-01-06", "2028-04-01"])("the starter of %s builds as it is", async (today) => {
  const source = folderOf({ "starter.xlsx": await starterWorkbook(today) });
  const { findings, content } = await build({}, { source, now: Date.parse(today) });
  expect(codes(findings)).toEqual(["noPrevious"]);
  expect(content.areas.map((area) => area.id)).toEqual(["honcho", "ekimae", "minato"]);
  expect(content.faqs[1]).toMatchObject({ wasteTypeIds: ["bulky"], itemIds: ["chair"] });
  expect(content.notices[0]).toMatchObject({
    category: "scheduleChange",
    areaIds: ["honcho", "ekimae"],
  });
});
