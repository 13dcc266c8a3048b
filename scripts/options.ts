import { resolve } from "node:path";

import { Option } from "commander";

/** npm moves to the package's folder, so a path is read from where the command was typed. */
export const contentOption = new Option(
  "--content <dir>",
  "a content folder to show instead of the sample city",
).argParser((path) => resolve(process.env.INIT_CWD ?? ".", path));
