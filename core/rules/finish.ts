import {metresBetween} from '../geo';
import type {Coverage, TimedPosition} from '../route/progress';
import type {RouteIndex} from '../route/routeIndex';

/** GPS cannot tell this from the line itself. */
const FINISH_TOLERANCE_M = 25;
/** The arch is seldom just where the GPX file ends, and STOP says that the runner is done. */
const STOP_FINISH_TOLERANCE_M = 100;

/** What honest runners lose to cut corners and to a line drawn by hand. */
const allowanceM = (lengthM: number): number =>
  Math.min(Math.max(250, 0.02 * lengthM), 0.1 * lengthM, 2000);

const hasCovered = (
  {reachedM, skippedM, vehicleM}: Coverage,
  lengthM: number,
  shortByM: number,
): boolean =>
  reachedM >= lengthM - Math.min(shortByM, lengthM / 10) &&
  skippedM + vehicleM <= allowanceM(lengthM);

/** `coverage` is a filtered estimate that overshoots at a sudden stop, so the fix's `measuredM` must agree. */
export const hasFinished = (
  coverage: Coverage,
  measuredM: number,
  lengthM: number,
): boolean =>
  measuredM >= lengthM - FINISH_TOLERANCE_M &&
  hasCovered(coverage, lengthM, FINISH_TOLERANCE_M);

export const hasFinishedOnStop = (
  coverage: Coverage,
  lengthM: number,
): boolean => hasCovered(coverage, lengthM, STOP_FINISH_TOLERANCE_M);

/** When the line was crossed, between the fixes on each side of it. */
export const timeAtTheLine = (
  route: RouteIndex,
  before: TimedPosition,
  after: TimedPosition,
): number => {
  const toLineM = metresBetween(before, route.finish);
  const wholeM = toLineM + metresBetween(route.finish, after);
  return Math.round(
    before.at + (after.at - before.at) * (wholeM > 0 ? toLineM / wholeM : 1),
  );
};
