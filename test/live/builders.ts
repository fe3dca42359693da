import {searchable} from '../../src/live/search';

export const NOW = Date.parse('2027-06-12T10:00:00Z');
export const PROPERTY_OPTIONS = {seed: 1, numRuns: 50};

export const formatIsoAgo = (ageMs: number) =>
  new Date(NOW - ageMs).toISOString();

export const buildEvent = (overrides = {}) => ({
  id: '1',
  name: 'Ridge Trail',
  offRouteThresholdM: 75,
  erasedAt: null,
  utcOffsets: [{from: '2027-06-01T00:00:00Z', minutes: 120}],
  courses: [{id: '1', name: 'Marathon'}],
  ...overrides,
});

export const TWO_COURSE_EVENT = buildEvent({
  courses: [
    {id: '1', name: 'Marathon'},
    {id: '2', name: 'Half'},
  ],
});

export const buildFix = (overrides = {}) => ({
  lat: 45.9,
  lon: 6.9,
  at: NOW,
  progressM: 4000,
  battery: 80,
  ...overrides,
});

export const buildRunner = ({
  id = '1',
  bib = id,
  name = `Runner ${id}`,
  ...overrides
} = {}) => ({
  id,
  name,
  ...searchable(bib, name),
  index: 0,
  courseId: '1',
  state: 'tracking',
  raceStatus: 'on_course',
  routeStatus: 'on',
  stale: false,
  notMoving: false,
  marker: 'active',
  fix: buildFix(),
  ...overrides,
});

/** The participant's id and bib default to the alert's `id`. */
export const buildAlert = ({id = '1', ...overrides} = {}) => ({
  id,
  type: 'sos',
  state: 'open',
  version: 1,
  participantId: id,
  courseId: '1',
  bib: id,
  name: `Runner ${id}`,
  raisedAt: formatIsoAgo(0),
  silent: false,
  lat: 45.9,
  lon: 6.9,
  accuracyM: 8,
  positionAt: formatIsoAgo(0),
  progressM: 4000,
  paceMs: 3,
  ...overrides,
});
