import {refusalOf, statusOf} from '../api/client';
import type {Engine} from './engine';
import type {Session} from './session';
import {endForClosedEvent} from './stint';

/** Only the server's own word counts: a 403 from a proxy on the way is tried again. */
export const isTokenRefused = (error: unknown): boolean =>
  refusalOf(error) !== undefined &&
  (statusOf(error) === 401 || statusOf(error) === 403);

/** The session, for as long as the server will listen to it. */
export const linkedSession = ({store}: Engine): Session | null => {
  const {session} = store.getState();
  return session?.confirmed && !session.refusal ? session : null;
};

/**
 * Makes a call as the participant. It fails if the phone has left or joined again
 * meanwhile, so that an answer is never applied to another session.
 */
export const ask = async <Answer>(
  engine: Engine,
  call: (token: string) => Promise<Answer>,
): Promise<Answer> => {
  const {token} = engine.store.getState();
  const isCurrent = (): boolean => {
    const state = engine.store.getState();
    return state.session !== null && state.token === token;
  };
  if (token === null) {
    throw new Error('This phone has no token.');
  }
  try {
    const answer = await call(token);
    if (!isCurrent()) {
      throw new Error('The session has changed.');
    }
    return answer;
  } catch (error) {
    if (isCurrent() && isTokenRefused(error)) {
      if (refusalOf(error)?.error === 'ended') {
        endForClosedEvent(engine);
      } else {
        engine.update({refusal: 'signed_out'});
      }
    }
    throw error;
  }
};

/** The same for a call whose answer tells the time, which corrects the phone's. */
export const askWithTime = async <Answer extends {serverTime: string}>(
  engine: Engine,
  call: (token: string) => Promise<Answer>,
): Promise<Answer> => {
  const askedAt = engine.clock.steady();
  const answer = await ask(engine, call);
  takeServerTime(engine, answer.serverTime, askedAt);
  return answer;
};

export const takeServerTime = (
  {clock, queue, store, update}: Engine,
  serverTime: string,
  askedAt: number,
): void => {
  const shiftMs = clock.correct(serverTime, askedAt);
  if (shiftMs !== 0) {
    queue.correctTimestamps(shiftMs, clock.now());
    store.setState(({lastFix}) => ({
      lastFix: lastFix && {...lastFix, at: lastFix.at + shiftMs},
    }));
    update({clockOffsetMs: clock.offsetMs()});
  }
};
