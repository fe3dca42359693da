import {HOUR_MS, MINUTE_MS} from '../../core/clock';
import {trackingEndsAt} from '../../core/rules/raceWindow';
import type {Duty, Engine} from './engine';
import {createErrand} from './errand';
import type {Job} from './errand';
import {ongoingWords} from './noticeWords';
import type {Session} from './session';
import {
  FLUSH_TIMEOUT_MS,
  hasPendingUploads,
  hasUnresolvedSos,
  hasUnsentSos,
  isTracking,
} from './trackerState';
import type {TrackerState} from './trackerState';

/** How long it listens for news of an SOS that nobody resolves. */
const SOS_WATCH_MS = 12 * HOUR_MS;

type KeepAlive = Duty & {
  /** Starts the service from the START tap, and fails if the system refuses. */
  startForRace(): Promise<void>;
};

const raceDeadline = ({entry}: Session): number =>
  trackingEndsAt(entry.window.endsAt) + FLUSH_TIMEOUT_MS;

/** When the background service may stop, or null if it is not needed at `now`. */
const getServiceDeadline = (
  state: TrackerState,
  now: number,
): number | null => {
  const {session} = state;
  if (!session) {
    return null;
  }
  const {sos, stint, refusal} = session;
  const deadlines = [];
  if (isTracking(session)) {
    // Past the deadline, the automatic stop still needs the time to act.
    deadlines.push(raceDeadline(session), now + FLUSH_TIMEOUT_MS / 2);
  }
  if (stint?.stoppedAt && hasPendingUploads(state)) {
    deadlines.push(stint.stoppedAt + FLUSH_TIMEOUT_MS);
  }
  if (sos && !refusal && hasUnresolvedSos(session)) {
    deadlines.push(sos.raisedAt + SOS_WATCH_MS);
  }
  if (!refusal && hasUnsentSos(session)) {
    deadlines.push(now + HOUR_MS);
  }
  const until = Math.max(...deadlines);
  return until > now ? until : null;
};

/** Runs the background service for as long as it is needed, and words its notification. */
export const createKeepAlive = (engine: Engine): KeepAlive => {
  const {clock, ports, store} = engine;
  /** By the phone's clock. Null when it is stopped, and undefined when that is not known. */
  let runsUntil: number | null | undefined;
  let shownWords = '';

  const start = async (stopAtMs: number): Promise<void> => {
    runsUntil = undefined;
    try {
      await ports.background.start(stopAtMs);
      runsUntil = stopAtMs;
      shownWords = '';
    } finally {
      store.setState({serviceRefused: runsUntil === undefined});
    }
  };

  const stopService = async (): Promise<void> => {
    await ports.background.stop();
    runsUntil = null;
    store.setState({serviceRefused: false});
  };

  const nextJob = (): Job | null => {
    const state = store.getState();
    const until = getServiceDeadline(state, clock.now());
    if (until === null) {
      return runsUntil === null ? null : stopService;
    }
    const stopAtMs = until - clock.offsetMs();
    if (!runsUntil || Math.abs(stopAtMs - runsUntil) >= MINUTE_MS) {
      return () => start(stopAtMs);
    }
    const words = ongoingWords(state, clock.now());
    if (words.title + words.body === shownWords) {
      return null;
    }
    return () => {
      shownWords = words.title + words.body;
      return ports.notices.showOngoing(words);
    };
  };

  const errand = createErrand(engine, nextJob);

  return {
    step: errand.step,
    // The system can end the service without a word, so it is started afresh.
    hurry: () => {
      runsUntil = undefined;
      errand.hurry();
    },
    startForRace: async () => {
      try {
        await ports.background.start(
          raceDeadline(engine.session()) - clock.offsetMs(),
        );
      } catch {
        throw new Error(
          'The phone would not let tracking start. Check that location is allowed all the time, and try again.',
        );
      }
    },
  };
};
