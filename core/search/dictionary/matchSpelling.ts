import { isAllKana } from "../letters";
import { partialCost, wholeWordCost } from "./costs";
import { spellingDistance } from "./distance";
import { type Findings, TIER } from "./findings";
import { innerKey, soundKey, START, withoutPunctuation } from "./fold";
import { sameWords, soundAlikes } from "./lookup";
import type { DictionaryIndex, DictionaryRank, Term } from "./types";

/** Makes the smallest difference in spelling outweigh any difference in role. */
const DISTANCE_COST = 40;
/** Fewer kana than these match only at the start of a word. */
const MIN_SUBSTRING = 2;
const MIN_COMPLETED_SUBSTRING = 4;
/** Shorter keys are shared by unrelated words: パン and 半. */
const MIN_LOOSE_PREFIX = 4;
const MIN_LOOSE_SUBSTRING = 5;
/** Puts part of a word that only sounds alike after every one that is spelt alike. */
const LOOSE_COST = 1e7;

/** Items whose name, alias or head word is the whole text, however it is spelt. */
export function matchWholeWord(
  index: DictionaryIndex,
  found: Findings,
  text: string,
  rank: DictionaryRank,
  tier: number,
): void {
  const bare = withoutPunctuation(text);
  const same = sameWords(index, bare);
  const add = (term: Term, distance: number): void => {
    const cost = distance * DISTANCE_COST + wholeWordCost(term, same);
    const itsTier = term.role === "compound" ? TIER.compoundEnd : tier;
    found.add(term, term.role === "translation" ? "translation" : rank, itsTier, cost, [term.text]);
  };
  for (const term of same) add(term, 0);
  for (const term of soundAlikes(index, bare)) {
    if (term.bare === bare) continue;
    // A short word in other voicing is another word once the city lists the one that was typed.
    const isShort = bare.length < MIN_LOOSE_PREFIX;
    const isDerived = term.role === "compound" || term.role === "variant";
    if (!isShort || (same.length === 0 && !isDerived)) add(term, spellingDistance(bare, term.bare));
  }
}

/** Items with a name or alias that begins with the text or holds it, however it is spelt. */
export function matchPartOfWord(
  index: DictionaryIndex,
  found: Findings,
  text: string,
  { isRomaji = false, isCompleted = false },
): void {
  const bare = withoutPunctuation(text);
  const key = soundKey(bare);
  if (!key) return;
  const prefixKey = START + key;
  const needles = [bare];
  const isPrefixOnly =
    isAllKana(bare) && bare.length < (isCompleted ? MIN_COMPLETED_SUBSTRING : MIN_SUBSTRING);
  for (const term of index.grams.candidates(isPrefixOnly ? prefixKey : innerKey(key))) {
    const at = term.bare.indexOf(bare);
    // A guessed reading is too unsure to match in the middle.
    const mayHold = !isPrefixOnly && term.role !== "variant";
    const isPrefix = at === 0 || (key.length >= MIN_LOOSE_PREFIX && term.key.startsWith(prefixKey));
    const isInside =
      mayHold && (at > 0 || (key.length >= MIN_LOOSE_SUBSTRING && term.key.includes(key)));
    if (!isPrefix && !isInside) continue;
    const rank = term.role === "translation" ? "translation" : "spelling";
    const cost = partialCost(term) + (at < 0 ? LOOSE_COST : 0);
    if (at < 0 && !(isRomaji && withoutVowels(term.bare).includes(withoutVowels(bare)))) {
      found.add(term, "related", TIER.soundsAlike, cost, needles);
      continue;
    }
    found.add(term, rank, isPrefix ? TIER.loosePrefix : TIER.looseSubstring, cost, needles);
  }
}

/** Enough to tell long vowels, which romaji often leaves out, from other differences. */
function withoutVowels(bare: string): string {
  return bare.replace(/[ーあいうえお]/g, "");
}
