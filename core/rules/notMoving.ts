import {MINUTE_MS} from '../clock';
import {metresBetween, wrapLongitude} from '../geo';
import type {LatLon} from '../geo';
import type {TimedPosition} from '../route/progress';
import {isAccurate} from './offRoute';
import type {Race} from './runnerState';
import {STALE_AFTER_MS} from './staleness';

const DWELL_RADIUS_M = 50;
/** One fix beyond this distance suspends the alert. The timer restarts only after a second. */
const DEPARTURE_DISTANCE_M = 200;
const STAFFED_RADIUS_M = 100;
const STAFFED_LIMIT_MS = 30 * MINUTE_MS;
/** The centre is the mean of this many initial fixes, so it cannot follow a slow walker. */
const CENTRE_FIX_COUNT = 8;
/** With fewer fixes, a dwell is not yet evidence of a stop. */
const CONFIRMED_FIX_COUNT = 3;

/** A run of fixes within `DWELL_RADIUS_M` of the centre `lat`, `lon`. */
export type Dwell = LatLon & {
  startedAt: number;
  durationMs: number;
  fixCount: number;
  /** The previous fix, if it was outside the radius. */
  outlier?: TimedPosition;
  /** Set on the dwell in which tracking began. */
  isInitial?: true;
};

const startDwell = ({lat, lon, at}: TimedPosition): Dwell => ({
  lat,
  lon,
  startedAt: at,
  durationMs: 0,
  fixCount: 1,
});

const interpolateDegrees = (
  from: number,
  to: number,
  fraction: number,
): number => {
  const delta = wrapLongitude(to - from);
  return Math.round((from + delta * fraction) * 1e6) / 1e6;
};

export const isNotMoving = (
  dwell: Dwell,
  race: Pick<Race, 'notMovingMin' | 'checkpoints'>,
): boolean => {
  if (dwell.durationMs < race.notMovingMin * MINUTE_MS) {
    return false;
  }
  if (
    dwell.outlier &&
    metresBetween(dwell, dwell.outlier) > DEPARTURE_DISTANCE_M
  ) {
    return false;
  }
  const isAtStaffedCheckpoint = race.checkpoints.some(
    checkpoint =>
      checkpoint.staffed &&
      metresBetween(checkpoint, dwell) <= STAFFED_RADIUS_M,
  );
  return !isAtStaffedCheckpoint || dwell.durationMs >= STAFFED_LIMIT_MS;
};

export const updateDwell = (
  dwell: Dwell | undefined,
  fix: TimedPosition & {accuracyM: number},
): Dwell => {
  if (!dwell) {
    return {...startDwell(fix), isInitial: true};
  }
  const isConfirmed = dwell.fixCount >= CONFIRMED_FIX_COUNT;
  // An inaccurate fix is outside only if its whole error circle is.
  const errorM = isAccurate(fix.accuracyM) ? 0 : fix.accuracyM;
  if (metresBetween(dwell, fix) - errorM > DWELL_RADIUS_M) {
    if (dwell.outlier) {
      return updateDwell(startDwell(dwell.outlier), fix);
    }
    return isConfirmed
      ? {...dwell, outlier: {lat: fix.lat, lon: fix.lon, at: fix.at}}
      : startDwell(fix);
  }
  const durationMs = Math.max(dwell.durationMs, fix.at - dwell.startedAt);
  const fixCount = dwell.fixCount + 1;
  // The same position on both sides of a blackout can be two different laps.
  if (!isConfirmed && durationMs - dwell.durationMs > STALE_AFTER_MS) {
    return {...dwell, startedAt: fix.at, durationMs: 0, fixCount};
  }
  const weight =
    errorM === 0 && fixCount <= CENTRE_FIX_COUNT ? 1 / fixCount : 0;
  return {
    lat: interpolateDegrees(dwell.lat, fix.lat, weight),
    lon: interpolateDegrees(dwell.lon, fix.lon, weight),
    startedAt: dwell.startedAt,
    durationMs,
    fixCount,
    isInitial: dwell.isInitial,
  };
};
