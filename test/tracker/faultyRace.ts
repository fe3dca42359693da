import {setImmediate as drainMicrotasks} from 'node:timers/promises';
import {MINUTE_MS} from '../../core/clock';
import {seededRandom} from '../../dev/simulation/random';
import {
  readPoint,
  readSession,
  SESSION_KEY,
} from '../../src/tasks/storedFormat';
import {isTracking} from '../../src/tasks/trackerState';
import {TICK_MS, TrackerHarness} from './trackerHarness';

const FAULT_TICK_COUNT = 48;
const RECOVERY_TICK_COUNT = 4;

/** The probability of each event, per storage call, request or tick. */
export const EVENT_PROBABILITIES = {
  killBeforeStorageCall: 0.01,
  killAfterStorageCall: 0.01,
  killDuringRequest: 0.02,
  killWhileIdle: 0.01,
  serverError: 0.08,
  droppedResponse: 0.08,
  deadZone: 0.03,
  storageFault: 0.02,
  clockJump: 0.05,
  deviceReset: 0.008,
  sos: 0.04,
  stop: 0.02,
};

// Each tick's fix is 22 m north of the previous one, so a latitude identifies its tick.
const toLatitude = tickIndex => 45 + tickIndex / 5000;
export const toTickIndex = lat => Math.round((lat - 45) * 5000);

/** A seeded race of one point per tick with random faults, followed by a fault-free STOP. */
export class FaultyRace {
  readonly harness = new TrackerHarness({event: {pingIntervalS: 5}});
  // A point or an SOS is recorded once it has been written to storage or has reached the server.
  readonly recordedTickIndexes = new Set<number>();
  readonly recordedSosIds = new Set<string>();
  /** The name of each random event that occurred. */
  readonly eventLog: string[] = [];
  private readonly random;
  private faultsEnabled = true;
  private isAppRunning = true;

  constructor(seed) {
    this.random = seededRandom(seed);
  }

  async runToCompletion() {
    const {harness} = this;
    this.randomiseClockError();
    await harness.restartApp();
    await harness.joinEvent();
    await harness.runAction(tracker => tracker.start());
    harness.interceptStorage = (...args) => this.interceptStorage(...args);
    harness.server.selectFault = (...args) => this.selectServerFault(...args);

    for (let tickIndex = 1; tickIndex <= FAULT_TICK_COUNT; tickIndex++) {
      this.injectTickFaults();
      await this.runTick(tickIndex);
    }

    this.faultsEnabled = false;
    harness.setPhoneState({airplaneMode: false, storageFault: null});
    for (let tickIndex = 1; tickIndex <= RECOVERY_TICK_COUNT; tickIndex++) {
      await this.runTick(FAULT_TICK_COUNT + tickIndex);
      await harness.runAction(tracker => tracker.attend());
    }
  }

  private drawBoolean(probability) {
    return this.random.between(0, 1) < probability;
  }

  private drawEvent(name: keyof typeof EVENT_PROBABILITIES) {
    const occurs =
      this.faultsEnabled && this.drawBoolean(EVENT_PROBABILITIES[name]);
    if (occurs) {
      this.eventLog.push(name);
    }
    return occurs;
  }

  private randomiseClockError() {
    const clockErrorMs = Math.round(this.random.between(-30, 30) * MINUTE_MS);
    this.harness.setPhoneState({clockErrorMs});
  }

  private killApp() {
    this.isAppRunning = false;
    this.harness.phone.kill();
  }

  private recordStoredEntries(entries: Record<string, string>) {
    for (const [key, text] of Object.entries(entries)) {
      const sos = key === SESSION_KEY && readSession(text).sos;
      if (sos) {
        this.recordedSosIds.add(sos.clientId);
      }
      if (/\.\d+$/.test(key)) {
        this.recordedTickIndexes.add(toTickIndex(readPoint(text).lat));
      }
    }
  }

  private async interceptStorage(call, method, [entries]) {
    if (this.drawEvent('killBeforeStorageCall')) {
      return this.killApp();
    }
    const result = await call();
    if (method === 'setMany') {
      this.recordStoredEntries(entries);
    }
    if (this.drawEvent('killAfterStorageCall')) {
      this.killApp();
    }
    return result;
  }

  private selectServerFault(method, body) {
    if (this.drawEvent('serverError')) {
      return 'fail';
    }
    const isAuthorised = this.harness.serverRecord.token !== null;
    if (isAuthorised && method === 'upload') {
      body.items.forEach(({lat}) =>
        this.recordedTickIndexes.add(toTickIndex(lat)),
      );
    }
    if (isAuthorised && method === 'raiseSos') {
      this.recordedSosIds.add(body.clientId);
    }
    if (this.drawEvent('killDuringRequest')) {
      this.killApp();
    }
    return this.drawEvent('droppedResponse') ? 'drop_response' : undefined;
  }

  private injectTickFaults() {
    const {harness} = this;
    if (this.drawEvent('deadZone')) {
      harness.setPhoneState({airplaneMode: true});
    } else if (this.drawBoolean(0.04)) {
      harness.setPhoneState({airplaneMode: false});
    }
    if (this.drawEvent('storageFault')) {
      const storageFault = this.drawBoolean(0.7) ? 'writes' : 'reads';
      harness.setPhoneState({storageFault});
    } else if (this.drawBoolean(0.1)) {
      harness.setPhoneState({storageFault: null});
    }
    if (this.drawEvent('clockJump')) {
      this.randomiseClockError();
    }
    if (this.drawEvent('killWhileIdle')) {
      this.killApp();
    }
    if (harness.serverRecord.token && this.drawEvent('deviceReset')) {
      harness.race.resetDevice(harness.serverRecord);
    }
  }

  private async performUserAction() {
    const {tracker, state, serverRecord} = this.harness;
    const isRecovering = !this.faultsEnabled;
    if (state.loading !== 'done') {
      await tracker.attend();
    } else if (
      state.session.refusal &&
      (isRecovering || this.drawBoolean(0.2))
    ) {
      await tracker.join(serverRecord.code);
    } else if (this.drawEvent('sos')) {
      await tracker.raiseSos();
    } else if (isRecovering || this.drawEvent('stop')) {
      await tracker.stop();
    } else if (!isTracking(state.session) && this.drawBoolean(0.3)) {
      await tracker.start();
    }
  }

  private async runTick(tickIndex) {
    const {harness} = this;
    harness.clock.advance(TICK_MS);
    if (this.isAppRunning) {
      // An injected fault can reject the action. The simulated user retries on a later tick.
      this.performUserAction().catch(() => {});
    } else if (!this.faultsEnabled || this.drawBoolean(0.4)) {
      this.isAppRunning = true;
      harness.launchApp();
    }
    harness.phone.fix({lat: toLatitude(tickIndex), lon: 6});
    harness.phone.tick();
    // `tracker.settled()` never resolves in a killed process.
    await drainMicrotasks();
  }
}
