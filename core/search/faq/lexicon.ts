import type { Work } from "../../work";
import { normalize } from "../normalize";
import { stem } from "./english";
import type { Forms } from "./postings";
import { SYNONYMS } from "./synonyms";

/** Wording that makes a sentence a polite question, and says nothing of its subject. */
const FILLERS = `
  教えて 教え 知りたい 聞きたい 下さい 欲しい 出来る 出来 良い 良く 宜しい 頂け 頂き 貰え 貰い 分かり
  分から お願い 可能 場合 大丈夫 私 何か 何を 何が 何です 思い 思う 思って 有り
  おしえて しりたい ください ほしい おねがい だいじょうぶ わかり わから わかん よろしい いただけ いただき
  です でしょう ます ません ました ましょう でした ない なく なかった たい たく たら れば けど けれど
  のです んです のでしょう んでしょう のか かな かしら から まで より など とか だけ くらい ぐらい っぽい
  ので のに には では とは にも でも ても について において による によって として という って よう ため こと もの とき ところ
  する すれば すると した して します しまい しまっ され させ できる でき ある あり あれば あっ
  いる います いません いました なる なり なっ もらえ もらい もらう もらっ くれ られ れる いい よい いけ
  どう どこ どの どれ どちら どんな どのよう どうやって いつ なに なぜ なん だれ
  これ それ あれ この その あの もう まだ また もっと そのまま ちょっと すみません
`;

export interface Lexicon {
  /** A word's synonyms, or `null` for a filler. */
  japanese: Map<string, Forms | null>;
  english: Map<string, Forms>;
}

const wordsOf = (text: string): string[] => text.match(/\S+/g) ?? [];
const isEnglish = (word: string): boolean => word < "\x7f";

export function* readLexicon(): Work<Lexicon> {
  const japanese = new Map<string, Forms | null>(wordsOf(FILLERS).map((word) => [word, null]));
  const english = new Map<string, Forms>();
  for (const line of SYNONYMS.trim().split("\n")) {
    const [written = [], readings = []] = line.split("/").map(wordsOf);
    const synonyms: Forms = {
      spellings: written.filter((word) => !isEnglish(word)).map(normalize),
      stems: [...new Set(written.filter(isEnglish).map(stem))],
      wordEndsOnly: true,
    };
    for (const word of [...synonyms.spellings, ...readings]) japanese.set(word, synonyms);
    for (const word of synonyms.stems) english.set(word, synonyms);
    yield;
  }
  return { japanese, english };
}
