import type { Item } from "../../content/types";
import type { Language } from "../../language";
import { PLAIN_KANA, VOWEL_OF } from "../kana";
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

/**
 * The items as the list shows them, unchanged, in the groups that have any: kana rows in
 * dictionary order, or A to Z in English when the city translated most names.
 */
export function groupItems(items: Item[], language: Language): ItemGroup[] {
  const translated = items.filter(englishName).length;
  return language === "en" && translated * 2 >= items.length
    ? group(items, LETTERS, alphabeticalKey)
    : group(items, KANA_ROWS, gojuonKey);
}

function group(items: Item[], rows: string[], keyOf: (item: Item) => string): ItemGroup[] {
  const labels = [...rows.map((row) => row.charAt(0).toUpperCase()), OTHER_GROUP];
  const groups = labels.map((label): ItemGroup => ({ label, items: [] }));
  const groupOf = new Map(rows.flatMap((row, at) => [...row].map((first) => [first, at] as const)));
  const sorted = items
    .map((item) => ({ item, key: keyOf(item) }))
    .sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0));
  for (const { item, key } of sorted) {
    groups[groupOf.get(key.charAt(0)) ?? rows.length]?.items.push(item);
  }
  return groups.filter((found) => found.items.length > 0);
}

function englishName(item: Item): string {
  const name = item.translations?.en?.name;
  return typeof name === "string" ? name : "";
}

function alphabeticalKey(item: Item): string {
  return (englishName(item) || item.name)
    .normalize("NFKD")
    .replace(LEADING_SYMBOLS, "")
    .toLowerCase();
}

/** Voicing and small kana only break ties, and ー counts as the vowel before it. */
function gojuonKey(item: Item): string {
  const reading = (normalize(item.reading) || normalize(item.name)).replace(LEADING_SYMBOLS, "");
  let key = "";
  let previous = "";
  for (let at = 0; at < reading.length; at++) {
    const kana = reading.charAt(at);
    if (kana === "ー") previous = VOWEL_OF[previous] ?? previous;
    else previous = kana === "(" ? BREAK : (PLAIN_KANA[kana] ?? kana);
    key += previous;
  }
  return `${key}\n${reading}`;
}
