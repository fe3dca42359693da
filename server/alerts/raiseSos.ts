import {sql} from 'kysely';
import {RateLimiterMemory} from 'rate-limiter-flexible';
import type {Alert, AlertState, SosRequest} from '../../core/api/alerts';
import {notJoined} from '../access/callers';
import type {Foundation} from '../context';
import type {Db} from '../db/database';
import {writeLog} from '../incidentLog/writeLog';
import {queueUrgentMail} from '../mail/outbox';
import {eventClosed} from '../tracking/eventClosed';
import {alertLogText} from '../tracking/logTexts';
import {runnerStateOf} from '../tracking/runnerRows';
import {RAISE_AGAIN} from './raiseAgain';
import {readAlert} from './readAlerts';
import {sosMail, sosPush} from './sosNotices';
import type {SosCaller} from './sosNotices';
import {sosPlace} from './sosPlace';
import type {StoredPlace} from './sosPlace';

type Caller = SosCaller & {
  id: number;
  closed: boolean;
  state: string | null;
  staff: {id: number; email: string}[];
};

type EarlierSos = StoredPlace & {
  id: number;
  state: AlertState;
  hasThisCall: boolean;
};

/** The first half of the advisory lock's key. The second is the participant. */
const SOS_LOCK = 505;
/** Further presses while the alert is still open sound on consoles, and send no more mail. */
const NOTICES_PER_MINUTE = 3;

/** One participant's calls take turns, on a lock that no upload ever holds. */
const lockCaller = async (trx: Db, tokenHash: Buffer): Promise<Caller> => {
  const {rows} = await sql<Caller>`
    select p.id, p.bib, p.name, r.state, pg_advisory_xact_lock(${SOS_LOCK}, p.id),
      e.id event_id, e.name event_name, e.status = 'closed' closed,
      array(
        select json_build_object('id', staff.id, 'email', staff.email)
        from event_staff join staff on staff.id = staff_id where event_id = e.id
      ) staff
    from participants p
    join runners r on r.participant_id = p.id
    join events e on e.id = p.event_id
    where p.token_hash = ${tokenHash}
  `.execute(trx);
  const [caller] = rows;
  if (!caller) {
    throw notJoined();
  }
  if (caller.closed) {
    throw eventClosed();
  }
  return caller;
};

/** The alert that this call has already raised, or else the participant's newest. */
const findEarlierSos = async (
  trx: Db,
  participantId: number,
  clientId: string | null,
): Promise<EarlierSos | undefined> => {
  const {rows} = await sql<EarlierSos>`
    select *, exists (
      select from sos_calls c
      where c.participant_id = ${participantId} and client_id = ${clientId}
        and alert_id = alerts.id
    ) has_this_call
    from alerts where participant_id = ${participantId} and type = 'sos'
    order by has_this_call desc, id desc limit 1
  `.execute(trx);
  return rows[0];
};

const openSos = async (
  trx: Db,
  caller: Caller,
  clientId: string | null,
  place: StoredPlace,
  at: Date,
): Promise<number> => {
  const {rows} = await sql<{id: number}>`
    with alert as (
      insert into alerts (
        event_id, participant_id, type, created_at, raised_at,
        lat, lon, accuracy_m, position_at, progress_m, pace_ms
      ) values (
        ${caller.eventId}, ${caller.id}, 'sos', ${at}, ${at},
        ${place.lat}, ${place.lon}, ${place.accuracyM}, ${place.positionAt},
        ${place.progressM}, ${place.paceMs}
      )
      ${RAISE_AGAIN}
      returning id, participant_id
    ), call as (
      insert into sos_calls (alert_id, participant_id, client_id)
      select *, ${clientId} from alert where ${clientId !== null}
    )
    select id from alert
  `.execute(trx);
  return rows[0].id;
};

/** A retry may bring the fix that the first try lacked. It sounds nothing. */
const takeNewerPlace = async (
  trx: Db,
  sos: EarlierSos,
  {lat, lon, accuracyM, positionAt, progressM, paceMs}: StoredPlace,
): Promise<void> => {
  const hasMoved = lat !== sos.lat || lon !== sos.lon;
  const isNewer = Number(positionAt) >= Number(sos.positionAt);
  if (sos.state !== 'resolved' && hasMoved && isNewer) {
    await trx
      .updateTable('alerts')
      .set({lat, lon, accuracyM, positionAt, progressM, paceMs})
      .where('id', '=', sos.id)
      .execute();
  }
};

/** `db` must be a pool that nothing else uses. */
export const createSosDesk = (
  db: Db,
  {clock, log, background, push, settings}: Foundation,
): ((tokenHash: Buffer, call: SosRequest) => Promise<Alert>) => {
  const notices = new RateLimiterMemory({
    points: NOTICES_PER_MINUTE,
    duration: 60,
  });

  const record = async (
    trx: Db,
    caller: Caller,
    call: SosRequest,
  ): Promise<{alertId: number; isNews: boolean}> => {
    const now = clock.now();
    const clientId = call.clientId ?? null;
    const earlier = await findEarlierSos(trx, caller.id, clientId);
    const place = sosPlace(call, runnerStateOf(caller.state), earlier, now);
    const isOpen = earlier?.state === 'open';
    // With no `clientId`, a call that follows an acknowledgement may be a new press.
    if (earlier && (clientId ? earlier.hasThisCall : isOpen)) {
      await takeNewerPlace(trx, earlier, place);
      return {alertId: earlier.id, isNews: false};
    }

    const alertId = await openSos(trx, caller, clientId, place, new Date(now));
    const {consumedPoints} = await notices.penalty(caller.id);
    const isNews = !isOpen || consumedPoints <= NOTICES_PER_MINUTE;
    if (isNews) {
      const {id: participantId, eventId, staff} = caller;
      const happening = alertId === earlier?.id ? 'raised again' : 'raised';
      const text = alertLogText('sos', happening);
      await writeLog(trx, now, [{eventId, participantId, kind: 'alert', text}]);
      await queueUrgentMail(
        trx,
        now,
        staff.map(({email}) => sosMail(caller, settings.publicUrl, email)),
      );
    }
    return {alertId, isNews};
  };

  const pushTo = async (
    staffId: number,
    caller: Caller,
    alertId: number,
  ): Promise<void> => {
    try {
      await push?.send(String(staffId), sosPush(caller, alertId));
    } catch (err) {
      log.warn({err, alertId, staffId}, 'An SOS was not pushed');
    }
  };

  return async (tokenHash, call) => {
    const {caller, alertId, isNews} = await db
      .transaction()
      .execute(async trx => {
        const locked = await lockCaller(trx, tokenHash);
        return {caller: locked, ...(await record(trx, locked, call))};
      });
    if (isNews) {
      void background.wakeMailLane('urgent');
      for (const {id} of caller.staff) {
        void pushTo(id, caller, alertId);
      }
    }
    return readAlert(db, alertId);
  };
};
