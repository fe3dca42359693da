import type {RoutePoint} from '../api/routes';
import {EARTH_RADIUS_M} from '../geo';
import {arcBetween, chordToArcM, toVector} from './arc';
import type {Arc} from './arc';
import {splitAtGaps} from './buildRoute';

const MAX_SPAN_STEPS = 32;
export const MAX_BULGE_M = 2;

/** A nearly straight run of the route. A search opens its steps only when it is near. */
export type Span = {
  arc: Arc;
  steps: Arc[];
  /** No step lies further than this from `arc`. */
  bulgeM: number;
  fromM: number;
  toM: number;
};

const spansOfSegment = (points: RoutePoint[]): Span[] => {
  const vectors = points.map(toVector);

  const cover = (first: number, last: number): Span[] => {
    if (last - first <= MAX_SPAN_STEPS) {
      const arc = arcBetween(vectors[first], vectors[last]);
      const ends = vectors.slice(first + 1, last + 1);
      const bulgeM = Math.max(0, ...ends.map(end => chordToArcM(end, arc)));
      const fromM = points[first].distanceM;
      const toM = points[last].distanceM;
      const slackM = toM - fromM - 2 * arc.sin * EARTH_RADIUS_M;
      if (ends.length <= 1) {
        return [{arc, steps: [arc], bulgeM, fromM, toM}];
      }
      if (bulgeM <= MAX_BULGE_M && slackM <= 10 * MAX_BULGE_M) {
        const steps = ends.map((end, i) => arcBetween(vectors[first + i], end));
        return [{arc, steps, bulgeM, fromM, toM}];
      }
    }
    const middle = (first + last) >> 1;
    return cover(first, middle).concat(cover(middle, last));
  };

  return cover(0, points.length - 1);
};

/** In route order. */
export const spansOf = (points: RoutePoint[]): Span[] =>
  splitAtGaps(points).flatMap(spansOfSegment);
