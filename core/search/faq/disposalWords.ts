import type { Lexicon } from "./lexicon";
import type { Term } from "./terms";

/** The terms that ごみ, 何ごみ, 捨てる, 出す and their synonyms are split into. */
const JAPANESE = /^(?:ごみ|何ご|捨.?|処分|廃棄|棄物|出[さしすせそ])$/;
const ENGLISH = "put";

/** Whether a term says only that something is thrown away, as almost any question here does. */
export function isDisposalWord(lexicon: Lexicon, { spellings, stems }: Term): boolean {
  const [stem = ""] = stems;
  const spelling = spellings[0] ?? lexicon.english.get(stem)?.spellings[0];
  return spelling === undefined ? stem === ENGLISH : JAPANESE.test(spelling);
}

/** Whether a term says what a question is about. */
export const isSubject = (lexicon: Lexicon, term: Term): boolean =>
  term.kind !== "hint" && !isDisposalWord(lexicon, term);
