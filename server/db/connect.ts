import {Client} from 'pg';
import {StartError} from '../startError';
import {CONNECT_TIMEOUT_MS} from './database';

const explain = (error: NodeJS.ErrnoException, client: Client): string => {
  const server = `PostgreSQL at ${client.host}:${client.port}`;
  if (error.code?.startsWith('28') || /password/i.test(error.message)) {
    return `${server} refused the user name or password, so put the right ones in DATABASE_URL, as in postgres://user:password@localhost:5432/${client.database}.`;
  }
  if (error.code === '3D000') {
    return `${server} has no database "${client.database}", so create it or name another in DATABASE_URL.`;
  }
  return `${server} cannot be reached (${error.message || error.code}), so start it or set DATABASE_URL to a running database.`;
};

/** Opens one connection, or throws a `StartError` that says what to put right. */
export const connectOrExplain = async (url: string): Promise<Client> => {
  let client: Client;
  try {
    client = new Client({
      connectionString: url,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    });
  } catch {
    throw new StartError(
      'DATABASE_URL cannot be read, so check it and percent-encode any signs in its password.',
    );
  }
  try {
    await client.connect();
    return client;
  } catch (error) {
    await client.end();
    throw new StartError(explain(error as NodeJS.ErrnoException, client));
  }
};
