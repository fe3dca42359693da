import {MINUTE_MS} from '../../core/clock';
import {
  createJoinedHarness,
  createTrackingHarness,
  TICK_MS,
} from './trackerHarness';

jest.useFakeTimers();

const MESSAGE_TEXT = 'Race stopped: shelter at the next aid station';
const KILLED_APP_TITLE = 'Sweepline has stopped running';

describe('a committee message', () => {
  let harness;
  beforeEach(async () => {
    harness = await createTrackingHarness();
    harness.race.sendMessage(MESSAGE_TEXT);
  });

  test('is shown as a notification on a locked phone', async () => {
    await harness.advanceTime(TICK_MS);

    expect(harness.phoneState.shown).toMatchObject([{body: MESSAGE_TEXT}]);
  });

  test('is confirmed without an extra request', async () => {
    await harness.advanceTime(MINUTE_MS);

    expect(harness.serverRecord.messages).toEqual([]);
    expect(harness.requests).toHaveLength(4);
  });

  test('arrives within a minute on a phone without fixes', async () => {
    harness.transformFix = () => null;

    await harness.advanceTime(MINUTE_MS);

    expect(harness.state.session.messages).toHaveLength(1);
  });

  test('is not notified again when the server repeats it after a restart', async () => {
    await harness.advanceTime(TICK_MS);
    harness.setPhoneState({shown: []});

    await harness.restartApp();
    await harness.advanceTime(MINUTE_MS);

    expect(harness.notificationTitles).toEqual([]);
    expect(harness.state.session.messages).toHaveLength(1);
  });
});

test('opening the app before START fetches and confirms a message', async () => {
  const harness = await createJoinedHarness();
  harness.race.sendMessage(MESSAGE_TEXT);

  await harness.runAction(tracker => tracker.refresh());

  expect(harness.state.session.messages).toMatchObject([{text: MESSAGE_TEXT}]);
  expect(harness.serverRecord.messages).toEqual([]);
});

test('a finisher is notified to stop tracking', async () => {
  const harness = await createTrackingHarness();

  harness.serverRecord.participant.raceStatus = 'finished';
  await harness.advanceTime(TICK_MS);

  expect(harness.notificationTitles).toEqual([
    'Your race is over: stop tracking',
  ]);
});

test('the ongoing notification reports a lost signal', async () => {
  const harness = await createTrackingHarness();

  await harness.queuePointsOffline(1);

  expect(harness.phoneState.ongoing.title).toBe('No signal');
});

test('a service refused after a restart is notified', async () => {
  const harness = await createTrackingHarness();
  harness.setPhoneState({refusesService: true});

  await harness.restartApp();

  expect(harness.notificationTitles).toEqual([
    'Tracking may stop in your pocket',
  ]);
});

describe('the watchdog notification', () => {
  let harness;
  beforeEach(async () => {
    harness = await createTrackingHarness();
  });

  const advanceSystemTime = durationMs => {
    harness.clock.advance(durationMs);
    harness.phone.tick();
  };

  test('does not fire while the app runs', async () => {
    await harness.advanceTime(10 * MINUTE_MS);

    expect(harness.notificationTitles).toEqual([]);
  });

  test('fires within 4 minutes of a kill', () => {
    harness.phone.kill();

    advanceSystemTime(4 * MINUTE_MS);

    expect(harness.notificationTitles).toEqual([KILLED_APP_TITLE]);
  });

  test('is removed by a restart', async () => {
    harness.phone.kill();
    advanceSystemTime(4 * MINUTE_MS);

    await harness.restartApp();

    expect(harness.notificationTitles).toEqual([]);
  });

  test('is cancelled by STOP', async () => {
    await harness.runAction(tracker => tracker.stop());

    expect(harness.phoneState.scheduled).toEqual([]);
  });
});
