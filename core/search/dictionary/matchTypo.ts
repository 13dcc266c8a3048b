import { isAllKana } from "../letters";
import { ROLE_COST } from "./costs";
import { isOneEditApart, spellingDistance } from "./distance";
import { type Findings, TIER } from "./findings";
import { soundKey, wholeKey, withoutPunctuation } from "./fold";
import type { DictionaryIndex } from "./types";

/** In anything shorter, one edit makes another word more often than a slip. */
const MIN_KANA_LENGTH = 3;
const MIN_MIXED_LENGTH = 6;
/** From this length, a typo is also forgiven on top of other spellings. */
const MIN_KEY_LENGTH = 5;
/** In the shortest words a wrong character is not forgiven: マスク is no slip for マイク. */
const MAX_SHORT_DISTANCE = 0.9;
/** One slip, and a voicing mark or long vowel besides. */
const MAX_DISTANCE = 1.35;
const ROLE_WEIGHT = 0.05;

/** Items one slip away from the text. Returns whether there were any. */
export function matchTypo(index: DictionaryIndex, found: Findings, text: string): boolean {
  const bare = withoutPunctuation(text);
  const minLength = isAllKana(bare) ? MIN_KANA_LENGTH : MIN_MIXED_LENGTH;
  if (bare.length < minLength) return false;
  const maxDistance = bare.length === minLength ? MAX_SHORT_DISTANCE : MAX_DISTANCE;
  const sound = soundKey(bare);
  const key = wholeKey(bare);
  let isFound = false;
  // One slip leaves at least one end of a word as it was.
  const spared = Math.max(1, Math.floor(sound.length / 2) - 1) + 1;
  for (const end of [key.slice(0, spared), key.slice(-spared)]) {
    for (const term of index.grams.candidates(end)) {
      const isNear =
        isOneEditApart(bare, term.bare) ||
        (sound.length >= MIN_KEY_LENGTH && isOneEditApart(key, term.key));
      if (!isNear) continue;
      const distance = spellingDistance(bare, term.bare);
      if (distance > maxDistance) continue;
      const cost = distance + ROLE_COST[term.role] * ROLE_WEIGHT;
      found.add(term, "typo", TIER.typo, cost, [term.text]);
      isFound = true;
    }
  }
  return isFound;
}
