import {DAY_MS, MINUTE_MS, SECOND_MS} from '../../core/clock';
import {hasGps} from '../../src/tasks/trackerState';
import {
  createJoinedHarness,
  createTrackingHarness,
  getIntervalsS,
  TICK_MS,
} from './trackerHarness';

jest.useFakeTimers();

const getPointIntervalsS = harness =>
  getIntervalsS(harness.serverPoints.map(({at}) => at));

const hasCurrentFix = harness => hasGps(harness.state, harness.tracker.now());

test.each([
  {pingIntervalS: 15, speedMs: 3, battery: 80, expectedS: 15},
  {pingIntervalS: 5, speedMs: 3, battery: 80, expectedS: 5},
  {pingIntervalS: 60, speedMs: 3, battery: 80, expectedS: 60},
  {pingIntervalS: 15, speedMs: 0, battery: 80, expectedS: 60},
  {pingIntervalS: 15, speedMs: 3, battery: 20, expectedS: 15},
  {pingIntervalS: 15, speedMs: 3, battery: 19, expectedS: 30},
  {pingIntervalS: 15, speedMs: 0, battery: 19, expectedS: 120},
  {pingIntervalS: 15, speedMs: 3, battery: null, expectedS: 15},
])(
  'interval $pingIntervalS s, speed $speedMs m/s and battery $battery give a point every $expectedS s',
  async ({pingIntervalS, speedMs, battery, expectedS}) => {
    const harness = await createTrackingHarness({
      event: {pingIntervalS},
      phoneState: {battery},
    });
    harness.motion.speedMs = speedMs;

    await harness.advanceTime(10 * MINUTE_MS);

    // The second point may be early, within the sampler's tolerance.
    const steadyIntervalsS = getPointIntervalsS(harness).slice(1);
    expect(new Set(steadyIntervalsS)).toEqual(new Set([expectedS]));
  },
);

test('a fix within 10 m of the last point is not recorded', async () => {
  const harness = await createTrackingHarness();
  harness.motion.speedMs = 0.3;

  await harness.advanceTime(2 * MINUTE_MS);

  expect(getPointIntervalsS(harness)).toEqual([35, 35, 35]);
});

test.each([
  {speedMs: 0, displacementM: 15, expectedCount: 1},
  {speedMs: 0, displacementM: 20, expectedCount: 2},
  {speedMs: null, displacementM: 15, expectedCount: 2},
])(
  'a displacement of $displacementM m at speed $speedMs and accuracy 8 m gives $expectedCount points',
  async ({speedMs, displacementM, expectedCount}) => {
    const harness = await createTrackingHarness();
    harness.motion.speedMs = 0;
    harness.transformFix = fix => ({...fix, speedMs});
    await harness.advanceTime(TICK_MS);

    harness.motion.distanceM = displacementM;
    await harness.advanceTime(30 * SECOND_MS);

    expect(harness.serverPoints).toHaveLength(expectedCount);
  },
);

test('fixes at 1 Hz, as on iOS, are downsampled to the interval', async () => {
  const harness = await createTrackingHarness({os: 'ios'});

  await harness.advanceTime(10 * MINUTE_MS, SECOND_MS);

  expect(harness.serverPoints).toHaveLength(41);
});

test('no location watch is open and no position is sent before START', async () => {
  const harness = await createJoinedHarness();

  await harness.advanceTime(MINUTE_MS);
  await harness.runAction(tracker => tracker.refresh());

  expect(harness.phoneState.watchIntervalMs).toBeNull();
  expect(JSON.stringify(harness.requests)).not.toContain('"lat"');
});

test('fixes dated 1,024 weeks ago are uploaded with the true time', async () => {
  const harness = await createTrackingHarness();
  harness.transformFix = fix => ({
    ...fix,
    timestamp: fix.timestamp - 1024 * 7 * DAY_MS,
  });

  await harness.advanceTime(2 * TICK_MS);

  expect(harness.serverPoints).toMatchObject([{at: harness.clock.now()}]);
});

test('a cached first fix is discarded', async () => {
  const harness = await createTrackingHarness();

  harness.phone.fix({lat: 51, lon: 1, timestamp: harness.clock.now() - DAY_MS});
  await harness.tracker.settled();

  expect(harness.state.lastFix).toBeNull();
});

test.each([
  {accuracyM: -1},
  {accuracyM: 0},
  {lat: 0, lon: 0},
  {lat: 91},
  {lon: NaN},
])('a fix with %o is discarded', async invalidFields => {
  const harness = await createTrackingHarness();
  harness.transformFix = fix => ({...fix, ...invalidFields});

  await harness.advanceTime(MINUTE_MS);

  expect(harness.state.lastFix).toBeNull();
});

describe('when the GPS repeats one fix for 5 minutes', () => {
  let harness;
  beforeEach(async () => {
    harness = await createTrackingHarness();
    let firstFix;
    harness.transformFix = fix => (firstFix ??= fix);
    await harness.advanceTime(5 * MINUTE_MS);
  });

  test('only the first occurrence is uploaded', () => {
    expect(harness.serverPoints).toHaveLength(1);
  });

  test('the tracker reports no GPS', () => {
    expect(hasCurrentFix(harness)).toBe(false);
    expect(harness.phoneState.ongoing.title).toBe('No GPS');
    expect(harness.notificationTitles).toEqual(['No GPS for 3 minutes']);
  });
});

test('a silent location watch is recreated once a minute', async () => {
  const harness = await createTrackingHarness();
  const watchOpenTimes = [];
  harness.phone.state.subscribe((state, previousState) => {
    if (state.watchIntervalMs && !previousState.watchIntervalMs) {
      watchOpenTimes.push(harness.clock.now());
    }
  });
  harness.transformFix = () => null;

  await harness.advanceTime(3 * MINUTE_MS);

  expect(getIntervalsS(watchOpenTimes)).toEqual([60, 60]);
});

test('a watch opened while location was off is recreated when it is switched on', async () => {
  const harness = await createTrackingHarness();
  harness.setPhoneState({locationOn: false});
  await harness.restartApp();

  harness.setPhoneState({locationOn: true});
  await harness.advanceTime(2 * TICK_MS);

  expect(hasCurrentFix(harness)).toBe(true);
});

test('an interval changed mid-race is applied to the location watch', async () => {
  const harness = await createTrackingHarness();

  harness.race.updateEvent({pingIntervalS: 30});
  await harness.advanceTime(MINUTE_MS);

  expect(harness.phoneState.watchIntervalMs).toBe(30 * SECOND_MS);
});
