import type { TextRange } from "../textRange";

export interface EnglishWord extends TextRange {
  stem: string;
}

/** A longer run of letters is no word, and is cut up so that stemming stays cheap. */
const WORD = /[a-zà-öø-ÿ]{1,30}(?:['’][a-z]{1,2})?|\d{1,30}/gi;

const FUNCTION_WORDS = new Set(
  `a about after again all also am an and any anything anyone are aren't as at be been being but by
  can't cannot could did didn't do does doesn't doing don't for from get gets getting go goes going
  got had has hasn't have haven't he hello her here hi his how i i'd i'll i'm i've if in into is
  isn't it it's its just know let like may me might much must my need needs no not of off ok okay on
  one or our out over please really shall she should so some someone something still such tell than
  thank thanks that that's the their them then there there's these they this those to too up us very
  want was wasn't way we we're were weren't what what's when where where's which who why will with
  won't would you your away`.split(/\s+/),
);
/** After these, "can" is a container and not a verb. */
const BEFORE_A_CAN = new Set(
  "a the my empty tin spray aerosol gas oil paint steel aluminium aluminum drink beer soda".split(
    " ",
  ),
);

/** The Latin words and numbers of a text that say something of its subject. */
export function contentWords(text: string): EnglishWord[] {
  const words: EnglishWord[] = [];
  let previous = "";
  for (const { 0: written, index: start } of text.matchAll(WORD)) {
    const word = written.toLowerCase().replace("’", "'");
    const isContent = word === "can" ? BEFORE_A_CAN.has(previous) : !FUNCTION_WORDS.has(word);
    if (isContent) words.push({ stem: stem(word), start, end: start + written.length });
    previous = word;
  }
  return words;
}

const IRREGULAR_FORMS = new Map(
  Object.entries({
    bought: "buy",
    broke: "break",
    broken: "break",
    brought: "bring",
    children: "child",
    forgot: "forget",
    forgotten: "forget",
    gases: "gas",
    knives: "knife",
    leaves: "leaf",
    left: "leave",
    lost: "lose",
    paid: "pay",
    shelves: "shelf",
    sold: "sell",
    taken: "take",
    threw: "throw",
    thrown: "throw",
    took: "take",
    tore: "tear",
    torn: "tear",
  }),
);

/** One key for all of a word's inflections: "batteries" and "battery", "moving" and "moved". */
export function stem(word: string): string {
  const bare = word.replace(/'s$/, "");
  if (bare.length <= 3 || bare < "a") return bare;
  return (IRREGULAR_FORMS.get(bare) ?? bare)
    .replace(/(..)ie[sd]$/, "$1y")
    .replace(/([^sui])s$/, "$1")
    .replace(/^(.*[aeiouy].*?)(?:ing|ed)$/, (whole, root: string) =>
      root.length < 3 || whole.endsWith("eed") ? whole : root.replace(/([^ls])\1$/, "$1"),
    )
    .replace(/(...el)l$/, "$1")
    .replace(/(...[ct])ion$/, "$1")
    .replace(/(...)e$/, "$1");
}
