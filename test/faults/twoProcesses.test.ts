import {readdirSync} from 'node:fs';
import {sql} from 'kysely';
import {createDeployment} from '../../bench/support/deployment';
import type {Deployment} from '../../bench/support/deployment';
import {openLiveStream} from '../../bench/support/liveStream';
import type {ServerProcess} from '../../bench/support/serverProcess';
import type {SimulatedPhone} from '../../bench/support/simulatedPhone';
import {StreamRecorder} from '../support/streamRecorder';
import {createTestClient, ok} from '../support/testClient';
import type {TestClient} from '../support/testClient';
import {waitUntil} from '../support/waitUntil';
import {
  countStoredPoints,
  seedEvent,
  startServer,
  uploadPoint,
} from './releaseFixture';
import type {SeededEvent} from './releaseFixture';

let deployment: Deployment;
let servers: ServerProcess[];
let event: SeededEvent;
let phone: SimulatedPhone;
/** Connected to `servers[0]`. */
let organiser: TestClient;

beforeAll(async () => {
  deployment = await createDeployment();
  servers = await Promise.all([
    startServer(deployment),
    startServer(deployment),
  ]);
});

afterAll(() => deployment.close());

beforeEach(async () => {
  event = await seedEvent(deployment, servers[0], 1);
  [phone] = event.phones;
  organiser = createTestClient(servers[0].url, event.token);
});

const openStream = async (
  {url}: ServerProcess,
  {token = event.token, lastEventId = ''} = {},
) => {
  const recorder = new StreamRecorder();
  const response = await openLiveStream(
    {url, token, eventId: event.eventId},
    recorder.handleEvent,
    lastEventId,
  );
  await waitUntil(() => expect(recorder.getEvents('ping')).not.toEqual([]));
  return {recorder, response};
};

/** Sends the same point to both processes concurrently. Resolves to the two statuses. */
const uploadToBoth = async (seq: number) => {
  const responses = await Promise.all(
    servers.map(server => uploadPoint(server, phone, seq)),
  );
  return responses.map(({status}) => status);
};

test('processes that start together apply each migration once', async () => {
  const {rows} = await sql<{
    name: string;
  }>`select name from kysely_migration order by name`.execute(deployment.db);
  expect(rows.map(({name}) => `${name}.ts`)).toEqual(
    readdirSync('server/db/migrations'),
  );
});

test('a point sent to both processes is stored once', async () => {
  expect(await uploadToBoth(1)).toEqual([200, 200]);
  expect(await countStoredPoints(deployment.db, [phone])).toBe(1);
});

test('an SOS sent to both processes is raised once', async () => {
  const [first, second] = await Promise.all(
    servers.map(({url}) =>
      ok(
        createTestClient(url, phone.token).post('/alerts', {clientId: 'first'}),
      ),
    ),
  );
  expect(first.version).toBe(1);
  expect(second).toEqual(first);
});

test('an upload to one process reaches a console on the other', async () => {
  const {recorder} = await openStream(servers[1]);
  await ok(uploadPoint(servers[0], phone, 1));
  await waitUntil(() =>
    expect(recorder.runnersById.get(String(phone.id))?.state).toBe('tracking'),
  );
});

test('an SOS to one process reaches a console on the other', async () => {
  const {recorder} = await openStream(servers[1]);
  const sos = await ok(
    createTestClient(servers[0].url, phone.token).post('/alerts', {}),
  );
  await waitUntil(() => expect(recorder.alertsById.get(sos.id)).toEqual(sos));
});

test('a console resumes on the other process without a snapshot', async () => {
  const original = await openStream(servers[0]);
  original.response.destroy();
  await ok(uploadPoint(servers[0], phone, 1));
  const {recorder} = await openStream(servers[1], {
    lastEventId: original.recorder.getLastEventId(),
  });
  expect(recorder.events.map(message => message.event)).toEqual([
    'markers',
    'ping',
  ]);
});

test('a device reset revokes the token on both processes', async () => {
  await uploadToBoth(1);
  await ok(organiser.post(`/participants/${phone.id}/reset-device`));
  expect(await uploadToBoth(2)).toEqual([401, 401]);
});

test('closing the event stops uploads on both processes', async () => {
  await uploadToBoth(1);
  await ok(organiser.patch(`/events/${event.eventId}`, {status: 'closed'}));
  expect(await uploadToBoth(2)).toEqual([403, 403]);
});

test('removing a staff member ends their streams on both processes', async () => {
  const email = 'operator@example.org';
  const staffPath = `/events/${event.eventId}/staff`;
  const {userId} = await ok(
    organiser.post(staffPath, {email, role: 'operator'}),
  );
  const token = await deployment.signIn(servers[1], email);
  const streams = await Promise.all(
    servers.map(server => openStream(server, {token})),
  );
  await ok(organiser.delete(`${staffPath}/${userId}`));
  await waitUntil(() =>
    expect(streams.map(({response}) => response.closed)).toEqual([true, true]),
  );
});
