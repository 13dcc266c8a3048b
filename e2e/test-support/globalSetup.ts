import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { buildWeb } from "../../scripts/webBuild";
import { TODAY } from "../../test-support/packages";

/** Builds the site, and the sample city around the day on which the tests stand. */
export default async function globalSetup() {
  await buildWeb();
  const folder = mkdtempSync(join(tmpdir(), "gomi-sample-"));
  const script = `require("./sample-city/buildSample.ts").buildSample(${JSON.stringify(folder)}, "${TODAY}")`;
  execFileSync(process.execPath, ["--import", "tsx", "--eval", script], { stdio: "inherit" });
  process.env.GOMI_SAMPLE_DIR = folder;
  return () => rmSync(folder, { recursive: true });
}
