import { normalize } from "../normalize";
import { hasKanji, hasKatakana, isHiragana, isParticle } from "./letters";
import type { Lexicon } from "./lexicon";
import type { Forms } from "./postings";

export interface KnownWords {
  /** The lexicon's words in the run, normalised. */
  words: { text: string; synonyms: Forms }[];
  /** The run with spaces in place of its fillers and of the known words in hiragana. */
  rest: string;
  hasFiller: boolean;
}

/** It follows kanji and verbs alike (生ごみ, 燃えるごみ), and occurs in no other word. */
const ALWAYS_A_WORD = "ごみ";

/** Finds the lexicon's words and fillers in an unbroken run of Japanese, longest first. */
export function takeKnownWords({ japanese, longestEntry }: Lexicon, run: string): KnownWords {
  const folded = normalize(run);
  const found: KnownWords = { words: [], rest: "", hasFiller: false };
  while (found.rest.length < run.length) {
    const start = found.rest.length;
    let taken = run.charAt(start);
    for (let end = Math.min(run.length, start + longestEntry); end > start; end--) {
      const text = folded.slice(start, end);
      const synonyms = japanese.get(text);
      if (synonyms === undefined) continue;
      const written = run.slice(start, end);
      const isWord = synonyms
        ? text === ALWAYS_A_WORD || standsAlone(found.rest, written, run.charAt(end))
        : !hasKatakana(written);
      if (!isWord) continue;
      if (synonyms) found.words.push({ text, synonyms });
      else found.hasFiller = true;
      taken = !synonyms || isHiragana(written) ? " ".repeat(written.length) : written;
      break;
    }
    found.rest += taken;
  }
  return found;
}

/** A short entry may be a chance part of another word, as かさ is of かさばる. */
function standsAlone(before: string, written: string, next: string): boolean {
  const previous = before.slice(-1);
  if (hasKanji(written)) {
    // One kanji is a word by itself, or as the head of a longer compound such as 野良猫.
    const closesPair = hasKanji(previous) && !hasKanji(before.slice(-2, -1));
    return written.length > 1 || !(hasKanji(next) || closesPair);
  }
  if (written.length > 2) return true;
  if (hasKatakana(written)) return !hasKatakana(previous + next) && next !== "ー";
  return [previous, next].every((side) => !isHiragana(side) || isParticle(side) || side === "っ");
}
