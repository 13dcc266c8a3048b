import { typeIdsOf } from "../../content/itemTypes";
import type { Item } from "../../content/types";
import { inSteps, type Work } from "../../work";
import { normalize } from "../normalize";

const ITEMS_PER_STEP = 128;

/**
 * The items that are sure to head a search, found without an index: those named exactly as typed,
 * or else read so. When they go in different bins, only the index can say which comes first.
 */
export function* findByName(items: Item[], query: string): Work<Item[]> {
  const typed = normalize(query);
  const named: Item[] = [];
  const read: Item[] = [];
  yield* inSteps(typed ? items : [], ITEMS_PER_STEP, (item) => {
    if (normalize(item.name) === typed) named.push(item);
    else if (normalize(item.reading) === typed) read.push(item);
  });
  const found = named.length > 0 ? named : read;
  return new Set(found.map((item) => JSON.stringify(typeIdsOf(item)))).size === 1 ? found : [];
}
