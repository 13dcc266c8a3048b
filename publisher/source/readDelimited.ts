import { CsvError, parse, type Options } from "csv-parse/sync";
import { convert } from "encoding-japanese";

import { LIMITS } from "../limits";
import { accept, refuse, type Parsed } from "../values/parsed";
import { cleanCell } from "../values/text";
import { sheetTooLarge } from "./grid";
import { findHeader, HEADER_SEARCH_ROWS } from "./headers";
import type { SheetSpec } from "./vocabulary";

const DELIMITERS = [",", "\t", ";", "|"];
const SAMPLE_CHARACTERS = 64_000;
/** Quoted text may hold separators too, so this is far more than a row has columns. */
const MAX_DELIMITERS_IN_A_LINE = LIMITS.columns + LIMITS.cellCharacters;
const OPTIONS: Options = {
  bom: true,
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  relax_quotes: true,
};

/** The rows of a CSV or TSV file. Its separator is the one under which the header makes sense. */
export function readDelimited(bytes: Uint8Array, spec: SheetSpec<string>): Parsed<string[][]> {
  const text = convert(bytes, { to: "UNICODE", from: "AUTO", type: "string" });
  if (isUndecoded(text)) return refuse("badEncoding");
  const delimiter = delimiterOf(text.slice(0, SAMPLE_CHARACTERS), spec);
  if (hasOverlongLine(text, delimiter)) return sheetTooLarge();
  try {
    const rows = parse(text, { ...OPTIONS, delimiter, to: LIMITS.rows + 1 });
    const broken = rows.findIndex((cells) => cells.some((cell) => swallowsRows(cell, text)));
    if (broken >= 0) return refuse("brokenCsv", { row: broken + 1 });
    return accept(rows.map((cells) => cells.map(cleanCell)));
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return refuse("brokenCsv", { row: Number(error.records) + 1 });
  }
}

/** Bytes that fit no encoding come through one by one, many of them as control characters. */
const isUndecoded = (text: string): boolean => !/[^\0-\xff]/.test(text) && /[\x80-\x9f]/.test(text);

function delimiterOf(sample: string, spec: SheetSpec<string>): string {
  const candidates = DELIMITERS.filter(
    (delimiter) => delimiter === "," || sample.includes(delimiter),
  );
  const scores = candidates.map((delimiter) => headerScore(sample, delimiter, spec));
  return candidates[scores.indexOf(Math.max(...scores))]!;
}

/** Spares the parser a line of millions of cells, which it would build before they are counted. */
function hasOverlongLine(text: string, delimiter: string): boolean {
  let count = 0;
  for (let at = 0; at < text.length && count <= MAX_DELIMITERS_IN_A_LINE; at++) {
    const character = text[at];
    if (character === delimiter) count++;
    else if (character === "\n" || character === "\r") count = 0;
  }
  return count > MAX_DELIMITERS_IN_A_LINE;
}

/**
 * A quotation mark that is never closed runs on to the next one in the file. The parser then keeps
 * the opening mark, which a soundly quoted cell would have had doubled.
 */
const swallowsRows = (cell: string, text: string): boolean =>
  cell.startsWith('"') && /[\r\n]/.test(cell) && !text.includes(cell.replaceAll('"', '""'));

function headerScore(sample: string, delimiter: string, spec: SheetSpec<string>): number {
  const rows = parse(sample, {
    ...OPTIONS,
    delimiter,
    skip_records_with_empty_values: true,
    skip_records_with_error: true,
    to: HEADER_SEARCH_ROWS,
  });
  const cells = rows.map((row) => row.slice(0, LIMITS.columns).map(cleanCell));
  return findHeader(cells, spec).score;
}
