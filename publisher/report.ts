import { cached } from "./collections";
import type { MessageCode, MessageValues } from "./messages/translate";

/** Where in the editor's sheets something was found, and the text that stands there. */
export interface Place {
  sheet?: string;
  row?: number;
  column?: string;
  found?: string;
}

export interface Finding extends Omit<Place, "row"> {
  level: "error" | "warning";
  code: MessageCode;
  values: MessageValues;
  /** Every row that has this same fault, numbered as a spreadsheet shows them. */
  rows: number[];
}

/** Collects all that a run finds. A fault repeated down a column is one finding with many rows. */
export class Report {
  private readonly byKey = new Map<string, Finding>();

  get findings(): Finding[] {
    return [...this.byKey.values()];
  }

  get hasErrors(): boolean {
    return this.findings.some((finding) => finding.level === "error");
  }

  error(code: MessageCode, place: Place = {}, values: MessageValues = {}): void {
    this.add("error", code, place, values);
  }

  warn(code: MessageCode, place: Place = {}, values: MessageValues = {}): void {
    this.add("warning", code, place, values);
  }

  private add(level: Finding["level"], code: MessageCode, place: Place, values: MessageValues) {
    const { row, sheet, column, found } = place;
    const key = JSON.stringify([code, sheet, column, found, values]);
    const finding = cached(this.byKey, key, (): Finding => ({
      level,
      code,
      sheet,
      column,
      found,
      values,
      rows: [],
    }));
    if (row !== undefined && finding.rows.at(-1) !== row) finding.rows.push(row);
  }
}
