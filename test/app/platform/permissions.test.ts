import {PERMISSIONS} from 'react-native-permissions/mock';
import {createPermissions} from '../../../src/platform/phone/permissions';
import {bootPhone, createKeeper} from './nativeSide';

// Jest resolves the library's iOS files, so Android is handed a stand-in for all of it.
describe('Android', () => {
  const FINE = 'android.permission.ACCESS_FINE_LOCATION';
  const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
  const BACKGROUND = 'android.permission.ACCESS_BACKGROUND_LOCATION';

  const createFixture = (
    fine = 'granted',
    coarse = 'granted',
    background = 'granted',
  ) => {
    const parts = {
      os: 'android',
      keeper: createKeeper(),
      linking: {sendIntent: jest.fn(async () => {})},
      notifee: {
        isBatteryOptimizationEnabled: async () => true,
        openBatteryOptimizationSettings: jest.fn(async () => {}),
        getPowerManagerInfo: jest.fn(async () => ({activity: null})),
        openPowerManagerSettings: jest.fn(async () => {}),
      },
      library: {
        PERMISSIONS,
        checkMultiple: async () => ({
          [FINE]: fine,
          [COARSE]: coarse,
          [BACKGROUND]: background,
        }),
        checkNotifications: async () => ({status: 'denied'}),
        request: jest.fn(),
        requestMultiple: jest.fn(),
        openSettings: jest.fn(async () => {}),
      },
    };
    return {...parts, permissions: createPermissions(parts)};
  };

  test.each([
    ['denied', 'denied', 'denied', 'denied', false],
    ['denied', 'denied', 'unavailable', 'denied', false],
    ['denied', 'granted', 'granted', 'always', false],
    ['granted', 'granted', 'denied', 'while_using', true],
    ['granted', 'granted', 'granted', 'always', true],
    ['granted', 'granted', 'unavailable', 'always', true],
  ])(
    'fine %s, coarse %s and background %s read as %s',
    async (fine, coarse, background, location, precise) => {
      const {permissions} = createFixture(fine, coarse, background);
      expect(await permissions.check()).toMatchObject({location, precise});
    },
  );

  test('a check reads the switches and never prompts', async () => {
    const {permissions, keeper, library} = createFixture();
    Object.assign(keeper.status, {locationOn: false, batterySaver: true});
    expect(await permissions.check()).toMatchObject({
      locationOn: false,
      batterySaver: true,
      batteryOptimised: true,
      notifications: false,
    });
    expect(library.request).not.toHaveBeenCalled();
    expect(library.requestMultiple).not.toHaveBeenCalled();
  });

  test('fine and coarse are asked for together, and background alone', async () => {
    const {permissions, library} = createFixture();
    await permissions.askWhileUsing();
    await permissions.askAlways();
    expect(library.requestMultiple.mock.calls).toEqual([[[FINE, COARSE]]]);
    expect(library.request.mock.calls).toEqual([[BACKGROUND]]);
  });

  test("a fault opens its own settings page, or the app's where the phone has none", async () => {
    const {permissions, library, linking, notifee} = createFixture();
    await permissions.openSettings('location');
    await permissions.openSettings('battery_optimisation');
    expect(linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.LOCATION_SOURCE_SETTINGS',
    );
    expect(notifee.openBatteryOptimizationSettings).toHaveBeenCalled();

    linking.sendIntent.mockRejectedValue(new Error('No such page'));
    await permissions.openSettings('battery_saver');
    await permissions.openSettings('notifications');
    expect(library.openSettings.mock.calls).toEqual([
      ['application'],
      ['notifications'],
    ]);
  });

  test('power_manager opens the vendor activity when one exists', async () => {
    const {permissions, notifee} = createFixture();
    notifee.getPowerManagerInfo.mockResolvedValue({
      activity: 'BatteryActivity',
    });
    await permissions.openSettings('power_manager');
    expect(notifee.openPowerManagerSettings).toHaveBeenCalledTimes(1);
  });

  test('power_manager opens the application settings when no vendor activity exists', async () => {
    const {permissions, library} = createFixture();
    await permissions.openSettings('power_manager');
    expect(library.openSettings.mock.calls).toEqual([['application']]);
  });
});

describe('iOS', () => {
  const WHEN_IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE';
  const ALWAYS = 'ios.permission.LOCATION_ALWAYS';

  test.each([
    ['blocked', 'blocked', null, 'denied', false],
    ['granted', 'blocked', 'full', 'while_using', true],
    ['granted', 'granted', 'reduced', 'always', false],
    ['granted', 'granted', 'full', 'always', true],
  ])(
    'When In Use %s, Always %s and accuracy %s read as %s',
    async (whenInUse, always, accuracy, location, precise) => {
      const {ports, native} = bootPhone('ios');
      native.RNPermissions.check.mockImplementation(async name =>
        name === ALWAYS ? always : whenInUse,
      );
      native.RNPermissions.checkLocationAccuracy.mockImplementation(
        async () => accuracy ?? Promise.reject(new Error('Blocked')),
      );
      expect(await ports.permissions.check()).toEqual({
        location,
        precise,
        locationOn: true,
        notifications: true,
        batterySaver: false,
        batteryOptimised: false,
      });
    },
  );

  test.each([
    ['granted', [WHEN_IN_USE, ALWAYS]],
    ['blocked', [WHEN_IN_USE]],
  ])(
    'Always is asked for only after When In Use is granted (%s)',
    async (answer, asked) => {
      const {ports, native} = bootPhone('ios');
      native.RNPermissions.request.mockResolvedValue(answer);
      await ports.permissions.askAlways();
      expect(native.RNPermissions.request.mock.calls.flat()).toEqual(asked);
    },
  );
});
