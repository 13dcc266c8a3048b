import type { LaunchCopy } from "./launchCopy.types";
import { PART_FORMAT } from "./partFiles";

const KEY = "gomi-calendar.launch";
/** The resident's records share the same few megabytes, and must always find room. */
const MAX_LENGTH = 250_000;

// IndexedDB answers only after three round trips, and localStorage at once.
export const launchCopy: LaunchCopy = {
  read(areaId) {
    try {
      const spare = JSON.parse(localStorage.getItem(KEY) ?? "{}");
      return spare.format === PART_FORMAT && spare.areaId === areaId ? spare.stored : null;
    } catch {
      return null;
    }
  },

  write(areaId, stored) {
    const text = JSON.stringify({ format: PART_FORMAT, areaId, stored });
    try {
      // First, so that a refused write leaves no older days behind.
      localStorage.removeItem(KEY);
      if (text.length <= MAX_LENGTH) localStorage.setItem(KEY, text);
    } catch {
      // The next launch waits for the file instead.
    }
  },
};
