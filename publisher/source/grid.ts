/** One sheet as text, whatever kind of file it came from. */
export interface Grid {
  /** What the editor knows it as: a file's name, or a workbook's tab. */
  label: string;
  /** Empty rows are kept, so that positions match the editor's screen. */
  rows: string[][];
}

export const isBlank = (cells: string[]): boolean => cells.every((cell) => cell === "");
