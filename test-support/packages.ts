import { addDays, eachDay, weekdayOf } from "@core/dates";

/** The day on which the tests stand, a Wednesday. */
export const TODAY = "2027-01-06";
export const TOMORROW = addDays(TODAY, 1);

export const makeType = (id, name, fields = {}) => ({
  id,
  name,
  colorHex: "#E5533D",
  iconKey: "other",
  deadlineTime: "08:30",
  howToPutOut: `Put ${name} in a clear bag.`,
  precautions: `Do not put ${name} out at night.`,
  mainItems: [`${name} things`],
  sortOrder: 1,
  ...fields,
});

export const makeItem = (id, name, fields = {}) => ({
  id,
  name,
  reading: name,
  aliases: [],
  wasteTypeId: "burnable",
  instructions: "",
  precautions: null,
  ...fields,
});

export const makeNotice = (id, fields = {}) => ({
  id,
  publishedAt: "2027-01-05T09:00:00+09:00",
  category: "general",
  title: `Notice ${id}`,
  body: `Body of ${id}`,
  affectedDates: null,
  ...fields,
});

/** Rows for one area, from a table of weekday (0 is Sunday) to type ids. */
export const weeklyRows = (areaId, byWeekday, from = "2026-12-01", to = "2027-03-31") =>
  eachDay(from, to)
    .filter((date) => byWeekday[weekdayOf(date)])
    .map((date) => ({ areaId, date, wasteTypeIds: byWeekday[weekdayOf(date)] }));

/**
 * A small valid package. In `north-1`, TODAY has Cans and Plastic and TOMORROW has Burnable.
 * In `south-1`, TODAY has nothing and TOMORROW has only Cans.
 */
export const makePackage = (fields = {}) => ({
  version: 1,
  generatedAt: "2027-01-04T00:00:00Z",
  calendarFrom: "2026-12-01",
  calendarTo: "2027-03-31",
  city: { name: "Test City", utcOffsetMinutes: 540 },
  areas: [
    { id: "north-1", districtName: "North", name: "Honcho", reading: "ほんちょう" },
    { id: "south-1", districtName: "South", name: "Minato", reading: "みなと" },
  ],
  wasteTypes: [
    makeType("burnable", "Burnable", { iconKey: "burnable" }),
    makeType("cans", "Cans", { iconKey: "can", colorHex: "#0E9F9A", sortOrder: 2 }),
    makeType("plastic", "Plastic", { iconKey: "plastic", colorHex: "#2563EB", sortOrder: 3 }),
    makeType("bulky", "Bulky", { iconKey: "bulky", pickup: "onRequest", sortOrder: 4 }),
  ],
  collectionDays: [
    ...weeklyRows("north-1", { 1: ["burnable"], 3: ["cans", "plastic"], 4: ["burnable"] }),
    ...weeklyRows("south-1", { 2: ["burnable"], 4: ["cans"], 5: ["burnable"] }),
  ],
  items: [
    makeItem("umbrella", "かさ", { aliases: ["傘"], instructions: "Tie it shut. Then bag it." }),
    makeItem("can", "空き缶", { reading: "あきかん", wasteTypeId: "cans" }),
    makeItem("sofa", "ソファ", { reading: "そふぁ", wasteTypeId: "bulky" }),
  ],
  faqs: [
    {
      id: "holidays",
      category: "Collection days",
      question: "Is waste collected on public holidays?",
      answer: "Yes, except over the new year.",
      sortOrder: 1,
    },
  ],
  notices: [],
  ...fields,
});
