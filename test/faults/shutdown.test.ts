import {once} from 'node:events';
import {connect} from 'node:net';
import {runWithDeployment} from '../../bench/support/deployment';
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

test('shutdown closes a connection that never sent a request', async () => {
  const server = await startTestServer();
  const socket = await openSocket(server.url);
  // Connections are accepted in order, so this response means that `socket` was accepted.
  await ok(server.client().get('/health'));
  await server.close();
  await waitUntil(() => expect(socket.closed).toBe(true));
});
