import {once} from 'node:events';
import {createServer as createHttpServer} from 'node:http';
import type {RequestListener, Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import {createServer} from '../server/createServer';
import {readSettings} from '../server/settings';
import {explainListenFailure, StartError} from '../server/startError';
import {refusalOf} from '../src/api/client';
import {ensureDatabase} from './database';
import {createLaggingClock, startDemoRace} from './demo/demoRace';
import {createInlineServiceFactory} from './inlineServiceFactory';
import {RACE_DIRECTOR, TEST_LOGINS} from './logins';
import {createMailbox} from './mailbox';
import {DEFAULT_PORT, readCourse, readPort} from './options';
import {createPages, isPageRequest} from './pages';
import type {Pages} from './pages';

const HOST = '127.0.0.1';

const listen = async (server: Server, port: number): Promise<number> => {
  await once(server.listen(port, HOST), 'listening').catch(error => {
    throw explainListenFailure(error, {host: HOST, port});
  });
  return (server.address() as AddressInfo).port;
};

const askToWait: RequestListener = (_request, response) =>
  response
    .writeHead(503, {refresh: '1', 'retry-after': '1'})
    .end('Sweepline is starting.');

const welcome = (url: string): string => `
  Sweepline is running at ${url}

  Test logins: ${Object.values(TEST_LOGINS).join(' and ')}
  Their sign-in codes arrive in the mailbox on that page. Ctrl-C stops it.
`;

const main = async (): Promise<void> => {
  const course = await readCourse();
  let api = askToWait;
  let pages: Pages | undefined;
  const server = createHttpServer({keepAliveTimeout: 0}, (request, response) =>
    (isPageRequest(request) ? (pages?.serve ?? askToWait) : api)(
      request,
      response,
    ),
  );

  // The port comes first and names the database, so a second copy never touches the first one's.
  const port = await listen(server, readPort());
  const url = `http://${HOST}:${port}`;
  const settings = readSettings({
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: await ensureDatabase(
      port === DEFAULT_PORT ? 'sweepline_dev' : `sweepline_dev_${port}`,
    ),
    PUBLIC_URL: url,
    ORGANISER_EMAILS: `${TEST_LOGINS.organiser},${RACE_DIRECTOR}`,
    SMTP_URL: 'smtp://unused.invalid',
    MAIL_FROM: RACE_DIRECTOR,
  });

  console.log('Starting the demo race…');
  const clock = createLaggingClock();
  const mailbox = createMailbox(clock);
  const app = await createServer({
    settings,
    clock,
    serviceFactory: createInlineServiceFactory(mailbox),
  });
  await app.ready();
  api = app.routing;
  const demo = await startDemoRace(url, course, clock, mailbox);
  pages = await createPages(server, mailbox, demo);
  console.log(welcome(url));

  await new Promise(stop => process.on('SIGINT', stop).on('SIGTERM', stop));
  await demo.stop();
  server.close().closeAllConnections();
  await Promise.all([pages.close(), app.close()]);
};

main().then(
  () => process.exit(),
  error => {
    const refusal = error instanceof StartError ? error : refusalOf(error);
    console.error(refusal?.message ?? error.stack);
    process.exit(1);
  },
);
