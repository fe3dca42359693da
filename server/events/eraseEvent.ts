import {sql} from 'kysely';
import type {Context} from '../context';
import {conflict} from '../http/errors';
import {writeLog} from '../incidentLog/writeLog';
import {announce} from '../live/changeBus';
import {lockEvent} from './readEvents';

/** What operators paste into notes and messages: e-mail addresses, coordinates, phone numbers. */
const PERSONAL = [
  /\S+@\S+\.\w+/,
  /-?\d{1,3}[.,]\d{4,}/,
  /\d{1,3}°[\d\s.,'"′″]+[NSEW]/,
  /\+?\(?\d(?:[ ().-]{0,2}\d){8,}/,
]
  .map(({source}) => source)
  .join('|');

/** Names, bibs, statuses, checkpoint times and the rest of the incident log stay. */
export const eraseEvent = (
  {db, clock, tracking}: Context,
  staffId: number,
  eventId: number,
): Promise<void> =>
  db.transaction().execute(async trx => {
    const {status} = await lockEvent(trx, eventId);
    if (status !== 'closed') {
      throw conflict('not_closed', 'Close the event before you erase it.');
    }
    await trx
      .updateTable('events')
      .set({erasedAt: new Date(clock.now())})
      .where('id', '=', eventId)
      .execute();
    await trx
      .updateTable('participants')
      .set({emergencyContact: '', email: '', phone: '', deviceId: null})
      .where('eventId', '=', eventId)
      .execute();
    await trx
      .deleteFrom('readiness')
      .using('participants')
      .whereRef('participants.id', '=', 'readiness.participantId')
      .where('eventId', '=', eventId)
      .execute();
    await tracking.erasePositions(trx, eventId);

    const text = sql<string>`regexp_replace(text, ${PERSONAL}, '[erased]', 'g')`;
    await trx
      .updateTable('messages')
      .set({text})
      .where('eventId', '=', eventId)
      .execute();
    await trx
      .updateTable('incidentLog')
      .set({text})
      .where('eventId', '=', eventId)
      .where('kind', 'in', ['note', 'message'])
      .execute();

    await writeLog(trx, clock.now(), [
      {eventId, kind: 'event', text: 'Erased positions and contacts', staffId},
    ]);
    await announce(trx, eventId, 'event');
    await announce(trx, eventId, 'messages');
  });
