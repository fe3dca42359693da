import {SECOND_MS} from '../../core/clock';
import type {Engine} from './engine';
import type {Session} from './session';
import {interruptStint} from './stint';
import {
  QUEUES_PREFIX,
  readSession,
  ROUTE_KEY,
  SESSION_KEY,
} from './storedFormat';

const restoreSession = async (
  engine: Engine,
  session: Session,
  token: string | null,
): Promise<void> => {
  const {clock, queue, store} = engine;
  await queue.open(session.entry.participantId);
  clock.setOffset(session.clockOffsetMs);
  // A flat battery can put a phone's clock back by years.
  const behindMs = Math.max(0, queue.lastSavedAt() - clock.now());
  clock.setOffset(session.clockOffsetMs + behindMs);
  queue.skipLaunchGap();
  store.setState({session, token, lastFix: queue.newest() ?? null});
  if (token === null) {
    // As on a phone that was restored from another's backup.
    interruptStint(engine, 'Open Sweepline and enter your code again.');
    engine.update({refusal: session.refusal ?? 'signed_out'});
  }
};

const readStores = async (engine: Engine): Promise<void> => {
  const {disk, ports, store} = engine;
  const token = await ports.tokens.get('participant');
  const {[SESSION_KEY]: text} = await disk.read([SESSION_KEY]);
  const session = readSession(text);
  if (session) {
    await restoreSession(engine, session, token);
  } else if (text) {
    // The points stay, and joining as the same participant takes them up.
    engine.notify({
      id: 'ended',
      title: 'Sweepline could not read its saved race',
      body: 'It is not tracking. Open the app and enter your code again.',
    });
  } else {
    // Whatever is still stored is left from a "Leave event" that was cut short.
    [ROUTE_KEY, ...(await disk.keysUnder(QUEUES_PREFIX))].forEach(disk.remove);
    store.setState({token});
  }
};

/** Takes up what an earlier process stored. A failed read never passes for "no session". */
export const restore = async (engine: Engine): Promise<void> => {
  const {clock, store} = engine;
  if (store.getState().loading === 'done') {
    return;
  }
  try {
    await readStores(engine);
    store.setState({loading: 'done', loadedAt: clock.now()});
  } catch {
    store.setState({loading: 'failed'});
  }
};

/** Keeps the stored offset true when the phone's clock is set back, for the next process. */
export const saveClockOffset = ({clock, store, update}: Engine): void => {
  const {session} = store.getState();
  const clockOffsetMs = clock.offsetMs();
  if (session && Math.abs(clockOffsetMs - session.clockOffsetMs) >= SECOND_MS) {
    update({clockOffsetMs});
  }
};
