import type { Day } from "@core/dates";
import writeExcelFile from "write-excel-file/node";

import { starterSheets } from "./starterSheets";

const HEADER_STYLE = { fontWeight: "bold", backgroundColor: "#DCFCE7" } as const;
const WIDTHS = { narrowest: 12, widest: 48 };

export function starterWorkbook(today: Day): Promise<Buffer> {
  const sheets = starterSheets(today).map(({ name, rows }) => ({
    sheet: name,
    stickyRowsCount: 1,
    columns: rows[0]!.map((_, column) => ({ width: widthOf(rows.map((row) => row[column]!)) })),
    // The text format stops Excel from turning 1-3 into a date, or dropping an id's zeros.
    data: rows.map((row, index) =>
      row.map((value) => ({ value, type: String, format: "@", ...(index === 0 && HEADER_STYLE) })),
    ),
  }));
  return writeExcelFile(sheets).toBuffer();
}

/** A Japanese character is two of Excel's units wide. */
function widthOf(cells: string[]): number {
  const needed = cells.map((cell) => cell.replace(/[^ -~]/g, "xx").length + 2);
  return Math.min(WIDTHS.widest, Math.max(WIDTHS.narrowest, ...needed));
}
