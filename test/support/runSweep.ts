import {sweepDueRunners} from '../../server/tracking/sweeper';
import {createTracking} from '../../server/tracking/tracking';
import type {TestServer} from './testServer';

const sweepUnlockedRunners = async ({db, clock}: TestServer): Promise<void> => {
  const tracking = createTracking({clock});
  let hasMore = true;
  while (hasMore) {
    hasMore = await sweepDueRunners(
      {db, clock, tracking},
      {checkForOutage: false},
    );
  }
};

const waitForRunnerLocks = async ({db}: TestServer): Promise<void> => {
  await db
    .selectFrom('runners')
    .select('participantId')
    .orderBy('participantId')
    .forShare()
    .execute();
};

/** Applies the time-based rules to every runner that is due at `clock.now()`. */
export const runSweep = async (server: TestServer): Promise<void> => {
  await sweepUnlockedRunners(server);
  await waitForRunnerLocks(server);
  // The server's own sweep may have held those locks with a time from before the clock moved.
  await sweepUnlockedRunners(server);
  await waitForRunnerLocks(server);
};
