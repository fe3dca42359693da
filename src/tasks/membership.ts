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

const throwStorageError = (): never => {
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

  /** Keeps the queue, any unsent SOS and the tracking state under the new token. */
  const renewSession = async (response: RedeemAnswer): Promise<void> => {
    // The cursor is written first, so that the new token is never stored beside an outdated seq.
    queue.advanceNextSeq(response.nextSeq, clock.now());
    if (!(await disk.flush())) {
      throwStorageError();
    }
    await ports.tokens
      .set('participant', response.token)
      .catch(throwStorageError);
    store.setState({token: response.token});
    if (isTracking(engine.session())) {
      changeStint(engine, {startSent: false});
    }
    engine.update({entry: entryOf(response), refusal: null});
  };

  const createSession = async (response: RedeemAnswer): Promise<void> => {
    // The old session goes first. Beside the new token, it would send its points to the new event.
    if (!(await forgetSession())) {
      throwStorageError();
    }
    await ports.tokens
      .set('participant', response.token)
      .catch(throwStorageError);
    await queue.open(response.participant.id).catch(throwStorageError);
    queue.advanceNextSeq(response.nextSeq, Date.parse(response.serverTime));
    const session: Session = {
      entry: entryOf(response),
      confirmed: false,
      disclosure: 'unseen',
      raceStatus: response.participant.raceStatus,
      stint: null,
      sos: null,
      messages: [],
      refusal: null,
      clockOffsetMs: clock.offsetMs(),
    };
    disk.set(SESSION_KEY, JSON.stringify(session));
    store.setState({session, token: response.token});
  };

  const join = async (code: string): Promise<void> => {
    if (!mayJoin(store.getState().session, clock.now())) {
      throw new Error('Leave your event before you join another.');
    }
    await tellOfLeaving().catch(() => {});
    const deviceId = await ports.device.id();
    const askedAt = clock.steady();
    const response = await api.redeem(code, deviceId);
    const entry = store.getState().session?.entry;
    await (entry?.participantId === response.participant.id
      ? renewSession(response)
      : createSession(response));
    takeServerTime(engine, response.serverTime, askedAt);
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
