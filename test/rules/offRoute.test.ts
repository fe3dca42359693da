import fc from 'fast-check';
import {OFF_ROUTE_START, nextOffRoute} from '../../core/rules/offRoute';
import {applyStop} from '../../core/rules/transitions';
import {indexCourse, wanderingCourse} from '../../dev/simulation/courses';
import {buildRace, replayFixes} from '../../dev/simulation/replay';
import {besideRoute} from '../../dev/simulation/runner';
import {Trajectory} from '../route/trajectory';

const THRESHOLD_M = 75;

const listStatuses = points => {
  let state = OFF_ROUTE_START;
  return points.map(({offsetM, accuracyM}) => {
    state = nextOffRoute(state, offsetM, accuracyM, THRESHOLD_M);
    return state.status;
  });
};

test.each([
  [
    [0, 76, 76, 76],
    ['on', 'on', 'on', 'off'],
  ],
  [
    [75, 75, 75],
    ['on', 'on', 'on'],
  ],
  [
    [90, 90, 0, 90, 90],
    ['unknown', 'unknown', 'on', 'on', 'on'],
  ],
  [
    [90, 90, 90, 0, 0],
    ['unknown', 'unknown', 'off', 'off', 'on'],
  ],
  [
    [90, 90, 90, 0, 90, 0],
    ['unknown', 'unknown', 'off', 'off', 'off', 'off'],
  ],
])('offsets %j give statuses %j', (offsetsM, expected) => {
  expect(
    listStatuses(offsetsM.map(offsetM => ({offsetM, accuracyM: 50}))),
  ).toEqual(expected);
});

test('points with accuracyM over 50 do not affect the status', () => {
  const point = fc.record({
    offsetM: fc.nat(200),
    accuracyM: fc.constantFrom(50, 50.1),
  });
  fc.assert(
    fc.property(fc.array(point, {size: 'medium'}), points => {
      const isAccurate = (_, index) => points[index].accuracyM === 50;
      expect(listStatuses(points).filter(isAccurate)).toEqual(
        listStatuses(points.filter(isAccurate)),
      );
    }),
    {seed: 1},
  );
});

describe('the off_route alert', () => {
  const route = indexCourse(wanderingCourse({lengthM: 6000}));
  const race = buildRace(route);

  test('is not resolved by STOP', () => {
    const {fixes} = new Trajectory(route)
      .followRoute(0, 1000)
      .moveStraightTo(besideRoute(route, 1000, 400));
    const {state} = applyStop(
      replayFixes(race, fixes).state,
      race,
      fixes.at(-1).at,
    );
    expect(state.alerts).toEqual({off_route: 'sounding'});
  });
});
