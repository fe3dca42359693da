import {
  indexCourse,
  lappedCourse,
  outAndBackCourse,
} from '../../dev/simulation/courses';
import {buildCourseSigns} from '../../src/live/map/courseSigns';
import {placeSigns, rankSignPlacements} from '../../src/live/map/placeSigns';
import {buildPins} from '../../src/live/map/buildPins';
import {buildRunner} from './builders';

/** About 4.4 km due north. */
const NORTHBOUND_POINTS = [
  {lat: 45, lon: 6},
  {lat: 45.02, lon: 6},
  {lat: 45.04, lon: 6},
];
const HUT = {name: 'Hut', lat: 45.013, lon: 6.03};

const buildCourse = (
  points,
  {name = 'Marathon', waypoints = [], places = []} = {},
) => ({
  course: {name},
  route: {waypoints, places},
  index: indexCourse(points),
});

/** About 11 m per point, centred on `position`. */
const buildViewport = ({lat, lon}) => ({
  south: lat - 0.05,
  north: lat + 0.05,
  west: lon - 0.07,
  east: lon + 0.07,
  width: 1000,
  height: 1000,
});

const getSigns = (courses, kinds, runners = []) => {
  const viewport = buildViewport(courses[0].index.start);
  const placements = rankSignPlacements(
    buildCourseSigns(courses, [], viewport),
    courses,
    viewport,
  );
  return placeSigns(placements, buildPins(runners, viewport), viewport).filter(
    ({kind}) => kinds.includes(kind),
  );
};

const getSignTexts = (courses, kinds) =>
  getSigns(courses, kinds).map(({text}) => text);

test('a point-to-point course has separate start and finish signs', () => {
  expect(
    getSignTexts([buildCourse(NORTHBOUND_POINTS)], ['start', 'finish']),
  ).toEqual(['Start', 'Finish']);
});

test('a loop has one sign for its start and finish', () => {
  const loop = buildCourse(lappedCourse({lengthM: 8000, laps: 1}));
  expect(getSignTexts([loop], ['start', 'finish'])).toEqual(['Start · Finish']);
});

test('an endpoint that only some courses use names them', () => {
  const courses = [
    buildCourse(NORTHBOUND_POINTS),
    buildCourse(NORTHBOUND_POINTS.slice(0, 2), {name: 'Half'}),
  ];
  expect(getSignTexts(courses, ['start', 'finish'])).toEqual([
    'Start',
    'Marathon finish',
    'Half finish',
  ]);
});

test('kilometre signs are offset sideways from a northbound route', () => {
  expect(
    getSigns([buildCourse(NORTHBOUND_POINTS)], ['kilometre']),
  ).toMatchObject(
    ['km 1', 'km 2', 'km 3', 'km 4'].map(text => ({text, offsetY: 0})),
  );
});

test('an out-and-back course shows both kilometres of a shared position', () => {
  const course = buildCourse(outAndBackCourse({lengthM: 8000}));
  expect(getSignTexts([course], ['kilometre'])).toEqual(
    expect.arrayContaining(['km 2', 'km 6']),
  );
});

test('arrows point in the direction of travel', () => {
  const arrows = getSigns(
    [buildCourse(NORTHBOUND_POINTS.toReversed())],
    ['arrow'],
  );
  expect(new Set(arrows.map(({heading}) => Math.round(heading)))).toEqual(
    new Set([180]),
  );
});

test('a landmark shared by two courses and the gazetteer has one sign', () => {
  const course = buildCourse(NORTHBOUND_POINTS, {
    waypoints: [HUT],
    places: [HUT],
  });
  expect(getSignTexts([course, course], ['waypoint', 'place'])).toEqual([
    'Hut',
  ]);
});

test('a sign at the left edge is offset into the viewport', () => {
  const course = buildCourse(NORTHBOUND_POINTS, {
    waypoints: [{...HUT, lon: 5.9305}],
  });
  expect(getSigns([course], ['waypoint'])[0].offsetX).toBeGreaterThan(0);
});

test('a sign moves below its position when an SOS pin is above it', () => {
  const course = buildCourse(NORTHBOUND_POINTS, {waypoints: [HUT]});
  const runner = buildRunner({
    marker: 'sos',
    fix: {...HUT, lat: HUT.lat + 0.002},
  });
  expect(getSigns([course], ['waypoint'])[0].offsetY).toBeLessThan(0);
  expect(getSigns([course], ['waypoint'], [runner])[0].offsetY).toBeGreaterThan(
    0,
  );
});
