/**
 * Runs never overlap. Callers who arrive during a run share the next one, so each
 * gets a result that was read after they asked.
 */
export const oneAtATime = <Result>(
  task: () => Promise<Result>,
): (() => Promise<Result>) => {
  let settled: Promise<unknown> = Promise.resolve();
  let next: Promise<Result> | null = null;
  return () => {
    if (!next) {
      next = settled.then(() => {
        next = null;
        return task();
      });
      // Keeps neither the result, which may be large, nor the failure, which callers get.
      const forget = (): void => {};
      settled = next.then(forget, forget);
    }
    return next;
  };
};
