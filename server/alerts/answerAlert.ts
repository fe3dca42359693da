import type {Alert, AlertChange} from '../../core/api/alerts';
import type {Db} from '../db/database';
import {conflict, notFound} from '../http/errors';
import {writeLog} from '../incidentLog/writeLog';
import {alertLogText} from '../tracking/logTexts';
import {readAlert} from './readAlerts';

/** An alert only moves forward. Whoever comes second gets it as the first one left it. */
export const answerAlert = (
  db: Db,
  alertId: number,
  {state, raisedAt}: AlertChange,
  staffId: number,
  now: number,
): Promise<Alert> =>
  db.transaction().execute(async trx => {
    const alert = await trx
      .selectFrom('alerts')
      .select(['eventId', 'participantId', 'type', 'state', 'raisedAt'])
      .where('id', '=', alertId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => notFound('alert'));
    if (alert.state === state || alert.state === 'resolved') {
      return readAlert(trx, alertId);
    }
    if (raisedAt && Date.parse(raisedAt) < alert.raisedAt.getTime()) {
      throw conflict(
        'raised_again',
        'This alert has been raised again. Look at it before you answer.',
      );
    }

    const at = new Date(now);
    await trx
      .updateTable('alerts')
      .set(
        state === 'resolved'
          ? {state, resolvedAt: at, resolvedBy: staffId}
          : {state, acknowledgedAt: at, acknowledgedBy: staffId},
      )
      .where('id', '=', alertId)
      .execute();
    const {eventId, participantId, type} = alert;
    const text = alertLogText(type, state);
    await writeLog(trx, now, [
      {eventId, participantId, staffId, kind: 'alert', text},
    ]);
    return readAlert(trx, alertId);
  });
