const DIGITS = "[0-9０-９]";
const SYMBOL = "[■□●○◆◇▼▶★☆•・･※①-⑳]";
/** "1." but not "1.5", and "(1)" but not the area code in "(06)6409". */
const NUMBERED = `(?:[(（][1-9１-９]${DIGITS}?[)）]|${DIGITS}{1,2}[.．)）](?!${DIGITS}))`;
const MARKER = new RegExp(String.raw`^(?:${SYMBOL}(?!${SYMBOL})|${NUMBERED}|[-*－＊](?=\s))`);
/** Inside a line, ・ and digits are ordinary text, so they open an item only after a full stop. */
const RUN_ON_BREAK = new RegExp(`。(?=[ \u3000]?(?:${SYMBOL}|${NUMBERED}|【))`, "g");

/** The bullet or number that opens a trimmed line, unless the line has nothing else. */
export function listMarkerOf(line: string): string | undefined {
  const marker = MARKER.exec(line)?.[0];
  return marker === line ? undefined : marker;
}

/** The items of a list that was written on one line, or else the line itself. */
export const splitRunOnList = (line: string): string[] =>
  line.replace(RUN_ON_BREAK, "。\n").split("\n");
