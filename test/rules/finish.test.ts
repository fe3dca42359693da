import {SECOND_MS} from '../../core/clock';
import {shifted} from '../../core/geo';
import {applyUpload} from '../../core/rules/pipeline';
import {NEW_RUNNER} from '../../core/rules/runnerState';
import {applyStart, applyStop, applyTime} from '../../core/rules/transitions';
import {
  figureOfEightCourse,
  indexCourse,
  lappedCourse,
  outAndBackCourse,
  wanderingCourse,
} from '../../dev/simulation/courses';
import {buildRace, replayFixes, toFix} from '../../dev/simulation/replay';
import {besideRoute} from '../../dev/simulation/runner';
import {Trajectory, assertWithNoise} from '../route/trajectory';
import {filterEffects, getRaceStatus, listAudibleAlerts} from './outcomes';

const CYCLING_SPEED_MS = 40 / 3.6;
const CAR_SPEED_MS = 14;

const pointToPoint = indexCourse(wanderingCourse({lengthM: 6000}));
const loop = indexCourse(lappedCourse({lengthM: 6000, laps: 1}));
const threeLaps = indexCourse(lappedCourse({lengthM: 6000, laps: 3}));
const outAndBack = indexCourse(outAndBackCourse({lengthM: 6000}));
const figureOfEight = indexCourse(figureOfEightCourse({lengthM: 6000}));

const replayTrajectory = (route, {fixes}) =>
  replayFixes(buildRace(route), fixes);

const replayAndStop = (route, trajectory) =>
  applyStop(
    replayTrajectory(route, trajectory).state,
    buildRace(route),
    trajectory.fixes.at(-1).at,
  );

describe.each(
  Object.entries({pointToPoint, loop, threeLaps, outAndBack, figureOfEight}),
)('on %s', (_, route) => {
  const startTrajectory = options =>
    new Trajectory(route, route.start, options);

  test('covering the course is a finish', () =>
    assertWithNoise(options => {
      const trajectory = startTrajectory(options)
        .followRoute(0, 6000)
        .holdPosition(30);
      expect(getRaceStatus(replayTrajectory(route, trajectory))).toBe(
        'finished',
      );
    }));

  test.each([30, 80, 140])(
    'crossing the line at 40 km/h from a fix %d m before it is a finish',
    remainingM =>
      assertWithNoise(options => {
        const {finish} = route;
        const approach = route.placeAt(route.lengthM - 20);
        const scale = (15 * CYCLING_SPEED_MS - remainingM) / 20;
        const beyondLine = {
          lat: finish.lat + scale * (finish.lat - approach.lat),
          lon: finish.lon + scale * (finish.lon - approach.lon),
        };
        const trajectory = startTrajectory(options)
          .followRoute(0, 6000 - remainingM, CYCLING_SPEED_MS)
          .jumpTo(beyondLine);
        const expectedAt =
          trajectory.fixes.at(-2).at +
          (remainingM / CYCLING_SPEED_MS) * SECOND_MS;
        const {finishedAt} = replayTrajectory(route, trajectory).state.standing;
        expect(Math.abs(finishedAt - expectedAt)).toBeLessThan(5 * SECOND_MS);
      }),
  );

  test('waiting at the start is not a finish', () =>
    assertWithNoise(options => {
      const trajectory = startTrajectory(options).holdPosition(1200);
      expect(getRaceStatus(replayAndStop(route, trajectory))).toBe('on_course');
    }));

  test('turning back to the start is not a finish', () =>
    assertWithNoise(options => {
      const trajectory = startTrajectory(options)
        .followRoute(0, 1500)
        .followRoute(1500, 0)
        .holdPosition(120);
      expect(getRaceStatus(replayAndStop(route, trajectory))).toBe('on_course');
    }));

  test('a lift along the route is not a finish', () =>
    assertWithNoise(options => {
      const trajectory = startTrajectory(options)
        .followRoute(0, 2000)
        .followRoute(2000, 5700, CAR_SPEED_MS)
        .followRoute(5700, 6000);
      expect(getRaceStatus(replayAndStop(route, trajectory))).toBe('on_course');
    }));

  test('a lift during a blackout is not a finish', () =>
    assertWithNoise(options => {
      const trajectory = startTrajectory(options)
        .followRoute(0, 1500)
        .jumpTo(route.placeAt(5700), 600)
        .followRoute(5700, 6000);
      expect(getRaceStatus(replayAndStop(route, trajectory))).toBe('on_course');
    }));

  test('a collapse 60 m before the line raises not_moving', () =>
    assertWithNoise(options => {
      const trajectory = startTrajectory(options)
        .followRoute(0, 5940)
        .holdPosition(900);
      expect(listAudibleAlerts(replayTrajectory(route, trajectory))).toEqual([
        'not_moving',
      ]);
    }));
});

test.each([2000, 4000])(
  'passing the line at %d m of three laps is not a finish',
  distanceM =>
    assertWithNoise(options => {
      const trajectory = new Trajectory(threeLaps, threeLaps.start, options)
        .followRoute(0, distanceM)
        .holdPosition(300);
      expect(getRaceStatus(replayAndStop(threeLaps, trajectory))).toBe(
        'on_course',
      );
    }),
);

test('reaching the line after START on an unknown lap is not a finish', () => {
  const trajectory = new Trajectory(
    threeLaps,
    threeLaps.placeAt(5000),
  ).followRoute(5000, 6000);
  expect(getRaceStatus(replayAndStop(threeLaps, trajectory))).toBe('on_course');
});

test('reaching the line after a blackout that may contain a lap is not a finish', () => {
  const trajectory = new Trajectory(threeLaps)
    .followRoute(0, 3000)
    .jumpTo(threeLaps.placeAt(5100), 700)
    .followRoute(5100, 6000);
  expect(getRaceStatus(replayAndStop(threeLaps, trajectory))).toBe('on_course');
});

test('a short cut across a loop is not a finish', () =>
  assertWithNoise(options => {
    const trajectory = new Trajectory(loop, loop.start, options)
      .followRoute(0, 1500)
      .moveStraightTo(loop.placeAt(4500))
      .followRoute(4500, 6000);
    expect(getRaceStatus(replayAndStop(loop, trajectory))).toBe('on_course');
  }));

test('turning 400 m before the turnaround is not a finish', () =>
  assertWithNoise(options => {
    const trajectory = new Trajectory(outAndBack, outAndBack.start, options)
      .followRoute(0, 2600)
      .followRoute(3400, 6000);
    expect(getRaceStatus(replayAndStop(outAndBack, trajectory))).toBe(
      'on_course',
    );
  }));

test('reaching the line by a side street that is no shorter is a finish', () =>
  assertWithNoise(options => {
    const trajectory = new Trajectory(loop, loop.start, options)
      .followRoute(0, 5400)
      .moveStraightTo(besideRoute(loop, 5700, 180))
      .moveStraightTo(loop.finish)
      .holdPosition(30);
    expect(getRaceStatus(replayTrajectory(loop, trajectory))).toBe('finished');
  }));

test.each([
  [60, 'finished'],
  [200, 'on_course'],
])('STOP %d m before the line gives %s', (remainingM, expected) => {
  const trajectory = new Trajectory(loop).followRoute(0, 6000 - remainingM);
  expect(getRaceStatus(replayAndStop(loop, trajectory))).toBe(expected);
});

describe('a finisher who drives home', () => {
  const trajectory = new Trajectory(pointToPoint)
    .followRoute(0, 6000)
    .holdPosition(900)
    .moveStraightTo(shifted(pointToPoint.finish, -5000, 0), CAR_SPEED_MS);
  const outcome = replayTrajectory(pointToPoint, trajectory);

  test('raises only a silent off_route alert', () => {
    expect(filterEffects(outcome, 'raise')).toMatchObject([
      {type: 'off_route', silent: true},
    ]);
  });

  test('raises a silent stale alert when uploads end', () => {
    const now = trajectory.fixes.at(-1).at + 180 * SECOND_MS;
    expect(
      applyTime(outcome.state, buildRace(pointToPoint), now).effects,
    ).toMatchObject([{kind: 'raise', type: 'stale', silent: true}]);
  });
});

describe.each([
  ['live', fix => fix.at],
  ['after the start', (_, endAt) => endAt],
])('a warm-up lap uploaded %s', (_, getReceivedAt) => {
  test.each([
    ['a loop', loop, 6000],
    ['three laps', threeLaps, 2000],
  ])('does not count towards the finish of %s', (_name, route, lapM) => {
    const trajectory = new Trajectory(route)
      .followRoute(0, lapM)
      .holdPosition(120);
    const race = buildRace(route, {startsAt: trajectory.fixes.at(-1).at + 1});
    const {fixes} = trajectory.followRoute(0, 4200);
    let outcome = applyStart(NEW_RUNNER, race, 0);
    fixes.map(toFix).forEach(fix => {
      const receivedAt = getReceivedAt(fix, fixes.at(-1).at);
      outcome = applyUpload(outcome.state, race, receivedAt, {
        fixes: [fix],
        latest: null,
      });
    });
    expect(getRaceStatus(outcome)).toBe('on_course');
  });
});

test('a short cut that needs 1.6 times the usual pace during a blackout is not a finish', () => {
  const trajectory = new Trajectory(outAndBack)
    .followRoute(0, 1850)
    .jumpTo(outAndBack.placeAt(4150), 480)
    .followRoute(4150, 6000);
  expect(getRaceStatus(replayAndStop(outAndBack, trajectory))).toBe(
    'on_course',
  );
});

describe.each(Object.entries({pointToPoint, loop, outAndBack}))(
  'a gap between fixes on %s',
  (_, route) => {
    test.each([
      [2000, 15],
      [2500, 25],
      [2500, 120],
      [5400, 25],
    ])(
      'from %d m to the finish %d minutes later is not a finish',
      (fromM, durationMin) => {
        const trajectory = new Trajectory(route)
          .followRoute(0, fromM)
          .jumpTo(route.finish, 60 * durationMin)
          .holdPosition(120);
        expect(getRaceStatus(replayAndStop(route, trajectory))).toBe(
          'on_course',
        );
      },
    );

    test.each([
      ['on the route', route.placeAt(5200)],
      ['off the route', besideRoute(route, 5200, 200)],
    ])(
      'of 25 minutes and half the course that ends %s is not a finish',
      (_name, position) => {
        const trajectory = new Trajectory(route)
          .followRoute(0, 2200)
          .jumpTo(position, 1500)
          .moveStraightTo(route.placeAt(5200))
          .followRoute(5200, 6000);
        expect(getRaceStatus(replayAndStop(route, trajectory))).toBe(
          'on_course',
        );
      },
    );

    test('from STOP to START at the finish 8 minutes later is not a finish', () => {
      const race = buildRace(route);
      const stopped = replayAndStop(
        route,
        new Trajectory(route).followRoute(0, 4500),
      ).state;
      const startAt = stopped.position.at + 480 * SECOND_MS;
      const {fixes} = new Trajectory(route, route.finish, {
        startAt,
      }).holdPosition(120);
      const {state} = applyStart(stopped, race, startAt);
      expect(getRaceStatus(replayFixes(race, fixes, state))).toBe('on_course');
    });

    test.each([500, 2300, 4560])(
      'of 8 minutes at the usual pace from %d m allows a finish',
      fromM =>
        assertWithNoise(options => {
          const trajectory = new Trajectory(route, route.start, options)
            .followRoute(0, fromM)
            .jumpTo(route.placeAt(fromM + 1440), 480)
            .followRoute(fromM + 1440, 6000);
          expect(getRaceStatus(replayAndStop(route, trajectory))).toBe(
            'finished',
          );
        }),
    );

    test.each([60, 120])('of %d s throughout allows a finish', intervalS =>
      assertWithNoise(options => {
        const fixes = new Trajectory(route, route.start, options)
          .followRoute(0, 6000)
          .holdPosition(240)
          .fixes.filter(({at}) => at % (intervalS * SECOND_MS) === 0);
        expect(getRaceStatus(replayTrajectory(route, {fixes}))).toBe(
          'finished',
        );
      }),
    );
  },
);

test('a lift at 50 km/h after 300 m on foot is not a finish', () =>
  assertWithNoise(options => {
    const trajectory = new Trajectory(loop, loop.start, options)
      .followRoute(0, 300, 2.5)
      .followRoute(300, 6000, CAR_SPEED_MS);
    expect(getRaceStatus(replayAndStop(loop, trajectory))).toBe('on_course');
  }));

test.each([0, 300])(
  'cycling at 40 km/h after a standstill and %d m on foot is a finish',
  walkedM =>
    assertWithNoise(options => {
      const trajectory = new Trajectory(loop, loop.start, options)
        .holdPosition(300)
        .followRoute(0, walkedM, 1.5)
        .followRoute(walkedM, 6000, CYCLING_SPEED_MS);
      expect(getRaceStatus(replayAndStop(loop, trajectory))).toBe('finished');
    }),
);

test.each(Object.entries({pointToPoint, loop}))(
  'a blackout from before the speed is known to the finish of %s is not a finish',
  (_, route) => {
    const trajectory = new Trajectory(route)
      .followRoute(0, 135)
      .jumpTo(route.finish, 540)
      .holdPosition(60);
    expect(getRaceStatus(replayAndStop(route, trajectory))).toBe('on_course');
  },
);

test('a blackout over the first 400 m of a loop allows a finish', () => {
  const trajectory = new Trajectory(loop)
    .jumpTo(loop.placeAt(400), 300)
    .followRoute(400, 6000);
  expect(getRaceStatus(replayAndStop(loop, trajectory))).toBe('finished');
});
