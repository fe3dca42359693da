import {metresBetween} from '../../core/geo';
import type {LatLon} from '../../core/geo';
import type {RawFix} from '../platform/trackerPorts';

const MIN_MOVE_M = 10;
const STATIONARY_SPEED_MS = 0.3;

/** A GPS that is asked for a fix each interval gives some a little early. */
const EARLY_SHARE = 0.2;

/** `slotAt` is when the point was due, or taken if that was later. */
export type Sample = LatLon & {slotAt: number};

type Cadence = {
  intervalMs: number;
  /** The longest that someone standing still goes without a point. */
  heartbeatMs: number;
};

/** The position of a stationary receiver drifts by about its accuracy, which is not movement. */
const hasMoved = (lastSample: Sample, fix: RawFix): boolean => {
  const isStationary =
    fix.speedMs !== null && fix.speedMs < STATIONARY_SPEED_MS;
  const driftM = isStationary ? fix.accuracyM : 0;
  return metresBetween(lastSample, fix) >= MIN_MOVE_M + driftM;
};

/**
 * Returns the new sample if `fix` is to be recorded, else null. An early fix gets its
 * due time as `slotAt`, so that early fixes do not raise the average rate.
 */
export const sampleFix = (
  lastSample: Sample | null,
  fix: RawFix,
  now: number,
  {intervalMs, heartbeatMs}: Cadence,
): Sample | null => {
  const {lat, lon} = fix;
  if (!lastSample) {
    return {lat, lon, slotAt: now};
  }
  const intervalCount = hasMoved(lastSample, fix)
    ? 1
    : Math.floor(heartbeatMs / intervalMs);
  const dueAt = lastSample.slotAt + intervalCount * intervalMs;
  return now >= dueAt - EARLY_SHARE * intervalMs
    ? {lat, lon, slotAt: Math.max(now, dueAt)}
    : null;
};
