import { readFileSync } from "node:fs";
import { join } from "node:path";

const folder = process.env.GOMI_REAL_DATA;

export const hasRealData = Boolean(folder);

/** `describe`, or `describe.skip` when GOMI_REAL_DATA names no folder of real cities' data. */
export const describeWithRealData = (title, body) =>
  hasRealData ? describe(title, body) : describe.skip(`${title} (needs GOMI_REAL_DATA)`, body);

export const realDataPath = (...parts) => join(folder, ...parts);

export const readRealData = (...parts) => readFileSync(realDataPath(...parts), "utf8");
