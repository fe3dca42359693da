import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export type BuildSettings = {
  serverUrl: string;
  /** False in an Android build with no maps key, where a map would crash the app. */
  canShowMap: boolean;
};

export type KeeperStatus = {
  /** On Android, true only once the service is in the foreground. */
  running: boolean;
  locationOn: boolean;
  batterySaver: boolean;
};

export type KeeperFix = {
  timestamp: number;
  latitude: number;
  longitude: number;
  accuracy: number;
  speed: number;
};

/** Keeps the app alive during a race. Every rule is in TypeScript. */
export interface Spec extends TurboModule {
  getBuildSettings(): BuildSettings;
  /**
   * Runs until `stop` or `stopAtMs`, across kills and reboots. A second call moves the deadline.
   * Rejects when the system refuses background work.
   */
  start(stopAtMs: number): Promise<void>;
  stop(): Promise<void>;
  getStatus(): Promise<KeeperStatus>;
  /** Every 5 s after `start`, even a refused one, and once past the deadline. */
  readonly onTick: CodegenTypes.EventEmitter<void>;
  /** iOS only: the fixes of the location manager that keeps the app alive. */
  readonly onFix: CodegenTypes.EventEmitter<KeeperFix>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('RaceKeeper');
