import { Command } from "commander";

import { systemLanguage } from "../publisher/messages/translate";
import { chooseContent } from "../publisher/preview/chooseContent";
import { portOption } from "../publisher/preview/portOption";
import { contentHandler, contentIdOf, listen } from "../publisher/preview/server";
import { runExpo } from "./expo";
import { contentOption } from "./options";
import { runScript } from "./run";

const { content, port, localhost } = new Command("npm run phone --")
  .addOption(contentOption)
  .addOption(portOption())
  .option("--localhost", "serve this computer only, as for the iOS Simulator")
  .parse()
  .opts<{ content?: string; port?: number; localhost?: boolean }>();

runScript(async () => {
  const contentDir = await chooseContent(content, systemLanguage());
  if (!contentDir) process.exit(1);

  // The phone asks the address at which it found Expo, which may be any of this computer's.
  const server = await listen(contentHandler(contentDir), 0, localhost ? "127.0.0.1" : "0.0.0.0");
  console.log(`Serving the content on port ${server.port}.`);
  try {
    await runExpo(
      ["start", ...(localhost ? ["--localhost"] : []), ...(port ? ["--port", String(port)] : [])],
      {
        DEVELOPMENT_CONTENT_PORT: String(server.port),
        DEVELOPMENT_CONTENT_ID: contentIdOf(contentDir),
      },
    );
  } finally {
    await server.close();
  }
});
