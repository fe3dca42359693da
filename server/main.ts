import {join} from 'node:path';
import {SECOND_MS, systemClock} from '../core/clock';
import {createServer} from './createServer';
import {createUploadListener} from './http/uploadListener';
import {readSettings} from './settings';
import {explainListenFailure, StartError} from './startError';
import {createThreadedServiceFactory} from './workers/serviceFactory';

/** Under the 10 s after which container runtimes kill a process. */
const DRAIN_MS = 8 * SECOND_MS;
/** Room for a field that connects all at once, after a restart or a dead zone. */
const BACKLOG = 8192;

const serve = async (): Promise<void> => {
  const settings = readSettings(process.env);
  const server = await createServer({
    settings,
    clock: systemClock,
    consoleDir: join(import.meta.dirname, '../web'),
    serviceFactory: createThreadedServiceFactory(import.meta.dirname),
  });

  const drain = async (): Promise<void> => {
    server.log.info('Finishing the requests under way');
    // What is still open by then was never acknowledged, so its sender retries.
    setTimeout(() => process.exit(), DRAIN_MS).unref();
    await server.close();
  };
  process.on('SIGTERM', drain).on('SIGINT', drain);

  const {host, port, uploadPort} = settings;
  const listenForUploads = createUploadListener(server);
  await server.listen({host, port, backlog: BACKLOG}).catch(error => {
    throw explainListenFailure(error, settings);
  });
  if (uploadPort !== null) {
    const options = {host, port: uploadPort, backlog: BACKLOG};
    const boundPort = await listenForUploads(options).catch(error => {
      throw explainListenFailure(error, options, 'UPLOAD_PORT');
    });
    server.log.info(`Also listening on upload port ${boundPort}`);
  }
};

serve().catch(error => {
  console.error(error instanceof StartError ? error.message : error);
  process.exit(1);
});
