/** Below this are kana and letters, each of which is in so many keys that listing them costs most. */
const FIRST_KANJI = 0x3400;

/** Stays a small integer, which maps hash fastest. A rare collision only adds candidates. */
function pairCode(first: number, second: number): number {
  return ((first & 0x7fff) << 15) ^ second;
}

interface Indexed {
  key: string;
  /** Scratch space for `best`, which leaves it at 0. Cheaper than a map for each search. */
  tally: number;
}

/** Finds the values whose key holds a given text, through the characters and pairs in each key. */
export class GramIndex<Value extends Indexed> {
  private readonly values: Value[] = [];
  private readonly postings = new Map<number, Value[]>();

  /** Every value must be added before the first look-up. */
  add(value: Value): void {
    const { values, postings } = this;
    const { key } = value;
    values.push(value);
    let previous = key.charCodeAt(0);
    for (let at = 1; at < key.length; at++) {
      const code = key.charCodeAt(at);
      addTo(postings, pairCode(previous, code), value);
      if (code >= FIRST_KANJI) addTo(postings, code, value);
      previous = code;
    }
  }

  /** A short list that has every value whose key holds `text`, and maybe others. */
  candidates(text: string): readonly Value[] {
    if (text.length === 1) return this.holding(text);
    let rarest: readonly Value[] = this.values;
    for (let at = 1; at < text.length; at++) {
      const values = this.postings.get(pairCode(text.charCodeAt(at - 1), text.charCodeAt(at)));
      if (!values) return [];
      if (values.length < rarest.length) rarest = values;
    }
    return rarest;
  }

  /** From 0 for a text that every key holds to 1 for one that none does. */
  rarity(text: string): number {
    return 1 - Math.log(1 + this.candidates(text).length) / Math.log(2 + this.values.length);
  }

  /** The values whose keys hold the most weight for their length plus `damping`, best first. */
  best(weights: Map<string, number>, count: number, damping: number): Value[] {
    const touched: Value[] = [];
    weights.forEach((weight, text) => {
      for (const value of this.candidates(text)) {
        if (text.length > 2 && !value.key.includes(text)) continue;
        if (value.tally === 0) touched.push(value);
        value.tally += weight / (value.key.length + damping);
      }
    });
    const best: Value[] = [];
    let least = 0;
    for (const value of touched) {
      if (value.tally <= least) continue;
      let at = Math.min(best.length, count - 1);
      while (at > 0 && (best[at - 1]?.tally ?? 0) < value.tally) at--;
      best.splice(at, 0, value);
      if (best.length > count) best.pop();
      least = best[count - 1]?.tally ?? 0;
    }
    for (const value of touched) value.tally = 0;
    return best;
  }

  /** A kana or letter is listed when it is first asked for. */
  private holding(character: string): readonly Value[] {
    const code = character.charCodeAt(0);
    const listed = this.postings.get(code);
    if (listed || code >= FIRST_KANJI) return listed ?? [];
    const values = this.values.filter(({ key }) => key.includes(character));
    this.postings.set(code, values);
    return values;
  }
}

/** Adds a value to a key's list, unless it was the last one added there. */
export function addTo<Key, Value>(lists: Map<Key, Value[]>, key: Key, value: Value): void {
  const list = lists.get(key);
  if (!list) lists.set(key, [value]);
  else if (list[list.length - 1] !== value) list.push(value);
}
