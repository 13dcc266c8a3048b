import { normalize } from "../normalize";
import type { FaqIndex } from "./buildIndex";
import { contentWords } from "./english";
import { type Concept, getLexicon } from "./lexicon";
import { containsText } from "./postings";

export type TermKind = "kanji" | "kanjiPair" | "inflected" | "word" | "hiragana" | "synonyms";

/** Something to look for. A FAQ has it when it has any of its spellings or stems. */
export interface Term extends Concept {
  kind: TermKind;
}

export interface Reading {
  terms: Term[];
  /** Whether grammar joins the words, as it does in a question and not in a list of keywords. */
  isSentence: boolean;
}

const JAPANESE_RUN = /[ぁ-ゖァ-ヺー々㐀-鿿]+/g;
const SCRIPT_RUN = /([々㐀-鿿]+)|([ァ-ヺ][ァ-ヺー]*)|[ぁ-ゖ][ぁ-ゖー]*/g;
const HIRAGANA = /[ぁ-ゖ]/;
const KATAKANA = /[ァ-ヺ]/;
const PARTICLES = "のをはがにでともやへか";
const BLANK = " ";
/** Two kana in a row occur by chance, so a shorter piece of an unknown word proves nothing. */
const SHORTEST_PIECE = 3;

/** Splits a query, already in NFKC, into the terms that say what it is about. */
export function readTerms(index: FaqIndex, query: string): Reading {
  const terms = new Map<string, Term>();
  let isSentence = false;
  const add = (kind: TermKind, { spellings = [], stems = [] }: Partial<Concept>): void => {
    terms.set(`${spellings}/${stems}`, { kind, spellings, stems });
  };
  const addText = (kind: TermKind, text: string): void => add(kind, { spellings: [text] });

  const words = contentWords(query);
  for (const { stem } of words) {
    add("word", { stems: [stem] });
    const concept = getLexicon().english.get(stem);
    if (concept) add("synonyms", concept);
  }
  if ((query.match(/[a-z]+|\d+/gi)?.length ?? 0) > words.length) isSentence = true;

  for (const run of query.match(JAPANESE_RUN) ?? []) {
    const { concepts, kanaWords, rest, hasFiller } = takeKnownWords(run);
    for (const concept of concepts) add("synonyms", concept);
    for (const word of kanaWords) addText("word", word);
    isSentence ||= hasFiller;
    for (const { 0: text, 1: kanji, 2: katakana, index: start } of rest.matchAll(SCRIPT_RUN)) {
      if (kanji) {
        for (let at = 0; at < kanji.length; at++) {
          addText("kanji", kanji.charAt(at));
          if (at > 0) addText("kanjiPair", kanji.slice(at - 1, at + 1));
        }
        const next = run.charAt(start + kanji.length);
        if (HIRAGANA.test(next) && !PARTICLES.includes(next)) {
          addText("inflected", kanji.slice(-1) + next);
        }
      } else if (katakana) {
        for (const piece of knownPieces(index, normalize(katakana))) addText("word", piece);
      } else {
        const followsWord = start > 0;
        const startsWithParticle = followsWord && PARTICLES.includes(text.charAt(0));
        isSentence ||= startsWithParticle;
        if (followsWord && !startsWithParticle) continue;
        const word = text
          .slice(startsWithParticle ? 1 : 0)
          .replace(/(..)(?:を.*|[のはがにでともや])$/, "$1");
        if (word.length >= 2)
          for (const piece of knownPieces(index, word)) addText("hiragana", piece);
      }
    }
  }
  return { terms: [...terms.values()], isSentence };
}

/** Finds the lexicon's words, longest first, and blanks the fillers and the kana words. */
function takeKnownWords(run: string) {
  const { japanese, longestEntry } = getLexicon();
  const folded = normalize(run);
  const concepts: Concept[] = [];
  const kanaWords: string[] = [];
  let hasFiller = false;
  let rest = "";
  for (let at = 0; at < run.length;) {
    let length = Math.min(longestEntry, run.length - at);
    while (
      length > 0 &&
      !(
        japanese.has(folded.slice(at, at + length)) &&
        standsAlone(run, rest, at, length, japanese.get(folded.slice(at, at + length)))
      )
    )
      length--;
    const word = folded.slice(at, at + length);
    const concept = japanese.get(word);
    length ||= 1;
    const written = run.slice(at, at + length);
    const isKana = /^[ぁ-ゖー]+$/.test(written);
    if (concept) concepts.push(concept);
    if (concept && isKana && concept.spellings.includes(word)) kanaWords.push(word);
    hasFiller ||= concept === null;
    rest += concept === null || (concept && isKana) ? BLANK.repeat(length) : written;
    at += length;
  }
  return { concepts, kanaWords, rest, hasFiller };
}

function standsAlone(
  run: string,
  rest: string,
  at: number,
  length: number,
  concept: Concept | null | undefined,
): boolean {
  const written = run.slice(at, at + length);
  if (!concept) return !KATAKANA.test(written);
  const before = rest.charAt(at - 1);
  const after = run.charAt(at + length);
  if (length === 1) return !/[々㐀-鿿]/.test(before + after);
  if (length > 2 || /[㐀-鿿]/.test(written) || written === "ごみ" || written === "ゴミ")
    return true;
  if (KATAKANA.test(written)) return !/[ァ-ヺー]/.test(before + after);
  return [before, after].every((side) => !HIRAGANA.test(side) || (PARTICLES + "っ").includes(side));
}

/** A kana word as the longest pieces that some FAQ has, or whole when those make up too little. */
function knownPieces(index: FaqIndex, word: string): string[] {
  const isKnown = (piece: string): boolean =>
    index.fields.some((field) => containsText(field, piece));
  const pieces: string[] = [];
  let covered = 0;
  for (let start = 0; start + SHORTEST_PIECE <= word.length;) {
    let end = start + SHORTEST_PIECE - 1;
    while (end < word.length && isKnown(word.slice(start, end + 1))) end++;
    if (end - start < SHORTEST_PIECE) {
      start++;
      continue;
    }
    pieces.push(word.slice(start, end));
    covered += end - start;
    start = end;
  }
  return covered * 2 >= word.length ? pieces : [word];
}
