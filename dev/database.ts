import {randomBytes} from 'node:crypto';
import {userInfo} from 'node:os';
import {escapeIdentifier} from 'pg';
import type {Client, DatabaseError} from 'pg';
import {connectOrExplain} from '../server/db/connect';
import {StartError} from '../server/startError';

export type ThrowawayDatabase = {url: string; drop(): Promise<void>};

const INSUFFICIENT_PRIVILEGE = '42501';

/** Most installations make the role `postgres`. Homebrew names it after the user. */
const candidateUrls = (): string[] =>
  process.env.DATABASE_URL
    ? [process.env.DATABASE_URL]
    : [process.env.PGUSER ?? 'postgres', userInfo().username].map(
        user =>
          `postgres://${encodeURIComponent(user)}@127.0.0.1:5432/postgres`,
      );

const connectToServer = async (): Promise<{client: Client; url: string}> => {
  const failures: unknown[] = [];
  for (const url of candidateUrls()) {
    try {
      return {client: await connectOrExplain(url), url};
    } catch (error) {
      failures.push(error);
    }
  }
  throw failures[0];
};

/** Creates the database on `DATABASE_URL`'s server if it is not there, and gives its address. */
export const ensureDatabase = async (name: string): Promise<string> => {
  const {client, url} = await connectToServer();
  try {
    const {rowCount} = await client.query(
      'select from pg_database where datname = $1',
      [name],
    );
    if (!rowCount) {
      await client.query(
        `create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`,
      );
    }
  } catch (error) {
    throw (error as DatabaseError).code === INSUFFICIENT_PRIVILEGE
      ? new StartError(
          `The PostgreSQL user "${client.user}" may not create databases, so give it CREATEDB or name another user in DATABASE_URL.`,
        )
      : error;
  } finally {
    await client.end();
  }
  return url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
};

export const dropDatabase = async (name: string): Promise<void> => {
  const {client} = await connectToServer();
  try {
    await client.query(
      `drop database if exists ${escapeIdentifier(name)} with (force)`,
    );
  } finally {
    await client.end();
  }
};

export const createThrowawayDatabase = async (): Promise<ThrowawayDatabase> => {
  const name = `sweepline_test_${randomBytes(6).toString('hex')}`;
  return {url: await ensureDatabase(name), drop: () => dropDatabase(name)};
};
