import {HOUR_MS} from '../../core/clock';
import {shifted} from '../../core/geo';
import {toGpx} from '../../dev/simulation/gpx';
import {createRace, joinRunner} from '../support/builders';
import {ok} from '../support/testClient';
import {startTestServer} from '../support/testServer';

let server, race, organiser, base;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  race = await createRace(server);
  organiser = race.organiser;
  base = `/events/${race.event.id}`;
});

const KESWICK = {lat: 54.6, lon: -3.1333};
const at = (northM, eastM = 0) => shifted(KESWICK, northM, eastM);
const upload = (line, waypoints = [], query = '') =>
  organiser.post(
    `${base}/route?fileName=fell.gpx${query}`,
    Buffer.from(toGpx([line], waypoints)),
  );
const checkpoints = async () =>
  (await ok(organiser.get(`${base}/checkpoints`))).items;

test('a refused file leaves the old route with the phones', async () => {
  const runner = await joinRunner(race);
  expect((await runner.get('/me/route')).status).toBe(404);
  const route = await ok(upload([at(0), at(1000), at(2000)]));

  expect((await upload([])).status).toBe(422);

  expect(route).toMatchObject({
    lengthM: expect.closeTo(2000, 1),
    pointCount: 3,
  });
  expect(await ok(runner.get('/me/route'))).toMatchObject({
    id: route.id,
    points: [{distanceM: 0}, {distanceM: route.lengthM}],
  });
});

test('the map gets the towns around the route', async () => {
  const {id} = await ok(upload([at(0), at(2000)]));
  const {places} = await ok(organiser.get(`/routes/${id}`));
  expect(places.map(({name}) => name)).toContain('Keswick');
});

test('a waypoint near the route is an unstaffed checkpoint at each pass', async () => {
  await ok(
    upload(
      [at(0), at(3000), at(0)],
      [
        {name: 'Bridge', ...at(1000, 40)},
        {name: 'Car park', ...at(1000, 900)},
      ],
    ),
  );
  expect(await checkpoints()).toMatchObject([
    {name: 'Bridge', distanceM: 1000, staffed: false},
    {name: 'Bridge', distanceM: 5000, staffed: false},
  ]);
});

test('on a new route, checkpoints keep their place and take its kilometres', async () => {
  const marks = [
    {name: 'Bridge', ...at(1000)},
    {name: 'Gate', ...at(1500)},
  ];
  await ok(upload([at(0), at(4000)], marks));
  const cutoffAt = server.clock.iso(HOUR_MS);
  await ok(
    organiser.post(`${base}/checkpoints`, {
      name: 'Hut',
      distanceM: 2000,
      staffed: true,
      cutoffAt,
    }),
  );
  await ok(
    organiser.post(`${base}/checkpoints`, {name: 'Summit', distanceM: 3900}),
  );
  const [bridge, , hut] = await checkpoints();

  const {warnings} = await ok(upload([at(-500), at(3000)], marks.slice(0, 1)));

  expect(await checkpoints()).toMatchObject([
    {id: bridge.id, distanceM: 1500},
    {id: hut.id, distanceM: 2500, staffed: true, cutoffAt},
    {name: 'Summit'},
  ]);
  expect(warnings).toEqual([
    expect.stringContaining('Summit, which now stands at km 3.5'),
  ]);
});

test('a checkpoint is changed and removed, and never lies beyond the finish', async () => {
  const add = distanceM =>
    organiser.post(`${base}/checkpoints`, {name: 'Hut', distanceM});
  expect((await add(500)).body.message).toMatch(/route first/);
  await ok(upload([at(0), at(2000)]));
  expect((await add(2500)).body.message).toBe('The route is only 2.0 km long.');
  const {id} = await ok(add(500));

  expect(
    await ok(
      organiser.patch(`/checkpoints/${id}`, {cutoffAt: '2027-07-03T14:00'}),
    ),
  ).toMatchObject({
    distanceM: 500,
    cutoffAt: '2027-07-03T12:00:00.000Z',
  });
  await ok(organiser.delete(`/checkpoints/${id}`));
  expect(await checkpoints()).toEqual([]);
});

test('each course has its own route, name and start', async () => {
  const startsAt = server.clock.iso(HOUR_MS);
  const short = await ok(
    organiser.post(`${base}/courses`, {name: '5 km', startsAt}),
  );
  await ok(upload([at(0), at(9000)]));
  const route = await ok(
    upload([at(0), at(5000)], [], `&courseId=${short.id}`),
  );
  const runner = await joinRunner(race, {courseId: short.id});

  expect((await ok(runner.get('/me/route'))).id).toBe(route.id);
  expect((await organiser.post(`${base}/courses`, {name: '5K'})).status).toBe(
    409,
  );
  expect(
    (
      await organiser.patch(`/courses/${short.id}`, {
        startsAt: server.clock.iso(-HOUR_MS),
      })
    ).status,
  ).toBe(422);
  expect(
    await ok(organiser.patch(`/courses/${short.id}`, {name: 'Fun run'})),
  ).toMatchObject({name: 'Fun run', startsAt});
});

test('only a spare course can be removed', async () => {
  const main = `/courses/${race.event.courses[0].id}`;
  expect((await organiser.delete(main)).body.error).toBe('last_course');
  const spare = await ok(organiser.post(`${base}/courses`, {name: 'Spare'}));
  await joinRunner(race);
  expect((await organiser.delete(main)).body.error).toBe('course_in_use');
  expect((await organiser.delete(`/courses/${spare.id}`)).status).toBe(204);
});

test('the finish waypoint of a loop creates no checkpoint at the start', async () => {
  const loop = [at(0), at(1000), at(1000, 1000), at(0, 1000), at(0)];
  await ok(upload(loop, [{...at(0), name: 'Finish'}]));
  expect(await checkpoints()).toMatchObject([
    {distanceM: expect.closeTo(4000, -1)},
  ]);
});

test('two passes of a waypoint within 500 m create one checkpoint, at the closer pass', async () => {
  const finishChute = [at(0, 80), at(1150, 80), at(1150), at(1000)];
  await ok(upload(finishChute, [{...at(1000), name: 'Finish'}]));
  expect(await checkpoints()).toMatchObject([
    {distanceM: expect.closeTo(1380, -1)},
  ]);
});
