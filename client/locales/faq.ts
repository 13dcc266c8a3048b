import type { Catalogue } from "@core/language";

const en = {
  search: "Search the FAQ",
  placeholder: "Ask in your own words",
  otherCategory: "Other",
  answerCount: (count: number) => (count === 1 ? "1 answer" : `${count} answers, best first`),
  inDictionary: "In the dictionary",
  linkedItems: "Related items",
  noAnswer: "No matching question",
  noAnswerHint: "Try other words, or ask the city.",
  noAnswerInCategory: "Nothing in this category",
  searchEverywhere: "Search all categories",
  noFaqs: "No questions published yet",
  noFaqsHint: "Please ask the city directly.",
  stillStuck: "Didn't find your answer?",
};

const ja: typeof en = {
  search: "よくある質問を検索",
  placeholder: "質問をそのまま入力できます",
  otherCategory: "その他",
  answerCount: (count) => `${count}件の回答${count > 1 ? "（近い順）" : ""}`,
  inDictionary: "分別辞典から",
  linkedItems: "関連する品目",
  noAnswer: "該当する質問がありません",
  noAnswerHint: "別の言葉で探すか、市にお問い合わせください。",
  noAnswerInCategory: "この分類には見つかりません",
  searchEverywhere: "すべての分類から探す",
  noFaqs: "質問はまだ掲載されていません",
  noFaqsHint: "市に直接お問い合わせください。",
  stillStuck: "解決しないときは",
};

export const faqText: Catalogue<typeof en> = { en, ja };
