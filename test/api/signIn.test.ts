import {DAY_MS, MINUTE_MS} from '../../core/clock';
import {networkOf} from '../../server/http/network';
import {
  addStaff,
  createRace,
  mailedSignInCode,
  signIn,
} from '../support/builders';
import {waitUntil} from '../support/waitUntil';
import {serverForFile} from '../support/serverForFile';
import {ok} from '../support/testClient';
import {ORGANISER} from '../support/testServer';

const server = serverForFile({environment: {TRUSTED_PROXIES: '127.0.0.1'}});
const from = address => server.client(undefined, {'x-forwarded-for': address});
const enter = async (email, code, client = server.client()) =>
  (await client.post('/auth/session', {email, code})).status;
const times = (count, call) =>
  Promise.all(Array.from({length: count}, (_, at) => call(at)));

let race;
let email;
beforeEach(async () => {
  race = await createRace(server);
  ({email} = await addStaff(race));
});

describe('a sign-in code', () => {
  test('signs in whatever the case of the address and the spaces in the code', async () => {
    const code = await mailedSignInCode(server, email);
    const {token, staff} = await ok(
      server.client().post('/auth/session', {
        email: ` ${email.toUpperCase()}`,
        code: `${code.slice(0, 4)} ${code.slice(4)}`,
      }),
    );
    expect(staff).toMatchObject({
      email,
      role: 'operator',
      eventIds: [race.event.id],
    });
    expect(await ok(server.client(token).get('/auth/session'))).toEqual(staff);
  });

  test('works once, even when sent twice at the same time', async () => {
    const code = await mailedSignInCode(server, email);
    expect((await times(2, () => enter(email, code))).sort()).toEqual([
      200, 401,
    ]);
  });

  test('works for ten minutes, and for nobody else', async () => {
    const code = await mailedSignInCode(server, email);
    expect(await enter(ORGANISER, code)).toBe(401);
    server.clock.advance(10 * MINUTE_MS);
    expect(await enter(email, code)).toBe(401);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])(
    'after %i wrong tries gives %i, and a new one works',
    async (tries, status) => {
      const code = await mailedSignInCode(server, email);
      await times(tries, () => enter(email, 'wrong'));
      expect(await enter(email, code)).toBe(status);
      expect(await enter(email, await mailedSignInCode(server, email))).toBe(
        200,
      );
    },
  );

  test('cannot be guessed from many networks, or spoiled for its owner', async () => {
    const owner = from('192.0.2.1');
    const code = await mailedSignInCode(server, email, owner);
    await mailedSignInCode(server, email, from('198.51.100.200'));
    await times(30, at => enter(email, 'wrong', from(`198.51.100.${at}`)));
    expect(await enter(email, code, from('198.51.100.99'))).toBe(401);
    expect(await enter(email, code, owner)).toBe(200);
  });

  test('still works when the phone has changed network', async () => {
    const code = await mailedSignInCode(server, email, from('192.0.2.1'));
    expect(await enter(email, code, from('192.0.2.2'))).toBe(200);
  });

  test('is mailed ten times at most for one network, and the owner still gets one', async () => {
    await times(10, () =>
      mailedSignInCode(server, email, from('198.51.100.1')),
    );
    const mailed = server.mailer.sent.length;
    await times(5, () => ok(from('198.51.100.1').post('/auth/code', {email})));
    await signIn(server, email);
    expect(server.mailer.sent).toHaveLength(mailed + 1);
  });

  test('does not tell whether an address belongs to staff', async () => {
    const answersFor = async address => {
      const asked = await server.client().post('/auth/code', {email: address});
      const tried = await server
        .client()
        .post('/auth/session', {email: address, code: '1'});
      return [asked.status, asked.body, tried.status, tried.body];
    };
    expect(await answersFor('stranger@example.org')).toEqual(
      await answersFor(email),
    );
    await server.mailer.take(email);
    expect(server.mailer.sent.map(({to}) => to)).not.toContain(
      'stranger@example.org',
    );
  });
});

describe('a session', () => {
  test('ends on signing out, and leaves the other sessions alone', async () => {
    const [laptop, phone] = [
      await signIn(server, email),
      await signIn(server, email),
    ];
    expect((await laptop.delete('/auth/session')).status).toBe(204);
    expect((await laptop.get('/events')).status).toBe(401);
    expect((await phone.get('/events')).status).toBe(200);
  });

  test('lasts 14 days from its last use', async () => {
    const staff = await signIn(server, email);
    const statuses = [];
    for (const days of [13, 13, 14]) {
      server.clock.advance(days * DAY_MS);
      statuses.push((await staff.get('/events')).status);
    }
    expect(statuses).toEqual([200, 200, 401]);
  });

  test('leaves neither its token nor its mail in the database', async () => {
    const {token} = await signIn(server, email);
    const sessions = await server.db
      .selectFrom('sessions')
      .selectAll()
      .execute();
    const stored = sessions.flatMap(({tokenHash}) => [
      tokenHash.toString(),
      tokenHash.toString('base64url'),
    ]);
    expect(stored).not.toContain(token);
    await waitUntil(async () =>
      expect(
        await server.db.selectFrom('mailOutbox').selectAll().execute(),
      ).toEqual([]),
    );
  });

  test('can store a push endpoint', async () => {
    const staff = await signIn(server, email);
    await ok(staff.put('/auth/push', {pushEndpoint: 'local://1'}));
    const stored = await server.db
      .selectFrom('staff')
      .select('pushEndpoint')
      .where('email', '=', email)
      .execute();
    expect(stored).toEqual([{pushEndpoint: 'local://1'}]);
  });
});

describe("an event's staff", () => {
  const staffPath = () => `/events/${race.event.id}/staff`;

  test('lose access at once when removed, and can still sign in to no events', async () => {
    const operator = await signIn(server, email);
    await ok(race.organiser.delete(`${staffPath()}/${operator.userId}`));
    expect((await operator.get(`/events/${race.event.id}`)).status).toBe(404);
    expect(await ok((await signIn(server, email)).get('/events'))).toEqual({
      items: [],
    });
    expect(
      (await race.organiser.delete(`${staffPath()}/${operator.userId}`)).status,
    ).toBe(404);
  });

  test('can be made organisers, who may then create events', async () => {
    await ok(race.organiser.post(staffPath(), {email, role: 'organiser'}));
    const {items} = await ok(race.organiser.get(staffPath()));
    expect(items.map(({role}) => role)).toEqual(['organiser', 'organiser']);
    expect((await createRace(server, {organiserEmail: email})).event.role).toBe(
      'organiser',
    );
  });

  test('keep their last organiser', async () => {
    const {organiser} = race;
    const refusal = {status: 409, body: {error: 'last_organiser'}};
    expect(
      await organiser.delete(`${staffPath()}/${organiser.userId}`),
    ).toMatchObject(refusal);
    expect(
      await organiser.post(staffPath(), {email: ORGANISER, role: 'operator'}),
    ).toMatchObject(refusal);
  });

  test('keep one of two organisers who leave at the same time', async () => {
    const both = [race.organiser, await addStaff(race, 'organiser')];
    const answers = await Promise.all(
      both.map(each => each.delete(`${staffPath()}/${each.userId}`)),
    );
    expect(answers.map(({status}) => status).sort()).toEqual([204, 409]);
  });
});

test.each([
  ['192.0.2.7', '192.0.2.7'],
  ['::ffff:192.0.2.7', '::ffff:192.0.2.7'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2'],
  ['2001:db8::9', '2001:db8:0:0'],
  ['::1', '0:0:0:0'],
])('limits count %s as %s', (address, network) => {
  expect(networkOf(address)).toBe(network);
});
