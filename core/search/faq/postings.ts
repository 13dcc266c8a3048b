import { hasKanji } from "../letters";
import { gramKey, NO_GRAM } from "./grams";

/** The FAQs that hold a term, in order. Each number packs a FAQ's position and a count. */
export type Postings = readonly number[];

/** One part of every FAQ, such as its question, in all its languages. */
export interface Field {
  /** Normalised, by the FAQ's position. */
  texts: string[];
  /** Each FAQ's length over the mean, in the original language. */
  relativeLengths: number[];
  /** By `gramKey`. */
  grams: Map<number, number[]>;
  /** Latin words and numbers. */
  stems: Map<string, number[]>;
  /** Whole words in katakana, normalised. */
  loanwords: Map<string, number[]>;
}

/** The ways in which a FAQ may write one thing. */
export interface Forms {
  /** Normalised text, found anywhere. */
  spellings: string[];
  /** Whole English words. */
  stems: string[];
  /** A spelling of one kanji must end its word: 油 is then found in 食用油, but 土 not in 土曜. */
  wordEndsOnly?: boolean;
}

export const COUNT_BITS = 4;
/** Ranking gains nothing from counting further. */
export const MAX_COUNT = (1 << COUNT_BITS) - 1;

export const posting = (position: number, count: number): number =>
  (position << COUNT_BITS) | count;

const NONE: Postings = [];

/** The FAQs whose field has any of the forms. */
export function findForms(field: Field, { spellings, stems, wordEndsOnly }: Forms): Postings {
  const japanese = spellings.map((text) =>
    findText(field, text, wordEndsOnly && text.length === 1),
  );
  const english = stems.map((stem) => field.stems.get(stem) ?? NONE);
  // A translation repeats the original's words, which does not make them more its subject.
  return merge(sumOf(japanese), sumOf(english), Math.max);
}

export function containsText(field: Field, needle: string): boolean {
  const candidates = rarestGram(field, needle);
  return candidates
    ? candidates.some((entry) => field.texts[entry >> COUNT_BITS]!.includes(needle))
    : field.texts.some((text) => text.includes(needle));
}

function findText(field: Field, needle: string, mustEndWord = false): Postings {
  const candidates = rarestGram(field, needle);
  if (candidates && !mustEndWord && needle.length === 1) return candidates;
  const found: number[] = [];
  const total = candidates?.length ?? field.texts.length;
  for (let candidate = 0; candidate < total; candidate++) {
    const position = candidates ? candidates[candidate]! >> COUNT_BITS : candidate;
    const text = field.texts[position]!;
    // The needle occurs no more often than its gram, so the rest of the text is often spared.
    const most = candidates ? candidates[candidate]! & MAX_COUNT : MAX_COUNT;
    let count = 0;
    for (let end = 0; count < most;) {
      const start = text.indexOf(needle, end);
      if (start < 0) break;
      end = start + needle.length;
      if (!mustEndWord || !hasKanji(text.charAt(end))) count++;
    }
    if (count > 0) found.push(posting(position, count));
  }
  return found;
}

/** The shortest list that holds every FAQ with the needle, if any part of it is indexed. */
function rarestGram({ grams }: Field, needle: string): Postings | undefined {
  let rarest: Postings | undefined;
  for (let at = 0; at < needle.length; at++) {
    const key = gramKey(needle.charCodeAt(at - 1), needle.charCodeAt(at));
    if (key === NO_GRAM) continue;
    const list = grams.get(key) ?? NONE;
    if (!rarest || list.length < rarest.length) rarest = list;
  }
  return rarest;
}

const addCounts = (a: number, b: number): number => Math.min(a + (b & MAX_COUNT), a | MAX_COUNT);

const sumOf = (lists: Postings[]): Postings =>
  lists.reduce((sum, list) => merge(sum, list, addCounts), NONE);

function merge(
  first: Postings,
  second: Postings,
  join: (a: number, b: number) => number,
): Postings {
  if (first.length === 0) return second;
  if (second.length === 0) return first;
  const merged: number[] = [];
  let [inFirst, inSecond] = [0, 0];
  while (inFirst < first.length && inSecond < second.length) {
    const a = first[inFirst]!;
    const b = second[inSecond]!;
    if (a >> COUNT_BITS !== b >> COUNT_BITS) {
      merged.push(a < b ? first[inFirst++]! : second[inSecond++]!);
    } else {
      merged.push(join(a, b));
      inFirst++;
      inSecond++;
    }
  }
  return merged.concat(first.slice(inFirst), second.slice(inSecond));
}
