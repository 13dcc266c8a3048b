import { plainKana } from "../kana";
import { isKanji } from "../letters";
import { END, START, wholeKey, withoutPunctuation } from "./fold";
import { withCounterparts } from "./kinds";
import type { DictionaryIndex, Term } from "./types";

/** In a word this long, other voicing is the same word: だな in 本棚. In a short one it is not. */
const MIN_LENGTH_TO_IGNORE_VOICING = 4;

/** Every term, head words included, that sounds like the whole of a normalised text. */
export function soundAlikes(index: DictionaryIndex, text: string): Term[] {
  const key = wholeKey(withoutPunctuation(text));
  if (key === START + END) return [];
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
