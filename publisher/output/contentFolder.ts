import { readdir, readFile, stat } from "node:fs/promises";
import { join } from "node:path";

import { feedFileName } from "@core/content/feedPath";
import { MAX_PACKAGE_BYTES } from "@core/content/problems";
import { readPackage, readVersionFile, type PackageResult } from "@core/content/readPackage";
import type { ContentPackage } from "@core/content/types";
import { finish } from "@core/work";

export const PACKAGE_FILE = "package.json";
export const VERSION_FILE = "version.json";
export const FEEDS_FOLDER = "calendars";

export interface StoredPackage {
  text: string;
  result: PackageResult;
}

/** A folder's package as the app would judge it, or `undefined` when it has none. */
export async function readStoredPackage(folder: string): Promise<StoredPackage | undefined> {
  const path = join(folder, PACKAGE_FILE);
  const entry = await stat(path).catch(() => undefined);
  if (!entry?.isFile()) return undefined;
  if (entry.size > MAX_PACKAGE_BYTES) {
    return { text: "", result: { ok: false, problems: [{ code: "tooLarge" }] } };
  }
  const text = await readFile(path, "utf8");
  return { text, result: finish(readPackage(text)) };
}

/** The number in a folder's version file, or `null` when it is missing or unreadable. */
export async function readStoredVersion(folder: string): Promise<number | null> {
  return readVersionFile(await readFile(join(folder, VERSION_FILE), "utf8").catch(() => ""));
}

/** The feeds that the package promises and the folder lacks. */
export async function missingFeeds(folder: string, content: ContentPackage): Promise<string[]> {
  if (!content.calendarFeeds) return [];
  const present = new Set(await readdir(join(folder, FEEDS_FOLDER)).catch(() => []));
  return content.areas.map((area) => feedFileName(area.id)).filter((name) => !present.has(name));
}
