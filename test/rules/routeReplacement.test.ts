import {shifted} from '../../core/geo';
import {
  applyCourseChange,
  applyStop,
  applyTime,
} from '../../core/rules/transitions';
import {
  indexCourse,
  lappedCourse,
  outAndBackCourse,
} from '../../dev/simulation/courses';
import {buildRace, replayFixes} from '../../dev/simulation/replay';
import {Trajectory} from '../route/trajectory';
import {getRaceStatus, listAudibleAlerts} from './outcomes';

const ORIGIN = {lat: 46, lon: 7};

const buildRoute = (...offsetsM) =>
  indexCourse(
    offsetsM.map(([northM, eastM]) => shifted(ORIGIN, northM, eastM)),
  );
const buildReplacedRace = index => buildRace(index, {route: {id: '2', index}});

const straight = buildRoute([0, 0], [8000, 0]);
const diverted = buildRoute(
  [0, 0],
  [1000, 0],
  [1000, 300],
  [3000, 300],
  [3000, 0],
  [8000, 0],
);

/** Replays `fixes`, replacing route `from` with route `to` after `replacedAtS`. */
const replayWithReplacement = (from, to, replacedAtS, {fixes}) => {
  const index = fixes.findIndex(({at}) => at > 1000 * replacedAtS);
  const {state} = replayFixes(buildRace(from), fixes.slice(0, index));
  return replayFixes(buildReplacedRace(to), fixes.slice(index), state);
};

describe('a runner on a section that was removed', () => {
  const outcome = replayWithReplacement(
    straight,
    diverted,
    600,
    new Trajectory(straight).followRoute(0, 8000),
  );

  test('sounds no alert while reaching the new route', () => {
    expect(listAudibleAlerts(outcome)).toEqual([]);
  });

  test('can still finish', () => {
    expect(getRaceStatus(outcome)).toBe('finished');
  });

  test('sounds off_route if still off the new route after 15 minutes', () => {
    const trajectory = new Trajectory(straight)
      .followRoute(0, 1800)
      .followRoute(1800, 2800, 1);
    expect(
      listAudibleAlerts(
        replayWithReplacement(straight, diverted, 600, trajectory),
      ),
    ).toEqual(['off_route']);
  });
});

test('a runner who misses the diversion after the replacement sounds off_route', () => {
  const trajectory = new Trajectory(straight).followRoute(0, 4000);
  expect(
    listAudibleAlerts(
      replayWithReplacement(straight, diverted, 200, trajectory),
    ),
  ).toEqual(['off_route']);
});

test('an off_route alert resolves at once if the new route includes the position', () => {
  const {fixes} = new Trajectory(diverted).followRoute(0, 2000);
  const {state} = replayFixes(buildRace(straight), fixes);
  expect(
    applyTime(state, buildReplacedRace(diverted), fixes.at(-1).at).effects,
  ).toEqual([{kind: 'resolve', type: 'off_route'}]);
});

test.each([
  ['lap', options => lappedCourse({...options, laps: 3})],
  ['leg of an out-and-back', outAndBackCourse],
])('a runner keeps the %s on a resampled route', (_, createCourse) => {
  const original = indexCourse(createCourse({lengthM: 9000}));
  const resampled = indexCourse(createCourse({lengthM: 9000, pointCount: 301}));
  const {state} = replayWithReplacement(
    original,
    resampled,
    1800,
    new Trajectory(original).followRoute(0, 5500),
  );
  expect(state.position.progressM).toBeCloseTo(5500, -2);
});

test("an event's first route starts no grace period", () => {
  const trajectory = new Trajectory(
    straight,
    shifted(ORIGIN, 1000, 120),
  ).holdPosition(45);
  expect(
    listAudibleAlerts(replayWithReplacement(null, straight, 0, trajectory)),
  ).toEqual(['off_route']);
});

describe('a detected finish', () => {
  const extended = buildRoute([0, 0], [20_000, 0]);
  const replayFinish = () =>
    replayFixes(
      buildRace(straight),
      new Trajectory(straight).followRoute(0, 8000).holdPosition(30).fixes,
    ).state;

  test('is cleared by a move to another course', () => {
    const state = replayFinish();
    expect(
      getRaceStatus(
        applyCourseChange(
          state,
          buildReplacedRace(extended),
          state.position.at,
        ),
      ),
    ).toBe('on_course');
  });

  test.each([8100, 8600])(
    'is cleared at %d m of a route that was extended',
    distanceM => {
      const trajectory = new Trajectory(extended)
        .followRoute(0, 12_000)
        .holdPosition(660);
      expect(
        listAudibleAlerts(
          replayWithReplacement(straight, extended, distanceM / 3, trajectory),
        ),
      ).toEqual(['not_moving']);
    },
  );

  test('is cleared on the second lap when laps are added', () => {
    const oneLap = indexCourse(lappedCourse({lengthM: 4000, laps: 1}));
    const threeLaps = indexCourse(lappedCourse({lengthM: 12_000, laps: 3}));
    const trajectory = new Trajectory(threeLaps).followRoute(0, 6500);
    expect(
      getRaceStatus(replayWithReplacement(oneLap, threeLaps, 2000, trajectory)),
    ).toBe('on_course');
  });

  test('is kept on an extended route after STOP at the previous finish', () => {
    const finished = replayFinish();
    const now = finished.position.at;
    const {state} = applyStop(finished, buildRace(straight), now);
    expect(
      getRaceStatus(applyTime(state, buildReplacedRace(extended), now)),
    ).toBe('finished');
  });

  test.each([
    ['at the finish', straight.finish],
    ['back along the route', straight.placeAt(6500)],
    ['away from the route', shifted(straight.finish, 0, 1500)],
  ])('is kept on a corrected route for a runner %s', (_, position) => {
    const trajectory = new Trajectory(straight)
      .followRoute(0, 8000)
      .moveStraightTo(position)
      .holdPosition(1200);
    expect(
      getRaceStatus(
        replayWithReplacement(straight, diverted, 3600, trajectory),
      ),
    ).toBe('finished');
  });
});
