import {createThrowawayDatabase} from '../../dev/database';
import {createInlineServiceFactory} from '../../dev/inlineServiceFactory';
import {createServer} from '../../server/createServer';
import {openDatabase, openPool} from '../../server/db/database';
import type {Db} from '../../server/db/database';
import type {Mailer} from '../../server/mail/mailer';
import {readSettings} from '../../server/settings';
import {createMovableClock} from './movableClock';
import type {MovableClock} from './movableClock';
import {RecordingMailer} from './recordingMailer';
import {RecordingPush} from './recordingPush';
import {createTestClient} from './testClient';
import type {TestClient} from './testClient';

export const ORGANISER = 'organiser@example.org';
export const OTHER_ORGANISER = 'other.organiser@example.org';

export const TEST_ENVIRONMENT = {
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'race@example.org',
  ORGANISER_EMAILS: `${ORGANISER},${OTHER_ORGANISER}`,
  PUBLIC_URL: 'https://track.example.org',
  PORT: '0',
};

export type TestServer = {
  url: string;
  databaseUrl: string;
  /** A connection of the test's own. */
  db: Db;
  clock: MovableClock;
  mailer: RecordingMailer;
  push: RecordingPush;
  logLines: string[];
  client(token?: string, headers?: Record<string, string>): TestClient;
  close(): Promise<void>;
};

type Options = {
  /** Share another server's database, which is then left in place on closing. */
  databaseUrl?: string;
  clock?: MovableClock;
  /** Sends in place of the recording mailer. */
  mailer?: Mailer;
  environment?: Record<string, string>;
  consoleDir?: string;
};

/** The real server, on a free port and a database of its own. */
export const startTestServer = async (
  options: Options = {},
): Promise<TestServer> => {
  const database = options.databaseUrl
    ? {url: options.databaseUrl, drop: async () => {}}
    : await createThrowawayDatabase();
  const clock = options.clock ?? createMovableClock();
  const mailer = new RecordingMailer();
  const push = new RecordingPush();
  const logLines: string[] = [];
  const app = await createServer({
    settings: readSettings({
      ...TEST_ENVIRONMENT,
      DATABASE_URL: database.url,
      ...options.environment,
    }),
    clock,
    serviceFactory: createInlineServiceFactory(options.mailer ?? mailer),
    push,
    consoleDir: options.consoleDir,
    logStream: {
      write: line => {
        logLines.push(line);
        if (process.env.SHOW_SERVER_LOG) {
          process.stderr.write(line);
        }
      },
    },
  }).catch(async error => {
    await database.drop();
    throw error;
  });
  const url = await app.listen({host: '127.0.0.1', port: 0});
  const db = openDatabase(openPool(database.url, 2));
  return {
    url,
    databaseUrl: database.url,
    db,
    clock,
    mailer,
    push,
    logLines,
    client: (token, headers) => createTestClient(url, token, headers),
    close: async () => {
      await app.close();
      await db.destroy();
      await database.drop();
    },
  };
};
