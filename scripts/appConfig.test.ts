import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { join } from "node:path";

import { CLIENT } from "./expo";

/** App config as a native build sees it, after every plugin has run. */
function introspect(env) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    {
      cwd: CLIENT,
      encoding: "utf8",
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
    },
  );
  if (status !== 0) throw new Error(stderr);
  return JSON.parse(stdout);
}

function readConfig(env) {
  jest.replaceProperty(process, "env", env);
  jest.resetModules();
  return require("../client/app.config").default;
}

afterEach(() => jest.restoreAllMocks());

test("a store build asks only for what it uses, and backs nothing up", () => {
  const config = introspect({ CONTENT_BASE_URL: "https://city.example/gomi", APP_ID: "jp.a.gomi" });
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  const asked = manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  expect(asked.sort()).toEqual([
    "INTERNET",
    "POST_NOTIFICATIONS",
    "RECEIVE_BOOT_COMPLETED",
    "SCHEDULE_EXACT_ALARM",
    "VIBRATE",
  ]);
  expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(ios.infoPlist.UIBackgroundModes).toContain("processing");
  expect(ios.infoPlist.CFBundleLocalizations).toEqual(["ja", "en"]);
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual(["jp.a.gomi", "jp.a.gomi"]);
  expect(config.extra.contentBaseUrl).toBe("https://city.example/gomi");
});

test("every picture that it names exists", () => {
  const pictures = JSON.stringify(readConfig({})).match(/\.\/assets\/[^"]+/g);
  expect(new Set(pictures).size).toBe(5);
  expect(pictures.filter((path) => !existsSync(join(CLIENT, path)))).toEqual([]);
});

test.each(["http://city.example", "city.example", "https://", "https://city.example/?a=1"])(
  "the base URL %s is refused",
  (url) => expect(() => readConfig({ CONTENT_BASE_URL: url })).toThrow(/https:\/\/ address/),
);

test("device push is off unless the city turns it on", () => {
  expect(readConfig({}).extra.devicePush).toBe(false);
  expect(readConfig({ DEVICE_PUSH: "1" }).extra.devicePush).toBe(true);
});
