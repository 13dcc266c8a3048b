import type { Item } from "../../content/types";
import type { Language } from "../../language";
import { inSteps, type Work } from "../../work";
import { plainKana, VOWEL_OF } from "../kana";
import { normalize } from "../normalize";

export interface ItemGroup {
  label: string;
  items: Item[];
}

/** The label of the last group: digits, symbols, and names that have no reading or translation. */
export const OTHER_GROUP = "#";

const KANA_ROWS = [
  "あいうえお",
  "かきくけこ",
  "さしすせそ",
  "たちつてと",
  "なにぬねの",
  "はひふへほ",
  "まみむめも",
  "やゆよ",
  "らりるれろ",
  "わゐゑをん",
];
const LETTERS = [..."abcdefghijklmnopqrstuvwxyz"];
const LEADING_SYMBOLS = /^[\s"'(<[「『【〈・*※]+/;
/** Sorts before every kana, so that なべ(鉄) stays beside なべ and ahead of なべしき. */
const BREAK = " ";
const LONG_VOWEL = /(.)ー/g;
const ITEMS_PER_STEP = 64;

interface Filed {
  item: Item;
  key: string;
  /** Orders items with the same key. */
  spelling: string;
}

/**
 * The items as the list shows them, unchanged, in the groups that have any: kana rows in
 * dictionary order, or A to Z in English when the city translated most names.
 */
export function buildGroups(items: Item[], language: Language): Work<ItemGroup[]> {
  const isEnglish = language === "en" && items.filter(englishName).length * 2 >= items.length;
  return isEnglish ? group(items, LETTERS, byAlphabet) : group(items, KANA_ROWS, byGojuon);
}

function* group(items: Item[], rows: string[], file: (item: Item) => Filed): Work<ItemGroup[]> {
  const labels = [...rows.map((row) => row.charAt(0).toUpperCase()), OTHER_GROUP];
  const rowOf = new Map(rows.flatMap((row, at) => [...row].map((first) => [first, at] as const)));
  const unsorted = labels.map((label) => ({ label, members: [] as Filed[] }));
  yield* inSteps(items, ITEMS_PER_STEP, (item) => {
    const filed = file(item);
    unsorted[rowOf.get(filed.key.charAt(0)) ?? rows.length]?.members.push(filed);
  });
  const groups: ItemGroup[] = [];
  for (const { label, members } of unsorted) {
    if (members.length === 0) continue;
    groups.push({ label, items: members.sort(compare).map(({ item }) => item) });
    yield;
  }
  return groups;
}

function compare(a: Filed, b: Filed): number {
  if (a.key !== b.key) return a.key < b.key ? -1 : 1;
  return a.spelling === b.spelling ? 0 : a.spelling < b.spelling ? -1 : 1;
}

function englishName(item: Item): string {
  const name = item.translations?.en?.name;
  return typeof name === "string" ? name : "";
}

function byAlphabet(item: Item): Filed {
  const spelling = (englishName(item) || item.name).normalize("NFKD").replace(LEADING_SYMBOLS, "");
  return { item, key: spelling.toLowerCase(), spelling };
}

/** Voicing and small kana only break ties, and ー counts as the vowel before it. */
function byGojuon(item: Item): Filed {
  const spelling = (normalize(item.reading) || normalize(item.name)).replace(LEADING_SYMBOLS, "");
  const key = plainKana(spelling)
    .replace(LONG_VOWEL, (_, kana: string) => kana + (VOWEL_OF[kana] ?? kana))
    .replace("(", BREAK);
  return { item, key, spelling };
}
