import { contentWords, stem } from "./english";

test.each([
  ["battery", "batteries"],
  ["move", "moving", "moved"],
  ["collect", "collected", "collection", "collections"],
  ["box", "boxes"],
  ["glass", "glasses"],
  ["knife", "knives"],
  ["drop", "dropped"],
  ["cancel", "cancelled", "cancelling"],
  ["throw", "threw", "thrown"],
])("the forms of %s share a stem", (...forms) => {
  expect(new Set(forms.map(stem)).size).toBe(1);
});

test("can is a word only as a container", () => {
  expect(contentWords("Can I crush a can?").map((word) => word.start)).toEqual([6, 14]);
});
