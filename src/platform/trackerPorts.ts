import type {ReadinessReport} from '../../core/api/readiness';
import type {Clock} from '../../core/clock';

type Unsubscribe = () => void;

/** A reading as the GPS gave it. Its date may be years out. */
export type RawFix = {
  timestamp: number;
  lat: number;
  lon: number;
  accuracyM: number;
  speedMs: number | null;
};

export interface LocationSource {
  /** Delivers unfiltered fixes, at about `intervalMs` or faster. */
  watch(intervalMs: number, onFix: (fix: RawFix) => void): Unsubscribe;
}

export type PhoneAccess = Omit<ReadinessReport, 'os' | 'battery'>;

export type SettingsPage =
  | 'app'
  | 'location'
  | 'notifications'
  | 'battery_saver'
  | 'battery_optimisation'
  | 'power_manager';

export interface Permissions {
  /** Never prompts, so it is safe in the background. */
  check(): Promise<PhoneAccess>;
  askWhileUsing(): Promise<void>;
  askAlways(): Promise<void>;
  askNotifications(): Promise<void>;
  openSettings(page: SettingsPage): Promise<void>;
}

/** Keeps the app alive in a pocket and ticks every 5 s. It holds no rule. */
export interface BackgroundService {
  /**
   * Rejects when the system refuses. Calling it while running only moves the deadline,
   * which is by the phone's own clock.
   */
  start(stopAtMs: number): Promise<void>;
  stop(): Promise<void>;
  onTick(listener: () => void): Unsubscribe;
}

export type Notice = {id: string; title: string; body: string};

export interface Notices {
  /** Sets the words of the silent notification that stays up while the service runs. */
  showOngoing(text: Omit<Notice, 'id'>): Promise<void>;
  /** Sounds and vibrates. Replaces a notice with the same id. */
  show(notice: Notice): Promise<void>;
  /** The system shows it at `atMs` by the phone's own clock, even if the app is dead. */
  schedule(notice: Notice, atMs: number): Promise<void>;
  cancel(id: string): Promise<void>;
}

export interface Device {
  os: 'android' | 'ios';
  id(): Promise<string>;
  /** A whole percentage, or null when the phone does not say. */
  battery(): Promise<number | null>;
}

export type TokenName = 'participant' | 'staff';

/** A failed read rejects. Null means that there is no token. */
export interface TokenStore {
  get(name: TokenName): Promise<string | null>;
  set(name: TokenName, token: string): Promise<void>;
  remove(name: TokenName): Promise<void>;
}

/** Each call is atomic. Nothing spans two calls. */
export interface KeyValueStore {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** What the tracker needs of a phone. */
export type TrackerPorts = {
  clock: Clock;
  storage: KeyValueStore;
  tokens: TokenStore;
  location: LocationSource;
  permissions: Permissions;
  background: BackgroundService;
  notices: Notices;
  device: Device;
};
