import { finish } from "../../work";
import { readLexicon } from "./lexicon";

test("no word is in two groups, where the later would take it from the earlier", () => {
  const { japanese, english } = finish(readLexicon());
  const groups = new Set([...japanese.values(), ...english.values()].filter(Boolean));
  const words = [...groups].flatMap(({ spellings, stems }) => [...spellings, ...stems]);
  expect(words.filter((word, at) => words.indexOf(word) !== at)).toEqual([]);
  expect(english.get("soil").spellings).toContain("土");
});
