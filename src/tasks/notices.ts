import {MINUTE_MS} from '../../core/clock';
import type {Duty, Engine} from './engine';
import {createErrand} from './errand';
import {
  DEAD_APP_NOTICE,
  WARNING_IDS,
  warningNotice,
  getActiveWarnings,
} from './noticeWords';
import type {WarningId} from './noticeWords';
import {linkedSession} from './serverLink';
import {hasUnsentSos, isTracking} from './trackerState';

const DEAD_APP_AFTER_MS = 4 * MINUTE_MS;

/** Sounds each warning once when it starts to hold, and takes it away when it stops. */
export const createWarner = (engine: Engine): Duty => {
  const {clock, ports, store} = engine;
  // It starts empty, so that warnings left up by an earlier process are cleared too.
  const shown = new Map<WarningId, boolean>();

  const set = async (id: WarningId, holds: boolean): Promise<void> => {
    await (holds
      ? ports.notices.show(warningNotice(id))
      : ports.notices.cancel(id));
    shown.set(id, holds);
  };

  return createErrand(engine, () => {
    const activeWarningIds = getActiveWarnings(store.getState(), clock.now());
    const id = WARNING_IDS.find(
      one => shown.get(one) !== activeWarningIds.includes(one),
    );
    return id ? () => set(id, activeWarningIds.includes(id)) : null;
  });
};

/**
 * A killed app cannot say that it was killed. So a notice is always due in a few
 * minutes, and a living app keeps putting it off.
 */
export const createDeadAppNotice = (engine: Engine): Duty => {
  const {clock, notices} = engine.ports;
  let putOffAt: number | null = null;

  const putOff = async (): Promise<void> => {
    const now = clock.now();
    if (putOffAt === null) {
      await notices.cancel(DEAD_APP_NOTICE.id);
    }
    await notices.schedule(DEAD_APP_NOTICE, now + DEAD_APP_AFTER_MS);
    putOffAt = now;
  };

  const callOff = async (): Promise<void> => {
    await notices.cancel(DEAD_APP_NOTICE.id);
    putOffAt = null;
  };

  return createErrand(engine, () => {
    const isRelied =
      isTracking(engine.store.getState().session) ||
      hasUnsentSos(linkedSession(engine));
    if (putOffAt === null) {
      // An earlier process's notice is left to sound: its START may never have been saved.
      return isRelied ? putOff : null;
    }
    if (!isRelied) {
      return callOff;
    }
    return Math.abs(clock.now() - putOffAt) >= MINUTE_MS ? putOff : null;
  });
};
