import type {ComponentType, ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {Clock} from '../../core/clock';
import type {PushChannel} from '../../core/pushChannel';
import type {MapSurfaceProps} from './mapPort';
import type {KeyValueStore, TokenStore} from './trackerPorts';

export type GradientProps = {
  /** From the top left corner to the bottom right one. */
  colors: readonly [string, string];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

export type PickedFile = {name: string; bytes: ArrayBuffer};

export interface Files {
  /** Resolves to null when the person cancels. */
  pick(): Promise<PickedFile | null>;
  /** Hands a short-lived link to the browser, which saves or shows the file. */
  download(url: string): Promise<void>;
}

export interface Clipboard {
  copy(text: string): Promise<void>;
}

/** How a committee screen gets attention. */
export interface Alarm {
  /** Sounds or vibrates once. The caller repeats it. */
  sound(kind: 'sos' | 'alert'): void;
  /** True while a browser refuses sound until the page is touched. */
  isBlocked(): boolean;
  onBlockedChange(listener: () => void): () => void;
}

/** What every screen may use. An entry point hands these in. */
export type AppPorts = {
  /** The API's address, with no trailing slash. */
  serverUrl: string;
  clock: Clock;
  storage: KeyValueStore;
  tokens: TokenStore;
  files: Files;
  clipboard: Clipboard;
  alarm: Alarm;
  /** Opens a tel:, sms: or https: link outside the app. */
  openLink(url: string): Promise<void>;
  Gradient: ComponentType<GradientProps>;
  MapSurface: ComponentType<MapSurfaceProps>;
  push?: PushChannel;
};
