import {sql} from 'kysely';
import type {RawBuilder} from 'kysely';

/**
 * A PostgreSQL snapshot as text, `xmin:xmax:running,…`: the transactions that had
 * committed at some instant. It means the same to every process, and unlike a
 * time or a counter it cannot skip a transaction that was slow to commit.
 */
export type Moment = string;

/** Whether PostgreSQL would accept it. A console hands moments back to resume. */
export const isMoment = (text: string): boolean => {
  if (!/^\d{1,15}:\d{1,15}:(\d{1,15}(,\d{1,15})*)?$/.test(text)) {
    return false;
  }
  const [xmin, xmax, ...running] = text.match(/\d+/g)!.map(Number);
  return (
    [xmin, xmax].every(id => id % 2 ** 32 > 0) &&
    xmin <= xmax &&
    running.every((id, at) => id >= (running[at - 1] ?? xmin) && id < xmax)
  );
};

/** True of the rows of `table` last written after one moment and up to another, or now. */
export const changedBetween = (
  table: string,
  since: Moment,
  upTo?: Moment,
): RawBuilder<boolean> => {
  const writer = sql.ref(`${table}.changed_by`);
  return sql`(
    ${writer} >= pg_snapshot_xmin(${since})
    and not pg_visible_in_snapshot(${writer}, ${since})
    and pg_visible_in_snapshot(${writer}, ${upTo ?? sql`(select pg_current_snapshot())`})
  )`;
};
