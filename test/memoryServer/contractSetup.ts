import {HOUR_MS} from '../../core/clock';
import {refusalOf, statusOf} from '../../src/api/client';
import {createParticipantApi} from '../../src/api/participantApi';
import {addEntrant, signIn} from '../support/builders';
import {createMovableClock} from '../support/movableClock';
import {serverForFile} from '../support/serverForFile';
import {createTestClient, ok} from '../support/testClient';
import {listenOnLoopback, STAFF_TOKEN} from './httpServer';
import {createMemoryServer} from './memoryServer';

export const clock = createMovableClock();

/** Returns an event factory. Each event has its own in-memory server, closed after the test. */
export const setUpMemoryBackend = () => {
  let listener;
  afterEach(() => listener.close());
  return async eventInput => {
    const server = createMemoryServer(clock);
    server.race.updateEvent({...eventInput, status: 'draft'});
    listener = await listenOnLoopback(server);
    const organiser = createTestClient(listener.url, STAFF_TOKEN);
    return {url: listener.url, organiser, event: server.race.event, server};
  };
};

/** Returns an event factory. All events share one real server. */
export const setUpRealBackend = () => {
  const server = serverForFile({clock});
  let organiser;
  beforeAll(async () => {
    organiser = await signIn(server);
  });
  return async eventInput => {
    const event = await ok(organiser.post('/events', eventInput));
    return {url: server.url, organiser, event, server};
  };
};

/** Creates a draft event with one participant, and redeems the code as device `phone-a`. */
export const joinNewEvent = async (createEvent, {startsInMs = 0} = {}) => {
  const race = await createEvent({
    name: 'Ridge Trail',
    startsAt: clock.iso(startsInMs),
    endsAt: clock.iso(startsInMs + 8 * HOUR_MS),
    timeZone: 'UTC',
  });
  const {organiser, event} = race;
  const {id, code} = await addEntrant(race, {name: 'Zoë Müller', bib: '020'});
  const api = createParticipantApi(race.url);
  const redeemed = await api.redeem(code, 'phone-a');
  const getItems = async path => (await ok(organiser.get(path))).items;
  return {
    ...race,
    api,
    code,
    redeemed,
    token: redeemed.token,
    eventPath: `/events/${event.id}`,
    resetDevice: () => ok(organiser.post(`/participants/${id}/reset-device`)),
    getParticipant: () => ok(organiser.get(`/participants/${id}`)),
    getAlerts: () => getItems(`/alerts?eventId=${event.id}`),
    getStoredSeqs: async () =>
      (await getItems(`/participants/${id}/points`)).map(({seq}) => seq),
  };
};

export const buildPoint = (seq, lat = 45) => ({
  seq,
  ts: clock.iso(),
  lat,
  lon: 6,
  accuracyM: 8,
  speedMs: null,
  battery: null,
});

/** Resolves to the status and error body of a failed `request`, or to null if it succeeds. */
export const getFailure = request =>
  request.then(
    () => null,
    error => ({status: statusOf(error), ...refusalOf(error)}),
  );
