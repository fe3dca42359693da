import {setImmediate as drainMicrotasks} from 'node:timers/promises';
import {MINUTE_MS} from '../../core/clock';
import {
  createJoinedHarness,
  createTrackingHarness,
  TrackerHarness,
} from './trackerHarness';

jest.useFakeTimers();

const leaveEvent = harness => harness.runAction(tracker => tracker.leave());

const expectEmptyStores = async ({stores}) => {
  expect(await stores.storage.getAllKeys()).toEqual([]);
  expect(await stores.tokens.get('participant')).toBeNull();
};

test('a refused code stores nothing', async () => {
  const harness = new TrackerHarness({event: {status: 'closed'}});
  await harness.restartApp();

  await expect(harness.joinEvent()).rejects.toThrow('410');

  await expectEmptyStores(harness);
});

test('"Not me" frees the code and clears the stores', async () => {
  const harness = new TrackerHarness();
  await harness.restartApp();
  await harness.tracker.join(harness.serverRecord.code);

  await harness.runAction(tracker => tracker.disownEntry());

  expect(harness.serverRecord.participant.deviceId).toBeNull();
  await expectEmptyStores(harness);
});

test('a second code cannot replace an active session', async () => {
  const harness = await createJoinedHarness();
  const {code} = harness.race.addParticipant('Ana Silva', '021');

  await expect(harness.joinEvent(code)).rejects.toThrow('Leave your event');
});

test('leaving clears the stores', async () => {
  const harness = await createTrackingHarness();
  await harness.advanceTime(MINUTE_MS);

  await leaveEvent(harness);

  await expectEmptyStores(harness);
});

test('leaving stops the location watch, the service and the watchdog', async () => {
  const harness = await createTrackingHarness();

  await leaveEvent(harness);

  expect(harness.phoneState).toMatchObject({
    watchIntervalMs: null,
    serviceStopAtMs: null,
    scheduled: [],
  });
});

test('an offline leave is sent on the next launch', async () => {
  const harness = await createTrackingHarness();
  harness.setPhoneState({airplaneMode: true});
  await leaveEvent(harness);

  harness.setPhoneState({airplaneMode: false});
  await harness.restartApp();

  expect(harness.serverRecord).toMatchObject({
    token: null,
    participant: {state: 'stopped'},
  });
});

test('points recorded after leaving and rejoining are not duplicates', async () => {
  const harness = await createTrackingHarness();
  await harness.advanceTime(MINUTE_MS);
  await leaveEvent(harness);

  await harness.joinEvent();
  await harness.runAction(tracker => tracker.start());
  await harness.advanceTime(MINUTE_MS);

  expect(harness.serverPoints).toHaveLength(8);
});

test('a keychain token that outlives an uninstall is revoked and removed', async () => {
  const harness = await createJoinedHarness();
  const {storage} = harness.stores;
  await storage.removeMany(await storage.getAllKeys());

  await harness.restartApp();

  expect(harness.serverRecord.token).toBeNull();
  await expectEmptyStores(harness);
});

// A participant id belongs to one event, so another event's code always gives another id.
test.each([1, 2, 3, 4, 5, Infinity])(
  'queued points never reach another registration, with a kill after storage call %d of the join',
  async killAfterCall => {
    const harness = await createTrackingHarness();
    const otherRecord = harness.race.addParticipant('Ana Silva', '021');
    harness.race.resetDevice(harness.serverRecord);
    await harness.advanceTime(MINUTE_MS);
    let callCount = 0;
    harness.interceptStorage = async call => {
      const result = await call();
      if (++callCount === killAfterCall) {
        harness.phone.kill();
      }
      return result;
    };

    void harness.joinEvent(otherRecord.code);
    await drainMicrotasks();
    harness.interceptStorage = call => call();
    await harness.restartApp();
    await harness.advanceTime(MINUTE_MS);

    expect(otherRecord.participant.deviceId).not.toBeNull();
    expect(otherRecord.position).toBeNull();
  },
);
