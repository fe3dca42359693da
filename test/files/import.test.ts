import {createRace} from '../support/builders';
import {ok} from '../support/testClient';
import {startTestServer} from '../support/testServer';

let server, organiser, event;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  ({organiser, event} = await createRace(server));
});

const send = (file, step = '') =>
  organiser.post(
    `/events/${event.id}/participants/import${step}`,
    Buffer.from(file),
  );
const field = async () =>
  (await ok(organiser.get(`/participants?eventId=${event.id}`))).items;

const first =
  'Bib,Name,Emergency contact\n042,Åsa Linde,Per 07700 900301\nA7,Mia Holt,Jo 07700 900302';

test('a preview says what would happen, and changes nothing', async () => {
  expect(await ok(send(first, '/preview'))).toMatchObject({
    added: 2,
    updated: 0,
    firstRows: [{bib: '042'}, {bib: 'A7'}],
  });
  expect(await field()).toEqual([]);
});

test('importing again updates by bib, and keeps codes, phones and contacts', async () => {
  await ok(send(first));
  await ok(organiser.post(`/events/${event.id}/codes`));
  const [{code}] = await field();
  const {token} = await ok(
    server.client().post('/codes/redeem', {code, deviceId: 'phone'}),
  );

  const answer = await ok(
    send(
      'Bib,Name,Emergency contact\n042,Åsa Lindé,\na7,Mia Holt,Al 07700 900303\n9,Tom Ash,',
    ),
  );

  expect(answer).toEqual({added: 1, updated: 2});
  expect(await field()).toMatchObject([
    {
      bib: '042',
      name: 'Åsa Lindé',
      emergencyContact: 'Per 07700 900301',
      code,
      state: 'joined',
    },
    {bib: 'A7', emergencyContact: 'Al 07700 900303'},
    {bib: '9', code: null},
  ]);
  expect((await server.client(token).get('/me')).status).toBe(200);
});

test.each([
  ['42,Åsa Linde', 'only by leading zeros'],
  ['042,Tom Ash', 'already has a code, issued to Åsa Linde'],
  ['5,Tom Ash', 'duplicate: row 2'],
  ['005,Tom Ash', 'duplicate: row 2'],
])('the row "%s" refuses the whole file', async (row, cause) => {
  await ok(send(first));
  await ok(organiser.post(`/events/${event.id}/codes`));
  const before = await field();

  expect(await send(`Bib,Name\n5,Ida Berg\n${row}`)).toMatchObject({
    status: 422,
    body: {problems: [{row: 3, message: expect.stringContaining(cause)}]},
  });
  expect(await field()).toEqual(before);
});

test('one file sent twice at once enters everyone once', async () => {
  const answers = await Promise.all([ok(send(first)), ok(send(first))]);
  expect(answers.map(({added}) => added).sort()).toEqual([0, 2]);
});

test('a list places people on courses, and a later one moves them', async () => {
  const short = await ok(
    organiser.post(`/events/${event.id}/courses`, {name: '10 km'}),
  );
  await ok(send('Bib,Name,Distance\n1,Ann,10K\n2,Bo,10K'));
  await ok(send('Bib,Name,Distance\n2,Bo,Main course'));
  expect((await field()).map(({courseId}) => courseId)).toEqual([
    short.id,
    event.courses[0].id,
  ]);
});
