import {STALE_AFTER_MS} from '../../core/rules/staleness';
import {
  addStaff,
  closeEvent,
  createRace,
  startRunner,
} from '../support/builders';
import {runSweep} from '../support/runSweep';
import {serverForFile} from '../support/serverForFile';
import {ok} from '../support/testClient';

const server = serverForFile();
let race;
let otherRace;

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
  otherRace = await createRace(server);
  const otherEventRunner = await startRunner(otherRace);
  await ok(otherEventRunner.post('/alerts', {}));
});

test.each([
  ['', ['open sos', 'acknowledged sos', 'open stale']],
  ['state=open', ['open sos', 'open stale']],
  ['state=resolved', ['resolved sos']],
])('GET /alerts with "%s" lists %j', async (filter, expectedAlerts) => {
  const {items} = await ok(
    race.organiser.get(`/alerts?eventId=${race.event.id}&${filter}`),
  );

  expect(items.map(({state, type}) => `${state} ${type}`)).toEqual(
    expectedAlerts,
  );
});

describe('GET /alerts/open-sos', () => {
  const getSosEventIds = async staff =>
    (await ok(staff.get('/alerts/open-sos'))).items.map(({eventId}) => eventId);

  test('lists the open SOS of each of the caller’s events', async () => {
    expect(await getSosEventIds(race.organiser)).toEqual([
      otherRace.event.id,
      race.event.id,
    ]);
  });

  test('omits an event that the caller is not assigned to', async () => {
    expect(await getSosEventIds(await addStaff(race))).toEqual([race.event.id]);
  });

  test('omits a closed event', async () => {
    const closedRace = await createRace(server);
    const runner = await startRunner(closedRace);
    await ok(runner.post('/alerts', {}));

    await closeEvent(closedRace);

    expect(await getSosEventIds(closedRace.organiser)).not.toContain(
      closedRace.event.id,
    );
  });
});
