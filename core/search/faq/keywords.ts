import { isHiragana } from "../letters";
import { normalize } from "../normalize";
import type { FaqIndex } from "./buildIndex";
import { stem } from "./english";
import type { Lexicon } from "./lexicon";
import { COUNT_BITS, findForms, type Forms } from "./postings";
import { type Term, textTerm } from "./terms";

const SHORTEST_READING_PREFIX = 2;

export interface KeywordMatches {
  /** The FAQs that have every keyword. */
  positions: number[];
  /** The forms in which they may have them. */
  terms: Term[];
}

/** The positions of the FAQs that have any of the forms, in any field. */
export function faqsWithAny(index: FaqIndex, alternatives: Forms[]): Set<number> {
  const positions = new Set<number>();
  for (const field of Object.values(index.fields)) {
    for (const forms of alternatives) {
      for (const entry of findForms(field, forms)) positions.add(entry >> COUNT_BITS);
    }
  }
  return positions;
}

/** Filters by the query's words: each as typed, inflected, or as one of its synonyms. */
export function matchKeywords(index: FaqIndex, query: string): KeywordMatches {
  const terms: Term[] = [];
  let positions: number[] | undefined;
  for (const keyword of new Set(query.split(/\s+/).map(normalize).filter(Boolean))) {
    const forms = formsOf(index.lexicon, keyword);
    const holders = faqsWithAny(index, forms);
    terms.push(...forms);
    positions = (positions ?? [...holders]).filter((position) => holders.has(position));
    if (positions.length === 0) break;
  }
  return { positions: positions ?? [], terms };
}

function formsOf(lexicon: Lexicon, keyword: string): Term[] {
  const typed = textTerm("word", keyword);
  if (/^[a-z]+$/.test(keyword)) typed.stems.push(stem(keyword));
  const synonyms = lexicon.japanese.get(keyword) ?? lexicon.english.get(typed.stems[0] ?? "");
  const groups = synonyms ? [synonyms] : completeReading(lexicon, keyword);
  return [typed, ...groups.map((forms): Term => ({ kind: "synonyms", ...forms }))];
}

/** A Japanese keyboard shows たいふ on the way to 台風, which no FAQ contains. */
function completeReading(lexicon: Lexicon, typed: string): Forms[] {
  if (typed.length < SHORTEST_READING_PREFIX || !isHiragana(typed)) return [];
  const groups = new Set<Forms>();
  for (const [word, synonyms] of lexicon.japanese) {
    if (synonyms && word.startsWith(typed)) groups.add(synonyms);
  }
  return [...groups];
}
