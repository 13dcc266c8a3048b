import { existsSync } from "node:fs";
import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { wallClockAt } from "@core/clock";
import type { Language } from "@core/language";

import { translate } from "../messages/translate";
import { starterWorkbook } from "../starter/starterWorkbook";

const STARTER_FILE = "gomi-calendar.xlsx";

/** Answers with the exit code. */
export async function runInit(folder: string, language: Language): Promise<number> {
  const path = join(folder, STARTER_FILE);
  if (existsSync(path)) {
    console.error(translate(language, "starterExists", { path }));
    return 1;
  }
  await mkdir(folder, { recursive: true });
  await writeFile(path, await starterWorkbook(wallClockAt(Date.now()).day), { flag: "wx" });
  console.log(translate(language, "starterWritten", { path }));
  return 0;
}
