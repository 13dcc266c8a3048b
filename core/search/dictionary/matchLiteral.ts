import { partialCost, wholeWordCost } from "./costs";
import { type Findings, TIER } from "./findings";
import { innerKey, soundKey, withoutPunctuation } from "./fold";
import { sameWords } from "./lookup";
import type { DictionaryIndex, Term } from "./types";

/** Exact, prefix and substring matches over names, readings and aliases. */
export function matchLiteral(index: DictionaryIndex, found: Findings, typed: string): void {
  const needles = [typed];
  const exact: Term[] = [];
  for (const term of index.grams.candidates(innerKey(soundKey(withoutPunctuation(typed))))) {
    const { role, text } = term;
    const at = role === "name" || role === "reading" || role === "alias" ? text.indexOf(typed) : -1;
    if (at < 0) continue;
    const rank = at === 0 ? "prefix" : "substring";
    if (text === typed) exact.push(term);
    else found.add(term, rank, TIER[rank], partialCost(term), needles);
  }
  const rivals = exact.length > 0 ? sameWords(index, typed) : [];
  for (const term of exact) {
    found.add(term, "exact", TIER.exact, wholeWordCost(term, rivals), needles);
  }
}
