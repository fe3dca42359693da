import type {IncomingMessage, RequestListener, Server} from 'node:http';
import {join} from 'node:path';
import type {Connect} from 'vite';
import type {DemoRace} from './demo/demoRace';
import type {Mailbox} from './mailbox';

export type Pages = {
  serve: RequestListener;
  close(): Promise<void>;
};

const BASE = '/dev/';
const ADDRESSES: [RegExp, string][] = [
  [/^\/(phone\/?)?(\?|$)/, `${BASE}index.html`],
  [/^\/console([/?]|$)/, `${BASE}console.html`],
];

const pageAt = ({url = '/'}: IncomingMessage): string | undefined =>
  url.startsWith(BASE)
    ? url
    : ADDRESSES.find(([address]) => address.test(url))?.[1];

/** Every other request is the API's. */
export const isPageRequest = (request: IncomingMessage): boolean =>
  pageAt(request) !== undefined;

const asJson =
  (read: () => Promise<unknown>): Connect.NextHandleFunction =>
  (_request, response, next) => {
    read().then(body => {
      response.setHeader('content-type', 'application/json');
      response.setHeader('cache-control', 'no-store');
      response.end(JSON.stringify(body));
    }, next);
  };

/** Serves dev/page/ through Vite, with hot reloading over `server`. */
export const createPages = async (
  server: Server,
  mailbox: Mailbox,
  demo: DemoRace,
): Promise<Pages> => {
  const {createServer} = await import('vite');
  const vite = await createServer({
    configFile: join(__dirname, '../web/vite.config.mts'),
    root: join(__dirname, 'page'),
    base: BASE,
    logLevel: 'warn',
    clearScreen: false,
    server: {
      middlewareMode: true,
      ws: {server},
      cors: false,
      warmup: {clientFiles: ['./*.html']},
    },
    plugins: [
      {
        name: 'stand-in-data',
        configureServer: ({middlewares}) => {
          middlewares.use(
            `${BASE}data/mail`,
            asJson(async () => mailbox.read()),
          );
          middlewares.use(`${BASE}data/demo`, asJson(demo.summary));
        },
      },
    ],
  });

  return {
    serve: (request, response) => {
      request.url = pageAt(request);
      vite.middlewares(request, response);
    },
    close: () => vite.close(),
  };
};
