import {Migrator} from 'kysely';
import type {Migration} from 'kysely';
import {connectOrExplain} from './connect';
import {openDatabase, openPool} from './database';
import * as office from './migrations/0001_office';
import * as tracking from './migrations/0002_tracking';
import * as closingEvents from './migrations/0003_closing_events';

const migrations: Record<string, Migration> = {
  '0001_office': office,
  '0002_tracking': tracking,
  '0003_closing_events': closingEvents,
};

/** Kysely holds a lock meanwhile, so processes that start together migrate once. */
export const migrate = async (url: string): Promise<void> => {
  await (await connectOrExplain(url)).end();
  const db = openDatabase(openPool(url, 1, 0));
  const {error} = await new Migrator({
    db: db.withoutPlugins(),
    provider: {getMigrations: async () => migrations},
  }).migrateToLatest();
  await db.destroy();
  if (error) {
    throw error;
  }
};
