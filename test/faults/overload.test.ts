import type {IncomingMessage} from 'node:http';
import {connect} from 'node:net';
import {sql} from 'kysely';
import {createDeployment} from '../../bench/support/deployment';
import type {Deployment} from '../../bench/support/deployment';
import {formatPostRequest} from '../../bench/support/httpPool';
import {openLiveStream} from '../../bench/support/liveStream';
import type {StreamAddress} from '../../bench/support/liveStream';
import type {ServerProcess} from '../../bench/support/serverProcess';
import {RAISE_AGAIN} from '../../server/alerts/raiseAgain';
import {
  MAX_IN_FLIGHT_UPLOADS,
  MAX_WAITING_UPLOADS,
} from '../../server/tracking/groupCommit';
import {runWithRunnersLocked, waitForBlockedQuery} from '../support/rowLocks';
import {StreamRecorder} from '../support/streamRecorder';
import {createTestClient, ok} from '../support/testClient';
import type {Answer} from '../support/testClient';
import {waitUntil} from '../support/waitUntil';
import {
  countStoredPoints,
  seedEvent,
  startServer,
  uploadPoint,
} from './releaseFixture';
import type {SeededEvent} from './releaseFixture';

let deployment: Deployment;
let server: ServerProcess;

beforeAll(async () => {
  deployment = await createDeployment();
  server = await startServer(deployment);
});

afterAll(() => deployment.close());

describe('a full upload queue', () => {
  let event: SeededEvent;
  let uploadResponse: Answer;
  let sosResponse: Answer;

  /** Pipelines the requests on one socket, to stay within any open-file limit. */
  const fillUploadQueue = () => {
    const {phones} = event;
    const {hostname, port} = new URL(server.url);
    const socket = connect(Number(port), hostname).resume();
    const requestCount = MAX_WAITING_UPLOADS + MAX_IN_FLIGHT_UPLOADS;
    for (let index = 0; index < requestCount; index++) {
      const phone = phones[index % phones.length];
      socket.write(
        formatPostRequest(hostname, '/points', phone.token, '{"items":[]}'),
      );
    }
    return socket;
  };

  beforeAll(async () => {
    event = await seedEvent(deployment, server, 10);
    const [phone] = event.phones;
    const client = createTestClient(server.url, phone.token);
    const socket = await runWithRunnersLocked(
      deployment.db,
      event.phones,
      async () => {
        const queueSocket = fillUploadQueue();
        // Uploads get no response until the queue is full, so the first response is the rejection.
        const responses: Answer[] = [];
        uploadResponse = await waitUntil(() => {
          void client
            .post('/points', {items: []})
            .then(response => responses.push(response));
          expect(responses).not.toEqual([]);
          return responses[0];
        });
        sosResponse = await client.post('/alerts', {});
        return queueSocket;
      },
    );
    socket.destroy();
  });

  test('rejects an upload with 503 and Retry-After', () => {
    expect(uploadResponse.status).toBe(503);
    expect(uploadResponse.headers.get('retry-after')).toBe('5');
  });

  test('does not block an SOS', () => {
    expect(sosResponse.status).toBe(200);
  });

  test('accepts uploads again after it drains', () =>
    waitUntil(async () =>
      expect((await uploadPoint(server, event.phones[0], 1)).status).toBe(200),
    ));
});

describe('an upload that the database rejects', () => {
  const REJECTED_SEQ = 4242;
  let event: SeededEvent;
  let statuses: number[];

  beforeAll(async () => {
    event = await seedEvent(deployment, server, 21);
    await sql`alter table points add check (seq <> ${sql.lit(REJECTED_SEQ)})`.execute(
      deployment.db,
    );
    const [blockedPhone, rejectedPhone, ...otherPhones] = event.phones;
    // Uploads that queue behind the blocked one share the next transaction.
    const {uploads} = await runWithRunnersLocked(
      deployment.db,
      [blockedPhone],
      async () => {
        const blockedUpload = uploadPoint(server, blockedPhone, 1);
        await waitForBlockedQuery(deployment.db);
        const rejectedUpload = uploadPoint(server, rejectedPhone, REJECTED_SEQ);
        const otherUploads = otherPhones.map(phone =>
          uploadPoint(server, phone, 1),
        );
        await ok(createTestClient(server.url).get('/health'));
        return {uploads: [rejectedUpload, blockedUpload, ...otherUploads]};
      },
    );
    statuses = (await Promise.all(uploads)).map(({status}) => status);
  });

  test('is the only one of its group to fail', () => {
    expect(statuses).toEqual([500, ...Array(20).fill(200)]);
  });

  test('does not roll back the other uploads', async () => {
    expect(await countStoredPoints(deployment.db, event.phones)).toBe(20);
  });

  test('is logged without its row values', async () => {
    await waitUntil(() =>
      expect(server.errorLogLines.join()).toContain('check constraint'),
    );
    expect(server.errorLogLines.join()).not.toMatch(/\d\.\d{5}/);
  });
});

describe('a console that stops reading', () => {
  const ALERT_COUNT = 4000;
  /** Each round sends about 2 MB. The total exceeds the server's limit plus the socket buffers. */
  const ROUND_COUNT = 10;
  const stalledRecorder = new StreamRecorder();
  const activeRecorder = new StreamRecorder();
  let address: StreamAddress;
  let stalledResponse: IncomingMessage;

  const waitForAlertVersion = (
    recorder: StreamRecorder,
    expectedVersion: number,
  ) =>
    waitUntil(() => {
      const alerts = [...recorder.alertsById.values()];
      expect(
        alerts.filter(({version}) => version === expectedVersion).length,
      ).toBe(ALERT_COUNT);
    });

  beforeAll(async () => {
    const {eventId, token} = await seedEvent(deployment, server, ALERT_COUNT);
    address = {url: server.url, token, eventId};
    stalledResponse = await openLiveStream(
      address,
      stalledRecorder.handleEvent,
    );
    const activeResponse = await openLiveStream(
      address,
      activeRecorder.handleEvent,
    );
    for (const recorder of [stalledRecorder, activeRecorder]) {
      await waitUntil(() => expect(recorder.getLastEventId()).toBeDefined());
    }
    stalledResponse.pause();

    for (let version = 1; version <= ROUND_COUNT; version++) {
      await sql`
        insert into alerts (event_id, participant_id, type, created_at, raised_at)
        select event_id, participant_id, 'stale', now(), now()
        from runners where event_id = ${eventId}
        ${RAISE_AGAIN}
      `.execute(deployment.db);
      await waitForAlertVersion(activeRecorder, version);
    }
    activeResponse.destroy();
    stalledResponse.resume();
  });

  test('does not stop another console from receiving every event', () => {
    expect(activeRecorder.getEvents('alert').length).toBe(
      ROUND_COUNT * ALERT_COUNT,
    );
  });

  test('is disconnected', () =>
    waitUntil(() => expect(stalledResponse.closed).toBe(true)));

  test('catches up when it resumes with Last-Event-ID', async () => {
    const response = await openLiveStream(
      address,
      stalledRecorder.handleEvent,
      stalledRecorder.getLastEventId(),
    );
    await waitForAlertVersion(stalledRecorder, ROUND_COUNT);
    response.destroy();
    expect(stalledRecorder.getEvents('snapshot')).toHaveLength(1);
  });
});
