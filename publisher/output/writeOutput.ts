import fs from "node:fs";
import { join } from "node:path";

import type { ContentPackage } from "@core/content/types";

import { FEEDS_FOLDER, PACKAGE_FILE, VERSION_FILE } from "./contentFolder";
import { writeFeeds } from "./feeds";

/** The version file goes last: an app that sees a new version must find its package. */
const PUBLISHING_ORDER = [FEEDS_FOLDER, PACKAGE_FILE, VERSION_FILE];
const STAGING_PREFIX = ".building-";

/** Writes everything beside the old output, then swaps it in. If it throws, nothing changed. */
export function writeOutput(out: string, content: ContentPackage, packageText: string): void {
  const created = fs.mkdirSync(out, { recursive: true });
  let staging: string | undefined;
  try {
    removeLeftovers(out);
    staging = fs.mkdtempSync(join(out, STAGING_PREFIX));
    writeFeeds(content, join(staging, FEEDS_FOLDER));
    keepOtherFiles(join(out, FEEDS_FOLDER), join(staging, FEEDS_FOLDER));
    fs.writeFileSync(join(staging, PACKAGE_FILE), packageText);
    fs.writeFileSync(join(staging, VERSION_FILE), `{"version":${content.version}}\n`);
    swapIn(staging, out);
  } catch (error) {
    if (created) fs.rmSync(created, { recursive: true, force: true });
    throw error;
  } finally {
    if (staging) fs.rmSync(staging, { recursive: true, force: true });
  }
}

/** A build that was interrupted leaves half its files, which would be uploaded with the rest. */
function removeLeftovers(out: string): void {
  for (const name of fs.readdirSync(out).filter((file) => file.startsWith(STAGING_PREFIX))) {
    fs.rmSync(join(out, name), { recursive: true, force: true });
  }
}

/** A host's own files among the feeds, such as .htaccess, are not ours to remove. */
function keepOtherFiles(oldFeeds: string, newFeeds: string): void {
  if (!fs.existsSync(oldFeeds)) return;
  for (const name of fs.readdirSync(oldFeeds).filter((file) => !file.endsWith(".ics"))) {
    fs.cpSync(join(oldFeeds, name), join(newFeeds, name), { recursive: true });
  }
}

function swapIn(staging: string, out: string): void {
  const undo: (() => void)[] = [];
  try {
    for (const name of PUBLISHING_ORDER) {
      const [target, old] = [join(out, name), join(staging, `old-${name}`)];
      const existed = fs.existsSync(target);
      // A file is replaced in one step, so a server never finds it missing. A folder cannot be.
      if (existed && name === FEEDS_FOLDER) fs.renameSync(target, old);
      else if (existed) fs.copyFileSync(target, old);
      undo.unshift(() => {
        if (!existed || name === FEEDS_FOLDER) fs.rmSync(target, { recursive: true, force: true });
        if (existed) fs.renameSync(old, target);
      });
      try {
        fs.renameSync(join(staging, name), target);
      } catch (error) {
        // A file that could not be replaced is still the old one.
        if (name !== FEEDS_FOLDER) undo.shift();
        throw error;
      }
    }
  } catch (error) {
    for (const step of undo) step();
    throw error;
  }
}
