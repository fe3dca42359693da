import type {Course} from '../../../core/api/events';
import type {MappedRoute, Waypoint} from '../../../core/api/routes';
import {bearingBetween, metresBetween} from '../../../core/geo';
import type {LatLon} from '../../../core/geo';
import type {RouteIndex} from '../../../core/route/routeIndex';
import type {MapSign, Viewport} from '../../platform/mapPort';
import {getMetresPerPoint, isInside} from './viewport';

export type CourseRoute = {
  course: Course;
  route: MappedRoute;
  index: RouteIndex;
};

const STEPS_KM = [1, 2, 5, 10, 20, 50, 100, 200];
const MAX_STEP_KM = 500;
/** These three are in screen points. */
const MIN_KILOMETRE_SPACING = 60;
const MAX_ARROW_SPACING = 260;
const MERGE_DISTANCE = 40;
const MIN_ARROW_STEP_M = 125;
const MAX_PLACE_NAME_COUNT = 24;
/** A waypoint with such a name would duplicate the start or finish sign. */
const ENDPOINT_NAME_PATTERN = /^(start|finish)$/i;

const createSign = (
  {lat, lon}: LatLon,
  kind: MapSign['kind'],
  text: string,
): MapSign => ({
  key: [kind, lat, lon, text].join(),
  lat,
  lon,
  kind,
  text,
  offsetX: 0,
  offsetY: 0,
});

/** Nearby starts and finishes share a sign, which names its courses unless it applies to all. */
const buildEndpointSigns = (
  courses: CourseRoute[],
  metresPerPoint: number,
): MapSign[] => {
  let endpoints = (['start', 'finish'] as const).flatMap(kind =>
    courses.map(({course, index}) => ({kind, course, position: index[kind]})),
  );
  const signs: MapSign[] = [];
  while (endpoints.length > 0) {
    const [first] = endpoints;
    const merged = endpoints.filter(
      ({position}) =>
        metresBetween(position, first.position) <=
        MERGE_DISTANCE * metresPerPoint,
    );
    const textParts = (['Start', 'Finish'] as const).flatMap(label => {
      const courseNames = merged
        .filter(({kind}) => kind === label.toLowerCase())
        .map(({course}) => course.name);
      if (courseNames.length === 0) {
        return [];
      }
      return courseNames.length === courses.length
        ? label
        : `${courseNames.join(', ')} ${label.toLowerCase()}`;
    });
    signs.push(createSign(first.position, first.kind, textParts.join(' · ')));
    endpoints = endpoints.filter(endpoint => !merged.includes(endpoint));
  }
  return signs;
};

/** Returns `firstM`, `firstM + stepM` and so on, below `lengthM`. */
export const listDistances = (
  lengthM: number,
  firstM: number,
  stepM: number,
): number[] =>
  Array.from(
    {length: Math.ceil((lengthM - firstM) / stepM)},
    (_, stepIndex) => firstM + stepIndex * stepM,
  );

const roundUpToStep = (minStepM: number): number =>
  1000 * (STEPS_KM.find(km => km * 1000 >= minStepM) ?? MAX_STEP_KM);

/** With several courses a bare number is ambiguous, so `showsCourseName` adds the name. */
const buildKilometreSigns = (
  {course, index}: CourseRoute,
  metresPerPoint: number,
  showsCourseName: boolean,
): MapSign[] => {
  const spacing = MIN_KILOMETRE_SPACING * (showsCourseName ? 3 : 1);
  const stepM = roundUpToStep(spacing * metresPerPoint);
  return listDistances(index.lengthM, stepM, stepM).map(distanceM => {
    const km = distanceM / 1000;
    const text = showsCourseName ? `km ${km} · ${course.name}` : `km ${km}`;
    return createSign(index.placeAt(distanceM), 'kilometre', text);
  });
};

const buildArrowSigns = (
  {index}: CourseRoute,
  metresPerPoint: number,
): MapSign[] => {
  // Halving the kilometre step keeps every arrow between two kilometre marks.
  let stepM = roundUpToStep(MIN_KILOMETRE_SPACING * metresPerPoint);
  while (
    stepM > Math.max(MIN_ARROW_STEP_M, MAX_ARROW_SPACING * metresPerPoint)
  ) {
    stepM /= 2;
  }
  return listDistances(index.lengthM, stepM / 2, stepM).map(distanceM => ({
    ...createSign(index.placeAt(distanceM), 'arrow', ''),
    heading: bearingBetween(
      index.placeAt(distanceM - 5 * metresPerPoint),
      index.placeAt(distanceM + 5 * metresPerPoint),
    ),
  }));
};

/** Returns the signs inside `viewport` in priority order. They may overlap until they are placed. */
export const buildCourseSigns = (
  courses: CourseRoute[],
  checkpoints: readonly Waypoint[],
  viewport: Viewport,
): MapSign[] => {
  const metresPerPoint = getMetresPerPoint(viewport);
  const checkpointNames = new Set(checkpoints.map(({name}) => name));
  const waypoints = courses
    .flatMap(({route}) => route.waypoints)
    .filter(({name}) => name !== '' && !checkpointNames.has(name));
  const places = courses
    .flatMap(({route}) => route.places)
    .filter(place => isInside(viewport, place))
    .slice(0, MAX_PLACE_NAME_COUNT);

  // Courses share landmarks, and a checkpoint often has the name of its village.
  const landmarkSigns = [
    ...[...checkpoints, ...waypoints].map(waypoint =>
      createSign(waypoint, 'waypoint', waypoint.name),
    ),
    ...places.map(place => createSign(place, 'place', place.name)),
  ].filter(
    (sign, _index, signs) =>
      sign ===
      signs.find(
        other =>
          other.text === sign.text &&
          metresBetween(other, sign) <= MERGE_DISTANCE * metresPerPoint,
      ),
  );

  return [
    ...buildEndpointSigns(courses, metresPerPoint),
    ...landmarkSigns.filter(
      ({kind, text}) =>
        kind === 'waypoint' && !ENDPOINT_NAME_PATTERN.test(text),
    ),
    ...courses.flatMap(course =>
      buildKilometreSigns(course, metresPerPoint, courses.length > 1),
    ),
    ...landmarkSigns.filter(({kind}) => kind === 'place'),
    ...courses.flatMap(course => buildArrowSigns(course, metresPerPoint)),
  ].filter(sign => isInside(viewport, sign));
};
