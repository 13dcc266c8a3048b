import fc from "fast-check";

import { makeItem, makeNotice, makePackage, makeType } from "../../test-support/packages";
import { finish } from "../work";
import { describeProblem, MAX_PACKAGE_BYTES } from "./problems";
import { readPackage, readVersionFile } from "./readPackage";

const base = makePackage();
const [north, south] = base.areas;
const read = (fields) => finish(readPackage(JSON.stringify(makePackage(fields))));
const row = (fields) => ({
  collectionDays: [{ areaId: "north-1", date: "2027-01-06", wasteTypeIds: ["cans"], ...fields }],
});
const sharing = (id, sameScheduleAs) => ({ ...north, id, sameScheduleAs });

describe("a package is rejected for", () => {
  test.each([
    ["an unknown area", row({ areaId: "x" }), "unknownArea", "collectionDays[0].areaId"],
    [
      "an unknown type",
      row({ wasteTypeIds: ["x"] }),
      "unknownWasteType",
      "collectionDays[0].wasteTypeIds",
    ],
    ["30 February", row({ date: "2027-02-30" }), "invalid", "collectionDays[0].date"],
    ["a row with no date", row({ date: undefined }), "missing", "collectionDays[0].date"],
    [
      "a type list that is text",
      row({ wasteTypeIds: "cans" }),
      "invalid",
      "collectionDays[0].wasteTypeIds",
    ],
    ["a null row", { collectionDays: [null] }, "missing", "collectionDays[0].areaId"],
    ["a reversed range", { calendarTo: "2026-11-30" }, "reversedRange", "calendarTo"],
    ["a version in quotes", { version: "2" }, "invalid", "version"],
    [
      "an impossible generatedAt",
      { generatedAt: "2027-02-30T00:00:00Z" },
      "invalid",
      "generatedAt",
    ],
    ["no days", { collectionDays: undefined }, "missing", "collectionDays"],
    ["no areas", { areas: [], collectionDays: [] }, "noAreas", undefined],
    ["two areas with one id", { areas: [north, south, north] }, "duplicateId", "areas[2].id"],
    [
      "two types with one id",
      { wasteTypes: [makeType("a", "A"), makeType("a", "B")] },
      "duplicateId",
      "wasteTypes[1].id",
    ],
    [
      "a deadline of 24:00",
      { wasteTypes: [makeType("a", "A", { deadlineTime: "24:00" })] },
      "invalid",
      "wasteTypes[0].deadlineTime",
    ],
    [
      "a clock that is text, beside a faulty phone number",
      { city: { name: "A", phone: 1, utcOffsetMinutes: "+09:00" } },
      "invalid",
      "city.utcOffsetMinutes",
    ],
    [
      "an area's impossible deadline",
      { areas: [{ ...north, deadlineTime: "8時" }, south] },
      "invalid",
      "areas[0].deadlineTime",
    ],
    [
      "an unknown pickup",
      { wasteTypes: [makeType("a", "A", { pickup: "booked" })] },
      "invalid",
      "wasteTypes[0].pickup",
    ],
    [
      "sharing with nobody",
      { areas: [north, south, sharing("a", "x")] },
      "brokenSharing",
      "areas[2].sameScheduleAs",
    ],
    [
      "sharing in a circle",
      { areas: [north, south, sharing("a", "b"), sharing("b", "a")] },
      "brokenSharing",
      "areas[2].sameScheduleAs",
    ],
    [
      "sharing and own rows",
      { areas: [sharing("north-1", "south-1"), south] },
      "sharedAndOwnRows",
      "collectionDays[0].areaId",
    ],
  ])("%s", (_, fields, code, path) => {
    const [problem] = read(fields).problems;
    expect([problem.code, problem.path]).toEqual([code, path]);
  });

  test.each(["", "<html>Sign in</html>", JSON.stringify(base).slice(0, -9)])(
    "not being JSON %#",
    (text) => {
      expect(finish(readPackage(text)).problems).toEqual([{ code: "notJson" }]);
    },
  );

  test("its size in bytes, not in characters", () => {
    const text = "あ".repeat(MAX_PACKAGE_BYTES / 3 + 1);
    expect(finish(readPackage(text)).problems).toEqual([{ code: "tooLarge" }]);
  });
});

describe("a package is accepted with", () => {
  test("a BOM and unknown fields", () => {
    const result = finish(readPackage(`\uFEFF${JSON.stringify({ ...base, extra: 1 })}`));
    expect(result.content).toEqual({ ...base, dayNotes: [] });
  });

  test("an unknown icon or notice category, a short colour and null for optional fields", () => {
    const { content } = read({
      ...row({}),
      city: null,
      items: [],
      wasteTypes: [
        makeType("cans", "", { iconKey: "x", colorHex: "f80", deadlineTime: "", pickup: null }),
      ],
      notices: [makeNotice("n", { category: "x" })],
    });
    expect(content.wasteTypes[0]).toMatchObject({ iconKey: "other", colorHex: "#ff8800" });
    expect(content.notices[0].category).toBe("general");
    expect(content.city).toBeUndefined();
  });

  test("faulty fields that change no day or bin, which are left out and listed", () => {
    const { content, skipped, droppedFields } = read({
      city: { name: "A", utcOffsetMinutes: 540, phone: 442002111, url: [] },
      calendarFeeds: "yes",
      dayNotes: {},
      areas: [{ ...north, districtReading: 1, translations: { en: { name: 1 } } }, south],
      wasteTypes: base.wasteTypes.map((type, index) => (index ? type : { ...type, shortName: 1 })),
    });
    expect(content).toEqual({ ...base, city: { name: "A", utcOffsetMinutes: 540 }, dayNotes: [] });
    expect(skipped).toEqual([]);
    expect(droppedFields.map((problem) => problem.path)).toEqual([
      "city.phone",
      "city.url",
      "calendarFeeds",
      "dayNotes",
      "areas[0].districtReading",
      "areas[0].translations.en.name",
      "wasteTypes[0].shortName",
    ]);
    expect(read({ city: "A" }).droppedFields).toMatchObject([{ path: "city", found: "A" }]);
  });

  test("faulty items, FAQs and notices, which are left out and counted", () => {
    const { content, skipped } = read({
      items: [
        makeItem("a", "A"),
        makeItem("a", "Again"),
        makeItem("b", "B", { wasteTypeId: "x" }),
        makeItem("c", "C", { otherWasteTypeIds: ["x"] }),
      ],
      faqs: [{ id: "f" }],
      notices: [makeNotice("n", { affectedDates: ["2027-02-30"] }), makeNotice("m")],
    });
    expect([content.items.length, content.faqs.length, content.notices.length]).toEqual([1, 0, 1]);
    expect(skipped.map((problem) => problem.path)).toEqual([
      "items[1].id",
      "items[2].wasteTypeId",
      "items[3].otherWasteTypeIds",
      "faqs[0].category",
      "notices[0].affectedDates.0",
    ]);
  });
});

test("any value in any field gives content or a reason, never an exception", () => {
  const places = Object.entries(base).flatMap(([key, value]) => [
    [key],
    ...(Array.isArray(value) && value[0]
      ? [[key, 0], ...Object.keys(value[0]).map((field) => [key, 0, field])]
      : []),
  ]);
  fc.assert(
    fc.property(fc.constantFrom(...places), fc.jsonValue({ maxDepth: 2 }), (place, value) => {
      const broken = JSON.parse(JSON.stringify(base));
      place.slice(0, -1).reduce((parent, key) => parent[key], broken)[place.at(-1)] = value;
      const result = finish(readPackage(JSON.stringify(broken)));
      if (result.ok) expect(result.content.areas.length).toBeGreaterThan(0);
      else expect(describeProblem(result.problems[0], "ja")).toMatch(/[ぁ-ん]/);
    }),
    { numRuns: 300 },
  );
});

test.each([
  ['{ "version": 12 }', 12],
  ['\uFEFF{"version":3}', 3],
  ['{"version":"3"}', null],
  ["<html>", null],
])("version file %j reads as %j", (text, version) => {
  expect(readVersionFile(text)).toBe(version);
});
