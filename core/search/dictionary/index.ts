import type { Item } from "../../content/types";
import type { Work } from "../../work";
import { findRanges } from "../findRanges";
import { normalize } from "../normalize";
import { kanaSpellings } from "../romaji";
import type { TextRange } from "../textRange";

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
  matchedAlias?: string;
  needles: string[];
}
export interface DictionaryResults {
  results: DictionaryHit[];
  similar: DictionaryHit[];
}
export interface DictionaryIndex {
  terms: { item: Item; text: string; alias?: string }[];
}

export function* buildDictionaryIndex(items: Item[]): Work<DictionaryIndex> {
  const terms: DictionaryIndex["terms"] = [];
  for (const item of items) {
    const names = Object.values(item.translations ?? {}).flatMap((fields) => fields.name ?? []);
    for (const text of [item.name, item.reading, ...names])
      terms.push({ item, text: normalize(text) });
    for (const alias of item.aliases) terms.push({ item, text: normalize(alias), alias });
    yield;
  }
  return { terms };
}

export function searchDictionary(
  index: DictionaryIndex,
  query: string,
  { wasteTypeId }: { wasteTypeId?: string } = {},
): DictionaryResults {
  const typed = normalize(query);
  const needles = [typed, ...kanaSpellings(typed)];
  const tests: [DictionaryRank, (text: string) => boolean][] = [
    ["exact", (text) => text === typed],
    ["prefix", (text) => text.startsWith(typed)],
    ["substring", (text) => text.includes(typed)],
    ["spelling", (text) => needles.some((needle) => text.startsWith(needle))],
  ];
  const hits = new Map<Item, DictionaryHit>();
  for (const [rank, matches] of typed ? tests : []) {
    for (const { item, text, alias } of index.terms) {
      if (hits.has(item) || !matches(text)) continue;
      if (
        wasteTypeId &&
        item.wasteTypeId !== wasteTypeId &&
        !item.otherWasteTypeIds?.includes(wasteTypeId)
      )
        continue;
      hits.set(item, { item, rank, matchedAlias: alias, needles });
    }
  }
  return { results: [...hits.values()], similar: [] };
}

export function highlightRanges(hit: DictionaryHit, displayedText: string): TextRange[] {
  return findRanges(displayedText, hit.needles);
}
