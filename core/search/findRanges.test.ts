import { findRanges, mergeRanges, traceNormalized } from "./findRanges";

test("maps matches back over half-width marks and spaces", () => {
  expect(findRanges(traceNormalized("空き ｶﾞﾗｽ ビン"), "がらすびん")).toEqual([
    { start: 3, end: 10 },
  ]);
});

test("sorts and merges ranges, and ignores an empty needle", () => {
  const traced = traceNormalized("abcdef");
  const ranges = ["f", "bc", "ab", ""].flatMap((needle) => findRanges(traced, needle));
  expect(mergeRanges(ranges)).toEqual([
    { start: 0, end: 3 },
    { start: 5, end: 6 },
  ]);
});
