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
  let sliceStart = performance.now();
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    if (performance.now() - sliceStart >= SLICE_MS) {
      await new Promise((resume) => setTimeout(resume, 0));
      sliceStart = performance.now();
    }
  }
}
