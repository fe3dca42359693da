import type {Server, Socket} from 'node:net';
import {setImmediate} from 'node:timers/promises';
import type {FastifyInstance} from 'fastify';

/** Bounds the delay of other work while connections keep arriving. */
const MAX_ACCEPT_BURST_MS = 250;
/** A smaller burst follows any short stall. Delaying responses then makes a proxy open more. */
export const MIN_ACCEPT_BURST_SIZE = 600;
const IDLE_CHECK_INTERVAL_MS = 50;

/**
 * Node accepts one connection per event loop iteration. On a busy loop, an SOS on a new
 * connection would stay in the kernel's accept queue behind thousands of others.
 * Bulk work awaits the returned function, which keeps iterations short until that queue
 * is empty.
 */
export const createAcceptQueueWaiter = (
  server: Server,
): (() => Promise<void>) => {
  /** Connections accepted since the queue was last empty. */
  let acceptedCount = 0;
  let currentBurst: Promise<void> | undefined;

  const waitForBurstEnd = async (): Promise<void> => {
    const deadline = performance.now() + MAX_ACCEPT_BURST_MS;
    let previousCount: number;
    // Ends the current iteration. Each later call spans one poll phase.
    await setImmediate();
    do {
      previousCount = acceptedCount;
      await setImmediate();
    } while (acceptedCount > previousCount && performance.now() < deadline);
    if (acceptedCount === previousCount) {
      acceptedCount = 0;
    }
    currentBurst = undefined;
  };

  server.on('connection', () => {
    acceptedCount++;
    currentBurst ??= waitForBurstEnd();
  });
  return async () => {
    if (acceptedCount >= MIN_ACCEPT_BURST_SIZE) {
      await currentBurst;
    }
  };
};

/**
 * `app.close()` closes only the connections that are idle at that moment. It would wait
 * for those that become idle later, and for those that never sent a request.
 */
export const closeIdleConnectionsOnShutdown = (app: FastifyInstance): void => {
  const sockets = new Set<Socket>();
  app.server.on('connection', socket => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  const closeIdleConnections = (): void => {
    app.server.closeIdleConnections();
    for (const socket of sockets) {
      if (socket.bytesRead === 0) {
        socket.destroy();
      }
    }
  };

  let timer: NodeJS.Timeout | undefined;
  app.addHook('preClose', async () => {
    timer = setInterval(closeIdleConnections, IDLE_CHECK_INTERVAL_MS);
  });
  app.addHook('onClose', async () => clearInterval(timer));
};
