import {setTimeout as delay} from 'node:timers/promises';

const POLL_INTERVAL_MS = 15;

/** Polls `assertion` until it returns. Rethrows its last error after `timeoutMs`. */
export const waitUntil = async <Result>(
  assertion: () => Result | Promise<Result>,
  timeoutMs = 20_000,
): Promise<Result> => {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await delay(POLL_INTERVAL_MS);
    }
  }
};
