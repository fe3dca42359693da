import {setTimeout as delay} from 'node:timers/promises';
import {startDatabaseRelay} from '../../bench/support/databaseRelay';
import type {DatabaseRelay} from '../../bench/support/databaseRelay';
import {createDeployment} from '../../bench/support/deployment';
import type {Deployment} from '../../bench/support/deployment';
import {CONNECTION_CLOSED, createHttpPool} from '../../bench/support/httpPool';
import type {HttpPool} from '../../bench/support/httpPool';
import {subscribeToLiveStream} from '../../bench/support/liveStream';
import {startClosedLoop, uploadQueues} from '../../bench/support/load';
import type {ServerProcess} from '../../bench/support/serverProcess';
import {SimulatedPhone} from '../../bench/support/simulatedPhone';
import {StreamRecorder} from '../support/streamRecorder';
import {createTestClient, ok} from '../support/testClient';
import {waitUntil} from '../support/waitUntil';
import {countStoredPoints, seedEvent, startServer} from './releaseFixture';
import type {SeededEvent} from './releaseFixture';

const PHONE_COUNT = 100;
const OFF_ROUTE_PHONE_COUNT = 10;
const RETRY_DELAY_MS = 100;
/** About 110 km, so that no part of the route is near. */
const OFF_ROUTE_LATITUDE_OFFSET = 1;

let deployment: Deployment;
let relay: DatabaseRelay;
let server: ServerProcess;
/** The status of every phone request in the current scenario. */
let statuses: number[];

beforeAll(async () => {
  deployment = await createDeployment();
  relay = await startDatabaseRelay(deployment.databaseUrl);
  server = await startServer(deployment, {DATABASE_URL: relay.url});
});

afterAll(async () => {
  await deployment.close();
  relay.close();
});

const countResponses = (expectedStatus: number) =>
  statuses.filter(status => status === expectedStatus).length;

const waitForMoreResponses = (status: number, count: number) => {
  const expectedCount = countResponses(status) + count;
  return waitUntil(() =>
    expect(countResponses(status)).toBeGreaterThanOrEqual(expectedCount),
  );
};

const restartServer = async (signal: 'SIGKILL' | 'SIGTERM') => {
  await server.stop(signal);
  server = await startServer(deployment, {
    DATABASE_URL: relay.url,
    PORT: new URL(server.url).port,
  });
};

const FAULTS: Record<string, () => Promise<void>> = {
  SIGKILL: () => restartServer('SIGKILL'),
  SIGTERM: () => restartServer('SIGTERM'),
  'dropped database connections': async () => {
    for (let round = 0; round < 3; round++) {
      relay.dropConnections();
      await waitForMoreResponses(200, PHONE_COUNT);
    }
  },
  'a database that refuses connections': async () => {
    relay.refuseConnections();
    await waitForMoreResponses(503, 2 * PHONE_COUNT);
    relay.resumeForwarding();
  },
  'a database that stops responding': async () => {
    relay.discardTraffic();
    await waitForMoreResponses(503, 1);
    relay.resumeForwarding();
  },
};

const createOffRoutePhone = ({id, token, getPosition}: SimulatedPhone) =>
  new SimulatedPhone(id, token, timestamp => {
    const {lat, lon} = getPosition(timestamp);
    return {lat: lat + OFF_ROUTE_LATITUDE_OFFSET, lon};
  });

const recordStatus = async (status: number) => {
  statuses.push(status);
  if (status !== 200) {
    await delay(RETRY_DELAY_MS);
  }
};

/** Each phone uploads points and repeats one SOS. `stop` resolves to the phones whose SOS was acknowledged. */
const startPhoneTraffic = (pool: HttpPool, phones: SimulatedPhone[]) => {
  const sosPhoneIds = new Set<string>();
  const uploadLoad = startClosedLoop(phones, 32, async phone => {
    if (!phone.isUploading) {
      phone.recordPoint();
      await recordStatus(await phone.uploadQueue(pool));
    }
  });
  const sosLoad = startClosedLoop(phones, 1, async ({id, token}) => {
    const {status} = await pool.postJson(
      '/alerts',
      token,
      '{"clientId":"first"}',
    );
    if (status === 200) {
      sosPhoneIds.add(String(id));
    }
    await recordStatus(status);
  });
  return {
    stop: async () => {
      await Promise.all([uploadLoad.stop(), sosLoad.stop()]);
      return [...sosPhoneIds];
    },
  };
};

describe.each(Object.keys(FAULTS))('after %s under load', faultName => {
  const recorder = new StreamRecorder();
  let event: SeededEvent;
  let phones: SimulatedPhone[];
  let sosPhoneIds: string[];
  let unsubscribe: () => void;

  beforeAll(async () => {
    statuses = [];
    event = await seedEvent(deployment, server, PHONE_COUNT);
    phones = event.phones.map((phone, index) =>
      index < OFF_ROUTE_PHONE_COUNT ? createOffRoutePhone(phone) : phone,
    );
    unsubscribe = subscribeToLiveStream(
      {url: server.url, ...event},
      recorder.handleEvent,
    );
    await waitUntil(() => expect(recorder.runnersById.size).toBe(PHONE_COUNT));

    const pool = createHttpPool(server.url, 64);
    const traffic = startPhoneTraffic(pool, phones);
    // The fault coincides with the third point of each phone, which raises off-route alerts.
    await waitForMoreResponses(200, 2 * PHONE_COUNT);
    await FAULTS[faultName]();
    await waitForMoreResponses(200, 3 * PHONE_COUNT);
    sosPhoneIds = await traffic.stop();
    await waitUntil(() => uploadQueues(pool, phones));
    pool.close();
  });

  afterAll(() => unsubscribe());

  const getAlerts = async (type?: string) => {
    const {items} = await ok(
      createTestClient(server.url, event.token).get(
        `/alerts?eventId=${event.eventId}`,
      ),
    );
    return items.filter(alert => !type || alert.type === type);
  };

  test('every point is stored', async () => {
    const recordedCount = phones.reduce(
      (sum, phone) => sum + phone.recordedCount,
      0,
    );
    expect(await countStoredPoints(deployment.db, phones)).toBe(recordedCount);
  });

  test('every failure was one that a phone retries', () => {
    const expectedStatuses = [200, 503, CONNECTION_CLOSED];
    expect(
      statuses.filter(status => !expectedStatuses.includes(status)),
    ).toEqual([]);
  });

  test('every acknowledged SOS is stored', async () => {
    const storedIds = (await getAlerts('sos')).map(
      alert => alert.participantId,
    );
    expect(sosPhoneIds).not.toEqual([]);
    expect(storedIds).toEqual(expect.arrayContaining(sosPhoneIds));
  });

  test('retrying a stored SOS does not raise it again', async () => {
    const alertsBefore = await getAlerts('sos');
    for (const {participantId} of alertsBefore) {
      const {token} = phones.find(({id}) => String(id) === participantId)!;
      await ok(
        createTestClient(server.url, token).post('/alerts', {
          clientId: 'first',
        }),
      );
    }
    const getRaiseTimes = alerts =>
      alerts.map(({id, raisedAt}) => ({id, raisedAt}));
    expect(getRaiseTimes(await getAlerts('sos'))).toEqual(
      getRaiseTimes(alertsBefore),
    );
  });

  test('each off-route alert sounded once', async () => {
    const {items} = await ok(
      createTestClient(server.url, event.token).get(
        `/events/${event.eventId}/log?limit=500`,
      ),
    );
    const raisedIds = items
      .filter(({text}) => text === 'Off-route alert raised')
      .map(({participantId}) => Number(participantId));
    const expectedIds = phones
      .slice(0, OFF_ROUTE_PHONE_COUNT)
      .map(({id}) => id);
    expect(raisedIds.sort()).toEqual(expectedIds.sort());
  });

  test("the console shows each phone's last point", () =>
    waitUntil(() => {
      const batteryLevels = phones.map(
        ({id}) => recorder.runnersById.get(String(id))?.fix?.battery,
      );
      expect(batteryLevels).toEqual(phones.map(phone => phone.battery));
    }));

  test('the console shows every alert', () =>
    waitUntil(async () => {
      const alerts = await getAlerts();
      expect(alerts.map(({id}) => recorder.alertsById.get(id))).toEqual(alerts);
    }));
});
