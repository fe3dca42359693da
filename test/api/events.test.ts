import {TZDate} from '@date-fns/tz';
import {format} from 'date-fns/format';
import fc from 'fast-check';
import {sql} from 'kysely';
import {HOUR_MS, MINUTE_MS} from '../../core/clock';
import {readEventTime, utcOffsetsAround} from '../../server/events/eventTime';
import {
  addEntrant,
  addStaff,
  createRace,
  joinRunner,
  startRunner,
} from '../support/builders';
import {serverForFile} from '../support/serverForFile';
import {ok} from '../support/testClient';
import {OTHER_ORGANISER} from '../support/testServer';
import {furnishRace} from './furnishedRace';

const server = serverForFile();

describe('an event', () => {
  test('begins as a draft with the defaults and one course, seen only by its maker', async () => {
    await createRace(server);
    const {organiser, event} = await createRace(server, {
      draft: true,
      organiserEmail: OTHER_ORGANISER,
    });
    expect(event).toMatchObject({
      status: 'draft',
      offRouteThresholdM: 75,
      pingIntervalS: 15,
      createdBy: organiser.userId,
      courses: [{startsAt: null, route: null}],
    });
    expect(await ok(organiser.get('/events'))).toEqual({items: [event]});
  });

  test.each([
    [{name: ' '}, 400, /Give the event a name/],
    [{startsAt: 'tomorrow'}, 400, /Choose a date and time/],
    [{startsAt: '2027-02-30T10:00:00Z'}, 400, /startsAt/],
    [{startsAt: '0027-06-12T10:00:00Z'}, 422, /from 1980/],
    [{endsAt: '2020-01-01T00:00:00Z'}, 422, /end must be after the start/],
    [{timeZone: 'Paris'}, 422, /time zone/],
    [{startsAt: '2027-03-28T02:30'}, 422, /skip 02:30/],
    [{pingIntervalS: 4}, 400, /pingIntervalS/],
    [{pingIntervalS: 61}, 400, /pingIntervalS/],
  ])('is neither made nor changed with %j', async (bad, status, message) => {
    const {organiser, event} = await createRace(server);
    const refusal = {
      status,
      body: {error: 'invalid', message: expect.stringMatching(message)},
    };
    expect(await organiser.post('/events', {...event, ...bad})).toMatchObject(
      refusal,
    );
    expect(await organiser.patch(`/events/${event.id}`, bad)).toMatchObject(
      refusal,
    );
    expect(await ok(organiser.get(`/events/${event.id}`))).toEqual(event);
  });

  test('tells phones of an edit by the revision, and logs it', async () => {
    const race = await createRace(server);
    const path = `/events/${race.event.id}`;
    const runner = await startRunner(race);
    const before = await ok(runner.get('/me'));
    expect(await ok(race.organiser.patch(path, {pingIntervalS: 30}))).toEqual({
      ...race.event,
      pingIntervalS: 30,
    });
    const {revision} = await ok(runner.post('/points', {items: []}));
    expect(revision).not.toBe(before.revision);
    expect(await ok(runner.get('/me'))).toMatchObject({
      revision,
      event: {pingIntervalS: 30},
    });
    const {items} = await ok(race.organiser.get(`${path}/log`));
    expect(items[0].text).toBe('Set the position interval to 30 s');
  });

  test('counts what is done', async () => {
    const race = await createRace(server);
    const path = `/events/${race.event.id}`;
    await startRunner(race);
    await joinRunner(race);
    await addEntrant(race);
    await addStaff(race);
    await ok(
      race.organiser.post(`${path}/participants`, {
        name: 'Late entry',
        bib: '1',
      }),
    );
    expect(await ok(race.organiser.get(`${path}/summary`))).toEqual({
      participants: 4,
      withCode: 3,
      joined: 2,
      tracking: 1,
      staff: 2,
    });
  });

  test('stops phones for good when it closes, and counts nobody home', async () => {
    const race = await createRace(server);
    const path = `/events/${race.event.id}`;
    const runner = await startRunner(race);
    await ok(race.organiser.patch(path, {status: 'closed'}));
    const ended = {status: 403, body: {error: 'ended'}};
    expect(await runner.post('/points', {items: []})).toMatchObject(ended);
    expect(await runner.patch('/me', {state: 'tracking'})).toMatchObject(ended);
    expect((await ok(runner.get('/me'))).participant).toMatchObject({
      state: 'stopped',
      raceStatus: 'on_course',
    });
    expect((await race.organiser.patch(path, {status: 'closed'})).status).toBe(
      200,
    );
    expect((await race.organiser.patch(path, {status: 'live'})).status).toBe(
      409,
    );
    expect(
      (await race.organiser.post(`${path}/messages`, {text: 'Hello'})).status,
    ).toBe(409);
    expect((await race.organiser.post(`${path}/codes/send`)).status).toBe(409);
  });
});

test('erasing leaves no position or contact in any table, and spares other events', async () => {
  const {organiser, event, runner} = await furnishRace(server);
  await addEntrant(await createRace(server), {phone: '555 0100'});
  const path = `/events/${event.id}`;
  await ok(
    organiser.patch(`/participants/${runner.id}`, {
      emergencyContact: 'Aunt 0161 496 0000',
    }),
  );
  const text =
    'Bib 1042 at 45.92461, 6.86943 (km 12.5) at 10:15. Call +33 6 39 98 12 34 or runner@example.org';
  await ok(organiser.post(`${path}/messages`, {text}));
  await ok(organiser.post(`${path}/log`, {text}));
  const traces = [
    '45.92',
    '6.869',
    '39 98 12 34',
    '496 0000',
    'runner@example.org',
    '555 0100',
  ];
  const tracesLeft = async () => {
    const {rows} =
      await sql`select schema_to_xml('public', true, false, '')::text as dump`.execute(
        server.db,
      );
    const dump = rows[0].dump.replace(
      /<(routes|checkpoints|kysely_migration)>.*?<\/\1>/gs,
      '',
    );
    return traces.filter(trace => dump.includes(trace));
  };

  expect((await organiser.post(`${path}/erase`)).status).toBe(409);
  await ok(organiser.patch(path, {status: 'closed'}));
  expect(await tracesLeft()).toEqual(traces);
  expect((await ok(organiser.post(`${path}/erase`))).erasedAt).toBe(
    server.clock.iso(),
  );
  expect(await tracesLeft()).toEqual(['555 0100']);
  const {items} = await ok(organiser.get(`${path}/log`));
  expect(items.find(({kind}) => kind === 'note').text).toBe(
    'Bib 1042 at [erased], [erased] (km 12.5) at 10:15. Call [erased] or [erased]',
  );
});

describe("times in an event's zone", () => {
  test('a night race in Paris lasts nine hours when the clocks go back', async () => {
    const {event} = await createRace(server, {
      startsAt: '2027-10-30T22:00',
      endsAt: '2027-10-31T06:00:00',
      timeZone: 'Europe/Paris',
    });
    expect(event).toMatchObject({
      startsAt: '2027-10-30T20:00:00.000Z',
      endsAt: '2027-10-31T05:00:00.000Z',
      trackingEndsAt: '2027-10-31T07:00:00.000Z',
      utcOffsets: [
        {minutes: 120},
        {from: '2027-10-31T01:00:00.000Z', minutes: 60},
      ],
    });
  });

  test.each([
    ['2027-10-31T02:30', 'Europe/Paris', '2027-10-31T00:30:00.000Z'],
    ['2027-10-31T02:30:00+01:00', 'Europe/Paris', '2027-10-31T01:30:00.000Z'],
    ['2027-11-07T01:30', 'America/Denver', '2027-11-07T07:30:00.000Z'],
    ['2027-06-12T06:00', 'Asia/Kathmandu', '2027-06-12T00:15:00.000Z'],
  ])('%s in %s is %s', (written, zone, instant) => {
    expect(readEventTime(written, zone).toISOString()).toBe(instant);
  });

  test('a change of offset is placed to the minute', () => {
    const day = new Date('2027-10-02T00:00:00Z');
    expect(utcOffsetsAround('Australia/Adelaide', day, day)[1]).toEqual({
      from: '2027-10-02T16:30:00.000Z',
      minutes: 630,
    });
  });

  test('any wall time in any listed zone reads back as itself', async () => {
    const {items: zones} = await ok(server.client().get('/time-zones'));
    const wallTime = (at, zone) =>
      format(new TZDate(at, zone), "yyyy-MM-dd'T'HH:mm");
    fc.assert(
      fc.property(
        fc.constantFrom(...zones),
        fc.nat(600_000),
        (zone, minutes) => {
          const at = Date.UTC(2027, 0) + minutes * MINUTE_MS;
          const read = readEventTime(wallTime(at, zone), zone).getTime();
          expect(wallTime(read, zone)).toBe(wallTime(at, zone));
          expect(Math.abs(at - read)).toBeLessThanOrEqual(2 * HOUR_MS);
        },
      ),
      {seed: 1, numRuns: 300},
    );
  });
});
