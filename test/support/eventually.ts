import {setTimeout as pause} from 'node:timers/promises';

/** Repeats `check` until it stops throwing, and gives its result. */
export const eventually = async <Result>(
  check: () => Result | Promise<Result>,
  timeoutMs = 20_000,
): Promise<Result> => {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await pause(15);
    }
  }
};
