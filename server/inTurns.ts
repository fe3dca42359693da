import {setImmediate} from 'node:timers/promises';

/** Hands out a long text or list in slices, letting other requests, an SOS above all, run between them. */
export async function* inTurns<
  Whole extends {length: number; slice(from: number, to: number): Whole},
>(whole: Whole, size: number): AsyncGenerator<Whole> {
  for (let from = 0; from < whole.length; from += size) {
    if (from > 0) {
      await setImmediate();
    }
    yield whole.slice(from, from + size);
  }
}
