import { kanaSpellings } from "../romaji";
import { type Findings, TIER } from "./findings";
import { innerKey, soundKey, withoutPunctuation, ALL_KANA, JAPANESE } from "./fold";
import { materialFit, splitMaterial } from "./materials";
import type { DictionaryIndex, Entry, Term } from "./types";

const MAX_WORDS = 6;
/** Where a word was found, from best to worst. */
const COST = { isName: 0, isHead: 2, inName: 3, isAlias: 4, byMaterial: 5, inAlias: 8 };
/** For each character of the name that no word accounts for. */
const LEFTOVER_COST = 0.1;
const NEGATED = /^(?:製|せい)?(?:以外|いがい)/;

interface Word {
  /** As typed, then in kana. */
  spellings: string[];
  material: number | undefined;
}

/** Items that have every word of the query, in any order: 金属 水筒, or ステンレスの水筒. */
export function matchWords(index: DictionaryIndex, found: Findings, subject: string): void {
  const words = splitWords(subject).map((word) => toWord(index, word));
  if (words.length < 2 || words.length > MAX_WORDS) return;
  const things = words.filter((word) => word.material === undefined);
  const [rarest = []] = (things.length > 0 ? things : words)
    .map((word) => word.spellings.map((text) => index.grams.candidates(innerKey(soundKey(text)))))
    .sort((a, b) => totalLength(a) - totalLength(b));
  const entries = new Set<Entry>();
  for (const terms of rarest) for (const term of terms) entries.add(term.entry);
  const needles = words.flatMap((word) => word.spellings);
  for (const entry of entries) matchEntry(found, entry, words, needles);
}

function totalLength(lists: (readonly Term[])[]): number {
  return lists.reduce((sum, list) => sum + list.length, 0);
}

function splitWords(subject: string): string[] {
  const words = subject.split(" ").map(withoutPunctuation).filter(Boolean);
  const split = words.length === 1 ? splitMaterial(words[0] ?? "") : null;
  return split && split.rest.length > (split.word.length > 1 ? 0 : 1)
    ? [split.word, split.rest]
    : words;
}

function toWord(index: DictionaryIndex, text: string): Word {
  const kana =
    JAPANESE.test(text) && !/[a-z]$/.test(text)
      ? index.readings.spell(text).slice(0, 1)
      : kanaSpellings(text);
  const spellings = [text, ...kana.filter((spelling) => spelling.length > 1)];
  const split = spellings.map(splitMaterial).find((material) => material?.rest === "");
  return { spellings, material: split?.material };
}

function matchEntry(found: Findings, entry: Entry, words: Word[], needles: string[]): void {
  let total = 0;
  let leftover = entry.name.length;
  let shown = entry.terms[0];
  let isNamed = false;
  for (const word of words) {
    const fit = word.material === undefined ? 0 : materialFit(entry, word.material);
    let best = fit > 0 ? COST.byMaterial : Infinity;
    let bestTerm: Term | undefined;
    for (const term of entry.terms) {
      const cost = costIn(term, word);
      if (cost < best) [best, bestTerm] = [cost, term];
    }
    if (best === Infinity || (fit < 0 && best > COST.inName)) return;
    total += best;
    if (bestTerm?.alias !== undefined) shown = bestTerm;
    else leftover -= word.spellings[0]?.length ?? 0;
    isNamed ||= best === COST.isName;
  }
  if (!shown) return;
  found.add(shown, "words", TIER.allWords, total + Math.max(leftover, 0) * LEFTOVER_COST, needles);
  found.hasThing ||= isNamed;
}

function costIn(term: Term, { spellings }: Word): number {
  for (const spelling of spellings) {
    // The kana for a word in kanji must not match the reading of other kanji.
    if (
      spelling !== spellings[0] &&
      term.written !== term.text &&
      !ALL_KANA.test(spellings[0] ?? "") &&
      JAPANESE.test(spellings[0] ?? "")
    )
      continue;
    const at = term.bare.indexOf(spelling);
    if (at < 0) continue;
    const isWhole = term.bare === spelling;
    if (term.alias !== undefined) return isWhole ? COST.isAlias : COST.inAlias;
    if (term.role === "head" || term.role === "compound") return isWhole ? COST.isHead : Infinity;
    if (isWhole) return COST.isName;
    if (!NEGATED.test(term.bare.slice(at + spelling.length))) return COST.inName;
  }
  return Infinity;
}
