import { localize } from "../../content/localize";
import type { Faq } from "../../content/types";
import { LANGUAGES } from "../../language";
import type { Work } from "../../work";
import { normalize } from "../normalize";
import { contentWords } from "./english";
import { gramKey, NO_GRAM } from "./grams";
import { KATAKANA } from "./letters";
import { type Lexicon, readLexicon } from "./lexicon";
import { type Field, MAX_COUNT, posting } from "./postings";
import { weighQuestions } from "./questionFit";

export const FIELD_NAMES = ["question", "keywords", "answer"] as const;
export type FieldName = (typeof FIELD_NAMES)[number];

export interface FaqIndex {
  faqs: Faq[];
  fields: Record<FieldName, Field>;
  /** See `weighQuestions`. */
  questionWeights: Float64Array;
  lexicon: Lexicon;
  /** The words that the FAQs write in katakana, normalised. */
  loanwords: Set<string>;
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
  const loanwords = new Set<string>();
  const fields = {
    question: yield* buildField(faqs, "question", loanwords),
    keywords: yield* buildField(faqs, "keywords", loanwords),
    answer: yield* buildField(faqs, "answer", loanwords),
  };
  const questionWeights = yield* weighQuestions(fields.question);
  return { faqs, fields, questionWeights, loanwords, lexicon: yield* readLexicon() };
}

function* buildField(faqs: Faq[], name: FieldName, loanwords: Set<string>): Work<Field> {
  const field: Field = { texts: [], relativeLengths: [], grams: new Map(), stems: new Map() };
  const lengths: number[] = [];
  let totalLength = 0;
  let filled = 0;
  let sinceYield = 0;
  for (const [position, faq] of faqs.entries()) {
    const versions = [faq, ...LANGUAGES.map((language) => localize(faq, language))];
    const normalized: string[] = [];
    for (const text of new Set(versions.flatMap((version) => version[name] ?? ""))) {
      for (const passage of text.match(PASSAGE) ?? [""]) {
        const oneWidth = passage.normalize("NFKC");
        normalized.push(addPassage(field, position, oneWidth));
        for (const word of oneWidth.match(LOANWORD) ?? []) loanwords.add(normalize(word));
        sinceYield += passage.length + FAQ_OVERHEAD;
        if (sinceYield < CHARACTERS_PER_STEP) continue;
        sinceYield = 0;
        yield;
      }
      // No query holds white space once normalised, so none can match across two texts.
      normalized.push("\n");
    }
    field.texts.push(normalized.join(""));
    const { length } = String(faq[name] ?? "");
    lengths.push(length);
    totalLength += length;
    if (length > 0) filled++;
  }
  // A FAQ with the field in a translation only counts as average.
  field.relativeLengths = lengths.map((length) => (length * filled) / totalLength || 1);
  return field;
}

function addPassage({ grams, stems }: Field, position: number, passage: string): string {
  const once = posting(position, 1);
  for (const { stem } of contentWords(passage)) count(stems, stem, once);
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
