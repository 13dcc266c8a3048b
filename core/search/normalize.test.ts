import fc from "fast-check";

import { normalize } from "./normalize";

test.each([
  ["ｶﾞﾗｽ ビン", "がらすびん"],
  ["ＰＥＴ　Bottle", "petbottle"],
  ["か゛す", "がす"],
  ["ヴァイオリン", "ゔぁいおりん"],
])("%s becomes %s", (text, normalized) => {
  expect(normalize(text)).toBe(normalized);
});

test("a space changes nothing, though it takes the slower path", () => {
  const text = fc.string({ unit: fc.constantFrom(..."aZ~ぁゖァヶヷヺ・ー一鿿") });
  fc.assert(fc.property(text, (plain) => normalize(plain) === normalize(`${plain} `)));
});
