// FlashList reuses a row's element where it lies, but Tab and screen readers follow the document.
import type { View } from "react-native";

export const rowNumberProps = (index: number): object => ({ dataSet: { row: index } });

const precedes = (first: Node, second: Node): boolean =>
  Boolean(first.compareDocumentPosition(second) & Node.DOCUMENT_POSITION_FOLLOWING);

/** Moves the rows that are out of place, around the focused one: a moved element loses the focus. */
export function putRowsInOrder(list: View | null): void {
  if (!list) return;
  const rows = [...(list as unknown as Element).querySelectorAll<HTMLElement>("[data-row]")].sort(
    (a, b) => Number(a.dataset.row) - Number(b.dataset.row),
  );
  const focused = rows.findIndex((row) => row.contains(document.activeElement));
  const anchor = focused >= 0 ? focused : Math.floor(rows.length / 2);
  for (let at = anchor + 1; at < rows.length; at++)
    if (!precedes(rows[at - 1]!, rows[at]!)) rows[at - 1]!.after(rows[at]!);
  for (let at = anchor - 1; at >= 0; at--)
    if (!precedes(rows[at]!, rows[at + 1]!)) rows[at + 1]!.before(rows[at]!);
}
