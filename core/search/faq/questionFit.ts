import type { Work } from "../../work";
import { isKanjiKey } from "./grams";
import { COUNT_BITS, type Field, type Postings } from "./postings";
import type { Term } from "./terms";

const LISTS_PER_STEP = 100;

/** How specific each question is: the summed rarity of its kanji, loanwords and English words. */
export function* weighQuestions(questions: Field): Work<Float64Array> {
  const weights = new Float64Array(questions.texts.length);
  let visited = 0;
  for (const lists of [questions.grams, questions.loanwords, questions.stems]) {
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
  const spellings = terms.flatMap((term) => term.spellings);
  const lists = [
    ...[...spellings.join("")].map((letter) => questions.grams.get(letter.charCodeAt(0))),
    ...spellings.map((spelling) => questions.loanwords.get(spelling)),
    ...terms.flatMap(({ stems }) => stems.map((stem) => questions.stems.get(stem))),
  ];
  for (const list of new Set(lists)) if (list) addRarity(weights, list);
  return weights;
}

function addRarity(weights: Float64Array, list: Postings): void {
  const rarity = Math.log(weights.length / list.length);
  for (const entry of list) weights[entry >> COUNT_BITS]! += rarity;
}
