import type { WasteType } from "../content/types";

/** What a month cell holds on the narrowest phone: a line of letters, or two lines of kana. */
const MAX_LENGTH = 6;
/** A longer name keeps only a line. */
const LINE = { letters: 5, kana: 3 };

/** A name for each type's month cells: the city's own, or as much of the name as tells it apart. */
export function shortNames(types: WasteType[]): Map<string, string> {
  const candidates = types.map(
    (type) => type.shortName || clip(type.name.replace(/(?!^)(ごみ|ゴミ)$/, "")),
  );
  return new Map(
    types.map((type, at) => {
      const name = candidates[at]!;
      const isAmbiguous = candidates.indexOf(name) !== candidates.lastIndexOf(name);
      return [type.id, isAmbiguous ? type.name : name];
    }),
  );
}

function clip(name: string): string {
  const characters = [...name];
  if (characters.length <= MAX_LENGTH) return name;
  const start = characters.slice(0, name > "\u00ff" ? LINE.kana : LINE.letters).join("");
  // Unmarked, the start of 空き缶・ペットボトル would read as cans alone.
  return `${start.replace(/[\s・(（]+$/, "")}…`;
}
