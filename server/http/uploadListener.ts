import {once} from 'node:events';
import {createServer} from 'node:net';
import type {AddressInfo, ListenOptions} from 'node:net';
import type {FastifyInstance} from 'fastify';

/**
 * Returns a function that serves `app` on a second port, and resolves to that port. Each
 * port has its own accept queue, so an SOS on one never waits behind the thousands of
 * connections that a dead zone opens on the other. Call this before `app.listen`.
 */
export const createUploadListener = (
  app: FastifyInstance,
): ((options: ListenOptions) => Promise<number>) => {
  // These socket options are the ones that `http.Server` sets.
  const listener = createServer({allowHalfOpen: true, noDelay: true}, socket =>
    app.server.emit('connection', socket),
  );
  const closed = new Promise(resolve => listener.once('close', resolve));
  app.addHook('preClose', async () => {
    listener.close();
  });
  // `onClose` hooks run in reverse order, so the pools outlast this port's requests.
  app.addHook('onClose', () => closed);

  return async options => {
    await once(listener.listen(options), 'listening');
    return (listener.address() as AddressInfo).port;
  };
};
