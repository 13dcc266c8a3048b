import { type FaqIndex, FIELD_NAMES, type FieldName } from "./buildIndex";
import { COUNT_BITS, findForms, MAX_COUNT } from "./postings";
import { weighMentions } from "./questionFit";
import type { Term, TermKind } from "./terms";

const TERM_WEIGHTS: Record<TermKind, number> = { word: 2, synonyms: 1.2, piece: 0.4, hint: 0.4 };
/** A word that is also scored through its synonyms would otherwise count twice. */
const ECHO_WEIGHT = 0.5;
/** `lengthPenalty` is BM25's b. A short question with the word is more about it than a long one. */
const FIELD_SETTINGS: Record<FieldName, { weight: number; lengthPenalty: number }> = {
  question: { weight: 0.8, lengthPenalty: 1 },
  keywords: { weight: 0.8, lengthPenalty: 0.3 },
  answer: { weight: 1, lengthPenalty: 0.75 },
};
/** BM25's k1. */
const SATURATION = 1.2;
/** Above 1, one rare word outweighs several common ones. */
const RARITY_EXPONENT = 1.25;
/** Imagined FAQs that use a term once, so that a rare term's repetition is not overrated. */
const REPETITION_PRIOR = 3;
const MAX_REPETITION = 2.5;
/** Favours the general FAQ over one about a special case that the resident did not mention. */
const QUESTION_FIT_BONUS = 0.5;

/** Each list is by the FAQ's position. */
export interface Scores {
  scores: Float64Array;
  /** The share of the query's weight that the FAQ has, from 0 to 1. */
  coverage: Float64Array;
  /** That weight itself, where 1 is a term of weight 1 that no other FAQ has. */
  evidence: Float64Array;
  /** 1 where the FAQ has more than hints. */
  hasWord: Uint8Array;
}

/** BM25 for each field, summed, and then scaled by how much of the query the FAQ covers. */
export function scoreFaqs(index: FaqIndex, terms: Term[]): Scores {
  const total = index.faqs.length;
  const rarity = (holders: number): number =>
    Math.log(1 + (total - holders + 0.5) / (holders + 0.5)) ** RARITY_EXPONENT;
  const scores = new Float64Array(total);
  const coverage = new Float64Array(total);
  const evidence = new Float64Array(total);
  const hasWord = new Uint8Array(total);
  const lastTermSeen = new Int32Array(total).fill(-1);
  let queryWeight = 0;

  terms.forEach((term, termNumber) => {
    const lists = FIELD_NAMES.map((name) => findForms(index.fields[name], term));
    const holders: number[] = [];
    let occurrences = 0;
    for (const list of lists) {
      for (let at = 0; at < list.length; at++) {
        const position = list[at]! >> COUNT_BITS;
        occurrences += list[at]! & MAX_COUNT;
        if (lastTermSeen[position] === termNumber) continue;
        lastTermSeen[position] = termNumber;
        holders.push(position);
      }
    }
    // A FAQ repeats the word that it is about, and uses other words in passing.
    const repetition = (occurrences + REPETITION_PRIOR) / (holders.length + REPETITION_PRIOR);
    const weight =
      TERM_WEIGHTS[term.kind] *
      (term.isEchoed ? ECHO_WEIGHT : 1) *
      Math.min(repetition, MAX_REPETITION);

    FIELD_NAMES.forEach((name, fieldNumber) => {
      const list = lists[fieldNumber]!;
      const { relativeLengths } = index.fields[name];
      const { weight: fieldWeight, lengthPenalty } = FIELD_SETTINGS[name];
      const most = weight * fieldWeight * rarity(list.length);
      for (let at = 0; at < list.length; at++) {
        const position = list[at]! >> COUNT_BITS;
        const count = list[at]! & MAX_COUNT;
        const length = 1 - lengthPenalty + lengthPenalty * relativeLengths[position]!;
        scores[position]! += (most * count) / (count + SATURATION * length);
      }
    });

    const share = (weight * rarity(holders.length)) / rarity(1);
    const isWord = term.kind !== "hint";
    queryWeight += share;
    for (let at = 0; at < holders.length; at++) {
      evidence[holders[at]!]! += share;
      if (isWord) hasWord[holders[at]!] = 1;
    }
  });

  const mentioned = weighMentions(index.fields.question, terms);
  for (let position = 0; position < total; position++) {
    if (scores[position] === 0) continue;
    coverage[position] = evidence[position]! / queryWeight;
    const fit = Math.min(1, mentioned[position]! / (index.questionWeights[position] || 1));
    scores[position]! *= Math.sqrt(coverage[position]!) * (1 + QUESTION_FIT_BONUS * fit);
  }
  return { scores, coverage, evidence, hasWord };
}
