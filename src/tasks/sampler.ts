import {metresBetween} from '../../core/geo';
import type {LatLon} from '../../core/geo';

const MIN_MOVE_M = 10;

/** A GPS that is asked for a fix each interval gives some a little early. */
const EARLY_SHARE = 0.2;

/** `slotAt` is when the point was due, or taken if that was later. */
export type Sample = LatLon & {slotAt: number};

export type Cadence = {
  intervalMs: number;
  /** The longest that someone standing still goes without a point. */
  heartbeatMs: number;
};

/**
 * The new sample if this fix is to be recorded, else null. An early fix takes the slot
 * that it was due in, so that early ones do not add up to a faster rate.
 */
export const nextSample = (
  last: Sample | null,
  {lat, lon}: LatLon,
  now: number,
  {intervalMs, heartbeatMs}: Cadence,
): Sample | null => {
  if (!last) {
    return {lat, lon, slotAt: now};
  }
  const intervals =
    metresBetween(last, {lat, lon}) >= MIN_MOVE_M
      ? 1
      : Math.floor(heartbeatMs / intervalMs);
  const dueAt = last.slotAt + intervals * intervalMs;
  return now >= dueAt - EARLY_SHARE * intervalMs
    ? {lat, lon, slotAt: Math.max(now, dueAt)}
    : null;
};
