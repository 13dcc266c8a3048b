import { join } from "node:path";

import { CLIENT, runExpo } from "./expo";
import { runScript } from "./run";

// The browser tests cannot catch an import that only the web accepts.
runScript(async () => {
  await runExpo(["install", "--check"], { EXPO_OFFLINE: "1", CI: "1" });
  // Hermes's compiler has no build for Linux on Arm.
  const canCompile = process.platform !== "linux" || process.arch === "x64";
  await runExpo(
    [
      ...["export", "--platform", "android", "--platform", "ios"],
      ...["--output-dir", join(CLIENT, ".expo", "phone-bundles")],
      ...(canCompile ? [] : ["--no-bytecode"]),
    ],
    { EXPO_OFFLINE: "1", NODE_ENV: "production" },
  );
});
