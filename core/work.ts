/**
 * A long computation that yields wherever it may be paused. It is written once, then run to
 * its end by the publisher and in slices by the app, whose only thread also draws and types.
 */
export type Work<Result> = Generator<void, Result, void>;

const SLICE_MS = 12;

export function finish<Result>(work: Work<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

export async function finishInSlices<Result>(work: Work<Result>): Promise<Result> {
  for (;;) {
    // Set before the slice, so that the 4 ms that browsers add to a timer pass during the work.
    let timer: ReturnType<typeof setTimeout> | undefined;
    const nextTurn = new Promise((resume) => (timer = setTimeout(resume, 0)));
    const sliceEnd = performance.now() + SLICE_MS;
    let step = work.next();
    while (!step.done && performance.now() < sliceEnd) step = work.next();
    if (step.done) {
      clearTimeout(timer);
      return step.value;
    }
    await nextTurn;
  }
}

/** Calls `visit` for each value, pausing after every `count`: a pause costs more than small work. */
export function* inSteps<Value>(
  values: readonly Value[],
  count: number,
  visit: (value: Value, at: number) => void,
): Work<void> {
  for (let at = 0; at < values.length; at++) {
    visit(values[at] as Value, at);
    if (at % count === count - 1) yield;
  }
}
