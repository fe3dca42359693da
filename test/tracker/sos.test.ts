import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../core/clock';
import {
  createJoinedHarness,
  createTrackingHarness,
  getIntervalsS,
  TICK_MS,
} from './trackerHarness';

jest.useFakeTimers();

const RETRY_INTERVAL_MS = 10 * SECOND_MS;

const raiseSos = harness => harness.runAction(tracker => tracker.raiseSos());

const raiseSosOffline = async harness => {
  harness.setPhoneState({airplaneMode: true});
  await raiseSos(harness);
};

const restoreNetwork = async harness => {
  harness.setPhoneState({airplaneMode: false});
  await harness.advanceTime(RETRY_INTERVAL_MS);
};

const getSosState = harness => harness.state.session.sos.state;

test('an SOS is sent immediately, with the last fix and its time', async () => {
  const harness = await createTrackingHarness();
  await harness.advanceTime(TICK_MS);

  await raiseSos(harness);

  expect(harness.serverRecord.sos).toMatchObject({
    lat: expect.closeTo(harness.position.lat, 5),
    positionAt: harness.clock.iso(),
  });
  expect(getSosState(harness)).toBe('open');
});

test('an SOS before START is sent without a position', async () => {
  const harness = await createJoinedHarness();

  await raiseSos(harness);

  const [{body}] = harness.getRequests('raiseSos');
  expect(body).toEqual({clientId: expect.any(String)});
});

test('an unsent SOS is retried every 10 s', async () => {
  const harness = await createJoinedHarness();
  await raiseSosOffline(harness);

  await harness.advanceTime(MINUTE_MS);

  const sendTimes = harness.getRequests('raiseSos').map(({sentAt}) => sentAt);
  expect(getIntervalsS(sendTimes)).toEqual(Array(6).fill(10));
  expect(getSosState(harness)).toBe('unsent');
});

test('an unsent SOS survives a restart', async () => {
  const harness = await createJoinedHarness();
  await raiseSosOffline(harness);

  await harness.restartApp();
  await restoreNetwork(harness);

  expect(harness.serverRecord.sosClientIds).toHaveLength(1);
});

test('retries after dropped responses raise one alert', async () => {
  const harness = await createJoinedHarness();
  harness.server.selectFault = () => 'drop_response';

  await raiseSos(harness);
  await harness.advanceTime(2 * RETRY_INTERVAL_MS);

  expect(harness.getRequests('raiseSos')).toHaveLength(3);
  expect(harness.serverRecord.sosClientIds).toHaveLength(1);
});

test('a retry carries the newest position', async () => {
  const harness = await createTrackingHarness();
  await raiseSosOffline(harness);
  await harness.advanceTime(5 * MINUTE_MS);

  await restoreNetwork(harness);

  expect(harness.serverRecord.sos.positionAt).toBe(harness.clock.iso());
});

test('an SOS does not wait for an upload in flight', async () => {
  const harness = await createTrackingHarness();
  let releaseUpload;
  const uploadDelay = new Promise(resolve => {
    releaseUpload = resolve;
  });
  harness.server.selectFault = method =>
    method === 'upload' ? uploadDelay : releaseUpload();
  harness.phone.fix(harness.position);
  harness.phone.tick();

  await raiseSos(harness);

  const [firstMethod, secondMethod] = harness.requests.map(
    ({method}) => method,
  );
  expect([firstMethod, secondMethod]).toEqual(['upload', 'raiseSos']);
});

test('an SOS is sent while storage writes fail', async () => {
  const harness = await createTrackingHarness();
  harness.setPhoneState({storageFault: 'writes'});

  await raiseSos(harness);

  expect(getSosState(harness)).toBe('open');
});

test('an unsent SOS is still retried after the automatic stop', async () => {
  const harness = await createTrackingHarness();
  await raiseSosOffline(harness);
  harness.clock.advance(10 * HOUR_MS);
  await harness.advanceTime(2 * HOUR_MS);

  await restoreNetwork(harness);

  expect(getSosState(harness)).toBe('open');
});

test.each([
  ['acknowledged', 'The committee has seen your SOS'],
  ['resolved', 'The committee has closed your SOS'],
])(
  'state %s reaches a locked phone that is not tracking within a minute',
  async (state, expectedTitle) => {
    const harness = await createJoinedHarness();
    await raiseSos(harness);

    harness.serverRecord.sos.state = state;
    await harness.advanceTime(MINUTE_MS);

    expect(harness.notificationTitles).toEqual([expectedTitle]);
  },
);

test('a second SOS has a new clientId', async () => {
  const harness = await createTrackingHarness();
  await raiseSos(harness);

  await raiseSos(harness);

  expect(harness.serverRecord.sosClientIds).toHaveLength(2);
});

test.each([
  ['resolved', null],
  ['acknowledged', expect.anything()],
])(
  'dismissing an SOS in state %s removes it only if it is resolved',
  async (state, expectedSos) => {
    const harness = await createTrackingHarness();
    await raiseSos(harness);
    harness.serverRecord.sos.state = state;
    await harness.advanceTime(TICK_MS);

    await harness.runAction(tracker => tracker.dismissResolvedSos());

    expect(harness.state.session.sos).toEqual(expectedSos);
  },
);

describe('an SOS refused with 401', () => {
  let harness;
  beforeEach(async () => {
    harness = await createJoinedHarness();
    harness.race.resetDevice(harness.serverRecord);
    await raiseSos(harness);
  });

  test('is reported as not sent', () => {
    expect(harness.notificationTitles).toEqual(['Your SOS was not sent']);
  });

  test('is sent after a rejoin', async () => {
    await harness.joinEvent();

    expect(getSosState(harness)).toBe('open');
  });
});
