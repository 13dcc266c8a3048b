import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { indexSchedules, scheduleOf } from "@core/content/schedules";
import { finish } from "@core/work";

import { buildCity } from "../buildCity";

export const NOW = Date.parse("2027-01-06T00:00:00Z");

const root = mkdtempSync(join(tmpdir(), "gomi-test-"));
afterAll(() => rmSync(root, { recursive: true, force: true }));
let count = 0;

/** A path at which nothing exists yet. */
export const freshPath = () => join(root, String(count++));

export const citySheet = (from = "2026-12-01", to = "2027-03-31") =>
  `key,value\nname,見本市\ncalendarFrom,${from}\ncalendarTo,${to}\nutcOffset,+09:00\ndeadlineTime,8:30\n`;

/** 2027-01-01 is a Friday. */
export const SHEETS = {
  "city.csv": citySheet(),
  "wasteTypes.csv": "id,name\nburn,可燃\ncans,缶\nplastic,プラ\n",
  "schedule.csv":
    "id,district,districtReading,area,reading,可燃,缶,プラ\n" +
    "north,北区,きたく,本町,ほんちょう,月・木曜日,金曜日,金曜日\n" +
    "south,南区,みなみく,本町,ほんちょう,火・金曜日,第1・3水曜日,土曜日\n",
};

/** A folder holding `files`. One that is `undefined` is left out. */
export function folderOf(files) {
  const folder = freshPath();
  mkdirSync(folder);
  for (const [name, data] of Object.entries(files)) {
    if (data !== undefined) writeFileSync(join(folder, name), data);
  }
  return folder;
}

/** Builds SHEETS with `files` in place of, or beside, its own. */
export async function build(files = {}, options = {}) {
  const source = folderOf({ ...SHEETS, ...files });
  const settings = { source, out: freshPath(), now: NOW, ...options };
  const result = await buildCity(settings);
  const ofLevel = (level) => result.findings.filter((finding) => finding.level === level);
  return { ...result, out: settings.out, errors: ofLevel("error"), warnings: ofLevel("warning") };
}

export const codes = (findings) => findings.map((finding) => finding.code);

/** An area's days as the app shows them. */
export const daysOf = (content, areaId) => scheduleOf(finish(indexSchedules(content)), areaId);

/** Every path below a folder, with each file's text. */
export const snapshotOf = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true }).map((entry) => {
    const path = join(entry.parentPath, entry.name);
    return [path, entry.isFile() && readFileSync(path, "utf8")];
  });
