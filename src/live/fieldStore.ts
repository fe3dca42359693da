import {create} from 'zustand';
import type {Alert} from '../../core/api/alerts';
import type {Alarm} from '../../core/rules/alarms';
import type {AlertBoard} from './alertBoard';
import type {Runner} from './field';
import type {FeedStatus} from './liveFeed';

/** The watched race. It changes once a second, and at once for an urgent alert. */
export type FieldState = {
  status: FeedStatus;
  /** By the server's clock, as is every age on screen. */
  now: number;
  /** When the server was last heard. */
  heardAt: number | null;
  runners: readonly Runner[] | null;
  runnersById: ReadonlyMap<number, Runner>;
  board: AlertBoard | null;
  /** What sounded last. Each sounding is a new array. */
  alarms: readonly Alarm[];
  /** Shows the answer to a call without waiting for the feed. */
  takeAlert(alert: Alert): void;
};

export const useFieldStore = create<FieldState>(() => ({
  status: 'connecting',
  now: 0,
  heardAt: null,
  runners: null,
  runnersById: new Map(),
  board: null,
  alarms: [],
  takeAlert: () => {},
}));
