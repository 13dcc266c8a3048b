import type { Entry } from "./types";

/** Normalised words for each material, which often decides the bin. Longer words come first. */
const MATERIALS = [
  "金属|きんぞく|あるみ|すてんれす|すちーる|ほーろー|ぶりき|真鍮|鉄|銅",
  "ぷらすちっく|ぷらすてぃっく|ぷら(?![ぐんいもずちねす])|樹脂|びにーる|あくりる|しりこん",
  "木|もくせい|竹|籐",
  "紙",
  "がらす",
  "陶磁器|陶器|とうき|磁器|せともの|瀬戸物|せらみっく",
  "布|革",
];
const ANY_MATERIAL = new RegExp(MATERIALS.map((words) => `(${words})`).join("|"), "g");
const LEADING_MATERIAL = new RegExp(`^(${MATERIALS.join("|")})(?:製の?|せいの?|の|でできた)?(.*)$`);
const BRACKET = /\(.*/;

/** A material as a number, and the rest of a normalised text that begins with one. */
export function splitMaterial(
  text: string,
): { material: number; word: string; rest: string } | null {
  const [, word, rest = ""] = LEADING_MATERIAL.exec(text) ?? [];
  const material = word === undefined ? undefined : materialsIn(word)[0];
  return word === undefined || material === undefined ? null : { material, word, rest };
}

export function materialsIn(text: string): number[] {
  return [...text.matchAll(ANY_MATERIAL)].map((match) => match.slice(1).findIndex(Boolean));
}

/** 1 when an item's brackets allow the material, -1 when they rule it out, 0 when they are silent. */
export function materialFit({ name }: Entry, material: number): number {
  const note = BRACKET.exec(name)?.[0] ?? "";
  const named = materialsIn(note);
  if (named.length === 0) return 0;
  return named.includes(material) === note.includes("以外") ? -1 : 1;
}
