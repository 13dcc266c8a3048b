import { findLinks } from "./links";

export interface Span {
  text: string;
  /** Always `tel:`, `http:` or `https:`. */
  href?: string;
}

/** A paragraph's spans may hold line breaks. A list item's marker is as the city wrote it. */
export type Block =
  { kind: "paragraph"; spans: Span[] } | { kind: "listItem"; marker: string; spans: Span[] };

const DIGITS = "[0-9０-９]";
const SYMBOL = "[■□●○◆◇▼▶★☆•・･※①-⑳]";
/** "1." but not "1.5", and "(1)" but not the area code in "(06)6409". */
const NUMBERED = `(?:[(（][1-9１-９]${DIGITS}?[)）]|${DIGITS}{1,2}[.．)）](?!${DIGITS}))`;
const MARKER = new RegExp(String.raw`^(?:${SYMBOL}(?!${SYMBOL})|${NUMBERED}|[-*－＊](?=\s))`);
/** Inside a line, ・ and digits are ordinary text, so they open an item only after a full stop. */
const RUN_ON_BREAK = new RegExp(`。(?=[ \u3000]?(?:${SYMBOL}|${NUMBERED}|【))`, "g");

/** The city's plain text as blocks to draw. Only the white space between blocks is dropped. */
export function parseRichText(text: string): Block[] {
  const drafts: { marker?: string; lines: string[] }[] = [];
  let open: (typeof drafts)[number] | undefined;
  for (const line of text.split(/\r\n|[\n\r\u2028\u2029]/)) {
    const isIndented = /^\s/.test(line);
    line
      .replace(RUN_ON_BREAK, "。\n")
      .split("\n")
      .forEach((piece, position) => {
        const content = piece.trim();
        const marker = MARKER.exec(content)?.[0];
        if (content === "") {
          open = undefined;
        } else if (marker && marker !== content) {
          drafts.push((open = { marker, lines: [content.slice(marker.length).trimStart()] }));
        } else if (open && position === 0 && (!open.marker || isIndented)) {
          open.lines.push(content);
        } else {
          drafts.push((open = { lines: [content] }));
        }
      });
  }
  return drafts.map(({ marker, lines }) => {
    const spans = toSpans(lines.join("\n"));
    return marker ? { kind: "listItem", marker, spans } : { kind: "paragraph", spans };
  });
}

function toSpans(text: string): Span[] {
  const spans: Span[] = [];
  let position = 0;
  for (const { start, end, href } of findLinks(text)) {
    if (start > position) spans.push({ text: text.slice(position, start) });
    spans.push({ text: text.slice(start, end), href });
    position = end;
  }
  if (position < text.length) spans.push({ text: text.slice(position) });
  return spans;
}
