const NONE: never[] = [];

/** Stays a small integer, which maps hash fastest. A rare collision only adds candidates. */
function pairCode(first: number, second: number): number {
  return ((first & 0x7fff) << 15) ^ second;
}

/** Finds the values whose key holds a given text, through the characters and pairs in each key. */
export class GramIndex<Value extends { key: string }> {
  readonly values: Value[] = [];
  private readonly postings = new Map<number, Value[]>();

  /** The first and last characters of a key only mark its ends, and are not indexed alone. */
  add(value: Value): void {
    this.values.push(value);
    const { key } = value;
    let previous = key.charCodeAt(0);
    for (let at = 1; at < key.length; at++) {
      const code = key.charCodeAt(at);
      this.post(pairCode(previous, code), value);
      if (at < key.length - 1) this.post(code, value);
      previous = code;
    }
  }

  /** A short list that has every value whose key holds `text`, and maybe others. */
  candidates(text: string): readonly Value[] {
    if (text.length === 1) return this.postings.get(text.charCodeAt(0)) ?? NONE;
    let rarest: readonly Value[] = this.values;
    for (let at = 1; at < text.length && rarest.length > 0; at++) {
      const values = this.postings.get(pairCode(text.charCodeAt(at - 1), text.charCodeAt(at)));
      if (!values || values.length < rarest.length) rarest = values ?? NONE;
    }
    return rarest;
  }

  containing(text: string): Value[] {
    return this.candidates(text).filter((value) => value.key.includes(text));
  }

  /** From 0 for a text that every key holds to 1 for one that none does. */
  rarity(text: string): number {
    return 1 - Math.log(1 + this.candidates(text).length) / Math.log(2 + this.values.length);
  }

  private post(code: number, value: Value): void {
    const values = this.postings.get(code);
    if (!values) this.postings.set(code, [value]);
    else if (values[values.length - 1] !== value) values.push(value);
  }
}

export function addTo<Key, Value>(lists: Map<Key, Value[]>, key: Key, value: Value): void {
  const list = lists.get(key);
  if (!list) lists.set(key, [value]);
  else if (list[list.length - 1] !== value) list.push(value);
}
