import {HOUR_MS} from '../../core/clock';
import {READY_REPORT} from '../../dev/simulation/readiness';
import {
  addEntrant,
  addStaff,
  createRace,
  joinRunner,
  startRunner,
} from '../support/builders';
import {serverForFile} from '../support/serverForFile';
import {ok} from '../support/testClient';
import {furnishRace, pointAt} from './furnishedRace';

const server = serverForFile();
const redeem = (code, deviceId) =>
  server.client().post('/codes/redeem', {code, deviceId});
const upload = async (phone, firstSeq, count) => {
  for (let seq = firstSeq; seq < firstSeq + count; seq++) {
    server.clock.advance(1000);
    await ok(phone.post('/points', {items: [pointAt(server, seq)]}));
  }
};

let race;
let organiser;
let eventPath;
const itemsOf = async path => (await ok(organiser.get(path))).items;
beforeEach(async () => {
  race = await createRace(server);
  organiser = race.organiser;
  eventPath = `/events/${race.event.id}`;
});

describe('an entry', () => {
  test('is kept as typed', async () => {
    const entry = {
      name: "Zoë O'Müller 李",
      bib: '020',
      emergencyContact: 'Mum 007700 900123',
    };
    const added = await ok(organiser.post(`${eventPath}/participants`, entry));
    expect(added).toMatchObject({
      ...entry,
      code: null,
      state: 'registered',
      raceStatus: 'not_started',
      marker: 'idle',
    });
    expect(await itemsOf(`/participants?eventId=${race.event.id}`)).toEqual([
      added,
    ]);
  });

  test.each(['020a', '20a', '0020A'])(
    'cannot take bib %s beside 020a',
    async bib => {
      await addEntrant(race, {bib: '020a'});
      const other = await addEntrant(race);
      const taken = {status: 409, body: {error: 'bib_taken'}};
      expect(
        await organiser.post(`${eventPath}/participants`, {name: 'Twin', bib}),
      ).toMatchObject(taken);
      expect(
        await organiser.patch(`/participants/${other.id}`, {bib}),
      ).toMatchObject(taken);
    },
  );

  test.each([
    {name: ''},
    {bib: ' '},
    {name: 'a\0b'},
    {name: 'x'.repeat(201)},
    {email: 'a@b.org, c@d.org'},
  ])('is refused with %j', async bad => {
    const answer = await organiser.post(`${eventPath}/participants`, {
      name: 'Runner',
      bib: '1',
      ...bad,
    });
    expect(answer.status).toBe(400);
    expect(answer.body.message).toContain(Object.keys(bad)[0]);
  });

  test("moves to another course with its code and phone, but not to another event's", async () => {
    const runner = await startRunner(race);
    const operator = await addStaff(race);
    const path = `/participants/${runner.id}`;
    const {id: courseId} = await ok(
      organiser.post(`${eventPath}/courses`, {name: 'Short'}),
    );
    const before = await ok(runner.get('/me'));
    await ok(operator.patch(path, {courseId}));
    const after = await ok(runner.get('/me'));
    expect(after.participant).toMatchObject({courseId, state: 'tracking'});
    expect(after.revision).not.toBe(before.revision);
    const [foreign] = (await createRace(server)).event.courses;
    expect((await operator.patch(path, {courseId: foreign.id})).status).toBe(
      422,
    );
  });

  test('takes a status from staff with no phone, and gives it back', async () => {
    const {id} = await addEntrant(race);
    const set = raceStatus =>
      ok(organiser.patch(`/participants/${id}`, {raceStatus}));
    const stillOut = () =>
      itemsOf(`/participants?eventId=${race.event.id}&out=true`);
    expect(await set('on_course')).toMatchObject({
      raceStatus: 'on_course',
      raceStatusByStaff: true,
    });
    expect(await stillOut()).toMatchObject([{id}]);
    expect(await set(null)).toMatchObject({
      raceStatus: 'not_started',
      raceStatusByStaff: false,
    });
    expect(await stillOut()).toEqual([]);
  });

  test('shows in detail where the runner is', async () => {
    const {runner, alert} = await furnishRace(server);
    expect(await ok(organiser.get(`/participants/${runner.id}`))).toMatchObject(
      {
        marker: 'sos',
        lastPointAt: server.clock.iso(),
        lastBattery: 71,
        accuracyM: 8,
        speedMs: 2.5,
        progressM: 100,
        progressOptionsM: [100],
        routeDistanceM: 0,
        place: {name: expect.stringContaining('Chamonix')},
        waypoint: {name: 'Spring', distanceM: 200, direction: 'S'},
        alerts: [{id: alert.id}],
      },
    );
  });

  test('can be removed once its SOS is resolved, and stays in the log', async () => {
    const {runner, alert, event} = await furnishRace(server);
    const path = `/participants/${runner.id}`;
    expect(await organiser.delete(path)).toMatchObject({
      status: 409,
      body: {error: 'open_sos'},
    });
    expect((await ok(runner.get('/me'))).participant.state).toBe('tracking');
    await ok(organiser.patch(`/alerts/${alert.id}`, {state: 'resolved'}));
    expect((await organiser.delete(path)).status).toBe(204);
    expect((await runner.get('/me')).status).toBe(401);
    expect((await itemsOf(`/events/${event.id}/log`))[0]).toMatchObject({
      bib: runner.bib,
      text: 'Removed from the start list',
    });
  });
});

test('a field of several pages is listed whole, each with a code of their own', async () => {
  const first = await addEntrant(race, {bib: 'A'});
  const rows = Array.from({length: 2999}, (_, bib) => `${bib},Runner ${bib}`);
  await ok(
    organiser.post(
      `${eventPath}/participants/import`,
      Buffer.from(['bib,name', ...rows].join('\n')),
    ),
  );
  const twice = await Promise.all(
    [1, 2].map(() => ok(organiser.post(`${eventPath}/codes`, {}))),
  );
  expect(twice[0].generated + twice[1].generated).toBe(2999);

  const field = await itemsOf(`/participants?eventId=${race.event.id}`);
  expect(field[0].code).toBe(first.code);
  expect(new Set(field.map(({code}) => code)).size).toBe(3000);
  expect(
    field.filter(({code}) => !/^(?!.*[01ILO])[A-Z\d]{8}$/.test(code)),
  ).toEqual([]);
  expect(await itemsOf(`${eventPath}/codes`)).toEqual(
    field.map(({id, code}) => [id, code]),
  );
  expect(await itemsOf(`${eventPath}/roster`)).toEqual(
    field.map(({id, bib, name, courseId}) => [id, bib, name, courseId]),
  );
});

describe('a code', () => {
  test('joins a phone however it is typed', async () => {
    const {code, name, bib} = await addEntrant(race);
    const typed = ` ${code.slice(0, 4)} - ${code.slice(4)}`.toLowerCase();
    expect(await ok(redeem(typed, 'A'))).toMatchObject({
      participant: {name, bib, state: 'joined'},
      event: {id: race.event.id},
      nextSeq: 1,
    });
    expect(await redeem('NOSUCH00', 'A')).toMatchObject({
      status: 404,
      body: {error: 'not_found'},
    });
  });

  test('goes to one of several phones that try together', async () => {
    const {code} = await addEntrant(race);
    const answers = await Promise.all(
      ['A', 'B', 'C'].map(phone => redeem(code, phone)),
    );
    expect(
      answers.map(({status, body}) => [status, body.error]).sort(),
    ).toEqual([
      [200, undefined],
      [409, 'bound_elsewhere'],
      [409, 'bound_elsewhere'],
    ]);
  });

  test('stops at the end of the event, or when it closes', async () => {
    const ended = {status: 410, body: {error: 'ended'}};
    const short = await addEntrant(
      await createRace(server, {endsAt: server.clock.iso(HOUR_MS)}),
    );
    server.clock.advance(HOUR_MS);
    expect(await redeem(short.code, 'A')).toMatchObject(ended);
    const {code} = await joinRunner(race);
    await ok(organiser.patch(eventPath, {status: 'closed'}));
    expect(await redeem(code, 'B')).toMatchObject(ended);
  });

  test('gives the same phone a new token, and a seq above `latest`', async () => {
    const runner = await startRunner(race);
    await ok(
      runner.post('/points', {
        items: [pointAt(server, 1)],
        latest: pointAt(server, 480, 50),
      }),
    );
    expect((await ok(redeem(runner.code, runner.deviceId))).nextSeq).toBe(481);
    expect((await runner.get('/me')).status).toBe(401);
  });

  test('is freed by "Not me" until the phone has tracked', async () => {
    const runner = await joinRunner(race);
    expect((await runner.delete('/me/device')).status).toBe(204);
    expect((await runner.get('/me')).status).toBe(401);
    const owner = server.client((await ok(redeem(runner.code, 'B'))).token);
    await ok(owner.patch('/me', {state: 'tracking'}));
    await ok(owner.patch('/me', {state: 'stopped'}));
    expect((await owner.delete('/me/device')).status).toBe(409);
  });

  test('stays bound after "Leave event", and so does an SOS', async () => {
    const runner = await startRunner(race);
    await ok(runner.post('/alerts'));
    expect((await runner.delete('/me/session', {})).status).toBe(204);
    expect((await runner.get('/me')).status).toBe(401);
    expect((await redeem(runner.code, 'B')).status).toBe(409);
    expect(await ok(organiser.get(`/participants/${runner.id}`))).toMatchObject(
      {state: 'stopped', marker: 'sos', raceStatus: 'on_course'},
    );
  });

  test("moves to a new phone after a reset, and neither phone's points are lost", async () => {
    const old = await startRunner(race);
    const path = `/participants/${old.id}`;
    await upload(old, 1, 30);
    expect(await ok(organiser.post(`${path}/reset-device`))).toMatchObject({
      deviceId: null,
      code: old.code,
    });
    expect((await old.post('/points', {items: []})).status).toBe(401);
    const {token, nextSeq} = await ok(redeem(old.code, 'B'));
    await upload(server.client(token), nextSeq, 1);
    expect(await itemsOf(`${path}/points`)).toHaveLength(31);

    await ok(organiser.post(`${path}/reset-device`));
    const again = await ok(redeem(old.code, old.deviceId));
    await upload(server.client(again.token), 31, 2);
    expect(
      (await itemsOf(`${path}/points?limit=4`)).map(({seq}) => seq),
    ).toEqual([30, 31, 32, nextSeq]);
  });
});

describe('a phone', () => {
  test('can START a draft from an hour before the gun', async () => {
    const runner = await joinRunner(
      await createRace(server, {
        draft: true,
        startsAt: server.clock.iso(HOUR_MS + 1),
      }),
    );
    const start = () => runner.patch('/me', {state: 'tracking'});
    expect(await start()).toMatchObject({
      status: 409,
      body: {error: 'too_early'},
    });
    server.clock.advance(1);
    expect((await ok(start())).participant).toMatchObject({
      state: 'tracking',
      raceStatus: 'not_started',
    });
  });

  test('can withdraw, and START again', async () => {
    const runner = await startRunner(race);
    const statusAfter = async change =>
      (await ok(runner.patch('/me', change))).participant.raceStatus;
    expect(await statusAfter({state: 'stopped', withdrawing: true})).toBe(
      'withdrawing',
    );
    expect(await statusAfter({state: 'tracking'})).toBe('on_course');
  });

  test('shows on the readiness board from joining until a reset', async () => {
    await addEntrant(race);
    const runner = await joinRunner(race);
    const board = () => itemsOf(`${eventPath}/readiness`);
    expect(await board()).toEqual([[runner.id, null, []]]);
    await ok(
      runner.put('/me/readiness', {
        ...READY_REPORT,
        location: 'while_using',
        battery: 12,
      }),
    );
    expect(await board()).toEqual([
      [runner.id, server.clock.iso(), ['permission', 'low_battery']],
    ]);
    await ok(runner.put('/me/readiness', READY_REPORT));
    expect(await board()).toEqual([[runner.id, server.clock.iso(), []]]);
    await ok(organiser.post(`/participants/${runner.id}/reset-device`));
    expect(await board()).toEqual([]);
    await ok(redeem(runner.code, 'B'));
    expect(await board()).toEqual([[runner.id, null, []]]);
  });
});
