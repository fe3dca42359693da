import type {RoutePoint} from '../api/routes';
import {
  createArc,
  getChordDistanceM,
  getProjectionFraction,
  toVector,
} from './arc';
import {splitAtGaps} from './buildRoute';

const SIDEWAYS_M = 4.5;
const ELEVATION_M = 5;
const ALONG_M = 20;

/** Bounds the work on a line that zigzags at every point. */
const MAX_RUN_POINTS = 1024;

/** Douglas-Peucker on the sphere, holding position, height and kilometre at once. */
const simplifySegment = (points: RoutePoint[]): RoutePoint[] => {
  const vectors = points.map(toVector);
  const kept = [points[0]];

  const keepUpTo = (first: number, last: number): void => {
    const from = points[first];
    const to = points[last];
    const arc = createArc(vectors[first], vectors[last]);
    const lengthM = to.distanceM - from.distanceM;
    let worst = first;
    let worstError = 1;
    for (let i = first + 1; i < last; i++) {
      const {ele, distanceM} = points[i];
      const alongM = distanceM - from.distanceM;
      const heightErrorM =
        ele === undefined || from.ele === undefined || to.ele === undefined
          ? 0
          : ele - from.ele - ((to.ele - from.ele) * alongM) / (lengthM || 1);
      const error = Math.max(
        getChordDistanceM(vectors[i], arc) / SIDEWAYS_M,
        Math.abs(heightErrorM) / ELEVATION_M,
        Math.abs(getProjectionFraction(vectors[i], arc) * lengthM - alongM) /
          ALONG_M,
      );
      if (error > worstError) {
        worst = i;
        worstError = error;
      }
    }
    if (worst === first) {
      kept.push(to);
    } else {
      keepUpTo(first, worst);
      keepUpTo(worst, last);
    }
  };

  for (let first = 0; first < points.length - 1; first += MAX_RUN_POINTS) {
    keepUpTo(first, Math.min(first + MAX_RUN_POINTS, points.length - 1));
  }
  return kept;
};

/** The same route to within 5 m, with the same kilometres, gaps and profile. */
export const simplifyRoute = (points: RoutePoint[]): RoutePoint[] =>
  splitAtGaps(points).flatMap(simplifySegment);
