import type {RaceEvent} from '../../core/api/events';
import {SECOND_MS} from '../../core/clock';
import type {LatLon} from '../../core/geo';
import {measureRoute} from '../../core/route/buildRoute';
import {RouteIndex} from '../../core/route/routeIndex';
import type {Fix} from '../../core/rules/pointCheck';
import {wanderingCourse} from '../../dev/simulation/courses';
import {besideRoute} from '../../dev/simulation/runner';
import {aroundCalls} from '../../dev/standIns/aroundCalls';
import {createMemoryStores} from '../../dev/standIns/memoryStores';
import type {PhoneState} from '../../dev/standIns/phoneState';
import {createStandInPhone} from '../../dev/standIns/standInPhone';
import type {StandInPhone} from '../../dev/standIns/standInPhone';
import type {Device, RawFix} from '../../src/platform/trackerPorts';
import {createTracker} from '../../src/tasks/tracker';
import type {Tracker} from '../../src/tasks/tracker';
import type {TrackerState} from '../../src/tasks/trackerState';
import {createMemoryServer} from '../memoryServer/memoryServer';
import type {ApiMethod} from '../memoryServer/memoryServer';
import {createMovableClock} from '../support/movableClock';

export const TICK_MS = 5 * SECOND_MS;

const routePoints = measureRoute([
  wanderingCourse({lengthM: 400_000, pointCount: 41}),
]);
const routeIndex = new RouteIndex(routePoints);

type StorageInterceptor = (
  call: () => Promise<unknown>,
  method: string,
  args: any[],
) => Promise<unknown>;

type LoggedRequest = {method: ApiMethod; body: any; sentAt: number};

export type HarnessOptions = {
  event?: Partial<RaceEvent>;
  phoneState?: Partial<PhoneState>;
  os?: Device['os'];
};

/** Runs the real tracker, without a screen, on the stand-in phone and the in-memory server. */
export class TrackerHarness {
  readonly clock = createMovableClock();
  readonly server = createMemoryServer(this.clock);
  readonly race = this.server.race;
  readonly serverRecord = this.race.addParticipant('Zoë Müller', '020');
  readonly stores = createMemoryStores();
  readonly phone: StandInPhone;
  readonly motion = {distanceM: 0, offRouteM: 0, speedMs: 3};
  /** Every attempted request, including those made in airplane mode. */
  requests: LoggedRequest[] = [];
  /** Wraps each storage and keychain call. */
  interceptStorage: StorageInterceptor = call => call();
  /** Applied to each simulated fix. Null suppresses the fix. */
  transformFix: (fix: RawFix) => RawFix | null = fix => fix;
  tracker!: Tracker;

  constructor({event = {}, phoneState, os}: HarnessOptions = {}) {
    const interceptor: StorageInterceptor = (...args) =>
      this.interceptStorage(...args);
    this.race.setRoute(routePoints);
    this.race.updateEvent(event);
    this.phone = createStandInPhone({
      clock: this.clock,
      os,
      initial: phoneState,
      stores: {
        storage: aroundCalls(this.stores.storage, interceptor),
        tokens: aroundCalls(this.stores.tokens, interceptor),
      },
    });
  }

  get state(): TrackerState {
    return this.tracker.store.getState();
  }

  get phoneState(): PhoneState {
    return this.phone.state.getState();
  }

  get position(): LatLon {
    return besideRoute(
      routeIndex,
      this.motion.distanceM,
      this.motion.offRouteM,
    );
  }

  /** In arrival order. */
  get serverPoints(): Fix[] {
    return [...this.serverRecord.points.values()];
  }

  get notificationTitles(): string[] {
    return this.phoneState.shown.map(({title}) => title);
  }

  getRequests(method: ApiMethod): LoggedRequest[] {
    return this.requests.filter(request => request.method === method);
  }

  setPhoneState(change: Partial<PhoneState>): void {
    this.phone.state.setState(change);
  }

  /** Kills any running process and starts a new one, without waiting for it to load. */
  launchApp(): void {
    const {ports, api} = this.phone.launch(this.server.api);
    const loggingApi = aroundCalls(api, (call, method, [, body]) => {
      this.requests.push({method, body, sentAt: this.clock.now()});
      return call();
    });
    this.tracker = createTracker(ports, loggingApi);
    void this.tracker.resume();
  }

  async restartApp(): Promise<void> {
    this.launchApp();
    await this.tracker.settled();
  }

  /** Runs `action`, then waits for the writes and requests that it causes. */
  async runAction(action: (tracker: Tracker) => Promise<void>): Promise<void> {
    await action(this.tracker).finally(this.tracker.settled);
  }

  async joinEvent(code: string = this.serverRecord.code): Promise<void> {
    await this.tracker.join(code);
    await this.tracker.confirmEntry();
    await this.runAction(tracker => tracker.acceptDisclosure());
  }

  /** Emits a fix every `fixIntervalMs`, which must divide TICK_MS, and a native tick every TICK_MS. */
  async advanceTime(
    durationMs: number,
    fixIntervalMs: number = TICK_MS,
  ): Promise<void> {
    const endAt = this.clock.now() + durationMs;
    while (this.clock.now() < endAt) {
      this.clock.advance(fixIntervalMs);
      this.motion.distanceM +=
        (this.motion.speedMs * fixIntervalMs) / SECOND_MS;
      this.emitFix();
      if (this.clock.now() % TICK_MS === 0) {
        this.phone.tick();
      }
      await this.tracker.settled();
    }
  }

  /** Enables airplane mode and advances time until `pointCount` points are queued. */
  async queuePointsOffline(pointCount: number): Promise<void> {
    this.setPhoneState({airplaneMode: true});
    await this.advanceTime(
      pointCount * this.race.event.pingIntervalS * SECOND_MS,
    );
  }

  private emitFix(): void {
    const fix = this.transformFix({
      ...this.position,
      timestamp: this.clock.now(),
      speedMs: this.motion.speedMs,
      accuracyM: 8,
    });
    if (fix) {
      this.phone.fix(fix);
    }
  }
}

export const createJoinedHarness = async (
  options?: HarnessOptions,
): Promise<TrackerHarness> => {
  const harness = new TrackerHarness(options);
  await harness.restartApp();
  await harness.joinEvent();
  return harness;
};

/** A harness just after START, with an empty request log. */
export const createTrackingHarness = async (
  options?: HarnessOptions,
): Promise<TrackerHarness> => {
  const harness = await createJoinedHarness(options);
  await harness.runAction(tracker => tracker.start());
  harness.requests = [];
  return harness;
};

/** The differences between consecutive `timestamps`, in seconds. */
export const getIntervalsS = (timestamps: number[]): number[] =>
  timestamps
    .slice(1)
    .map((timestamp, index) => (timestamp - timestamps[index]) / SECOND_MS);
