import type {FastifyBaseLogger} from 'fastify';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import type {Clock} from '../core/clock';
import type {PushChannel} from '../core/pushChannel';
import type {Db} from './db/database';
import type {Jobs} from './jobs';
import type {Outbox} from './mail/outbox';
import type {Settings} from './settings';
import type {Tracking} from './tracking/tracking';

/** What the server's shared services are built from. */
export type Foundation = {
  settings: Settings;
  clock: Clock;
  db: Db;
  log: FastifyBaseLogger;
  jobs: Jobs;
  outbox: Outbox;
  push?: PushChannel;
  consoleDir?: string;
  uploadWorkerPath?: string;
};

export type Context = Foundation & {tracking: Tracking};

/** A folder's routes and jobs, as a Fastify plugin. */
export type Feature = FastifyPluginAsyncZod<Context>;
