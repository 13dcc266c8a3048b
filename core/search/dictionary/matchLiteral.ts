import { type Findings, TIER } from "./findings";
import { innerKey, soundKey, withoutPunctuation } from "./fold";
import { sameWords, wholeWordCost } from "./lookup";
import type { DictionaryIndex, Term } from "./types";

/** More than any text's length, so that every name goes before every alias. */
const ALIAS_COST = 1e6;

/** Among partial matches, a name beats an alias and the shorter text comes first. */
export function partialCost(term: Term): number {
  // A reading counts as long as its name, or kanji names would lose to kana ones.
  return term.written.length + (term.alias === undefined ? 0 : ALIAS_COST);
}

/** Exact, prefix and substring matches over names, readings and aliases. */
export function matchLiteral(index: DictionaryIndex, found: Findings, typed: string): void {
  const needles = [typed];
  const exact: Term[] = [];
  for (const term of index.grams.candidates(innerKey(soundKey(withoutPunctuation(typed))))) {
    const at = term.text.indexOf(typed);
    if (at < 0 || (term.role !== "name" && term.role !== "reading" && term.role !== "alias"))
      continue;
    if (at > 0) found.add(term, "substring", TIER.substring, partialCost(term), needles);
    else if (term.text !== typed)
      found.add(term, "prefix", TIER.prefix, partialCost(term), needles);
    else exact.push(term);
  }
  const rivals = exact.length > 0 ? sameWords(index, typed) : [];
  for (const term of exact) {
    found.add(term, "exact", TIER.exact, wholeWordCost(term, rivals), needles);
  }
}
