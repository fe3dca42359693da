import {MINUTE_MS, SECOND_MS} from '../../core/clock';
import type {Clock} from '../../core/clock';
import {ApiError} from '../http/errors';
import type {LaneName, Queued} from './groupCommit';

/**
 * For each phone and lane. It leaves room to replay a recorded race in one burst, and
 * for twelve full queues a minute, so no real backlog can reach it.
 */
export const UPLOADS_PER_MINUTE = 3000;

/** All phones share a window. rate-limiter-flexible would keep a timer for each of them. */
type RateWindow = {
  endsAt: number;
  countsByLane: Record<LaneName, Map<string, number>>;
};

const createWindow = (now: number): RateWindow => ({
  endsAt: now + MINUTE_MS,
  countsByLane: {live: new Map(), backlog: new Map()},
});

const addToCount = (
  counts: Map<string, number>,
  token: string,
  delta: number,
): void => {
  const count = (counts.get(token) ?? 0) + delta;
  if (count === 0) {
    counts.delete(token);
  } else {
    counts.set(token, count);
  }
};

export const limitUploads = <Upload extends Queued, Answer>(
  store: (upload: Upload) => Promise<Answer>,
  clock: Clock,
): ((upload: Upload) => Promise<Answer>) => {
  let rateWindow = createWindow(clock.now());

  return async upload => {
    const now = clock.now();
    if (now >= rateWindow.endsAt) {
      rateWindow = createWindow(now);
    }
    const counts = rateWindow.countsByLane[upload.lane];
    if (counts.get(upload.token) === UPLOADS_PER_MINUTE) {
      throw new ApiError(429, 'too_fast', 'This phone is sending too often.', {
        retryAfterS: Math.ceil((rateWindow.endsAt - now) / SECOND_MS),
      });
    }
    addToCount(counts, upload.token, 1);
    try {
      return await store(upload);
    } catch (error) {
      // Unknown tokens must not fill the memory, nor retries in an outage count.
      addToCount(counts, upload.token, -1);
      throw error;
    }
  };
};
