import fc from 'fast-check';
import {raceStatus} from '../../core/api/participants';
import {MINUTE_MS} from '../../core/clock';
import {markerOf} from '../../core/rules/marker';
import {applyUpload} from '../../core/rules/pipeline';
import {isStillOut} from '../../core/rules/raceStatus';
import {NEW_RUNNER, highestSeqSeen} from '../../core/rules/runnerState';
import {
  applyDeviceReset,
  applyJoin,
  applySosFix,
  applyStaffStatus,
  applyStart,
  applyStop,
  applyTime,
  nextDueAt,
} from '../../core/rules/transitions';
import {indexCourse, lappedCourse} from '../../dev/simulation/courses';
import {buildRace, replayFixes, toFix} from '../../dev/simulation/replay';
import {besideRoute} from '../../dev/simulation/runner';
import {Trajectory} from '../route/trajectory';
import {getRaceStatus, listAudibleAlerts} from './outcomes';

const route = indexCourse(lappedCourse({lengthM: 6000, laps: 2}));

describe('in any sequence of transitions', () => {
  const race = buildRace(route, {startsAt: 5 * MINUTE_MS});

  const upload = fc
    .record({
      seqStep: fc.integer({min: -2, max: 5}),
      distanceM: fc.constantFrom(1000, 1000, 1000, 1400),
      offsetM: fc.constantFrom(0, 200, 200, 200),
      isLatest: fc.constantFrom(false, false, false, true),
    })
    .map(({seqStep, distanceM, offsetM, isLatest}) => (state, _, now) => {
      const fix = toFix(
        {...besideRoute(route, distanceM, offsetM), at: now},
        Math.max(0, state.seq + seqStep),
      );
      return applyUpload(
        state,
        race,
        now,
        isLatest ? {fixes: [], latest: fix} : {fixes: [fix], latest: null},
      );
    });
  const staffChange = fc
    .constantFrom(null, ...raceStatus.options)
    .map(
      status => (state, _, now) => applyStaffStatus(state, race, now, status),
    );
  const transition = fc.oneof(
    {arbitrary: upload, weight: 12},
    {arbitrary: fc.constant(applyTime), weight: 4},
    {
      arbitrary: fc.constantFrom(
        applyJoin,
        applyStart,
        applyStop,
        applyDeviceReset,
      ),
      weight: 3,
    },
    {arbitrary: staffChange, weight: 1},
  );

  const assertAfterEachTransition = assertion =>
    fc.assert(
      fc.property(
        fc.array(fc.tuple(transition, fc.nat(4 * MINUTE_MS)), {
          minLength: 40,
          maxLength: 60,
        }),
        steps => {
          let previous = applyJoin(NEW_RUNNER, race, 0).state;
          let now = 0;
          for (const [applyTransition, elapsedMs] of steps) {
            now += elapsedMs;
            const previousJson = JSON.stringify(previous);
            const outcome = applyTransition(previous, race, now);
            assertion({previous, previousJson, outcome, now, applyTransition});
            previous = outcome.state;
          }
        },
      ),
      {seed: 1, numRuns: 25},
    );

  test('the input state is not mutated', () =>
    assertAfterEachTransition(({previous, previousJson}) => {
      expect(JSON.stringify(previous)).toBe(previousJson);
    }));

  test('a state restored from JSON gives the same outcome', () =>
    assertAfterEachTransition(
      ({previousJson, outcome, now, applyTransition}) => {
        expect(applyTransition(JSON.parse(previousJson), race, now)).toEqual(
          outcome,
        );
      },
    ));

  test('the marker never returns to a lower seq', () =>
    assertAfterEachTransition(({previous, outcome}) => {
      expect(outcome.state.position?.seq ?? -1).toBeGreaterThanOrEqual(
        highestSeqSeen(previous),
      );
    }));

  test('an alert sounds only after startsAt, for a runner who is still out', () =>
    assertAfterEachTransition(({outcome, now}) => {
      const isSounding = Object.values(outcome.state.alerts ?? {}).includes(
        'sounding',
      );
      const maySound =
        now >= race.startsAt && isStillOut(getRaceStatus(outcome));
      expect(isSounding && !maySound).toBe(false);
    }));

  test('the effects describe every change of state.alerts', () =>
    assertAfterEachTransition(({previous, outcome}) => {
      const alerts = {...previous.alerts};
      for (const {kind, type, silent} of outcome.effects) {
        if (kind === 'resolve') {
          delete alerts[type];
        } else if (kind === 'raise' || kind === 'silence') {
          alerts[type] = kind === 'silence' || silent ? 'silent' : 'sounding';
        }
      }
      expect(alerts).toEqual(outcome.state.alerts ?? {});
    }));
});

describe('staleness', () => {
  const race = buildRace(route);
  const {state} = applyStart(NEW_RUNNER, race, 0);

  test.each([
    [3 * MINUTE_MS - 1, []],
    [3 * MINUTE_MS, ['stale']],
  ])('%d ms after START without a point raises %j', (now, expected) => {
    expect(listAudibleAlerts(applyTime(state, race, now))).toEqual(expected);
  });

  test('a repeated START does not extend the deadline', () => {
    const restarted = applyStart(state, race, 2 * MINUTE_MS).state;
    expect(nextDueAt(restarted, race)).toBe(3 * MINUTE_MS);
  });

  test('server downtime does not count', () => {
    expect(
      applyTime(state, race, 12 * MINUTE_MS, 10 * MINUTE_MS).effects,
    ).toEqual([]);
  });

  test('a new point resolves the alert', () => {
    const {effects} = replayFixes(
      race,
      [{...route.start, at: 4 * MINUTE_MS}],
      state,
    );
    expect(effects).toMatchObject([
      {kind: 'raise', type: 'stale'},
      {kind: 'resolve', type: 'stale'},
    ]);
  });
});

describe('applySosFix', () => {
  const race = buildRace(route);
  const {state} = replayFixes(
    race,
    new Trajectory(route).followRoute(0, 900).fixes,
  );
  const now = state.position.at + 2 * MINUTE_MS;

  test('moves the marker to a newer fix', () => {
    const {position} = applySosFix(state, race, now, route.placeAt(1250)).state;
    expect(position.progressM).toBeCloseTo(1250, -1);
  });

  test.each([
    ['no fix', {}],
    ['a fix at 0, 0', {lat: 0, lon: 0}],
    ['an older fix', {...route.start, positionAt: new Date(0).toISOString()}],
  ])('keeps the marker for %s', (_, request) => {
    expect(applySosFix(state, race, now, request).state.position).toBe(
      state.position,
    );
  });
});

test.each`
  hasSos   | state         | stale    | routeStatus | notMoving | expected
  ${true}  | ${'stopped'}  | ${true}  | ${'off'}    | ${true}   | ${'sos'}
  ${false} | ${'stopped'}  | ${true}  | ${'off'}    | ${true}   | ${'idle'}
  ${false} | ${'tracking'} | ${true}  | ${'off'}    | ${true}   | ${'stale'}
  ${false} | ${'tracking'} | ${false} | ${'off'}    | ${true}   | ${'off_route'}
  ${false} | ${'tracking'} | ${false} | ${'on'}     | ${true}   | ${'not_moving'}
  ${false} | ${'tracking'} | ${false} | ${'on'}     | ${false}  | ${'active'}
`(
  'markerOf returns $expected when no higher priority applies',
  ({hasSos, expected, ...runner}) => {
    expect(markerOf(runner, hasSos)).toBe(expected);
  },
);

describe('after an SOS that overtook queued points', () => {
  const race = buildRace(route);
  const backlog = new Trajectory(route).followRoute(0, 4000).fixes.map(toFix);
  const lastFix = backlog.at(-1);
  const now = lastFix.at + 2 * MINUTE_MS;
  const {lat, lon} = route.placeAt(4350);
  const {state} = applySosFix(
    applyStart(NEW_RUNNER, race, 0).state,
    race,
    now,
    {lat, lon},
  );
  const uploadFixes = (fixes, latest = null) =>
    applyUpload(state, race, now + MINUTE_MS, {fixes, latest}).state;

  test('older fixes do not move the marker', () => {
    expect(uploadFixes(backlog).position).toMatchObject({lat, lon, at: now});
  });

  test('an older latest does not move the marker', () => {
    expect(uploadFixes([], lastFix).position).toMatchObject({lat, lon});
  });

  test('the seq of an older latest is recorded', () => {
    expect(highestSeqSeen(uploadFixes([], lastFix))).toBe(lastFix.seq);
  });

  test('older fixes determine the lap of the marker', () => {
    expect(uploadFixes(backlog).position.progressM).toBeCloseTo(4350, -2);
  });

  test('a newer fix moves the marker', () => {
    const fix = {...lastFix, at: now + 1};
    expect(uploadFixes([fix]).position).toMatchObject(fix);
  });
});
