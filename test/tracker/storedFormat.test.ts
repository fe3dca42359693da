import {MINUTE_MS} from '../../core/clock';
import {isTracking} from '../../src/tasks/trackerState';
// Written by format version 1. Never regenerate it: add a fixture for each new version.
import storedFormatV1 from './storedFormatV1.json';
import {TICK_MS, TrackerHarness} from './trackerHarness';

jest.useFakeTimers();

/** Launches the app on the fixture's storage. `overrides` replaces raw values by key. */
const launchOnFixture = async ({overrides = {}, phoneState = {}} = {}) => {
  const harness = new TrackerHarness({
    phoneState: {
      location: 'always',
      notifications: true,
      clockErrorMs: -MINUTE_MS,
      ...phoneState,
    },
  });
  const {storage, tokens} = harness.stores;
  const {token} = harness.race.redeemCode(
    harness.serverRecord.code,
    'stand-in-phone',
  );
  const entries = Object.entries(storedFormatV1).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
  await tokens.set('participant', token);
  await storage.setMany({...Object.fromEntries(entries), ...overrides});
  harness.clock.advance(MINUTE_MS);
  await harness.restartApp();
  return harness;
};

describe('storage written by format version 1', () => {
  const launchOffline = () =>
    launchOnFixture({phoneState: {airplaneMode: true}});

  test('restores the session', async () => {
    const {session} = (await launchOffline()).state;

    expect(isTracking(session)).toBe(true);
    expect(session).toMatchObject({
      entry: {
        name: 'Zoë Müller',
        bib: '020',
        raceControlPhone: '+44 7700 900100',
      },
      messages: [{text: 'Ice on the descent'}],
    });
  });

  test('restores the clock offset', async () => {
    const {tracker, clock} = await launchOffline();

    expect(tracker.now()).toBe(clock.now());
  });

  test('restores the route, including the gap between its segments', async () => {
    const harness = await launchOffline();
    harness.transformFix = fix => ({...fix, lat: 45.015, lon: 6});

    await harness.advanceTime(TICK_MS);

    expect(harness.state.routeDistanceM).toBeCloseTo(556, 0);
  });

  test('delivers the queued points', async () => {
    const harness = await launchOnFixture();

    expect(harness.getRequests('upload')[0].body.items).toEqual([
      {
        seq: 1,
        ts: '2027-06-12T08:00:05.000Z',
        lat: 45.0002,
        lon: 6,
        accuracyM: 8,
        speedMs: 3,
        battery: 86,
      },
      {
        seq: 2,
        ts: '2027-06-12T08:00:20.000Z',
        lat: 45.0008,
        lon: 6,
        accuracyM: 8,
        speedMs: null,
        battery: 86,
      },
    ]);
  });

  test('delivers the unsent SOS under its stored clientId', async () => {
    const {serverRecord} = await launchOnFixture();

    const {clientId} = storedFormatV1['tracker.v1.session'].sos;
    expect(serverRecord.sosClientIds).toEqual([clientId]);
  });
});

test('a corrupt point is skipped', async () => {
  const harness = await launchOnFixture({
    overrides: {'tracker.v1.queue.2.1': '[1,18'},
  });

  expect(harness.serverPoints).toMatchObject([{seq: 2}]);
});

test('a corrupt cursor does not cause seq reuse', async () => {
  const harness = await launchOnFixture({
    overrides: {'tracker.v1.queue.2.cursor': '{'},
  });

  await harness.advanceTime(MINUTE_MS);

  expect(harness.serverPoints).toHaveLength(6);
});

describe('a corrupt session', () => {
  const overrides = {'tracker.v1.session': '{'};

  test('is notified', async () => {
    const harness = await launchOnFixture({overrides});

    expect(harness.notificationTitles).toEqual([
      'Sweepline could not read its saved race',
    ]);
  });

  test('keeps the queue for a rejoin', async () => {
    const harness = await launchOnFixture({overrides});

    await harness.joinEvent();

    expect(harness.serverPoints).toHaveLength(2);
  });
});

test('a failed read is retried and is not treated as an absent session', async () => {
  const harness = await launchOnFixture({phoneState: {storageFault: 'reads'}});
  expect(harness.state.loading).toBe('failed');

  harness.setPhoneState({storageFault: null});
  await harness.runAction(tracker => tracker.resume());

  expect(harness.serverPoints).toHaveLength(2);
});
