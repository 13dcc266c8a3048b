import { createHash } from "node:crypto";
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { join, resolve } from "node:path";

import { CLIENT, ROOT, runExpo } from "./expo";

/** GOMI_WEB_DIR lets two builds, and the tests of each, run side by side. */
export const WEB_DIR = resolve(ROOT, process.env.GOMI_WEB_DIR || "dist/web");

const NOT_SOURCE = /^(\.|node_modules$|dist$|android$|ios$|test-support$)|\.test\./;

/** Builds the static site, unless the one that is there was built from the same sources. */
export async function buildWeb(webDir = WEB_DIR): Promise<void> {
  const stampFile = `${webDir}.stamp`;
  const stamp = sourceStamp();
  const isCurrent =
    existsSync(webDir) && existsSync(stampFile) && readFileSync(stampFile, "utf8") === stamp;
  if (isCurrent) return;
  // The folder is about to be deleted. A stamp beside it shows that an earlier build made it.
  if (existsSync(webDir) && readdirSync(webDir).length > 0 && !existsSync(stampFile)) {
    throw new Error(`${webDir} holds files that this build did not write. Empty it first.`);
  }

  // Expo exports only into its own project.
  mkdirSync(join(CLIENT, ".expo"), { recursive: true });
  const exported = mkdtempSync(join(CLIENT, ".expo", "web-"));
  try {
    await runExpo(["export", "--platform", "web", "--output-dir", exported], {
      EXPO_OFFLINE: "1",
      NODE_ENV: "production",
    });
    rmSync(webDir, { recursive: true, force: true });
    mkdirSync(webDir, { recursive: true });
    // Until the copy is whole, the stamp marks the folder as ours and matches no sources.
    writeFileSync(stampFile, "");
    cpSync(exported, webDir, { recursive: true });
    writeFileSync(stampFile, stamp);
  } finally {
    rmSync(exported, { recursive: true, force: true });
  }
}

function sourceStamp(): string {
  const hash = createHash("sha256").update(process.env.CONTENT_BASE_URL ?? "");
  const files = [
    join(ROOT, "package-lock.json"),
    __filename,
    ...sourcesIn(CLIENT),
    ...sourcesIn(join(ROOT, "core")),
  ];
  for (const file of files.filter(existsSync)) hash.update(file).update(readFileSync(file));
  return hash.digest("hex");
}

function sourcesIn(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter((entry) => !NOT_SOURCE.test(entry.name))
    .flatMap((entry) =>
      entry.isDirectory() ? sourcesIn(join(folder, entry.name)) : join(folder, entry.name),
    );
}
