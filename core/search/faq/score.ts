import { type FaqIndex, FIELD_NAMES, type FieldName } from "./buildIndex";
import { COUNT_BITS, findForms, MAX_COUNT, type Postings } from "./postings";
import { weighMentions } from "./questionFit";
import type { Term, TermKind } from "./terms";

const TERM_WEIGHTS: Record<TermKind, number> = {
  word: 2,
  synonyms: 1.2,
  kanji: 1.2,
  piece: 0.4,
  hint: 0.6,
};
/** A word that is also scored through its synonyms would otherwise count twice. */
const ECHO_WEIGHT = 0.5;
/** `lengthPenalty` is BM25's b. A short question with the word is more about it than a long one. */
const FIELD_SETTINGS: Record<FieldName, { weight: number; lengthPenalty: number }> = {
  question: { weight: 0.7, lengthPenalty: 1 },
  keywords: { weight: 0.7, lengthPenalty: 0.3 },
  answer: { weight: 1, lengthPenalty: 0.65 },
};
/** BM25's k1. */
const SATURATION = 1.2;
/** Above 1, one rare word outweighs several common ones. */
const RARITY_EXPONENT = 1.25;
/** Imagined FAQs that use a term once, so that a rare term's repetition is not overrated. */
const REPETITION_PRIOR = 3;
const MAX_REPETITION = 2.5;
/** Favours the general FAQ over one about a special case that the resident did not mention. */
const QUESTION_FIT_BONUS = 0.75;

export interface Scores {
  /** By the FAQ's position. */
  scores: Float64Array;
  /** The share of the query's weight that each FAQ has, from 0 to 1. */
  coverage: Float64Array;
  /** That weight itself, where 1 is a term of weight 1 that no other FAQ has. */
  evidence: Float64Array;
  /** For each term, the positions of the FAQs that have it. */
  holders: number[][];
}

/** BM25 for each field, summed, and then scaled by how much of the query the FAQ covers. */
export function scoreFaqs(index: FaqIndex, terms: Term[]): Scores {
  const total = index.faqs.length;
  const scores = new Float64Array(total);
  const evidence = new Float64Array(total);
  let queryWeight = 0;

  const holders = terms.map((term) => {
    const lists = FIELD_NAMES.map((name) => findForms(index.fields[name], term));
    const { positions, occurrences } = tally(lists, total);
    const weight = weighTerm(term, occurrences, positions.length);
    FIELD_NAMES.forEach((name, at) => addBm25(scores, index, name, lists[at]!, weight));
    const share = (weight * rarity(positions.length, total)) / rarity(1, total);
    queryWeight += share;
    for (let at = 0; at < positions.length; at++) evidence[positions[at]!]! += share;
    return positions;
  });

  const coverage = new Float64Array(total);
  const mentioned = weighMentions(index.fields.question, terms);
  for (let position = 0; position < total; position++) {
    if (scores[position] === 0) continue;
    coverage[position] = evidence[position]! / queryWeight;
    const fit = mentioned[position]! / (index.questionWeights[position] || 1);
    scores[position]! *= Math.sqrt(coverage[position]!) * (1 + QUESTION_FIT_BONUS * fit);
  }
  return { scores, coverage, evidence, holders };
}

const rarity = (holders: number, total: number): number =>
  Math.log(1 + (total - holders + 0.5) / (holders + 0.5)) ** RARITY_EXPONENT;

function tally(lists: Postings[], total: number): { positions: number[]; occurrences: number } {
  const isSeen = new Uint8Array(total);
  const positions: number[] = [];
  let occurrences = 0;
  for (const list of lists) {
    for (let at = 0; at < list.length; at++) {
      const position = list[at]! >> COUNT_BITS;
      occurrences += list[at]! & MAX_COUNT;
      if (!isSeen[position]) positions.push(position);
      isSeen[position] = 1;
    }
  }
  return { positions, occurrences };
}

function weighTerm(
  { kind, isEchoed, count = 1 }: Term,
  occurrences: number,
  holders: number,
): number {
  // A FAQ repeats the word that it is about, and uses other words in passing. So does a resident.
  const repetition = (occurrences + REPETITION_PRIOR) / (holders + REPETITION_PRIOR);
  const emphasis = Math.min(repetition, MAX_REPETITION) * Math.sqrt(count);
  return TERM_WEIGHTS[kind] * (isEchoed ? ECHO_WEIGHT : 1) * emphasis;
}

function addBm25(
  scores: Float64Array,
  index: FaqIndex,
  name: FieldName,
  list: Postings,
  termWeight: number,
): void {
  const { relativeLengths } = index.fields[name];
  const { weight, lengthPenalty } = FIELD_SETTINGS[name];
  const most = termWeight * weight * rarity(list.length, scores.length);
  for (let at = 0; at < list.length; at++) {
    const position = list[at]! >> COUNT_BITS;
    const count = list[at]! & MAX_COUNT;
    const length = 1 - lengthPenalty + lengthPenalty * relativeLengths[position]!;
    scores[position]! += (most * count) / (count + SATURATION * length);
  }
}
