import type { Language } from "@core/language";

import type { Finding } from "../report";
import { abridge, translate } from "./translate";

const MAX_QUOTED_LENGTH = 120;

/** Where it is and what stands there, then on a line of its own what was expected. */
export function describeFinding(finding: Finding, language: Language): string {
  const { level, code, values, sheet, rows, column, found } = finding;
  const sorted = rows.toSorted((a, b) => a - b);
  const place = [
    sheet,
    rows.length === 1 && translate(language, "atRow", { row: rows[0]! }),
    rows.length > 1 && translate(language, "atRows", { rows: abridge(sorted), count: rows.length }),
    column && translate(language, "atColumn", { column }),
    found && translate(language, "foundText", { text: quotable(found) }),
  ].filter(Boolean);
  const heading = [translate(language, level), place.join(translate(language, "comma"))];
  const message = translate(language, code, values);
  return place.length > 0 ? `${heading.join(": ")}\n  ${message}` : `${heading[0]}: ${message}`;
}

function quotable(text: string): string {
  const line = text.replace(/\n/g, "⏎");
  return line.length > MAX_QUOTED_LENGTH ? `${line.slice(0, MAX_QUOTED_LENGTH)}…` : line;
}
