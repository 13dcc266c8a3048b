export type Queue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** A queue whose tasks never overlap. One that fails does not stop the next. */
export function oneAtATime(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}
