import { plainKana } from "../kana";
import { NEVER_FIRST } from "../letters";

/** How often a kanji was read in each way. Voicing is ignored, since はこ and ばこ are one reading. */
export interface Tally {
  total: number;
  byPlainKana: Map<string, number>;
}

export interface Alignment {
  /** The kana that each character of the text stands for. */
  sounds: string[];
  logLikelihood: number;
}

/** By number of kana, how likely a reading is before anything is known of the kanji. */
const PRIOR_BY_LENGTH = [0, 0.02, 0.05, 0.01, 0.001];
const MAX_KANA_PER_CHARACTER = PRIOR_BY_LENGTH.length - 1;
/** Keeps a reading seen once, perhaps wrongly, from confirming itself. */
const DISCOUNT = 0.97;
/** Longer texts are sentences, which teach little and would take long. */
const MAX_TEXT_LENGTH = 40;

/** A way of reading the text up to some character, which uses the reading up to `end`. */
interface Path {
  end: number;
  logLikelihood: number;
  before: Path | undefined;
}

/** ヶ is left out: it is read か or が, like a kanji. */
function readsAsItself(code: number): boolean {
  return (code >= 0x3041 && code <= 0x3094) || code === 0x30fc;
}

/**
 * Shares a reading out among the characters of its text: 傘立て and かさたて give かさ, た, て.
 * Both are normalised and without punctuation. `null` when one cannot be a reading of the other.
 */
export function align(
  text: string,
  reading: string,
  tallies: ReadonlyMap<string, Tally>,
): Alignment | null {
  if (text === reading) return { sounds: text.split(""), logLikelihood: 0 };
  if (text.length > MAX_TEXT_LENGTH) return null;
  const plainText = plainKana(text);
  const plainReading = plainKana(reading);
  let paths: Path[] = [{ end: 0, logLikelihood: 0, before: undefined }];
  for (let at = 0; at < text.length && paths.length > 0; at++) {
    const left = text.length - at - 1;
    const isKana = readsAsItself(text.charCodeAt(at));
    const tally = isKana ? undefined : tallies.get(text.charAt(at));
    const nextKana =
      left > 0 && readsAsItself(text.charCodeAt(at + 1)) ? plainText[at + 1] : undefined;
    const longer: Path[] = [];
    for (const before of paths) {
      const start = before.end;
      const isLiteral = plainReading[start] === plainText[at];
      if (!isLiteral && (isKana || NEVER_FIRST.includes(reading.charAt(start)))) continue;
      const first = Math.max(start + 1, reading.length - left * MAX_KANA_PER_CHARACTER);
      const last = Math.min(
        start + (isLiteral ? 1 : MAX_KANA_PER_CHARACTER),
        reading.length - left,
      );
      for (let end = first; end <= last; end++) {
        if (nextKana !== undefined && plainReading[end] !== nextKana) continue;
        const step = isLiteral ? 0 : Math.log(likelihood(tally, plainReading, start, end));
        extend(longer, before, end, before.logLikelihood + step);
      }
    }
    paths = longer;
  }
  const whole = paths.find((path) => path.end === reading.length);
  if (!whole) return null;
  const sounds: string[] = [];
  for (let path = whole; path.before; path = path.before) {
    sounds.push(reading.slice(path.before.end, path.end));
  }
  return { sounds: sounds.reverse(), logLikelihood: whole.logLikelihood };
}

/** How likely a kanji or letter is to be read as a stretch of a reading. Always above 0. */
function likelihood(tally: Tally | undefined, reading: string, start: number, end: number): number {
  const prior = PRIOR_BY_LENGTH[end - start] ?? 0;
  if (!tally) return prior;
  const seen = tally.byPlainKana.get(reading.slice(start, end)) ?? DISCOUNT;
  return (prior + (seen - DISCOUNT)) / (1 + tally.total);
}

/** Keeps only the likeliest path to each end. */
function extend(paths: Path[], before: Path, end: number, logLikelihood: number): void {
  for (let at = paths.length - 1; at >= 0; at--) {
    const rival = paths[at];
    if (rival?.end !== end) continue;
    if (logLikelihood > rival.logLikelihood) paths[at] = { end, logLikelihood, before };
    return;
  }
  paths.push({ end, logLikelihood, before });
}
