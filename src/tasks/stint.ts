import type {Engine} from './engine';
import type {Stint} from './session';
import {isTracking, startBlock} from './trackerState';

export const changeStint = (engine: Engine, change: Partial<Stint>): void => {
  const {stint} = engine.session();
  if (stint) {
    engine.update({stint: {...stint, ...change}});
  }
};

/** START. The phone says that it is tracking only once the system has let it. */
export const beginStint = async (
  engine: Engine,
  startService: () => Promise<void>,
): Promise<void> => {
  if (startBlock(engine.store.getState(), engine.clock.now())) {
    throw new Error('Tracking cannot start. See the reason on this screen.');
  }
  await startService();
  if (!isTracking(engine.session())) {
    engine.update({
      stint: {
        startedAt: engine.clock.now(),
        startSent: false,
        stoppedAt: null,
        stopSent: false,
        withdrawing: false,
      },
    });
  }
};

/** STOP. */
export const endStint = (engine: Engine, withdrawing: boolean): void => {
  if (isTracking(engine.session())) {
    changeStint(engine, {stoppedAt: engine.clock.now(), withdrawing});
  }
};

/** A stop that the runner did not ask for always sounds. */
export const interruptStint = (engine: Engine, reason: string): void => {
  if (isTracking(engine.session())) {
    endStint(engine, false);
    engine.notify({id: 'ended', title: 'Tracking has stopped', body: reason});
  }
};

export const endForClosedEvent = (engine: Engine): void => {
  interruptStint(engine, 'The organiser has closed the event.');
  engine.update({refusal: 'ended'});
};
