import { readdir, readFile, stat } from "node:fs/promises";
import { basename, extname, join, parse } from "node:path";

import { unique } from "../collections";
import { LIMITS, MEGABYTE } from "../limits";
import type { Report } from "../report";
import { bothNames, lookUpIn } from "../values/choices";
import { accept, refuse, type Parsed } from "../values/parsed";
import { plain } from "../values/text";
import { isBlank, type Grid } from "./grid";
import { SHEET_NAMES, SHEET_SPECS, type SheetName } from "./vocabulary";

/** A sheet of the source. It has no grid when it could not be read, and no name when unknown. */
export interface Found {
  label: string;
  name?: SheetName;
  grid?: Grid;
}

const SPREADSHEET = /^[^.~].*\.(csv|tsv|xlsx|xlsm|xls|ods|numbers)$/i;
/** Notepad adds its own ending to a typed one. */
const TEXT_ENDING = /(?:\.[ct]sv)?\.txt$/i;
const lookUpSheet = lookUpIn(SHEET_NAMES);

/** Every file and tab at `path`, or `undefined` when nothing is there. */
export async function findSheets(path: string, report: Report): Promise<Found[] | undefined> {
  const files = await filesOf(path);
  if (!files) return undefined;
  const found: Found[] = [];
  for (const file of files) {
    const label = basename(file);
    const name = sheetNamed(parse(file).name);
    const sheets = await readSheets(file, name).catch((error: Error) =>
      refuse("unreadableFile", { reason: error.message }),
    );
    if (sheets.ok) found.push(...sheets.value);
    else {
      report.error(sheets.code, { sheet: label }, sheets.values);
      found.push({ label, name });
    }
  }
  return found;
}

async function filesOf(path: string): Promise<string[] | undefined> {
  const entry = await stat(path).catch(() => undefined);
  if (!entry?.isDirectory()) return entry && [path];
  // Excel saves "Unicode text" as .txt. Any other text file is not ours to read.
  const isSheet = (file: string): boolean =>
    SPREADSHEET.test(file) ||
    (/^[^.~].*\.txt$/i.test(file) &&
      Boolean(lookUpSheet(wordsOf(file.replace(TEXT_ENDING, "")).join(""))));
  return (await readdir(path))
    .filter(isSheet)
    .sort()
    .map((file) => join(path, file));
}

const wordsOf = (title: string): string[] => plain(title).split(/[\s\d_.()-]+/);

/** Also finds the name among other words, as in `03_schedule` or `品目 (2027)`. */
function sheetNamed(title: string): SheetName | undefined {
  const words = wordsOf(title);
  const names = unique(words.flatMap((word) => lookUpSheet(word) ?? []));
  return lookUpSheet(title) ?? lookUpSheet(words.join("")) ?? (names[1] ? undefined : names[0]);
}

async function readSheets(file: string, name: SheetName | undefined): Promise<Parsed<Found[]>> {
  const label = basename(file);
  const extension = extname(file).toLowerCase();
  if (!/^\.(csv|tsv|txt|xls[xm])$/.test(extension)) return refuse("unsupportedFile");
  if ((await stat(file)).size > LIMITS.fileMegabytes * MEGABYTE) {
    return refuse("fileTooLarge", { limit: LIMITS.fileMegabytes });
  }
  const bytes = await readFile(file);
  if (!extension.startsWith(".xls")) {
    const { readDelimited } = await import("./readDelimited");
    // An unnamed file is only looked at in case it holds exceptions.
    const rows = readDelimited(bytes, SHEET_SPECS[name ?? "exceptions"]);
    // A failed export leaves an empty file, which must not read as "no exceptions".
    if (name && rows.ok && rows.value.every(isBlank)) return refuse("emptyFile");
    return rows.ok ? accept([{ label, name, grid: { label, rows: rows.value } }]) : rows;
  }

  const { readWorkbook } = await import("./readWorkbook");
  const workbook = await readWorkbook(bytes);
  if (!workbook.ok) return workbook;
  const tabs = workbook.value.filter((tab) => !tab.rows.every(isBlank));
  if (name && tabs.length === 0) return refuse("emptyFile");
  if (name && tabs.length === 1) return accept([{ label, name, grid: { ...tabs[0]!, label } }]);
  const sheets = tabs.map((tab) => {
    const grid = { ...tab, label: `${label} [${tab.label}]` };
    return { label: grid.label, name: sheetNamed(tab.label), grid };
  });
  if (name && tabs.length > 1 && !sheets.some((sheet) => sheet.name)) {
    return refuse("whichTab", { name: bothNames(SHEET_NAMES, name) });
  }
  return accept(sheets);
}
