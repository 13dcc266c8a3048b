import { join } from "node:path";

import { buildSync } from "esbuild";

import { ROOT } from "./expo";

/** The editor's command as one file, which needs only the package's dependencies beside it. */
export function bundleCommand(outfile: string): void {
  buildSync({
    entryPoints: [join(ROOT, "publisher", "cli.ts")],
    outfile,
    bundle: true,
    platform: "node",
    target: "node20",
    format: "cjs",
    packages: "external",
    banner: { js: "#!/usr/bin/env node" },
  });
}
