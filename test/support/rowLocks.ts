import {sql} from 'kysely';
import type {Db} from '../../server/db/database';
import {waitUntil} from './waitUntil';

/** Runs `callback` while the runners' rows are locked, which blocks their uploads. */
export const runWithRunnersLocked = <Result>(
  db: Db,
  runners: {id: string | number}[],
  callback: () => Promise<Result>,
): Promise<Result> =>
  db.transaction().execute(async trx => {
    await trx
      .selectFrom('runners')
      .select('participantId')
      .where(
        'participantId',
        'in',
        runners.map(({id}) => Number(id)),
      )
      .forNoKeyUpdate()
      .execute();
    return callback();
  });

export const waitForBlockedQuery = (db: Db): Promise<void> =>
  waitUntil(async () => {
    const {rows} = await sql`
      select pid from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'
    `.execute(db);
    if (rows.length === 0) {
      throw new Error('No query is waiting for a lock');
    }
  });
