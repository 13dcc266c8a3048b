import { mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { buildWeb } from "./webBuild";

test("a folder of other files is not replaced by the site", async () => {
  const folder = mkdtempSync(join(tmpdir(), "gomi-web-"));
  writeFileSync(join(folder, "notes.txt"), "mine");
  await expect(buildWeb(folder)).rejects.toThrow(/did not write/);
  expect(readdirSync(folder)).toEqual(["notes.txt"]);
  rmSync(folder, { recursive: true });
});
