import { DAY_MS, dayOf, MINUTE_MS } from "@core/dates";
import readExcelFile from "read-excel-file/node";

import { accept, refuse, type Parsed } from "../values/parsed";
import { cleanCell } from "../values/text";
import type { Grid } from "./grid";
import { DAY_ZERO, surveyWorkbook, type SheetSurvey } from "./surveyWorkbook";

/** Excel keeps a time of day as a moment on its day zero. A typed 830 is 830 days after it. */
const DAYS_OF_BARE_TIMES = Object.values(DAY_ZERO).map((zero) => dayOf(zero / DAY_MS));

/** Every tab of an .xlsx file, with its cells as the text an editor could have typed. */
export async function readWorkbook(bytes: Buffer): Promise<Parsed<Grid[]>> {
  try {
    const surveys = surveyWorkbook(bytes);
    if (!surveys.ok) return surveys;
    const sheets = await readExcelFile(bytes, { trim: false });
    return accept(
      sheets.map(({ sheet, data }, index) => {
        const survey = surveys.value[index]!;
        const shifted = (value: unknown): unknown =>
          value instanceof Date ? new Date(value.getTime() + survey.dateShift) : value;
        const rows = data.map((cells) => cells.map((value) => cellText(shifted(value))));
        restoreCells(rows, survey);
        const struck = survey.struck.filter(({ row, column }) => rows[row]?.[column]);
        return { label: sheet, rows, struck };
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
  if (DAYS_OF_BARE_TIMES.includes(day)) return time;
  return time === "00:00" ? day : `${day} ${time}`;
}

/** Puts what the editor sees in the cells that the reader gives otherwise. */
function restoreCells(rows: string[][], { merges, misread }: SheetSurvey): void {
  const set = (row: number, column: number, text: string): void => {
    while (rows.length <= row) rows.push([]);
    const cells = rows[row]!;
    while (cells.length < column) cells.push("");
    cells[column] = text;
  };
  for (const { cell, value } of misread) set(cell.row, cell.column, cellText(value));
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
