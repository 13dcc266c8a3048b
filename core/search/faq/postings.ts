/** The FAQs that hold a term, in order. Each number packs a FAQ's position and a count. */
export type Postings = readonly number[];

/** One part of every FAQ, such as its question, in all its languages. */
export interface Field {
  /** Normalised, by the FAQ's position. */
  texts: string[];
  lengths: Float32Array;
  meanLength: number;
  /** Single kanji by their code, and pairs of Japanese letters by `pairKey`. */
  grams: Map<number, number[]>;
  /** Latin words and numbers. */
  stems: Map<string, number[]>;
}

export const FIRST_KANA = 0x3041;
export const FIRST_KANJI = 0x3400;
export const LAST_KANJI = 0x9fff;

export const COUNT_BITS = 4;
/** Ranking gains nothing from counting further. */
export const MAX_COUNT = (1 << COUNT_BITS) - 1;

export const posting = (position: number, count: number): number =>
  (position << COUNT_BITS) | count;

export const pairKey = (first: number, second: number): number => (first << 16) | second;

const NONE: Postings = [];

/** The FAQs whose field contains `needle`, which is normalised and not empty. */
export function findText(field: Field, needle: string, limit = Infinity): Postings {
  const candidates = rarestGram(field, needle);
  if (candidates && isOneGram(needle)) return candidates;
  const found: number[] = [];
  const total = candidates?.length ?? field.texts.length;
  for (let at = 0; at < total && found.length < limit; at++) {
    const position = candidates ? candidates[at]! >> COUNT_BITS : at;
    const text = field.texts[position]!;
    let count = 0;
    for (let from = text.indexOf(needle); from >= 0 && count < MAX_COUNT; count++) {
      from = text.indexOf(needle, from + needle.length);
    }
    if (count > 0) found.push(posting(position, count));
  }
  return found;
}

export const containsText = (field: Field, needle: string): boolean =>
  findText(field, needle, 1).length > 0;

const isOneGram = (needle: string): boolean => /^[\u3041-\u9fff]{1,2}$/.test(needle);

function rarestGram({ grams }: Field, needle: string): Postings | undefined {
  let rarest: Postings | undefined;
  let previous = 0;
  for (let at = 0; at < needle.length; at++) {
    const code = needle.charCodeAt(at);
    const isLetter = code >= FIRST_KANA && code <= LAST_KANJI;
    if (isLetter && (previous !== 0 || code >= FIRST_KANJI)) {
      const list = grams.get(previous === 0 ? code : pairKey(previous, code)) ?? NONE;
      if (!rarest || list.length < rarest.length) rarest = list;
    }
    previous = isLetter ? code : 0;
  }
  return rarest;
}
