import { join } from "node:path";

import { build } from "esbuild";

import { ROOT } from "./expo";
import { runScript } from "./run";
import { buildWeb } from "./webBuild";

// What `npm pack` and an install from a git URL put in dist/.
runScript(async () => {
  await build({
    entryPoints: [join(ROOT, "publisher", "cli.ts")],
    outfile: join(ROOT, "dist", "cli.js"),
    bundle: true,
    platform: "node",
    target: "node20",
    format: "cjs",
    packages: "external",
    banner: { js: "#!/usr/bin/env node" },
  });
  await buildWeb(join(ROOT, "dist", "web"));
});
