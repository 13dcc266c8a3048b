import { hasJapanese, isAllKana, isKanji } from "../letters";
import { type Findings, TIER } from "./findings";
import { soundKey, withoutPunctuation } from "./fold";
import { materialFit, materialsIn } from "./materials";
import { makeProbe, overlap, type Probe, type StandIn } from "./overlap";
import { STAND_INS } from "./synonyms";
import type { DictionaryIndex, Term } from "./types";

const SHORTLIST_SIZE = 100;
/** Keeps the shortest terms from filling the shortlist. */
const LENGTH_DAMPING = 4;
const MIN_SCORE = 0.3;
/** Kana are shared by chance more often than kanji. */
const MIN_KANA_SCORE = 0.45;
const MATERIAL_BONUS = 0.06;
const ALIAS_PENALTY = 0.03;
const MAX_QUERY_LENGTH = 30;
const MAX_STAND_IN_LENGTH = 8;
/** A run of kanji, with the kana that may inflect it. */
const KANJI_WORD = /([々㐀-鿿]+)[ぁ-ゖ]?/g;

/** Items that share words with a text the city never listed: 応接用ソファ is a ソファー. */
export function matchRelated(index: DictionaryIndex, found: Findings, subject: string): void {
  const text = withoutPunctuation(subject).slice(0, MAX_QUERY_LENGTH);
  if (!hasJapanese(text)) return;
  const probe = makeProbe(index, text, standInsFor(index, text));
  const minScore = isAllKana(text) ? MIN_KANA_SCORE : MIN_SCORE;
  const [material] = materialsIn(text);
  for (const term of shortlist(index, probe)) {
    const { score, needles } = overlap(index, probe, term);
    if (score < minScore) continue;
    const fit = material === undefined ? 0 : materialFit(term.entry, material);
    const penalty = term.alias === undefined ? 0 : ALIAS_PENALTY;
    found.add(term, "related", TIER.related, penalty - score - fit * MATERIAL_BONUS, needles);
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
  for (const { 0: inflected, 1: stem = "", index: start } of text.matchAll(KANJI_WORD)) {
    for (const word of new Set([inflected, stem])) {
      const [kana = ""] = index.readings.spell(word);
      if (kana.length > 1)
        standIns.push({ start, end: start + word.length, text: kana, isReading: true });
    }
  }
  return standIns;
}

/** The terms that share the most, and the rarest, kanji and pairs of sounds with the text. */
function shortlist({ grams }: DictionaryIndex, { text, standIns }: Probe): Term[] {
  const weights = new Map<string, number>();
  const key = soundKey(text);
  for (let at = 0; at < key.length; at++) {
    const pieces = [
      isKanji(key.charAt(at)) ? key.charAt(at) : "",
      at > 0 ? key.slice(at - 1, at + 1) : "",
    ];
    for (const piece of pieces) if (piece) weights.set(piece, grams.rarity(piece));
  }
  for (const standIn of standIns) {
    const piece = soundKey(standIn.text);
    // One look-up stands for the whole word, and is worth what its pairs would be.
    if (piece.length > 1 || isKanji(piece))
      weights.set(piece, grams.rarity(piece) * Math.max(1, standIn.end - standIn.start - 1));
  }
  return grams.best(weights, SHORTLIST_SIZE, LENGTH_DAMPING);
}
