import {createApiClient} from '../../bench/support/apiClient';
import {createHttpPool} from '../../bench/support/httpPool';
import {uploadPointPerPhone} from '../../bench/support/load';
import {seedRace} from '../../bench/support/seedRace';
import {createPhones} from '../../bench/support/simulatedPhone';
import {RUNNERS_AT_ONCE} from '../../server/tracking/tracking';
import {signIn} from '../support/builders';
import {serverForFile} from '../support/serverForFile';
import {waitUntil} from '../support/waitUntil';

const server = serverForFile();

test('closing an event stops a field that spans several batches', async () => {
  const participantCount = 2 * RUNNERS_AT_ONCE + 1;
  const now = server.clock.now();
  const organiser = createApiClient(server, (await signIn(server)).token);
  const race = await seedRace(server.db, organiser, {
    participantCount,
    routePointCount: 500,
    now,
  });
  const pool = createHttpPool(server.url, 100);
  await uploadPointPerPhone(pool, createPhones(race, now), now);
  pool.close();

  await organiser.patch(`/events/${race.eventId}`, {status: 'closed'});

  await waitUntil(async () => {
    const {data} = await organiser.get(`/participants?eventId=${race.eventId}`);
    const stoppedCount = data.items.filter(
      ({state}) => state === 'stopped',
    ).length;
    expect(stoppedCount).toBe(participantCount);
  });
});
