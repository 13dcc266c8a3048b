import { existsSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { wallClockAt } from "@core/clock";
import type { Language } from "@core/language";

import { translate } from "../messages/translate";

/**
 * The folder to serve: the one given, or else the sample city, which lasts until the process
 * ends. Says why and answers `null` when the folder holds no package.
 */
export async function chooseContent(
  contentDir: string | undefined,
  language: Language,
): Promise<string | null> {
  if (contentDir === undefined) return temporarySample();
  if (existsSync(join(contentDir, "package.json"))) return contentDir;
  console.error(translate(language, "noPackage", { path: contentDir }));
  return null;
}

async function temporarySample(): Promise<string> {
  const folder = mkdtempSync(join(tmpdir(), "gomi-preview-"));
  process.once("exit", () => rmSync(folder, { recursive: true, force: true }));
  // A signal would otherwise end the process without an exit event.
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => process.exit());
  const { buildSample } = await import("../../sample-city/buildSample");
  await buildSample(folder, wallClockAt(Date.now()).day);
  return folder;
}
