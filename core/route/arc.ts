import {EARTH_RADIUS_M, RADIANS} from '../geo';
import type {LatLon} from '../geo';

/** A position as a unit vector, which needs no special case at the poles or the antimeridian. */
export type Vector = [x: number, y: number, z: number];

export const toVector = ({lat, lon}: LatLon): Vector => {
  const cosLat = Math.cos(lat * RADIANS);
  return [
    cosLat * Math.cos(lon * RADIANS),
    cosLat * Math.sin(lon * RADIANS),
    Math.sin(lat * RADIANS),
  ];
};

export const getDotProduct = (a: Vector, b: Vector): number =>
  a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

/** A great-circle arc. A flat array stores its doubles contiguously, where an object boxes each. */
export type Arc = [
  ...midpoint: Vector,
  ...tangent: Vector,
  sinHalfAngle: number,
  cosHalfAngle: number,
  halfAngle: number,
];

const SIN_HALF_ANGLE = 6;
const COS_HALF_ANGLE = 7;
const HALF_ANGLE = 8;

const getMidpointComponent = (vector: Vector, arc: Arc): number =>
  vector[0] * arc[0] + vector[1] * arc[1] + vector[2] * arc[2];
const getTangentComponent = (vector: Vector, arc: Arc): number =>
  vector[0] * arc[3] + vector[1] * arc[4] + vector[2] * arc[5];

export const createArc = (from: Vector, to: Vector): Arc => {
  const sum: Vector = [to[0] + from[0], to[1] + from[1], to[2] + from[2]];
  const chord: Vector = [to[0] - from[0], to[1] - from[1], to[2] - from[2]];
  const cos = Math.sqrt(getDotProduct(sum, sum)) / 2;
  const sin = Math.sqrt(getDotProduct(chord, chord)) / 2;
  const sumNorm = 2 * cos || 1;
  const chordNorm = 2 * sin || 1;
  return [
    sum[0] / sumNorm,
    sum[1] / sumNorm,
    sum[2] / sumNorm,
    chord[0] / chordNorm,
    chord[1] / chordNorm,
    chord[2] / chordNorm,
    sin,
    cos,
    Math.atan2(sin, cos),
  ];
};

export const getArcLengthM = (arc: Arc): number =>
  2 * arc[HALF_ANGLE] * EARTH_RADIUS_M;

/** Whether the point of `arc` nearest to `vector` lies strictly between its endpoints. */
export const hasInteriorProjection = (vector: Vector, arc: Arc): boolean =>
  Math.abs(getTangentComponent(vector, arc)) * arc[COS_HALF_ANGLE] <
  getMidpointComponent(vector, arc) * arc[SIN_HALF_ANGLE];

/** The Euclidean distance from `vector` to the nearest point of `arc`. */
export const getChordDistanceM = (vector: Vector, arc: Arc): number => {
  let cos = getMidpointComponent(vector, arc);
  let sin = getTangentComponent(vector, arc);
  if (hasInteriorProjection(vector, arc)) {
    const norm = Math.sqrt(cos * cos + sin * sin);
    cos /= norm;
    sin /= norm;
  } else {
    cos = arc[COS_HALF_ANGLE];
    sin = sin < 0 ? -arc[SIN_HALF_ANGLE] : arc[SIN_HALF_ANGLE];
  }
  const x = vector[0] - arc[0] * cos - arc[3] * sin;
  const y = vector[1] - arc[1] * cos - arc[4] * sin;
  const z = vector[2] - arc[2] * cos - arc[5] * sin;
  return Math.sqrt(x * x + y * y + z * z) * EARTH_RADIUS_M;
};

export const toSurfaceDistanceM = (chordM: number): number =>
  2 * EARTH_RADIUS_M * Math.asin(Math.min(1, chordM / (2 * EARTH_RADIUS_M)));

/** The projection of `vector` onto `arc`, from 0 at its start to 1 at its end. */
export const getProjectionFraction = (vector: Vector, arc: Arc): number => {
  if (arc[HALF_ANGLE] === 0) {
    return 0;
  }
  const angle = Math.atan2(
    getTangentComponent(vector, arc),
    getMidpointComponent(vector, arc),
  );
  return Math.max(0, Math.min(1, 0.5 + angle / (2 * arc[HALF_ANGLE])));
};

export const interpolateArc = (arc: Arc, fraction: number): LatLon => {
  const angle = (2 * fraction - 1) * arc[HALF_ANGLE];
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const x = arc[0] * cos + arc[3] * sin;
  const y = arc[1] * cos + arc[4] * sin;
  const z = arc[2] * cos + arc[5] * sin;
  return {
    lat: Math.atan2(z, Math.sqrt(x * x + y * y)) / RADIANS,
    lon: Math.atan2(y, x) / RADIANS,
  };
};

/** An interval on `axis` that contains `arc`, padded by `marginM`. */
export const getArcBoundsM = (
  arc: Arc,
  axis: Vector,
  marginM: number,
): [min: number, max: number] => {
  const centreM = getMidpointComponent(axis, arc) * EARTH_RADIUS_M;
  const radiusM =
    (Math.abs(getTangentComponent(axis, arc)) * arc[SIN_HALF_ANGLE] +
      1 -
      arc[COS_HALF_ANGLE]) *
      EARTH_RADIUS_M +
    marginM;
  return [centreM - radiusM, centreM + radiusM];
};
