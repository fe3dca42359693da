import type {EventInput, StaffEvent} from '../../core/api/events';
import type {Participant, ParticipantInput} from '../../core/api/participants';
import type {StaffRole} from '../../core/api/staff';
import {HOUR_MS} from '../../core/clock';
import {ok} from './testClient';
import type {TestClient} from './testClient';
import {ORGANISER} from './testServer';
import type {TestServer} from './testServer';

export type SignedIn = TestClient & {userId: string; email: string};
export type Race = {server: TestServer; organiser: SignedIn; event: StaffEvent};
export type Entrant = Participant & {code: string};
export type JoinedRunner = TestClient & {
  id: string;
  bib: string;
  code: string;
  deviceId: string;
};

let serial = 0;

export const mailedSignInCode = async (
  server: TestServer,
  email: string,
  client = server.client(),
): Promise<string> => {
  await ok(client.post('/auth/code', {email}));
  const {subject} = await server.mailer.take(email, /sign-in code/);
  return subject.match(/\d{6,}/)![0];
};

export const signIn = async (
  server: TestServer,
  email = ORGANISER,
): Promise<SignedIn> => {
  const code = await mailedSignInCode(server, email);
  const {token, staff} = await ok(
    server.client().post('/auth/session', {email, code}),
  );
  return {...server.client(token), userId: staff.userId, email};
};

/** A signed-in organiser with an event that starts now. It is live unless `draft`. */
export const createRace = async (
  server: TestServer,
  {
    draft = false,
    organiserEmail = ORGANISER,
    ...input
  }: Partial<EventInput> & {draft?: boolean; organiserEmail?: string} = {},
): Promise<Race> => {
  const organiser = await signIn(server, organiserEmail);
  const created = await ok(
    organiser.post('/events', {
      name: 'Ridge Trail',
      startsAt: server.clock.iso(),
      endsAt: server.clock.iso(8 * HOUR_MS),
      timeZone: 'Europe/Paris',
      ...input,
    }),
  );
  const event = draft
    ? created
    : await ok(organiser.patch(`/events/${created.id}`, {status: 'live'}));
  return {server, organiser, event};
};

export const closeEvent = ({organiser, event}: Race): Promise<StaffEvent> =>
  ok(organiser.patch(`/events/${event.id}`, {status: 'closed'}));

export const addStaff = async (
  {server, organiser, event}: Race,
  role: StaffRole = 'operator',
): Promise<SignedIn> => {
  const email = `${role}${++serial}@example.org`;
  await ok(organiser.post(`/events/${event.id}/staff`, {email, role}));
  return signIn(server, email);
};

/** A participant who has a code and no phone yet. */
export const addEntrant = async (
  {organiser, event}: Race,
  input: Partial<ParticipantInput> = {},
): Promise<Entrant> => {
  const bib = String(1000 + ++serial);
  const {id} = await ok(
    organiser.post(`/events/${event.id}/participants`, {
      name: `Runner ${bib}`,
      bib,
      emergencyContact: 'Home +44 7700 900123',
      ...input,
    }),
  );
  await ok(organiser.post(`/events/${event.id}/codes`));
  return ok(organiser.get(`/participants/${id}`));
};

/** A client for a new participant's phone, which has redeemed its code. */
export const joinRunner = async (
  race: Race,
  input: Partial<ParticipantInput> = {},
): Promise<JoinedRunner> => {
  const {id, bib, code} = await addEntrant(race, input);
  const deviceId = `phone-${id}`;
  const {token} = await ok(
    race.server.client().post('/codes/redeem', {code, deviceId}),
  );
  return {...race.server.client(token), id, bib, code, deviceId};
};

/** The same, after START. */
export const startRunner = async (
  race: Race,
  input: Partial<ParticipantInput> = {},
): Promise<JoinedRunner> => {
  const runner = await joinRunner(race, input);
  await ok(runner.patch('/me', {state: 'tracking'}));
  return runner;
};
