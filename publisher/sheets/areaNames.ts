import type { Area } from "@core/content/types";

import { append, unique } from "../collections";
import { accept, refuse, type Parsed } from "../values/parsed";
import { ANY_SEPARATOR, nameKey, splitList } from "../values/text";

const EVERYWHERE = /^(?:全域|市内全域|全地区|全地域|全て|すべて|全部|all)$/;
const MAX_LISTED = 5;

/** Finds the areas that exceptions and notices name. */
export class AreaNames {
  private readonly byName = new Map<string, Area[]>();
  private readonly byDistrict = new Map<string, Area[]>();

  constructor(readonly all: Area[]) {
    for (const area of all) {
      const names = [area.id, area.name, area.districtName + area.name];
      for (const key of unique(names.map(nameKey))) append(this.byName, key, area);
      append(this.byDistrict, nameKey(area.districtName), area);
    }
  }

  readonly parseDistricts = (text: string): Parsed<Area[]> =>
    this.parseList(text, (name) => {
      const areas = this.byDistrict.get(nameKey(name)) ?? this.everywhere(name);
      return areas ? accept(areas) : refuse("unknownDistrict", { name });
    });

  /** Areas by id or name, or whole districts. `within` narrows it to some districts' areas. */
  parseAreas(text: string, within?: Set<Area>): Parsed<Area[]> {
    const inside = (areas: Area[] = []): Area[] => areas.filter((a) => within?.has(a) ?? true);
    return this.parseList(text, (name) => {
      const named = inside(this.byName.get(nameKey(name)));
      const district = inside(this.byDistrict.get(nameKey(name)));
      if (named.length === 0) {
        const areas = district.length > 0 ? district : inside(this.everywhere(name));
        return areas.length > 0 ? accept(areas) : refuse("unknownArea", { name });
      }
      const meanings = unique(within ? named : [...named, ...district]);
      if (meanings.length === 1) return accept(meanings);
      const listed = meanings.slice(0, MAX_LISTED);
      const areas = listed.map((area) => `${area.districtName} ${area.name} (${area.id})`);
      return refuse("ambiguousArea", { name, areas: areas.join(", ") });
    });
  }

  private everywhere(name: string): Area[] | undefined {
    return EVERYWHERE.test(nameKey(name)) ? this.all : undefined;
  }

  /** A name may itself hold commas, so the whole cell is tried first, and then each line. */
  private parseList(
    text: string,
    parseOne: (name: string) => Parsed<Area[]>,
    [separator, ...finer]: RegExp[] = [/\n/, /[、､]/, ANY_SEPARATOR],
  ): Parsed<Area[]> {
    const whole = parseOne(text);
    if (whole.ok || whole.code === "ambiguousArea" || !separator) return whole;
    const parts = splitList(text, separator).map((part) => this.parseList(part, parseOne, finer));
    const areas = unique(parts.flatMap((part) => (part.ok ? part.value : [])));
    return parts.find((part) => !part.ok) ?? (areas.length > 0 ? accept(areas) : whole);
  }
}
