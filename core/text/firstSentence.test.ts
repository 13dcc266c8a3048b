import { firstSentence } from "./firstSentence";

test.each([
  ["", ""],
  ["Tie it shut. Then bag it.", "Tie it shut."],
  ["Cut to 0.5 m, e.g. with a saw. Bundle it.", "Cut to 0.5 m, e.g. with a saw."],
  ["使いきってください。（穴あけは不要です。）", "使いきってください。"],
  ["缶（穴あけ不要。）は洗う。袋に入れる。", "缶（穴あけ不要。）は洗う。"],
  ["\n・水を切る\n・袋に入れる", "水を切る"],
  ["１．水を切る。２．袋に入れる。", "水を切る。"],
  ["①水を切る。", "水を切る。"],
  ["1.5 m at most.", "1.5 m at most."],
  ["1. Rinse it. Dry it.", "Rinse it."],
])("the first sentence of %j is %j", (text, sentence) => {
  expect(firstSentence(text)).toBe(sentence);
});
