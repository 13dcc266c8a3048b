import { localize } from "../../content/localize";
import type { Faq } from "../../content/types";
import { LANGUAGES } from "../../language";
import type { Work } from "../../work";
import { KATAKANA } from "../letters";
import { normalize } from "../normalize";
import { contentWords } from "./english";
import { findGeneralFaqs } from "./generalFaqs";
import { gramKey, NO_GRAM } from "./grams";
import { type Lexicon, readLexicon } from "./lexicon";
import { type Field, MAX_COUNT, posting } from "./postings";
import { weighQuestions } from "./questionFit";

export const FIELD_NAMES = ["question", "keywords", "answer"] as const;
export type FieldName = (typeof FIELD_NAMES)[number];

/** What it takes to split a text into terms. */
export interface Vocabulary {
  fields: Record<FieldName, Field>;
  lexicon: Lexicon;
  /** Those of every field. */
  loanwords: Set<string>;
}

export interface FaqIndex extends Vocabulary {
  faqs: Faq[];
  /** See `weighQuestions`. */
  questionWeights: Float64Array;
  /** See `findGeneralFaqs`. */
  generalFaqs: Set<number>;
}

/** About a millisecond of work for an interpreter. */
const CHARACTERS_PER_STEP = 1000;
/** What visiting a FAQ costs, counted in characters. */
const FAQ_OVERHEAD = 20;
/** Long text is cut before a full stop, where no indexed word or pair can straddle the cut. */
const PASSAGE = /[^]{1,500}[^。.]*/g;
const LOANWORD = new RegExp(`[${KATAKANA}][${KATAKANA}ー]{2,}`, "g");

/** Indexes the questions, keywords and answers, in every language that the app shows. */
export function* buildFaqIndex(faqs: Faq[]): Work<FaqIndex> {
  const fields = {
    question: yield* buildField(faqs, "question"),
    keywords: yield* buildField(faqs, "keywords"),
    answer: yield* buildField(faqs, "answer"),
  };
  const loanwords = new Set(Object.values(fields).flatMap((field) => [...field.loanwords.keys()]));
  const vocabulary = { fields, loanwords, lexicon: yield* readLexicon() };
  return {
    ...vocabulary,
    faqs,
    questionWeights: yield* weighQuestions(fields.question),
    generalFaqs: yield* findGeneralFaqs(vocabulary, faqs),
  };
}

function* buildField(faqs: Faq[], name: FieldName): Work<Field> {
  const field: Field = {
    texts: [],
    relativeLengths: relativeLengths(faqs, name),
    grams: new Map(),
    stems: new Map(),
    loanwords: new Map(),
  };
  let sinceYield = 0;
  for (const [position, faq] of faqs.entries()) {
    const versions = [faq, ...LANGUAGES.map((language) => localize(faq, language))];
    const normalized: string[] = [];
    for (const text of new Set(versions.flatMap((version) => version[name] ?? ""))) {
      for (const passage of text.match(PASSAGE) ?? [""]) {
        normalized.push(addPassage(field, position, passage.normalize("NFKC")));
        sinceYield += passage.length + FAQ_OVERHEAD;
        if (sinceYield < CHARACTERS_PER_STEP) continue;
        sinceYield = 0;
        yield;
      }
      // No query holds white space once normalised, so none can match across two texts.
      normalized.push("\n");
    }
    field.texts.push(normalized.join(""));
  }
  return field;
}

function relativeLengths(faqs: Faq[], name: FieldName): number[] {
  const lengths = faqs.map((faq) => String(faq[name] ?? "").length);
  const mean = lengths.reduce((sum, length) => sum + length, 0) / lengths.filter(Boolean).length;
  // A FAQ with the field in a translation only counts as average.
  return lengths.map((length) => length / mean || 1);
}

/** Returns the passage, normalised. */
function addPassage({ grams, stems, loanwords }: Field, position: number, passage: string): string {
  const once = posting(position, 1);
  for (const { stem } of contentWords(passage)) count(stems, stem, once);
  for (const word of passage.match(LOANWORD) ?? []) count(loanwords, normalize(word), once);
  const text = normalize(passage);
  let previous = 0;
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    const key = gramKey(previous, code);
    if (key !== NO_GRAM) count(grams, key, once);
    previous = code;
  }
  return text;
}

function count<Key>(lists: Map<Key, number[]>, key: Key, once: number): void {
  const list = lists.get(key);
  if (list === undefined) {
    lists.set(key, [once]);
    return;
  }
  const last = list[list.length - 1]!;
  if (last < once) list.push(once);
  else if ((last & MAX_COUNT) < MAX_COUNT) list[list.length - 1] = last + 1;
}
