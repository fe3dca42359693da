import {bootPhone, settled} from './nativeSide';

const coords = {latitude: 45.9, longitude: 6.87, accuracy: 8, speed: 2.5};
const rawFix = {
  timestamp: 1000,
  lat: 45.9,
  lon: 6.87,
  accuracyM: 8,
  speedMs: 2.5,
};

test('start-up neither prompts nor locates', () => {
  const {RNCGeolocation} = bootPhone('android').native;
  expect(RNCGeolocation.setConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({
      skipPermissionRequests: true,
      locationProvider: 'playServices',
      authorizationLevel: 'always',
    }),
  );
  expect(RNCGeolocation.requestAuthorization).not.toHaveBeenCalled();
  expect(RNCGeolocation.startObserving).not.toHaveBeenCalled();
});

test("a watch overrides the library's 100 m filter, low accuracy and cached fixes", async () => {
  const {ports, native} = bootPhone('android');
  ports.location.watch(15_000, jest.fn());
  await settled();
  expect(native.RNCGeolocation.startObserving).toHaveBeenCalledWith(
    expect.objectContaining({
      enableHighAccuracy: true,
      distanceFilter: 0,
      maximumAge: 0,
      interval: 15_000,
    }),
  );
  expect(native.RNCGeolocation.requestAuthorization).not.toHaveBeenCalled();
});

test('fixes from both sources arrive, also after an error, until the watch ends', () => {
  const {ports, native, keeper, emit} = bootPhone('ios');
  const onFix = jest.fn();
  const deliver = () => {
    emit('geolocationDidChange', {timestamp: 1000, coords});
    keeper.events.emit('fix', {...coords, timestamp: 2000, speed: -1});
  };

  const unwatch = ports.location.watch(15_000, onFix);
  emit('geolocationError', {code: 2});
  deliver();
  unwatch();
  deliver();

  expect(onFix.mock.calls).toEqual([
    [rawFix],
    [{...rawFix, timestamp: 2000, speedMs: null}],
  ]);
  expect(native.RNCGeolocation.stopObserving).toHaveBeenCalledTimes(1);
});

test('a new watch takes its own interval', () => {
  const {ports, native} = bootPhone('android');
  ports.location.watch(15_000, jest.fn())();
  ports.location.watch(30_000, jest.fn());
  expect(native.RNCGeolocation.startObserving).toHaveBeenLastCalledWith(
    expect.objectContaining({interval: 30_000}),
  );
});

test.each([
  ['granted', 1],
  ['denied', 0],
])(
  'with Always %s on iOS, the library makes %i requests of its own',
  async (always, requests) => {
    const {ports, native} = bootPhone('ios');
    native.RNPermissions.check.mockImplementation(async name =>
      name.endsWith('ALWAYS') ? always : 'granted',
    );
    ports.location.watch(15_000, jest.fn());
    await settled();
    expect(native.RNCGeolocation.requestAuthorization).toHaveBeenCalledTimes(
      requests,
    );
  },
);
