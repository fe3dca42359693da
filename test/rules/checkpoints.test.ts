import {SECOND_MS} from '../../core/clock';
import {checkpointStanding} from '../../core/rules/checkpoints';
import {indexCourse, lappedCourse} from '../../dev/simulation/courses';
import {buildRace, replayFixes} from '../../dev/simulation/replay';
import {Trajectory, assertWithNoise} from '../route/trajectory';
import {filterEffects} from './outcomes';

const route = indexCourse(lappedCourse({lengthM: 12_000, laps: 2}));
const checkpoints = Object.entries({
  start: 0,
  firstLap: 3000,
  secondLap: 9000,
}).map(([id, distanceM]) => ({
  id,
  distanceM,
  staffed: false,
  ...route.placeAt(distanceM),
}));

const listPassages = ({fixes}) =>
  filterEffects(replayFixes(buildRace(route, {checkpoints}), fixes), 'passage');
const listPassedIds = trajectory =>
  listPassages(trajectory).map(({checkpointId}) => checkpointId);

test('waiting on the start line records no passage', () =>
  assertWithNoise(options => {
    expect(
      listPassedIds(
        new Trajectory(route, route.start, options).holdPosition(600),
      ),
    ).toEqual([]);
  }));

test("a pass on the first lap records only that lap's checkpoint", () => {
  expect(listPassedIds(new Trajectory(route).followRoute(0, 8000))).toEqual([
    'start',
    'firstLap',
  ]);
});

test('a stop 20 m before a checkpoint records the passage', () => {
  expect(
    listPassedIds(new Trajectory(route).followRoute(0, 2980).holdPosition(60)),
  ).toContain('firstLap');
});

test('the time of a passage during a blackout is interpolated', () => {
  const trajectory = new Trajectory(route)
    .followRoute(0, 2700)
    .jumpTo(route.placeAt(3900), 400);
  expect(listPassages(trajectory)[1].passedAt / SECOND_MS).toBeCloseTo(
    1000,
    -1,
  );
});

test('a short cut records no passage at the skipped checkpoint', () =>
  assertWithNoise(options => {
    const trajectory = new Trajectory(route, route.start, options)
      .followRoute(0, 1500)
      .moveStraightTo(route.placeAt(4500))
      .followRoute(4500, 5500);
    expect(listPassedIds(trajectory)).not.toContain('firstLap');
  }));

test.each`
  raceStatus       | progressM | passedAt | now    | expected
  ${'on_course'}   | ${3500}   | ${100}   | ${200} | ${'passed'}
  ${'on_course'}   | ${3500}   | ${101}   | ${200} | ${'passed_late'}
  ${'on_course'}   | ${3500}   | ${null}  | ${200} | ${'passed'}
  ${'on_course'}   | ${2000}   | ${null}  | ${100} | ${'to_come'}
  ${'on_course'}   | ${2000}   | ${null}  | ${101} | ${'past_cutoff'}
  ${'withdrawing'} | ${2000}   | ${null}  | ${101} | ${'past_cutoff'}
  ${'withdrawn'}   | ${2000}   | ${null}  | ${101} | ${'not_coming'}
  ${'finished'}    | ${null}   | ${null}  | ${101} | ${'passed'}
`(
  'with a cut-off at time 100 and 3000 m, $raceStatus at $progressM m with passedAt $passedAt is $expected at time $now',
  ({raceStatus, progressM, passedAt, now, expected}) => {
    expect(
      checkpointStanding(
        {distanceM: 3000, cutoffAt: 100},
        {raceStatus, fix: {progressM}},
        passedAt,
        now,
      ),
    ).toBe(expected);
  },
);
