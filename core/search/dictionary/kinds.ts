import { innerKey, soundKey } from "./fold";
import { endsInWord, isEnding, isReadAsAlone } from "./headWords";
import { materialsIn } from "./materials";
import type { DictionaryIndex, Entry, Term } from "./types";

/** One alias that ends in a word may do so by chance. */
const MIN_KINDS = 2;
/** With this many kinds of a word among its aliases, an item is surely that thing. */
export const SURE_KINDS = 3;
const EXCLUSION = /\(([^()]+?)(?:以外|を除く)[^()]*\)/;

/**
 * How likely an item is to be what residents mean by the term's word. The usual one stands for
 * many kinds of it, has a short title, and is not the exception to another.
 */
export function typicality(term: Term): number {
  const { entry } = term;
  if (exclusionOf(entry)) return -1;
  const kinds = countKinds(term);
  // A qualified name gains a kind or two from the spellings of its own qualifier.
  return isEnding(term.role) && kinds < SURE_KINDS ? 0 : kinds / (entry.titleLength + 1);
}

/**
 * How many kinds of a thing an item stands for, going by its aliases. ジャムのびん and 食品びん make
 * two kinds of びん; 鉄フライパン and 銅フライパン make only one kind of パン.
 */
export function countKinds(term: Term): number {
  const { entry } = term;
  if (entry.item.aliases.length === 0) return 0;
  const word = (term.alias === undefined ? term : (ownEnding(term) ?? term)).bare;
  const kinds = new Set<string>();
  let counted: string | undefined;
  for (const { alias, bare } of entry.terms) {
    // An alias is followed by its own spelling in kana.
    if (alias === undefined || alias === counted) continue;
    if (bare.length === word.length || !bare.endsWith(word)) continue;
    kinds.add(characterBefore(bare, word));
    counted = alias;
  }
  return kinds.size;
}

/**
 * The word of its item's name that an alias ends in: the 缶 of アルミ缶 for 空き缶. Without one, the
 * alias may only be associated with the item, as 歯ブラシ is with its packaging.
 */
export function ownEnding({ entry, bare }: Term): Term | undefined {
  const isEndingOfAlias = (own: Term): boolean =>
    own.alias === undefined && own.bare !== "" && bare.endsWith(own.bare);
  // The shortest come last.
  return entry.terms.filter(isEndingOfAlias).pop();
}

/** A head word for each item whose aliases name several kinds of it: 筆ペン and 水性ペン give ペン. */
export function aliasHeads(index: DictionaryIndex, word: string): Term[] {
  if (!word) return [];
  const kinds = new Map<Entry, Term[]>();
  for (const term of index.grams.candidates(innerKey(soundKey(word)))) {
    const { entry, role, bare } = term;
    if (role !== "alias" || !bare.endsWith(word)) continue;
    const known = kinds.get(entry) ?? [];
    const isNewKind =
      known.length < MIN_KINDS &&
      known.every((other) => characterBefore(other.bare, word) !== characterBefore(bare, word)) &&
      namesAKind(index, term, word);
    if (isNewKind) kinds.set(entry, [...known, term]);
  }
  return [...kinds.values()].flatMap(([first, ...others]) =>
    first && others.length + 1 >= MIN_KINDS
      ? { ...first, role: "compound" as const, text: word, bare: word }
      : [],
  );
}

/** What an item's brackets leave out, which makes it the exception. A material is only a choice. */
function exclusionOf({ name }: Entry): string | undefined {
  const excluded = EXCLUSION.exec(name)?.[1];
  return excluded && materialsIn(excluded).length === 0 ? excluded : undefined;
}

/** Beside 缶(飲料用以外), the ending of アルミ缶(飲料用) counts as a title: that item is the usual 缶. */
export function withCounterparts(terms: Term[]): Term[] {
  const notes = terms.flatMap(({ role, entry }) => (role === "title" && exclusionOf(entry)) || []);
  if (notes.length === 0) return terms;
  const isCounterpart = ({ role, entry }: Term): boolean =>
    isEnding(role) && notes.some((note) => entry.name.endsWith(`(${note})`));
  return terms.map((term) => (isCounterpart(term) ? { ...term, role: "title" } : term));
}

/** Whether an alias is a kind of the word that it ends in. 灯油 is no 油, and 傘の骨 is part of a 傘. */
function namesAKind({ readings }: DictionaryIndex, term: Term, word: string): boolean {
  if (!endsInWord(term.alias ?? "", word.length)) return false;
  const sounds = readings.guess(term.bare);
  const spellings = [term.bare, sounds.join("")];
  const isPart = term.entry.terms.some(
    (own) => !isEnding(own.role) && spellings.some((text) => text.startsWith(`${own.bare}の`)),
  );
  return !isPart && isReadAsAlone(word, sounds.slice(-word.length).join(""));
}

function characterBefore(text: string, ending: string): string {
  return text.charAt(text.length - ending.length - 1);
}
