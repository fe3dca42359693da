import {metresBetween} from '../geo';
import type {Coverage, TimedPosition} from '../route/progress';
import type {RouteIndex} from '../route/routeIndex';

/** GPS cannot tell this from the line itself. */
const AT_THE_LINE_M = 25;
/** The arch is seldom just where the GPX file ends, and STOP says that the runner is done. */
const STOPPED_AT_THE_LINE_M = 100;
export const FINISH_AREA_M = 500;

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

export const hasFinished = (coverage: Coverage, lengthM: number): boolean =>
  hasCovered(coverage, lengthM, AT_THE_LINE_M);

export const hasFinishedOnStop = (
  coverage: Coverage,
  lengthM: number,
): boolean => hasCovered(coverage, lengthM, STOPPED_AT_THE_LINE_M);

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
