import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {DAY_MS, SECOND_MS} from '../../core/clock';
import {createSmtpMailer} from '../../server/mail/smtpMailer';
import {addEntrant, createRace, signIn} from '../support/builders';
import {waitUntil} from '../support/waitUntil';
import {RecordingMailer} from '../support/recordingMailer';
import {ok} from '../support/testClient';
import {ORGANISER, startTestServer} from '../support/testServer';
import {createThrowawayDatabase} from '../../dev/database';

const inbox = new RecordingMailer();
let holdSlowMail = Promise.resolve();
let slowMailsSeen = 0;
let smtp;
let smtpPort = 0;
let mailer;
let database;
let server;
let race;

const startSmtp = async () => {
  smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: async ({address}, _session, done) => {
      if (address.startsWith('slow')) {
        slowMailsSeen += 1;
        await holdSlowMail;
      }
      done(
        address.startsWith('nobody')
          ? Object.assign(new Error('No such user'), {responseCode: 550})
          : null,
      );
    },
    onData: async (stream, {envelope}, done) => {
      const {subject, text, html} = await simpleParser(stream);
      await inbox.send({
        to: envelope.rcptTo.map(({address}) => address).join(),
        subject,
        text,
        html,
      });
      done();
    },
  }).on('error', () => {});
  await new Promise(resolve => smtp.listen(smtpPort, '127.0.0.1', resolve));
  smtpPort = smtp.server.address().port;
};
const stopSmtp = () => new Promise(resolve => smtp.close(resolve));
const startServer = async () => {
  server = {
    ...(await startTestServer({
      mailer,
      databaseUrl: database.url,
      clock: server?.clock,
    })),
    mailer: inbox,
  };
};

const mailing = (method, body) =>
  ok(
    server
      .client(race.organiser.token)
      [method](`/events/${race.event.id}/codes/send`, body),
  );
const progressReaches = wanted =>
  waitUntil(async () => expect(await mailing('get')).toMatchObject(wanted));
const mailsTo = address => inbox.sent.filter(({to}) => to === address);
const asTimePasses = check =>
  waitUntil(() => {
    server.clock.advance(SECOND_MS / 4);
    return check();
  });

beforeAll(async () => {
  await startSmtp();
  mailer = createSmtpMailer(`smtp://127.0.0.1:${smtpPort}`, 'race@example.org');
  database = await createThrowawayDatabase();
  await startServer();
});
beforeEach(async () => {
  race = await createRace(server);
  inbox.sent.length = 0;
});
afterAll(async () => {
  await server.close();
  mailer.close();
  await stopSmtp();
  await database.drop();
});

test('a code mail has the code, the link and the local start, as text and HTML', async () => {
  const {code} = await addEntrant(race, {
    email: 'zoe@example.org',
    name: 'Zoë <b>',
  });
  await ok(
    race.organiser.patch(`/events/${race.event.id}`, {
      name: 'Trail\r\nBcc: spy@example.org',
    }),
  );
  await mailing('post');
  const {text, html} = await inbox.take('zoe@example.org');
  for (const part of [text, html]) {
    expect(part).toContain(`https://track.example.org/join#${code}`);
    expect(part).toContain('Saturday 12 June 2027 at 10:00');
  }
  expect(text).toContain('Zoë <b>');
  expect(html).toContain('Zoë &lt;b&gt;');
});

test('each person is mailed once, unless they are named', async () => {
  const {id} = await addEntrant(race, {email: 'once@example.org'});
  await addEntrant(race);
  await progressReaches({unsent: 1, noAddress: 1});
  await Promise.all([mailing('post'), mailing('post', {})]);
  await progressReaches({unsent: 0, queued: 0, sent: 1});
  expect(await mailing('post')).toMatchObject({queued: 0, sent: 1});
  expect(mailsTo('once@example.org')).toHaveLength(1);

  await mailing('post', {participantIds: [id]});
  await progressReaches({sent: 1});
  expect(mailsTo('once@example.org')).toHaveLength(2);
});

test('a refused address is named with the reason, and is mailed once corrected', async () => {
  const {id, bib} = await addEntrant(race, {email: 'nobody@example.org'});
  await addEntrant(race, {email: 'fine@example.org'});
  await mailing('post');
  await progressReaches({
    sent: 1,
    failures: [{participantId: id, bib, reason: '550 No such user'}],
  });

  await ok(
    race.organiser.patch(`/participants/${id}`, {email: 'right@example.org'}),
  );
  await progressReaches({unsent: 1, failures: []});
  await mailing('post');
  await progressReaches({sent: 2});
  expect(inbox.sent.map(({to}) => to)).toEqual([
    'fine@example.org',
    'right@example.org',
  ]);
});

test('urgent mail does not wait behind code mail', async () => {
  let release;
  holdSlowMail = new Promise(resolve => (release = resolve));
  for (let count = 0; count < 10; count++) {
    await addEntrant(race, {email: `slow${count}@example.org`});
  }
  await mailing('post');
  await waitUntil(() => expect(slowMailsSeen).toBeGreaterThan(0));
  await signIn(server);
  expect(await mailing('get')).toMatchObject({queued: 10});
  release();
  await progressReaches({sent: 10});
});

test('mail outlasts a mail server that is down, and a restart', async () => {
  await addEntrant(race, {email: 'patient@example.org'});
  await stopSmtp();
  expect(
    (await server.client().post('/auth/code', {email: ORGANISER})).status,
  ).toBe(204);
  await mailing('post');
  await progressReaches({
    queued: 1,
    failures: [],
    delay: expect.stringContaining('keeps trying'),
  });

  await server.close();
  await startSmtp();
  await startServer();
  await asTimePasses(() =>
    expect(inbox.sent.map(({to}) => to).sort()).toEqual([
      ORGANISER,
      'patient@example.org',
    ]),
  );
});

test('a mail that fails for a day is given up, and can be sent again', async () => {
  const {id} = await addEntrant(race, {email: 'late@example.org'});
  await stopSmtp();
  await mailing('post');
  await progressReaches({delay: expect.any(String)});
  server.clock.advance(DAY_MS);
  await progressReaches({
    queued: 0,
    failed: 1,
    failures: [{participantId: id}],
  });
  await startSmtp();
  await mailing('post');
  await progressReaches({sent: 1, failures: []});
  expect(mailsTo('late@example.org')).toHaveLength(1);
});

test('two servers share a mailing and double no mail', async () => {
  const second = await startTestServer({
    mailer,
    databaseUrl: database.url,
    clock: server.clock,
  });
  const addresses = Array.from(
    {length: 100},
    (_, bib) => `bib${bib}@example.org`,
  );
  const file = [
    'bib,name,email',
    ...addresses.map((email, bib) => `${bib},Runner,${email}`),
  ].join('\n');
  await ok(
    race.organiser.post(
      `/events/${race.event.id}/participants/import`,
      Buffer.from(file),
    ),
  );
  await Promise.all([
    mailing('post'),
    ok(
      second
        .client(race.organiser.token)
        .post(`/events/${race.event.id}/codes/send`),
    ),
  ]);
  await progressReaches({sent: 100});
  await second.close();
  expect(inbox.sent.map(({to}) => to).sort()).toEqual(addresses.sort());
});
