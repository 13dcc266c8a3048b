import { createHash } from "node:crypto";

import type { Row } from "../source/row";
import { nameKey, plain } from "../values/text";

/** Short, safe in a file name or URL, and the same however the names are spaced or typed. */
export function idFromNames(...names: string[]): string {
  return createHash("sha256").update(names.map(nameKey).join("\0")).digest("hex").slice(0, 12);
}

/** The id column's text, or `""`. */
export const givenId = <Field extends string>(row: Row<Field | "id">): string =>
  plain(row.text("id"));

/** Hands out one sheet's ids. They never depend on a row's position, so rows may be sorted. */
export class IdRegister {
  private readonly rowsById = new Map<string, number>();

  /** The row's own id, or one made from `names`. `undefined` when an earlier row has it. */
  claim<Field extends string>(
    row: Row<Field | "id">,
    nameField: Field,
    ...names: string[]
  ): string | undefined {
    const given = givenId(row);
    const id = given || idFromNames(...names);
    const other = this.rowsById.get(id);
    if (other === undefined) {
      this.rowsById.set(id, row.number);
      return id;
    }
    if (given) row.error("duplicateId", "id", { other });
    else row.error("duplicateName", nameField, { other });
    return undefined;
  }
}
