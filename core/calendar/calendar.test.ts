import { makeNotice, makePackage, makeType, TODAY, weeklyRows } from "../../test-support/packages";
import { areaContentOf, cityContentOf } from "../content/areaContent";
import { finish } from "../work";
import { bannerNotices } from "./bannerNotices";
import { calendarDay } from "./calendarDay";
import { firstCollectionFrom, nextCollection } from "./collections";
import { adjacentPeriod, publishedMonths } from "./periods";
import { printPages } from "./printPages";
import { shortNames } from "./shortNames";

const contentOf = (fields, areaId = "north-1") =>
  areaContentOf(finish(cityContentOf(makePackage(fields))), areaId);
const content = contentOf();
const [, cans, , bulky] = content.wasteTypes;

test("a Friday with no row has no collection, whatever the other Fridays have", () => {
  const collectionDays = weeklyRows("north-1", { 5: ["burnable"] }).filter(
    ({ date }) => date !== "2027-01-01",
  );
  expect(calendarDay(contentOf({ collectionDays }), "2027-01-01")).toMatchObject({
    published: true,
    types: [],
  });
});

test("outside the range, and in an area with no rows, a day is not published", () => {
  expect(calendarDay(content, "2027-04-01").published).toBe(false);
  expect(calendarDay(content, "2026-11-30").published).toBe(false);
  expect(calendarDay(contentOf({ collectionDays: [] }), TODAY).published).toBe(false);
});

test.each([
  [TODAY, "07:00", { kind: "date", date: TODAY }],
  [TODAY, "08:31", { kind: "date", date: "2027-01-13" }],
  ["2027-03-31", "09:00", { kind: "unpublished" }],
  ["2026-11-20", "07:00", { kind: "unpublished" }],
])("the next collection on %s at %s", (day, time, expected) => {
  expect(nextCollection(content, cans, { day, time })).toMatchObject(expected);
});

test("an area's own deadline replaces the type's, and a type on request has no date", () => {
  const early = { ...content, area: { ...content.area, deadlineTime: "06:45" } };
  expect(nextCollection(early, cans, { day: TODAY, time: "07:00" }).date).toBe("2027-01-13");
  expect(nextCollection(content, bulky, { day: TODAY, time: "07:00" })).toEqual({
    kind: "onRequest",
  });
});

test("a date that needs a booking is its own type's next collection, and not the area's", () => {
  const booked = contentOf({
    collectionDays: weeklyRows("north-1", { 4: ["bulky"], 5: ["bulky", "cans"] }),
  });
  expect(firstCollectionFrom(booked, TODAY)).toBe("2027-01-08");
  expect(firstCollectionFrom(booked, TODAY, [bulky])).toBe("2027-01-07");
});

test.each([
  ["month", "2026-12-15", -1, null],
  ["month", "2026-12-15", 1, "2027-01-01"],
  ["month", "2027-03-01", 1, null],
  ["month", "2027-08-01", -1, "2027-03-01"],
  ["week", "2026-12-01", -1, null],
  ["week", "2027-03-28", 1, "2027-03-29"],
  ["week", "2027-03-29", 1, null],
])("a %s from %s, step %i, leads to %s", (unit, day, step, expected) => {
  expect(adjacentPeriod(content, unit, day, step)).toBe(expected);
});

test("Home's banner holds imminent changes, read or not, then unread ones", () => {
  const change = (id, affectedDates) =>
    makeNotice(id, { category: "scheduleChange", affectedDates });
  const notices = [
    change("unread", null),
    change("past", ["2027-01-05"]),
    change("tomorrow", ["2027-01-07"]),
    makeNotice("general"),
  ];
  expect(bannerNotices(notices, new Set(["past", "tomorrow"]), TODAY)).toMatchObject({
    imminent: [{ id: "tomorrow" }],
    unread: [{ id: "unread" }],
  });
});

test("short names never make two types look alike", () => {
  const names = [
    "燃やすごみ",
    "燃やさないごみ",
    "プラスチック容器",
    "プラスチック製品",
    "空き缶・ペットボトル",
  ];
  expect([...shortNames(names.map((name) => makeType(name, name))).values()]).toEqual([
    "燃やす",
    "燃やさない",
    "プラスチック容器",
    "プラスチック製品",
    "空き缶…",
  ]);
});

const words = { unpublished: "", noCollection: "", byBooking: "", by: (time) => `by ${time}` };

test("a printed day names its schedule change, whatever note it has", () => {
  const changed = contentOf({
    dayNotes: [{ date: TODAY, text: "Crow nets replaced" }],
    notices: [makeNotice("snow", { category: "scheduleChange", affectedDates: [TODAY] })],
  });
  expect(printPages(changed, ["2027-01"], "en", words)).toContain(
    "<small>Crow nets replaced</small><small>※ Notice snow</small>",
  );
});

test("printed pages hold every month, and the city's text stays text", () => {
  const wasteTypes = [makeType("burnable", "<script>alert(1)</script>, a;\nb"), cans];
  const html = printPages(
    contentOf({ wasteTypes, city: { name: "</title><b>" } }),
    publishedMonths(content),
    "en",
    words,
  );
  expect(html.match(/<section/g)).toHaveLength(4);
  expect(html).not.toMatch(/<script|<\/title><b>/);
  expect(html).toContain("&#60;script&#62;alert(1)&#60;/script&#62;, a;\nb");
});
