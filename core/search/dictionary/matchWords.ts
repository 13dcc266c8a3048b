import { hasKanji } from "../letters";
import { kanaSpellings } from "../romaji";
import { type Findings, TIER } from "./findings";
import { innerKey, soundKey, withoutPunctuation } from "./fold";
import { isEnding } from "./headWords";
import { materialFit, splitMaterial } from "./materials";
import { SYNONYMS } from "./synonyms";
import type { DictionaryIndex, Entry, Term } from "./types";

const MAX_WORDS = 6;
/** Where a word was found, from best to worst. */
const COST = { isName: 0, isHead: 2, inName: 3, isAlias: 4, byMaterial: 5, inAlias: 8 };
const SYNONYM_COST = 1.5;
/** For each character of the name that no word accounts for. */
const LEFTOVER_COST = 0.1;
const NEGATED = /^(?:製|せい)?(?:以外|いがい)/;
/** の between two words, as far as the characters around it tell. */
const POSSESSIVE = /^(.{2,}|[^ぁ-ゖ])の([^ー].+|[^ぁ-ゖー])$/;

interface Word {
  text: string;
  /** Itself, then in kana, then its synonyms. */
  spellings: Spelling[];
  material: number | undefined;
  /** Whether it must be what the item is, as the last word of a compound must. */
  isHead: boolean;
}

interface Spelling {
  text: string;
  cost: number;
  /** Whether it may match a reading. The kana of 箸 must not match the reading of 橋. */
  matchesReadings: boolean;
}

/** Items that have every word of the query, in any order: 金属 水筒, or ステンレスの水筒. */
export function matchWords(index: DictionaryIndex, found: Findings, subject: string): void {
  const spaced = subject.split(" ").map(withoutPunctuation).filter(Boolean);
  const isCompound = spaced.length === 1;
  const texts = isCompound ? splitCompound(spaced.join("")) : spaced;
  if (texts.length < 2 || texts.length > MAX_WORDS) return;
  const words = texts.map((text, at) => toWord(index, text, isCompound && at > 0));
  // A material can be met by another word for it, so it cannot narrow the search.
  const things = words.filter((word) => word.material === undefined);
  const [rarest = []] = (things.length > 0 ? things : words)
    .map(({ spellings }) =>
      spellings.map(({ text }) => index.grams.candidates(innerKey(soundKey(text)))),
    )
    .sort((a, b) => totalLength(a) - totalLength(b));
  const entries = new Set<Entry>();
  for (const terms of rarest) terms.forEach((term) => entries.add(term.entry));
  const needles = words.flatMap(({ spellings }) => spellings.map(({ text }) => text));
  for (const entry of entries) matchEntry(found, entry, words, needles);
}

function totalLength(lists: (readonly Term[])[]): number {
  return lists.reduce((sum, list) => sum + list.length, 0);
}

function splitCompound(text: string): string[] {
  const split = splitMaterial(text);
  return split?.rest ? [split.word, split.rest] : (POSSESSIVE.exec(text)?.slice(1) ?? []);
}

function toWord(index: DictionaryIndex, text: string, isHead: boolean): Word {
  const isWritten = hasKanji(text);
  const kana = isWritten ? index.readings.spell(text).slice(0, 1) : kanaSpellings(text);
  const same = [text, ...kana.filter((spelling) => spelling.length > 1)];
  const synonyms = same.flatMap((spelling) => SYNONYMS.get(spelling) ?? []);
  return {
    text,
    spellings: [
      ...same.map((spelling) => ({ text: spelling, cost: 0, matchesReadings: !isWritten })),
      ...synonyms.map((spelling) => ({
        text: spelling,
        cost: SYNONYM_COST,
        matchesReadings: false,
      })),
    ],
    material: same.map(splitMaterial).find((split) => split?.rest === "")?.material,
    isHead,
  };
}

function matchEntry(found: Findings, entry: Entry, words: Word[], needles: string[]): void {
  let total = 0;
  let leftover = entry.name.length;
  let shown = entry.terms[0];
  let isNamed = false;
  for (const word of words) {
    const { cost: written, term } = locate(entry, word);
    const fit =
      word.material === undefined || written <= COST.inName ? 0 : materialFit(entry, word.material);
    const cost = fit > 0 ? COST.byMaterial : written;
    if (cost === Infinity || fit < 0) return;
    total += cost;
    if (term?.alias !== undefined && fit === 0) shown = term;
    else leftover -= word.text.length;
    isNamed ||= cost <= COST.isHead;
  }
  if (!shown) return;
  found.add(shown, "words", TIER.allWords, total + Math.max(leftover, 0) * LEFTOVER_COST, needles);
  found.hasThing ||= isNamed;
}

/** The best place at which an item has a word. */
function locate({ terms }: Entry, word: Word): { cost: number; term: Term | undefined } {
  let best: ReturnType<typeof locate> = { cost: Infinity, term: undefined };
  for (const { text, cost: extra, matchesReadings } of word.spellings) {
    for (const term of terms) {
      if (!term.bare.includes(text) || (!matchesReadings && term.written !== term.text)) continue;
      const cost = extra + costIn(term, text, word.isHead);
      if (cost < best.cost) best = { cost, term };
    }
  }
  return best;
}

function costIn({ bare, role, alias }: Term, text: string, mustBeHead: boolean): number {
  if (bare === text)
    return alias !== undefined ? COST.isAlias : isEnding(role) ? COST.isHead : COST.isName;
  if (alias !== undefined) return !mustBeHead || bare.endsWith(text) ? COST.inAlias : Infinity;
  const isNegated = NEGATED.test(bare.slice(bare.indexOf(text) + text.length));
  return isEnding(role) || mustBeHead || isNegated ? Infinity : COST.inName;
}
