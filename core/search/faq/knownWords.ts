import { hasKanji, hasKatakana, isHiragana, isParticle } from "../letters";
import { normalize } from "../normalize";
import type { Vocabulary } from "./buildIndex";
import type { Forms } from "./postings";

export interface KnownWords {
  /** The lexicon's words in the run, normalised. */
  words: { text: string; synonyms: Forms }[];
  /** Words typed in hiragana that a FAQ may write in kana too. */
  kanaWords: string[];
  /** The run with spaces in place of its fillers and of the known words in hiragana. */
  rest: string;
  hasFiller: boolean;
}

const LONGEST_WORD = 14;
/** It follows kanji and verbs alike (生ごみ, 燃えるごみ), and occurs in no other word. */
const ALWAYS_A_WORD = "ごみ";
/** Grammar can spell a shorter loanword by chance: しないと holds ナイト. */
const SHORTEST_SAFE_LOANWORD = 4;

/** Finds the known words and the fillers in an unbroken run of Japanese, longest first. */
export function takeKnownWords({ lexicon, loanwords }: Vocabulary, run: string): KnownWords {
  const folded = normalize(run);
  const found: KnownWords = { words: [], kanaWords: [], rest: "", hasFiller: false };

  /** What stands for `run.slice(start, end)` in `rest`, if it is known. */
  const take = (start: number, end: number): string | undefined => {
    const text = folded.slice(start, end);
    const synonyms = lexicon.japanese.get(text);
    if (synonyms === undefined && !loanwords.has(text)) return undefined;
    const written = run.slice(start, end);
    const blank = " ".repeat(written.length);
    const next = run.charAt(end);
    if (synonyms === null) {
      if (hasKatakana(written)) return undefined;
      found.hasFiller = true;
      return blank;
    }
    if (synonyms === undefined) {
      const isSafe = text.length >= SHORTEST_SAFE_LOANWORD || isBetweenParticles(found.rest, next);
      if (!isHiragana(written) || !isSafe) return undefined;
      found.kanaWords.push(text);
      return blank;
    }
    if (text !== ALWAYS_A_WORD && !standsAlone(found.rest, written, next)) return undefined;
    found.words.push({ text, synonyms });
    if (!isHiragana(written)) return written;
    if (synonyms.spellings.includes(text)) found.kanaWords.push(text);
    return blank;
  };

  while (found.rest.length < run.length) {
    const start = found.rest.length;
    let taken: string | undefined;
    for (let end = Math.min(run.length, start + LONGEST_WORD); end > start && !taken; end--) {
      taken = take(start, end);
    }
    found.rest += taken ?? run.charAt(start);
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
  return isBetweenParticles(before, next);
}

function isBetweenParticles(before: string, next: string): boolean {
  const isEdge = (letter: string): boolean => !isHiragana(letter) || isParticle(letter);
  return isEdge(before.slice(-1)) && (isEdge(next) || next === "っ");
}
