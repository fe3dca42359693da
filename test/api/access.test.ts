import {subscribe, unsubscribe} from 'node:diagnostics_channel';
import Fastify from 'fastify';
import {DAY_MS, MINUTE_MS} from '../../core/clock';
import {guardRoutes} from '../../server/access/guard';
import {addStaff, createRace, joinRunner, signIn} from '../support/builders';
import {serverForFile} from '../support/serverForFile';
import {ok} from '../support/testClient';
import {OTHER_ORGANISER} from '../support/testServer';
import {callFor, furnishRace, pointAt} from './furnishedRace';

const ROUTES = {
  anyone: [
    'GET /health',
    'GET /settings',
    'GET /time-zones',
    'GET /openapi.json',
    'GET /join',
    'GET /join.js',
    'GET /privacy',
    'POST /auth/code',
    'POST /auth/session',
    'POST /codes/redeem',
  ],
  participants: [
    'GET /me',
    'PATCH /me',
    'GET /me/route',
    'PUT /me/readiness',
    'POST /points',
    'POST /alerts',
    'DELETE /me/device',
    'DELETE /me/session',
  ],
  staff: [
    'GET /auth/session',
    'PUT /auth/push',
    'GET /events',
    'POST /events',
    'GET /alerts/open-sos',
    'POST /downloads',
    'DELETE /auth/session',
  ],
  eventStaff: [
    'GET /events/:id',
    'GET /events/:id/summary',
    'GET /events/:id/roster',
    'GET /events/:id/readiness',
    'GET /events/:id/live',
    'GET /events/:id/live/snapshot',
    'GET /events/:id/checkpoints',
    'GET /events/:id/messages',
    'POST /events/:id/messages',
    'GET /events/:id/log',
    'POST /events/:id/log',
    'GET /events/:id/log.csv',
    'GET /events/:id/roll-call.csv',
    'GET /participants',
    'GET /participants/:id',
    'PATCH /participants/:id',
    'GET /participants/:id/points',
    'GET /participants/:id/trail.gpx',
    'GET /alerts',
    'PATCH /alerts/:id',
    'GET /routes/:id',
    'GET /checkpoints/:id/passages',
    'GET /checkpoints/:id/passage-columns',
    'GET /messages/:id/waiting',
  ],
  eventOrganisers: [
    'PATCH /events/:id',
    'POST /events/:id/erase',
    'GET /events/:id/staff',
    'POST /events/:id/staff',
    'DELETE /events/:id/staff/:userId',
    'POST /events/:id/route',
    'POST /events/:id/courses',
    'PATCH /courses/:id',
    'DELETE /courses/:id',
    'POST /events/:id/checkpoints',
    'PATCH /checkpoints/:id',
    'DELETE /checkpoints/:id',
    'POST /events/:id/participants',
    'POST /events/:id/participants/import',
    'POST /events/:id/participants/import/preview',
    'GET /events/:id/codes',
    'POST /events/:id/codes',
    'GET /events/:id/codes.csv',
    'GET /events/:id/cards.html',
    'GET /events/:id/codes/send',
    'POST /events/:id/codes/send',
    'POST /participants/:id/reset-device',
    'DELETE /participants/:id',
  ],
};

const IN = 'let in';
const CALLERS = [
  'no token',
  'made-up token',
  'expired token',
  'participant',
  'another participant',
  "another event's organiser",
  'operator',
  'organiser',
];
const ANSWERS = {
  anyone: [IN, IN, IN, IN, IN, IN, IN, IN],
  participants: [401, 401, 401, IN, IN, 401, 401, 401],
  staff: [401, 401, 401, 401, 401, IN, IN, IN],
  eventStaff: [401, 401, 401, 401, 401, 404, IN, IN],
  eventOrganisers: [401, 401, 401, 401, 401, 404, 403, IN],
};

const added = [];
const noteRoutes = ({fastify}) =>
  fastify.addHook('onRoute', ({method, url}) => added.push(`${method} ${url}`));
beforeAll(() => subscribe('fastify.initialization', noteRoutes));
afterAll(() => {
  unsubscribe('fastify.initialization', noteRoutes);
});

const server = serverForFile();
let race;
let expired;
let operator;
let spareOperator;
let tokens;

const freshTokens = async () => [
  undefined,
  'made-up',
  expired.token,
  (await joinRunner(race)).token,
  (await joinRunner(race)).token,
  (await signIn(server, OTHER_ORGANISER)).token,
  (await signIn(server, operator.email)).token,
  (await signIn(server)).token,
];

beforeAll(async () => {
  expired = await signIn(server);
  server.clock.advance(15 * DAY_MS);
  await createRace(server, {organiserEmail: OTHER_ORGANISER});
  race = await furnishRace(server);
  operator = await addStaff(race);
  spareOperator = await addStaff(race);
  tokens = await freshTokens();
});

test('the table lists every route', () => {
  const served = added.filter(route => !route.startsWith('HEAD'));
  expect(Object.values(ROUTES).flat().sort()).toEqual(served.sort());
});

test('a route that declares no rule cannot be added', () => {
  const app = Fastify();
  guardRoutes(app, {});
  expect(() => app.get('/open', async () => 'hello')).toThrow(
    'who may call it',
  );
});

test('an operator sees no code, and cannot edit an entry or create an event', async () => {
  const {runner, event} = race;
  for (const route of ROUTES.eventStaff.filter(each =>
    /^GET(?!.*live$)/.test(each),
  )) {
    const body = await ok(operator.get(callFor(route, race).path));
    expect(`${route} ${JSON.stringify(body)}`).not.toContain(runner.code);
  }
  const entry = `/participants/${runner.id}`;
  expect(
    await ok(operator.patch(entry, {raceStatus: null})),
  ).not.toHaveProperty('code');
  expect(
    (await operator.patch(entry, {email: 'mine@example.org'})).status,
  ).toBe(403);
  expect((await operator.post('/events', event)).status).toBe(403);
});

test('a participant writes only their own points', async () => {
  const other = await joinRunner(race);
  const participantId = race.runner.id;
  await ok(
    other.post('/points', {
      participantId,
      items: [{...pointAt(server, 7), participantId}],
    }),
  );
  const seqsOf = async id =>
    (await ok(race.organiser.get(`/participants/${id}/points`))).items.map(
      ({seq}) => seq,
    );
  expect(await seqsOf(participantId)).toEqual([1]);
  expect(await seqsOf(other.id)).toEqual([7]);
});

describe('a download link', () => {
  const linkTo = async (staff, file) =>
    (
      await ok(
        staff.post('/downloads', {path: `/events/${race.event.id}/${file}`}),
      )
    ).path;
  const statusOf = async path => (await server.client().get(path)).status;

  test('serves its own path for two minutes', async () => {
    const link = await linkTo(race.organiser, 'log.csv');
    expect(await statusOf(link)).toBe(200);
    expect(await statusOf(link.replace('log.csv', 'codes.csv'))).toBe(401);
    expect(
      await statusOf(await linkTo(race.organiser, 'cards.html?page=1')),
    ).toBe(200);
    server.clock.advance(2 * MINUTE_MS);
    expect(await statusOf(link)).toBe(401);
  });

  test("has its maker's rights, and ends with their session", async () => {
    const maker = await addStaff(race);
    expect(await statusOf(await linkTo(maker, 'codes.csv'))).toBe(403);
    const link = await linkTo(maker, 'log.csv');
    await ok(maker.delete('/auth/session'));
    expect(await statusOf(link)).toBe(401);
  });

  test.each([
    '/events/1',
    '/events/1/live',
    '//elsewhere.invalid/1/log.csv',
    '/events/1/../log.csv',
  ])('is refused for %s', async path => {
    expect((await race.organiser.post('/downloads', {path})).status).toBe(422);
  });
});

describe.each(Object.keys(ROUTES))('for %s', group => {
  test.each(ROUTES[group])('%s', async route => {
    const {method, path} = callFor(route, race, spareOperator.userId);
    const answers = [];
    for (const token of tokens) {
      const headers = token ? {authorization: `Bearer ${token}`} : {};
      const {status, body} = await fetch(server.url + path, {method, headers});
      await body?.cancel();
      answers.push(
        [401, 403, 404].includes(status) || status >= 500 ? status : IN,
      );
    }
    const byCaller = list =>
      list.map((answer, at) => `${CALLERS[at]}: ${answer}`);
    expect(byCaller(answers)).toEqual(byCaller(ANSWERS[group]));
    if (/^DELETE \/(me|auth)/.test(route)) {
      tokens = await freshTokens();
    }
  });
});
