import AsyncStorage from "@react-native-async-storage/async-storage";

import { oneAtATime } from "./oneAtATime";

const inTurn = oneAtATime();
const spareKey = (key: string): string => `${key}.spare`;

/** The resident's records as JSON, written twice so that one damaged entry loses nothing. */
export const recordsService = {
  /**
   * The first of the two entries that `isSound` accepts, or `null`. It rejects when one could not
   * be read at all and the other is no use: the records may still be there.
   */
  async read<Value>(key: string, isSound: (json: unknown) => json is Value): Promise<Value | null> {
    let readFailure: unknown;
    for (const entry of [key, spareKey(key)]) {
      try {
        const json: unknown = JSON.parse((await AsyncStorage.getItem(entry)) ?? "null");
        if (isSound(json)) return json;
      } catch (error) {
        if (!(error instanceof SyntaxError)) readFailure = error;
      }
    }
    if (readFailure) throw readFailure;
    return null;
  },

  write: (key: string, value: unknown): Promise<void> =>
    inTurn(async () => {
      const text = JSON.stringify(value);
      await AsyncStorage.setItem(key, text);
      await AsyncStorage.setItem(spareKey(key), text);
    }),
};
