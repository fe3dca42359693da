import {MINUTE_MS, SECOND_MS} from '../../core/clock';
import type {RawFix} from '../platform/trackerPorts';
import type {Duty, Engine} from './engine';
import {createFixFilter} from './fixFilter';
import {sampleFix} from './sampler';
import type {Sample} from './sampler';
import type {Position} from './session';
import {trimDegrees} from './storedFormat';
import {
  isLocationCut,
  isTracking,
  sampleIntervalMs,
  slowdownOf,
} from './trackerState';

/** How overdue a fix is before the watch is thought dead. */
const SILENCE_MS = 30 * SECOND_MS;

type Watch = {
  intervalMs: number;
  openedAt: number;
  openedWhileCut: boolean;
  close(): void;
};

/** Keeps exactly one GPS watch while tracking, and turns its fixes into queued points. */
export const createRecorder = (
  engine: Engine,
  onPoint: (position: Position) => void,
): Duty => {
  const {clock, ports, queue, store} = engine;
  const isFresh = createFixFilter(clock);
  let watch: Watch | null = null;
  let lastFixAt = -Infinity;
  let lastSample: Sample | null = null;

  const recordFix = (fix: RawFix, isFirstOfWatch: boolean): void => {
    const state = store.getState();
    if (!isTracking(state.session) || !isFresh(fix, isFirstOfWatch)) {
      return;
    }
    lastFixAt = clock.steady();
    const position: Position = {
      at: clock.now(),
      lat: trimDegrees(fix.lat),
      lon: trimDegrees(fix.lon),
      accuracyM: Math.ceil(fix.accuracyM),
    };
    const sample = sampleFix(lastSample, fix, lastFixAt, {
      intervalMs: sampleIntervalMs(state, engine.session().entry),
      heartbeatMs: MINUTE_MS * slowdownOf(state),
    });
    store.setState({lastFix: position});
    if (sample) {
      lastSample = sample;
      queue.addPoint({
        ...position,
        speedMs: fix.speedMs === null ? null : Number(fix.speedMs.toFixed(1)),
        battery: state.readiness?.battery ?? null,
      });
      onPoint(position);
    }
  };

  const open = (intervalMs: number, openedWhileCut: boolean): Watch => {
    let fixes = 0;
    return {
      intervalMs,
      openedWhileCut,
      openedAt: clock.steady(),
      close: ports.location.watch(intervalMs, fix =>
        engine.launch(() => recordFix(fix, fixes++ === 0)),
      ),
    };
  };

  // A watch that is cleared soon after it starts can leak, hence at most once a minute.
  const isWornOut = (current: Watch, intervalMs: number): boolean => {
    const now = clock.steady();
    const silentMs = now - Math.max(lastFixAt, current.openedAt);
    return (
      now - current.openedAt >= MINUTE_MS &&
      (current.intervalMs !== intervalMs || silentMs >= intervalMs + SILENCE_MS)
    );
  };

  const close = (): void => {
    const closing = watch;
    watch = null;
    closing?.close();
  };

  return {
    step: () => {
      const state = store.getState();
      if (!isTracking(state.session)) {
        lastSample = null;
        close();
        return;
      }
      const intervalMs = sampleIntervalMs(state, engine.session().entry);
      const isCut = isLocationCut(state);
      if (
        watch &&
        (isWornOut(watch, intervalMs) || (watch.openedWhileCut && !isCut))
      ) {
        close();
      }
      watch ??= open(intervalMs, isCut);
    },
  };
};
