import { createHash } from "node:crypto";
import { once } from "node:events";
import { existsSync, readFileSync } from "node:fs";
import { createServer, type RequestListener, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { join } from "node:path";

import sirv from "sirv";

const CONTENT_PATH = "/content/";
const YEAR_SECONDS = 365 * 24 * 60 * 60;

export interface RunningServer {
  port: number;
  close(): Promise<void>;
}

/** Names a content folder as it is now, so that the app can tell it from one that it holds. */
export function contentIdOf(contentDir: string): string {
  const file = join(contentDir, "package.json");
  return createHash("sha256")
    .update(existsSync(file) ? readFileSync(file) : "")
    .digest("hex")
    .slice(0, 16);
}

/** Answers `/content/…` from the folder, read afresh each time, and leaves the rest to `other`. */
export function contentHandler(
  contentDir: string,
  other: RequestListener = notFound,
): RequestListener {
  const serveFile = sirv(contentDir, { dev: true, extensions: [] });
  return (request, response) => {
    if (!request.url?.startsWith(CONTENT_PATH)) return other(request, response);
    request.url = request.url.slice(CONTENT_PATH.length - 1);
    serveFile(request, response);
  };
}

/** Serves the built app at every path that is not a file, with the content under `/content/`. */
export function appHandler(webDir: string, contentDir: string): RequestListener {
  const page = readFileSync(join(webDir, "index.html"), "utf8").replace(
    "</head>",
    `<meta name="preview-content" content="${contentIdOf(contentDir)}" /></head>`,
  );
  // Expo puts a hash in each script's and font's name.
  const serveAsset = sirv(webDir, { extensions: [], maxAge: YEAR_SECONDS, immutable: true });
  return contentHandler(contentDir, (request, response) => {
    if (/^\/(_expo\/|assets\/|favicon\.ico)/.test(request.url ?? ""))
      return serveAsset(request, response);
    response.writeHead(200, {
      "Content-Type": "text/html; charset=utf-8",
      "Cache-Control": "no-cache",
    });
    response.end(page);
  });
}

/** Port 0 takes any free port. Rejects when the port is in use. */
export async function listen(
  handler: RequestListener,
  port: number,
  host = "127.0.0.1",
): Promise<RunningServer> {
  const server = createServer(handler).listen(port, host);
  await once(server, "listening");
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}

function notFound(_request: unknown, response: ServerResponse): void {
  response.writeHead(404).end();
}
