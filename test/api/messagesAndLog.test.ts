import {
  addEntrant,
  addStaff,
  createRace,
  startRunner,
} from '../support/builders';
import {serverForFile} from '../support/serverForFile';
import {ok} from '../support/testClient';

const server = serverForFile();
let race;
let operator;
let path;
const itemsOf = async listPath => (await ok(operator.get(listPath))).items;
beforeEach(async () => {
  race = await createRace(server);
  operator = await addStaff(race);
  path = `/events/${race.event.id}`;
});

describe('a message', () => {
  const send = message => operator.post(`${path}/messages`, message);
  const inboxOf = async (runner, confirmedMessageIds) =>
    (
      await ok(runner.post('/points', {items: [], confirmedMessageIds}))
    ).messages.map(({text}) => text);

  test('reaches everyone, a course or named runners, and nobody else', async () => {
    const course = await ok(
      race.organiser.post(`${path}/courses`, {name: 'Short'}),
    );
    const long = await startRunner(race);
    const short = await startRunner(race, {courseId: course.id});
    const stranger = await startRunner(await createRace(server));
    await ok(send({text: 'All'}));
    const toCourse = await ok(send({text: 'Short', courseId: course.id}));
    await ok(send({text: 'You', participantIds: [long.id, long.id]}));

    expect(await inboxOf(long)).toEqual(['All', 'You']);
    expect(await inboxOf(short)).toEqual(['All', 'Short']);
    expect(await inboxOf(stranger)).toEqual([]);
    await inboxOf(short, [toCourse.id]);
    expect(await itemsOf(`${path}/messages`)).toMatchObject([
      {text: 'You', recipients: 1, received: 0, sentByEmail: operator.email},
      {text: 'Short', recipients: 1, received: 1},
      {text: 'All', recipients: 2, received: 0},
    ]);
  });

  test('lists who has not confirmed it, people with no phone included', async () => {
    const runner = await startRunner(race);
    const noPhone = await addEntrant(race);
    const {id} = await ok(send({text: 'Shelter'}));
    await inboxOf(await startRunner(await createRace(server)), [id]);
    expect(await itemsOf(`/messages/${id}/waiting`)).toEqual([
      runner.id,
      noPhone.id,
    ]);
    expect(await inboxOf(runner, [id])).toEqual([]);
    expect(await itemsOf(`/messages/${id}/waiting`)).toEqual([noPhone.id]);
    expect(await itemsOf(`${path}/messages`)).toMatchObject([
      {recipients: 2, received: 1},
    ]);
  });

  test('is refused when it is empty or its audience is unclear', async () => {
    const own = await addEntrant(race);
    const foreign = await addEntrant(await createRace(server));
    const statuses = [];
    for (const bad of [
      {text: ' '},
      {participantIds: []},
      {participantIds: [own.id, foreign.id]},
      {courseId: foreign.courseId},
      {courseId: own.courseId, participantIds: [own.id]},
    ]) {
      statuses.push((await send({text: 'Hello', ...bad})).status);
    }
    expect(statuses).toEqual([400, 400, 422, 422, 422]);
    expect(await itemsOf(`${path}/messages`)).toEqual([]);
  });
});

describe('the incident log', () => {
  test('keeps a note with who wrote it, when and about whom', async () => {
    const {id: participantId, bib} = await addEntrant(race);
    const note = await ok(
      operator.post(`${path}/log`, {text: 'Limping', participantId}),
    );
    expect(note).toMatchObject({
      kind: 'note',
      text: 'Limping',
      staffEmail: operator.email,
      at: server.clock.iso(),
      bib,
    });
    expect(await itemsOf(`${path}/log?participantId=${participantId}`)).toEqual(
      [note],
    );
  });

  test("takes no note about another event's participant", async () => {
    const {id: participantId} = await addEntrant(await createRace(server));
    expect(
      (await operator.post(`${path}/log`, {text: 'Who?', participantId}))
        .status,
    ).toBe(422);
  });

  test('comes in pages, newest first', async () => {
    const first = await itemsOf(`${path}/log?limit=2`);
    const second = await itemsOf(`${path}/log?limit=2&before=${first[1].id}`);
    expect([...first, ...second].map(({text}) => text)).toEqual([
      `Made ${operator.email} an operator`,
      'Set the event live',
      'Created the event',
    ]);
  });

  test('cannot be rewritten, even in SQL', async () => {
    const {db} = server;
    await expect(
      db.updateTable('incidentLog').set({text: ''}).execute(),
    ).rejects.toThrow('append-only');
    await expect(db.deleteFrom('incidentLog').execute()).rejects.toThrow(
      'append-only',
    );
  });
});
