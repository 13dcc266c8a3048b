import { useEffect, useState } from "react";

import { finishInSlices, type Work } from "@core/work";

type Build<Source, Result> = (source: Source) => Work<Result>;

interface Job {
  promise: Promise<unknown>;
  result?: unknown;
}

// Keyed by the source, so that a result is freed with the package it came from.
const jobs = new WeakMap<object, Map<unknown, Job>>();

function jobFor<Source extends object>(source: Source, build: Build<Source, unknown>): Job {
  const jobsOfSource = jobs.get(source) ?? new Map<unknown, Job>();
  jobs.set(source, jobsOfSource);
  const known = jobsOfSource.get(build);
  if (known) return known;
  const job: Job = {
    promise: finishInSlices(build(source)).then((result) => (job.result = result)),
  };
  jobsOfSource.set(build, job);
  return job;
}

/**
 * `build(source)`, such as a search index, computed without holding up drawing or typing and
 * shared by every screen that asks. `undefined` until it is ready.
 */
export function useBuiltInSlices<Source extends object, Result>(
  source: Source | null | undefined,
  build: Build<Source, Result>,
): Result | undefined {
  const [finished, setFinished] = useState<{ source: Source; result: unknown }>();

  useEffect(() => {
    if (!source) return;
    let wanted = true;
    void jobFor(source, build).promise.then((result) => wanted && setFinished({ source, result }));
    return () => {
      wanted = false;
    };
  }, [source, build]);

  if (!source) return undefined;
  const result =
    finished?.source === source ? finished.result : jobs.get(source)?.get(build)?.result;
  return result as Result | undefined;
}
