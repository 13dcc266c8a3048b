import { append } from "../collections";
import { LIMITS } from "../limits";
import type { Report } from "../report";
import { bothNames } from "../values/choices";
import { findSheets, type Found } from "./findSheets";
import { sheetTooLarge, type Grid } from "./grid";
import { columnLetters, findHeader } from "./headers";
import { EXCEPTIONS, SHEET_NAMES, type SheetName } from "./vocabulary";

export type Source = Partial<Record<SheetName, Grid>>;

const REQUIRED_SHEETS: SheetName[] = ["city", "wasteTypes", "schedule"];
const SHEETS_OF_DAYS: SheetName[] = ["schedule", "exceptions"];
const ALL_NAMES = (Object.keys(SHEET_NAMES) as SheetName[])
  .map((name) => bothNames(SHEET_NAMES, name))
  .join(", ");

/** The sheets in a folder or a workbook. */
export async function readSource(path: string, report: Report): Promise<Source> {
  const found = await findSheets(path, report);
  if (found) return sortSheets(found, report);
  report.error("noSource", {}, { path });
  return {};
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
    else if (first!.grid && fitsLimits(first!.grid, report)) {
      reportStruckCells(first!.grid, name, report);
      source[name] = first!.grid;
    }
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
    const { code, values } = sheetTooLarge();
    report.error(code, { sheet }, values);
    return false;
  }
  const isTooLong = (cell: string): boolean => cell.length > LIMITS.cellCharacters;
  const index = rows.findIndex((cells) => cells.some(isTooLong));
  if (index < 0) return true;
  const place = { sheet, row: index + 1, found: rows[index]!.find(isTooLong) };
  report.error("cellTooLong", place, { limit: LIMITS.cellCharacters });
  return false;
}

/** Editors strike out what no longer holds, but it would be published like any other text. */
function reportStruckCells({ label, rows, struck = [] }: Grid, name: SheetName, report: Report) {
  for (const { row, column } of struck) {
    const place = {
      sheet: label,
      row: row + 1,
      column: columnLetters(column),
      found: rows[row]![column],
    };
    if (SHEETS_OF_DAYS.includes(name)) report.error("struckText", place);
    else report.warn("struckText", place);
  }
}
