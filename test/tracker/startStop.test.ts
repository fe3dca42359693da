import {MINUTE_MS} from '../../core/clock';
import {isTracking, startBlock} from '../../src/tasks/trackerState';
import {
  createJoinedHarness,
  createTrackingHarness,
  TICK_MS,
  TrackerHarness,
} from './trackerHarness';

jest.useFakeTimers();

const startTracking = harness => harness.runAction(tracker => tracker.start());

const stopTracking = (harness, withdrawing = false) =>
  harness.runAction(tracker => tracker.stop({withdrawing}));

const restoreNetwork = async harness => {
  harness.requests = [];
  harness.setPhoneState({airplaneMode: false});
  await harness.advanceTime(MINUTE_MS);
};

test.each([
  {status: 'draft', startsInMinutes: 61, expectedBlock: 'too_early'},
  {status: 'draft', startsInMinutes: 60, expectedBlock: null},
  {status: 'live', startsInMinutes: 120, expectedBlock: null},
])(
  'START $startsInMinutes minutes before a $status event has block $expectedBlock',
  async ({status, startsInMinutes, expectedBlock}) => {
    const harness = new TrackerHarness();
    const startsAt = harness.clock.iso(startsInMinutes * MINUTE_MS);
    harness.race.updateEvent({status, startsAt});
    await harness.restartApp();

    await harness.joinEvent();

    expect(startBlock(harness.state, harness.tracker.now())).toBe(
      expectedBlock,
    );
  },
);

test('START fails when the system refuses the background service', async () => {
  const harness = await createJoinedHarness({
    phoneState: {refusesService: true},
  });

  await expect(startTracking(harness)).rejects.toThrow('would not let');

  expect(isTracking(harness.state.session)).toBe(false);
});

test('an offline START, its points and its STOP are delivered in that order', async () => {
  const harness = await createJoinedHarness();
  harness.setPhoneState({airplaneMode: true});
  await startTracking(harness);
  await harness.queuePointsOffline(2);
  await stopTracking(harness);

  await restoreNetwork(harness);

  expect(harness.requests.map(({body}) => body)).toMatchObject([
    {state: 'tracking'},
    {items: [{seq: 1}, {seq: 2}]},
    {state: 'stopped'},
  ]);
});

test('tracking resumes after a restart without a screen', async () => {
  const harness = await createTrackingHarness();

  await harness.restartApp();
  await harness.advanceTime(MINUTE_MS);

  expect(harness.serverPoints).toHaveLength(4);
  expect(harness.phoneState.ongoing.title).toBe('Tracking');
});

test('STOP closes the location watch and the service', async () => {
  const harness = await createTrackingHarness();

  await stopTracking(harness);

  expect(harness.phoneState).toMatchObject({
    watchIntervalMs: null,
    serviceStopAtMs: null,
  });
});

test('after an offline STOP, the service runs until the queue is delivered', async () => {
  const harness = await createTrackingHarness();
  await harness.queuePointsOffline(50);
  await stopTracking(harness);
  await harness.advanceTime(10 * MINUTE_MS);

  await restoreNetwork(harness);

  expect(harness.serverPoints).toHaveLength(50);
  expect(harness.phoneState.serviceStopAtMs).toBeNull();
});

describe('30 minutes after an offline STOP', () => {
  let harness;
  beforeEach(async () => {
    harness = await createTrackingHarness();
    await harness.queuePointsOffline(4);
    await stopTracking(harness);
    await harness.advanceTime(30 * MINUTE_MS);
  });

  const openAppOnline = async () => {
    harness.setPhoneState({airplaneMode: false});
    await harness.restartApp();
  };

  test('the service stops with a notification', () => {
    expect(harness.phoneState.serviceStopAtMs).toBeNull();
    expect(harness.notificationTitles).toEqual([
      'The committee does not know that you stopped',
    ]);
  });

  test('opening the app online delivers the queue', async () => {
    await openAppOnline();

    expect(harness.serverPoints).toHaveLength(4);
  });

  test('delivery removes the notification', async () => {
    await openAppOnline();

    expect(harness.notificationTitles).toEqual([]);
  });
});

test.each([
  [true, 'withdrawing'],
  [false, 'on_course'],
])(
  'STOP with withdrawing=%s gives race status %s',
  async (withdrawing, raceStatus) => {
    const harness = await createTrackingHarness();

    await stopTracking(harness, withdrawing);

    expect(harness.serverRecord.participant).toMatchObject({
      state: 'stopped',
      raceStatus,
    });
  },
);

test('a delayed STOP that arrives after a new START is corrected', async () => {
  const harness = await createTrackingHarness();

  harness.race.changeState(harness.serverRecord, {state: 'stopped'});
  await harness.advanceTime(TICK_MS);

  expect(harness.serverRecord.participant.state).toBe('tracking');
});

describe('an event from 22:00 to 06:00 in Europe/Paris on 30 October 2027', () => {
  let harness;
  beforeEach(async () => {
    harness = await createTrackingHarness({
      event: {startsAt: '2027-10-30T20:00:00Z', endsAt: '2027-10-31T05:00:00Z'},
    });
    harness.clock.set('2027-10-31T06:59:00Z');
  });

  test.each([false, true])(
    'stops tracking at 07:00 UTC with airplaneMode=%s',
    async airplaneMode => {
      harness.setPhoneState({airplaneMode});

      await harness.advanceTime(2 * MINUTE_MS);

      expect(harness.state.session.stint.stoppedAt).toBe(
        Date.parse('2027-10-31T07:00:00Z'),
      );
      expect(harness.notificationTitles).toEqual(['Tracking has stopped']);
    },
  );

  test('continues past 07:00 UTC if the organiser extends it', async () => {
    await harness.advanceTime(MINUTE_MS - TICK_MS);
    harness.race.updateEvent({endsAt: '2027-10-31T06:00:00Z'});

    await harness.advanceTime(MINUTE_MS);

    expect(isTracking(harness.state.session)).toBe(true);
  });
});

test('closing the event stops tracking at the next upload', async () => {
  const harness = await createTrackingHarness();

  harness.race.updateEvent({status: 'closed'});
  await harness.advanceTime(MINUTE_MS);

  expect(harness.requests).toHaveLength(1);
  expect(harness.phoneState).toMatchObject({
    watchIntervalMs: null,
    serviceStopAtMs: null,
    shown: [{title: 'Tracking has stopped'}],
  });
});
