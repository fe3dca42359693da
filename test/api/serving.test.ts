import {once} from 'node:events';
import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {createServer} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {runInNewContext} from 'node:vm';
import {gzipSync} from 'node:zlib';
import QRCode from 'qrcode';
import {createThrowawayDatabase} from '../../dev/database';
import {migrate} from '../../server/db/migrate';
import {readSettings} from '../../server/settings';
import {explainListenFailure} from '../../server/startError';
import {addEntrant, createRace, signIn} from '../support/builders';
import {serverForFile} from '../support/serverForFile';
import {ok} from '../support/testClient';
import {startTestServer, TEST_ENVIRONMENT} from '../support/testServer';

const dist = mkdtempSync(join(tmpdir(), 'sweepline-'));
mkdirSync(join(dist, 'web/assets'), {recursive: true});
writeFileSync(join(dist, 'web/index.html'), 'the console');
writeFileSync(join(dist, 'web/assets/app.js'), 'its script');
writeFileSync(join(dist, 'web/assets/app.js.gz'), gzipSync('its script'));
writeFileSync(join(dist, 'private.txt'), 'not for the web');
afterAll(() => rmSync(dist, {recursive: true}));

const server = serverForFile({
  consoleDir: join(dist, 'web'),
  environment: {
    PUBLIC_URL: 'http://127.0.0.1:3000/',
    MAP_TILE_URL: 'https://{s}.tiles.example.org/{z}/{x}/{y}.png',
  },
});
const get = path => server.client().get(path);

describe('the console', () => {
  test.each(['/', '/console', '/console/participants/7?eventId=1'])(
    'is served at %s',
    async path => {
      const {body, headers} = await get(path);
      expect(body).toBe('the console');
      expect(headers.get('cache-control')).not.toContain('immutable');
    },
  );

  test('has assets that are kept for ever, and nothing else is served', async () => {
    expect(
      (await get('/assets/app.js')).headers.get('cache-control'),
    ).toContain('immutable');
    for (const path of [
      '/assets/gone.js',
      '/assets/',
      '/assets',
      '/..%2Fprivate.txt',
      '/%00',
    ]) {
      expect(`${path} ${(await get(path)).body.error}`).toMatch(
        / (not_found|invalid)$/,
      );
    }
  });

  test.each([
    ['gzip, br', 'gzip'],
    ['identity', null],
  ])(
    'for Accept-Encoding %s, has an asset with Content-Encoding %s',
    async (acceptEncoding, expectedEncoding) => {
      const {body, headers} = await server
        .client(undefined, {'accept-encoding': acceptEncoding})
        .get('/assets/app.js');
      expect(headers.get('content-encoding')).toBe(expectedEncoding);
      expect(body).toBe('its script');
    },
  );

  test('tells caches that an asset varies with Accept-Encoding', async () => {
    const {headers} = await get('/assets/app.js');
    expect(headers.get('vary')).toBe('accept-encoding');
  });

  test('may load its tiles, over plain http too, and cannot be framed', async () => {
    const {headers} = await get('/');
    const policy = headers.get('content-security-policy');
    expect(policy).toContain(
      "img-src 'self' data: https://*.tiles.example.org;",
    );
    expect(policy).toContain("frame-ancestors 'none'");
    expect(policy).not.toContain('upgrade-insecure-requests');
    expect(headers.has('strict-transport-security')).toBe(false);
    expect((await ok(get('/settings'))).mapTileUrl).toContain('{z}');
  });
});

test.each([
  ['#acde2345', 'ACDE2345', 'sweepline://join?code=ACDE2345'],
  ['#<img src=x>', '', 'sweepline://join'],
  ['', '', 'sweepline://join'],
])(
  'the join page at "%s" shows "%s" and opens %s',
  async (hash, shown, href) => {
    const ids = [...(await ok(get('/join'))).matchAll(/ id="(.+?)"/g)];
    const elements = Object.fromEntries(ids.map(([, id]) => [id, {}]));
    runInNewContext(await ok(get('/join.js')), {
      location: {hash},
      document: {getElementById: id => elements[id]},
      addEventListener: () => {},
    });
    expect(elements).toMatchObject({code: {textContent: shown}, open: {href}});
  },
);

test('the privacy page says whom to write to', async () => {
  expect(await ok(get('/privacy'))).toContain(TEST_ENVIRONMENT.MAIL_FROM);
});

test("cards come in bib order, with the join link's QR code and names as text", async () => {
  const race = await createRace(server);
  await addEntrant(race, {bib: '10', name: '<script>alert(1)</script>'});
  const {code} = await addEntrant(race, {bib: '9'});
  const path = `/events/${race.event.id}/cards.html`;
  const page = await ok(race.organiser.get(path));
  expect(page.match(/(?<=<h2>)\d+/g)).toEqual(['9', '10']);
  expect(page).not.toContain('<script>');
  expect(atob(page.match(/base64,(.+?)"/)[1])).toBe(
    await QRCode.toString(`http://127.0.0.1:3000/join#${code}`, {type: 'svg'}),
  );
  expect(await ok(race.organiser.get(`${path}?page=2`))).toContain(
    'no cards here',
  );
});

test('card order ignores leading zeros in bibs', async () => {
  const race = await createRace(server);
  await addEntrant(race, {bib: '12'});
  await addEntrant(race, {bib: '007'});
  const html = await ok(
    race.organiser.get(`/events/${race.event.id}/cards.html`),
  );
  expect(html.match(/(?<=<h2>)\d+/g)).toEqual(['007', '12']);
});

test('the OpenAPI description says what each call does and who may make it', async () => {
  const {paths} = await ok(get('/openapi.json'));
  const calls = Object.values(paths).flatMap(Object.values);
  expect(calls.filter(({summary}) => !summary)).toEqual([]);
  expect(paths['/codes/redeem'].post.security).toEqual([]);
  expect(paths['/events/{id}'].patch).toMatchObject({
    tags: ["The event's organisers"],
    security: [{token: []}],
  });
});

test('while the database is away, calls get 503 and a time to wait', async () => {
  const database = await createThrowawayDatabase();
  const [doomed] = await Promise.all([
    startTestServer({databaseUrl: database.url}),
    migrate(database.url),
    migrate(database.url),
  ]);
  const organiser = await signIn(doomed);
  expect((await organiser.get('/health')).status).toBe(200);
  await database.drop();
  for (const path of ['/health', '/events']) {
    const {status, headers, body} = await organiser.get(path);
    expect([status, headers.get('retry-after'), body.error]).toEqual([
      503,
      '5',
      'unavailable',
    ]);
  }
  await doomed.close();
});

describe('a start that fails says what to do', () => {
  const listening = async onConnection => {
    const listener = createServer(onConnection).listen(0, '127.0.0.1');
    await once(listener, 'listening');
    const {port} = listener.address();
    return {
      listener,
      port,
      url: `postgres://race:hunter2@127.0.0.1:${port}/race`,
    };
  };

  test.each([
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'localhost'],
    ['SMTP_URL', ''],
    ['SMTP_URL', 'mail.example.org:25'],
    ['MAIL_FROM', undefined],
    ['ORGANISER_EMAILS', ' , '],
    ['ORGANISER_EMAILS', 'a@example.org b@example.org'],
    ['PUBLIC_URL', 'example.org'],
    ['PORT', 'eighty'],
    ['UPLOAD_PORT', '70000'],
    ['TRUSTED_PROXIES', 'true'],
    ['MAP_TILE_URL', 'tiles'],
  ])('for %s=%s', (name, value) => {
    const environment = {
      ...TEST_ENVIRONMENT,
      DATABASE_URL: server.databaseUrl,
      [name]: value,
    };
    expect(() => readSettings(environment)).toThrow(
      new RegExp(`^Set ${name} to .+\\.$`),
    );
  });

  test('for a database that is stopped', async () => {
    const {listener, url} = await listening(socket => socket.destroy());
    await expect(migrate(url)).rejects.toThrow(
      /cannot be reached .* so start it/,
    );
    listener.close();
  });

  test('for a database that does not exist', async () => {
    const database = await createThrowawayDatabase();
    await database.drop();
    await expect(migrate(database.url)).rejects.toThrow(
      /has no database .* so create it/,
    );
  });

  test('for a wrong password, without showing it', async () => {
    // PostgreSQL's ErrorResponse, since the test's own server may trust everyone.
    const fields = Buffer.from('SFATAL\0C28P01\0Mfailed\0\0');
    const refusal = Buffer.from([0x45, 0, 0, 0, fields.length + 4, ...fields]);
    const {listener, url} = await listening(socket =>
      socket.once('data', () => socket.end(refusal)),
    );
    const {message} = await migrate(url).catch(error => error);
    expect(message).toContain('refused the user name or password');
    expect(message).not.toContain('hunter2');
    listener.close();
  });

  test('for a port that is taken', async () => {
    const {listener, port} = await listening();
    const [error] = await once(
      createServer().listen(port, '127.0.0.1'),
      'error',
    );
    expect(
      explainListenFailure(error, {host: '127.0.0.1', port}).message,
    ).toContain(`Port ${port} is taken`);
    listener.close();
  });
});
