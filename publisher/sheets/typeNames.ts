import { groupBy, unique } from "../collections";
import { accept, refuse, type Parsed } from "../values/parsed";
import { ANY_SEPARATOR, LIST_SEPARATOR, nameKey, splitList } from "../values/text";
import type { WasteTypeSheet } from "./wasteTypes";

/** Finds the waste types that the other sheets name. Nothing is matched by likeness. */
export class TypeNames {
  private readonly idsByKey = new Map<string, string>();
  private readonly known: string;
  /** The names and other names, in `nameKey` form. */
  private readonly fullNames: string[];

  constructor(types: WasteTypeSheet["types"]) {
    this.known = types.map(({ type }) => type.name).join("、");

    for (const field of ["name", "otherNames"] as const) {
      for (const { type, row } of types) {
        const text = row.text(field);
        // A whole line counts too, for a name that itself holds a 、.
        const names = field === "name" ? [text] : [...splitList(text), ...splitList(text, /\n/)];
        for (const name of names) {
          const owner = this.idsByKey.get(nameKey(name)) ?? type.id;
          this.idsByKey.set(nameKey(name), owner);
          if (owner === type.id) continue;
          const other = types.find((entry) => entry.type.id === owner)!.row.number;
          row.error("typeNameTwice", field, { name, other });
        }
      }
    }
    this.fullNames = [...this.idsByKey.keys()];

    // An id, a short name or an English name counts where it can mean only one type.
    const lesser = types.flatMap(({ type, row }) =>
      [type.id, type.shortName, row.english("name")].flatMap((name) =>
        name ? [{ key: nameKey(name), id: type.id }] : [],
      ),
    );
    for (const [key, claims] of groupBy(lesser, (claim) => claim.key)) {
      const [id, rival] = unique(claims.map((claim) => claim.id));
      if (!rival && !this.idsByKey.has(key)) this.idsByKey.set(key, id!);
    }
  }

  find(name: string): string | undefined {
    return this.idsByKey.get(nameKey(name));
  }

  isMentionedIn(text: string): boolean {
    const key = nameKey(text);
    return this.fullNames.some((name) => key.includes(name));
  }

  /** One type, or several with `、` between them. */
  readonly parseList = (text: string): Parsed<string[]> => this.parse(text, [LIST_SEPARATOR]);

  /** Also types collected together under one heading, such as `びん・缶`. */
  readonly parseGroup = (text: string): Parsed<string[]> =>
    this.parse(text, [LIST_SEPARATOR, ANY_SEPARATOR, /[・･/／]/]);

  private parse(text: string, separators: RegExp[]): Parsed<string[]> {
    const ids = this.resolve(text, separators);
    return ids?.length ? accept(unique(ids)) : refuse("unknownType", { known: this.known });
  }

  private resolve(text: string, [separator, ...finer]: RegExp[]): string[] | undefined {
    const id = this.find(text);
    if (id || !separator) return id ? [id] : undefined;
    const parts = splitList(text, separator).map((part) => this.resolve(part, finer));
    return parts.includes(undefined) ? undefined : (parts.flat() as string[]);
  }
}
