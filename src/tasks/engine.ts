import {createStore} from 'zustand/vanilla';
import type {StoreApi} from 'zustand/vanilla';
import type {ParticipantApi} from '../api/participantApi';
import type {Notice, TrackerPorts} from '../platform/trackerPorts';
import {createDisk} from './disk';
import type {Disk} from './disk';
import {PointQueue} from './pointQueue';
import {RaceClock} from './raceClock';
import type {Session} from './session';
import {SESSION_KEY} from './storedFormat';
import {UNLOADED} from './trackerState';
import type {TrackerState} from './trackerState';

/** One job of the tracker. */
export type Duty = {
  /** Looks at the state, and starts whatever is due. It is called after every event. */
  step(): void;
  /** Forgets any wait, because the person is looking or has acted. */
  hurry?(): void;
};

/** What the tracker's duties share. */
export type Engine = {
  ports: TrackerPorts;
  api: ParticipantApi;
  store: StoreApi<TrackerState>;
  clock: RaceClock;
  disk: Disk;
  queue: PointQueue;
  /** Fails when there is none. */
  session(): Session;
  /** Changes the session at once. The disk's next flush saves it. */
  update(change: Partial<Session>): void;
  /** Does some work, saves what it changed, and then steps every duty. */
  perform(work: () => unknown): Promise<void>;
  /** The same, for work whose failure nobody waits to hear. */
  launch(work: () => unknown): void;
  notify(notice: Notice): void;
  settled(): Promise<void>;
};

export const createEngine = (
  ports: TrackerPorts,
  api: ParticipantApi,
  stepDuties: () => void,
): Engine => {
  const store = createStore<TrackerState>(() => UNLOADED);
  const disk = createDisk(ports.storage, saved => {
    if (store.getState().storageFailing === saved) {
      store.setState({storageFailing: !saved});
    }
  });
  const underway = new Set<Promise<void>>();

  const session = (): Session => {
    const current = store.getState().session;
    if (!current) {
      throw new Error('Join an event first.');
    }
    return current;
  };

  const workThenStep = async (work: () => unknown): Promise<void> => {
    try {
      await work();
    } finally {
      await disk.flush();
      stepDuties();
    }
  };

  const perform = (work: () => unknown): Promise<void> => {
    const result = workThenStep(work);
    const forget = (): void => {
      underway.delete(ended);
    };
    const ended = result.then(forget, forget);
    underway.add(ended);
    return result;
  };

  const launch = (work: () => unknown): void => {
    void perform(work);
  };

  return {
    ports,
    api,
    store,
    disk,
    clock: new RaceClock(ports.clock),
    queue: new PointQueue(disk, store.setState),
    session,
    update: change => {
      const next = {...session(), ...change};
      disk.set(SESSION_KEY, JSON.stringify(next));
      store.setState({session: next});
    },
    perform,
    launch,
    notify: notice => launch(() => ports.notices.show(notice)),
    settled: async () => {
      while (underway.size > 0) {
        await Promise.all(underway);
      }
    },
  };
};
