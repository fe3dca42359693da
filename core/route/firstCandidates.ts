import {metresBetween} from '../geo';
import type {LatLon} from '../geo';
import {createCandidate} from './candidate';
import type {Candidate} from './candidate';
import type {Projection, RouteIndex} from './routeIndex';

/** How far from the line a field may queue. */
export const START_AREA_M = 500;
/** Up to here along the route, a runner has not left the start. */
export const START_LINE_M = 100;

/** Whether the route runs from this pass straight into the start, as the end of a lap does. */
const leadsToStart = (
  route: RouteIndex,
  pass: Projection,
  toStartM: number,
): boolean =>
  toStartM < pass.progressM / 3 &&
  [1, 1.25, 1.5].some(
    bend =>
      metresBetween(
        route.placeAt(pass.progressM + bend * toStartM),
        route.start,
      ) < START_LINE_M,
  );

/** The one candidate of someone at the start line or behind it, else null. */
export const candidateAtStart = (
  route: RouteIndex,
  place: LatLon,
  passes: Projection[],
): Candidate | null => {
  const toStartM = metresBetween(place, route.start);
  if (toStartM > START_AREA_M) {
    return null;
  }
  const [first] = passes;
  if (first.progressM <= START_LINE_M) {
    return createCandidate(first.progressM, 0, 0);
  }
  return leadsToStart(route, first, toStartM) ? createCandidate(0, 0, 0) : null;
};

/** With no earlier fix, each pass is as good as the next, and the earliest leads. */
export const candidatesMidCourse = (
  passes: Projection[],
  nearestM: number,
): Candidate[] =>
  passes.map(({progressM, offsetM}, i) =>
    createCandidate(
      progressM,
      i / (i + 2) + Math.max(0, offsetM - nearestM - 15) / 10,
      progressM,
    ),
  );

/** A new route may be this much longer behind a runner without costing them the finish. */
const FORGIVEN_SHARE = 0.1;

/** On a new route, the pass nearest to the distance already run leads. */
export const candidatesCarriedOver = (
  route: RouteIndex,
  passes: Projection[],
  old: Candidate,
): Candidate[] =>
  passes.map(({progressM}) => {
    const gainM = progressM - old.progressM;
    return createCandidate(
      progressM,
      3 * Math.log(1 + Math.abs(gainM) / 100),
      old.skippedM + Math.max(0, gainM - FORGIVEN_SHARE * route.lengthM),
    );
  });
