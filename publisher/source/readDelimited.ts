import { CsvError, parse, type Options } from "csv-parse/sync";
import { convert } from "encoding-japanese";

import { LIMITS } from "../limits";
import { accept, refuse, type Parsed } from "../values/parsed";
import { cleanCell } from "../values/text";
import { findHeader, HEADER_SEARCH_ROWS } from "./headers";
import type { SheetSpec } from "./vocabulary";

const DELIMITERS = [",", "\t", ";", "|"];
const SAMPLE_CHARACTERS = 64_000;
const OPTIONS: Options = {
  bom: true,
  ltrim: false,
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  relax_quotes: true,
};

/** The rows of a CSV or TSV file. Its separator is the one under which the header makes sense. */
export function readDelimited(bytes: Uint8Array, spec: SheetSpec<string>): Parsed<string[][]> {
  const text = convert(bytes, { to: "UNICODE", from: "AUTO", type: "string" });
  const scores = DELIMITERS.map((delimiter) => headerScore(text, delimiter, spec));
  const delimiter = DELIMITERS[scores.indexOf(Math.max(...scores))]!;
  try {
    const rows = parse(text, { ...OPTIONS, delimiter, to: LIMITS.rows + 1 });
    return accept(rows.map((cells) => cells.map(cleanCell)));
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return refuse("brokenCsv", { row: Number(error.records) + 1 });
  }
}

function headerScore(text: string, delimiter: string, spec: SheetSpec<string>): number {
  const rows = parse(text.slice(0, SAMPLE_CHARACTERS), {
    ...OPTIONS,
    delimiter,
    skip_records_with_empty_values: true,
    skip_records_with_error: true,
    to: HEADER_SEARCH_ROWS,
  });
  const cells = rows.map((row) => row.slice(0, LIMITS.columns).map(cleanCell));
  return findHeader(cells, spec).score;
}
