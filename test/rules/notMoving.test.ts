import {MINUTE_MS} from '../../core/clock';
import {shifted} from '../../core/geo';
import {
  indexCourse,
  lappedCourse,
  wanderingCourse,
} from '../../dev/simulation/courses';
import {buildRace, replayFixes} from '../../dev/simulation/replay';
import {besideRoute} from '../../dev/simulation/runner';
import {Trajectory, assertWithNoise} from '../route/trajectory';
import {listAudibleAlerts} from './outcomes';

const route = indexCourse(wanderingCourse({lengthM: 6000}));
const race = buildRace(route);

const stopAtOneKm = (durationMin, options = {}) =>
  new Trajectory(route, route.start, options)
    .followRoute(0, 1000)
    .holdPosition(60 * durationMin);

const listAlerts = ({fixes}, overrides = {}) =>
  listAudibleAlerts(replayFixes({...race, ...overrides}, fixes));

test.each([
  [9, []],
  [11, ['not_moving']],
  [60, ['not_moving']],
])('a stop of %d minutes raises %j', (durationMin, expected) =>
  assertWithNoise(options => {
    expect(listAlerts(stopAtOneKm(durationMin, options))).toEqual(expected);
  }),
);

test("the limit is the event's notMovingMin", () => {
  expect(listAlerts(stopAtOneKm(6), {notMovingMin: 5})).toEqual(['not_moving']);
});

test('the alert resolves when the runner continues', () => {
  const {fixes} = stopAtOneKm(12).followRoute(1000, 1200);
  expect(replayFixes(race, fixes).effects.at(-1)).toEqual({
    kind: 'resolve',
    type: 'not_moving',
  });
});

test('a climb at 1 km/h raises no alert', () =>
  assertWithNoise(options => {
    expect(
      listAlerts(stopAtOneKm(0, options).followRoute(1000, 1600, 1 / 3.6)),
    ).toEqual([]);
  }));

test('waiting at the start raises no alert', () => {
  expect(listAlerts(new Trajectory(route).holdPosition(3600))).toEqual([]);
});

test('a stop after leaving the start in the wrong direction raises the alert', () => {
  const trajectory = new Trajectory(route)
    .moveStraightTo(shifted(route.start, 0, -1000))
    .holdPosition(660);
  expect(listAlerts(trajectory)).toContain('not_moving');
});

test('a stop off the route raises the alert', () => {
  const trajectory = stopAtOneKm(0)
    .moveStraightTo(besideRoute(route, 1000, 300))
    .holdPosition(660);
  expect(listAlerts(trajectory)).toEqual(['off_route', 'not_moving']);
});

test('a stop in an event without a route raises the alert', () => {
  expect(listAlerts(stopAtOneKm(11), {route: null})).toEqual(['not_moving']);
});

test.each([
  {offsetM: 80, accuracyM: 10},
  {offsetM: 400, accuracyM: 10},
  {offsetM: 400, accuracyM: 500},
])(
  'one outlier $offsetM m away with accuracyM $accuracyM does not restart the timer',
  ({offsetM, accuracyM}) => {
    const {fixes} = stopAtOneKm(11);
    const outlier = fixes.at(-20);
    Object.assign(outlier, shifted(outlier, offsetM, 0), {accuracyM});
    expect(listAlerts({fixes})).toEqual(['not_moving']);
  },
);

test('the same position before and after a lap-long blackout raises no not_moving alert', () => {
  const laps = indexCourse(lappedCourse({lengthM: 6000, laps: 3}));
  const {fixes} = new Trajectory(laps)
    .followRoute(0, 1000)
    .jumpTo(laps.placeAt(3000), 670)
    .followRoute(3000, 3500);
  expect(listAudibleAlerts(replayFixes(buildRace(laps), fixes))).toEqual([
    'stale',
  ]);
});

test('time before startsAt does not count', () => {
  expect(listAlerts(stopAtOneKm(20), {startsAt: 20 * MINUTE_MS})).toEqual([]);
});

test.each([
  {staffed: true, distanceM: 1070, durationMin: 29, expected: []},
  {staffed: true, distanceM: 1070, durationMin: 31, expected: ['not_moving']},
  {staffed: true, distanceM: 1200, durationMin: 11, expected: ['not_moving']},
  {staffed: false, distanceM: 1000, durationMin: 11, expected: ['not_moving']},
])(
  'with a checkpoint at $distanceM m, staffed $staffed, $durationMin minutes at 1000 m raises $expected',
  ({staffed, distanceM, durationMin, expected}) => {
    const checkpoints = [
      {id: '1', distanceM, staffed, ...route.placeAt(distanceM)},
    ];
    expect(listAlerts(stopAtOneKm(durationMin), {checkpoints})).toEqual(
      expected,
    );
  },
);
