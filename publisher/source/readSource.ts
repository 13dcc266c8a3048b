import { readdir, readFile, stat } from "node:fs/promises";
import { basename, extname, join, parse } from "node:path";

import { append, unique } from "../collections";
import { LIMITS, MEGABYTE } from "../limits";
import type { Report } from "../report";
import { bothNames, lookUpIn } from "../values/choices";
import { accept, refuse, type Parsed } from "../values/parsed";
import { plain } from "../values/text";
import { isBlank, type Grid } from "./grid";
import { findHeader } from "./headers";
import { EXCEPTIONS, SHEET_NAMES, SHEET_SPECS, type SheetName } from "./vocabulary";

export type Source = Partial<Record<SheetName, Grid>>;

/** A sheet of the source. It has no grid when it could not be read, and no name when unknown. */
interface Found {
  label: string;
  name?: SheetName;
  grid?: Grid;
}

const REQUIRED_SHEETS: SheetName[] = ["city", "wasteTypes", "schedule"];
const SPREADSHEET = /^[^.~].*\.(csv|tsv|xlsx|xlsm|xls|ods|numbers)$/i;
const ALL_NAMES = (Object.keys(SHEET_NAMES) as SheetName[])
  .map((name) => bothNames(SHEET_NAMES, name))
  .join(", ");
const lookUpSheet = lookUpIn(SHEET_NAMES);

/** The sheets in a folder or a workbook. */
export async function readSource(path: string, report: Report): Promise<Source> {
  const files = await filesOf(path);
  if (!files) {
    report.error("noSource", {}, { path });
    return {};
  }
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
  return sortSheets(found, report);
}

async function filesOf(path: string): Promise<string[] | undefined> {
  const entry = await stat(path).catch(() => undefined);
  if (!entry?.isDirectory()) return entry && [path];
  // Excel saves "Unicode text" as .txt. Any other text file is not ours to read.
  const isSheet = (file: string): boolean =>
    SPREADSHEET.test(file) || (/\.txt$/i.test(file) && Boolean(lookUpSheet(parse(file).name)));
  return (await readdir(path))
    .filter(isSheet)
    .sort()
    .map((file) => join(path, file));
}

/** Also finds the name among other words, as in `03_schedule` or `品目 (2027)`. */
function sheetNamed(title: string): SheetName | undefined {
  const words = plain(title).split(/[\s\d_.()-]+/);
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

function sortSheets(found: Found[], report: Report): Source {
  const byName = new Map<SheetName, Found[]>();
  for (const sheet of found) {
    if (sheet.name) append(byName, sheet.name, sheet);
    else if (sheet.grid && holdsExceptions(sheet.grid)) {
      report.error("unnamedExceptions", { sheet: sheet.label });
    } else if (sheet.grid)
      report.warn("ignoredSheet", { sheet: sheet.label }, { names: ALL_NAMES });
  }

  const source: Source = {};
  for (const [name, [first, second]] of byName) {
    if (second) report.error("sheetTwice", { sheet: second.label }, { other: first!.label });
    else if (first!.grid && fitsLimits(first!.grid, report)) source[name] = first!.grid;
  }
  // A workbook that could not be opened may well hold the sheets that seem to be missing.
  if (found.every((sheet) => sheet.name || sheet.grid)) {
    for (const name of REQUIRED_SHEETS.filter((required) => !byName.has(required))) {
      report.error("missingSheet", {}, { name: bothNames(SHEET_NAMES, name) });
    }
  }
  return source;
}

/** Passing over a misnamed sheet of exceptions would publish collections that are cancelled. */
function holdsExceptions({ rows }: Grid): boolean {
  const fields = findHeader(rows, EXCEPTIONS).columns.map((column) => column.field);
  return EXCEPTIONS.required.every((field) => fields.includes(field));
}

function fitsLimits({ label: sheet, rows }: Grid, report: Report): boolean {
  if (rows.length > LIMITS.rows || rows.some((cells) => cells.length > LIMITS.columns)) {
    report.error("sheetTooLarge", { sheet }, { rows: LIMITS.rows, columns: LIMITS.columns });
    return false;
  }
  const isTooLong = (cell: string): boolean => cell.length > LIMITS.cellCharacters;
  const index = rows.findIndex((cells) => cells.some(isTooLong));
  if (index < 0) return true;
  const place = { sheet, row: index + 1, found: rows[index]!.find(isTooLong) };
  report.error("cellTooLong", place, { limit: LIMITS.cellCharacters });
  return false;
}
