import {EARTH_RADIUS_M, RADIANS} from '../geo';
import type {LatLon} from '../geo';

/** Places are unit vectors here, so the poles and the antimeridian are nothing special. */
export type Vector = {x: number; y: number; z: number};

export const toVector = ({lat, lon}: LatLon): Vector => {
  const cosLat = Math.cos(lat * RADIANS);
  return {
    x: cosLat * Math.cos(lon * RADIANS),
    y: cosLat * Math.sin(lon * RADIANS),
    z: Math.sin(lat * RADIANS),
  };
};

export const dot = (a: Vector, b: Vector): number =>
  a.x * b.x + a.y * b.y + a.z * b.z;

const blend = (a: Vector, ofA: number, b: Vector, ofB: number): Vector => ({
  x: a.x * ofA + b.x * ofB,
  y: a.y * ofA + b.y * ofB,
  z: a.z * ofA + b.z * ofB,
});

/** A piece of a great circle, from its middle. `sin` and `cos` are of half its angle. */
export type Arc = {middle: Vector; heading: Vector; sin: number; cos: number};

export const arcBetween = (from: Vector, to: Vector): Arc => {
  const sum = blend(from, 0.5, to, 0.5);
  const difference = blend(from, -0.5, to, 0.5);
  const cos = Math.sqrt(dot(sum, sum));
  const sin = Math.sqrt(dot(difference, difference));
  return {
    middle: cos > 0 ? blend(sum, 1 / cos, sum, 0) : sum,
    heading: sin > 0 ? blend(difference, 1 / sin, sum, 0) : difference,
    sin,
    cos,
  };
};

/** Whether the arc comes nearest to the place between its ends. */
export const isBeside = (place: Vector, arc: Arc): boolean =>
  Math.abs(dot(place, arc.heading)) * arc.cos <
  dot(place, arc.middle) * arc.sin;

/** From a place to the nearest point of an arc, in a straight line through the Earth. */
export const chordToArcM = (place: Vector, arc: Arc): number => {
  const {middle, heading} = arc;
  let cos = dot(place, middle);
  let sin = dot(place, heading);
  if (isBeside(place, arc)) {
    const size = Math.sqrt(cos * cos + sin * sin);
    cos /= size;
    sin /= size;
  } else {
    cos = arc.cos;
    sin = sin < 0 ? -arc.sin : arc.sin;
  }
  const x = place.x - middle.x * cos - heading.x * sin;
  const y = place.y - middle.y * cos - heading.y * sin;
  const z = place.z - middle.z * cos - heading.z * sin;
  return Math.sqrt(x * x + y * y + z * z) * EARTH_RADIUS_M;
};

export const chordToSurfaceM = (chordM: number): number =>
  2 * EARTH_RADIUS_M * Math.asin(Math.min(1, chordM / (2 * EARTH_RADIUS_M)));

/** Where the arc comes nearest to a place: 0 at its start, 1 at its end. */
export const shareAlongArc = (place: Vector, arc: Arc): number => {
  if (arc.sin === 0) {
    return 0;
  }
  const angle = Math.atan2(dot(place, arc.heading), dot(place, arc.middle));
  const share = 0.5 + angle / (2 * Math.atan2(arc.sin, arc.cos));
  return Math.max(0, Math.min(1, share));
};

export const placeOnArc = (arc: Arc, share: number): LatLon => {
  const angle = (2 * share - 1) * Math.atan2(arc.sin, arc.cos);
  const {x, y, z} = blend(
    arc.middle,
    Math.cos(angle),
    arc.heading,
    Math.sin(angle),
  );
  return {
    lat: Math.atan2(z, Math.sqrt(x * x + y * y)) / RADIANS,
    lon: Math.atan2(y, x) / RADIANS,
  };
};
