import fc from 'fast-check';
import {sql} from 'kysely';
import {errorBody} from '../../core/api/common';
import {READY_REPORT} from '../../dev/simulation/readiness';
import {addEntrant, createRace} from '../support/builders';
import {serverForFile} from '../support/serverForFile';
import {ok} from '../support/testClient';
import {callFor, furnishRace, pointAt} from './furnishedRace';

const server = serverForFile({
  environment: {TRUSTED_PROXIES: '127.0.0.1', LOG_LEVEL: 'debug'},
});
let race;
beforeAll(async () => {
  race = await furnishRace(server);
});

describe('a body', () => {
  const post = (path, type, text) =>
    server
      .client(race.organiser.token, {'content-type': type})
      .post(`/events/${race.event.id}/${path}`, Buffer.from(text));

  test.each([
    'application/json',
    'text/plain',
    'application/x-www-form-urlencoded',
  ])('may be empty as %s', async type => {
    expect((await post('codes/send', type, '')).status).toBe(200);
  });

  test.each([
    ['cut short', 'application/json', '{"text": "Hel', 400, 'invalid'],
    ['a list', 'application/json', '[]', 400, 'invalid'],
    [
      'a form',
      'application/x-www-form-urlencoded',
      'text=Hello',
      400,
      'invalid',
    ],
    [
      '100,000 levels deep',
      'application/json',
      `{"text":${'['.repeat(1e5)}${']'.repeat(1e5)}}`,
      400,
      'invalid',
    ],
    [
      'over 256 KB',
      'application/json',
      JSON.stringify({text: 'x'.repeat(256 * 1024)}),
      413,
      'too_large',
    ],
  ])('that is %s is refused', async (_what, type, text, status, error) => {
    expect(await post('log', type, text)).toMatchObject({
      status,
      body: {error, message: expect.any(String)},
    });
  });
});

test.each([
  ['/nowhere', 404],
  ['/events/abc', 404],
  ['/events/99999999999999999999', 404],
  ['/events/%00', 404],
  ['/events/%E0%A4%A', 400],
  ['/participants', 400],
  ['/participants?eventId=1&eventId=2', 404],
  ['/participants/1/points?limit=5001', 400],
  ['/events/1/cards.html?page=0', 400],
  ['/events/1/log?before=x', 400],
])('GET %s gives %i in the usual shape', async (path, status) => {
  const answer = await race.organiser.get(path);
  expect(answer.status).toBe(status);
  expect(errorBody.strict().safeParse(answer.body).success).toBe(true);
});

describe('wrong join codes', () => {
  const redeem = async (address, code, deviceId) =>
    (
      await server
        .client(undefined, {'x-forwarded-for': address})
        .post('/codes/redeem', {code, deviceId})
    ).status;
  const guess = async (count, address, deviceOf) => {
    const statuses = [];
    for (let at = 0; at < count; at++) {
      statuses.push(await redeem(address, 'WRONG000', deviceOf(at)));
    }
    return statuses;
  };

  test('are limited to ten a minute from one phone, at no cost to its neighbours', async () => {
    expect((await guess(11, '192.0.2.1', () => 'A')).indexOf(429)).toBe(10);
    expect(await redeem('192.0.2.1', 'WRONG000', 'B')).toBe(404);
  });

  test('are limited to 100 a minute from one network, whose runners can all still join', async () => {
    const {organiser, event} = await createRace(server);
    const rows = Array.from({length: 150}, (_, bib) => `${bib},Runner`);
    await ok(
      organiser.post(
        `/events/${event.id}/participants/import`,
        Buffer.from(['bib,name', ...rows].join('\n')),
      ),
    );
    await ok(organiser.post(`/events/${event.id}/codes`));
    const {items} = await ok(organiser.get(`/events/${event.id}/codes`));

    expect((await guess(101, '192.0.2.2', String)).indexOf(429)).toBe(100);
    expect(await redeem('192.0.2.3', 'WRONG000', 'A')).toBe(404);
    while (items.length > 0) {
      const statuses = await Promise.all(
        items.splice(0, 30).map(([id, code]) => redeem('192.0.2.2', code, id)),
      );
      expect(new Set(statuses)).toEqual(new Set([200]));
    }
  });
});

test('the log holds no position, token or code, even when the database refuses a row', async () => {
  const {organiser, runner, event} = race;
  const {code} = await addEntrant(race);
  const {path: link} = await ok(
    organiser.post('/downloads', {path: `/events/${event.id}/codes.csv`}),
  );
  await ok(server.client().get(link));
  await server.client().get(`/join/${code}`);
  await sql`
    alter table points add constraint broken check (false) not valid;
    alter table participants add constraint broken check (code::int > 0) not valid
  `.execute(server.db);
  const failed = [
    await runner.post('/points', {items: [pointAt(server, 2, 120)]}),
    await server.client().post('/codes/redeem', {code, deviceId: 'A'}),
  ];
  await sql`
    alter table points drop constraint broken;
    alter table participants drop constraint broken
  `.execute(server.db);

  const written = server.logLines.join('') + JSON.stringify(failed);
  expect(written).toContain('POST /codes/redeem');
  const signInCodes = server.mailer.sent.flatMap(
    ({subject}) => subject.match(/\d{8}/) ?? [],
  );
  const secrets = [
    code,
    runner.code,
    runner.token,
    organiser.token,
    link.split('=')[1],
    '45.92',
    '6.869',
    ...signInCodes,
  ];
  expect(secrets.filter(secret => written.includes(secret))).toEqual([]);
});

describe('fuzzed JSON', () => {
  const schedule = {
    name: 'Fuzz',
    startsAt: '2027-06-12T08:00:00Z',
    endsAt: '2027-06-12T20:00',
    timeZone: 'UTC',
    offRouteThresholdM: 75,
    pingIntervalS: 15,
    notMovingMin: 10,
    raceControlPhone: '1',
  };
  const entry = {
    name: 'Fuzz',
    bib: '7',
    emergencyContact: 'Home',
    email: 'a@example.org',
    phone: '1',
    courseId: '1',
  };
  const checkpoint = {
    name: 'Hut',
    distanceM: 900,
    staffed: true,
    cutoffAt: '2027-06-12T15:00',
    courseId: '1',
  };
  const point = {
    seq: 9,
    ts: '2027-06-12T08:00:00Z',
    lat: 45.93,
    lon: 6.87,
    accuracyM: 5,
    speedMs: 2,
    battery: 50,
  };
  const GOOD_BODIES = {
    'POST /auth/code': {email: 'organiser@example.org'},
    'POST /auth/session': {email: 'organiser@example.org', code: '1'},
    'PUT /auth/push': {pushEndpoint: 'local'},
    'POST /downloads': {path: '/events/1/log.csv'},
    'POST /codes/redeem': {code: 'A', deviceId: 'A'},
    'PATCH /me': {state: 'stopped', withdrawing: false},
    'PUT /me/readiness': READY_REPORT,
    'POST /points': {items: [point], latest: point, confirmedMessageIds: ['1']},
    'POST /alerts': {
      clientId: 'A',
      lat: 45.93,
      lon: 6.87,
      accuracyM: 5,
      positionAt: point.ts,
    },
    'PATCH /alerts/:id': {state: 'acknowledged', raisedAt: point.ts},
    'POST /events': schedule,
    'PATCH /events/:id': {...schedule, status: 'live'},
    'POST /events/:id/staff': {email: 'a@example.org', role: 'operator'},
    'POST /events/:id/participants': entry,
    'PATCH /participants/:id': {...entry, bib: '8', raceStatus: 'finished'},
    'POST /events/:id/courses': {name: 'Long', startsAt: '2027-06-12T11:00'},
    'PATCH /courses/:id': {name: 'Longer', startsAt: '2027-06-12T11:00'},
    'POST /events/:id/checkpoints': checkpoint,
    'PATCH /checkpoints/:id': checkpoint,
    'POST /events/:id/codes/send': {participantIds: ['1']},
    'POST /events/:id/messages': {
      text: 'Hello',
      participantIds: ['1'],
      courseId: undefined,
    },
    'POST /events/:id/log': {text: 'Hello', participantId: '1'},
  };
  const AWKWARD = [
    null,
    '',
    '\0',
    '\ud800',
    "'; --\\",
    '999999999',
    '9999999999',
    -1,
    0.5,
    2 ** 31,
    1e308,
    5e-324,
    '0000-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59-23:59',
    [[]],
    JSON.parse('{"__proto__": {}, "toString": 1}'),
  ];

  /** Every copy of `body` in which one value, at any depth, is `odd`. */
  const spoiled = (body, odd) => [
    odd,
    ...Object.entries(typeof body === 'object' ? body : {}).flatMap(
      ([field, value]) =>
        spoiled(value, odd).map(changed =>
          Object.assign(Array.isArray(body) ? [] : {}, body, {
            [field]: changed,
          }),
        ),
    ),
  ];

  test('covers every call that the OpenAPI description gives a JSON body', async () => {
    const {paths} = await ok(server.client().get('/openapi.json'));
    const described = Object.entries(paths).flatMap(([path, calls]) =>
      Object.entries(calls)
        .filter(([, call]) => call.requestBody?.content['application/json'])
        .map(
          ([method]) =>
            `${method.toUpperCase()} ${path.replace('{id}', ':id')}`,
        ),
    );
    expect(Object.keys(GOOD_BODIES).sort()).toEqual(described.sort());
  });

  test.each(Object.entries(GOOD_BODIES))(
    'never fails %s',
    async (route, good) => {
      const {method, path} = callFor(route, race);
      const caller = / \/(me\b|points|alerts$)/.test(route)
        ? race.runner
        : race.organiser;
      const seed = Object.keys(GOOD_BODIES).indexOf(route);
      const odds = [
        ...AWKWARD,
        ...fc.sample(fc.jsonValue({stringUnit: 'binary'}), {seed, numRuns: 4}),
      ];
      const failures = [];
      for (const odd of odds) {
        point.seq += 1;
        await Promise.all(
          spoiled(good, odd).map(async body => {
            const {status} = await caller[method.toLowerCase()](path, body);
            if (status >= 500) {
              failures.push({status, body: JSON.stringify(body)});
            }
          }),
        );
      }
      expect(failures).toEqual([]);
    },
  );
});
