import {once} from 'node:events';
import {connect} from 'node:net';
import {setTimeout as delay} from 'node:timers/promises';
import {runWithDeployment} from '../../bench/support/deployment';
import {MAIL_POLL_INTERVAL_MS} from '../../server/mail/delivery';
import {queueUrgentMail} from '../../server/mail/outbox';
import {runWithRunnersLocked, waitForBlockedQuery} from '../support/rowLocks';
import {ok} from '../support/testClient';
import {startTestServer} from '../support/testServer';
import {waitUntil} from '../support/waitUntil';
import {seedEvent, startServer, uploadPoint} from './releaseFixture';

const openSocket = async (url: string) => {
  const {hostname, port} = new URL(url);
  const socket = connect(Number(port), hostname);
  await once(socket, 'connect');
  return socket;
};

const waitForListenerToClose = (url: string) =>
  waitUntil(() =>
    expect(
      openSocket(url).then(socket => socket.destroy()),
    ).rejects.toMatchObject({code: 'ECONNREFUSED'}),
  );

test.each(['url', 'uploadUrl'])(
  'SIGTERM completes an in-flight upload to %s before the process exits',
  urlName =>
    runWithDeployment(async deployment => {
      const server = await startServer(deployment, {UPLOAD_PORT: '0'});
      const url = server[urlName];
      const {phones} = await seedEvent(deployment, server, 1);
      const pending = await runWithRunnersLocked(
        deployment.db,
        phones,
        async () => {
          const upload = uploadPoint({url}, phones[0], 1);
          await waitForBlockedQuery(deployment.db);
          const exitCode = server.stop('SIGTERM');
          await waitForListenerToClose(url);
          return {upload, exitCode};
        },
      );
      expect((await pending.upload).status).toBe(200);
      expect(await pending.exitCode).toBe(0);
    }),
);

// The drain timeout could interrupt such a mail, whose claim would then delay it by a minute.
test('a draining process leaves newly queued mail to other processes', () =>
  runWithDeployment(async deployment => {
    const {db} = deployment;
    const server = await startServer(deployment);
    const {phones} = await seedEvent(deployment, server, 1);
    const pending = await runWithRunnersLocked(db, phones, async () => {
      const upload = uploadPoint(server, phones[0], 1);
      await waitForBlockedQuery(db);
      const exitCode = server.stop('SIGTERM');
      await waitForListenerToClose(server.url);
      const mail = {to: 'operator@example.org', subject: 'SOS', text: 'SOS'};
      await queueUrgentMail(db, Date.now(), [mail]);
      await delay(3 * MAIL_POLL_INTERVAL_MS);
      return [upload, exitCode];
    });
    await Promise.all(pending);
    expect(
      await db.selectFrom('mailOutbox').select('attempts').execute(),
    ).toEqual([{attempts: 0}]);
  }));

test('shutdown closes a connection that never sent a request', async () => {
  const server = await startTestServer();
  const socket = await openSocket(server.url);
  // Connections are accepted in order, so this response means that `socket` was accepted.
  await ok(server.client().get('/health'));
  await server.close();
  await waitUntil(() => expect(socket.closed).toBe(true));
});
