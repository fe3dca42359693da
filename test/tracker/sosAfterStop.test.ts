import {MINUTE_MS} from '../../core/clock';
import {
  createJoinedHarness,
  createTrackingHarness,
  TICK_MS,
} from './trackerHarness';

jest.useFakeTimers();

/** Tracks for a minute, stops, moves on for ten minutes and raises an SOS. */
const raiseSosAfterStop = async () => {
  const harness = await createTrackingHarness();
  await harness.advanceTime(MINUTE_MS);
  await harness.runAction(tracker => tracker.stop());
  await harness.advanceTime(10 * MINUTE_MS);
  await harness.runAction(tracker => tracker.raiseSos());
  return harness;
};

const getSosBodies = harness =>
  harness.getRequests('raiseSos').map(({body}) => body);

test('the first new fix is sent under the same clientId', async () => {
  const harness = await raiseSosAfterStop();

  await harness.advanceTime(TICK_MS);

  const [original, update] = getSosBodies(harness);
  expect(update).toMatchObject({
    clientId: original.clientId,
    lat: expect.closeTo(harness.position.lat, 5),
    positionAt: harness.clock.iso(),
  });
});

test('only the first inaccurate and the first accurate fix are sent', async () => {
  const harness = await raiseSosAfterStop();

  for (const accuracyM of [900, 300, 20, 5]) {
    harness.transformFix = fix => ({...fix, accuracyM});
    await harness.advanceTime(TICK_MS);
  }

  const updates = getSosBodies(harness).slice(1);
  expect(updates.map(({accuracyM}) => accuracyM)).toEqual([900, 20]);
});

test('the GPS watch closes once an accurate fix is sent', async () => {
  const harness = await raiseSosAfterStop();
  expect(harness.phoneState.watchIntervalMs).not.toBeNull();

  await harness.advanceTime(TICK_MS);

  expect(harness.phoneState.watchIntervalMs).toBeNull();
});

test('the fixes add no point to the trail', async () => {
  const harness = await raiseSosAfterStop();
  const expectedPoints = harness.serverPoints;

  await harness.advanceTime(MINUTE_MS);

  expect(harness.serverPoints).toEqual(expectedPoints);
});

test('an SOS before the first START opens no GPS watch', async () => {
  const harness = await createJoinedHarness();

  await harness.runAction(tracker => tracker.raiseSos());

  expect(harness.phoneState.watchIntervalMs).toBeNull();
});
