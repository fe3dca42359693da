import {setTimeout as pause} from 'node:timers/promises';
import {RateLimiterMemory} from 'rate-limiter-flexible';
import {SECOND_MS} from '../../core/clock';
import {ApiError} from '../http/errors';

const WRONG_A_MINUTE_PER_PHONE = 10;
const WRONG_A_MINUTE_PER_NETWORK = 100;
const PAUSE_AFTER_WRONG_MS = 100;
const LONGEST_WAIT_MS = 30 * SECOND_MS;

type Lookup = () => Promise<number | undefined>;

/** Runs the lookup of a code, which gives nothing when the code is wrong. */
type GuessLimit = (
  network: string,
  deviceId: string,
  lookup: Lookup,
) => Promise<number | undefined>;

const tooFast = (message: string): ApiError =>
  new ApiError(429, 'too_fast', message, {retryAfterS: 5});

/**
 * Blocking a network would let one prankster shut a whole start village out.
 * So past its allowance of wrong codes, a network's attempts go in single file,
 * where each wrong code holds the file up and a right one costs nothing.
 */
export const createGuessLimit = (): GuessLimit => {
  const wrong = new RateLimiterMemory({
    points: WRONG_A_MINUTE_PER_NETWORK,
    duration: 60,
  });
  const lastInFile = new Map<string, Promise<unknown>>();

  const inSingleFile = (network: string, lookup: Lookup): Promise<number> => {
    const arrivedAt = performance.now();
    const attempt = async (): Promise<number> => {
      if (performance.now() - arrivedAt > LONGEST_WAIT_MS) {
        throw tooFast(
          'Too many wrong codes have come from this network. Try again, or use mobile data.',
        );
      }
      const found = await lookup();
      if (found === undefined) {
        await pause(PAUSE_AFTER_WRONG_MS);
        throw tooFast('Code not recognised. Check it, and wait a moment.');
      }
      return found;
    };
    const turn = (lastInFile.get(network) ?? Promise.resolve())
      .then(attempt, attempt)
      .finally(() => {
        if (lastInFile.get(network) === turn) {
          lastInFile.delete(network);
        }
      });
    lastInFile.set(network, turn);
    return turn;
  };

  return async (network, deviceId, lookup) => {
    const keys = [network, `${network} ${deviceId}`];
    const refund = (): Promise<unknown> =>
      Promise.all(keys.map(key => wrong.reward(key)));
    // An attempt counts as wrong until it proves right, or a burst would all get in.
    const [byNetwork, byPhone] = await Promise.all(
      keys.map(key => wrong.penalty(key)),
    );
    if (
      byNetwork.consumedPoints > WRONG_A_MINUTE_PER_NETWORK ||
      byPhone.consumedPoints > WRONG_A_MINUTE_PER_PHONE
    ) {
      await refund();
      return inSingleFile(network, lookup);
    }
    const found = await lookup();
    if (found !== undefined) {
      await refund();
    }
    return found;
  };
};
