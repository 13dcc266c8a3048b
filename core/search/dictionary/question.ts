import { normalize } from "../normalize";

const anyOf = (...patterns: string[]): string => `(?:${patterns.join("|")})`;

// These are matched against normalised text, so ゴミ is ごみ.
const BIN = anyOf(
  "(?:何|なに|なん|どの|どんな)の?(?:ごみ|分別|区分|分類)",
  "(?:燃え|もえ|燃やせ|もやせ)(?:る|ない|ます)(?:ごみ)?|(?:燃|も)や(?:す|さない)ごみ",
  "(?:可燃|不燃)(?:ごみ)?|(?:粗大|そだい|資源|しげん|普通)ごみ",
);
const DISPOSAL = anyOf(
  "(?:捨て|すて|棄て|出し|だし)(?:方|かた|たい|ても|て(?=い|よ|良|大))",
  "(?<!使い)[捨棄]て(?:[るれま]|られ|ちゃ|たら|よう|$)|出(?:す|せ[るまばな]|します|したら)",
  // In kana alone, these also occur inside names.
  "すて(?:る|られ|れ[るばま]|ます)|だ(?:す(?:$|に[はお]|の|とき)|せ(?:る|ます|ば))",
  "処分|しょぶん|廃棄|分別|ぶんべつ|処理|回収|収集|引き?取|ごみ(?:出し|の日|に|です)|りさいくる",
);
const HOW_OR_WHEN = anyOf(
  "どう(?:やって|すれば|したら|する|します|なる)|どのように|どう(?=捨|すて|処|出|だ|分)",
  "(?:何|なん)の日|(?:不[要用]に|(?:い|要)らなく)な[っり]|(?:壊|こわ)れ(?:た|まし)",
  "どこ(?:に|へ|で)|いつ(?=$|です|出|だ|捨|すて|回|収)|(?:何|なん)(?:曜日|ようび)|について",
);
/** The words that may follow, up to the end. Anything else means that it was part of a name. */
const REST = `(?:[ぁ-ゖー?!。、.…]|${anyOf(
  "方法|方|仕方|場合|時|日|場所|料金|費用|手数料|教|知|下|良|何|可能|出来|大丈夫|曜|必要|袋|入|分",
  "捨|出|処分|処理|廃棄|別|回収|収集|燃|粗大|資源|可|不|区|類|先|来|行|持|申|込|思",
)})*`;
/** Never at the very start, since something must be left to ask about. */
const QUESTION = new RegExp(`(?<=.)${anyOf(BIN, DISPOSAL, HOW_OR_WHEN)}${REST}$`);
const QUESTION_FIRST = new RegExp(`^${anyOf(BIN, DISPOSAL, HOW_OR_WHEN, "ごみ")}(?:方法)?$`);
const PARTICLE = /(?:って|とかは?|などは?|なら|[のはをがも])?[、,?!。]*$/;
/** Says only why the thing is going. */
const CONDITION =
  /^(?:すみません、?|この|使わな(?:い|くなった)|(?:い|要)らな(?:い|くなった)|不[要用](?:な|になった)|古(?:い|くなった)|ふるい|(?:壊|こわ)れた|使い(?:終わ|おわ|切)った|使用済み?|使った|使い捨て)(?=.)/;

/**
 * What a query may be asking about, normalised and with its spaces, from the reading that drops
 * least to the one that drops most: 古いきものの捨て方 gives 古いきものの, 古いきもの and きもの.
 */
export function subjectsOf(query: string): string[] {
  const all = query.split(/\s+/).map(normalize).filter(Boolean);
  const named = all.filter((word) => !QUESTION_FIRST.test(word));
  const words = named.length > 0 ? named : all;
  const joined = words.join("");
  const questionAt = joined.search(QUESTION);
  const asked = questionAt < 0 ? words.join(" ") : firstCharacters(words, questionAt);
  const isQuestion = questionAt >= 0 || words.length < all.length || /[?]$/.test(joined);
  const subject = (isQuestion && asked.replace(PARTICLE, "").trim()) || asked;
  const thing = subject.replace(CONDITION, "").trim();
  const plainThing = thing === subject ? thing : thing.replace(/^の(?=[^ー])/, "");
  return [...new Set([all.join(" "), asked, subject, thing, plainThing])];
}

function firstCharacters(words: string[], count: number): string {
  let left = count;
  const kept = words.map((word) => {
    const part = word.slice(0, Math.max(left, 0));
    left -= word.length;
    return part;
  });
  return kept.join(" ").trim();
}
