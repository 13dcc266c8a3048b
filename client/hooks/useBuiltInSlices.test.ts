import { renderHook, waitFor } from "@testing-library/react-native";

import { startBuilding, useBuiltInSlices } from "./useBuiltInSlices";

function* sum(numbers) {
  yield;
  return numbers.reduce((total, number) => total + number);
}

function* count(numbers) {
  yield;
  return numbers.length;
}

test("gives each build of a source its own result, and never another's meanwhile", async () => {
  const source = [2, 3];
  const { result, rerender } = renderHook((build) => useBuiltInSlices(source, build), {
    initialProps: sum,
  });
  await waitFor(() => expect(result.current).toBe(5));
  rerender(count);
  expect(result.current).toBeUndefined();
  await waitFor(() => expect(result.current).toBe(2));
});

test("a result that was built ahead is there at once, and is not built again", async () => {
  const source = [2, 3];
  const build = jest.fn(sum);
  await startBuilding(source, build);
  expect(renderHook(() => useBuiltInSlices(source, build)).result.current).toBe(5);
  expect(build).toHaveBeenCalledTimes(1);
});

test("a build that fails throws, instead of loading for ever", async () => {
  const source = [];
  await startBuilding(source, sum);
  expect(() => renderHook(() => useBuiltInSlices(source, sum))).toThrow(TypeError);
});
