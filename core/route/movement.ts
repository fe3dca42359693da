import {SECOND_MS} from '../clock';
import {metresBetween} from '../geo';
import {MAX_FIX_INTERVAL_S, getRecentSpeedMs} from './pace';
import type {TimedPosition, Track} from './progress';

/** The movement between two consecutive fixes. */
export type Movement = {
  displacementM: number;
  durationS: number;
  /** The distance at the runner's recent speed, or 0 while that speed is unknown. */
  expectedM: number;
  /** The greatest route distance that counts as covered by this movement. */
  maxCoveredM: number;
};

/** The longest part of a blackout that counts towards covering the course. */
const MAX_COVERED_BLACKOUT_S = 15 * 60;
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
  const estimateM = 1.5 * Math.max(displacementM, speedMs * durationS);
  // A blackout can conceal a vehicle, so its speed is capped.
  return durationS > MAX_FIX_INTERVAL_S
    ? Math.min(estimateM, Math.max(2 * speedMs, DESCENT_SPEED_MS) * durationS)
    : estimateM;
};

export const measureMovement = (track: Track, fix: TimedPosition): Movement => {
  const displacementM = metresBetween(track, fix);
  const durationS = Math.max(0, fix.at - track.at) / SECOND_MS;
  const speedMs = getRecentSpeedMs(track.pace);
  return {
    displacementM,
    durationS,
    expectedM: speedMs * durationS,
    maxCoveredM: getMaxCoveredM(
      displacementM,
      durationS,
      speedMs || DEFAULT_SPEED_MS,
    ),
  };
};
