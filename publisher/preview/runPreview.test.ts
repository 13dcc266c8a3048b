import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { runPreview } from "./runPreview";
import { listen } from "./server";

let folder: string;
let errors: jest.SpyInstance;

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), "gomi-preview-test-"));
  errors = jest.spyOn(console, "error").mockImplementation(() => {});
});

afterEach(() => {
  rmSync(folder, { recursive: true });
  errors.mockRestore();
  process.exitCode = undefined;
});

async function expectRefusal(reason: string, port = 0): Promise<void> {
  await runPreview({ contentDir: folder, webDir: folder, port, language: "en" });
  expect(errors).toHaveBeenCalledWith(expect.stringContaining(reason));
  expect(process.exitCode).toBe(1);
}

test("refuses a folder with no package", () => expectRefusal(`${folder} has no package.json`));

test("says how to build an app that is missing", async () => {
  writeFileSync(join(folder, "package.json"), "{}");
  await expectRefusal("npm run build:web");
});

test("refuses a chosen port that is in use", async () => {
  writeFileSync(join(folder, "package.json"), "{}");
  writeFileSync(join(folder, "index.html"), "<head></head>");
  const other = await listen(() => {}, 0);
  await expectRefusal(`Port ${other.port} is in use`, other.port).finally(other.close);
});

test("serves the app with the sample city, and removes the sample when stopped", async () => {
  writeFileSync(join(folder, "index.html"), "<head></head>");
  const temporary = join(folder, "tmp");
  mkdirSync(temporary);
  const samples = () => readdirSync(temporary).filter((name) => name.startsWith("gomi-"));
  const options = JSON.stringify({ webDir: folder, port: 0, language: "en" });
  const script = `require("./publisher/preview/runPreview.ts").runPreview(${options})`;
  const preview = spawn(process.execPath, ["--import", "tsx", "--eval", script], {
    env: { ...process.env, TMPDIR: temporary },
  });
  const exit = once(preview, "exit");
  try {
    const [output] = await Promise.race([once(preview.stdout, "data"), exit]);
    const url = /http:\/\/127\.0\.0\.1:\d+\//.exec(String(output))![0];
    expect(await (await fetch(`${url}settings`)).text()).toContain('name="preview-content"');
    const sample = await (await fetch(`${url}content/package.json`)).json();
    expect(sample.areas.length).toBeGreaterThanOrEqual(12);
    expect(samples()).toHaveLength(1);
  } finally {
    preview.kill();
    await exit;
  }
  expect(samples()).toEqual([]);
});
