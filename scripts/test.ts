import { spawnSync } from "node:child_process";

import { findChromium } from "./chromium";
import { runScript } from "./run";

const NO_BROWSER = "no Chromium or Chrome was found. Install one, or set CHROMIUM_PATH.";

function step(command: string): void {
  console.log(`\n> ${command}`);
  const { status } = spawnSync(command, { shell: true, stdio: "inherit" });
  if (status !== 0) throw new Error(`\nFailed: ${command}`);
}

runScript(async () => {
  const hasBrowser = findChromium() !== undefined;
  if (!hasBrowser && process.env.CI) throw new Error(`CI needs the browser tests: ${NO_BROWSER}`);

  step("npm run -s lint");
  step("npm run -s typecheck");
  step("jest");
  if (hasBrowser) step("playwright test");
  else console.warn(`\nSKIPPED the browser tests: ${NO_BROWSER}`);
});
