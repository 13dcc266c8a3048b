import { spawnSync } from "node:child_process";
import { rmSync } from "node:fs";
import { join } from "node:path";

import { folderOf } from "./test-support/sheets";

const ROOT = join(__dirname, "..");

test("an editor goes from init to search, with paths from the folder they typed in", () => {
  const folder = folderOf({});
  // As `npm run city` starts it.
  const city = (args, { input = "", locale = "en_US.UTF-8" } = {}) =>
    spawnSync(process.execPath, ["--import", "tsx", "publisher/cli.ts", ...args], {
      cwd: ROOT,
      env: { ...process.env, npm_lifecycle_event: "city", INIT_CWD: folder, LC_ALL: locale },
      encoding: "utf8",
      input,
    });

  expect(city(["init", "sheets"]).status).toBe(0);
  expect(city(["init", "sheets"]).status).toBe(1);
  expect(city(["build", "sheets", "--out", "site"]).stdout).toContain("Areas: 3");
  expect(city(["check", "site"], { locale: "ja_JP.UTF-8" }).stdout).toContain("問題はありません");
  expect(city(["search", "site", "--json"], { input: "ｶｻ\r\n\n" }).stdout).toBe(
    '{"query":"ｶｻ","ids":["umbrella"]}\n{"query":"","ids":[]}\n',
  );
  expect(city(["search", "site", "--faq"], { input: "祝日" }).stdout).toContain(
    "祝日も収集しますか",
  );

  rmSync(join(folder, "site", "calendars", "honcho.ics"));
  expect(city(["check", "site"])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("honcho.ics"),
  });
}, 120_000);
