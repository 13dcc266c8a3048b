import type { Faq } from "../../content/types";
import type { Work } from "../../work";
import type { Vocabulary } from "./buildIndex";
import { isSubject } from "./disposalWords";
import { COUNT_BITS, findForms } from "./postings";
import { readTerms } from "./terms";

const LONGEST_GENERAL_QUESTION = 60;

/** The positions of FAQs such as ごみの出し方を教えて, which suit a question about any item. */
export function* findGeneralFaqs(vocabulary: Vocabulary, faqs: Faq[]): Work<Set<number>> {
  const { fields, lexicon } = vocabulary;
  const general = new Set<number>();
  for (const entry of findForms(fields.question, lexicon.japanese.get("捨て")!)) {
    const position = entry >> COUNT_BITS;
    const { question } = faqs[position]!;
    if (question.length > LONGEST_GENERAL_QUESTION) continue;
    const { terms } = readTerms(vocabulary, question.normalize("NFKC"));
    if (!terms.some((term) => isSubject(lexicon, term))) general.add(position);
    yield;
  }
  return general;
}
