import { join } from "node:path";

import { bundleCommand } from "./bundleCommand";
import { ROOT } from "./expo";
import { runScript } from "./run";
import { buildWeb } from "./webBuild";

// What `npm pack` and an install from a git URL put in dist/.
runScript(async () => {
  bundleCommand(join(ROOT, "dist", "cli.js"));
  await buildWeb(join(ROOT, "dist", "web"));
});
