import Fastify, {LogController} from 'fastify';
import type {FastifyInstance} from 'fastify';
import {serializerCompiler, validatorCompiler} from 'fastify-type-provider-zod';
import {MINUTE_MS, SECOND_MS} from '../core/clock';
import type {Clock} from '../core/clock';
import type {PushChannel} from '../core/pushChannel';
import {guardRoutes} from './access/guard';
import type {Context, Foundation} from './context';
import {openDatabase, openPool} from './db/database';
import {migrate} from './db/migrate';
import {features} from './features';
import {acceptJson, MAX_JSON_BYTES} from './http/bodies';
import {closeIdleConnectionsOnShutdown} from './http/connections';
import {answerError, notFound} from './http/errors';
import {getLoggerOptions} from './http/logging';
import type {LogStream} from './http/logging';
import {createJobs} from './jobs';
import {describeApi} from './service/openApi';
import type {Settings} from './settings';
import {createTracking} from './tracking/tracking';
import type {ServiceFactory} from './workers/serviceFactory';

export type ServerParts = {
  settings: Settings;
  clock: Clock;
  serviceFactory: ServiceFactory;
  push?: PushChannel;
  /** The built console. Without it, the server has no page at `/`. */
  consoleDir?: string;
  /** Standard output by default. */
  logStream?: LogStream;
};

const POOL_CONNECTIONS = 6;
/** A phone on a low battery uploads every 120 s, and should keep its connection. */
const KEEP_ALIVE_MS = 150 * SECOND_MS;
const SLOWEST_REQUEST_MS = 5 * MINUTE_MS;

const createApp = ({settings, logStream}: ServerParts): FastifyInstance => {
  const app = Fastify({
    logger: {...getLoggerOptions(settings.logLevel), stream: logStream},
    logController: new LogController({disableRequestLogging: true}),
    // Requests are not logged, so a child logger per request would only cost CPU.
    childLoggerFactory: logger => logger,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: MAX_JSON_BYTES,
    keepAliveTimeout: KEEP_ALIVE_MS,
    requestTimeout: SLOWEST_REQUEST_MS,
    frameworkErrors: answerError,
    // A request that has reached a closing server is served: it may be an SOS.
    return503OnClosing: false,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => Promise.reject(notFound('address')));
  acceptJson(app);
  closeIdleConnectionsOnShutdown(app);
  return app;
};

/** Migrates the database and starts the jobs. The caller listens, and closes. */
export const createServer = async (
  parts: ServerParts,
): Promise<FastifyInstance> => {
  const {settings, clock, serviceFactory, push, consoleDir} = parts;
  await migrate(settings.databaseUrl);
  const db = openDatabase(openPool(settings.databaseUrl, POOL_CONNECTIONS));

  const app = createApp(parts);
  const {log} = app;
  const jobs = createJobs(log);
  const background = serviceFactory.startBackgroundService({
    settings,
    clock,
    log,
  });
  const foundation: Foundation = {
    settings,
    clock,
    db,
    log,
    jobs,
    serviceFactory,
    background,
    push,
    consoleDir,
  };
  const context: Context = {
    ...foundation,
    tracking: createTracking(foundation),
  };
  app.addHook('preClose', () => jobs.stop());
  app.addHook('preClose', () => background.stopJobs());
  app.addHook('onClose', () => db.destroy());
  app.addHook('onClose', () => background.close());

  guardRoutes(app, foundation);
  describeApi(app, settings.publicUrl);
  try {
    for (const feature of features) {
      await app.register(feature, context);
    }
  } catch (error) {
    await app.close();
    throw error;
  }
  return app;
};
