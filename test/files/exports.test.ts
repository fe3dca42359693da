import {parse} from 'csv-parse/sync';
import {MINUTE_MS} from '../../core/clock';
import {generateJoinCode} from '../../server/codes/generateCodes';
import {readGpx} from '../../server/courses/readGpx';
import {addEntrant, createRace, startRunner} from '../support/builders';
import {ok} from '../support/testClient';
import {startTestServer} from '../support/testServer';

let server, race, base;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  race = await createRace(server);
  base = `/events/${race.event.id}`;
});

const sheet = async name =>
  parse(await ok(race.organiser.get(`${base}/${name}.csv`)), {columns: true});

test('the codes open in a spreadsheet with their accents, and no formula', async () => {
  const first = await addEntrant(race, {bib: '042', name: 'Lindé, Åsa'});
  const second = await addEntrant(race, {bib: '@1', name: '=1+1'});
  const response = await fetch(`${server.url}${base}/codes.csv`, {
    headers: {authorization: `Bearer ${race.organiser.token}`},
  });
  expect(Buffer.from(await response.arrayBuffer()).toString()).toBe(
    `\uFEFFBib,Name,Code\r\n042,"Lindé, Åsa",${first.code}\r\n'@1,'=1+1,${second.code}\r\n`,
  );
});

test('a join code starts and ends with a letter, so a spreadsheet cannot parse it as a number or date', () => {
  const codes = Array.from({length: 1000}, generateJoinCode);
  const invalidCodes = codes.filter(
    code => !/^[A-Z][A-Z\d]{6}[A-Z]$/.test(code),
  );
  expect(invalidCodes).toEqual([]);
});

test('the roll call lists a large field once each, and says who is out', async () => {
  const runner = await startRunner(race, {bib: 'A1'});
  const rows = Array.from({length: 1999}, (_, bib) => `${bib},Runner ${bib}`);
  await ok(
    race.organiser.post(
      `${base}/participants/import`,
      Buffer.from(['Bib,Name', ...rows].join('\n')),
    ),
  );

  const rollCall = await sheet('roll-call');

  expect(rollCall).toHaveLength(2000);
  expect(rollCall.filter(row => row['Still out'] === 'yes')).toMatchObject([
    {Bib: runner.bib, Status: 'on course'},
  ]);
});

test('the log says who wrote what, and when', async () => {
  const note = await ok(
    race.organiser.post(`${base}/log`, {
      text: '-2 °C on the ridge\nSweep sent',
    }),
  );
  expect((await sheet('log'))[0]).toMatchObject({
    UTC: note.at,
    Entry: "'-2 °C on the ridge\nSweep sent",
    By: race.organiser.email,
  });
});

test('a trail reads back as GPX, with no line across a silence', async () => {
  const runner = await startRunner(race, {name: 'Bo <b> & \x07Co'});
  const items = [20, 19, 2, 1].map((minutesAgo, step) => ({
    seq: step + 1,
    ts: server.clock.iso(-minutesAgo * MINUTE_MS),
    lat: 45 + step / 1000,
    lon: 6,
    accuracyM: 5,
  }));
  await ok(runner.post('/points', {items}));

  const file = await ok(
    race.organiser.get(`/participants/${runner.id}/trail.gpx`),
  );

  expect(file).toContain('Bo &lt;b&gt; &amp;');
  expect(await readGpx(Buffer.from(file))).toMatchObject({
    pointCount: 4,
    lengthM: expect.closeTo(222.4, 1),
  });
});
