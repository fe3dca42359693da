import fc from 'fast-check';
import {phoneState, raceStatus} from '../../core/api/participants';
import {HOUR_MS, MINUTE_MS} from '../../core/clock';
import {lastOnCourse, rollCall} from '../../core/rules/rollCall';
import {NEW_RUNNER, toLiveRunner} from '../../core/rules/runnerState';
import {
  applyDeviceReset,
  applyEventClosed,
  applyJoin,
  applySosFix,
  applyStaffStatus,
  applyStart,
  applyStop,
  applyTime,
} from '../../core/rules/transitions';
import {indexCourse, wanderingCourse} from '../../dev/simulation/courses';
import {buildRace, replayFixes} from '../../dev/simulation/replay';
import {Trajectory} from '../route/trajectory';
import {getRaceStatus} from './outcomes';

const route = indexCourse(wanderingCourse({lengthM: 3000}));
const race = buildRace(route, {trackingEndsAt: HOUR_MS});
const {fixes} = new Trajectory(route).followRoute(0, 1000);
const now = fixes.at(-1).at;
const midCourse = replayFixes(race, fixes).state;

describe('starting', () => {
  const earlyStart = applyStart(NEW_RUNNER, race, -MINUTE_MS);

  test('joining without START is not_started', () => {
    expect(getRaceStatus(applyJoin(NEW_RUNNER, race, now))).toBe('not_started');
  });

  test('tracking before startsAt is not_started', () => {
    expect(getRaceStatus(earlyStart)).toBe('not_started');
  });

  test('tracking becomes on_course at startsAt, without any point', () => {
    expect(getRaceStatus(applyTime(earlyStart.state, race, 0))).toBe(
      'on_course',
    );
  });

  test('STOP before startsAt stays not_started', () => {
    const {state} = applyStop(earlyStart.state, race, -1);
    expect(getRaceStatus(applyTime(state, race, now))).toBe('not_started');
  });
});

describe('a runner mid-course', () => {
  test.each(
    Object.entries({applyStop, applyDeviceReset, applyEventClosed, applyTime}),
  )('is still out and flagged after %s ends tracking', (_, applyTransition) => {
    const {state} = applyTransition(midCourse, race, race.trackingEndsAt);
    expect(rollCall([toLiveRunner('1', state)])).toMatchObject({
      stillOut: 1,
      stoppedMidCourse: 1,
    });
  });

  test('is withdrawing and still out after STOP with withdrawing', () => {
    const {state} = applyStop(midCourse, race, now, true);
    expect(rollCall([toLiveRunner('1', state)])).toMatchObject({
      counts: {withdrawing: 1},
      stillOut: 1,
    });
  });

  test('returns from withdrawing to on_course on START', () => {
    const {state} = applyStop(midCourse, race, now, true);
    expect(getRaceStatus(applyStart(state, race, now))).toBe('on_course');
  });
});

describe.each(raceStatus.options)('the staff status %s', status => {
  test('applies to a participant without a phone', () => {
    expect(getRaceStatus(applyStaffStatus(NEW_RUNNER, race, now, status))).toBe(
      status,
    );
  });

  test('is undone by null', () => {
    const {state} = applyStaffStatus(midCourse, race, now, status);
    expect(getRaceStatus(applyStaffStatus(state, race, now, null))).toBe(
      'on_course',
    );
  });
});

describe('a tracking participant marked did_not_start', () => {
  const {state} = applyStaffStatus(
    applyStart(NEW_RUNNER, race, 0).state,
    race,
    0,
    'did_not_start',
  );

  test('becomes on_course by moving along the route', () => {
    expect(getRaceStatus(replayFixes(race, fixes, state))).toBe('on_course');
  });

  test('keeps the status while at the start', () => {
    const trajectory = new Trajectory(route).holdPosition(900);
    expect(getRaceStatus(replayFixes(race, trajectory.fixes, state))).toBe(
      'did_not_start',
    );
  });
});

test('a finish replaces the staff status on_course', () => {
  const {state} = applyStaffStatus(midCourse, race, now, 'on_course');
  const trajectory = new Trajectory(route, route.placeAt(1000), {
    startAt: now,
  }).followRoute(1000, 3000);
  expect(getRaceStatus(replayFixes(race, trajectory.fixes, state))).toBe(
    'finished',
  );
});

test('further fixes at the line do not restore a finish that staff overruled', () => {
  const trajectory = new Trajectory(route)
    .followRoute(0, 3000)
    .holdPosition(120);
  const finished = replayFixes(race, trajectory.fixes.slice(0, -4)).state;
  const {state} = applyStaffStatus(
    finished,
    race,
    finished.position.at,
    'on_course',
  );
  expect(
    getRaceStatus(replayFixes(race, trajectory.fixes.slice(-4), state)),
  ).toBe('on_course');
});

test('the roll call counts sum to the field size', () => {
  const runner = fc.record({
    state: fc.constantFrom(...phoneState.options),
    raceStatus: fc.constantFrom(...raceStatus.options),
    fix: fc.constant(null),
  });
  fc.assert(
    fc.property(fc.array(runner), runners => {
      const counts = Object.values(rollCall(runners).counts);
      expect(counts.reduce((sum, count) => sum + count)).toBe(runners.length);
    }),
    {seed: 1},
  );
});

test('lastOnCourse returns the least advanced runner who is still out', () => {
  const runners = [
    {raceStatus: 'withdrawn', fix: {progressM: 100}},
    {raceStatus: 'on_course', fix: null},
    {raceStatus: 'withdrawing', fix: {progressM: 500}},
    {raceStatus: 'on_course', fix: {progressM: 900}},
  ];
  expect(lastOnCourse(runners)).toBe(runners[2]);
});

describe('correcting a startsAt that was in the future', () => {
  const postponedRace = {...race, startsAt: now + 10 * MINUTE_MS};

  test.each([
    ['mid-course', midCourse],
    ['without a fix', applyStart(NEW_RUNNER, race, 0).state],
  ])('restores on_course after STOP %s', (_, tracking) => {
    const stopped = applyStop(tracking, race, now).state;
    const {state} = applyTime(stopped, postponedRace, now);
    expect(getRaceStatus(applyTime(state, race, now))).toBe('on_course');
  });

  test('sets on_course from points that arrived after STOP', () => {
    const stopped = applyStop(NEW_RUNNER, postponedRace, 0).state;
    const {state} = replayFixes(postponedRace, fixes, stopped);
    expect(getRaceStatus(applyTime(state, race, now))).toBe('on_course');
  });
});

test('STOP before a postponed startsAt is not_started', () => {
  const postponedRace = {...race, startsAt: now + MINUTE_MS};
  const {state} = applyStop(midCourse, postponedRace, now);
  expect(
    getRaceStatus(applyTime(state, postponedRace, postponedRace.startsAt)),
  ).toBe('not_started');
});

test('an SOS without START is not_started', () => {
  const {state} = applyJoin(NEW_RUNNER, race, now);
  expect(getRaceStatus(applySosFix(state, race, now, route.start))).toBe(
    'not_started',
  );
});
