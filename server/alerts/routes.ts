import {
  alert,
  alertChange,
  alertState,
  sosRequest,
} from '../../core/api/alerts';
import {listOf} from '../../core/api/common';
import {SECOND_MS} from '../../core/clock';
import {anyStaff, staffOf, tokenCheckedByHandler} from '../access/rules';
import {hashToken} from '../access/tokens';
import type {Feature} from '../context';
import {openDatabase, openPool} from '../db/database';
import {eventIdQuery, idParams} from '../http/schemas';
import {sendJson} from '../http/sendJson';
import {answerAlert} from './answerAlert';
import {locateSos} from './locateSos';
import {createSosDesk} from './raiseSos';
import {readOpenSosAlerts} from './readAlerts';

const SOS_CONNECTIONS = 2;
/** Under the 10 s after which a phone sends its SOS again. */
const DATABASE_PATIENCE_MS = 8 * SECOND_MS;

export const alertRoutes: Feature = async (app, context) => {
  const {db, clock, settings, background} = context;
  const sosDb = openDatabase(
    openPool(settings.databaseUrl, SOS_CONNECTIONS, DATABASE_PATIENCE_MS),
  );
  app.addHook('onClose', () => sosDb.destroy());
  const raiseSos = createSosDesk(sosDb, context);

  app.post(
    '/alerts',
    {
      config: tokenCheckedByHandler,
      schema: {
        summary: 'Raise an SOS',
        body: sosRequest,
        response: {200: alert},
      },
    },
    async ({token, body, log}) => {
      const sos = await raiseSos(hashToken(token), body);
      if (body.lat !== undefined) {
        // Not awaited: the response must not wait for an upload's row lock.
        locateSos(context, sos).catch(err =>
          log.warn(
            {err, alertId: sos.id},
            'Failed to match an SOS to the route',
          ),
        );
      }
      return sos;
    },
  );

  app.get(
    '/alerts',
    {
      config: staffOf('eventInQuery'),
      schema: {
        summary:
          'List the unresolved alerts, or the last 200 resolved, newest first',
        querystring: eventIdQuery.extend({state: alertState.optional()}),
        response: {200: listOf(alert)},
      },
    },
    async ({query: {eventId, state}}, reply) =>
      sendJson(reply, await background.readAlerts(eventId, state)),
  );

  app.get(
    '/alerts/open-sos',
    {
      config: anyStaff,
      schema: {
        summary:
          "List each unacknowledged SOS in the caller's events that are not closed, newest first",
        response: {200: listOf(alert)},
      },
    },
    async ({staff}) => ({items: await readOpenSosAlerts(db, staff.id)}),
  );

  app.patch(
    '/alerts/:id',
    {
      config: staffOf('alert'),
      schema: {
        summary: 'Acknowledge or resolve an alert',
        params: idParams,
        body: alertChange,
        response: {200: alert},
      },
    },
    ({params, body, staff}) =>
      answerAlert(db, params.id, body, staff.id, clock.now()),
  );
};
