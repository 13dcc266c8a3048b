import { groupBy } from "../collections";
import type { Report } from "../report";
import { bothNames } from "../values/choices";
import { isBlank, type Grid } from "./grid";
import { findHeader, type Column } from "./headers";
import { describeColumn, Row, type Layout } from "./row";
import type { SheetSpec } from "./vocabulary";

export interface Table<Field extends string> extends Layout<Field> {
  headerRow: number;
  columns: Column<Field>[];
  rows: Row<Field>[];
  /** Titles and remarks, unless the sheet was sorted together with its header. */
  rowsAbove: Row<Field>[];
}

const DITTO = /^(?:〃|同上)$/;
const FORMULA_ERROR = /^#(?:N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NULL!|NUM!|SPILL!|#{3,})$/;
const REMARK = /^(?:※|#|＊|\*|[(（]?注[\d０-９]?[)）:：])/;

/** The rows of a sheet under its header, or `undefined` when the header cannot be used. */
export function openTable<Field extends string>(
  grid: Grid,
  spec: SheetSpec<Field>,
  report: Report,
): Table<Field> | undefined {
  const header = findHeader(grid.rows, spec);
  const columns = withHeaderlessColumns(header.columns, grid.rows.slice(header.index));
  const byField = (english: boolean) =>
    groupBy(
      columns.filter((column) => column.english === english),
      (column) => column.field,
    );
  const table: Table<Field> = {
    sheet: grid.label,
    report,
    headerRow: header.index + 1,
    columns,
    columnsOf: byField(false),
    englishColumnsOf: byField(true),
    rows: [],
    rowsAbove: [],
  };
  if (!hasSoundHeader(table, spec)) return undefined;

  const headerCells = grid.rows[header.index] ?? [];
  table.rowsAbove = grid.rows
    .slice(0, header.index)
    .flatMap((cells, index) => (isBlank(cells) ? [] : new Row(table, index + 1, cells)));
  // Some programs end every row but the header with a separator.
  const usualWidth = Math.max(headerCells.length, medianWidth(grid.rows.slice(header.index + 1)));
  let above: string[] = [];
  for (let index = header.index + 1; index < grid.rows.length; index++) {
    const typed = grid.rows[index]!;
    // Sheets laid out for printing repeat their header on each page.
    if (isBlank(typed) || headerCells.every((cell, at) => cell === (typed[at] ?? ""))) continue;
    const cells = typed.map((cell, at) => (DITTO.test(cell) && above[at]) || cell);
    const row = new Row(table, index + 1, cells);
    const failed = columns.find((column) => column.field && FORMULA_ERROR.test(row.cell(column)));
    const filled = new Set(cells.filter(Boolean));
    if (failed) row.error("formulaError", failed);
    else if (filled.size === 1 && REMARK.test([...filled][0]!)) {
      row.warn("ignoredRemark", columns[cells.findIndex(Boolean)]);
      // A ditto mark below a remark still means the entry above it.
      continue;
    } else if (header.score > 0 && !isBlank(cells.slice(headerCells.length))) {
      row.error("tooManyCells", columns[cells.findLastIndex(Boolean)]);
    } else {
      if (spec.shiftsSilently && cells.length > usualWidth) row.warn("extraSeparator");
      table.rows.push(row);
    }
    above = cells;
  }
  return table;
}

/** A table whose every known column is a field. The others are listed once. */
export function openSimpleTable<Field extends string>(
  grid: Grid | undefined,
  spec: SheetSpec<Field>,
  report: Report,
): Table<Field> | undefined {
  if (!grid) return undefined;
  const table = openTable(grid, spec, report);
  if (table) listIgnored(table, unknownColumns(table));
  return table;
}

/** An entry above the header would be passed over as a title. */
export function reportEntriesAbove<Field extends string>(
  table: Table<Field>,
  isEntry: (row: Row<Field>) => boolean,
): void {
  for (const row of table.rowsAbove.filter(isEntry)) {
    row.error("aboveHeader", undefined, { header: table.headerRow });
  }
}

/** For a sheet of free text, whose entries cannot be told for sure from a title with a note. */
export function warnOfEntriesAbove<Field extends string>(table: Table<Field>): void {
  const fields = table.columns.filter((column) => column.field);
  for (const row of table.rowsAbove) {
    const texts = new Set(fields.map((column) => row.cell(column)).filter(Boolean));
    if (texts.size > 1) row.warn("aboveHeader", undefined, { header: table.headerRow });
  }
}

/** The columns that hold something and are no field. */
export function unknownColumns<Field extends string>(table: Table<Field>): Column<Field>[] {
  return table.columns.filter(
    (column) => !column.field && table.rows.some((row) => row.cell(column)),
  );
}

export function listIgnored<Field extends string>(
  { report, sheet }: Table<Field>,
  columns: Column<Field>[],
): void {
  if (columns.length === 0) return;
  report.warn("ignoredColumns", { sheet }, { columns: columns.map(describeColumn).join(", ") });
}

function medianWidth(rows: string[][]): number {
  const widths = Uint16Array.from(
    rows.filter((cells) => !isBlank(cells)),
    (cells) => cells.length,
  ).sort();
  return widths[(widths.length - 1) >> 1] ?? 0;
}

function withHeaderlessColumns<Field extends string>(
  columns: Column<Field>[],
  rows: string[][],
): Column<Field>[] {
  const length = rows.reduce((widest, cells) => Math.max(widest, cells.length), 0);
  return Array.from(
    { length },
    (_, index) => columns[index] ?? { index, header: "", name: "", english: false },
  );
}

function hasSoundHeader<Field extends string>(table: Table<Field>, spec: SheetSpec<Field>) {
  const place = { sheet: table.sheet, row: table.headerRow };
  const missing = spec.required.filter((field) => !table.columnsOf.has(field));
  for (const field of missing) {
    table.report.error("missingColumn", place, { name: bothNames(spec.columns, field) });
  }
  const repeated = [...table.columnsOf].filter(
    ([field, columns]) => field && columns.length > 1 && !spec.repeatable?.includes(field),
  );
  for (const [, [first, second]] of repeated) {
    const at = { ...place, column: describeColumn(second!) };
    table.report.error("columnTwice", at, { other: describeColumn(first!) });
  }
  return missing.length === 0 && repeated.length === 0;
}
