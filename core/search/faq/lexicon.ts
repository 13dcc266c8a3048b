import { normalize } from "../normalize";
import { stem } from "./english";
import { SYNONYMS } from "./synonyms";

/** One meaning, and the ways in which a FAQ may write it. */
export interface Concept {
  /** Normalised Japanese. */
  spellings: string[];
  stems: string[];
}

/** Wording that makes a sentence a polite question, and says nothing of its subject. */
const FILLERS = `
  教えて 教え 知りたい 聞きたい 下さい 欲しい 出来る 出来ま 出来な 良い 良く 宜しい 頂け 頂き 貰え 貰い 分かり
  分から お願い 可能 場合 大丈夫 私 何か 何を 何が 何です 思い 思う 思って 有り
  おしえて しりたい ください ほしい おねがい だいじょうぶ わかり わから わかん よろしい いただけ いただき
  です でしょう ます ません ました ましょう でした ない なく なかった たい たく たら れば けど けれど
  ですが ですか ますか ますが ませんか でしょうか のです んです のか かな かしら から まで より など とか だけ
  ので のに には では とは にも でも ても について として という って よう ため こと もの とき ところ
  する すれば すると した して します しまい しまっ され させ できる できま できな でき ある あり あれば あっ
  いる いま なる なり なっ もらえ もらい もらう もらっ くれ られ れる いい よい いけ
  どう どこ どの どれ どちら どんな どのよう どうやって いつ なに なぜ なん だれ
  これ それ あれ この その あの もう まだ また もっと そのまま ちょっと すみません
`;

export interface Lexicon {
  /** A concept, or `null` for a filler. */
  japanese: Map<string, Concept | null>;
  english: Map<string, Concept>;
  longestEntry: number;
}

let lexicon: Lexicon | undefined;

/** Built on first use, to keep it out of the app's start-up. */
export function getLexicon(): Lexicon {
  return (lexicon ??= readLexicon());
}

const wordsOf = (text: string): string[] => text.match(/\S+/g) ?? [];
const isEnglish = (word: string): boolean => word < "\x7f";

function readLexicon(): Lexicon {
  const japanese = new Map<string, Concept | null>(wordsOf(FILLERS).map((word) => [word, null]));
  const english = new Map<string, Concept>();
  for (const line of SYNONYMS.trim().split("\n")) {
    const [written = [], readings = []] = line.split("/").map(wordsOf);
    const concept: Concept = {
      spellings: written.filter((word) => !isEnglish(word)).map(normalize),
      stems: [...new Set(written.filter(isEnglish).map(stem))],
    };
    for (const word of [...concept.spellings, ...readings]) japanese.set(word, concept);
    for (const word of concept.stems) english.set(word, concept);
  }
  const longestEntry = Math.max(...[...japanese.keys()].map((word) => word.length));
  return { japanese, english, longestEntry };
}
