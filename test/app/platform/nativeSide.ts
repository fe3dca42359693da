import {EventEmitter} from 'node:events';

const resolving = (value?) => jest.fn(async () => value);
const listening = () => ({addListener: jest.fn(), removeListeners: jest.fn()});

export const createKeeper = () => {
  const events = new EventEmitter();
  const subscribeTo = name => listener => {
    events.on(name, listener);
    return {remove: () => events.off(name, listener)};
  };
  const status = {running: true, locationOn: true, batterySaver: false};
  return {
    events,
    status,
    getBuildSettings: () => ({
      serverUrl: 'https://race.example/',
      canShowMap: true,
    }),
    getStatus: async () => status,
    start: resolving(),
    stop: resolving(),
    onTick: subscribeTo('tick'),
    onFix: subscribeTo('fix'),
  };
};

const createKeychain = () => {
  const items = new Map();
  return {
    items,
    setGenericPasswordForOptions: jest.fn(
      async ({service}, username, password) => {
        items.set(service, {username, password});
        return {service};
      },
    ),
    getGenericPasswordForOptions: jest.fn(
      async ({service}) => items.get(service) ?? false,
    ),
    resetGenericPasswordForOptions: async ({service}) => items.delete(service),
  };
};

const createDatabases = () => {
  const databases = {};
  const open = name => (databases[name] ??= new Map());
  return {
    getKeys: async name => [...open(name).keys()],
    getValues: async (name, keys) =>
      keys.map(key => ({key, value: open(name).get(key) ?? null})),
    setValues: jest.fn(async (name, entries) =>
      entries.forEach(({key, value}) => open(name).set(key, value)),
    ),
    removeValues: async (name, keys) =>
      keys.forEach(key => open(name).delete(key)),
  };
};

/** The phone's ports on each library's real JavaScript. Only the native modules are stand-ins. */
export const bootPhone = os => {
  jest.resetModules();
  const reactNative = require('react-native');
  reactNative.Platform.OS = os;
  reactNative.Platform.select = choices =>
    choices[os] ?? choices.native ?? choices.default;
  const native = {
    RaceKeeper: createKeeper(),
    RNKeychainManager: createKeychain(),
    RNAsyncStorage: createDatabases(),
    RNCGeolocation: {
      ...listening(),
      setConfiguration: jest.fn(),
      requestAuthorization: jest.fn(),
      startObserving: jest.fn(),
      stopObserving: jest.fn(),
    },
    NotifeeApiModule: {
      ...listening(),
      displayNotification: resolving(),
      createTriggerNotification: resolving(),
      cancelAllNotificationsWithIds: resolving(),
      getInitialNotification: resolving(null),
    },
    RNPermissions: {
      check: resolving('granted'),
      request: resolving('granted'),
      checkLocationAccuracy: resolving('full'),
      checkNotifications: resolving({status: 'granted'}),
      openSettings: resolving(),
    },
    RNDeviceInfo: {
      ...listening(),
      getUniqueId: resolving('phone-1'),
      getBatteryLevel: resolving(1),
    },
    RNDocumentPicker: {pick: jest.fn(), keepLocalCopy: jest.fn()},
    RNCClipboard: {...listening(), setString: jest.fn()},
    RNMapsAirModule: {},
  };
  Object.assign(reactNative.NativeModules, native);
  const {createPhonePorts} = require('../../../src/platform/phone/phonePorts');
  return {
    ports: createPhonePorts(),
    native,
    reactNative,
    keeper: native.RaceKeeper,
    emit: (name, event) => reactNative.DeviceEventEmitter.emit(name, event),
  };
};

export const settled = () => new Promise(resolve => setImmediate(resolve));
