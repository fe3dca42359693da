import {MINUTE_MS} from '../../core/clock';
import {STALE_AFTER_MS} from '../../core/rules/staleness';
import {createThrowawayDatabase} from '../../dev/database';
import type {ThrowawayDatabase} from '../../dev/database';
import {createRace, startRunner} from '../support/builders';
import type {Race} from '../support/builders';
import {runSweep} from '../support/runSweep';
import {ok} from '../support/testClient';
import {startTestServer} from '../support/testServer';
import type {TestServer} from '../support/testServer';
import {waitUntil} from '../support/waitUntil';

describe('after ten minutes with no server running', () => {
  let database: ThrowawayDatabase;
  let server: TestServer;
  let race: Race;

  beforeEach(async () => {
    database = await createThrowawayDatabase();
    const firstServer = await startTestServer({databaseUrl: database.url});
    race = await createRace(firstServer);
    await startRunner(race);
    await runSweep(firstServer);
    await firstServer.close();

    const {clock} = firstServer;
    clock.advance(10 * MINUTE_MS);
    server = await startTestServer({databaseUrl: database.url, clock});
    // The server's first sweep records the end of the downtime.
    await waitUntil(() =>
      server.db
        .selectFrom('watch')
        .select('resumedAt')
        .where('resumedAt', '=', new Date(clock.now()))
        .executeTakeFirstOrThrow(),
    );
  });

  afterEach(async () => {
    await server.close();
    await database.drop();
  });

  const getAlertsAfterSweep = async () => {
    await runSweep(server);
    const organiser = server.client(race.organiser.token);
    return (await ok(organiser.get(`/alerts?eventId=${race.event.id}`))).items;
  };

  test('no runner is stale because of the downtime', async () => {
    expect(await getAlertsAfterSweep()).toEqual([]);
  });

  test('a runner who stays silent after the restart becomes stale', async () => {
    server.clock.advance(STALE_AFTER_MS);
    expect(await getAlertsAfterSweep()).toMatchObject([{type: 'stale'}]);
  });
});
