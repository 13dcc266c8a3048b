import { cached, groupBy } from "../collections";
import { lookUpIn } from "../values/choices";
import { plain } from "../values/text";
import type { SheetSpec } from "./vocabulary";

export interface Column<Field extends string> {
  index: number;
  /** As typed. */
  header: string;
  /** The header without the prefix that open-data files repeat in every column. */
  name: string;
  field?: Field;
  /** Whether it holds the field's English text. */
  english: boolean;
}

/** A title, a date and remarks may stand above the header. */
export const HEADER_SEARCH_ROWS = 30;

const ENGLISH_SUFFIX = /(?:[_ ](?:en|english|英字|英語)|\((?:en|english|英字|英語)\))$/i;
const READING_SUFFIX =
  /(?:_(?:カナ|かな|読み|よみ)|\((?:カナ|かな|読み|よみ|ふりがな|フリガナ)\))$/;
const DECORATION = /(?:\((?:必須|任意|required|optional)\)|\d)$/i;
const PREFIX = /^[^_:]+[_:]/;
const MAX_HEADER_LENGTH = 200;

const lookUps = new Map<object, (word: string) => string | undefined>();

/** What each cell of a row would mean as a header. */
export function readHeader<Field extends string>(
  cells: string[],
  spec: SheetSpec<Field>,
): Column<Field>[] {
  const lookUp = cached(lookUps, spec.columns, () => lookUpIn(spec.columns));
  const fieldOf = (name: string): string | undefined => {
    const base = name.replace(READING_SUFFIX, "");
    const field = lookUp(base) ?? lookUp(base.replace(DECORATION, ""));
    if (base === name || !field) return field;
    if (field === "district") return lookUp("districtReading");
    return ["name", "area", "zone"].includes(field) ? lookUp("reading") : undefined;
  };

  const names = cells.map((cell) => plain(cell.slice(0, MAX_HEADER_LENGTH)));
  const byPrefix = groupBy(names, (name) => PREFIX.exec(name)?.[0]);
  return names.map((whole, index) => {
    const english = ENGLISH_SUFFIX.test(whole);
    let name = whole.replace(ENGLISH_SUFFIX, "").trim();
    const prefix = PREFIX.exec(name)?.[0];
    // In 区_ID the prefix is a column's name, and the rest alone would mean something else.
    if (prefix && byPrefix.get(prefix)!.length > 1 && !fieldOf(name) && !lookUp(prefix)) {
      name = name.slice(prefix.length);
    }
    const field = fieldOf(name) as Field | undefined;
    return { index, header: cells[index]!, name, field, english };
  });
}

/** The row near the top that names the most fields, and how many it names. */
export function findHeader<Field extends string>(
  rows: string[][],
  spec: SheetSpec<Field>,
): { index: number; columns: Column<Field>[]; score: number } {
  let best = { index: 0, columns: [] as Column<Field>[], score: 0 };
  for (let index = 0, seen = 0; index < rows.length && seen < HEADER_SEARCH_ROWS; index++) {
    const filled = rows[index]!.filter(Boolean).length;
    if (filled === 0) continue;
    seen++;
    const columns = readHeader(rows[index]!, spec);
    const fields = new Set(columns.map((column) => column.field).filter(Boolean));
    // A title may be one known word, which a merged cell repeats across the sheet.
    const score =
      fields.size + (fields.size > 0 && new Set(rows[index]!.filter(Boolean)).size > 1 ? 0.5 : 0);
    if (score > best.score) best = { index, columns, score };
  }
  return best;
}

/** A column's letters as a spreadsheet shows them: 0 is A, 26 is AA. */
export function columnLetters(index: number): string {
  const last = String.fromCharCode(65 + (index % 26));
  return index < 26 ? last : columnLetters(Math.floor(index / 26) - 1) + last;
}
