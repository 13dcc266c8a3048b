import { inSteps, type Work } from "../../work";
import { plainKana } from "../kana";
import { hasKanji, isKanji } from "../letters";
import { align, type Alignment, type Tally } from "./align";
import { EVERYDAY_READINGS } from "./everydayReadings";

/** A first pass shares readings out by length alone; each later one by what the last found. */
const LEARNING_PASSES = 2;
const LESSONS_PER_STEP = 16;
const MAX_SPELLINGS = 8;
const EVERYDAY_WORD = new RegExp([...EVERYDAY_READINGS.keys()].join("|"), "g");
/** A context is the code of the character after, minus that of the kanji before, or one of these. */
const CONTEXT = { inCompound: 0x10000, alone: 0x10001, any: 0x10002 };

interface KnownKanji extends Tally {
  kana: Set<string>;
  /** The commonest reading in each context, by a running majority vote. */
  leaders: Map<number, { kana: string; lead: number }>;
}

/** How a city reads its kanji, learnt from its own names and readings. */
export class KanjiReadings {
  private readonly known = new Map<string, KnownKanji>();

  /** Learns from normalised pairs of text and reading, both without punctuation. */
  static *learn(pairs: [string, string][]): Work<KanjiReadings> {
    const lessons = [...EVERYDAY_READINGS, ...pairs];
    let last = new KanjiReadings();
    for (let pass = 0; pass < LEARNING_PASSES; pass++) {
      const next = new KanjiReadings();
      yield* inSteps(lessons, LESSONS_PER_STEP, ([text, reading]) => {
        const alignment = last.align(text, reading);
        if (alignment) next.note(text, alignment.sounds);
      });
      last = next;
    }
    return last;
  }

  align(text: string, reading: string): Alignment | null {
    return align(text, reading, this.known);
  }

  /** Records the kana of each of a text's first characters. */
  note(text: string, sounds: string[]): void {
    sounds.forEach((kana, at) => {
      const kanji = text.charAt(at);
      if (!isKanji(kanji)) return;
      const known = this.known.get(kanji) ?? this.meet(kanji);
      const plain = plainKana(kana);
      known.total++;
      known.byPlainKana.set(plain, (known.byPlainKana.get(plain) ?? 0) + 1);
      known.kana.add(kana);
      for (const context of contextsOf(text, at)) {
        const leader = known.leaders.get(context);
        if (!leader || leader.lead === 0) known.leaders.set(context, { kana, lead: 1 });
        else leader.lead += leader.kana === kana ? 1 : -1;
      }
    });
  }

  /** The likeliest kana for each character. A kanji that was never read stays as it is. */
  guess(text: string): string[] {
    const sounds = text.split("");
    for (let at = 0; at < sounds.length; at++) {
      const character = text.charAt(at);
      const leaders = isKanji(character) && this.known.get(character)?.leaders;
      if (!leaders) continue;
      const context = contextsOf(text, at).find((each) => leaders.has(each));
      sounds[at] = leaders.get(context ?? CONTEXT.any)?.kana ?? character;
    }
    return sounds;
  }

  /** Ways to write a text wholly in kana, likeliest first. */
  spell(text: string): string[] {
    if (!hasKanji(text)) return [];
    const everyday = text.replace(EVERYDAY_WORD, (word) => EVERYDAY_READINGS.get(word) ?? word);
    const likeliest = this.guess(everyday);
    const spellings = new Set([likeliest.join(""), this.guess(text).join("")]);
    likeliest.forEach((_, at) => {
      for (const kana of this.known.get(everyday.charAt(at))?.kana ?? []) {
        if (spellings.size >= MAX_SPELLINGS) return;
        spellings.add(likeliest.map((sound, other) => (other === at ? kana : sound)).join(""));
      }
    });
    return [...spellings].filter((spelling) => !hasKanji(spelling));
  }

  private meet(kanji: string): KnownKanji {
    const known: KnownKanji = {
      total: 0,
      byPlainKana: new Map(),
      kana: new Set(),
      leaders: new Map(),
    };
    this.known.set(kanji, known);
    return known;
  }
}

/** From most to least telling: its neighbours, then whether it stands in a compound. */
function contextsOf(text: string, at: number): number[] {
  const isLast = at === text.length - 1;
  const followsKanji = at > 0 && isKanji(text.charAt(at - 1));
  const precedesKanji = !isLast && isKanji(text.charAt(at + 1));
  const contexts: number[] = [];
  if (precedesKanji || (!isLast && !followsKanji)) contexts.push(text.charCodeAt(at + 1));
  if (followsKanji) contexts.push(-text.charCodeAt(at - 1));
  contexts.push(followsKanji || precedesKanji ? CONTEXT.inCompound : CONTEXT.alone, CONTEXT.any);
  return contexts;
}
