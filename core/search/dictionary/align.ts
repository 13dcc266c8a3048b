import { plainKana } from "../kana";

/** The likelihood, above 0, that a kanji or letter is read as these kana. */
export type Likelihood = (character: string, kana: string) => number;

export interface Alignment {
  /** The kana that each character of the text stands for. */
  sounds: string[];
  logLikelihood: number;
}

const MAX_KANA_PER_CHARACTER = 4;
/** Longer texts are sentences, which teach little and would take long. */
const MAX_TEXT_LENGTH = 40;
const NEVER_FIRST = "ぁぃぅぇぉっゃゅょんー";

/** A way of reading the text up to some character. */
interface Path {
  end: number;
  kana: string;
  logLikelihood: number;
  before: Path | undefined;
}

/** ヶ is left out: it is read か or が, like a kanji. */
function readsAsItself(character: string): boolean {
  return (character >= "ぁ" && character <= "ゔ") || character === "ー";
}

/**
 * Shares a reading out among the characters of its text: 傘立て and かさたて give かさ, た, て.
 * Both are normalised and without punctuation. `null` when one cannot be a reading of the other.
 */
export function align(text: string, reading: string, likelihood: Likelihood): Alignment | null {
  if (text === reading) return { sounds: text.split(""), logLikelihood: 0 };
  if (text.length > MAX_TEXT_LENGTH) return null;
  const plainText = plainKana(text);
  const plainReading = plainKana(reading);
  let paths: Path[] = [{ end: 0, kana: "", logLikelihood: 0, before: undefined }];
  for (let at = 0; at < text.length && paths.length > 0; at++) {
    const character = text.charAt(at);
    const next = text.charAt(at + 1);
    const left = text.length - at - 1;
    const bestByEnd = new Map<number, Path>();
    for (const before of paths) {
      const start = before.end;
      const isLiteral = plainReading[start] === plainText[at];
      if (!isLiteral && (readsAsItself(character) || NEVER_FIRST.includes(reading.charAt(start)))) {
        continue;
      }
      const last = Math.min(
        start + (isLiteral ? 1 : MAX_KANA_PER_CHARACTER),
        reading.length - left,
      );
      const first = Math.max(start + 1, reading.length - left * MAX_KANA_PER_CHARACTER);
      for (let end = first; end <= last; end++) {
        if (readsAsItself(next) && plainReading[end] !== plainText[at + 1]) continue;
        const kana = reading.slice(start, end);
        const step = isLiteral ? 0 : Math.log(likelihood(character, kana));
        const logLikelihood = before.logLikelihood + step;
        if (logLikelihood > (bestByEnd.get(end)?.logLikelihood ?? -Infinity)) {
          bestByEnd.set(end, { end, kana, logLikelihood, before });
        }
      }
    }
    paths = [...bestByEnd.values()];
  }
  const whole = paths.find((path) => path.end === reading.length);
  if (!whole) return null;
  const sounds: string[] = [];
  for (let path = whole; path.before; path = path.before) sounds.push(path.kana);
  return { sounds: sounds.reverse(), logLikelihood: whole.logLikelihood };
}
