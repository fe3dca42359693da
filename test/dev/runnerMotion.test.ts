import {EVENT_DEFAULTS} from '../../core/api/events';
import {shifted} from '../../core/geo';
import {advancePosition, toLatLon} from '../../dev/page/handset/runnerMotion';
import {indexCourse} from '../../dev/simulation/courses';

test('leaving a route of switchbacks exceeds the off-route threshold', () => {
  const switchbacks = indexCourse(
    Array.from({length: 40}, (_, index) =>
      shifted({lat: 45, lon: 6}, index * 30, (index % 2) * 100),
    ),
  );

  const position = advancePosition(
    {progressM: switchbacks.lengthM / 2, offsetM: 0},
    'leave_route',
    10,
  );

  expect(
    switchbacks.getDistanceM(toLatLon(switchbacks, position)),
  ).toBeGreaterThan(EVENT_DEFAULTS.offRouteThresholdM);
});

test('running returns to the route before progress resumes', () => {
  expect(advancePosition({progressM: 500, offsetM: 100}, 'run', 10)).toEqual({
    progressM: 500,
    offsetM: 0,
  });
});
