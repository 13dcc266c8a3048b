import type { Work } from "../../work";
import { plainKana } from "../kana";
import { align, type Alignment } from "./align";
import { EVERYDAY_READINGS } from "./everydayReadings";
import { isKanji, KANJI } from "./fold";

/** By number of kana, how likely a reading is before anything is known of the kanji. */
const PRIOR_BY_LENGTH = [0, 0.02, 0.05, 0.01, 0.001];
/** A first pass shares readings out by length alone; each later one by what the last found. */
const LEARNING_PASSES = 2;
/** Keeps a reading seen once, perhaps wrongly, from confirming itself. */
const DISCOUNT = 0.97;
const MAX_SPELLINGS = 8;
const EVERYDAY_WORD = new RegExp([...EVERYDAY_READINGS.keys()].join("|"), "g");

/** How a city reads its kanji, learnt from its own names and readings. */
export class KanjiReadings {
  /** Kanji, then kana, then how often. */
  private readonly counts = new Map<string, Map<string, number>>();
  /** By kanji and unvoiced kana, since はこ and ばこ are one reading. */
  private readonly plainCounts = new Map<string, number>();
  /** The commonest reading in each context. */
  private readonly leaders = new Map<string, { kana: string; lead: number }>();

  /** Learns from normalised pairs of text and reading, both without punctuation. */
  static *learn(pairs: [string, string][]): Work<KanjiReadings> {
    let known = new KanjiReadings();
    for (let pass = 0; pass < LEARNING_PASSES; pass++) {
      const next = new KanjiReadings();
      for (const [text, reading] of [...EVERYDAY_READINGS, ...pairs]) {
        const alignment = known.align(text, reading);
        if (alignment) next.note(text, alignment.sounds);
        yield;
      }
      known = next;
    }
    return known;
  }

  align(text: string, reading: string): Alignment | null {
    return align(text, reading, (character, kana) => {
      const seen = this.plainCounts.get(character + plainKana(kana)) ?? 0;
      const prior = PRIOR_BY_LENGTH[kana.length] ?? 0;
      const total = this.plainCounts.get(character) ?? 0;
      return (prior + Math.max(0, seen - DISCOUNT)) / (1 + total);
    });
  }

  note(text: string, sounds: string[]): void {
    sounds.forEach((kana, at) => {
      const kanji = text.charAt(at);
      if (!isKanji(kanji)) return;
      const counts = this.counts.get(kanji) ?? new Map<string, number>();
      this.counts.set(kanji, counts.set(kana, (counts.get(kana) ?? 0) + 1));
      for (const key of [kanji, kanji + plainKana(kana)]) {
        this.plainCounts.set(key, (this.plainCounts.get(key) ?? 0) + 1);
      }
      for (const context of contextsOf(text, at)) this.vote(context, kana);
    });
  }

  /** The likeliest kana for each character. A kanji that was never read stays as it is. */
  guess(text: string): string[] {
    return text.split("").map((character, at) => {
      if (!isKanji(character)) return character;
      for (const context of contextsOf(text, at)) {
        const leader = this.leaders.get(context);
        if (leader) return leader.kana;
      }
      return character;
    });
  }

  /** Ways to write a text wholly in kana, likeliest first. */
  spell(text: string): string[] {
    if (!KANJI.test(text)) return [];
    const everyday = text.replace(EVERYDAY_WORD, (word) => EVERYDAY_READINGS.get(word) ?? word);
    const likeliest = this.guess(everyday);
    const spellings = new Set([likeliest.join(""), this.guess(text).join("")]);
    likeliest.forEach((_, at) => {
      for (const kana of this.counts.get(everyday.charAt(at))?.keys() ?? []) {
        if (spellings.size >= MAX_SPELLINGS) return;
        spellings.add(likeliest.map((sound, other) => (other === at ? kana : sound)).join(""));
      }
    });
    return [...spellings].filter((spelling) => !KANJI.test(spelling));
  }

  /** A running majority vote, which needs no table of counts. */
  private vote(context: string, kana: string): void {
    const leader = this.leaders.get(context);
    if (!leader || leader.lead === 0) this.leaders.set(context, { kana, lead: 1 });
    else leader.lead += leader.kana === kana ? 1 : -1;
  }
}

/** From most to least telling: its neighbours, then whether it stands in a compound. */
function contextsOf(text: string, at: number): string[] {
  const before = text.charAt(at - 1);
  const kanji = text.charAt(at);
  const after = text.charAt(at + 1);
  const contexts: string[] = [];
  if (isKanji(after)) contexts.push(`${kanji}>${after}`);
  if (isKanji(before)) contexts.push(`${kanji}<${before}`);
  const standing = contexts.length > 0 ? "+" : "=";
  if (after && !isKanji(after) && !isKanji(before)) contexts.push(`${kanji}>${after}`);
  contexts.push(kanji + standing, kanji);
  return contexts;
}
