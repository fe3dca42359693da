import Flatbush from 'flatbush';
import type {RoutePoint} from '../api/routes';
import {EARTH_RADIUS_M} from '../geo';
import type {LatLon} from '../geo';
import {
  arcBetween,
  chordToArcM,
  chordToSurfaceM,
  dot,
  isBeside,
  placeOnArc,
  shareAlongArc,
  toVector,
} from './arc';
import type {Arc, Vector} from './arc';
import type {CoursePoint} from './buildRoute';
import {MAX_BULGE_M, spansOf} from './spans';
import type {Span} from './spans';

/** The route comes within `offsetM` of a place at `progressM` from its start. */
export type Pass = {progressM: number; offsetM: number};

export type Surroundings = {
  /** The exact distance to the nearest segment. */
  offsetM: number;
  /** Each point where the route stops nearing the place and draws away, in route order. */
  approaches: Pass[];
};

/** Most fixes are this near the route, and need only one search. */
const USUAL_OFFSET_M = 30;

/** The least and most that an arc reaches along an axis, in metres. */
const extent = (arc: Arc, axis: Vector, marginM: number): [number, number] => {
  const middleM = dot(arc.middle, axis) * EARTH_RADIUS_M;
  const half = Math.abs(dot(arc.heading, axis)) * arc.sin + 1 - arc.cos;
  const halfM = half * EARTH_RADIUS_M + marginM;
  return [middleM - halfM, middleM + halfM];
};

/**
 * A route made ready for questions. The tree holds its shadow on the plane that
 * touches the Earth at its middle. A shadow is never longer than what casts it, so
 * a search there misses nothing, and what it finds is then measured on the sphere.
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
  private readonly lowestM: number;

  constructor(points: RoutePoint[]) {
    this.points = points;
    this.start = points[0];
    this.finish = points[points.length - 1];
    this.lengthM = points[points.length - 1].distanceM;
    this.spans = spansOf(points);

    const {lat, lon} = points[points.length >> 1];
    this.up = toVector({lat, lon});
    this.north = toVector({lat: lat + 90, lon});
    this.east = toVector({lat: 0, lon: lon + 90});
    this.lowestM = Infinity;
    this.tree = new Flatbush(this.spans.length);
    for (const {arc, bulgeM} of this.spans) {
      const [minX, maxX] = extent(arc, this.east, bulgeM);
      const [minY, maxY] = extent(arc, this.north, bulgeM);
      this.tree.add(minX, minY, maxX, maxY);
      this.lowestM = Math.min(this.lowestM, extent(arc, this.up, bulgeM)[0]);
    }
    this.tree.finish();
  }

  /** Metres to the nearest segment. */
  distanceTo(place: LatLon): number {
    return this.around(place, 0).offsetM;
  }

  /** The nearest segment, and each stretch that is at most `slackM` further. */
  around(place: LatLon, slackM: number): Surroundings {
    const vector = toVector(place);
    const x = dot(vector, this.east) * EARTH_RADIUS_M;
    const y = dot(vector, this.north) * EARTH_RADIUS_M;
    const marginM = slackM + 2 * MAX_BULGE_M;
    const boxM = USUAL_OFFSET_M + marginM;
    let found = this.tree.search(x - boxM, y - boxM, x + boxM, y + boxM);
    let chordM = this.shortestChordM(vector, found);
    if (chordM > USUAL_OFFSET_M) {
      const atMostM =
        marginM +
        Math.min(
          chordM,
          this.shortestChordM(vector, this.tree.neighbors(x, y, 1)),
        );
      const belowM = Math.max(
        0,
        this.lowestM - dot(vector, this.up) * EARTH_RADIUS_M,
      );
      const radiusM = Math.sqrt(atMostM * atMostM - belowM * belowM);
      found = this.tree.neighbors(x, y, Infinity, radiusM);
      chordM = this.shortestChordM(vector, found);
    }
    return {
      offsetM: chordToSurfaceM(chordM),
      approaches: this.approaches(vector, found, chordM + marginM),
    };
  }

  /** One pass for each time that the route comes within `radiusM`, in route order. */
  passesNear(place: LatLon, radiusM: number): Pass[] {
    const passes: Pass[] = [];
    let previousM = -Infinity;
    for (const pass of this.around(place, radiusM).approaches) {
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
    const place = placeOnArc(arcBetween(toVector(from), toVector(to)), share);
    return from.ele === undefined || to.ele === undefined
      ? place
      : {
          lat: place.lat,
          lon: place.lon,
          ele: from.ele + (to.ele - from.ele) * share,
        };
  }

  private shortestChordM(vector: Vector, found: number[]): number {
    let shortestM = Infinity;
    for (const i of found) {
      const {arc, bulgeM} = this.spans[i];
      shortestM = Math.min(shortestM, chordToArcM(vector, arc) + bulgeM);
    }
    for (const i of found) {
      const {arc, bulgeM, steps} = this.spans[i];
      if (steps.length > 1 && chordToArcM(vector, arc) - bulgeM < shortestM) {
        for (const step of steps) {
          shortestM = Math.min(shortestM, chordToArcM(vector, step));
        }
      }
    }
    return shortestM;
  }

  private approaches(vector: Vector, found: number[], withinM: number): Pass[] {
    const inOrder = new Int32Array(found).sort();
    const passes: Pass[] = [];
    let beforeM = Infinity;
    let chordM = chordToArcM(vector, this.spans[inOrder[0]].arc);
    for (let k = 0; k < inOrder.length; k++) {
      const isLast = k + 1 === inOrder.length;
      const nextM = isLast
        ? Infinity
        : chordToArcM(vector, this.spans[inOrder[k + 1]].arc);
      const joinsNext = !isLast && inOrder[k + 1] === inOrder[k] + 1;
      const {arc, fromM, toM} = this.spans[inOrder[k]];
      const isDip = chordM < beforeM && !(joinsNext && nextM < chordM);
      // Both arms of a hairpin count, though one is the other's neighbour.
      if (chordM <= withinM && (isDip || isBeside(vector, arc))) {
        passes.push({
          progressM: fromM + (toM - fromM) * shareAlongArc(vector, arc),
          offsetM: chordToSurfaceM(chordM),
        });
      }
      beforeM = joinsNext ? chordM : Infinity;
      chordM = nextM;
    }
    return passes;
  }
}
