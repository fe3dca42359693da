import {hash} from 'node:crypto';
import type {PostgresPool, PostgresPoolClient} from 'kysely';
import type {Pool} from 'pg';

/**
 * Wraps `pool` so that each connection parses and plans a statement once. Connections
 * keep every statement, so use it only for a fixed set of SQL texts.
 */
export const enablePreparedStatements = (pool: Pool): PostgresPool => ({
  connect: async () => {
    const client = await pool.connect();
    const query = (text: string, values: unknown[]): Promise<unknown> =>
      client.query({name: hash('sha1', text), text, values});
    return {
      // Kysely's other overload takes a cursor, which this project does not use.
      query: query as PostgresPoolClient['query'],
      release: () => client.release(),
    };
  },
  end: () => pool.end(),
});
