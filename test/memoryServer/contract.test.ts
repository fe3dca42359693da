import {once} from 'node:events';
import {get} from 'node:http';
import {createParser} from 'eventsource-parser';
import {unpackRunner} from '../../core/api/live';
import {HOUR_MS} from '../../core/clock';
import {wanderingCourse} from '../../dev/simulation/courses';
import {toGpx} from '../../dev/simulation/gpx';
import {ok} from '../support/testClient';
import {
  buildPoint,
  clock,
  getFailure,
  joinNewEvent,
  setUpMemoryBackend,
  setUpRealBackend,
} from './contractSetup';

const VALID_GPX = toGpx([wanderingCourse({lengthM: 2000})]);

const uploadGpx = ({organiser, eventPath}, gpx) =>
  organiser.post(`${eventPath}/route?fileName=a.gpx`, Buffer.from(gpx));

const readFirstStreamEvent = async ({url, eventPath, organiser}) => {
  const request = get(`${url}${eventPath}/live`, {
    headers: {authorization: `Bearer ${organiser.token}`},
  });
  const [response] = await once(request, 'response');
  return new Promise(resolve => {
    const parser = createParser({onEvent: resolve});
    response.setEncoding('utf8').on('data', parser.feed);
  }).finally(() => response.destroy());
};

describe.each([
  ['in-memory server', setUpMemoryBackend],
  ['real server', setUpRealBackend],
])('%s', (_name, setUpBackend) => {
  const createEvent = setUpBackend();
  const joinEvent = (options = {}) => joinNewEvent(createEvent, options);
  const startTracking = async () => {
    const context = await joinEvent();
    await context.api.changeState(context.token, {state: 'tracking'});
    return context;
  };

  test('redeem returns the participant, the event, nextSeq and serverTime', async () => {
    const {redeemed} = await joinEvent();
    expect(redeemed).toMatchObject({
      participant: {name: 'Zoë Müller', bib: '020', state: 'joined'},
      event: {name: 'Ridge Trail', pingIntervalS: 15},
      nextSeq: 1,
      serverTime: clock.iso(),
    });
  });

  test('redeem rejects an unknown code with 404', async () => {
    const {api} = await joinEvent();
    const failure = await getFailure(api.redeem('WRONG234', 'phone-a'));
    expect(failure).toMatchObject({status: 404, error: 'not_found'});
  });

  test('redeem rejects a second device with 409', async () => {
    const {api, code} = await joinEvent();
    const failure = await getFailure(api.redeem(code, 'phone-b'));
    expect(failure).toMatchObject({status: 409, error: 'bound_elsewhere'});
  });

  test('a second redeem by the same device revokes the first token', async () => {
    const {api, code, token} = await joinEvent();
    await api.redeem(code, 'phone-a');
    expect(await getFailure(api.me(token))).toMatchObject({status: 401});
  });

  test('upload ignores a duplicate seq', async () => {
    const {api, token, getStoredSeqs} = await startTracking();
    await api.upload(token, {items: [buildPoint(1), buildPoint(2)]});
    await api.upload(token, {items: [buildPoint(2), buildPoint(3)]});
    expect(await getStoredSeqs()).toEqual([1, 2, 3]);
  });

  test('upload rejects an invalid point and stores the rest', async () => {
    const {api, token} = await startTracking();
    const items = [buildPoint(1, 91), buildPoint(2)];
    expect(await api.upload(token, {items})).toMatchObject({
      highestSeq: 2,
      rejected: [{seq: 1, reason: 'invalid_lat'}],
    });
  });

  test('upload rejects 21 items with 400', async () => {
    const {api, token} = await startTracking();
    const items = Array.from({length: 21}, (_, index) => buildPoint(index + 1));
    const failure = await getFailure(api.upload(token, {items}));
    expect(failure).toMatchObject({status: 400});
  });

  test('`latest` updates the position without being stored', async () => {
    const {api, token, getParticipant, getStoredSeqs} = await startTracking();
    const latest = buildPoint(50, 45.05);
    await api.upload(token, {items: [buildPoint(1)], latest});
    expect((await getParticipant()).lastLat).toBe(45.05);
    expect(await getStoredSeqs()).toEqual([1]);
  });

  test('`latest` counts toward nextSeq', async () => {
    const {api, code, token} = await startTracking();
    await api.upload(token, {items: [buildPoint(1)], latest: buildPoint(50)});
    expect((await api.redeem(code, 'phone-a')).nextSeq).toBe(51);
  });

  test('a device reset revokes the token', async () => {
    const {api, token, resetDevice} = await startTracking();
    await resetDevice();
    const failure = await getFailure(api.upload(token, {items: []}));
    expect(failure).toMatchObject({status: 401, error: expect.any(String)});
  });

  test('after a device reset, seqs queued before it do not collide with new ones', async () => {
    const {api, code, resetDevice, getStoredSeqs} = await startTracking();
    await resetDevice();
    const {token, nextSeq} = await api.redeem(code, 'phone-a');
    await api.upload(token, {items: [buildPoint(nextSeq)]});
    await api.upload(token, {items: [buildPoint(1), buildPoint(5000)]});
    expect(await getStoredSeqs()).toEqual([1, 5000, nextSeq]);
  });

  test('START two hours before a draft event fails with 409', async () => {
    const {api, token} = await joinEvent({startsInMs: 2 * HOUR_MS});
    const failure = await getFailure(
      api.changeState(token, {state: 'tracking'}),
    );
    expect(failure).toMatchObject({status: 409, error: 'too_early'});
  });

  test('STOP with `withdrawing` sets the race status', async () => {
    const {api, token, getParticipant} = await startTracking();
    await api.changeState(token, {state: 'stopped', withdrawing: true});
    expect((await getParticipant()).raceStatus).toBe('withdrawing');
  });

  test.each(['acknowledged', 'resolved'])(
    'an SOS retry leaves an %s alert unchanged',
    async state => {
      const {api, token, organiser} = await joinEvent();
      const {id} = await api.raiseSos(token, {clientId: 'a'});
      await ok(organiser.patch(`/alerts/${id}`, {state}));
      expect(await api.raiseSos(token, {clientId: 'a'})).toEqual({id, state});
      expect((await api.upload(token, {items: []})).sos).toBe(state);
    },
  );

  test('an SOS with a new clientId reopens the unresolved alert', async () => {
    const {api, token, organiser, getAlerts} = await joinEvent();
    const {id} = await api.raiseSos(token, {clientId: 'a', lat: 45, lon: 6});
    await ok(organiser.patch(`/alerts/${id}`, {state: 'acknowledged'}));
    await api.raiseSos(token, {clientId: 'b', lat: 46, lon: 6});
    expect(await getAlerts()).toMatchObject([{id, state: 'open', lat: 46}]);
  });

  test('upload responses repeat a message until it is confirmed', async () => {
    const {api, token, organiser, eventPath} = await joinEvent();
    await ok(organiser.post(`${eventPath}/messages`, {text: 'Shelter'}));
    await api.upload(token, {items: []});
    const {messages} = await api.upload(token, {items: []});
    expect(messages).toMatchObject([{text: 'Shelter'}]);
    const confirmedMessageIds = [messages[0].id];
    const response = await api.upload(token, {items: [], confirmedMessageIds});
    expect(response.messages).toEqual([]);
  });

  test('START and uploads leave the revision unchanged', async () => {
    const {api, token, redeemed} = await startTracking();
    const {revision} = await api.upload(token, {items: [buildPoint(1)]});
    expect(revision).toBe(redeemed.revision);
  });

  test('a route upload changes the revision and the served route', async () => {
    const context = await joinEvent();
    const {api, token, redeemed} = context;
    const {id} = await ok(uploadGpx(context, VALID_GPX));
    expect((await api.me(token)).revision).not.toBe(redeemed.revision);
    expect((await api.route(token)).id).toBe(id);
  });

  test('a GPX file without points fails with 422', async () => {
    const {status} = await uploadGpx(await joinEvent(), '<gpx></gpx>');
    expect(status).toBe(422);
  });

  test('a readiness report is stored', async () => {
    const {api, token, getParticipant} = await joinEvent();
    const report = {
      os: 'ios',
      location: 'while_using',
      precise: true,
      locationOn: true,
      notifications: false,
      batterySaver: false,
      batteryOptimised: false,
      battery: null,
    };
    await api.reportReadiness(token, report);
    expect((await getParticipant()).readiness).toMatchObject(report);
  });

  test('releasing a code frees it for another device', async () => {
    const {api, code, token} = await joinEvent();
    await api.releaseCode(token);
    expect(await getFailure(api.redeem(code, 'phone-b'))).toBeNull();
  });

  test('releasing a code after START fails with 409', async () => {
    const {api, token} = await startTracking();
    const failure = await getFailure(api.releaseCode(token));
    expect(failure).toMatchObject({status: 409});
  });

  test('leaving stops tracking and keeps the device binding', async () => {
    const {api, token, getParticipant} = await startTracking();
    await api.leave(token);
    const participant = await getParticipant();
    expect(participant).toMatchObject({state: 'stopped', deviceId: 'phone-a'});
  });

  test.each([
    ['an upload', 403, ({api, token}) => api.upload(token, {items: []})],
    ['an SOS', 403, ({api, token}) => api.raiseSos(token, {})],
    ['a redeem', 410, ({api, code}) => api.redeem(code, 'phone-a')],
  ])('a closed event rejects %s with %i', async (_, status, sendRequest) => {
    const context = await joinEvent();
    await ok(context.organiser.patch(context.eventPath, {status: 'closed'}));
    const failure = await getFailure(sendRequest(context));
    expect(failure).toMatchObject({status, error: 'ended'});
  });

  test('the live stream starts with a snapshot', async () => {
    const context = await startTracking();
    await context.api.upload(context.token, {items: [buildPoint(1, 45.007)]});
    const {event, data} = await readFirstStreamEvent(context);
    const {rows, origin} = JSON.parse(data);
    expect(event).toBe('snapshot');
    expect(unpackRunner(rows[0], origin).fix.lat).toBeCloseTo(45.007, 4);
  });
});
