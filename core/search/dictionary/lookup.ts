import { END, isKanji, soundKey, START, withoutPunctuation } from "./fold";
import { ROLE_COST } from "./findings";
import { plainKana } from "../kana";
import { withCounterparts } from "./kinds";
import type { DictionaryIndex, Term } from "./types";

/** In a word this long, other voicing is the same word: だな in 本棚. In a short one it is not. */
const MIN_LENGTH_TO_IGNORE_VOICING = 4;

/** Every term, head words included, that sounds like the whole of a normalised text. */
export function soundAlikes(index: DictionaryIndex, text: string): Term[] {
  const sound = soundKey(withoutPunctuation(text));
  if (!sound) return [];
  const key = START + sound + END;
  const terms = index.grams.candidates(key).filter((term) => term.key === key);
  return terms.concat(index.heads.get(key) ?? []);
}

/** The terms that are this very word, whether they or it use kanji or kana: 傘 and かさ. */
export function sameWords(index: DictionaryIndex, text: string): Term[] {
  const bare = withoutPunctuation(text);
  const terms = soundAlikes(index, bare).filter((term) => term.bare === bare);
  const spellings = index.readings.spell(bare);
  for (const kana of spellings) {
    // 板 is ぱん only in a compound, and never パン.
    if (bare.length === 1 && kana !== spellings[0] && index.loanwords.has(kana)) continue;
    const isLong = kana.length >= MIN_LENGTH_TO_IGNORE_VOICING;
    for (const term of soundAlikes(index, kana)) {
      const readsAlike = isLong ? plainKana(term.bare) === plainKana(kana) : term.bare === kana;
      // 鎌 and 釜 are both かま.
      const isHomophone = hasOwnKanji(bare, term.written) && hasOwnKanji(term.written, bare);
      if (readsAlike && !isHomophone) terms.push(term);
    }
  }
  return withCounterparts(terms);
}

function hasOwnKanji(text: string, other: string): boolean {
  return text.split("").some((character) => isKanji(character) && !other.includes(character));
}

/**
 * The cost of one of several terms that all match a whole word. An item that lists the word as
 * an alias and also bears it in its name goes before one that is merely associated with it.
 */
export function wholeWordCost(term: Term, rivals: Term[]): number {
  let ownName = ROLE_COST.compound + 1;
  if (term.alias !== undefined) {
    for (const { entry, alias, role } of rivals) {
      if (entry === term.entry && alias === undefined) ownName = Math.min(ownName, ROLE_COST[role]);
    }
  }
  return ROLE_COST[term.role] + ownName / (ROLE_COST.compound + 2);
}

/**
 * The cost of a name without its brackets. It follows an alias that its item also bears in its
 * name, and beats any other: カセットコンロ is the stove, though its canister lists the word too.
 */
export const OWN_TITLE_COST =
  ROLE_COST.alias + (ROLE_COST.compound + 0.5) / (ROLE_COST.compound + 2);

/** The cost of a word that only aliases end in, which follows every word of a name. */
export const ALIAS_HEAD_COST = ROLE_COST.compound + 1;
