import {MINUTE_MS} from '../../core/clock';
import {hasGps, startBlock} from '../../src/tasks/trackerState';
import {
  createJoinedHarness,
  createTrackingHarness,
  TICK_MS,
  TrackerHarness,
} from './trackerHarness';

jest.useFakeTimers();

const getStartBlock = harness =>
  startBlock(harness.state, harness.tracker.now());

const returnFromSettings = async (harness, change) => {
  harness.setPhoneState(change);
  await harness.runAction(tracker => tracker.refresh());
};

test('declining the disclosure shows no system prompt and blocks START', async () => {
  const harness = new TrackerHarness();
  await harness.restartApp();
  await harness.tracker.join(harness.serverRecord.code);
  await harness.tracker.confirmEntry();

  await harness.runAction(tracker => tracker.declineDisclosure());

  expect(harness.phoneState.prompts).toEqual([]);
  expect(getStartBlock(harness)).toBe('disclosure');
});

test.each([
  ['always', ['while_using', 'always', 'notifications']],
  ['denied', ['while_using', 'notifications']],
])(
  'a user who grants %s sees the prompts %j',
  async (locationAnswer, expectedPrompts) => {
    const harness = await createJoinedHarness({phoneState: {locationAnswer}});

    expect(harness.phoneState.prompts).toEqual(expectedPrompts);
  },
);

test.each([
  {location: 'while_using'},
  {location: 'denied'},
  {precise: false},
  {locationOn: false},
])('START rechecks the settings and fails with %j', async change => {
  const harness = await createJoinedHarness();
  harness.setPhoneState(change);

  await expect(harness.tracker.start()).rejects.toThrow('cannot start');

  expect(getStartBlock(harness)).toBe('settings');
});

test.each([
  {batterySaver: true},
  {batteryOptimised: true},
  {notifications: false},
  {battery: 10},
])('%j is reported and does not block START', async change => {
  const harness = await createJoinedHarness();

  await returnFromSettings(harness, change);

  expect(harness.serverRecord.readiness).toMatchObject(change);
  expect(getStartBlock(harness)).toBeNull();
});

test('a 1% battery change sends no readiness report', async () => {
  const harness = await createJoinedHarness({phoneState: {battery: 80}});
  harness.requests = [];

  await returnFromSettings(harness, {battery: 79});

  expect(harness.getRequests('reportReadiness')).toEqual([]);
});

test('a readiness report that failed offline is sent on the next launch', async () => {
  const harness = await createJoinedHarness();
  await returnFromSettings(harness, {airplaneMode: true, precise: false});

  harness.setPhoneState({airplaneMode: false});
  await harness.restartApp();

  expect(harness.serverRecord.readiness.precise).toBe(false);
});

describe('when location permission is revoked mid-race', () => {
  let harness;
  beforeEach(async () => {
    harness = await createTrackingHarness();
    await harness.advanceTime(TICK_MS);
    harness.setPhoneState({location: 'denied'});
    await harness.advanceTime(TICK_MS);
  });

  test('the tracker reports no GPS within one tick', () => {
    expect(hasGps(harness.state, harness.tracker.now())).toBe(false);
  });

  test('a notification asks to re-enable GPS', () => {
    expect(harness.notificationTitles).toEqual(['Re-enable GPS']);
  });

  test('the server receives the new readiness', () => {
    expect(harness.serverRecord.readiness.location).toBe('denied');
  });

  test('granting it again resumes tracking', async () => {
    harness.setPhoneState({location: 'always'});

    await harness.advanceTime(MINUTE_MS);

    expect(harness.serverPoints).toHaveLength(5);
    expect(harness.notificationTitles).toEqual([]);
  });
});

test.each([
  ['android', ['Switch off Battery Saver']],
  ['ios', []],
])(
  'power saving enabled mid-race on %s notifies %j',
  async (os, expectedTitles) => {
    const harness = await createTrackingHarness({os});

    harness.setPhoneState({batterySaver: true});
    await harness.advanceTime(TICK_MS);

    expect(harness.notificationTitles).toEqual(expectedTitles);
  },
);
