import {DAY_MS, MINUTE_MS, SECOND_MS} from '../../core/clock';
import {isTracking} from '../../src/tasks/trackerState';
import {createTrackingHarness, getIntervalsS, TICK_MS} from './trackerHarness';

jest.useFakeTimers();

const getTimestamps = harness => harness.serverPoints.map(({at}) => at);

describe.each([10, -10])(
  'with a phone clock error of %i minutes',
  errorMinutes => {
    const clockErrorMs = errorMinutes * MINUTE_MS;

    test('points are uploaded with the true time', async () => {
      const harness = await createTrackingHarness({phoneState: {clockErrorMs}});

      await harness.advanceTime(TICK_MS);

      const {items} = harness.getRequests('upload').at(-1).body;
      expect(items).toMatchObject([{ts: harness.clock.iso()}]);
    });

    test('the correction survives an offline restart', async () => {
      const harness = await createTrackingHarness({phoneState: {clockErrorMs}});
      await harness.queuePointsOffline(4);

      await harness.restartApp();

      expect(harness.tracker.now()).toBe(harness.clock.now());
    });

    test('an error that begins offline shifts no queued point by more than one tick', async () => {
      const harness = await createTrackingHarness();
      await harness.queuePointsOffline(30);
      harness.setPhoneState({clockErrorMs});
      await harness.queuePointsOffline(30);

      harness.setPhoneState({airplaneMode: false});
      await harness.advanceTime(MINUTE_MS);

      const timestamps = getTimestamps(harness);
      const errorsMs = timestamps.map((at, index) =>
        Math.abs(at - timestamps[0] - index * 15 * SECOND_MS),
      );
      expect(timestamps).toHaveLength(64);
      expect(Math.max(...errorsMs)).toBeLessThanOrEqual(TICK_MS);
    });
  },
);

test('a clock that jumps past the end of the event does not stop tracking', async () => {
  const harness = await createTrackingHarness();

  harness.setPhoneState({clockErrorMs: DAY_MS});
  await harness.advanceTime(MINUTE_MS);

  expect(isTracking(harness.state.session)).toBe(true);
  expect(harness.phoneState.serviceStopAtMs).not.toBeNull();
});

test('a clock reset by a reboot never dates a point before an earlier one', async () => {
  const harness = await createTrackingHarness();
  await harness.queuePointsOffline(2);
  harness.phone.kill();
  harness.setPhoneState({clockErrorMs: -3650 * DAY_MS});
  await harness.restartApp();
  await harness.queuePointsOffline(2);

  harness.setPhoneState({airplaneMode: false});
  await harness.advanceTime(MINUTE_MS);

  expect(harness.serverPoints).toHaveLength(8);
  expect(Math.min(...getIntervalsS(getTimestamps(harness)))).toBeGreaterThan(0);
});
