import type { Faq } from "../../content/types";
import { HIRAGANA, isHiragana, KANJI, KATAKANA } from "../letters";
import { normalize } from "../normalize";
import { readRomaji } from "../romaji";
import type { FaqIndex } from "./buildIndex";
import { faqsWithAny, matchKeywords } from "./keywords";
import { findResembling } from "./resembling";
import { scoreFaqs } from "./score";
import { readTerms, type Term, textTerm } from "./terms";

export interface FaqHit {
  faq: Faq;
  /** What was looked for, shared by all the hits of a search. */
  terms: Term[];
}

interface FaqSearchOptions {
  /** The original, untranslated category. */
  category?: string;
}

/** No resident's question is longer. The rest of a pasted page would only cost time. */
const MAX_QUERY_LENGTH = 300;
const MAX_ANSWERS = 20;
/** The letters of a syllable that the keyboard has not yet turned into kana, as in でんｃ. */
const UNFINISHED_SYLLABLE = new RegExp(
  `([${KANJI}${HIRAGANA}${KATAKANA}ー])[b-df-hj-np-tv-z]{1,3}$`,
);
const SHORTEST_UNLISTED_ROMAJI_WORD = 3;

interface Matches {
  /** FAQs that contain the query. All of them are shown. */
  containing: number[];
  /** FAQs that resemble it. Only the best are shown. */
  resembling: number[];
  scores: Float64Array;
  terms: Term[];
}

/** The FAQs for a keyword or a whole question, best first. A blank query finds nothing. */
export function searchFaqs(
  index: FaqIndex,
  query: string,
  { category }: FaqSearchOptions = {},
): FaqHit[] {
  const text = query.trim().slice(0, MAX_QUERY_LENGTH).normalize("NFKC");
  const matches = matchAnySpelling(index, text);
  if (!matches) return [];
  const { faqs } = index;
  const { containing, resembling, scores, terms } = matches;
  const isWanted = (position: number): boolean =>
    category === undefined || faqs[position]!.category === category;
  const bestFirst = (a: number, b: number): number =>
    scores[b]! - scores[a]! || faqs[a]!.sortOrder - faqs[b]!.sortOrder || a - b;
  const answers = resembling.filter(isWanted).sort(bestFirst).slice(0, MAX_ANSWERS);
  return [...new Set([...containing.filter(isWanted), ...answers])]
    .sort(bestFirst)
    .map((position) => ({ faq: faqs[position]!, terms }));
}

function matchAnySpelling(index: FaqIndex, text: string): Matches | null {
  const asTyped = match(index, text);
  if (asTyped?.containing.length) return asTyped;
  const finished = text.replace(UNFINISHED_SYLLABLE, "$1");
  if (finished !== text) return match(index, finished) ?? asTyped;
  if (asTyped) return asTyped;
  for (const kana of readRomaji(text).finished) {
    // Many short English words can be read as romaji.
    if (kana.length < SHORTEST_UNLISTED_ROMAJI_WORD && !index.lexicon.japanese.get(kana)) continue;
    const asRomaji = match(index, kana);
    if (asRomaji) return asRomaji;
  }
  return null;
}

function match(index: FaqIndex, text: string): Matches | null {
  const whole = normalize(text);
  if (whole === "") return null;
  const phrase = textTerm("word", whole);
  const containing = [...faqsWithAny(index, [phrase])];
  const reading = readTerms(index, text);

  // Any hiragana word may look like grammar, so it is tried as a keyword first.
  if (!reading.hasGrammar || isHiragana(whole)) {
    const keywords = matchKeywords(index, text);
    if (keywords.positions.length + containing.length > 0) {
      const terms = /\s/.test(text) ? [phrase, ...keywords.terms] : keywords.terms;
      const { scores } = scoreFaqs(index, [...terms, ...reading.terms]);
      return { containing: [...containing, ...keywords.positions], resembling: [], scores, terms };
    }
  }

  const terms = containing.length > 0 ? [phrase, ...reading.terms] : reading.terms;
  const scored = scoreFaqs(index, terms);
  const resembling = findResembling(index, terms, scored);
  return resembling.length + containing.length > 0
    ? { containing, resembling, scores: scored.scores, terms }
    : null;
}
