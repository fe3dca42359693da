import {RateLimiterMemory} from 'rate-limiter-flexible';
import {SECOND_MS} from '../../core/clock';
import {ApiError} from '../http/errors';
import type {Queued} from './groupCommit';

/**
 * For each phone and lane. It leaves room to replay a recorded race in one burst, and
 * for twelve full queues a minute, so no real backlog can reach it.
 */
export const UPLOADS_PER_MINUTE = 3000;

export const limitUploads = <Upload extends Queued, Answer>(
  store: (upload: Upload) => Promise<Answer>,
): ((upload: Upload) => Promise<Answer>) => {
  const options = {points: UPLOADS_PER_MINUTE, duration: 60, keyPrefix: ''};
  const limiters = {
    live: new RateLimiterMemory(options),
    backlog: new RateLimiterMemory(options),
  };

  return async upload => {
    const limiter = limiters[upload.lane];
    const {consumedPoints, msBeforeNext} = await limiter.penalty(upload.phone);
    if (consumedPoints > UPLOADS_PER_MINUTE) {
      throw new ApiError(429, 'too_fast', 'This phone is sending too often.', {
        retryAfterS: Math.ceil(msBeforeNext / SECOND_MS),
      });
    }
    try {
      return await store(upload);
    } catch (error) {
      // Made-up tokens must not fill the memory, nor retries in an outage count.
      await limiter.delete(upload.phone);
      throw error;
    }
  };
};
