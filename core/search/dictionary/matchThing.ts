import { ALIAS_HEAD_COST, OWN_TITLE_COST, ROLE_COST, SYNONYM_COST } from "./costs";
import { type Findings, TIER } from "./findings";
import { withoutPunctuation } from "./fold";
import { isEnding, MAX_TITLE_LENGTH } from "./headWords";
import { aliasHeads, countKinds, ownEnding, SURE_KINDS } from "./kinds";
import { sameWords } from "./lookup";
import type { DictionaryIndex, Term } from "./types";

/**
 * Lifts the thing itself above the prefix matches, which are mostly its accessories: a cover for
 * ペットボトル, a shelf for 本. Call it after the literal search, whose exact matches stay first.
 */
export function matchThing(index: DictionaryIndex, found: Findings, typed: string): void {
  if (typed.length > MAX_TITLE_LENGTH) return;
  const word = withoutPunctuation(typed);
  const same = sameWords(index, word).filter(isOwnWord);
  const isNamed = found.hasThing || same.some(({ role }) => !isEnding(role));
  // The end of a compound may be another thing, so it stands in only for want of better.
  const trustsCompounds = !isNamed && same.every(({ role }) => role === "compound");
  const lift = (term: Term, cost: number): void =>
    found.add(term, "exact", TIER.headWord, cost, [typed, term.text]);

  for (const term of same) {
    if (term.role === "title" && term.text === typed) {
      found.add(term, "exact", TIER.exact, OWN_TITLE_COST, [typed]);
    } else if (term.alias !== undefined) {
      lift(term, ROLE_COST.variant);
    } else if (term.role !== "compound" || trustsCompounds || countKinds(term) >= SURE_KINDS) {
      lift(term, ROLE_COST[term.role]);
    }
  }
  if (isNamed) return;

  for (const synonym of index.synonyms.get(word) ?? []) {
    for (const term of sameWords(index, synonym)) {
      const isCalledSo = term.role === "alias" ? term.bare === synonym : isOwnWord(term);
      if (!isCalledSo || isEnding(term.role)) continue;
      found.add(term, "synonym", TIER.headWord, SYNONYM_COST, [term.text]);
    }
  }
  for (const term of aliasHeads(index, word)) lift(term, ALIAS_HEAD_COST);
}

/** Whether a term comes from its item's name, or is an alias that ends as that name does. */
function isOwnWord(term: Term): boolean {
  if (term.role === "translation") return false;
  return term.alias === undefined ? term.role !== "variant" : ownEnding(term) !== undefined;
}
