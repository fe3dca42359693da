import type {RoutePoint} from '../api/routes';
import {createArc, getArcLengthM, getChordDistanceM, toVector} from './arc';
import type {Arc, Vector} from './arc';
import {splitAtGaps} from './buildRoute';

const MAX_SPAN_SEGMENTS = 128;
export const MAX_SPAN_DEVIATION_M = 3;
/** How much longer than its arc a span may be. This bounds the error in `progressM`. */
const MAX_EXCESS_LENGTH_M = 20;

/** Consecutive route segments that one arc approximates. A query visits `segments` only when `arc` is near. */
export type Span = {
  arc: Arc;
  segments: Arc[];
  maxSegmentLengthM: number;
  /** The greatest distance from any segment to `arc`. */
  deviationM: number;
  fromM: number;
  toM: number;
};

const splitIntoSpans = (points: RoutePoint[]): Span[] => {
  const vectors = points.map(toVector);

  const splitRange = (first: number, last: number): Span[] => {
    if (last - first <= MAX_SPAN_SEGMENTS) {
      const arc = createArc(vectors[first], vectors[last]);
      const ends = vectors.slice(first + 1, last + 1);
      const deviationM = Math.max(
        0,
        ...ends.map(end => getChordDistanceM(end, arc)),
      );
      const fromM = points[first].distanceM;
      const toM = points[last].distanceM;
      const isNearlyStraight =
        deviationM <= MAX_SPAN_DEVIATION_M &&
        toM - fromM - getArcLengthM(arc) <= MAX_EXCESS_LENGTH_M;
      if (ends.length <= 1 || isNearlyStraight) {
        const segments = ends.map((end, i) =>
          createArc(vectors[first + i], end),
        );
        const maxSegmentLengthM = Math.max(
          0.01,
          ...segments.map(getArcLengthM),
        );
        return [{arc, segments, maxSegmentLengthM, deviationM, fromM, toM}];
      }
    }
    const middle = (first + last) >> 1;
    return splitRange(first, middle).concat(splitRange(middle, last));
  };

  return splitRange(0, points.length - 1);
};

/** Returns the spans in route order. */
export const buildSpans = (points: RoutePoint[]): Span[] =>
  splitAtGaps(points).flatMap(splitIntoSpans);

/** The chord distance to the span's nearest segment, or `upperBoundM` if that is smaller. */
export const getSpanDistanceM = (
  vector: Vector,
  {segments, maxSegmentLengthM}: Span,
  upperBoundM: number,
): number => {
  let minChordM = upperBoundM;
  for (let i = 0; i < segments.length;) {
    const chordM = getChordDistanceM(vector, segments[i]);
    minChordM = Math.min(minChordM, chordM);
    // By the triangle inequality, each following segment is nearer by at most its length.
    i += 1 + Math.floor((chordM - minChordM) / maxSegmentLengthM);
  }
  return minChordM;
};
