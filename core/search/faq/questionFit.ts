import type { Work } from "../../work";
import { isKanjiKey } from "./grams";
import { COUNT_BITS, type Field, type Postings } from "./postings";
import type { Term } from "./terms";

const LISTS_PER_STEP = 100;

/** How specific each question is: the summed rarity of its kanji and English words. */
export function* weighQuestions(questions: Field): Work<Float64Array> {
  const weights = new Float64Array(questions.texts.length);
  let visited = 0;
  for (const lists of [questions.grams, questions.stems]) {
    for (const [key, list] of lists) {
      if (typeof key === "string" || isKanjiKey(key)) addRarity(weights, list);
      if (++visited % LISTS_PER_STEP === 0) yield;
    }
  }
  return weights;
}

/** The part of that weight which the query mentions, by the FAQ's position. */
export function weighMentions(questions: Field, terms: Term[]): Float64Array {
  const weights = new Float64Array(questions.texts.length);
  for (const letter of new Set(terms.flatMap(({ spellings }) => spellings).join(""))) {
    // Only kanji are indexed singly.
    addRarity(weights, questions.grams.get(letter.charCodeAt(0)) ?? []);
  }
  for (const stem of new Set(terms.flatMap(({ stems }) => stems))) {
    addRarity(weights, questions.stems.get(stem) ?? []);
  }
  return weights;
}

function addRarity(weights: Float64Array, list: Postings): void {
  const rarity = Math.log(weights.length / list.length);
  for (const entry of list) weights[entry >> COUNT_BITS]! += rarity;
}
