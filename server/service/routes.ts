import {sql} from 'kysely';
import {z} from 'zod';
import {listOf} from '../../core/api/common';
import {consoleSettings} from '../../core/api/staff';
import {SECOND_MS} from '../../core/clock';
import {anyone} from '../access/rules';
import type {Feature} from '../context';
import {openDatabase, openPool} from '../db/database';
import {unavailable} from '../http/errors';

const HEALTH_TIMEOUT_MS = 3 * SECOND_MS;

export const serviceRoutes: Feature = async (app, {settings}) => {
  // With a connection of its own, a busy server is not taken for a dead one.
  const probe = openDatabase(
    openPool(settings.databaseUrl, 1, HEALTH_TIMEOUT_MS),
  );
  app.addHook('onClose', () => probe.destroy());

  app.get(
    '/health',
    {
      config: anyone,
      schema: {
        summary: 'Answer 200 while the database answers, else 503',
        response: {200: z.object({status: z.literal('ok')})},
      },
    },
    async () => {
      await sql`select 1`.execute(probe).catch(() => {
        throw unavailable();
      });
      return {status: 'ok' as const};
    },
  );

  app.get(
    '/settings',
    {
      config: anyone,
      schema: {
        summary: "Give the console's map settings",
        response: {200: consoleSettings},
      },
    },
    async () => ({
      mapTileUrl: settings.mapTileUrl,
      mapAttribution: settings.mapAttribution,
    }),
  );

  app.get(
    '/time-zones',
    {
      config: anyone,
      schema: {
        summary: 'List the time zones',
        response: {200: listOf(z.string())},
      },
    },
    async () => ({
      items: [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])],
    }),
  );

  app.get('/openapi.json', {config: anyone, schema: {hide: true}}, async () =>
    app.swagger(),
  );
};
