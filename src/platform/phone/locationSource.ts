import type Geolocation from '@react-native-community/geolocation';
import type {KeeperFix, Spec as RaceKeeper} from '../specs/NativeRaceKeeper';
import type {
  Device,
  LocationSource,
  Permissions,
  RawFix,
} from '../trackerPorts';

type LocationParts = {
  os: Device['os'];
  geolocation: typeof Geolocation;
  keeper: RaceKeeper;
  permissions: Permissions;
};

const UNKNOWN_SPEED = -1;

const toRawFix = (fix: KeeperFix): RawFix => ({
  timestamp: fix.timestamp,
  lat: fix.latitude,
  lon: fix.longitude,
  accuracyM: fix.accuracy,
  speedMs: fix.speed < 0 ? null : fix.speed,
});

/** The watch outlives an error, and the tracker shows "No GPS" from the age of its last fix. */
const carryOn = (): void => {};

export const createLocationSource = ({
  os,
  geolocation,
  keeper,
  permissions,
}: LocationParts): LocationSource => {
  geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'always',
    // Android's own provider ignores the interval. The library falls back to it by itself.
    locationProvider: 'playServices',
  });

  // On iOS the library allows background fixes only inside its own request for Always.
  // Once Always is granted, that request shows no prompt.
  const allowBackgroundFixes = async (): Promise<void> => {
    if (os === 'ios' && (await permissions.check()).location === 'always') {
      geolocation.requestAuthorization(carryOn, carryOn);
    }
  };

  return {
    watch(intervalMs, onFix) {
      const keeperFixes = keeper.onFix(fix => onFix(toRawFix(fix)));
      const watchId = geolocation.watchPosition(
        ({coords, timestamp}) => {
          const speed = coords.speed ?? UNKNOWN_SPEED;
          onFix(toRawFix({...coords, speed, timestamp}));
        },
        carryOn,
        {
          enableHighAccuracy: true,
          distanceFilter: 0,
          maximumAge: 0,
          interval: intervalMs,
          fastestInterval: intervalMs,
          useSignificantChanges: false,
        },
      );
      allowBackgroundFixes().catch(carryOn);
      return () => {
        keeperFixes.remove();
        geolocation.clearWatch(watchId);
      };
    },
  };
};
