import type { Area } from "../content/types";
import { plainKana } from "./kana";
import { normalize } from "./normalize";
import { kanaSpellings } from "./romaji";

export interface District {
  /** As the city wrote it, untranslated. */
  name: string;
  areas: Area[];
}

export interface AreaIndexEntry {
  area: Area;
  /** The area's own name, reading and translations, folded. */
  names: string[];
  district: string[];
}

const KANJI_DIGITS = "一二三四五六七八九";
const MAX_QUERY_LENGTH = 200;

/** Districts in reading order, each with its areas in reading order. */
export function groupByDistrict(areas: Area[]): District[] {
  const districts = new Map<string, District>();
  for (const area of sortedBy(areas, ({ reading, name }) => `${reading || name}\0${name}`)) {
    if (!districts.has(area.districtName)) {
      districts.set(area.districtName, { name: area.districtName, areas: [] });
    }
    districts.get(area.districtName)!.areas.push(area);
  }
  const readings = new Map<string, string>();
  for (const { districtName, districtReading } of areas) {
    if (!readings.get(districtName)) readings.set(districtName, districtReading ?? "");
  }
  const inCityOrder = [...readings.keys()].map((name) => districts.get(name)!);
  // Kanji have no order of their own, so without readings the city's order is the better one.
  return [...readings.values()].every(Boolean)
    ? sortedBy(inCityOrder, ({ name }) => readings.get(name)!)
    : inCityOrder;
}

export function indexAreas(districts: District[]): AreaIndexEntry[] {
  const translated = (area: Area, field: string): string[] =>
    Object.values(area.translations ?? {}).flatMap((fields) => fields[field] ?? []);
  return districts.flatMap(({ name, areas }) => {
    const first = areas[0]!;
    const district = [name, first.districtReading ?? "", ...translated(first, "districtName")].map(
      fold,
    );
    return areas.map((area) => ({
      area,
      names: [area.name, area.reading, ...translated(area, "name")].map(fold).filter(Boolean),
      district: district.filter(Boolean),
    }));
  });
}

/** Areas by name, reading or romaji, with or without their district; the closest first. */
export function searchAreas(index: AreaIndexEntry[], query: string): Area[] {
  const typed = query.slice(0, MAX_QUERY_LENGTH);
  const whole = spellingsOf(typed);
  const words = typed.trim().split(/\s+/).map(spellingsOf);
  const within = (texts: string[], spellings: string[]): boolean =>
    texts.some((text) => spellings.some((spelling) => text.includes(spelling)));

  const tests: ((entry: AreaIndexEntry) => boolean)[] = [
    ({ names }) => names.some((name) => whole.includes(name)),
    ({ names }) => names.some((name) => whole.some((spelling) => name.startsWith(spelling))),
    ({ names }) => within(names, whole),
    ({ names, district }) => words.every((word) => within(names, word) || within(district, word)),
  ];
  // A whole address, such as 多摩区宿河原2丁目, holds the area's town rather than the reverse.
  const address = whole[0]!;
  const inAddress = ({ names }: AreaIndexEntry): boolean =>
    address.includes(townOf(names[0] ?? "") || "\0");

  const ranks: Area[][] = tests.map(() => []);
  for (const entry of index) ranks[tests.findIndex((test) => test(entry))]?.push(entry.area);
  const found = ranks.flat();
  if (found.length > 0) return found;
  const towns = index.filter(inAddress);
  const inDistrict = towns.filter(({ district }) =>
    district.some((name) => address.includes(name)),
  );
  return (inDistrict.length > 0 ? inDistrict : towns).map((entry) => entry.area);
}

const spellingsOf = (typed: string): string[] => [typed, ...kanaSpellings(typed)].map(fold);

const townOf = (foldedName: string): string => foldedName.replace(/[\d(].*/, "");

/** Place names vary in ヶ, ケ and が, in their numerals, and in romaji in their long vowels. */
function fold(text: string): string {
  return plainKana(normalize(text).replace(/[ゖけゕ]/g, "か"))
    .replace(/[一二三四五六七八九](?=丁目)/g, (digit) => String(KANJI_DIGITS.indexOf(digit) + 1))
    .replace(/([おこそとのほもよろ])[うお]/g, "$1")
    .replace(/([うくすつぬふむゆる])う/g, "$1");
}

function sortedBy<Entry>(entries: Entry[], textOf: (entry: Entry) => string): Entry[] {
  return entries
    .map((entry) => ({
      entry,
      // Padded, so that 2丁目 comes before 10丁目.
      key: plainKana(normalize(textOf(entry))).replace(/\d+/g, (digits) => digits.padStart(6, "0")),
    }))
    .sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0))
    .map(({ entry }) => entry);
}
