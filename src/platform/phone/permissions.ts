import type notifeeApi from '@notifee/react-native';
import type {Linking} from 'react-native';
import type * as PermissionsLibrary from 'react-native-permissions';
import type {Spec as RaceKeeper} from '../specs/NativeRaceKeeper';
import type {
  Device,
  Permissions,
  PhoneAccess,
  SettingsPage,
} from '../trackerPorts';

type PermissionParts = {
  os: Device['os'];
  library: typeof PermissionsLibrary;
  notifee: typeof notifeeApi;
  keeper: RaceKeeper;
  linking: Pick<Linking, 'sendIntent'>;
};

type LocationAccess = Pick<PhoneAccess, 'location' | 'precise'>;

/** What Android and iOS do differently. */
type System = {
  checkLocation(): Promise<LocationAccess>;
  askWhileUsing(): Promise<unknown>;
  askAlways(): Promise<unknown>;
  /** Any other page opens the app's own settings. */
  pages: Partial<Record<SettingsPage, () => Promise<void>>>;
};

const NO_ACCESS: LocationAccess = {location: 'denied', precise: false};

const createAndroidSystem = ({
  library,
  notifee,
  linking,
}: PermissionParts): System => {
  const {
    ACCESS_FINE_LOCATION: fine,
    ACCESS_COARSE_LOCATION: coarse,
    ACCESS_BACKGROUND_LOCATION: background,
  } = library.PERMISSIONS.ANDROID;
  return {
    async checkLocation() {
      const status = await library.checkMultiple([fine, coarse, background]);
      const precise = status[fine] === 'granted';
      if (!precise && status[coarse] !== 'granted') {
        return NO_ACCESS;
      }
      // Before Android 10 there is no such permission, and any grant covers the background.
      const always = ['granted', 'unavailable'].includes(status[background]);
      return {location: always ? 'always' : 'while_using', precise};
    },
    // Android ignores a request for fine alone, or for background with the others.
    askWhileUsing: () => library.requestMultiple([fine, coarse]),
    askAlways: () => library.request(background),
    pages: {
      location: () =>
        linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
      battery_saver: () =>
        linking.sendIntent('android.settings.BATTERY_SAVER_SETTINGS'),
      battery_optimisation: () => notifee.openBatteryOptimizationSettings(),
      power_manager: async () => {
        // `openPowerManagerSettings` is a silent no-op when `activity` is null.
        const {activity} = await notifee.getPowerManagerInfo();
        return activity
          ? notifee.openPowerManagerSettings()
          : library.openSettings('application');
      },
    },
  };
};

const createIosSystem = ({library}: PermissionParts): System => {
  const {LOCATION_WHEN_IN_USE, LOCATION_ALWAYS} = library.PERMISSIONS.IOS;
  return {
    async checkLocation() {
      // The accuracy check rejects unless location is granted.
      if ((await library.check(LOCATION_WHEN_IN_USE)) !== 'granted') {
        return NO_ACCESS;
      }
      const always = (await library.check(LOCATION_ALWAYS)) === 'granted';
      return {
        location: always ? 'always' : 'while_using',
        precise: (await library.checkLocationAccuracy()) === 'full',
      };
    },
    askWhileUsing: () => library.request(LOCATION_WHEN_IN_USE),
    async askAlways() {
      // Asked for Always first, iOS reports it granted when the person chose While Using.
      if ((await library.request(LOCATION_WHEN_IN_USE)) === 'granted') {
        await library.request(LOCATION_ALWAYS);
      }
    },
    pages: {},
  };
};

export const createPermissions = (parts: PermissionParts): Permissions => {
  const {os, library, notifee, keeper} = parts;
  const system =
    os === 'android' ? createAndroidSystem(parts) : createIosSystem(parts);
  return {
    async check() {
      const [access, status, notifications, batteryOptimised] =
        await Promise.all([
          system.checkLocation(),
          keeper.getStatus(),
          library.checkNotifications(),
          notifee.isBatteryOptimizationEnabled(),
        ]);
      return {
        ...access,
        locationOn: status.locationOn,
        batterySaver: status.batterySaver,
        notifications: notifications.status === 'granted',
        batteryOptimised,
      };
    },
    async askWhileUsing() {
      await system.askWhileUsing();
    },
    async askAlways() {
      await system.askAlways();
    },
    async askNotifications() {
      await library.requestNotifications(['alert', 'sound']);
    },
    openSettings(page) {
      const openOwnPage = (): Promise<void> =>
        library.openSettings(page === 'notifications' ? page : 'application');
      // Some makers' phones lack Android's standard pages.
      return system.pages[page]?.().catch(openOwnPage) ?? openOwnPage();
    },
  };
};
