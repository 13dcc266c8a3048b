import { LIMITS } from "../limits";
import { refuse, type Refusal } from "../values/parsed";

/** Counted from 0. */
export interface Cell {
  row: number;
  column: number;
}

/** One sheet as text, whatever kind of file it came from. */
export interface Grid {
  /** What the editor knows it as: a file's name, or a workbook's tab. */
  label: string;
  /** Empty rows are kept, so that positions match the editor's screen. */
  rows: string[][];
  /** A workbook's cells whose text is struck through, wholly or in part. */
  struck?: Cell[];
}

export const isBlank = (cells: string[]): boolean => cells.every((cell) => cell === "");

export const sheetTooLarge = (): Refusal =>
  refuse("sheetTooLarge", { rows: LIMITS.rows, columns: LIMITS.columns });
