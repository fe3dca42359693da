import {MINUTE_MS, SECOND_MS} from '../../core/clock';
import type {RawFix} from '../platform/trackerPorts';
import type {Duty, Engine} from './engine';
import {createFixFilter} from './fixFilter';
import {sampleFix} from './sampler';
import type {Sample} from './sampler';
import type {Position, Session} from './session';
import {needsSosFix} from './sosPositionUpdate';
import {trimDegrees} from './storedFormat';
import {
  isLocationCut,
  isTracking,
  sampleIntervalMs,
  slowdownOf,
} from './trackerState';

/** A watch with no fix for its interval plus this long is reopened. */
const FIX_TIMEOUT_MS = 30 * SECOND_MS;

type Watch = {
  intervalMs: number;
  openedAt: number;
  openedWithoutLocation: boolean;
  close(): void;
};

const needsGps = (session: Session | null): boolean =>
  isTracking(session) || needsSosFix(session);

/** Keeps exactly one GPS watch while `needsGps`. Queues its fixes as points only while tracking. */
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
    if (!needsGps(state.session) || !isFresh(fix, isFirstOfWatch)) {
      return;
    }
    lastFixAt = clock.steady();
    const position: Position = {
      at: clock.now(),
      lat: trimDegrees(fix.lat),
      lon: trimDegrees(fix.lon),
      accuracyM: Math.ceil(fix.accuracyM),
    };
    store.setState({lastFix: position});
    if (!isTracking(state.session)) {
      return;
    }
    const sample = sampleFix(lastSample, fix, lastFixAt, {
      intervalMs: sampleIntervalMs(state, engine.session().entry),
      heartbeatMs: MINUTE_MS * slowdownOf(state),
    });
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

  const openWatch = (
    intervalMs: number,
    openedWithoutLocation: boolean,
  ): Watch => {
    let fixCount = 0;
    return {
      intervalMs,
      openedWithoutLocation,
      openedAt: clock.steady(),
      close: ports.location.watch(intervalMs, fix =>
        engine.launch(() => recordFix(fix, fixCount++ === 0)),
      ),
    };
  };

  // A watch that is cleared soon after it starts can leak, hence at most once a minute.
  const shouldReopenWatch = (current: Watch, intervalMs: number): boolean => {
    const now = clock.steady();
    const sinceLastFixMs = now - Math.max(lastFixAt, current.openedAt);
    return (
      now - current.openedAt >= MINUTE_MS &&
      (current.intervalMs !== intervalMs ||
        sinceLastFixMs >= intervalMs + FIX_TIMEOUT_MS)
    );
  };

  const closeWatch = (): void => {
    const closing = watch;
    watch = null;
    closing?.close();
  };

  return {
    step: () => {
      const state = store.getState();
      if (!needsGps(state.session)) {
        lastSample = null;
        closeWatch();
        return;
      }
      const intervalMs = sampleIntervalMs(state, engine.session().entry);
      const isLocationUnavailable = isLocationCut(state);
      if (
        watch &&
        (shouldReopenWatch(watch, intervalMs) ||
          (watch.openedWithoutLocation && !isLocationUnavailable))
      ) {
        closeWatch();
      }
      watch ??= openWatch(intervalMs, isLocationUnavailable);
    },
  };
};
