import { findTracedRanges, traceNormalized } from "./findRanges";

const findRanges = (text, needles) => findTracedRanges(traceNormalized(text), needles);

test("maps matches back over half-width marks and spaces", () => {
  expect(findRanges("空き ｶﾞﾗｽ ビン", ["がらすびん"])).toEqual([{ start: 3, end: 10 }]);
});

test("sorts and merges ranges, and ignores an empty needle", () => {
  expect(findRanges("abcdef", ["f", "bc", "ab", ""])).toEqual([
    { start: 0, end: 3 },
    { start: 5, end: 6 },
  ]);
});
