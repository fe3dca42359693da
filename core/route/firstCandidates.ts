import {metresBetween} from '../geo';
import type {LatLon} from '../geo';
import {NOISE_M, createCandidate} from './candidate';
import type {Candidate} from './candidate';
import type {Projection, RouteIndex} from './routeIndex';

/** How far from the line a field may queue. */
export const START_AREA_M = 500;
/** Up to here along the route, a runner has not left the start. */
export const START_LINE_M = 100;

/** Ratios of route distance to straight-line distance, from a straight road to a winding one. */
const SINUOSITIES = [1, 1.25, 1.5];

/** Whether the route continues from `projection` directly to the start, as at the end of a lap. */
const isApproachingStart = (
  route: RouteIndex,
  {progressM}: Projection,
  startDistanceM: number,
): boolean =>
  startDistanceM < progressM / 3 &&
  SINUOSITIES.some(sinuosity => {
    const aheadM = progressM + sinuosity * startDistanceM;
    // A loop's finish can be apart from its start, whereas a lap passes through it.
    const toleranceM =
      aheadM >= route.lengthM ? START_LINE_M : 30 + startDistanceM / 6;
    return metresBetween(route.placeAt(aheadM), route.start) < toleranceM;
  });

/** Returns the only candidate for a `position` at or behind the start line, and otherwise null. */
export const findStartCandidate = (
  route: RouteIndex,
  position: LatLon,
  projections: Projection[],
): Candidate | null => {
  const startDistanceM = metresBetween(position, route.start);
  if (startDistanceM > START_AREA_M) {
    return null;
  }
  const [first] = projections;
  if (first.progressM <= START_LINE_M) {
    return createCandidate(first.progressM, 0, 0);
  }
  return isApproachingStart(route, first, startDistanceM)
    ? createCandidate(0, 0, 0)
    : null;
};

/** For a first fix, all near projections are plausible, and the earliest has the lowest cost. */
export const createMidCourseCandidates = (
  projections: Projection[],
  minOffsetM: number,
): Candidate[] =>
  projections.map(({progressM, offsetM}, i) =>
    createCandidate(
      progressM,
      i / (i + 2) + Math.max(0, offsetM - minOffsetM - 15) / 10,
      progressM,
    ),
  );

/** A replacement route may add this fraction of its length behind a runner before it counts as skipped. */
const REROUTE_TOLERANCE_FRACTION = 0.1;

/** On a replacement route, the projection nearest to `previous.progressM` has the lowest cost. */
export const createTransferredCandidates = (
  route: RouteIndex,
  projections: Projection[],
  previous: Candidate,
): Candidate[] =>
  projections.map(({progressM, offsetM}) => {
    const deltaM = progressM - previous.progressM;
    const toleranceM = REROUTE_TOLERANCE_FRACTION * route.lengthM;
    const cost = 3 * Math.log(1 + Math.abs(deltaM) / 100);
    const skippedM = previous.skippedM + Math.max(0, deltaM - toleranceM);
    // A runner who completes a removed section bypasses its replacement, which is not a short cut.
    const isOnRemovedSection = offsetM > 3 * NOISE_M;
    return {
      ...createCandidate(progressM, cost, skippedM),
      unmatchedM: isOnRemovedSection ? toleranceM : 0,
    };
  });
