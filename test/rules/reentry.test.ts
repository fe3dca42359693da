import {HOUR_MS} from '../../core/clock';
import {shifted} from '../../core/geo';
import {NEW_RUNNER} from '../../core/rules/runnerState';
import {
  applyStaffStatus,
  applyStart,
  applyStop,
} from '../../core/rules/transitions';
import {indexCourse} from '../../dev/simulation/courses';
import {buildRace, replayFixes} from '../../dev/simulation/replay';
import {Trajectory} from '../route/trajectory';
import {getRaceStatus, listAudibleAlerts} from './outcomes';

const START = {lat: 46, lon: 7};
const CAR_SPEED_MS = 14;
const route = indexCourse([START, shifted(START, 8000, 0)]);
const race = buildRace(route);

const startTrajectory = position =>
  new Trajectory(route, position, {startAt: HOUR_MS});

const replayAfterStart = (state, {fixes}) =>
  replayFixes(race, fixes, applyStart(state, race, HOUR_MS).state);

describe('a withdrawn runner', () => {
  const midCourse = replayFixes(
    race,
    new Trajectory(route).followRoute(0, 2000).fixes,
  ).state;
  const now = midCourse.position.at;
  const tracking = applyStaffStatus(midCourse, race, now, 'withdrawn').state;
  const stopped = applyStop(tracking, race, now, true).state;
  const continueAt = speedMs =>
    startTrajectory(route.placeAt(2000)).followRoute(2000, 5000, speedMs);

  test('sounds not_moving after START, a run and a collapse', () => {
    expect(
      listAudibleAlerts(
        replayAfterStart(stopped, continueAt(3).holdPosition(660)),
      ),
    ).toEqual(['not_moving']);
  });

  test.each([3, CAR_SPEED_MS])(
    'stays withdrawn when driven at %d m/s without a new START',
    speedMs => {
      expect(
        getRaceStatus(replayFixes(race, continueAt(speedMs).fixes, tracking)),
      ).toBe('withdrawn');
    },
  );

  test('stays withdrawn after START in a vehicle', () => {
    expect(
      getRaceStatus(replayAfterStart(stopped, continueAt(CAR_SPEED_MS))),
    ).toBe('withdrawn');
  });

  test('stays withdrawn after START at the finish', () => {
    expect(
      getRaceStatus(
        replayAfterStart(
          stopped,
          startTrajectory(route.finish).holdPosition(300),
        ),
      ),
    ).toBe('withdrawn');
  });
});

describe('a runner marked did_not_start who presses START', () => {
  const {state} = applyStaffStatus(NEW_RUNNER, race, 0, 'did_not_start');
  const replayAt = position =>
    replayAfterStart(state, startTrajectory(position).holdPosition(30));

  test('sounds off_route 200 m from the route at km 3', () => {
    expect(listAudibleAlerts(replayAt(shifted(START, 3000, 200)))).toEqual([
      'off_route',
    ]);
  });

  test.each([
    ['at the start', route.start],
    ['at the finish', route.finish],
    ['5 km from the route', shifted(START, 3000, 5000)],
  ])('keeps the status %s', (_, position) => {
    expect(getRaceStatus(replayAt(position))).toBe('did_not_start');
  });

  test('keeps the status once staff set it again', () => {
    const {fixes} = startTrajectory(shifted(START, 3000, 200)).holdPosition(
      120,
    );
    const onCourse = replayAfterStart(state, {fixes: fixes.slice(0, 3)}).state;
    const marked = applyStaffStatus(
      onCourse,
      race,
      fixes[2].at,
      'did_not_start',
    ).state;
    expect(getRaceStatus(replayFixes(race, fixes.slice(3), marked))).toBe(
      'did_not_start',
    );
  });
});
