import {shifted} from '../../core/geo';
import {indexCourse} from '../../dev/simulation/courses';
import {buildRace, replayFixes} from '../../dev/simulation/replay';
import {Trajectory} from '../route/trajectory';
import {filterEffects} from './outcomes';

const START = {lat: 46, lon: 7};
const route = indexCourse([START, shifted(START, 3000, 0)]);

const runTo = distanceM => new Trajectory(route).followRoute(0, distanceM);
const leaveRouteBy = offsetM =>
  runTo(1000).moveStraightTo(shifted(START, 1000, offsetM));
const listRenewals = ({fixes}) =>
  filterEffects(replayFixes(buildRace(route), fixes), 'renew').map(
    ({type}) => type,
  );

test.each([
  [600, []],
  [800, ['off_route']],
  [1400, ['off_route', 'off_route']],
])('moving %d m off the route renews %j', (offsetM, expected) => {
  expect(listRenewals(leaveRouteBy(offsetM))).toEqual(expected);
});

test.each([
  [39, []],
  [41, ['not_moving']],
])('a stop of %d minutes renews %j', (durationMin, expected) => {
  expect(listRenewals(runTo(1000).holdPosition(60 * durationMin))).toEqual(
    expected,
  );
});

test('an inaccurate fix renews no alert', () => {
  const {fixes} = leaveRouteBy(300).jumpTo(shifted(START, 1000, 2000));
  fixes.at(-1).accuracyM = 500;
  expect(listRenewals({fixes})).toEqual([]);
});

test("a finisher's silent alert is not renewed", () => {
  expect(
    listRenewals(
      runTo(3000)
        .holdPosition(30)
        .moveStraightTo(shifted(START, 3000, 2000)),
    ),
  ).toEqual([]);
});
