import type { Translations } from "@core/content/types";

import { unique } from "../collections";
import type { MessageCode, MessageValues } from "../messages/translate";
import type { Place, Report } from "../report";
import type { Parser } from "../values/parsed";
import { oneLine } from "../values/text";
import { columnLetters, type Column } from "./headers";

/** What the rows of one sheet share. */
export interface Layout<Field extends string> {
  sheet: string;
  report: Report;
  /** The columns of each field, in the original language. */
  columnsOf: Map<Field | undefined, Column<Field>[]>;
  englishColumnsOf: Map<Field | undefined, Column<Field>[]>;
}

export function describeColumn({ index, header }: Column<string>): string {
  return header ? `${columnLetters(index)} (${oneLine(header)})` : columnLetters(index);
}

/** One row under a header. It reports its own faults, so each names its sheet, row and column. */
export class Row<Field extends string> {
  constructor(
    private readonly layout: Layout<Field>,
    /** As a spreadsheet shows it. */
    readonly number: number,
    private readonly cells: string[],
  ) {}

  cell(column: Column<Field>): string {
    return this.cells[column.index] ?? "";
  }

  /** The field's text, with a line for each of its columns. */
  text(field: Field): string {
    return this.joined(this.layout.columnsOf.get(field));
  }

  english(field: Field): string {
    return this.joined(this.layout.englishColumnsOf.get(field));
  }

  /** The field's text. An empty cell is an error. */
  required(field: Field): string {
    const text = this.text(field);
    if (!text) this.error("emptyCell", field);
    return text;
  }

  /** The field's value, or `undefined` when the cell is empty or has been reported. */
  parse<Value>(at: Field | Column<Field>, parser: Parser<Value>): Value | undefined {
    const text = typeof at === "string" ? this.text(at) : this.cell(at);
    if (!text) return undefined;
    const parsed = parser(text);
    if (parsed.ok) return parsed.value;
    this.error(parsed.code, at, parsed.values);
    return undefined;
  }

  /** Like `parse`, but an empty cell is an error. */
  parseRequired<Value>(field: Field, parser: Parser<Value>): Value | undefined {
    return this.required(field) ? this.parse(field, parser) : undefined;
  }

  place(at?: Field | Column<Field>): Place {
    const place = { sheet: this.layout.sheet, row: this.number };
    const column = typeof at === "string" ? this.layout.columnsOf.get(at)?.[0] : at;
    if (!column) return place;
    const found = typeof at === "string" ? this.text(at) : this.cell(column);
    return { ...place, column: describeColumn(column), found: found || undefined };
  }

  error(code: MessageCode, at?: Field | Column<Field>, values?: MessageValues): void {
    this.layout.report.error(code, this.place(at), values);
  }

  warn(code: MessageCode, at?: Field | Column<Field>, values?: MessageValues): void {
    this.layout.report.warn(code, this.place(at), values);
  }

  private joined(columns: Column<Field>[] = []): string {
    if (columns.length === 1) return this.cell(columns[0]!);
    return unique(columns.map((column) => this.cell(column)).filter(Boolean)).join("\n");
  }
}

/** A record's `translations`, from those of its English fields that are filled in. */
export function inEnglish(fields: Record<string, string | string[]>): Translations | undefined {
  const filled = Object.entries(fields).filter(([, text]) => text.length > 0);
  return filled.length > 0 ? { en: Object.fromEntries(filled) } : undefined;
}
