import {SECOND_MS} from '../clock';
import {metresBetween} from '../geo';
import {MAX_FIX_INTERVAL_S, getRecentSpeedMs} from './pace';
import type {TimedPosition, Track} from './progress';
import type {RouteIndex} from './routeIndex';

/** The movement between two consecutive fixes. */
export type Movement = {
  displacementM: number;
  durationS: number;
  /** The distance at the runner's recent speed, or 0 while that speed is unknown. */
  expectedM: number;
  /** The greatest route distance that counts as covered by this movement. */
  maxCoveredM: number;
};

export const FINISH_AREA_M = 500;

/** A longer blackout is an interruption: the runner may have left the course. */
const MAX_SHORT_BLACKOUT_S = 10 * 60;
/** The greatest fraction of the route that counts as covered during one interruption. */
const MAX_INTERRUPTION_FRACTION = 0.1;
/** The longest part of a blackout that counts towards covering the course. */
const MAX_COVERED_BLACKOUT_S = 15 * 60;
/** The multiple of the recent speed that is credited where displacement does not show more. */
const BLACKOUT_SPEED_RATIO = 1.25;
/** Assumed while the runner's speed is unknown. */
const DEFAULT_SPEED_MS = 8;
/** A speed that a runner can reach during a blackout, however slow the climb before it was. */
const DESCENT_SPEED_MS = 5;

const getMaxCoveredM = (
  displacementM: number,
  durationS: number,
  speedMs: number,
): number => {
  if (durationS > MAX_COVERED_BLACKOUT_S) {
    return 1.5 * speedMs * MAX_COVERED_BLACKOUT_S;
  }
  if (durationS <= MAX_FIX_INTERVAL_S) {
    return 1.5 * Math.max(displacementM, speedMs * durationS);
  }
  const estimateM = Math.max(
    1.5 * displacementM,
    BLACKOUT_SPEED_RATIO * speedMs * durationS,
  );
  // A blackout can conceal a vehicle, so its speed is capped.
  return Math.min(
    estimateM,
    Math.max(2 * speedMs, DESCENT_SPEED_MS) * durationS,
  );
};

/** An upper bound on `maxCoveredM` for a gap in which the runner may have left the course. */
const getCoverageLimitM = (
  route: RouteIndex,
  track: Track,
  fix: TimedPosition,
  durationS: number,
): number => {
  if (durationS <= MAX_FIX_INTERVAL_S) {
    return Infinity;
  }
  const isInterruption = track.isStopped || durationS > MAX_SHORT_BLACKOUT_S;
  if (metresBetween(fix, route.finish) > FINISH_AREA_M) {
    return isInterruption
      ? MAX_INTERRUPTION_FRACTION * route.lengthM
      : Infinity;
  }
  // Runners who drop out also travel to the finish, so reappearing there is no evidence of covering the route.
  if (isInterruption) {
    return 0;
  }
  // At an unknown speed, allow only for the first part of a loop, which is also in the finish area.
  return getRecentSpeedMs(track.pace) === 0 ? 2 * FINISH_AREA_M : Infinity;
};

export const measureMovement = (
  route: RouteIndex,
  track: Track,
  fix: TimedPosition,
): Movement => {
  const displacementM = metresBetween(track, fix);
  const durationS = Math.max(0, fix.at - track.at) / SECOND_MS;
  const speedMs = getRecentSpeedMs(track.pace);
  return {
    displacementM,
    durationS,
    expectedM: speedMs * durationS,
    maxCoveredM: Math.min(
      getMaxCoveredM(displacementM, durationS, speedMs || DEFAULT_SPEED_MS),
      getCoverageLimitM(route, track, fix, durationS),
    ),
  };
};
