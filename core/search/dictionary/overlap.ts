import { plainKana } from "../kana";
import { hasKanji, isKanji, NEVER_FIRST } from "../letters";
import type { DictionaryIndex, Term } from "./types";

/** How much a character says about what the thing is. A kanji adds its rarity. */
const WEIGHT = { kanji: 0.3, kana: 0.5, longVowel: 0.25, particle: 0.1, towardsEnd: 0.3 };
/** How far a shared stretch counts. */
const CREDIT = {
  word: 1,
  /** Kana that are no known word, and may be shared by chance. */
  fragment: 0.85,
  twoKana: 0.5,
  /** Multiplies the others. */
  otherVoicing: 0.75,
  reading: 0.8,
  synonym: 0.7,
};
/** Japanese ends a compound with the thing itself, so a shared end counts most. */
const BONUS = { sameEnd: 0.2, sameStart: 0.03, wholeName: 0.1 };
/** Accounting for the query matters more than accounting for the name. */
const QUERY_EXPONENT = 0.65;
/** What a thing is for says less than what it is: 応接用 in 応接用ソファ. */
const PURPOSE_WEIGHT = 0.5;
const WHOLE_SHARE = 0.9;
/** Kana from this length on are a word, whether or not it is a known one. */
const SURE_WORD_LENGTH = 5;
const PARTICLES = "の用製";

/** A word that may take the place of a stretch of the query. */
export interface StandIn {
  start: number;
  end: number;
  text: string;
  isReading: boolean;
}

/** A query, prepared for comparing with many terms. */
export interface Probe {
  text: string;
  plain: string;
  weights: number[];
  standIns: StandIn[];
}

/** A stretch of the query that is also at `at` in a term. */
interface Shared {
  start: number;
  end: number;
  at: number;
  length: number;
  credit: number;
}

export function makeProbe(index: DictionaryIndex, text: string, standIns: StandIn[]): Probe {
  const purposeEnd = text.slice(0, -2).lastIndexOf("用");
  const weights = weigh(index, text).map((weight, at) =>
    at < purposeEnd ? weight * PURPOSE_WEIGHT : weight,
  );
  return { text, plain: plainKana(text), weights, standIns };
}

/** How alike a query and a term are, from 0 to a little over 1, and the words that they share. */
export function overlap(
  index: DictionaryIndex,
  probe: Probe,
  term: Term,
): { score: number; needles: string[] } {
  const { text } = probe;
  const { bare } = term;
  const shared = sharedStretches(index, probe, term);
  shared.push(...sharedStandIns(probe, term, shared));
  if (!shared.some(({ credit }) => credit > CREDIT.twoKana)) return { score: 0, needles: [] };

  const ofQuery = new Array<number>(text.length).fill(0);
  const ofTerm = new Array<number>(bare.length).fill(0);
  let bonus = 0;
  // From the least credit up, so that each character keeps its most.
  for (const { start, end, at, length, credit } of shared.sort((a, b) => a.credit - b.credit)) {
    ofQuery.fill(credit, start, end);
    ofTerm.fill(credit, at, isEnd(bare, at + length) ? bare.length : at + length);
    if (isEnd(text, end) && isEnd(bare, at + length))
      bonus = Math.max(bonus, credit * BONUS.sameEnd);
    if (start === 0 && at === 0) bonus = Math.max(bonus, credit * BONUS.sameStart);
  }
  const queryShare = weightedMean(ofQuery, probe.weights);
  const termShare = weightedMean(ofTerm, weigh(index, bare));
  if (termShare > WHOLE_SHARE) bonus += BONUS.wholeName;
  return {
    score: queryShare ** QUERY_EXPONENT * termShare ** (1 - QUERY_EXPONENT) * (1 + bonus),
    needles: shared.map(({ at, length }) => bare.slice(at, at + length)),
  };
}

function sharedStretches(
  { loanwords }: DictionaryIndex,
  { text, plain }: Probe,
  term: Term,
): Shared[] {
  const other = plainKana(term.bare);
  const shared: Shared[] = [];
  for (let start = 0; start < text.length; start++) {
    if (NEVER_FIRST.includes(text.charAt(start))) continue;
    let end = start;
    while (end < text.length && other.includes(plain.slice(start, end + 1))) end++;
    const length = end - start;
    if (length === 0 || (length === 1 && !isKanji(text.charAt(start)))) continue;
    const at = other.lastIndexOf(plain.slice(start, end));
    const theirs = term.bare.slice(at, at + length);
    // Two kana are the whole reading of too many kanji: カメラ has no 甕 in it.
    const isWholeTerm = length === other.length && (length > 2 || term.written === term.text);
    const isWord =
      isWholeTerm ||
      length >= SURE_WORD_LENGTH ||
      hasKanji(theirs) ||
      (length > 2 && loanwords.has(theirs));
    const credit = isWord ? CREDIT.word : length > 2 ? CREDIT.fragment : CREDIT.twoKana;
    const voicing = theirs === text.slice(start, end) ? 1 : CREDIT.otherVoicing;
    shared.push({ start, end, at, length, credit: credit * voicing });
    start = end - 1;
  }
  return shared;
}

/** The stand-ins that the term has where it does not share the query's own words. */
function sharedStandIns(
  { standIns }: Probe,
  { bare, text, written }: Term,
  own: Shared[],
): Shared[] {
  const shared: Shared[] = [];
  for (const { start, end, text: word, isReading } of standIns) {
    const at = bare.lastIndexOf(word);
    const { length } = word;
    if (at < 0 || (written !== text && length < SURE_WORD_LENGTH)) continue;
    const isTaken = own.some(
      (other) =>
        (other.start <= start && other.end >= end) ||
        (other.at <= at && other.at + other.length >= at + length),
    );
    if (!isTaken)
      shared.push({ start, end, at, length, credit: isReading ? CREDIT.reading : CREDIT.synonym });
  }
  return shared;
}

function weigh({ grams }: DictionaryIndex, text: string): number[] {
  return text.split("").map((character, at) => {
    if (PARTICLES.includes(character)) return WEIGHT.particle;
    const kana = character === "ー" ? WEIGHT.longVowel : WEIGHT.kana;
    const weight = isKanji(character) ? WEIGHT.kanji + grams.rarity(character) : kana;
    return weight * (1 + (WEIGHT.towardsEnd * at) / text.length);
  });
}

function isEnd(text: string, at: number): boolean {
  return at === text.length || (at === text.length - 1 && text[at] === "ー");
}

function weightedMean(values: number[], weights: number[]): number {
  let total = 0;
  let sum = 0;
  weights.forEach((weight, at) => {
    total += weight;
    sum += weight * (values[at] ?? 0);
  });
  return sum / total;
}
