export const MEGABYTE = 1024 * 1024;

/** Input past one of these is refused before it is worked on. docs/sheets.md lists them. */
export const LIMITS = {
  fileMegabytes: 20,
  unpackedMegabytes: 100,
  rows: 300_000,
  columns: 500,
  /** Rows times columns of one worksheet, since a workbook's empty cells take memory too. */
  cells: 10_000_000,
  /** Excel's own limit. */
  cellCharacters: 32_767,
  areas: 20_000,
  wasteTypes: 100,
  exceptions: 5_000,
  calendarDays: 1_100,
  /** File systems allow 255 bytes in a name. */
  feedNameBytes: 200,
} as const;
