const IRREGULAR = new Map(
  Object.entries({
    knives: "knife",
    leaves: "leaf",
    shelves: "shelf",
    scarves: "scarf",
    mice: "mouse",
    teeth: "tooth",
    children: "child",
    feet: "foot",
    tomatoes: "tomato",
    potatoes: "potato",
    cookies: "cookie",
    hoodies: "hoodie",
    lenses: "lens",
  }),
);
/** Not plurals, or another thing than their singular. */
const UNCHANGED = new Set(["glasses", "clothes", "lens", "gas", "canvas", "christmas", "shorts"]);

/** The words of a question that say nothing about the thing. */
const FILLER = new Set(
  `a an the my our your some any this that these those i we you it they them me is are be do does
   did should shall could would will may must how what where when which to of for in into on with
   and or s t please want need have get rid go goes put take throw throwing thrown toss away out
   dispose disposing disposed disposal discard recycle recycled recycling recyclable sort day kind
   type category collected collection way about old used unwanted if as`.split(/\s+/),
);
/** Fillers only where a question has them: a "trash can" is a thing. */
const QUESTION_PHRASES =
  /\b(?:can (?:i|we|you)|(?:which|what) (?:kind of |type of )?(?:bin|bag|garbage|trash|rubbish|waste)|(?:in|into|with|as) (?:the )?(?:garbage|trash|rubbish|bin)$|(?:non )?burnable$)|^can (?=.* (?:go|be)\b)/g;

/** Other words for one thing, British and American among them. Model-written. */
const SYNONYMS = `fridge, refrigerator | couch, sofa, settee | tv, television | bike, bicycle
  nappy, diaper | tin, can | cellphone, cell phone, mobile phone, smartphone, phone
  plastic bottle, pet bottle, water bottle | pc, computer, laptop | rug, carpet | torch, flashlight
  clothes, clothing | hoover, vacuum cleaner | aerosol, spray can | styrofoam, polystyrene
  food waste, kitchen waste, food scrap, leftover | glasses, eyeglasses, spectacles | pram, stroller
  duvet, quilt, comforter, futon | saucepan, pot | power bank, mobile battery | cardboard, corrugated
  aluminium, aluminum | tyre, tire | trousers, pants | sneakers, trainers, shoes | cable, cord`
  .split(/[|\n]/)
  .map((group) => group.split(",").map((words) => splitWords(words).map(singular).join(" ")));

/** In lower case, without accents or punctuation. */
export function splitWords(text: string): string[] {
  const plain = text.normalize("NFKD").replace(/[\u0300-\u036f]|['’]s\b/g, "");
  return plain.toLowerCase().match(/[a-z\dß-ɏ]+/g) ?? [];
}

export function singular(word: string): string {
  const irregular = IRREGULAR.get(word);
  if (irregular) return irregular;
  if (!/.[^su]s$/.test(word) || UNCHANGED.has(word)) return word;
  if (/..ies$/.test(word)) return `${word.slice(0, -3)}y`;
  return word.slice(0, /(?:x|ch|sh|ss)es$/.test(word) ? -2 : -1);
}

export function withoutFillers(words: string[]): string[] {
  const named = words.filter((word) => !FILLER.has(word));
  return named.length > 0 ? named : words;
}

/** The words of a query that name the thing: "how can I throw away batteries" gives batteries. */
export function subjectWords(query: string): string[] {
  return withoutFillers(splitWords(splitWords(query).join(" ").replace(QUESTION_PHRASES, " ")));
}

/** The same words, in the singular, with one synonym put in. */
export function rewordings(words: string[]): string[][] {
  const text = ` ${words.join(" ")} `;
  return SYNONYMS.flatMap((group) => {
    const used = group.find((synonym) => text.includes(` ${synonym} `));
    const others = used ? group.filter((synonym) => synonym !== used) : [];
    return others.map((other) => text.replace(` ${used} `, ` ${other} `).trim().split(" "));
  });
}
