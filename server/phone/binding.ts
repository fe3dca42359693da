import type {FastifyRequest} from 'fastify';
import type {PhoneChange} from '../../core/api/phone';
import {
  acceptsCode,
  raceWindowOf,
  startWindow,
} from '../../core/rules/raceWindow';
import {highestSeqSeen} from '../../core/rules/runnerState';
import {notJoined} from '../access/callers';
import {hashToken, newToken} from '../access/tokens';
import type {Context} from '../context';
import type {Db} from '../db/database';
import {readEvent} from '../events/readEvents';
import {ApiError, conflict} from '../http/errors';
import {writeLog} from '../incidentLog/writeLog';
import {lockParticipant} from '../participants/readParticipants';
import type {EntryRow} from '../participants/readParticipants';
import {eventClosed} from '../tracking/eventClosed';
import {runnerStateOf} from '../tracking/runnerRows';

type Phone = Pick<FastifyRequest, 'participant' | 'tokenHash'>;

/** A phone that was reset may come back with unsent points, so their numbers stay free. */
const SEQS_KEPT_FOR_OLD_PHONE = 1_000_000;

const lockOwnEntry = async (
  trx: Db,
  {participant, tokenHash}: Phone,
): Promise<EntryRow> => {
  const entry = await lockParticipant(trx, participant.id);
  if (!entry.tokenHash?.equals(tokenHash)) {
    throw notJoined();
  }
  return entry;
};

const readHighestSeq = async (trx: Db, id: number): Promise<number> => {
  const {state} = await trx
    .selectFrom('runners')
    .select('state')
    .where('participantId', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  return highestSeqSeen(runnerStateOf(state));
};

const endToken = async (
  trx: Db,
  id: number,
  binding: Partial<EntryRow> = {},
): Promise<void> => {
  await trx
    .updateTable('participants')
    .set({...binding, tokenHash: null})
    .where('id', '=', id)
    .execute();
  await trx.deleteFrom('readiness').where('participantId', '=', id).execute();
};

/** The same phone may do it again, which ends its older token. */
export const bindPhone = (
  {db, clock, tracking}: Context,
  id: number,
  deviceId: string,
): Promise<{token: string; nextSeq: number}> =>
  db.transaction().execute(async trx => {
    const entry = await lockParticipant(trx, id);
    const event = await readEvent(trx, entry.eventId);
    if (!acceptsCode(raceWindowOf(event), clock.now())) {
      throw new ApiError(410, 'ended', 'Event has ended');
    }
    if (entry.deviceId !== null && entry.deviceId !== deviceId) {
      throw conflict('bound_elsewhere', 'Code already active on another phone');
    }
    const token = newToken();
    await trx
      .updateTable('participants')
      .set({deviceId, tokenHash: hashToken(token)})
      .where('id', '=', id)
      .execute();
    return {
      token,
      nextSeq: Math.max(entry.firstSeq, await tracking.join(trx, id)),
    };
  });

/** A phone stores START and STOP while offline, so either may come late or twice. */
export const startOrStop = (
  {db, clock, tracking}: Context,
  phone: Phone,
  {state, withdrawing}: PhoneChange,
): Promise<void> =>
  db.transaction().execute(async trx => {
    const {id, eventId} = await lockOwnEntry(trx, phone);
    if (state === 'stopped') {
      return tracking.stop(trx, id, withdrawing);
    }
    const event = await readEvent(trx, eventId);
    if (event.status === 'closed') {
      throw eventClosed();
    }
    if (startWindow(raceWindowOf(event), clock.now()) === 'too_early') {
      throw conflict('too_early', 'Tracking opens an hour before the start.');
    }
    await trx
      .updateTable('participants')
      .set({deviceStarted: true})
      .where('id', '=', id)
      .execute();
    await tracking.start(trx, id);
  });

/** "Not me". */
export const undoRedeem = (
  {db, tracking}: Context,
  phone: Phone,
): Promise<void> =>
  db.transaction().execute(async trx => {
    const {id, deviceStarted, firstSeq} = await lockOwnEntry(trx, phone);
    if (deviceStarted || (await readHighestSeq(trx, id)) >= firstSeq) {
      throw conflict(
        'already_started',
        'This phone has already tracked, so only the organiser can free the code.',
      );
    }
    await endToken(trx, id, {deviceId: null});
    await tracking.resetDevice(trx, id);
  });

export const leaveEvent = (
  {db, tracking}: Context,
  phone: Phone,
): Promise<void> =>
  db.transaction().execute(async trx => {
    const {id} = await lockOwnEntry(trx, phone);
    await endToken(trx, id);
    await tracking.stop(trx, id);
  });

export const resetPhone = (
  {db, clock, tracking}: Context,
  staffId: number,
  id: number,
): Promise<void> =>
  db.transaction().execute(async trx => {
    const {eventId, deviceId, firstSeq} = await lockParticipant(trx, id);
    if (deviceId === null) {
      return;
    }
    await endToken(trx, id, {
      deviceId: null,
      deviceStarted: false,
      firstSeq:
        Math.max(firstSeq, await readHighestSeq(trx, id)) +
        SEQS_KEPT_FOR_OLD_PHONE,
    });
    await tracking.resetDevice(trx, id);
    const text = 'Freed the code for another phone';
    await writeLog(trx, clock.now(), [
      {eventId, kind: 'status', text, staffId, participantId: id},
    ]);
  });
