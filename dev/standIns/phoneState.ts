import type {
  Notice,
  PhoneAccess,
  SettingsPage,
} from '../../src/platform/trackerPorts';

/** Everything about the stand-in phone that outlives the app. It is plain JSON. */
export type PhoneState = PhoneAccess & {
  /** The most that the person grants when asked for location. */
  locationAnswer: PhoneAccess['location'];
  notificationsAnswer: boolean;
  battery: number | null;
  airplaneMode: boolean;
  /** How far the phone's clock is ahead of the true time. */
  clockErrorMs: number;
  storageFault: 'reads' | 'writes' | null;
  refusesService: boolean;

  // What the app has done to the phone.
  prompts: ('while_using' | 'always' | 'notifications')[];
  openedSettings: SettingsPage | null;
  /** Null while the GPS is off. */
  watchIntervalMs: number | null;
  /** Null while the background service is not running. */
  serviceStopAtMs: number | null;
  ongoing: Omit<Notice, 'id'> | null;
  /** The notification drawer, oldest first. */
  shown: Notice[];
  scheduled: {notice: Notice; atMs: number}[];
};

export const newPhoneState: PhoneState = {
  location: 'denied',
  precise: true,
  locationOn: true,
  notifications: false,
  batterySaver: false,
  batteryOptimised: false,
  locationAnswer: 'always',
  notificationsAnswer: true,
  battery: 86,
  airplaneMode: false,
  clockErrorMs: 0,
  storageFault: null,
  refusesService: false,
  prompts: [],
  openedSettings: null,
  watchIntervalMs: null,
  serviceStopAtMs: null,
  ongoing: null,
  shown: [],
  scheduled: [],
};
