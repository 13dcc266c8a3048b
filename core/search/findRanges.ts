import { normalize } from "./normalize";
import type { TextRange } from "./textRange";

/** One character as a reader sees it: ｶﾞ and か゛ are one each. */
const CHARACTER = /\S(?:\s*[\u0300-\u036f\u3099-\u309c\uff9e\uff9f])*/gu;

/** Normalised text, and for each of its UTF-16 units the displayed character that it came from. */
export interface TracedText {
  text: string;
  origins: TextRange[];
}

export function traceNormalized(displayedText: string): TracedText {
  let text = "";
  const origins: TextRange[] = [];
  for (const { 0: character, index: start } of displayedText.matchAll(CHARACTER)) {
    const origin = { start, end: start + character.length };
    text += normalize(character);
    while (origins.length < text.length) origins.push(origin);
  }
  return { text, origins };
}

/** Where a needle, already normalised, stands in the displayed text: sorted and merged. */
export function findRanges({ text, origins }: TracedText, needle: string): TextRange[] {
  if (!needle) return [];
  const ranges: TextRange[] = [];
  for (let at = text.indexOf(needle); at >= 0; at = text.indexOf(needle, at + 1)) {
    const first = origins[at];
    const last = origins[at + needle.length - 1];
    if (first && last) ranges.push({ start: first.start, end: last.end });
  }
  return mergeRanges(ranges);
}

export function mergeRanges(ranges: TextRange[]): TextRange[] {
  const merged: TextRange[] = [];
  for (const range of [...ranges].sort((a, b) => a.start - b.start)) {
    const last = merged[merged.length - 1];
    if (last && range.start <= last.end) last.end = Math.max(last.end, range.end);
    else merged.push({ ...range });
  }
  return merged;
}
