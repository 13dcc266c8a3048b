import { finishInSlices, inSteps } from "./work";

afterEach(() => jest.restoreAllMocks());

test("sliced work visits every value in order, and lets timers run between its slices", async () => {
  let now = 0;
  jest.spyOn(performance, "now").mockImplementation(() => now);
  const events = [];
  setTimeout(() => events.push("timer"), 0);
  await finishInSlices(
    inSteps(["a", "b", "c", "d", "e"], 2, (value) => {
      events.push(value);
      now += 100;
    }),
  );
  expect(events).toEqual(["a", "b", "timer", "c", "d", "e"]);
});
