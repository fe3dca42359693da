import {SECOND_MS} from '../../core/clock';
import {indexCourse, wanderingCourse} from '../../dev/simulation/courses';
import {toGpx} from '../../dev/simulation/gpx';
import {besideRoute} from '../../dev/simulation/runner';
import {addStaff, createRace, joinRunner} from '../support/builders';
import type {JoinedRunner, Race, SignedIn} from '../support/builders';
import {runWithRunnersLocked, waitForBlockedQuery} from '../support/rowLocks';
import {serverForFile} from '../support/serverForFile';
import {ok} from '../support/testClient';
import {waitUntil} from '../support/waitUntil';
import {buildPoint} from './points';

const POSITION = {lat: 45.9237, lon: 6.8694};
const COURSE = wanderingCourse({lengthM: 5000});

const server = serverForFile();
let race: Race;
let operator: SignedIn;
let runner: JoinedRunner;

beforeAll(async () => {
  race = await createRace(server);
  operator = await addStaff(race);
  await ok(
    race.organiser.post(
      `/events/${race.event.id}/route?fileName=course.gpx`,
      Buffer.from(toGpx([COURSE])),
    ),
  );
});

beforeEach(async () => {
  runner = await joinRunner(race);
});

const raiseSos = (body = {}) => ok(runner.post('/alerts', body));

const setAlertState = (staff: SignedIn, alertId: string, state: string) =>
  ok(staff.patch(`/alerts/${alertId}`, {state}));

const getUnresolvedAlerts = async () => {
  const {items} = await ok(operator.get(`/alerts?eventId=${race.event.id}`));
  return items.filter(alert => alert.participantId === runner.id);
};

const getPushRecipientIds = (alertId: string) =>
  server.push.sent
    .filter(({payload}) => payload.alertId === alertId)
    .map(({staffId}) => staffId);

const countOperatorPushes = (alertId: string) =>
  getPushRecipientIds(alertId).filter(id => id === operator.userId).length;

const waitForMarkerAt = ({lat, lon}: typeof POSITION) =>
  waitUntil(async () => {
    const participant = await ok(operator.get(`/participants/${runner.id}`));
    expect(participant).toMatchObject({lastLat: lat, lastLon: lon});
  });

const takeSosMail = (staff: SignedIn) =>
  server.mailer.take(staff.email, new RegExp(`SOS from bib ${runner.bib}`));

describe('POST /alerts', () => {
  test('opens an SOS for a phone that is not tracking', async () => {
    await raiseSos(POSITION);
    expect(await getUnresolvedAlerts()).toMatchObject([
      {type: 'sos', state: 'open', silent: false, ...POSITION},
    ]);
  });

  test('uses the last uploaded point when the request has no position', async () => {
    await ok(runner.post('/points', {items: [buildPoint(race, 1, POSITION)]}));
    expect(await raiseSos()).toMatchObject(POSITION);
  });

  test('drops an invalid position and still opens the SOS', async () => {
    expect(await raiseSos({lat: 999, lon: 'east'})).toMatchObject({
      state: 'open',
      lat: null,
      lon: null,
    });
  });

  test("moves the runner's marker to the position of the SOS", async () => {
    await raiseSos(POSITION);
    await waitForMarkerAt(POSITION);
  });

  test('sets the distance along the route from the position of the SOS', async () => {
    await raiseSos({...indexCourse(COURSE).placeAt(3000), accuracyM: 5});
    await waitUntil(async () => {
      const [{progressM}] = await getUnresolvedAlerts();
      expect(progressM).toBeCloseTo(3000, -1);
    });
  });

  test.each([
    ['1.7 km off the route', 1700, 5],
    ['with accuracyM 2000', 0, 2000],
  ])(
    'sets no distance along the route for a position %s',
    async (_, offsetM, accuracyM) => {
      const position = besideRoute(indexCourse(COURSE), 3000, offsetM);
      await raiseSos({...position, accuracyM});
      await waitForMarkerAt(position);
      expect(await getUnresolvedAlerts()).toMatchObject([{progressM: null}]);
    },
  );

  test('copies no distance along the route from a last point that is off the route', async () => {
    const {lat, lon} = besideRoute(indexCourse(COURSE), 3000, 1700);
    await ok(
      runner.post('/points', {items: [buildPoint(race, 1, {lat, lon})]}),
    );
    expect(await raiseSos()).toMatchObject({progressM: null});
  });

  test("succeeds while the same phone's upload is blocked", async () => {
    const {upload} = await runWithRunnersLocked(
      server.db,
      [runner],
      async () => {
        const blockedUpload = runner.post('/points', {
          items: [buildPoint(race, 1)],
        });
        await waitForBlockedQuery(server.db);
        expect(await raiseSos(POSITION)).toMatchObject({state: 'open'});
        return {upload: blockedUpload};
      },
    );
    await ok(upload);
  });

  test('has no rate limit', async () => {
    const statuses = new Set();
    for (let index = 0; index < 100; index++) {
      statuses.add(
        (await runner.post('/alerts', {clientId: `press-${index}`})).status,
      );
    }
    expect(statuses).toEqual(new Set([200]));
  });
});

describe('a retry with the same clientId', () => {
  test('creates one alert when the requests are concurrent', async () => {
    await Promise.all(
      Array.from({length: 10}, () => raiseSos({clientId: 'first'})),
    );
    expect(await getUnresolvedAlerts()).toMatchObject([{version: 1}]);
  });

  test.each(['acknowledged', 'resolved'])(
    'leaves the alert %s',
    async state => {
      const {id} = await raiseSos({clientId: 'first'});
      await setAlertState(operator, id, state);
      expect(await raiseSos({clientId: 'first'})).toMatchObject({id, state});
    },
  );

  test('adds a position that the first request lacked', async () => {
    const {id} = await raiseSos({clientId: 'first'});
    expect(await raiseSos({clientId: 'first', ...POSITION})).toMatchObject({
      id,
      ...POSITION,
    });
  });

  test("moves the runner's marker to a newer position", async () => {
    await raiseSos({clientId: 'first', lat: 45, lon: 6});
    server.clock.advance(SECOND_MS);
    await raiseSos({clientId: 'first', ...POSITION});
    await waitForMarkerAt(POSITION);
  });

  test('sends no second push', async () => {
    const {id} = await raiseSos({clientId: 'first'});
    await raiseSos({clientId: 'first'});
    expect(countOperatorPushes(id)).toBe(1);
  });
});

describe('a request with a new clientId', () => {
  test('reopens an acknowledged alert at the new position', async () => {
    const {id} = await raiseSos({clientId: 'first', lat: 45, lon: 6});
    await setAlertState(operator, id, 'acknowledged');
    expect(await raiseSos({clientId: 'second', ...POSITION})).toMatchObject({
      id,
      state: 'open',
      acknowledgedBy: null,
      ...POSITION,
    });
  });

  test('sends another push', async () => {
    const {id} = await raiseSos({clientId: 'first'});
    await raiseSos({clientId: 'second'});
    expect(countOperatorPushes(id)).toBe(2);
  });

  test('opens a new alert after the first is resolved', async () => {
    const first = await raiseSos({clientId: 'first'});
    await setAlertState(operator, first.id, 'resolved');
    const second = await raiseSos({clientId: 'second'});
    expect(second.id).not.toBe(first.id);
  });
});

describe('SOS notifications', () => {
  test('are pushed to each staff member', async () => {
    const {id} = await raiseSos();
    expect(getPushRecipientIds(id).sort()).toEqual(
      [race.organiser.userId, operator.userId].sort(),
    );
  });

  test('are mailed to each staff member with a link to the console', async () => {
    await raiseSos();
    for (const staff of [race.organiser, operator]) {
      expect((await takeSosMail(staff)).text).toContain(
        `/console/alerts?eventId=${race.event.id}`,
      );
    }
  });

  test('contain no coordinates', async () => {
    await raiseSos(POSITION);
    const notifications = [await takeSosMail(operator), server.push.sent];
    expect(JSON.stringify(notifications)).not.toMatch(/45\.92|6\.86/);
  });
});

describe('PATCH /alerts/:id', () => {
  test('records one of two concurrent acknowledgements', async () => {
    const {id} = await raiseSos();
    const [first, second] = await Promise.all(
      [operator, race.organiser].map(staff =>
        setAlertState(staff, id, 'acknowledged'),
      ),
    );
    expect(first).toMatchObject({state: 'acknowledged', version: 2});
    expect(second).toEqual(first);
  });

  test('resolves an alert that is acknowledged and resolved concurrently', async () => {
    const {id} = await raiseSos();
    await Promise.all([
      setAlertState(operator, id, 'resolved'),
      setAlertState(race.organiser, id, 'acknowledged'),
    ]);
    expect(await getUnresolvedAlerts()).toEqual([]);
  });

  test('does not move a resolved alert back to acknowledged', async () => {
    const {id} = await raiseSos();
    await setAlertState(operator, id, 'resolved');
    expect(
      await setAlertState(race.organiser, id, 'acknowledged'),
    ).toMatchObject({state: 'resolved', resolvedBy: operator.userId});
  });

  test('returns 409 when the alert was raised again after raisedAt', async () => {
    const {id, raisedAt} = await raiseSos({clientId: 'first'});
    server.clock.advance(SECOND_MS);
    await raiseSos({clientId: 'second'});
    expect(
      await operator.patch(`/alerts/${id}`, {state: 'resolved', raisedAt}),
    ).toMatchObject({status: 409, body: {error: 'raised_again'}});
  });

  test('is reported to the phone in its next upload response', async () => {
    const {id} = await raiseSos();
    await setAlertState(operator, id, 'acknowledged');
    expect((await ok(runner.post('/points', {items: []}))).sos).toBe(
      'acknowledged',
    );
  });
});
