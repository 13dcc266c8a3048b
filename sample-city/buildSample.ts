import { mkdtemp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import type { Day } from "@core/dates";

import { buildCity } from "../publisher/buildCity";
import { describeFinding } from "../publisher/messages/describeFinding";
import { fillDates } from "./fillDates";
import { sampleDates } from "./sampleDates";

// Right both from this file and from the bundle in dist/.
const SHEETS = join(__dirname, "..", "sample-city", "sheets");

/** Publishes the sample city into `out`, dated around `today` so that it never expires. */
export async function buildSample(out: string, today: Day): Promise<void> {
  const dates = sampleDates(today);
  const source = await mkdtemp(join(tmpdir(), "gomi-sample-"));
  try {
    for (const file of await readdir(SHEETS)) {
      const sheet = await readFile(join(SHEETS, file), "utf8");
      await writeFile(join(source, file), fillDates(sheet, dates));
    }
    // `out` may hold the sample of a later day or of older sheets, which no resident relies on.
    const result = await buildCity({
      source,
      out,
      allowDroppedAreas: true,
      allowDroppedDates: true,
    });
    if (!result.ok) {
      const reasons = result.findings.map((finding) => describeFinding(finding, "en"));
      throw new Error(["The sample city could not be built.", ...reasons].join("\n"));
    }
  } finally {
    await rm(source, { recursive: true });
  }
}
