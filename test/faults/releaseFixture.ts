import {execFileSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, rmSync} from 'node:fs';
import {join, resolve} from 'node:path';
import {createApiClient} from '../../bench/support/apiClient';
import type {Deployment} from '../../bench/support/deployment';
import {seedRace} from '../../bench/support/seedRace';
import type {ServerProcess} from '../../bench/support/serverProcess';
import {createPhones} from '../../bench/support/simulatedPhone';
import type {SimulatedPhone} from '../../bench/support/simulatedPhone';
import type {Db} from '../../server/db/database';
import {createTestClient} from '../support/testClient';
import type {Answer} from '../support/testClient';

type StartServer = (
  deployment: Deployment,
  environment?: Record<string, string>,
) => Promise<ServerProcess>;

export type SeededEvent = {
  eventId: string;
  /** The organiser's session token. */
  token: string;
  phones: SimulatedPhone[];
};

/** Builds the release server before the calling file's tests. Returns the function that starts it. */
export const setUpReleaseBuild = (): StartServer => {
  let buildDirectory: string;
  beforeAll(() => {
    // Inside the project, so that the build can resolve its dependencies.
    const cacheDirectory = resolve('node_modules/.cache');
    mkdirSync(cacheDirectory, {recursive: true});
    buildDirectory = mkdtempSync(join(cacheDirectory, 'release-'));
    execFileSync('npx', [
      'vite',
      'build',
      '--config=server/vite.config.mts',
      `--outDir=${join(buildDirectory, 'server')}`,
    ]);
  });
  afterAll(() => rmSync(buildDirectory, {recursive: true}));
  return (deployment, environment) =>
    deployment.startServer({
      script: join(buildDirectory, 'server/main.mjs'),
      environment,
    });
};

export const seedEvent = async (
  deployment: Deployment,
  server: ServerProcess,
  participantCount: number,
): Promise<SeededEvent> => {
  const token = await deployment.signIn(server);
  const race = await seedRace(deployment.db, createApiClient(server, token), {
    participantCount,
    routePointCount: 1000,
  });
  return {eventId: race.eventId, token, phones: createPhones(race)};
};

/** Uploads one point without the phone's queue, so that the caller sees the whole response. */
export const uploadPoint = (
  {url}: ServerProcess,
  phone: SimulatedPhone,
  seq: number,
): Promise<Answer> =>
  createTestClient(url, phone.token).post('/points', {
    items: [
      {
        seq,
        ts: new Date().toISOString(),
        accuracyM: 5,
        ...phone.getPosition(Date.now()),
      },
    ],
  });

export const countStoredPoints = async (
  db: Db,
  phones: SimulatedPhone[],
): Promise<number> => {
  const {count} = await db
    .selectFrom('points')
    .select(eb => eb.fn.countAll<number>().as('count'))
    .where(
      'participantId',
      'in',
      phones.map(({id}) => id),
    )
    .executeTakeFirstOrThrow();
  return count;
};
