import type {LiveTopic} from '../../core/api/live';
import {SECOND_MS} from '../../core/clock';
import type {Foundation} from '../context';
import {openPool} from '../db/database';
import type {Db} from '../db/database';

/**
 * Call it in the transaction that makes the change. From the commit on, uploads
 * on every process see the change, and consoles are told to read `topic` again.
 */
export const announce = async (
  db: Db,
  eventId: number,
  topic: LiveTopic,
): Promise<void> => {
  await db.insertInto('eventChanges').values({eventId, topic}).execute();
};

/**
 * Calls back when any process commits an announcement or a change to an alert.
 * A notification only says where to look, so one lost in a break costs nothing
 * but the wait for the next look.
 */
export const listenForChanges = (
  {settings, jobs}: Foundation,
  onChange: (eventId: number) => void,
): {close(): Promise<void>} => {
  const pool = openPool(settings.databaseUrl, 1, 10 * SECOND_MS);
  pool.on('connect', client =>
    client.on('notification', ({payload}) => onChange(Number(payload))),
  );
  // Saying it again keeps the connection open, and replaces a broken one.
  jobs
    .every('change bus', SECOND_MS, async () => {
      await pool.query('listen event_changed');
    })
    .wake();
  return {close: () => pool.end()};
};
