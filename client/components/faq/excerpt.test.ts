import { excerpt } from "./excerpt";

test("a short answer is kept whole, on one line", () => {
  expect(excerpt("Yes.\n\nEven on holidays.", 14)).toBe("Yes. Even on holidays.");
});

test("a late match is shown from the start of its clause", () => {
  const answer = `${"あ".repeat(60)}。台風の日は休みます。`;
  expect(excerpt(answer, answer.indexOf("休み"))).toBe("…台風の日は休みます。");
});

test("a long answer is cut, and says so", () => {
  expect(excerpt("あ".repeat(500), 0)).toBe(`${"あ".repeat(160)}…`);
});

test("a cut leaves no half of a character", () => {
  expect(excerpt(`あ${"𠮷".repeat(100)}`, 0)).toBe(`あ${"𠮷".repeat(79)}…`);
});
