import type { Item } from "./types";

/** Every waste type that an item can go in, the usual one first. */
export function typeIdsOf(item: Item): string[] {
  return [item.wasteTypeId, ...(item.otherWasteTypeIds ?? [])];
}

export function goesIn(item: Item, wasteTypeId: string): boolean {
  return (
    item.wasteTypeId === wasteTypeId || (item.otherWasteTypeIds?.includes(wasteTypeId) ?? false)
  );
}
