import {SECOND_MS} from '../../core/clock';
import {measureRoute} from '../../core/route/buildRoute';
import {createTrackingHarness} from './trackerHarness';

jest.useFakeTimers();

const PING_INTERVAL_MS = 15 * SECOND_MS;

let harness;

const recordPoints = async ({pointCount, offRouteM}) => {
  harness.motion.offRouteM = offRouteM;
  await harness.advanceTime(pointCount * PING_INTERVAL_MS);
};

beforeEach(async () => {
  harness = await createTrackingHarness();
  await recordPoints({pointCount: 2, offRouteM: 0});
});

test.each([
  {pointCount: 2, offRouteM: 120, expectedStatus: 'on'},
  {pointCount: 3, offRouteM: 120, expectedStatus: 'off'},
  {pointCount: 3, offRouteM: 70, expectedStatus: 'on'},
])(
  '$pointCount points at $offRouteM m give status $expectedStatus',
  async ({expectedStatus, ...points}) => {
    await recordPoints(points);

    expect(harness.state.routeStatus).toBe(expectedStatus);
  },
);

test('fixes with accuracy above 50 m do not change the status', async () => {
  harness.transformFix = fix => ({...fix, accuracyM: 51});

  await recordPoints({pointCount: 5, offRouteM: 120});

  expect(harness.state.routeStatus).toBe('on');
});

test('going off route shows a notification', async () => {
  await recordPoints({pointCount: 3, offRouteM: 120});

  expect(harness.notificationTitles).toEqual(['You are off route']);
});

test('two points on the route clear the status and its notification', async () => {
  await recordPoints({pointCount: 3, offRouteM: 120});

  await recordPoints({pointCount: 2, offRouteM: 0});

  expect(harness.state.routeStatus).toBe('on');
  expect(harness.notificationTitles).toEqual([]);
});

test('no off-route notification is shown before the start time', async () => {
  harness.race.updateEvent({
    startsAt: harness.clock.iso(100 * PING_INTERVAL_MS),
  });

  await recordPoints({pointCount: 3, offRouteM: 120});

  expect(harness.notificationTitles).toEqual([]);
});

test('the status is computed from the stored route after an offline restart', async () => {
  harness.setPhoneState({airplaneMode: true});
  await harness.restartApp();

  await recordPoints({pointCount: 3, offRouteM: 120});

  expect(harness.state.routeStatus).toBe('off');
});

test('a route replaced mid-race is downloaded and applied', async () => {
  const distantSegment = [
    {lat: 10, lon: 10},
    {lat: 10.01, lon: 10},
  ];
  harness.race.setRoute(measureRoute([distantSegment]));

  await recordPoints({pointCount: 4, offRouteM: 0});

  expect(harness.state.routeStatus).toBe('off');
});
