import {HOUR_MS, SECOND_MS} from '../../core/clock';
import {rescueText} from '../../src/live/rescueText';
import {
  buildAlert,
  buildEvent,
  formatIsoAgo,
  NOW,
  TWO_COURSE_EVENT,
} from './builders';

const PARTICIPANT = {
  name: 'Zoë Müller',
  bib: '020',
  courseId: '1',
  phone: '+44 7700 900200',
  lastLat: 45.923456,
  lastLon: -6.87,
  lastPointAt: formatIsoAgo(40 * SECOND_MS),
  lastBattery: 14,
  accuracyM: 8,
  routeDistanceM: 12,
  progressOptionsM: [4000],
  place: {name: 'Les Houches', distanceM: 2400, direction: 'NE'},
  waypoint: {name: 'Col de Voza', distanceM: 300, direction: 'S'},
  alerts: [buildAlert(), buildAlert({type: 'stale', state: 'resolved'})],
};

const getLines = (overrides = {}, event = buildEvent()) =>
  rescueText({...PARTICIPANT, ...overrides}, event, NOW).split('\n');

test('the text gives identity, position, fix age in event time, kilometre and landmarks', () => {
  expect(getLines()).toEqual([
    'Zoë Müller, bib 020, Ridge Trail',
    'Alert: SOS',
    'Position: 45.92346, -6.87000, accurate to 8 m',
    'Last fix: Sat 11:59:20, 40 s ago',
    'Route: km 4.0',
    'Nearest place: 2.4 km NE of Les Houches',
    'Nearest waypoint: 300 m S of Col de Voza',
    'Phone: +44 7700 900200, battery 14%',
  ]);
});

test('ambiguous progress lists every candidate kilometre', () => {
  expect(getLines({progressOptionsM: [4000, 25_000]})).toContain(
    'Route: km 4.0 or km 25.0',
  );
});

test('a fix beyond the threshold gives its distance from the route', () => {
  expect(getLines({routeDistanceM: 320})).toContain(
    'Route: km 4.0, 320 m off the route',
  );
});

test('an event with two courses names the course', () => {
  expect(getLines({}, TWO_COURSE_EVENT)).toContain('Route: Marathon, km 4.0');
});

test('a fix from the previous day gives its weekday and age', () => {
  expect(getLines({lastPointAt: formatIsoAgo(13 * HOUR_MS)})).toContain(
    'Last fix: Fri 23:00:00, 13 h 0 min ago',
  );
});

test('latitude and longitude 0 are a known position', () => {
  expect(getLines({lastLat: 0, lastLon: 0})).toContain(
    'Position: 0.00000, 0.00000, accurate to 8 m',
  );
});

test('without a fix, the position is unknown and dependent lines are omitted', () => {
  const withoutFix = {
    lastLat: null,
    lastLon: null,
    lastPointAt: null,
    lastBattery: null,
    accuracyM: null,
    routeDistanceM: null,
    progressOptionsM: [],
    place: null,
    waypoint: null,
  };
  expect(getLines(withoutFix)).toEqual([
    'Zoë Müller, bib 020, Ridge Trail',
    'Alert: SOS',
    'Position: unknown',
    'Phone: +44 7700 900200',
  ]);
});
