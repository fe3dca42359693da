import {SECOND_MS} from '../../core/clock';
import type {Duty, Engine} from './engine';

export type Job = () => Promise<void>;

const BACK_OFF_S = [5, 10, 20, 30];

/** Ticks come about 5 s apart, and one that is a little early must not be missed. */
export const TICK_SLACK_MS = SECOND_MS;

/**
 * Does one job at a time for as long as `nextJob` has any. After a failure it waits,
 * counting from the start of the try.
 */
export const createErrand = (
  {clock, launch}: Engine,
  nextJob: () => Job | null,
  waitsS: number[] = BACK_OFF_S,
): Required<Duty> => {
  let busy = false;
  let failures = 0;
  let retryAt = -Infinity;

  const attempt = async (job: Job): Promise<void> => {
    const startedAt = clock.steady();
    busy = true;
    try {
      await job();
      failures = 0;
    } catch {
      const waitS = waitsS[Math.min(failures++, waitsS.length - 1)];
      retryAt = startedAt + waitS * SECOND_MS - TICK_SLACK_MS;
    }
    busy = false;
  };

  return {
    step: () => {
      const job = busy || clock.steady() < retryAt ? null : nextJob();
      if (job) {
        launch(() => attempt(job));
      }
    },
    hurry: () => {
      retryAt = -Infinity;
    },
  };
};
