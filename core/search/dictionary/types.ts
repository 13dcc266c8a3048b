import type { Item } from "../../content/types";
import type { GramIndex } from "./gramIndex";
import type { KanjiReadings } from "./kanjiReadings";

/** How an item was found. The first three are the literal ranks; the last two are guesses. */
export type DictionaryRank =
  | "exact"
  | "prefix"
  | "substring"
  | "spelling"
  | "translation"
  | "words"
  | "synonym"
  | "typo"
  | "related";

export interface DictionaryHit {
  item: Item;
  rank: DictionaryRank;
  /** As the city wrote it, when an alias rather than the name matched. */
  matchedAlias?: string;
  /** For `highlightRanges`: the normalised words that matched. */
  needles: string[];
  /** For `highlightRanges`: how this city reads its kanji. */
  readings: KanjiReadings;
}

export interface DictionaryResults {
  results: DictionaryHit[];
  similar: DictionaryHit[];
}

/** What a term is to its item. The examples come from 飲料用の紙パック(大). */
export type Role =
  | "name"
  | "reading"
  | "alias"
  /** The name without its brackets: 飲料用の紙パック. */
  | "title"
  /** One of several things that a name lists. */
  | "part"
  /** What follows a qualifier: 紙パック. */
  | "head"
  /** The end of a compound, which may be another thing altogether: パック. */
  | "compound"
  /** A spelling that the city did not give, such as the likely reading of an alias. */
  | "variant"
  /** A name or alias in a language that does not space its words. */
  | "translation";

/** One text under which an item is found. */
export interface Term {
  entry: Entry;
  role: Role;
  /** Normalised. */
  text: string;
  /** `text` without punctuation. */
  bare: string;
  /** The sound key of `bare`, between START and END. */
  key: string;
  /** The normalised words that `text` is the reading of, or else `text` again. */
  written: string;
  alias: string | undefined;
  /** Scratch space for the gram index. */
  tally: number;
}

export interface Entry {
  item: Item;
  /** Its place in the city's list. */
  order: number;
  /** Normalised. */
  name: string;
  /** The length of its name without brackets. */
  titleLength: number;
  terms: Term[];
}

/** A name or alias in a language that spaces its words. */
export interface Phrase {
  term: Term;
  /** In the singular, brackets included. */
  words: string[];
  /** Each thing that it lists, outside brackets. */
  things: string[][];
  /** The same things, cut short at "of", "for" and the like. */
  heads: string[][];
}

export interface PhraseIndex {
  /** By each word in the singular, and by each thing written without spaces. */
  byWord: Map<string, Phrase[]>;
  /** Each word as it was written, with its singular. */
  vocabulary: Map<string, string>;
}

export interface DictionaryIndex {
  /** Every term but heads and compounds, found by any stretch of its key. */
  grams: GramIndex<Term>;
  /** Titles, parts, heads and compounds, by their whole key. */
  heads: Map<string, Term[]>;
  /** Each run of katakana in a name, normalised. They show where the words in a compound end. */
  loanwords: Set<string>;
  phrases: PhraseIndex;
  /** Other everyday words for each word, which may be in kanji or in kana. */
  synonyms: Map<string, string[]>;
  readings: KanjiReadings;
}
