import {shifted} from '../../core/geo';
import {toGpx} from '../../dev/simulation/gpx';
import {createRace, startRunner} from '../support/builders';
import {ok} from '../support/testClient';

const TRAILHEAD = {lat: 45.92371, lon: 6.86943};

export const pointAt = (server, seq, northM = 0) => ({
  seq,
  ts: server.clock.iso(),
  accuracyM: 8,
  ...shifted(TRAILHEAD, northM, 0),
});

/** A live race with one of everything that an id can name. */
export const furnishRace = async server => {
  const race = await createRace(server);
  const post = (path, body) =>
    ok(race.organiser.post(`/events/${race.event.id}${path}`, body));
  const gpx = toGpx(
    [[TRAILHEAD, shifted(TRAILHEAD, 5000, 0)]],
    [{name: 'Spring', ...shifted(TRAILHEAD, 300, 0)}],
  );
  const route = await post('/route?fileName=ridge.gpx', Buffer.from(gpx));
  const course = await post('/courses', {name: 'Short'});
  const checkpoint = await post('/checkpoints', {
    name: 'Col',
    distanceM: 2000,
    courseId: race.event.courses[0].id,
  });
  const runner = await startRunner(race, {
    email: 'runner@example.org',
    phone: '+33 6 39 98 12 34',
  });
  await ok(
    runner.post('/points', {
      items: [{...pointAt(server, 1, 100), speedMs: 2.5, battery: 71}],
    }),
  );
  const alert = await ok(runner.post('/alerts', shifted(TRAILHEAD, 100, 0)));
  const message = await post('/messages', {text: 'Storm coming'});
  return {...race, route, course, checkpoint, runner, alert, message};
};

/** Turns "GET /routes/:id" into a call on that race's own route. */
export const callFor = (route, race, userId = '999999') => {
  const [method, pattern] = route.split(' ');
  const owners = {
    events: race.event,
    participants: race.runner,
    alerts: race.alert,
    courses: race.course,
    routes: race.route,
    checkpoints: race.checkpoint,
    messages: race.message,
  };
  const path = pattern
    .replace(/^\/(\w+)\/:id/, (_, kind) => `/${kind}/${owners[kind].id}`)
    .replace(':userId', userId);
  return {method, path: `${path}?eventId=${race.event.id}`};
};
