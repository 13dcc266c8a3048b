import assert from "node:assert/strict";
import { execFileSync, spawn } from "node:child_process";
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { pathToFileURL } from "node:url";

import { chromium } from "@playwright/test";

import { LAUNCH_OPTIONS } from "./chromium";
import { ROOT } from "./expo";
import { runScript } from "./run";

const PREVIEW_LIMIT_MS = 180_000;

// Nothing that `npm run` set up may lead an editor's install back to this checkout.
const env = {
  ...Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) => !/^(npm_(package|lifecycle)_|npm_config_local_prefix$|INIT_CWD$)/.test(name),
    ),
  ),
  PATH: process.env.PATH?.split(":")
    .filter((folder) => !folder.startsWith(join(ROOT, "node_modules")))
    .join(":"),
} as NodeJS.ProcessEnv;

const run = (cwd: string, command: string, ...args: string[]): string =>
  execFileSync(command, args, { cwd, env, encoding: "utf8", stdio: ["ignore", "pipe", 2] });

const NPX = ["--no", "--", "gomi-calendar"];

async function testInstall(source: string, folder: string): Promise<void> {
  console.log(`Installing ${source}`);
  mkdirSync(folder);
  writeFileSync(join(folder, "package.json"), "{}");
  run(folder, "npm", "install", "--no-audit", "--no-fund", source);

  const lock = JSON.parse(readFileSync(join(folder, "package-lock.json"), "utf8"));
  const appOnly = Object.keys(lock.packages).filter((path) => /\/@?(expo|react)\b/.test(path));
  assert.deepEqual(appOnly, [], "An editor's install must not pull in Expo or React.");
  assert.ok(existsSync(join(folder, "node_modules/gomi-calendar/docs/sheets.md")));

  run(folder, "npx", ...NPX, "init", "sheets");
  run(folder, "npx", ...NPX, "build", "sheets", "--out", "content");
  run(folder, "npx", ...NPX, "check", "content");
  await testPreview(folder);
  console.log("init, build, check and preview work.");
}

async function testPreview(cwd: string): Promise<void> {
  // In a process group of its own, since npx does not pass a signal on.
  const preview = spawn("npx", [...NPX, "preview", "--port", "0"], {
    cwd,
    env,
    detached: true,
    stdio: ["ignore", "pipe", "inherit"],
  });
  const stop = () => preview.pid && preview.exitCode === null && process.kill(-preview.pid);
  const limit = setTimeout(stop, PREVIEW_LIMIT_MS);
  try {
    for await (const line of createInterface(preview.stdout)) {
      const url = /http:\/\/127\.0\.0\.1:\d+\//.exec(line)?.[0];
      if (url) return await expectSampleCity(url);
    }
    assert.fail("preview printed no URL.");
  } finally {
    clearTimeout(limit);
    stop();
  }
}

/** In a browser, since only that shows a script or a font that the package left out. */
async function expectSampleCity(url: string): Promise<void> {
  const { areas } = await (await fetch(`${url}content/package.json`)).json();
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  try {
    const page = await browser.newPage({ locale: "ja-JP" });
    const faults: string[] = [];
    page.on("pageerror", (error) => faults.push(error.message));
    page.on("response", (response) => response.status() >= 400 && faults.push(response.url()));
    await page.goto(url);
    await page.getByTestId("area-search").fill(areas[0].name);
    await page.getByTestId(`area-${areas[0].id}`).waitFor();
    await page.waitForLoadState("networkidle");
    assert.deepEqual(faults, []);
  } finally {
    await browser.close();
  }
}

// Installs the package as an editor would. The git URL gives the last commit.
runScript(async () => {
  const scratch = mkdtempSync(join(tmpdir(), "gomi-install-"));
  try {
    const packed = run(ROOT, "npm", "pack", "--silent", "--pack-destination", scratch);
    await testInstall(join(scratch, packed.trim()), join(scratch, "from-tarball"));
    await testInstall(`git+${pathToFileURL(ROOT).href}`, join(scratch, "from-git"));
  } finally {
    rmSync(scratch, { recursive: true, force: true });
  }
});
