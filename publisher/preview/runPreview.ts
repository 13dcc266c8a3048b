import { existsSync } from "node:fs";
import type { RequestListener } from "node:http";
import { dirname, join } from "node:path";

import type { Language } from "@core/language";

import { translate } from "../messages/translate";
import { chooseContent } from "./chooseContent";
import { appHandler, listen, type RunningServer } from "./server";

/** A browser keeps the chosen area per origin, so the port stays the same when it can. */
const USUAL_PORT = 5374;

export interface PreviewOptions {
  /** The sample city when left out. */
  contentDir?: string;
  port?: number;
  language: Language;
  webDir?: string;
}

/** Serves the app on loopback until the process is stopped, or says why not and sets exit code 1. */
export async function runPreview({
  contentDir,
  port,
  language,
  webDir = join(packageRoot(), "dist", "web"),
}: PreviewOptions): Promise<void> {
  const folder = await chooseContent(contentDir, language);
  if (!folder) return fail();
  if (!existsSync(join(webDir, "index.html")))
    return fail(translate(language, "appNotBuilt", { path: webDir }));

  const handler = appHandler(webDir, folder);
  let server = await listenIfFree(handler, port ?? USUAL_PORT);
  if (!server && port !== undefined) return fail(translate(language, "portInUse", { port }));
  server ??= await listen(handler, 0);
  console.log(translate(language, "serving", { url: `http://127.0.0.1:${server.port}/` }));
}

function fail(reason?: string): void {
  if (reason) console.error(reason);
  process.exitCode = 1;
}

function listenIfFree(handler: RequestListener, port: number): Promise<RunningServer | null> {
  return listen(handler, port).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== "EADDRINUSE") throw error;
    return null;
  });
}

/** This code runs two folders down as source, and one down once bundled into dist/. */
function packageRoot(folder = __dirname): string {
  const isRoot = existsSync(join(folder, "package.json")) || dirname(folder) === folder;
  return isRoot ? folder : packageRoot(dirname(folder));
}
