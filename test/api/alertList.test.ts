import {STALE_AFTER_MS} from '../../core/rules/staleness';
import {createRace, startRunner} from '../support/builders';
import {runSweep} from '../support/runSweep';
import {serverForFile} from '../support/serverForFile';
import {ok} from '../support/testClient';

const server = serverForFile();
let race;

beforeAll(async () => {
  race = await createRace(server);
  await startRunner(race);
  server.clock.advance(STALE_AFTER_MS);
  await runSweep(server);
  for (const state of ['resolved', 'acknowledged', 'open']) {
    const runner = await startRunner(race);
    const {id} = await ok(runner.post('/alerts', {}));
    if (state !== 'open') {
      await ok(race.organiser.patch(`/alerts/${id}`, {state}));
    }
  }
  const otherEventRunner = await startRunner(await createRace(server));
  await ok(otherEventRunner.post('/alerts', {}));
});

test.each([
  ['', ['open sos', 'acknowledged sos', 'open stale']],
  ['state=open', ['open sos', 'open stale']],
  ['state=resolved', ['resolved sos']],
  ['type=sos', ['open sos', 'acknowledged sos']],
  ['state=open&type=sos', ['open sos']],
  ['state=resolved&type=stale', []],
])('GET /alerts with "%s" lists %j', async (filter, expectedAlerts) => {
  const {items} = await ok(
    race.organiser.get(`/alerts?eventId=${race.event.id}&${filter}`),
  );

  expect(items.map(({state, type}) => `${state} ${type}`)).toEqual(
    expectedAlerts,
  );
});
