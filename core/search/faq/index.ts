import type { Faq } from "../../content/types";
import { findRanges } from "../findRanges";
import type { TextRange } from "../textRange";
import type { FaqIndex } from "./buildIndex";
import { rank } from "./rank";
import { readTerms } from "./terms";

export { buildFaqIndex, type FaqIndex } from "./buildIndex";

export interface FaqHit {
  faq: Faq;
  needles: string[];
}

export function searchFaqs(
  index: FaqIndex,
  query: string,
  options: { category?: string } = {},
): FaqHit[] {
  const { terms } = readTerms(index, query.slice(0, 300).normalize("NFKC"));
  const scores = rank(index, terms);
  const needles = terms
    .filter(({ kind }) => kind !== "kanji")
    .flatMap(({ spellings, stems }) => [...spellings, ...stems]);
  return index.faqs
    .map((faq, position) => ({ faq, score: scores[position]! }))
    .filter(({ faq, score }) => score > 0 && faq.category === (options.category ?? faq.category))
    .sort((a, b) => b.score - a.score)
    .map(({ faq }) => ({ faq, needles }));
}

export function faqHighlightRanges(hit: FaqHit, displayedText: string): TextRange[] {
  return findRanges(displayedText, hit.needles);
}
