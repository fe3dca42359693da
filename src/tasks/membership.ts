import type {RedeemAnswer} from '../../core/api/phone';
import {statusOf} from '../api/client';
import type {Duty, Engine} from './engine';
import {createErrand} from './errand';
import {ask, isTokenRefused, takeServerTime} from './serverLink';
import {entryOf} from './session';
import type {Session} from './session';
import {changeStint} from './stint';
import {ROUTE_KEY, SESSION_KEY} from './storedFormat';
import {isTracking, mayJoin, NO_SESSION} from './trackerState';
import {createTurns} from './turns';

/** Joining and leaving. Its duty is to tell the server of a leave that happened offline. */
type Membership = Duty & {
  join(code: string): Promise<void>;
  disown(): Promise<void>;
  leave(): Promise<void>;
};

const cannotSave = (): never => {
  throw new Error(
    'This phone could not save your entry. Free some storage and try again.',
  );
};

export const createMembership = (engine: Engine): Membership => {
  const {api, clock, disk, ports, queue, store} = engine;
  // The token and the session are stored apart, so changes to them must not interleave.
  const inTurn = createTurns();

  const forgetSession = (): Promise<boolean> => {
    disk.remove(SESSION_KEY);
    disk.remove(ROUTE_KEY);
    queue.clear();
    store.setState(NO_SESSION);
    return disk.flush();
  };

  const forgetToken = async (): Promise<void> => {
    await ports.tokens.remove('participant');
    store.setState({token: null});
  };

  const leftToken = (): string | null => {
    const {session, token} = store.getState();
    return session ? null : token;
  };

  const tellOfLeaving = async (): Promise<void> => {
    const token = leftToken();
    if (token === null) {
      return;
    }
    await api.leave(token).catch(error => {
      if (!isTokenRefused(error)) {
        throw error;
      }
    });
    await forgetToken();
  };

  /** The queue, an unsent SOS and tracking itself carry on under the new token. */
  const rejoin = async (answer: RedeemAnswer): Promise<void> => {
    await ports.tokens.set('participant', answer.token).catch(cannotSave);
    queue.numberFrom(answer.nextSeq, clock.now());
    store.setState({token: answer.token});
    if (isTracking(engine.session())) {
      changeStint(engine, {startSent: false});
    }
    engine.update({entry: entryOf(answer), refusal: null});
  };

  const joinAfresh = async (answer: RedeemAnswer): Promise<void> => {
    // The old session goes first. Beside the new token, it would send its points to the new event.
    if (!(await forgetSession())) {
      cannotSave();
    }
    await ports.tokens.set('participant', answer.token).catch(cannotSave);
    await queue.open(answer.participant.id).catch(cannotSave);
    queue.numberFrom(answer.nextSeq, Date.parse(answer.serverTime));
    const session: Session = {
      entry: entryOf(answer),
      confirmed: false,
      disclosure: 'unseen',
      raceStatus: answer.participant.raceStatus,
      stint: null,
      sos: null,
      messages: [],
      refusal: null,
      clockOffsetMs: clock.offsetMs(),
    };
    disk.set(SESSION_KEY, JSON.stringify(session));
    store.setState({session, token: answer.token});
  };

  const join = async (code: string): Promise<void> => {
    if (!mayJoin(store.getState().session, clock.now())) {
      throw new Error('Leave your event before you join another.');
    }
    await tellOfLeaving().catch(() => {});
    const deviceId = await ports.device.id();
    const askedAt = clock.steady();
    const answer = await api.redeem(code, deviceId);
    const entry = store.getState().session?.entry;
    await (entry?.participantId === answer.participant.id
      ? rejoin(answer)
      : joinAfresh(answer));
    takeServerTime(engine, answer.serverTime, askedAt);
  };

  const disown = async (): Promise<void> => {
    try {
      await ask(engine, api.releaseCode);
    } catch (error) {
      // A code that has been tracked with stays bound, and the phone can only leave.
      if (statusOf(error) === 409) {
        await forgetSession();
        return;
      }
      if (!isTokenRefused(error)) {
        throw error;
      }
    }
    await forgetSession();
    await forgetToken();
  };

  return {
    ...createErrand(engine, () =>
      leftToken() === null ? null : () => inTurn(tellOfLeaving),
    ),
    join: code => inTurn(() => join(code)),
    disown: () => inTurn(disown),
    leave: async () => {
      await inTurn(forgetSession);
    },
  };
};
