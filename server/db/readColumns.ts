import {sql} from 'kysely';
import type {Expression, RawBuilder} from 'kysely';
import type {Db} from './database';

export type Columns<Row> = {[Name in keyof Row]: Row[Name][]};

/**
 * Runs `query` and returns an array for each of `names`, in row order. On a whole field
 * this is several times faster than the driver's parser. Values travel as JSON, so
 * select a timestamp with `toEpochMs`.
 */
export const readColumns = async <Row, Name extends keyof Row & string>(
  db: Db,
  query: Expression<Row>,
  names: readonly Name[],
): Promise<Columns<Pick<Row, Name>>> => {
  const arrays = names.map(
    name =>
      sql`coalesce(array_to_json(array_agg(${sql.ref(name)})), '[]') as ${sql.ref(name)}`,
  );
  const {rows} = await sql<Columns<Pick<Row, Name>>>`
    select ${sql.join(arrays)} from ${query} as result
  `.execute(db);
  return rows[0];
};

/** `readColumns`, with its result as one object for each row. */
export const readRowsByColumn = async <Row, Name extends keyof Row & string>(
  db: Db,
  query: Expression<Row>,
  names: readonly Name[],
): Promise<Pick<Row, Name>[]> => {
  const columns = await readColumns(db, query, names);
  // Copying a row that has every key is faster than adding the keys one by one.
  const emptyRow = Object.fromEntries(names.map(name => [name, null]));
  return columns[names[0]].map((_value, index) => {
    const row = {...emptyRow} as Pick<Row, Name>;
    for (const name of names) {
      row[name] = columns[name][index];
    }
    return row;
  });
};

/** The timestamp column `name` in milliseconds since 1970. */
export const toEpochMs = <Value extends number | null = number>(
  name: string,
): RawBuilder<Value> =>
  sql`(date_part('epoch', ${sql.ref(name)}) * 1000)::int8`;
