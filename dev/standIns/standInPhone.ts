import {AxiosError} from 'axios';
import {createStore} from 'zustand/vanilla';
import type {StoreApi} from 'zustand/vanilla';
import type {Clock} from '../../core/clock';
import type {LatLon} from '../../core/geo';
import type {ParticipantApi} from '../../src/api/participantApi';
import type {
  BackgroundService,
  Device,
  RawFix,
  TrackerPorts,
} from '../../src/platform/trackerPorts';
import {aroundCalls} from './aroundCalls';
import {createMemoryStores} from './memoryStores';
import type {Stores} from './memoryStores';
import {newPhoneState} from './phoneState';
import type {PhoneState} from './phoneState';
import {createStandInNotices} from './standInNotices';
import {createStandInPermissions} from './standInPermissions';

type PhoneOptions = {
  /** The true time. */
  clock: Clock;
  os?: Device['os'];
  deviceId?: string;
  stores?: Stores;
  initial?: Partial<PhoneState>;
};

export type StandInPhone = {
  /** Read it to see what the app did. Set it to change the phone's settings. */
  state: StoreApi<PhoneState>;
  /** Starts the app's process, killing any earlier one. Hand the result to `createTracker`. */
  launch(api: ParticipantApi): {ports: TrackerPorts; api: ParticipantApi};
  /** Ends the process without warning: none of its calls starts or returns again. */
  kill(): void;
  /** The GPS gives a reading, if the app is watching and the settings allow it. */
  fix(reading: LatLon & Partial<RawFix>): void;
  /** Call it every 5 s. It shows notices that are due, and ticks while the service runs. */
  tick(): void;
};

type AppProcess = {
  watchers: Set<(fix: RawFix) => void>;
  tickListeners: Set<() => void>;
};

type Call = () => Promise<unknown>;

const forever = (): Promise<never> => new Promise(() => {});

export const createStandInPhone = ({
  clock: trueClock,
  os = 'android',
  deviceId = 'stand-in-phone',
  stores = createMemoryStores(),
  initial,
}: PhoneOptions): StandInPhone => {
  const state = createStore<PhoneState>(() => ({...newPhoneState, ...initial}));
  const {getState, setState} = state;
  const clock = {now: () => trueClock.now() + getState().clockErrorMs};
  const notices = createStandInNotices(state, clock);
  let running: AppProcess | null = null;

  const canLocate = (): boolean =>
    getState().locationOn && getState().location !== 'denied';

  const stopService = (): void =>
    setState({serviceStopAtMs: null, ongoing: null});

  const service: Omit<BackgroundService, 'onTick'> = {
    start: async serviceStopAtMs => {
      if (getState().refusesService) {
        throw new Error('The system refused the service');
      }
      setState({serviceStopAtMs});
    },
    stop: async () => stopService(),
  };

  const kill = (): void => {
    running = null;
    setState({watchIntervalMs: null});
    stopService();
  };

  const launch: StandInPhone['launch'] = api => {
    kill();
    const app: AppProcess = {watchers: new Set(), tickListeners: new Set()};
    running = app;

    const whileAlive = (call: Call): Promise<unknown> =>
      running === app
        ? call().then(
            result => (running === app ? result : forever()),
            error => (running === app ? Promise.reject(error) : forever()),
          )
        : forever();

    const onDisk = (call: Call, name: string): Promise<unknown> =>
      whileAlive(() =>
        getState().storageFault ===
        (name.startsWith('get') ? 'reads' : 'writes')
          ? Promise.reject(new Error('The storage failed'))
          : call(),
      );

    const overTheAir = (call: Call): Promise<unknown> =>
      whileAlive(() =>
        getState().airplaneMode
          ? Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK'))
          : call(),
      );

    const ports: TrackerPorts = {
      clock,
      storage: aroundCalls(stores.storage, onDisk),
      tokens: aroundCalls(stores.tokens, onDisk),
      permissions: aroundCalls(createStandInPermissions(state), whileAlive),
      notices: aroundCalls(notices.port, whileAlive),
      device: {
        os,
        id: async () => deviceId,
        battery: async () => getState().battery,
      },
      background: {
        ...aroundCalls(service, whileAlive),
        onTick: listener => {
          app.tickListeners.add(listener);
          return () => app.tickListeners.delete(listener);
        },
      },
      location: {
        watch: (watchIntervalMs, onFix) => {
          // As on Android, a watch made while location is off never delivers.
          if (running === app && canLocate()) {
            app.watchers.add(onFix);
            setState({watchIntervalMs});
          }
          return () => {
            if (app.watchers.delete(onFix) && running === app) {
              setState({watchIntervalMs: null});
            }
          };
        },
      },
    };
    return {ports, api: aroundCalls(api, overTheAir)};
  };

  return {
    state,
    launch,
    kill,
    fix: reading => {
      const usual = {timestamp: trueClock.now(), accuracyM: 8, speedMs: null};
      if (canLocate()) {
        [...(running?.watchers ?? [])].forEach(onFix =>
          onFix({...usual, ...reading}),
        );
      }
    },
    tick: () => {
      notices.showDue();
      const {serviceStopAtMs} = getState();
      if (serviceStopAtMs === null) {
        return;
      }
      if (clock.now() >= serviceStopAtMs) {
        stopService();
      }
      running?.tickListeners.forEach(listener => listener());
    },
  };
};
