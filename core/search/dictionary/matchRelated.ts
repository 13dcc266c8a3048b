import { plainKana } from "../kana";
import { type Findings, TIER } from "./findings";
import { isKanji, JAPANESE, soundKey, withoutPunctuation } from "./fold";
import { materialFit, materialsIn } from "./materials";
import { overlap, type Probe, type StandIn, weigh } from "./overlap";
import { STAND_INS } from "./synonyms";
import type { DictionaryIndex, Term } from "./types";

export const P = { cand: 60, min: 0.3, mat: 0.06, alias: 0.03, note: 0.1, damp: 4, maxPost: 0.05 };
const MAX_QUERY_LENGTH = 30;
const MAX_STAND_IN_LENGTH = 8;

/** Items that share words with a text the city never listed: 応接用ソファ is a ソファー. */
export function matchRelated(index: DictionaryIndex, found: Findings, subject: string): void {
  const text = withoutPunctuation(subject).slice(0, MAX_QUERY_LENGTH);
  if (!JAPANESE.test(text)) return;
  const probe: Probe = {
    text,
    plain: plainKana(text),
    weights: weigh(index, text),
    standIns: standInsFor(index, text),
  };
  const [material] = materialsIn(text);
  for (const term of shortlist(index, probe)) {
    const { score: shared, needles } = overlap(index, probe, term);
    if (shared < P.min) continue;
    let score = shared - (term.alias === undefined ? 0 : P.alias);
    if (material !== undefined) score += P.mat * materialFit(term.entry, material);
    found.add(term, "related", TIER.related, -score, needles);
  }
}

/** Synonyms of the words in the text, and the kana for its kanji. */
function standInsFor(index: DictionaryIndex, text: string): StandIn[] {
  const standIns: StandIn[] = [];
  for (let start = 0; start < text.length; start++) {
    for (let end = Math.min(text.length, start + MAX_STAND_IN_LENGTH); end > start; end--) {
      for (const word of STAND_INS.get(text.slice(start, end)) ?? []) {
        standIns.push({ start, end, text: word, isReading: false });
      }
    }
  }
  for (const { 0: run, index: start } of text.matchAll(/[々㐀-鿿]+[ぁ-ゖ]?/g)) {
    for (const word of new Set([run, run.replace(/[ぁ-ゖ]$/, "")])) {
      const [kana = ""] = index.readings.spell(word);
      if (kana.length > 1)
        standIns.push({ start, end: start + word.length, text: kana, isReading: true });
    }
  }
  return standIns;
}

/** The terms that share the most, and the rarest, kanji and pairs of sounds with the text. */
function shortlist({ grams }: DictionaryIndex, probe: Probe): Term[] {
  const pieces = new Set<string>();
  for (const text of [probe.text, ...probe.standIns.map((standIn) => standIn.text)]) {
    const key = soundKey(text);
    for (let at = 0; at < key.length; at++) {
      if (isKanji(key.charAt(at))) pieces.add(key.charAt(at));
      if (at > 0) pieces.add(key.slice(at - 1, at + 1));
    }
  }
  const shared = new Map<Term, number>();
  for (const piece of pieces) {
    const weight = grams.rarity(piece);
    for (const term of grams.candidates(piece)) {
      if (term.role !== "variant")
        shared.set(term, (shared.get(term) ?? 0) + weight / (term.key.length + P.damp));
    }
  }
  const scores = Float64Array.from(shared.values()).sort();
  const least = scores[scores.length - P.cand] ?? 0;
  const terms: Term[] = [];
  shared.forEach((score, term) => {
    if (score >= least) terms.push(term);
  });
  return terms;
}
