import {Socket} from 'node:net';
import {CamelCasePlugin, Kysely, PostgresDialect} from 'kysely';
import type {PostgresPool} from 'kysely';
import {Pool, TypeOverrides, types} from 'pg';
import {MINUTE_MS, SECOND_MS} from '../../core/clock';
import type {OfficeTables} from './officeTables';
import type {TrackingTables} from './trackingTables';

export type Tables = OfficeTables & TrackingTables;

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

export const CONNECT_TIMEOUT_MS = 5 * SECOND_MS;

const countsAsNumbers = new TypeOverrides();
countsAsNumbers.setTypeParser(types.builtins.INT8, Number);

/** Unlike a query timeout, this never puts a dead connection back in the pool. */
const socketThatGivesUp = (silenceMs: number): Socket => {
  const socket = new Socket();
  return socket.setTimeout(silenceMs, () => socket.destroy());
};

/** A query fails once the database has been silent for `silenceMs`. Zero waits for ever. */
export const openPool = (
  url: string,
  maxConnections: number,
  silenceMs: number = MINUTE_MS,
  options?: string,
): Pool => {
  const pool = new Pool({
    connectionString: url,
    max: maxConnections,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // An idle connection leaves the pool before its socket can give up.
    idleTimeoutMillis: silenceMs / 2,
    stream: () => socketThatGivesUp(silenceMs),
    application_name: 'sweepline',
    options,
    types: countsAsNumbers,
  });
  // A cut connection fails its query and leaves the pool. Unheard, the same
  // error would also end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
};

/** Destroying it ends the pool. */
export const openDatabase = (pool: PostgresPool): Db =>
  new Kysely<Tables>({
    dialect: new PostgresDialect({pool}),
    plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
  });
