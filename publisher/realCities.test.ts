import { readFileSync, statSync } from "node:fs";
import { extname, join } from "node:path";

import { indexSchedules, scheduleOf } from "@core/content/schedules";
import { buildDictionaryIndex, searchDictionary } from "@core/search/dictionary";
import { finish } from "@core/work";
import { convert } from "encoding-japanese";

import { describeWithRealData, readRealData, realDataPath } from "../test-support/realData";
import { Report } from "./report";
import { readSource } from "./source/readSource";
import { build, citySheet, codes, folderOf } from "./test-support/sheets";

const fileOf = (name) => readFileSync(realDataPath("sheets", name));
const quoted = (text) => `"${text.replace(/"/g, '""')}"`;
const typeSheet = (otherNames) =>
  ["name,otherNames", ...otherNames.map((name, index) => `種${index},${quoted(name)}`)].join("\n");
const find = (content, query) =>
  searchDictionary(finish(buildDictionaryIndex(content.items)), query).results.map(
    (hit) => hit.item.name,
  );

/** As an editor would: builds, then gives each text that the errors name to a type. */
async function buildMapped(name) {
  const files = { [`items${extname(name)}`]: fileOf(name) };
  const { errors } = await build(files);
  expect(new Set(codes(errors))).toEqual(new Set(["unknownType"]));
  const odd = errors.map((error) => error.found);
  expect(new Set(odd).size).toBe(odd.length);
  const types = `name,otherNames\n可燃,${quoted(odd.join("\n"))}\n缶\nプラ`;
  return (await build({ ...files, "wasteTypes.csv": types })).content;
}

describeWithRealData("real cities", () => {
  test.each(["kawasaki", "yokohama"])("%s builds to its content", async (city) => {
    const expected = JSON.parse(readRealData(city, "content", "package.json"));
    const { content, out } = await build({}, { source: realDataPath(city, "source") });
    const [ours, theirs] = [content, expected].map((one) => finish(indexSchedules(one)));
    expect(content.areas).toMatchObject(expected.areas);
    expect(content.wasteTypes).toMatchObject(expected.wasteTypes);
    for (const { id } of expected.areas) {
      expect(JSON.stringify(scheduleOf(ours, id))).toBe(JSON.stringify(scheduleOf(theirs, id)));
    }
    // The content folder leaves a 、 between aliases undivided.
    const divided = (item) => ({
      ...item,
      aliases: item.aliases.flatMap((alias) => alias.split("、")),
    });
    expect(content.items).toEqual(expected.items.map(divided));
    const size = (folder) => statSync(join(folder, "package.json")).size;
    if (city === "yokohama")
      expect(size(out)).toBeLessThan(size(realDataPath(city, "content")) / 5);
  });

  test.each([
    ["nakano-schedule.csv", 6, 10, 42, citySheet()],
    ["takamatsu-schedule.xlsx", 2, 7, 8, citySheet()],
    ["tsukuba-schedule.xlsx", 2, 11, 225, citySheet("2025-01-01", "2025-01-31")],
  ])("%s", async (name, firstType, afterTypes, areas, city) => {
    const files = { "schedule.csv": undefined, [name]: fileOf(name) };
    const { schedule } = await readSource(folderOf(files), new Report());
    const types = typeSheet(schedule.rows[0].slice(firstType, afterTypes));
    const { errors, content } = await build({
      ...files,
      "city.csv": city,
      "wasteTypes.csv": types,
    });
    expect(errors).toEqual([]);
    expect(content.areas).toHaveLength(areas);
  });

  test("Iruma's swapped headers are one message, and then it has 12 areas", async () => {
    const bytes = fileOf("iruma-schedule.csv");
    const [header, ...rows] = convert(bytes, { to: "UNICODE", from: "SJIS", type: "string" }).split(
      /\r?\n/,
    );
    const types = typeSheet([...new Set(rows.map((row) => row.split(",")[4]).filter(Boolean))]);
    const files = { "wasteTypes.csv": types, "city.csv": citySheet("2026-04-01") };
    expect(codes((await build({ ...files, "schedule.csv": bytes })).errors)).toEqual([
      "swappedHeaders",
    ]);
    const putRight = [header.replace(/([^,]+),([^,]+)$/, "$2,$1"), ...rows].join("\n");
    expect((await build({ ...files, "schedule.csv": putRight })).content.areas).toHaveLength(12);
  });

  test("Sapporo's grid gets the layouts that are read", async () => {
    const { errors } = await build({ "schedule.csv": fileOf("sapporo-schedule.csv") });
    expect(codes(errors)).toEqual(["unknownLayout"]);
  });

  test("Takamatsu's items are found by derived readings", async () => {
    const found = find(await buildMapped("takamatsu-items.xlsx"), "でんち");
    expect(found.filter((name) => name.includes("電池"))).toHaveLength(8);
  });

  test("Setagaya's items are found in English", async () => {
    expect(find(await buildMapped("setagaya-items.csv"), "ice pick")[0]).toBe("アイスピック");
  });

  test("Kanazawa's items are told apart by size and material", async () => {
    const { items } = await buildMapped("kanazawa-items.csv");
    expect(new Set(items.map((item) => item.name)).size).toBe(1251);
  });
});
