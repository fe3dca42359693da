import {countMarkers, lowBattery, withMarker} from '../../src/live/filters';
import {buildFix, buildRunner} from './builders';

const STALE_OFF_ROUTE_RUNNER = buildRunner({
  marker: 'stale',
  routeStatus: 'off',
});

test('a runner who went stale while off route matches both filters', () => {
  const matchingFilters = Object.values(withMarker).filter(filter =>
    filter.includes(STALE_OFF_ROUTE_RUNNER),
  );
  expect(matchingFilters).toEqual([withMarker.stale, withMarker.off_route]);
});

test('a runner who went stale while off route is in both counts', () => {
  expect(countMarkers([STALE_OFF_ROUTE_RUNNER, buildRunner()])).toMatchObject({
    stale: 1,
    off_route: 1,
    active: 1,
  });
});

test.each([
  [19, 'on_course', true],
  [20, 'on_course', false],
  [null, 'on_course', false],
  [5, 'finished', false],
])(
  'battery %s with race status %s matches the low-battery filter: %s',
  (battery, raceStatus, expectedMatch) => {
    const runner = buildRunner({raceStatus, fix: buildFix({battery})});
    expect(lowBattery.includes(runner)).toBe(expectedMatch);
  },
);
