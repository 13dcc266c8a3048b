import { resolve } from "node:path";

import { InvalidArgumentError, Option } from "commander";

/** npm moves to the package's folder, so a path is read from where the command was typed. */
export const contentOption = new Option(
  "--content <dir>",
  "a content folder to show instead of the sample city",
).argParser((path) => resolve(process.env.INIT_CWD ?? ".", path));

export const portOption = new Option("--port <number>", "the port to serve on").argParser(
  (text) => {
    if (/^\d+$/.test(text) && Number(text) < 2 ** 16) return Number(text);
    throw new InvalidArgumentError("Expected a number from 0 to 65535.");
  },
);
