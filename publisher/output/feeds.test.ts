import { readdirSync } from "node:fs";
import { join } from "node:path";

import { indexSchedules, scheduleOf } from "@core/content/schedules";
import { finish } from "@core/work";
import fc from "fast-check";
import ICAL from "ical.js";

import { makePackage, makeType } from "../../test-support/packages";
import { describeWithRealData, readRealData } from "../../test-support/realData";
import { freshPath } from "../test-support/sheets";
import { feedsOf, writeFeeds } from "./feeds";

const eventsIn = (text) =>
  new ICAL.Component(ICAL.parse(text)).getAllSubcomponents("vevent").map((event) => {
    const value = (name) => String(event.getFirstPropertyValue(name));
    return {
      uid: value("uid"),
      start: value("dtstart"),
      end: value("dtend"),
      summary: value("summary"),
    };
  });

const oneDay = (name, fields = {}) =>
  makePackage({
    wasteTypes: [makeType("a", name)],
    collectionDays: [{ areaId: "north-1", date: "2027-01-07", wasteTypeIds: ["a"] }],
    ...fields,
  });
const firstFeed = (content) => [...feedsOf(content)][0].bytes.toString();

test("an event is a whole day in any time zone, and keeps its UID through a change", () => {
  const [event] = eventsIn(firstFeed(oneDay("缶")));
  expect(event).toMatchObject({ start: "2027-01-07", end: "2027-01-08", summary: "缶" });
  expect(eventsIn(firstFeed(oneDay("びん", { version: 2 })))[0].uid).toBe(event.uid);
});

test("any name stays text, on lines of at most 75 bytes", () => {
  const pieces = fc.constantFrom(
    ",",
    ";",
    "\n",
    "\\",
    "\\n",
    "<script>",
    "\nEND:VEVENT",
    "燃やす",
    "🗑",
    " ",
  );
  fc.assert(
    fc.property(fc.array(pieces, { maxLength: 40, size: "max" }), (parts) => {
      const name = `a${parts.join("")}z`;
      const text = firstFeed(oneDay(name));
      expect(eventsIn(text).map((event) => event.summary)).toEqual([name]);
      expect(text.split("\r\n").filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
    }),
  );
});

test("an area id cannot write outside the folder", () => {
  const areas = ["../up", "..\\up", "a/b"].map((id) => ({
    id,
    districtName: "",
    name: id,
    reading: "",
  }));
  const out = freshPath();
  writeFeeds(makePackage({ areas, collectionDays: [] }), join(out, "calendars"));
  expect(readdirSync(out)).toEqual(["calendars"]);
  expect(readdirSync(join(out, "calendars"))).toHaveLength(3);
});

describeWithRealData("Kawasaki's feeds", () => {
  test("read back to exactly the package's days", () => {
    const content = JSON.parse(readRealData("kawasaki", "content", "package.json"));
    const index = finish(indexSchedules(content));
    const names = new Map(content.wasteTypes.map((type) => [type.id, type.name]));
    const uids = new Set();
    for (const { areaId, bytes } of feedsOf(content)) {
      const events = eventsIn(bytes.toString());
      for (const { uid } of events) uids.add(uid);
      expect(events.map(({ start, summary }) => `${start} ${summary}`)).toEqual(
        Object.entries(scheduleOf(index, areaId)).map(
          ([day, ids]) => `${day} ${ids.map((id) => names.get(id)).join("、")}`,
        ),
      );
    }
    expect(uids.size).toBe(content.collectionDays.length);
  }, 120_000);
});

test("areas that share a schedule have events of their own", () => {
  const [area] = makePackage().areas;
  const content = makePackage();
  content.areas = [...content.areas, { ...area, id: "twin", sameScheduleAs: area.id }];
  const feeds = new Map([...feedsOf(content)].map(({ areaId, bytes }) => [areaId, bytes]));
  const [own, twin] = [area.id, "twin"].map((id) => eventsIn(feeds.get(id).toString()));
  expect(twin.map((event) => event.summary)).toEqual(own.map((event) => event.summary));
  const keysOf = (events) => [...new Set(events.map((event) => event.uid.split("-")[0]))];
  expect(own.length).toBeGreaterThan(1);
  expect(keysOf(own)).toHaveLength(1);
  expect(keysOf([...own, ...twin])).toHaveLength(2);
});
