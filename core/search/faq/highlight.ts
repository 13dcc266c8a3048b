import { toHalfWidth } from "../../text/width";
import { findRanges, mergeRanges, traceNormalized } from "../findRanges";
import { hasKanji } from "../letters";
import type { TextRange } from "../textRange";
import { contentWords } from "./english";
import type { FaqHit } from "./search";

/** Where the query's words stand in a question or a piece of an answer: sorted and merged. */
export function faqHighlightRanges({ terms }: FaqHit, displayedText: string): TextRange[] {
  const traced = traceNormalized(displayedText);
  const ranges: TextRange[] = [];
  const stems = new Set<string>();
  for (const term of terms) {
    if (term.kind === "hint") continue;
    for (const stem of term.stems) stems.add(stem);
    for (const spelling of term.spellings) {
      for (const range of findRanges(traced, spelling)) {
        // Unless it was the keyword, one kanji inside a compound is not the word that was meant.
        const neighbours = displayedText.charAt(range.start - 1) + displayedText.charAt(range.end);
        const isStray = spelling.length === 1 && term.kind !== "word" && hasKanji(neighbours);
        if (!isStray) ranges.push(range);
      }
    }
  }
  for (const { stem, start, end } of contentWords(toHalfWidth(displayedText))) {
    if (stems.has(stem)) ranges.push({ start, end });
  }
  return mergeRanges(ranges);
}
