import { defineConfig } from "@playwright/test";

import { LAUNCH_OPTIONS } from "./scripts/chromium";

export default defineConfig({
  testDir: "e2e",
  outputDir: `test-results/${process.pid}`,
  globalSetup: "./e2e/test-support/globalSetup.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    launchOptions: LAUNCH_OPTIONS,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "Asia/Tokyo",
    actionTimeout: 20_000,
  },
});
