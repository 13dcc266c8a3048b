import { singular, splitWords, withoutFillers } from "./english";
import { addTo } from "./gramIndex";
import type { Phrase, PhraseIndex, Term } from "./types";

const BRACKETS = /[(（[].*?(?:[)）\]]|$)/g;
const LIST_SEPARATOR = /[,;/&]|\b(?:and|or)\b/i;
/** English puts the thing before these: a "lid for a pan" is a lid. */
const QUALIFIER = /\s(?:of|for|with|without|from|in|made|containing|used)\s.*/i;

/** Whether a text is in Latin letters, and so is searched word by word. */
export function isSpaced(text: string): boolean {
  return /[a-z]/i.test(text) && !/[\u0370-\u1dff\u3040-\ud7ff]/.test(text);
}

export function addPhrase({ byWord, vocabulary }: PhraseIndex, term: Term, written: string): void {
  const toWords = (text: string): string[] => withoutFillers(splitWords(text)).map(singular);
  const listed = (text: string): string[][] =>
    text
      .split(LIST_SEPARATOR)
      .map(toWords)
      .filter((words) => words.length > 0);
  const title = written.replace(BRACKETS, " ");
  const phrase: Phrase = {
    term,
    words: splitWords(written).map(singular),
    things: [toWords(written), toWords(title), ...(QUALIFIER.test(title) ? [] : listed(title))],
    heads: listed(title.replace(QUALIFIER, "")),
  };
  for (const word of splitWords(written)) vocabulary.set(word, singular(word));
  for (const word of phrase.words) addTo(byWord, word, phrase);
  for (const thing of phrase.things) addTo(byWord, thing.join(""), phrase);
}
