import { MINUTE_MS } from "@core/dates";
import readExcelFile from "read-excel-file/node";

import { accept, refuse, type Parsed } from "../values/parsed";
import { cleanCell } from "../values/text";
import type { Grid } from "./grid";
import { surveyWorkbook, type SheetSurvey } from "./surveyWorkbook";

/** Excel keeps a time of day as a moment on its day zero, in 1899 or 1904. */
const LAST_YEAR_OF_BARE_TIMES = 1904;

/** Every tab of an .xlsx file, with its cells as the text an editor could have typed. */
export async function readWorkbook(bytes: Buffer): Promise<Parsed<Grid[]>> {
  try {
    const surveys = surveyWorkbook(bytes);
    if (!surveys.ok) return surveys;
    const sheets = await readExcelFile(bytes, { trim: false });
    return accept(
      sheets.map(({ sheet, data }, index) => {
        const rows = data.map((cells) => cells.map(cellText));
        restoreCells(rows, surveys.value[index]!);
        return { label: sheet, rows };
      }),
    );
  } catch {
    return refuse("brokenWorkbook");
  }
}

function cellText(value: unknown): string {
  // Excel shows 15 digits, and keeps noise past them.
  if (typeof value === "number") return String(Number(value.toPrecision(15)));
  if (!(value instanceof Date)) return cleanCell(String(value ?? ""));
  // 8:30 is stored as a fraction of a day that may fall just short of it.
  const moment = new Date(Math.round(value.getTime() / MINUTE_MS) * MINUTE_MS);
  const [day, time] = [moment.toISOString().slice(0, 10), moment.toISOString().slice(11, 16)];
  if (moment.getUTCFullYear() <= LAST_YEAR_OF_BARE_TIMES) return time;
  return time === "00:00" ? day : `${day} ${time}`;
}

/** Fills in what the editor sees in a cell and the reader gives as empty. */
function restoreCells(rows: string[][], { merges, failures }: SheetSurvey): void {
  const set = (row: number, column: number, text: string): void => {
    while (rows.length <= row) rows.push([]);
    const cells = rows[row]!;
    while (cells.length < column) cells.push("");
    cells[column] = text;
  };
  for (const { cell, text } of failures) set(cell.row, cell.column, text);
  for (const { first, last } of merges) {
    const text = rows[first.row]?.[first.column];
    if (!text) continue;
    for (let row = first.row; row <= Math.min(last.row, rows.length - 1); row++) {
      const width = Math.max(rows[first.row]!.length, rows[0]!.length);
      for (let column = first.column; column <= Math.min(last.column, width - 1); column++) {
        set(row, column, text);
      }
    }
  }
}
