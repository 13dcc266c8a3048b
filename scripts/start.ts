import { Command } from "commander";

import { systemLanguage } from "../publisher/messages/translate";
import { chooseContent } from "../publisher/preview/chooseContent";
import { portOption } from "../publisher/preview/portOption";
import { runPreview } from "../publisher/preview/runPreview";
import { contentOption } from "./options";
import { runScript } from "./run";
import { buildWeb, WEB_DIR } from "./webBuild";

const { content, port } = new Command("npm start --")
  .addOption(contentOption)
  .addOption(portOption())
  .parse()
  .opts<{ content?: string; port?: number }>();

runScript(async () => {
  const language = systemLanguage();
  // Before the site is built, so that a mistyped folder is reported at once.
  const contentDir = await chooseContent(content, language);
  if (!contentDir) process.exit(1);
  await buildWeb();
  await runPreview({ contentDir, port, language, webDir: WEB_DIR });
});
