import type { WasteType } from "../content/types";

/** In half-width characters: what a month cell holds on the narrowest phone. */
const MAX_WIDTH = 6;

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
  let width = 0;
  const fitting = [...name].filter(
    (character) => (width += character > "\u00ff" ? 2 : 1) <= MAX_WIDTH,
  );
  // Unmarked, the start of 空き缶・ペットボトル would read as cans alone.
  return fitting.length === [...name].length
    ? name
    : `${fitting.join("").replace(/[\s・(（]+$/, "")}…`;
}
