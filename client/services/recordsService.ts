import AsyncStorage from "@react-native-async-storage/async-storage";

import { oneAtATime } from "./oneAtATime";

const inTurn = oneAtATime();
const entriesOf = (key: string): string[] => [key, `${key}.spare`];

/** The resident's records as JSON, written twice so that one damaged entry loses nothing. */
export const recordsService = {
  /**
   * The first of the two entries that `isSound` accepts, or `null`. It rejects when one could not
   * be read at all and the other is no use: the records may still be there.
   */
  async read<Value>(key: string, isSound: (json: unknown) => json is Value): Promise<Value | null> {
    const entries = entriesOf(key);
    const reads = await Promise.allSettled(entries.map((entry) => AsyncStorage.getItem(entry)));
    const texts = reads.flatMap((read) => (read.status === "fulfilled" ? [read.value] : []));
    const failure = reads.find((read) => read.status === "rejected");
    for (const text of texts) {
      const json = parseJson(text);
      if (text === null || !isSound(json)) continue;
      // Mended now: months may pass before the next change, and a second fault would lose all.
      const faulty = failure ? [] : entries.filter((_entry, at) => texts[at] !== text);
      writeEntries(faulty, text).catch(() => {});
      return json;
    }
    if (failure) throw failure.reason;
    return null;
  },

  write: (key: string, value: unknown): Promise<void> =>
    writeEntries(entriesOf(key), JSON.stringify(value)),
};

function writeEntries(entries: string[], text: string): Promise<void> {
  return inTurn(async () => {
    for (const entry of entries) await AsyncStorage.setItem(entry, text);
  });
}

function parseJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? "null");
  } catch {
    return null;
  }
}
