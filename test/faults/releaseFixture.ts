import {join} from 'node:path';
import {createApiClient} from '../../bench/support/apiClient';
import type {Deployment} from '../../bench/support/deployment';
import {seedRace} from '../../bench/support/seedRace';
import type {ServerProcess} from '../../bench/support/serverProcess';
import {createPhones} from '../../bench/support/simulatedPhone';
import type {SimulatedPhone} from '../../bench/support/simulatedPhone';
import type {Db} from '../../server/db/database';
import {createTestClient} from '../support/testClient';
import type {Answer} from '../support/testClient';
import {RELEASE_DIRECTORY} from './buildRelease';

export type SeededEvent = {
  eventId: string;
  /** The organiser's session token. */
  token: string;
  phones: SimulatedPhone[];
};

export const startServer = (
  deployment: Deployment,
  environment?: Record<string, string>,
): Promise<ServerProcess> =>
  deployment.startServer({
    script: join(RELEASE_DIRECTORY, 'main.mjs'),
    environment,
  });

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
  {url}: Pick<ServerProcess, 'url'>,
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
