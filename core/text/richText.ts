import { findLinks } from "./links";
import { listMarkerOf, splitRunOnList } from "./listMarkers";

export interface Span {
  text: string;
  /** Always `tel:`, `http:` or `https:`. */
  href?: string;
}

/** A paragraph's spans may hold line breaks. A list item's marker is as the city wrote it. */
export type Block =
  { kind: "paragraph"; spans: Span[] } | { kind: "listItem"; marker: string; spans: Span[] };

/** The city's plain text as blocks to draw. Only the white space between blocks is dropped. */
export function parseRichText(text: string): Block[] {
  const drafts: { marker?: string; lines: string[] }[] = [];
  let open: (typeof drafts)[number] | undefined;
  for (const line of text.split(/\r\n|[\n\r\u2028\u2029]/)) {
    const isIndented = /^\s/.test(line);
    splitRunOnList(line).forEach((piece, position) => {
      const content = piece.trim();
      const marker = listMarkerOf(content);
      if (content === "") {
        open = undefined;
      } else if (marker) {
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
