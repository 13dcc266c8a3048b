import { runScript } from "./run";
import { buildWeb, WEB_DIR } from "./webBuild";

runScript(async () => {
  await buildWeb();
  console.error(`The site is in ${WEB_DIR}`);
});
