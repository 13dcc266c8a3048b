import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { localize } from "@core/content/localize";
import { readPackage } from "@core/content/readPackage";
import { indexSchedules, scheduleOf } from "@core/content/schedules";
import { addDays, dayParts, daysBetween, eachDay, weekdayOf } from "@core/dates";
import { finish } from "@core/work";

import { buildSample } from "./buildSample";

let out;

// Every build goes into one folder, on days in no order, as a changed clock would have it.
beforeAll(async () => {
  out = await mkdtemp(join(tmpdir(), "sample-test-"));
});
afterAll(() => rm(out, { recursive: true }));

async function buildOn(today) {
  await buildSample(out, today);
  const result = finish(readPackage(await readFile(join(out, "package.json"), "utf8")));
  expect(result.problems ?? result.skipped).toEqual([]);
  return result.content;
}

function schedulesOf(content) {
  const index = finish(indexSchedules(content));
  return content.areas.map((area) => scheduleOf(index, area.id));
}

const isYearEnd = (day) => /-(12-31|01-0[123])$/.test(day);
const inJapanese = (day) => `${dayParts(day).month}月${dayParts(day).date}日`;
const distinct = (values) => [...new Set(values)];

describe.each([
  ["2027-12-31", "2027-11-01", "2028-11-30"],
  ["2028-01-01", "2027-12-01", "2028-12-31"],
  ["2028-02-29", "2028-01-01", "2029-01-31"],
  ["2027-03-31", "2027-02-01", "2028-02-29"],
  ["2027-01-31", "2026-12-01", "2027-12-31"],
  // The next Wednesday is in the break, then the Thursday after it is.
  ["2029-12-28", "2029-11-01", "2030-11-30"],
  ["2026-12-27", "2026-11-01", "2027-11-30"],
])("built on %s", (today, calendarFrom, calendarTo) => {
  let content;
  beforeAll(async () => {
    content = await buildOn(today);
  });

  test("covers last month and the eleven months ahead", () => {
    expect(content).toMatchObject({ calendarFrom, calendarTo });
  });

  test("collects nothing at the year's end, and says why", () => {
    const closedDays = eachDay(calendarFrom, calendarTo).filter(isYearEnd);
    expect(content.collectionDays.filter((row) => isYearEnd(row.date))).toEqual([]);
    const noted = content.dayNotes.filter((note) => note.text.includes("年末年始"));
    expect(distinct(noted.map((note) => note.date)).sort()).toEqual(closedDays);
  });

  test("moves the plastics day in every area as its notice says", () => {
    const notice = content.notices.find(({ category }) => category === "scheduleChange");
    const [from, to] = notice.affectedDates;
    expect(to).toBe(addDays(from, 1));
    expect(daysBetween(today, from)).toBeGreaterThanOrEqual(2);
    expect(daysBetween(today, from)).toBeLessThanOrEqual(15);
    expect(notice.body).toContain(`${inJapanese(from)}（水）のプラスチック資源`);
    expect(notice.body).toContain(`翌日の${inJapanese(to)}（木）`);
    expect(localize(notice, "en").title).toContain(`Thursday ${dayParts(to).date} `);

    const wednesdays = eachDay(calendarFrom, calendarTo).filter(
      (day) => weekdayOf(day) === 3 && !isYearEnd(day),
    );
    for (const schedule of schedulesOf(content)) {
      expect(Object.keys(schedule).filter((day) => schedule[day].includes("plastic"))).toEqual(
        wednesdays.map((day) => (day === from ? to : day)),
      );
    }
    expect(content.dayNotes).toContainEqual(
      expect.objectContaining({ date: from, text: expect.stringContaining(inJapanese(to)) }),
    );
  });

  test("has recent notices of every category, one of them for a few areas", () => {
    const categories = distinct(content.notices.map((notice) => notice.category));
    expect(categories.sort()).toEqual(["event", "general", "scheduleChange"]);
    for (const notice of content.notices) {
      const age = daysBetween(notice.publishedAt.slice(0, 10), today);
      expect(age).toBeGreaterThan(0);
      expect(age).toBeLessThanOrEqual(15);
    }
    expect(content.notices.flatMap((notice) => notice.areaIds ?? [])).toEqual([
      "kitayama-aobadai-1",
      "kitayama-aobadai-2",
      "kitayama-keyakizaka",
    ]);
  });
});

describe("the city", () => {
  let content;
  beforeAll(async () => {
    content = await buildOn("2027-06-15");
  });

  test("says that it is invented, and follows the device's clock", () => {
    expect(content.city.name).toContain("サンプル");
    expect(localize(content.city, "en").attribution).toContain("invented");
    expect(content.city.utcOffsetMinutes).toBeUndefined();
  });

  test("has twelve areas in three districts, with a shared name and an early deadline", () => {
    const { areas } = content;
    expect(areas.length).toBeGreaterThanOrEqual(12);
    expect(distinct(areas.map((area) => area.districtName)).length).toBeGreaterThanOrEqual(3);
    expect(areas.filter((area) => area.name === "本町")).toHaveLength(2);
    expect(areas.filter((area) => area.deadlineTime)).toMatchObject([
      { id: "chuo-ekimae", deadlineTime: "07:30" },
    ]);
  });

  test("collects every scheduled type in every area, and no other", () => {
    const scheduled = content.wasteTypes.filter(
      ({ pickup = "scheduled" }) => pickup === "scheduled",
    );
    expect(scheduled.map((type) => localize(type, "en").name)).toEqual(
      expect.arrayContaining(["Burnable", "Cans"]),
    );
    expect(distinct(scheduled.map((type) => type.deadlineTime))).toEqual(["08:30"]);
    expect(content.wasteTypes.filter((type) => !scheduled.includes(type))).toMatchObject([
      { id: "bulky", pickup: "onRequest" },
      { id: "not-collected", pickup: "notCollected" },
    ]);
    for (const schedule of schedulesOf(content)) {
      expect(distinct(Object.values(schedule).flat()).sort()).toEqual(
        scheduled.map((type) => type.id).sort(),
      );
    }
  });

  test("has 450 distinct items, each with a reading and instructions", () => {
    const { items } = content;
    expect(items.length).toBeGreaterThanOrEqual(450);
    expect(distinct(items.map((item) => item.name))).toHaveLength(items.length);
    expect(items.filter((item) => !/^[ぁ-ゖー]+$/.test(item.reading))).toEqual([]);
    expect(items.filter((item) => !item.instructions)).toEqual([]);
  });

  test.each([
    ["傘", "umbrella", "non-burnable"],
    ["モバイルバッテリー", "portable charger", "hazardous"],
    ["スプレー缶", "aerosol", "hazardous"],
    ["ライター", "cigarette lighter", "hazardous"],
    ["冷蔵庫", "fridge", "not-collected"],
    ["パソコン", "desktop computer", "not-collected"],
    ["天ぷら油", "frying oil", "burnable"],
    ["ペットボトル", "plastic bottle", "pet-bottles"],
    ["ペットボトルのキャップ", "plastic bottle cap", "plastic"],
  ])("sorts %s (%s) as %s", (japanese, english, wasteTypeId) => {
    const binsOf = (word, language) =>
      content.items
        .map((item) => localize(item, language))
        .filter((item) => [item.name.toLowerCase(), ...item.aliases].includes(word))
        .map((item) => item.wasteTypeId);
    expect(binsOf(japanese, "ja")).toEqual([wasteTypeId]);
    expect(binsOf(english, "en")).toEqual([wasteTypeId]);
  });

  test("explains each other bin that an item may go in", () => {
    const nameOf = (id) => content.wasteTypes.find((type) => type.id === id).name;
    const withOtherBins = content.items.filter((item) => item.otherWasteTypeIds?.length);
    expect(withOtherBins.length).toBeGreaterThan(100);
    const unexplained = withOtherBins.filter((item) =>
      item.otherWasteTypeIds.some((id) => !item.instructions.includes(`「${nameOf(id)}」`)),
    );
    expect(unexplained).toEqual([]);
  });

  test("has 45 FAQs in six categories, with keywords and links", () => {
    const { faqs } = content;
    expect(faqs.length).toBeGreaterThanOrEqual(45);
    expect(distinct(faqs.map((faq) => faq.category)).length).toBeGreaterThanOrEqual(6);
    expect(faqs.filter((faq) => !faq.keywords?.length)).toEqual([]);
    expect(faqs.find((faq) => faq.id === "lithium-batteries")).toMatchObject({
      wasteTypeIds: ["hazardous"],
      itemIds: ["lithium-ion-battery", "power-bank"],
    });
  });

  test("has English for every text", () => {
    const { city, areas, wasteTypes, items, faqs, notices, dayNotes } = content;
    const ownNotes = dayNotes.filter((note) => !note.holiday);
    const records = [city, ...areas, ...wasteTypes, ...items, ...faqs, ...notices, ...ownNotes];
    const untranslated = records.flatMap((record) => {
      // Readings are kana by nature, and an item with no English alias keeps its Japanese ones.
      const { translations, reading, districtReading, aliases, ...shown } = localize(record, "en");
      // English quotes two things that residents must read or write in Japanese.
      const text = JSON.stringify(shown).replace(/キケン|プラ mark/g, "");
      return /[ぁ-ヿ一-鿿]/.test(text) ? [text] : [];
    });
    expect(untranslated).toEqual([]);
  });

  test("leaves no placeholder unfilled", () => {
    expect(JSON.stringify(content)).not.toContain("{{");
  });
});
