import {sweepDueRunners} from '../../server/tracking/sweeper';
import {createTracking} from '../../server/tracking/tracking';
import type {TestServer} from './testServer';

/** Applies the time-based rules to every runner that is due at `clock.now()`. */
export const runSweep = async ({db, clock}: TestServer): Promise<void> => {
  const tracking = createTracking({clock});
  let hasMore = true;
  while (hasMore) {
    hasMore = await sweepDueRunners(
      {db, clock, tracking},
      {checkForOutage: false},
    );
  }
  // The sweep skips rows that the server's own sweeper has locked, so wait for those.
  await db
    .selectFrom('runners')
    .select('participantId')
    .orderBy('participantId')
    .forShare()
    .execute();
};
