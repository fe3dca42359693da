import type {IncomingMessage} from 'node:http';
import {sql} from 'kysely';
import {createApiClient} from '../../bench/support/apiClient';
import {openLiveStream} from '../../bench/support/liveStream';
import {seedRace} from '../../bench/support/seedRace';
import {addStaff, createRace, startRunner} from '../support/builders';
import type {JoinedRunner, Race} from '../support/builders';
import {serverForFile} from '../support/serverForFile';
import {StreamRecorder} from '../support/streamRecorder';
import {ok} from '../support/testClient';
import {waitUntil} from '../support/waitUntil';
import {buildPoint} from './points';

const server = serverForFile();
const openResponses: IncomingMessage[] = [];
let race: Race;
let runner: JoinedRunner;

beforeEach(async () => {
  race = await createRace(server);
  runner = await startRunner(race);
});

afterEach(() => {
  openResponses.splice(0).forEach(response => response.destroy());
});

/** Resolves after the first ping, which follows the snapshot or the missed markers. */
const openStream = async ({
  token = race.organiser.token!,
  eventId = race.event.id,
  lastEventId = '',
} = {}) => {
  const recorder = new StreamRecorder();
  const response = await openLiveStream(
    {url: server.url, token, eventId},
    recorder.handleEvent,
    lastEventId,
  );
  openResponses.push(response);
  await waitUntil(() => expect(recorder.getEvents('ping')).not.toEqual([]));
  return {recorder, response};
};

const uploadPoint = (sender: JoinedRunner, battery: number) =>
  ok(
    sender.post('/points', {
      items: [buildPoint(race, 1, {lat: 45.5, battery})],
    }),
  );

describe('the snapshot', () => {
  test('is the first event', async () => {
    const {recorder} = await openStream();
    expect(recorder.events[0].event).toBe('snapshot');
  });

  test("contains each runner's last fix", async () => {
    await uploadPoint(runner, 71);
    const {recorder} = await openStream();
    expect(recorder.runnersById.get(runner.id)?.fix).toMatchObject({
      lat: 45.5,
      lon: 6,
      at: server.clock.now(),
      battery: 71,
    });
  });

  test('contains the unresolved alerts', async () => {
    const sos = await ok(runner.post('/alerts', {}));
    const {recorder} = await openStream();
    expect(JSON.parse(recorder.events[0].data).alerts).toEqual([sos]);
  });
});

describe('an open stream', () => {
  test('receives a marker after an upload', async () => {
    const {recorder} = await openStream();
    await uploadPoint(runner, 64);
    await waitUntil(() =>
      expect(recorder.runnersById.get(runner.id)?.fix?.battery).toBe(64),
    );
  });

  test("receives a change of an alert's state", async () => {
    const {id} = await ok(runner.post('/alerts', {}));
    const {recorder} = await openStream();
    await ok(race.organiser.patch(`/alerts/${id}`, {state: 'resolved'}));
    await waitUntil(() =>
      expect(recorder.alertsById.get(id)?.state).toBe('resolved'),
    );
  });

  test('receives nothing from another event', async () => {
    const otherRunner = await startRunner(await createRace(server));
    const {recorder} = await openStream();
    for (const sender of [otherRunner, runner]) {
      await ok(sender.post('/alerts', {}));
      await uploadPoint(sender, 64);
    }
    await waitUntil(() => {
      expect([...recorder.runnersById.values()]).toMatchObject([
        {id: runner.id, fix: {battery: 64}},
      ]);
      expect([...recorder.alertsById.values()]).toMatchObject([
        {participantId: runner.id},
      ]);
    });
  });

  test('receives keep-alive pings while nothing changes', async () => {
    const {recorder} = await openStream();
    await waitUntil(() =>
      expect(recorder.getEvents('ping').length).toBeGreaterThan(1),
    );
  });

  test('disables buffering in reverse proxies', async () => {
    const {response} = await openStream();
    expect(response.headers['x-accel-buffering']).toBe('no');
  });

  test('ends before any further alert when its staff member is removed', async () => {
    const operator = await addStaff(race);
    const {recorder, response} = await openStream({token: operator.token});
    await ok(
      race.organiser.delete(
        `/events/${race.event.id}/staff/${operator.userId}`,
      ),
    );
    await ok(runner.post('/alerts', {}));
    await waitUntil(() => expect(response.closed).toBe(true));
    expect(recorder.alertsById.size).toBe(0);
  });

  test('ends when its session is signed out', async () => {
    const {response} = await openStream();
    await ok(race.organiser.delete('/auth/session'));
    await waitUntil(() => expect(response.closed).toBe(true));
  });
});

describe('a stream opened with Last-Event-ID', () => {
  let lastEventId: string;
  beforeEach(async () => {
    const {recorder, response} = await openStream();
    response.destroy();
    lastEventId = recorder.getLastEventId()!;
  });

  test('receives no data that it already has', async () => {
    const {recorder} = await openStream({lastEventId});
    expect(recorder.events.map(({event}) => event)).toEqual(['ping']);
  });

  test('receives the missed markers', async () => {
    await uploadPoint(runner, 58);
    const {recorder} = await openStream({lastEventId});
    expect(recorder.runnersById.get(runner.id)?.fix?.battery).toBe(58);
  });

  test('receives the missed alerts', async () => {
    const sos = await ok(runner.post('/alerts', {}));
    const {recorder} = await openStream({lastEventId});
    await waitUntil(() => expect(recorder.alertsById.get(sos.id)).toEqual(sos));
  });

  test.each([
    ['is malformed', 'not-an-id'],
    ['comes from another database', '00000000/5:5:/5:5:'],
  ])('receives a snapshot if the id %s', async (_description, unusableId) => {
    const {recorder} = await openStream({lastEventId: unusableId});
    expect(recorder.events[0].event).toBe('snapshot');
  });
});

test('a snapshot of 60,000 markers is smaller than 2.5 MB', async () => {
  const organiser = createApiClient(server, race.organiser.token);
  const {eventId} = await seedRace(server.db, organiser, {
    participantCount: 60_000,
    routePointCount: 500,
    now: server.clock.now(),
  });
  // Spreads the field over about 20 by 20 km, with fixes up to 15 s old.
  await sql`
    update runners set
      phone_state = 'tracking', race_status = 'on_course', route_status = 'on',
      lat = 45 + participant_id % 997 * 0.00018, lon = 6 + participant_id % 991 * 0.00026,
      progress_m = participant_id % 42195, battery = 20 + participant_id % 80,
      fix_at = ${server.clock.iso()}::timestamptz - participant_id % 16 * interval '1 s'
    where event_id = ${eventId}
  `.execute(server.db);

  const {recorder} = await openStream({eventId});
  expect(recorder.runnersById.size).toBe(60_000);
  expect(Buffer.byteLength(recorder.events[0].data)).toBeLessThan(2.5e6);
});
