import { listMarkerOf } from "./listMarkers";

const OPENING = "(（「";
const CLOSING = ")）」";
/** A full stop before a capital, unlike those of "1.5 m" and "e.g. a pan". */
const LATIN_END = /^[.!?]\s+[A-Z]/;

/** The first sentence of the first line. One inside brackets does not end it. */
export function firstSentence(text: string): string {
  const [firstLine = ""] = text.trim().split(/[\r\n]/, 1);
  const line = firstLine.slice(listMarkerOf(firstLine)?.length).trim();
  let depth = 0;
  for (let at = 0; at < line.length; at++) {
    const character = line.charAt(at);
    if (OPENING.includes(character)) depth++;
    else if (CLOSING.includes(character)) depth = Math.max(0, depth - 1);
    else if (
      depth === 0 &&
      ("。！？".includes(character) || LATIN_END.test(line.slice(at, at + 4)))
    )
      return line.slice(0, at + 1);
  }
  return line;
}
