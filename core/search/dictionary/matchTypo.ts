import { isOneEditApart, spellingDistance } from "./distance";
import { type Findings, ROLE_COST, TIER } from "./findings";
import { END, KANJI, soundKey, START, withoutPunctuation } from "./fold";
import type { DictionaryIndex } from "./types";

/** In anything shorter, one edit makes another word more often than a slip. */
const MIN_KANA_LENGTH = 3;
const MIN_MIXED_LENGTH = 6;
/** From this length, a typo is also forgiven on top of other spellings. */
const MIN_KEY_LENGTH = 5;
const ROLE_WEIGHT = 0.05;

/** Items one slip away from the text. Returns whether there were any. */
export function matchTypo(index: DictionaryIndex, found: Findings, text: string): boolean {
  const bare = withoutPunctuation(text);
  const isKana = !KANJI.test(bare) && !/[a-z\d]/.test(bare);
  if (bare.length < (isKana ? MIN_KANA_LENGTH : MIN_MIXED_LENGTH)) return false;
  const sound = soundKey(bare);
  const key = START + sound + END;
  let isFound = false;
  // One slip leaves at least one end of a word as it was.
  const spared = Math.max(1, Math.floor(sound.length / 2) - 1) + 1;
  for (const end of [key.slice(0, spared), key.slice(-spared)]) {
    for (const term of index.grams.candidates(end)) {
      const isNear =
        isOneEditApart(bare, term.bare) ||
        (sound.length >= MIN_KEY_LENGTH && isOneEditApart(key, term.key));
      if (!isNear) continue;
      const cost = spellingDistance(bare, term.bare) + ROLE_COST[term.role] * ROLE_WEIGHT;
      found.add(term, "typo", TIER.typo, cost, [term.text]);
      isFound = true;
    }
  }
  return isFound;
}
