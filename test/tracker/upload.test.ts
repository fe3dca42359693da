import {MINUTE_MS, SECOND_MS} from '../../core/clock';
import {MAX_QUEUED_POINTS} from '../../src/tasks/pointQueue';
import {createAxiosError} from '../memoryServer/memoryServer';
import {createTrackingHarness, getIntervalsS, TICK_MS} from './trackerHarness';

jest.useFakeTimers();

const buildRange = (first, count) =>
  Array.from({length: count}, (_, index) => first + index);

const getServerSeqs = harness => harness.serverPoints.map(({seq}) => seq);

const getBatchSizes = harness =>
  harness.getRequests('upload').map(({body}) => body.items.length);

const restoreNetwork = async harness => {
  harness.requests = [];
  harness.setPhoneState({airplaneMode: false});
  await harness.runAction(tracker => tracker.refresh());
};

test('online, each point is the only request of its interval', async () => {
  const harness = await createTrackingHarness();

  await harness.advanceTime(5 * MINUTE_MS);

  expect(harness.requests).toHaveLength(20);
  expect(getBatchSizes(harness)).toEqual(Array(20).fill(1));
});

test('a backlog is uploaded in seq order, in batches of up to 20', async () => {
  const harness = await createTrackingHarness();
  await harness.queuePointsOffline(45);

  await restoreNetwork(harness);

  expect(getBatchSizes(harness)).toEqual([20, 20, 5]);
  expect(getServerSeqs(harness)).toEqual(buildRange(1, 45));
});

test('with 480 points queued, one request delivers the current position', async () => {
  const harness = await createTrackingHarness();
  await harness.queuePointsOffline(480);
  let requestCount = 0;
  harness.server.selectFault = () => (++requestCount > 1 ? 'fail' : undefined);

  await restoreNetwork(harness);

  expect(harness.serverRecord.position.seq).toBe(480);
  expect(harness.state.queued).toBe(460);
});

test('retry delays grow from 5 s to a limit of 30 s', async () => {
  const harness = await createTrackingHarness();
  harness.server.selectFault = () => 'fail';

  await harness.advanceTime(130 * SECOND_MS);

  const sendTimes = harness.getRequests('upload').map(({sentAt}) => sentAt);
  expect(getIntervalsS(sendTimes)).toEqual([5, 10, 20, 30, 30, 30]);
});

test.each(['fail', 'drop_response'])(
  'fault %s keeps the points queued',
  async fault => {
    const harness = await createTrackingHarness();
    harness.server.selectFault = () => fault;

    await harness.advanceTime(MINUTE_MS);

    expect(harness.state).toMatchObject({queued: 4, uploadFailing: true});
  },
);

test('a point recorded during a slow request is not removed by its response', async () => {
  const harness = await createTrackingHarness();
  harness.server.selectFault = () => {
    harness.server.selectFault = () => 'fail';
    harness.clock.advance(15 * SECOND_MS);
    harness.phone.fix({lat: 46, lon: 7});
  };

  await harness.advanceTime(TICK_MS);

  expect(getServerSeqs(harness)).toEqual([1]);
  expect(harness.state.queued).toBe(1);
});

test('a point that the server rejects does not block the queue', async () => {
  const harness = await createTrackingHarness();
  await harness.queuePointsOffline(10);
  harness.server.selectFault = (_method, {items}) => {
    items[4].lat = 91;
  };

  await restoreNetwork(harness);

  expect(harness.serverPoints).toHaveLength(9);
  expect(harness.state.queued).toBe(0);
});

describe('when the queue overflows by 3 points', () => {
  let harness;
  let stateWhileFull;
  beforeAll(async () => {
    harness = await createTrackingHarness({event: {pingIntervalS: 5}});
    await harness.queuePointsOffline(MAX_QUEUED_POINTS + 3);
    await harness.restartApp();
    stateWhileFull = {...harness.state, titles: harness.notificationTitles};
    await restoreNetwork(harness);
  });

  test('the newest 5,000 are delivered', () => {
    expect(getServerSeqs(harness)).toEqual(buildRange(4, 5000));
  });

  test('the participant is notified', () => {
    expect(stateWhileFull).toMatchObject({
      dropped: 3,
      titles: ['Your oldest positions are being dropped'],
    });
  });
});

describe.each([
  [401, 'unauthorised'],
  [403, 'forbidden'],
])('after a %i from the server', (status, error) => {
  let harness;
  beforeEach(async () => {
    harness = await createTrackingHarness();
    harness.server.selectFault = () =>
      Promise.reject(createAxiosError(status, {error, message: 'Refused'}));
    await harness.advanceTime(2 * MINUTE_MS);
  });

  test('no further request is sent', () => {
    expect(harness.requests).toHaveLength(1);
  });

  test('recording continues into the queue', () => {
    expect(harness.state.queued).toBe(8);
  });

  test('the participant is notified', () => {
    expect(harness.notificationTitles).toEqual([
      'The committee cannot see you',
    ]);
  });
});

test('a 403 from a proxy is retried', async () => {
  const harness = await createTrackingHarness();
  harness.server.selectFault = () =>
    Promise.reject(createAxiosError(403, '<html>Forbidden</html>'));

  await harness.advanceTime(2 * TICK_MS);

  expect(harness.getRequests('upload')).toHaveLength(2);
});

test('a rejoin after a device reset delivers the queued and the new points', async () => {
  const harness = await createTrackingHarness();
  await harness.advanceTime(MINUTE_MS);
  harness.race.resetDevice(harness.serverRecord);
  await harness.advanceTime(MINUTE_MS);

  await harness.runAction(tracker => tracker.join(harness.serverRecord.code));
  await harness.advanceTime(MINUTE_MS);

  const timestamps = harness.serverPoints.map(({at}) => at);
  expect(getIntervalsS(timestamps)).toEqual(Array(11).fill(15));
  expect(harness.serverRecord.participant.state).toBe('tracking');
});

test('points are uploaded while storage writes fail', async () => {
  const harness = await createTrackingHarness();
  harness.setPhoneState({storageFault: 'writes'});

  await harness.advanceTime(MINUTE_MS);

  expect(harness.serverPoints).toHaveLength(4);
  expect(harness.state.storageFailing).toBe(true);
});

test.each(['writes', null])(
  'seqs sent during a write failure are not reused after a restart with the clock set back and storageFault %s',
  async storageFault => {
    const harness = await createTrackingHarness();
    harness.setPhoneState({storageFault: 'writes'});
    await harness.advanceTime(MINUTE_MS);
    harness.phone.kill();
    harness.setPhoneState({storageFault, clockErrorMs: -10 * MINUTE_MS});

    await harness.restartApp();
    await harness.advanceTime(MINUTE_MS);

    expect(harness.serverPoints).toHaveLength(8);
  },
);
