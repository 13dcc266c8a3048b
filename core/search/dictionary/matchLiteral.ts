import { type Findings, ROLE_COST, TIER } from "./findings";
import { innerKey, soundKey, withoutPunctuation } from "./fold";
import { OWN_TITLE_COST, sameWords, wholeWordCost } from "./lookup";
import type { DictionaryIndex, Term } from "./types";

/** Nothing longer is a head word. */
const MAX_WORD_LENGTH = 100;
/** More than any text's length, so that every name goes before every alias. */
const ALIAS_COST = 1e6;

/** Among partial matches, a name beats an alias and the shorter text comes first. */
export function partialCost(term: Term): number {
  // A reading counts as long as its name, or kanji names would lose to kana ones.
  return term.written.length + (term.alias === undefined ? 0 : ALIAS_COST);
}

/** Exact, head word, prefix and substring matches over names, readings and aliases. */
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
  if (typed.length > MAX_WORD_LENGTH && exact.length === 0) return;

  const same = sameWords(index, typed);
  for (const term of exact)
    found.add(term, "exact", TIER.exact, wholeWordCost(term, same), needles);
  const heads = same.filter(
    (term) => term.alias === undefined && term.role !== "translation" && term.role !== "variant",
  );
  // The end of a compound stands in only when the city does not list the thing itself.
  const isListed = exact.length > 0 || heads.some((term) => term.role !== "compound");
  for (const term of heads) {
    if (isListed && term.role === "compound") continue;
    const marks = [typed, term.text];
    if (term.role === "title" && term.text === typed)
      found.add(term, "exact", TIER.exact, OWN_TITLE_COST, marks);
    else found.add(term, "exact", TIER.headWord, ROLE_COST[term.role], marks);
  }
}
