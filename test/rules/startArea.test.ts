import {MINUTE_MS} from '../../core/clock';
import {shifted} from '../../core/geo';
import {indexCourse} from '../../dev/simulation/courses';
import {buildRace, replayFixes} from '../../dev/simulation/replay';
import {Trajectory, assertWithNoise} from '../route/trajectory';
import {listAudibleAlerts} from './outcomes';

const START = {lat: 46, lon: 7};
const PEN = shifted(START, -280, 0);
const BESIDE_START = shifted(START, 0, 120);
const route = indexCourse([START, shifted(START, 5000, 0)]);

const listAlerts = ({fixes}) =>
  listAudibleAlerts(replayFixes(buildRace(route), fixes));

const waitUntilStartAt = (position, options = {}) =>
  new Trajectory(route, position, {
    ...options,
    startAt: -5 * MINUTE_MS,
  }).holdPosition(300);

test('three points 120 m beside the start after startsAt sound off_route', () => {
  expect(
    listAlerts(new Trajectory(route, BESIDE_START).holdPosition(30)),
  ).toEqual(['off_route']);
});

describe('a runner who waited at the line before startsAt', () => {
  test.each([
    ['120 m sideways', BESIDE_START],
    ['400 m in the wrong direction', shifted(START, -400, 0)],
  ])('sounds off_route after moving %s', (_, position) => {
    expect(
      listAlerts(
        waitUntilStartAt(START).moveStraightTo(position).holdPosition(30),
      ),
    ).toEqual(['off_route']);
  });

  test('sounds not_moving after returning to the line', () => {
    const trajectory = waitUntilStartAt(START)
      .followRoute(0, 2000)
      .followRoute(2000, 0)
      .holdPosition(660);
    expect(listAlerts(trajectory)).toEqual(['not_moving']);
  });
});

describe('a runner who waited in a pen before startsAt', () => {
  test('sounds no alert while queueing to the line for 25 minutes', () =>
    assertWithNoise(options => {
      const trajectory = waitUntilStartAt(PEN, options)
        .holdPosition(900)
        .moveStraightTo(START, 0.5)
        .followRoute(0, 1000);
      expect(listAlerts(trajectory)).toEqual([]);
    }));

  test('sounds both alerts if still there 30 minutes after startsAt', () => {
    expect(listAlerts(waitUntilStartAt(PEN).holdPosition(1800))).toEqual([
      'off_route',
      'not_moving',
    ]);
  });

  test('sounds off_route after moving away from the line', () => {
    expect(
      listAlerts(waitUntilStartAt(PEN).moveStraightTo(shifted(START, -450, 0))),
    ).toEqual(['off_route']);
  });

  test('sounds both alerts after starting and returning to the pen', () => {
    const trajectory = waitUntilStartAt(PEN)
      .moveStraightTo(route.placeAt(500))
      .moveStraightTo(PEN)
      .holdPosition(660);
    expect(listAlerts(trajectory)).toEqual(['off_route', 'not_moving']);
  });
});
