import Flatbush from 'flatbush';
import type {RoutePoint} from '../api/routes';
import {EARTH_RADIUS_M} from '../geo';
import type {LatLon} from '../geo';
import {
  createArc,
  getArcBoundsM,
  getChordDistanceM,
  getDotProduct,
  getProjectionFraction,
  hasInteriorProjection,
  interpolateArc,
  toSurfaceDistanceM,
  toVector,
} from './arc';
import type {Vector} from './arc';
import type {CoursePoint} from './buildRoute';
import {MAX_SPAN_DEVIATION_M, buildSpans, getSpanDistanceM} from './spans';
import type {Span} from './spans';

/** A point of the route, `progressM` from its start and `offsetM` from the queried position. */
export type Projection = {progressM: number; offsetM: number};

export type RouteMatch = {
  /** The exact distance to the nearest segment. */
  offsetM: number;
  /** The local minima of the distance to the route, in route order. Never empty. */
  projections: Projection[];
};

/** Most fixes are within this distance of the route, and need only one tree query. */
const TYPICAL_OFFSET_M = 30;

type SearchResult = {
  /** Ascending. */
  spanIndexes: Int32Array;
  /** The chord distance to each span's arc. */
  chordsM: number[];
  /** The chord distance to the nearest segment. */
  minChordM: number;
};

/**
 * A spatial index of a route. The R-tree holds its orthographic projection onto the tangent
 * plane at its middle point. That projection never increases a distance, so a query has no
 * false negatives, and its results are then measured on the sphere.
 */
export class RouteIndex {
  readonly lengthM: number;
  readonly start: LatLon;
  readonly finish: LatLon;
  private readonly points: RoutePoint[];
  private readonly spans: Span[];
  private readonly tree: Flatbush;
  private readonly east: Vector;
  private readonly north: Vector;
  private readonly up: Vector;
  /** The route's minimum coordinate on the `up` axis. */
  private readonly minUpM: number;

  constructor(points: RoutePoint[]) {
    this.points = points;
    this.start = points[0];
    this.finish = points[points.length - 1];
    this.lengthM = points[points.length - 1].distanceM;
    this.spans = buildSpans(points);

    const {lat, lon} = points[points.length >> 1];
    this.up = toVector({lat, lon});
    this.north = toVector({lat: lat + 90, lon});
    this.east = toVector({lat: 0, lon: lon + 90});
    this.minUpM = Infinity;
    this.tree = new Flatbush(this.spans.length);
    for (const {arc, deviationM} of this.spans) {
      const [minX, maxX] = getArcBoundsM(arc, this.east, deviationM);
      const [minY, maxY] = getArcBoundsM(arc, this.north, deviationM);
      const [minUpM] = getArcBoundsM(arc, this.up, deviationM);
      this.tree.add(minX, minY, maxX, maxY);
      this.minUpM = Math.min(this.minUpM, minUpM);
    }
    this.tree.finish();
  }

  /** The distance from `position` to the nearest segment. */
  getDistanceM(position: LatLon): number {
    return toSurfaceDistanceM(
      this.searchSpans(toVector(position), 0).minChordM,
    );
  }

  /** Projects `position` onto every part of the route that is at most `toleranceM` further than the nearest. */
  findProjections(position: LatLon, toleranceM: number): RouteMatch {
    const vector = toVector(position);
    const marginM = toleranceM + 2 * MAX_SPAN_DEVIATION_M;
    const {spanIndexes, chordsM, minChordM} = this.searchSpans(vector, marginM);
    const projections: Projection[] = [];
    for (let i = 0; i < spanIndexes.length; i++) {
      if (chordsM[i] > minChordM + marginM) {
        continue;
      }
      const {arc, fromM, toM} = this.spans[spanIndexes[i]];
      const hasPrevious = i > 0 && spanIndexes[i - 1] === spanIndexes[i] - 1;
      const hasNext =
        i + 1 < spanIndexes.length && spanIndexes[i + 1] === spanIndexes[i] + 1;
      const isLocalMinimum =
        (!hasPrevious || chordsM[i - 1] > chordsM[i]) &&
        (!hasNext || chordsM[i + 1] >= chordsM[i]);
      // The two legs of a hairpin are adjacent spans, and each needs a projection.
      if (isLocalMinimum || hasInteriorProjection(vector, arc)) {
        projections.push({
          progressM: fromM + (toM - fromM) * getProjectionFraction(vector, arc),
          offsetM: toSurfaceDistanceM(chordsM[i]),
        });
      }
    }
    return {offsetM: toSurfaceDistanceM(minChordM), projections};
  }

  /** One pass for each time that the route comes within `radiusM`, in route order. */
  passesNear(place: LatLon, radiusM: number): Projection[] {
    const passes: Projection[] = [];
    let previousM = -Infinity;
    for (const pass of this.findProjections(place, radiusM).projections) {
      if (pass.offsetM > radiusM) {
        continue;
      }
      if (pass.progressM - previousM > 2 * radiusM) {
        passes.push(pass);
      } else if (pass.offsetM < passes[passes.length - 1].offsetM) {
        passes[passes.length - 1] = pass;
      }
      previousM = passes[passes.length - 1].progressM;
    }
    return passes;
  }

  /** The place at a distance from the start, held to the route's ends. */
  placeAt(distanceM: number): CoursePoint {
    let low = 0;
    let high = this.points.length - 1;
    while (high - low > 1) {
      const middle = (low + high) >> 1;
      if (this.points[middle].distanceM < distanceM) {
        low = middle;
      } else {
        high = middle;
      }
    }
    const from = this.points[low];
    const to = this.points[high];
    const stepM = to.distanceM - from.distanceM;
    const share =
      stepM > 0
        ? Math.max(0, Math.min(1, (distanceM - from.distanceM) / stepM))
        : 0;
    const place = interpolateArc(
      createArc(toVector(from), toVector(to)),
      share,
    );
    return from.ele === undefined || to.ele === undefined
      ? place
      : {
          lat: place.lat,
          lon: place.lon,
          ele: from.ele + (to.ele - from.ele) * share,
        };
  }

  /** Returns a superset of the spans that are at most `marginM` further than the nearest. */
  private searchSpans(vector: Vector, marginM: number): SearchResult {
    const x = getDotProduct(vector, this.east) * EARTH_RADIUS_M;
    const y = getDotProduct(vector, this.north) * EARTH_RADIUS_M;
    const halfWidthM = TYPICAL_OFFSET_M + marginM;
    const nearby = this.measureSpans(
      vector,
      this.tree.search(
        x - halfWidthM,
        y - halfWidthM,
        x + halfWidthM,
        y + halfWidthM,
      ),
    );
    if (nearby.minChordM <= TYPICAL_OFFSET_M) {
      return nearby;
    }
    const estimate =
      nearby.spanIndexes.length > 0
        ? nearby
        : this.measureSpans(vector, this.tree.neighbors(x, y, 1));
    const upperBoundM = estimate.minChordM + marginM + 1;
    // The component along `up` is not in the plane, so it shrinks the search radius.
    const verticalM = Math.max(
      0,
      this.minUpM - getDotProduct(vector, this.up) * EARTH_RADIUS_M,
    );
    const radiusM = Math.sqrt(upperBoundM ** 2 - verticalM ** 2);
    return this.measureSpans(
      vector,
      this.tree.neighbors(x, y, Infinity, radiusM),
    );
  }

  private measureSpans(
    vector: Vector,
    unsortedIndexes: number[],
  ): SearchResult {
    const spanIndexes = new Int32Array(unsortedIndexes).sort();
    const chordsM: number[] = [];
    let minChordM = Infinity;
    for (let i = 0; i < spanIndexes.length; i++) {
      const {arc, deviationM} = this.spans[spanIndexes[i]];
      chordsM.push(getChordDistanceM(vector, arc));
      minChordM = Math.min(minChordM, chordsM[i] + deviationM);
    }
    for (let i = 0; i < spanIndexes.length; i++) {
      const span = this.spans[spanIndexes[i]];
      if (chordsM[i] - span.deviationM < minChordM) {
        minChordM = getSpanDistanceM(vector, span, minChordM);
      }
    }
    return {spanIndexes, chordsM, minChordM};
  }
}
