import {Server} from 'node:net';
import {setImmediate} from 'node:timers/promises';
import {
  createAcceptQueueWaiter,
  MIN_ACCEPT_BURST_SIZE,
} from '../../server/http/connections';

let server: Server;
let waitForAcceptQueue: () => Promise<void>;

beforeEach(() => {
  server = new Server();
  waitForAcceptQueue = createAcceptQueueWaiter(server);
});

const acceptConnections = (count: number) => {
  for (let index = 0; index < count; index++) {
    server.emit('connection');
  }
};

const isWorkDelayed = () =>
  Promise.race([waitForAcceptQueue().then(() => false), setImmediate(true)]);

test('a small burst of connections does not delay work', async () => {
  acceptConnections(MIN_ACCEPT_BURST_SIZE - 1);
  expect(await isWorkDelayed()).toBe(false);
});

test('a large burst of connections delays work', async () => {
  acceptConnections(MIN_ACCEPT_BURST_SIZE);
  expect(await isWorkDelayed()).toBe(true);
});

test('a connection after the end of a large burst does not delay work', async () => {
  acceptConnections(MIN_ACCEPT_BURST_SIZE);
  await waitForAcceptQueue();
  acceptConnections(1);
  expect(await isWorkDelayed()).toBe(false);
});
