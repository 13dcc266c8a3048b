import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";

export const ROOT = join(__dirname, "..");
export const CLIENT = join(ROOT, "client");

/** Runs Expo's command line in `client/`, with no telemetry. Rejects when it fails. */
export async function runExpo(args: string[], env: NodeJS.ProcessEnv = {}): Promise<void> {
  const expo = spawn(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd: CLIENT,
    env: { EXPO_NO_TELEMETRY: "1", ...process.env, ...env },
    // Standard output is kept for the caller: `npm pack` prints the tarball's name there.
    stdio: args[0] === "start" ? "inherit" : ["ignore", 2, 2],
  });
  const [code] = await once(expo, "exit");
  if (code !== 0) throw new Error(`expo ${args.join(" ")} failed`);
}
