import type {Course} from '../../../core/api/events';
import type {MappedRoute, Waypoint} from '../../../core/api/routes';
import {
  bearingBetween,
  EARTH_RADIUS_M,
  metresBetween,
  RADIANS,
} from '../../../core/geo';
import type {LatLon} from '../../../core/geo';
import type {RouteIndex} from '../../../core/route/routeIndex';
import type {MapSign, Viewport} from '../../platform/mapPort';
import {
  CollisionIndex,
  estimateLabelWidth,
  LABEL_HEIGHT,
} from './labelCollisions';
import {isInside, screenX, screenY} from './viewport';

export type CourseRoute = {
  course: Course;
  route: MappedRoute;
  index: RouteIndex;
};

const KILOMETRE_STEPS = [1, 2, 5, 10, 20, 50, 100, 200];
/** In points on screen. */
const KILOMETRE_SPACING = 60;
const ARROW_SPACING = 130;
const SAME_SPOT = 40;
/** In screen points, from a sign's position up to the centre of its text. */
const TEXT_OFFSETS: Record<MapSign['kind'], number> = {
  start: 20,
  finish: 20,
  waypoint: 20,
  place: 12,
  kilometre: 0,
  arrow: 0,
};
const MAX_PLACE_NAME_COUNT = 24;

const signAt = (
  {lat, lon}: LatLon,
  kind: MapSign['kind'],
  text: string,
): MapSign => ({key: [kind, lat, lon, text].join(), lat, lon, kind, text});

/** Ends that share a spot share a sign. It names the courses unless it is for all of them. */
const endSigns = (
  courses: CourseRoute[],
  metresPerPoint: number,
): MapSign[] => {
  let ends = (['start', 'finish'] as const).flatMap(kind =>
    courses.map(({course, index}) => ({kind, course, place: index[kind]})),
  );
  const signs: MapSign[] = [];
  while (ends.length > 0) {
    const [first] = ends;
    const here = ends.filter(
      ({place}) =>
        metresBetween(place, first.place) <= SAME_SPOT * metresPerPoint,
    );
    const words = (['Start', 'Finish'] as const).flatMap(word => {
      const names = here
        .filter(({kind}) => kind === word.toLowerCase())
        .map(({course}) => course.name);
      if (names.length === 0) {
        return [];
      }
      return names.length === courses.length
        ? word
        : `${word}: ${names.join(', ')}`;
    });
    signs.push(signAt(first.place, first.kind, words.join(' · ')));
    ends = ends.filter(end => !here.includes(end));
  }
  return signs;
};

const distancesAlong = (
  lengthM: number,
  firstM: number,
  stepM: number,
): number[] =>
  Array.from(
    {length: Math.ceil((lengthM - firstM) / stepM)},
    (_, step) => firstM + step * stepM,
  );

/** Among several courses a bare number could be read for the wrong one. */
const kilometreSigns = (
  {course, index}: CourseRoute,
  metresPerPoint: number,
  named: boolean,
): MapSign[] => {
  const leastM = KILOMETRE_SPACING * metresPerPoint * (named ? 3 : 1);
  const stepM = 1000 * (KILOMETRE_STEPS.find(km => km * 1000 >= leastM) ?? 500);
  return distancesAlong(index.lengthM, stepM, stepM).map(distanceM =>
    signAt(
      index.placeAt(distanceM),
      'kilometre',
      named ? `km ${distanceM / 1000} · ${course.name}` : `${distanceM / 1000}`,
    ),
  );
};

const arrowSigns = (
  {index}: CourseRoute,
  metresPerPoint: number,
  view: Viewport,
): MapSign[] => {
  // A power of two, so that arrows keep their places as the map pans.
  const stepM =
    2 ** Math.round(Math.log2(Math.max(100, ARROW_SPACING * metresPerPoint)));
  return distancesAlong(index.lengthM, stepM / 2, stepM).flatMap(distanceM => {
    const place = index.placeAt(distanceM);
    if (!isInside(view, place)) {
      return [];
    }
    const heading = bearingBetween(
      index.placeAt(distanceM - 5 * metresPerPoint),
      index.placeAt(distanceM + 5 * metresPerPoint),
    );
    return {...signAt(place, 'arrow', ''), heading};
  });
};

/** Returns the signs inside `view` in priority order, without those that would overlap an earlier one. */
export const buildCourseSigns = (
  courses: CourseRoute[],
  checkpoints: readonly Waypoint[],
  view: Viewport,
): MapSign[] => {
  const metresPerPoint =
    ((view.north - view.south) * RADIANS * EARTH_RADIUS_M) / view.height;
  const collisions = new CollisionIndex();
  const tryPlaceSign = (sign: MapSign): boolean =>
    isInside(view, sign) &&
    collisions.tryInsertBox({
      x: screenX(view, sign),
      y: screenY(view, sign) - TEXT_OFFSETS[sign.kind] * 0.6,
      width: estimateLabelWidth(sign.text),
      height: LABEL_HEIGHT + TEXT_OFFSETS[sign.kind] * 0.8,
    });
  const checkpointNames = new Set(checkpoints.map(({name}) => name));
  const waypoints = courses
    .flatMap(({route}) => route.waypoints)
    .filter(({name}) => name !== '' && !checkpointNames.has(name));

  return [
    endSigns(courses, metresPerPoint).filter(tryPlaceSign),
    [...checkpoints, ...waypoints]
      .map(waypoint => signAt(waypoint, 'waypoint', waypoint.name))
      .filter(tryPlaceSign),
    courses
      .flatMap(course =>
        kilometreSigns(course, metresPerPoint, courses.length > 1),
      )
      .filter(tryPlaceSign),
    courses
      .flatMap(({route}) => route.places)
      .map(place => signAt(place, 'place', place.name))
      .filter(tryPlaceSign)
      .slice(0, MAX_PLACE_NAME_COUNT),
    courses
      .flatMap(course => arrowSigns(course, metresPerPoint, view))
      .filter(tryPlaceSign),
  ].flat();
};
