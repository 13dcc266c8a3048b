import type { FaqIndex } from "./buildIndex";
import { COUNT_BITS, findText, MAX_COUNT } from "./postings";
import type { Term } from "./terms";

export const W: Record<string, number> = {
  kanji: 0.5,
  kanjiPair: 0.7,
  inflected: 0.3,
  word: 1.5,
  hiragana: 0.5,
  synonyms: 1,
  f0: 1,
  f1: 1,
  f2: 1,
  b0: 0.75,
  b1: 0.3,
  b2: 0.75,
  k0: 1.2,
  k1: 1.2,
  k2: 1.2,
  mode: 0,
  K: 1.2,
  about: 0,
  cov: 0,
  pw: 1,
  fb: 0,
  fbn: 3,
};

export function rank(index: FaqIndex, terms: Term[]): Float64Array {
  const N = index.faqs.length;
  const scores = new Float64Array(N);
  const cover = new Float64Array(N);
  let total = 0;
  for (const term of terms) {
    const tf = index.fields.map((field) => {
      const m = new Map<number, number>();
      for (const list of [
        ...term.spellings.map((s) => findText(field, s)),
        ...term.stems.map((s) => field.stems.get(s) ?? []),
      ])
        for (const e of list)
          m.set(e >> COUNT_BITS, (m.get(e >> COUNT_BITS) ?? 0) + (e & MAX_COUNT));
      return m;
    });
    const all = new Set(tf.flatMap((m) => [...m.keys()]));
    const idf = (n: number) => Math.log(1 + (N - n + 0.5) / (n + 0.5)) ** W.pw!;
    const w = W[term.kind]! * ((tf[0]!.size + 0.5) / (all.size + 2)) ** W.about!;
    total += w * idf(all.size);
    for (const d of all) {
      let sum = 0,
        s = 0;
      index.fields.forEach((f, i) => {
        const t =
          (tf[i]!.get(d) ?? 0) / (1 - W["b" + i]! + (W["b" + i]! * f.lengths[d]!) / f.meanLength);
        if (!t) return;
        sum += W["f" + i]! * t;
        s += (W["f" + i]! * idf(W.mode == 1 ? all.size : tf[i]!.size) * t) / (t + W["k" + i]!);
      });
      scores[d]! += w * (W.mode == 2 ? (idf(all.size) * sum) / (sum + W.K!) : s);
      cover[d]! += w * idf(all.size);
    }
  }
  for (let d = 0; d < N; d++) scores[d]! *= (cover[d]! / total) ** W.cov!;
  return scores;
}
