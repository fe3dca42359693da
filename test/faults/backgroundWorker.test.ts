import {sql} from 'kysely';
import {createDeployment} from '../../bench/support/deployment';
import type {Deployment} from '../../bench/support/deployment';
import {scheduleStaleness} from '../../bench/support/seedState';
import type {ServerProcess} from '../../bench/support/serverProcess';
import {createTestClient, ok} from '../support/testClient';
import type {TestClient} from '../support/testClient';
import {waitUntil} from '../support/waitUntil';
import {seedEvent, startServer, uploadPoint} from './releaseFixture';
import type {SeededEvent} from './releaseFixture';

// The other suites run the background service on the test's own thread.

let deployment: Deployment;
let server: ServerProcess;
let event: SeededEvent;
let eventPath: string;
let organiser: TestClient;

beforeAll(async () => {
  deployment = await createDeployment();
  server = await startServer(deployment);
  event = await seedEvent(deployment, server, 2);
  eventPath = `/events/${event.eventId}`;
  organiser = createTestClient(server.url, event.token);
});

afterAll(() => deployment.close());

test('reads a JSON list', async () => {
  const {items} = await ok(organiser.get(`${eventPath}/roster`));
  expect(items.map(([, , name]) => name)).toEqual(['Bo Berg', 'Chloé Costa']);
});

test('reads a CSV export', async () => {
  expect(await ok(organiser.get(`${eventPath}/roll-call.csv`))).toContain(
    '\r\n2,Chloé Costa,',
  );
});

test('mails a code through SMTP', async () => {
  const email = 'runner@example.org';
  await ok(organiser.patch(`/participants/${event.phones[0].id}`, {email}));
  await ok(organiser.post(`${eventPath}/codes/send`));
  await waitUntil(async () =>
    expect(await ok(organiser.get(`${eventPath}/codes/send`))).toMatchObject({
      sent: 1,
    }),
  );
});

test('raises a stale alert', async () => {
  const [phone] = event.phones;
  await ok(uploadPoint(server, phone, 1));
  await scheduleStaleness(deployment.db, [phone], Date.now());
  await waitUntil(async () => {
    const {items} = await ok(organiser.get(`/alerts?eventId=${event.eventId}`));
    expect(items).toMatchObject([{type: 'stale'}]);
  });
});

describe('a query that fails in the worker', () => {
  let status: number;
  beforeAll(async () => {
    await sql`drop table readiness`.execute(deployment.db);
    ({status} = await organiser.get(`${eventPath}/readiness`));
  });

  test('returns 500', () => {
    expect(status).toBe(500);
  });

  test('is logged with its cause', () =>
    waitUntil(() =>
      expect(server.errorLogLines.join()).toContain('does not exist'),
    ));

  test('does not stop the worker', async () => {
    expect((await organiser.get(`${eventPath}/roster`)).status).toBe(200);
  });
});
