import {landmark} from '../../core/api/participants';
import type {Landmark} from '../../core/api/participants';
import type {Waypoint} from '../../core/api/routes';
import {bearingBetween, metresBetween} from '../../core/geo';
import type {LatLon} from '../../core/geo';

const DIRECTIONS = landmark.shape.direction.options;

/** Says where `position` is, as seen from the nearest of `marks`. */
export const nearestLandmark = (
  position: LatLon,
  marks: Waypoint[],
): Landmark | null => {
  if (marks.length === 0) {
    return null;
  }
  const nearest = marks.reduce((a, b) =>
    metresBetween(b, position) < metresBetween(a, position) ? b : a,
  );
  return {
    name: nearest.name,
    distanceM: Math.round(metresBetween(nearest, position)),
    direction:
      DIRECTIONS[
        Math.round(bearingBetween(nearest, position) / 45) % DIRECTIONS.length
      ],
  };
};
