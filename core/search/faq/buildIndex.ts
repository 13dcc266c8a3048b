import { localize } from "../../content/localize";
import type { Faq } from "../../content/types";
import type { Language } from "../../language";
import { toHalfWidth } from "../../text/width";
import type { Work } from "../../work";
import { normalize } from "../normalize";
import { contentWords } from "./english";
import { FIRST_KANA, FIRST_KANJI, LAST_KANJI, MAX_COUNT, pairKey, posting } from "./postings";
import type { Field } from "./postings";

export interface FaqIndex {
  faqs: Faq[];
  /** Question, keywords and answer, in that order. */
  fields: Field[];
}

const FIELD_TEXTS: ((faq: Faq) => string)[] = [
  (faq) => faq.question,
  (faq) => faq.keywords?.join("、") ?? "",
  (faq) => faq.answer,
];
/** About a millisecond of work for an interpreter. */
const CHARACTERS_PER_STEP = 1000;

export function* buildFaqIndex(faqs: Faq[]): Work<FaqIndex> {
  const fields: Field[] = [];
  for (const textOf of FIELD_TEXTS) fields.push(yield* buildField(faqs, textOf));
  return { faqs, fields };
}

function* buildField(faqs: Faq[], textOf: (faq: Faq) => string): Work<Field> {
  const field: Field = {
    texts: [],
    lengths: new Float32Array(faqs.length),
    meanLength: 0,
    grams: new Map(),
    stems: new Map(),
  };
  let sinceYield = 0;
  let totalLength = 0;
  let filled = 0;
  for (const [position, faq] of faqs.entries()) {
    const languages = Object.keys(faq.translations ?? {}) as Language[];
    const versions = new Set([faq, ...languages.map((to) => localize(faq, to))].map(textOf));
    const normalized: string[] = [];
    for (const version of versions) {
      const text = normalize(version);
      normalized.push(text);
      addGrams(field, position, text);
      for (const word of contentWords(toHalfWidth(version))) {
        count(field.stems, word.stem, position);
      }
      sinceYield += text.length + 20;
      if (sinceYield >= CHARACTERS_PER_STEP) {
        sinceYield = 0;
        yield;
      }
    }
    field.texts.push(normalized.join("\n"));
    const length = normalized[0]?.length ?? 0;
    field.lengths[position] = length;
    totalLength += length;
    if (length > 0) filled++;
  }
  field.meanLength = totalLength / filled || 1;
  return field;
}

function addGrams({ grams }: Field, position: number, text: string): void {
  let previous = 0;
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    if (code < FIRST_KANA || code > LAST_KANJI) {
      previous = 0;
      continue;
    }
    if (code >= FIRST_KANJI) count(grams, code, position);
    if (previous !== 0) count(grams, pairKey(previous, code), position);
    previous = code;
  }
}

function count<Key>(lists: Map<Key, number[]>, key: Key, position: number): void {
  const list = lists.get(key);
  const first = posting(position, 1);
  if (list === undefined) {
    lists.set(key, [first]);
    return;
  }
  const last = list[list.length - 1]!;
  if (last < first) list.push(first);
  else if ((last & MAX_COUNT) < MAX_COUNT) list[list.length - 1] = last + 1;
}
