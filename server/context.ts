import type {FastifyBaseLogger} from 'fastify';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import type {Clock} from '../core/clock';
import type {PushChannel} from '../core/pushChannel';
import type {Db} from './db/database';
import type {Jobs} from './jobs';
import type {Settings} from './settings';
import type {Tracking} from './tracking/tracking';
import type {BackgroundService} from './workers/backgroundService';
import type {ServiceFactory} from './workers/serviceFactory';

/** What the server's shared services are built from. */
export type Foundation = {
  settings: Settings;
  clock: Clock;
  db: Db;
  log: FastifyBaseLogger;
  jobs: Jobs;
  serviceFactory: ServiceFactory;
  background: BackgroundService;
  push?: PushChannel;
  consoleDir?: string;
};

export type Context = Foundation & {tracking: Tracking};

/** A folder's routes and jobs, as a Fastify plugin. */
export type Feature = FastifyPluginAsyncZod<Context>;
