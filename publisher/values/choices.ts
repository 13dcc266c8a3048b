import { accept, refuse, type Parser } from "./parsed";
import { wordKey } from "./text";

/** Each code with the other words for it, spaces between them. The first is the usual Japanese. */
export type Vocabulary<Code extends string> = Record<Code, string>;

/** Finds the code that a word stands for, whatever its width or case. */
export function lookUpIn<Code extends string>(
  vocabulary: Vocabulary<Code>,
): (word: string) => Code | undefined {
  const codes = new Map<string, Code>();
  for (const code of Object.keys(vocabulary) as Code[]) {
    for (const word of [code, ...vocabulary[code].split(" ")]) {
      if (word) codes.set(wordKey(word), code);
    }
  }
  return (word) => codes.get(wordKey(word));
}

export const japaneseFor = <Code extends string>(vocabulary: Vocabulary<Code>, code: Code) =>
  vocabulary[code].split(" ")[0]!;

/** Both names of a code, for a message: `cancel (休止)`. */
export function bothNames<Code extends string>(vocabulary: Vocabulary<Code>, code: Code): string {
  const japanese = japaneseFor(vocabulary, code);
  return japanese ? `${code} (${japanese})` : code;
}

export function choiceOf<Code extends string>(vocabulary: Vocabulary<Code>): Parser<Code> {
  const lookUp = lookUpIn(vocabulary);
  const codes = Object.keys(vocabulary) as Code[];
  const choices = codes.map((code) => bothNames(vocabulary, code)).join(", ");
  return (text) => {
    const code = lookUp(text);
    return code ? accept(code) : refuse("badChoice", { choices });
  };
}
