import { isOneEditApart } from "./distance";
import { rewordings, singular, subjectWords } from "./english";
import { type Findings, TIER } from "./findings";
import type { DictionaryRank, Phrase, PhraseIndex } from "./types";

const MAX_WORDS = 12;
const MIN_TYPO_LENGTH = 4;
const ALIAS_COST = 0.5;
const SYNONYM_COST = 0.75;
/** For each word of a name beyond those asked for. */
const EXTRA_WORD_COST = 0.05;
/** How a name holds the words asked for, from best to worst. */
const FIT = { whole: 0, listed: 1, head: 2, headAndNote: 3, elsewhere: 5 };
/** In a guess, the last word says most about what the thing is. */
const HEAD_WEIGHT = 2;
const MIN_GUESS_SHARE = 0.45;

/** Items whose English name or alias has every word of the query, the last perhaps unfinished. */
export function matchPhrases(index: PhraseIndex, found: Findings, query: string): void {
  const typed = subjectWords(query).slice(0, MAX_WORDS);
  const words = typed.map(singular);
  const unfinished = typed[typed.length - 1];
  if (unfinished === undefined) return;
  for (const [phrase, fit] of holders(index, words)) {
    const tier =
      fit <= FIT.listed ? TIER.sameWord : fit < FIT.elsewhere ? TIER.completedWord : TIER.allWords;
    add(found, phrase, "translation", tier, fit, words);
  }
  for (const reworded of rewordings(words)) {
    for (const [phrase, fit] of holders(index, reworded)) {
      if (fit < FIT.elsewhere)
        add(found, phrase, "synonym", TIER.completedWord, fit + SYNONYM_COST, reworded);
    }
  }
  const first = words.slice(0, -1);
  index.vocabulary.forEach((word, written) => {
    if (!written.startsWith(unfinished)) return;
    for (const [phrase, fit] of holders(index, [...first, word])) {
      add(found, phrase, "translation", TIER.loosePrefix, fit, [...first, unfinished]);
    }
  });
}

/** Guesses for English: a misspelt word put right, then names with only some of the words. */
export function guessPhrases(index: PhraseIndex, found: Findings, query: string): void {
  const typed = subjectWords(query).slice(0, MAX_WORDS);
  const words = typed.map(singular);
  typed.forEach((word, at) => {
    if (word.length < MIN_TYPO_LENGTH || index.byWord.has(singular(word))) return;
    index.vocabulary.forEach((meant, written) => {
      if (!isOneEditApart(word, written) && !isOneEditApart(singular(word), meant)) return;
      const corrected = words.map((other, position) => (position === at ? meant : other));
      for (const [phrase, fit] of holders(index, corrected))
        add(found, phrase, "typo", TIER.typo, fit, corrected);
    });
  });

  const weights = words.map((_, at) => (at === words.length - 1 ? HEAD_WEIGHT : 1));
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  for (const phrase of new Set(words.flatMap((word) => index.byWord.get(word) ?? []))) {
    const shared = words.filter((word) => phrase.words.includes(word));
    const share =
      weights.reduce(
        (sum, weight, at) => (shared.includes(words[at] ?? "") ? sum + weight : sum),
        0,
      ) / total;
    const fit = fitOf(phrase, shared);
    if (share >= MIN_GUESS_SHARE || (shared.length > 0 && fit <= FIT.listed)) {
      add(
        found,
        phrase,
        "related",
        TIER.related,
        fit - share * FIT.elsewhere * HEAD_WEIGHT,
        shared,
      );
    }
  }
}

function add(
  found: Findings,
  phrase: Phrase,
  rank: DictionaryRank,
  tier: number,
  fit: number,
  words: string[],
): void {
  const { term } = phrase;
  const extraWords = (phrase.things[1]?.length ?? 0) * EXTRA_WORD_COST;
  found.add(
    term,
    rank,
    tier,
    fit + extraWords + (term.alias === undefined ? 0 : ALIAS_COST),
    words,
  );
}

/** The phrases that have all the words, or have them as one: "tooth brush". */
function holders({ byWord }: PhraseIndex, words: string[]): [Phrase, number][] {
  const joined = words.join("");
  const candidates = [
    ...(byWord.get(words[0] ?? "") ?? []),
    ...(words.length > 1 ? (byWord.get(joined) ?? []) : []),
  ];
  return candidates
    .map((phrase): [Phrase, number] => [phrase, fitOf(phrase, words)])
    .filter(
      ([phrase, fit]) => fit <= FIT.listed || words.every((word) => phrase.words.includes(word)),
    );
}

function fitOf({ things, heads }: Phrase, words: string[]): number {
  const joined = words.join("");
  const isAsked = (word: string): boolean => words.includes(word);
  const at = things.findIndex(
    (thing) =>
      thing.join("") === joined ||
      (thing.length === words.length &&
        thing.every(isAsked) &&
        words.every((word) => thing.includes(word))),
  );
  if (at >= 0) return at === 0 ? FIT.whole : FIT.listed;
  const named = heads.filter((head) => isAsked(head[head.length - 1] ?? ""));
  if (named.length === 0) return FIT.elsewhere;
  // "metal bucket" is Bucket (metal), before any longer name that has both words.
  if (named.some((head) => head.every(isAsked))) return FIT.listed + EXTRA_WORD_COST;
  return named.some((head) => words.every((word) => head.includes(word)))
    ? FIT.head
    : FIT.headAndNote;
}
