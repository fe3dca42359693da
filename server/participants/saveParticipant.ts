import type {
  ParticipantChange,
  ParticipantInput,
} from '../../core/api/participants';
import type {Context} from '../context';
import {violates} from '../db/failures';
import {conflict} from '../http/errors';
import {writeLog} from '../incidentLog/writeLog';
import {announce} from '../live/changeBus';
import {courseOfEvent} from './belonging';
import {lockParticipant, readParticipant} from './readParticipants';

const explainTakenBib =
  (bib: string | undefined) =>
  (error: unknown): never => {
    throw violates(error, 'participants_bib')
      ? conflict(
          'bib_taken',
          `Someone already has bib ${bib}. Case and leading zeros do not tell bibs apart.`,
        )
      : error;
  };

export const addParticipant = (
  {db}: Context,
  eventId: number,
  input: ParticipantInput,
): Promise<number> =>
  db.transaction().execute(async trx => {
    const course = await courseOfEvent(trx, eventId, input.courseId);
    const {id} = await trx
      .insertInto('participants')
      .values({...input, eventId, courseId: course.id})
      .returning('id')
      .executeTakeFirstOrThrow()
      .catch(explainTakenBib(input.bib));
    await announce(trx, eventId, 'roster');
    return id;
  });

export const changeParticipant = (
  {db, clock, tracking}: Context,
  staffId: number,
  participantId: number,
  {raceStatus, ...entry}: ParticipantChange,
): Promise<void> =>
  db.transaction().execute(async trx => {
    const {eventId, courseId} = await lockParticipant(trx, participantId);
    if (Object.keys(entry).length > 0) {
      const course = await courseOfEvent(
        trx,
        eventId,
        entry.courseId ?? String(courseId),
      );
      await trx
        .updateTable('participants')
        .set({...entry, courseId: course.id})
        .where('id', '=', participantId)
        .execute()
        .catch(explainTakenBib(entry.bib));
      if (course.id !== courseId) {
        const text = `Moved to the course ${course.name}`;
        await writeLog(trx, clock.now(), [
          {eventId, kind: 'status', text, staffId, participantId},
        ]);
        await tracking.followCourse(trx, [participantId]);
      }
      await announce(trx, eventId, 'roster');
    }
    if (raceStatus !== undefined) {
      await tracking.setRaceStatus(trx, participantId, raceStatus, staffId);
    }
  });

export const removeParticipant = (
  {db, clock, tracking}: Context,
  staffId: number,
  participantId: number,
): Promise<void> =>
  db.transaction().execute(async trx => {
    const {eventId} = await lockParticipant(trx, participantId);
    // This takes the runner's row, so no SOS can arrive after the check.
    await tracking.resetDevice(trx, participantId);
    const {marker} = await readParticipant(trx, participantId, 'organiser');
    if (marker === 'sos') {
      throw conflict('open_sos', 'Resolve their SOS before you remove them.');
    }
    const text = 'Removed from the start list';
    await writeLog(trx, clock.now(), [
      {eventId, kind: 'status', text, staffId, participantId},
    ]);
    await trx
      .deleteFrom('participants')
      .where('id', '=', participantId)
      .execute();
    await announce(trx, eventId, 'roster');
  });
