import {sql} from 'kysely';
import type {RawBuilder} from 'kysely';

type Cell = number | boolean | string | null | undefined;

/**
 * One value from each row, as an array literal for `unnest`. Without control
 * characters it is JSON in braces, which V8 writes much faster than the driver.
 */
export const column = <Row>(rows: Row[], pick: (row: Row) => Cell): string =>
  `{${JSON.stringify(rows.map(pick)).slice(1, -1)}}`;

/** The named column, which holds milliseconds since 1970, as a timestamp. */
export const asTime = (name: string): RawBuilder<Date> =>
  sql`to_timestamp(${sql.ref(name)} / 1000)`;
