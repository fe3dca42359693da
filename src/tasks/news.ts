import type {UploadAnswer} from '../../core/api/points';
import {isTrackingOver} from '../../core/rules/raceWindow';
import type {Duty, Engine} from './engine';
import {createErrand} from './errand';
import {askWithTime, linkedSession} from './serverLink';
import {entryOf} from './session';
import type {Session} from './session';
import {hearOfSos} from './sos';
import {endForClosedEvent, interruptStint} from './stint';
import {isTracking} from './trackerState';

/** As many as one upload may confirm. */
const MAX_MESSAGES = 100;

/** Takes up what upload answers say: messages, the SOS, the race status and changed settings. */
export type News = Duty & {
  /** `before` is the session as it was when the request left. */
  hear(answer: UploadAnswer, before: Session): void;
  doubtEntry(): void;
  messagesToConfirm(): string[] | undefined;
  hasFreshMessages(): boolean;
};

const readEntry = async (engine: Engine): Promise<void> => {
  const me = await askWithTime(engine, engine.api.me);
  engine.update({entry: entryOf(me), raceStatus: me.participant.raceStatus});
  if (me.event.status === 'closed') {
    endForClosedEvent(engine);
  }
};

export const createNews = (engine: Engine): News => {
  let entryInDoubt = false;
  let unconfirmed: string[] = [];
  let anyFresh = false;

  // The server repeats a message until it is confirmed, so confirmations need no storing.
  const hearMessages = (messages: UploadAnswer['messages']): void => {
    const known = engine.session().messages;
    const fresh = messages.filter(({id}) => !known.some(old => old.id === id));
    unconfirmed = messages.map(({id}) => id);
    anyFresh = fresh.length > 0;
    for (const {id, text} of fresh) {
      engine.notify({id: `message-${id}`, title: 'Race committee', body: text});
    }
    if (anyFresh) {
      fresh.sort((a, b) => Number(b.id) - Number(a.id));
      engine.update({messages: [...fresh, ...known].slice(0, MAX_MESSAGES)});
    }
  };

  const settleDoubt = async (): Promise<void> => {
    await readEntry(engine);
    entryInDoubt = false;
  };

  return {
    ...createErrand(engine, () =>
      entryInDoubt && linkedSession(engine) ? settleDoubt : null,
    ),
    hear: (answer, before) => {
      const {entry, raceStatus, sos} = engine.session();
      entryInDoubt = answer.revision !== entry.revision;
      hearMessages(answer.messages.slice(0, MAX_MESSAGES));
      if (answer.raceStatus !== raceStatus) {
        engine.update({raceStatus: answer.raceStatus});
      }
      // An answer that left before this SOS arrived speaks of the one before it.
      if (answer.sos && sos && sos === before.sos && sos.state !== 'unsent') {
        hearOfSos(engine, sos, answer.sos);
      }
    },
    doubtEntry: () => {
      entryInDoubt = true;
    },
    messagesToConfirm: () => (unconfirmed.length > 0 ? unconfirmed : undefined),
    hasFreshMessages: () => anyFresh,
  };
};

/** Stops at the end, after one try to learn that the event was extended or the clock is wrong. */
export const createAutoStop = (engine: Engine): Duty => {
  const isOverdue = (): boolean => {
    const {session} = engine.store.getState();
    return (
      session !== null &&
      isTracking(session) &&
      isTrackingOver(session.entry.window, engine.clock.now())
    );
  };

  const stopUnlessExtended = async (): Promise<void> => {
    await readEntry(engine).catch(() => {});
    if (isOverdue()) {
      interruptStint(engine, 'The event is over.');
    }
  };

  return createErrand(engine, () => (isOverdue() ? stopUnlessExtended : null));
};
