import { useCallback, useSyncExternalStore } from "react";

import { finishInSlices, type Work } from "@core/work";

type Build<Source, Result> = (source: Source) => Work<Result>;
type Outcome = { result: unknown } | { error: unknown };

interface Job {
  finished: Promise<Outcome>;
  outcome?: Outcome;
}

// Keyed by the source, so that a result is freed with the package it came from.
const jobs = new WeakMap<object, Map<unknown, Job>>();

/** Starts `build(source)` unless it has been started, for a result that will soon be wanted. */
export function startBuilding<Source extends object>(
  source: Source,
  build: Build<Source, unknown>,
): Promise<unknown> {
  const jobsOfSource = jobs.get(source) ?? new Map<unknown, Job>();
  jobs.set(source, jobsOfSource);
  const known = jobsOfSource.get(build);
  if (known) return known.finished;
  const job: Job = {
    finished: finishInSlices(build(source)).then(
      (result) => (job.outcome = { result }),
      (error: unknown) => (job.outcome = { error }),
    ),
  };
  jobsOfSource.set(build, job);
  return job.finished;
}

/**
 * `build(source)`, such as a search index, computed without holding up drawing or typing and
 * shared by every screen that asks. `undefined` until it is ready. A failure is thrown to the
 * error screen, which has a way out, where a spinner would have none.
 */
export function useBuiltInSlices<Source extends object, Result>(
  source: Source | null | undefined,
  build: Build<Source, Result>,
): Result | undefined {
  const subscribe = useCallback(
    (onFinished: () => void) => {
      let wanted = true;
      if (source) void startBuilding(source, build).then(() => wanted && onFinished());
      return () => {
        wanted = false;
      };
    },
    [source, build],
  );
  const outcome = useSyncExternalStore(subscribe, () =>
    source ? jobs.get(source)?.get(build)?.outcome : undefined,
  );
  if (outcome && "error" in outcome) throw outcome.error;
  return outcome?.result as Result | undefined;
}
