import {sql} from 'kysely';
import {LRUCache} from 'lru-cache';
import type {AlertState} from '../../core/api/alerts';
import type {UploadAnswer} from '../../core/api/points';
import {applyUpload, checkUpload} from '../../core/rules/pipeline';
import type {Fix} from '../../core/rules/pointCheck';
import {raceStatusOf} from '../../core/rules/raceStatus';
import {nextDueAt} from '../../core/rules/transitions';
import type {Clock} from '../../core/clock';
import {notJoined} from '../access/callers';
import {hashTokenToHex} from '../access/tokens';
import type {Db} from '../db/database';
import {ApiError} from '../http/errors';
import {serializeError} from '../workers/serializedError';
import type {SerializedError} from '../workers/serializedError';
import {asTime, column} from './columns';
import {eventClosed} from './eventClosed';
import {isAddressedTo, readAddressedMessages, writeReceipts} from './messages';
import type {AddressedMessage, Receipt} from './messages';
import {parseUploadBody} from './parseUploadBody';
import type {UploadBody} from './parseUploadBody';
import type {EventRaces, RaceReader} from './races';
import {
  lockedRunnerColumns,
  lockRunners,
  runnerStateOf,
  writeRunners,
} from './runnerRows';
import type {LockedRunner, RunnerChange} from './runnerRows';
import {writeEffects} from './writeEffects';

/**
 * Resolves to the JSON of an `UploadAnswer`, or an error, for each upload. Tuples and
 * strings are cheaper than objects to copy between threads.
 */
export type UploadTransaction = (
  uploads: [token: string, bodyJson: string][],
) => Promise<(string | SerializedError)[]>;

type Sender = LockedRunner & {
  tokenHash: string;
  revision: number;
  sos: AlertState | null;
  receivedMessageIds: number[] | null;
  /** Changes with the event, its courses, its checkpoints and its messages. */
  eventVersion: string;
};

type EventFacts = EventRaces & {version: string; messages: AddressedMessage[]};

/** What a group has to store. */
type Writes = {
  points: {participantId: number; fix: Fix}[];
  runners: Map<number, RunnerChange>;
  receipts: Receipt[];
};

/** Tokens are checked here, under the lock, so a reset holds at once on every process. */
const lockSenders = (trx: Db, tokenHashes: string[]): Promise<Sender[]> =>
  lockRunners(
    trx,
    sql<Sender>`
      with senders as materialized (
        select ${lockedRunnerColumns}, t.hash "tokenHash", p.revision
        from unnest(${column(tokenHashes, hash => hash)}::text[]) t (hash)
        join participants p on p.token_hash = decode(t.hash, 'hex')
        join runners r on r.participant_id = p.id
        order by p.id for no key update of r
      ), versions as materialized (
        select id "eventId", revision || '.' || (
          select count(*) from event_changes
          where event_id = events.id and topic <> 'roster'
        ) "eventVersion"
        from events where id in (select distinct "eventId" from senders)
      )
      select *,
        (
          select state from alerts where participant_id = senders.id and type = 'sos'
          order by alerts.id desc limit 1
        ) sos,
        (
          select json_agg(message_id) from message_receipts
          where participant_id = senders.id
        ) "receivedMessageIds"
      from senders join versions using ("eventId")
    `,
  );

const writePoints = async (
  trx: Db,
  points: Writes['points'],
): Promise<void> => {
  if (points.length === 0) {
    return;
  }
  await sql`
    insert into points (participant_id, seq, ts, lat, lon, accuracy_m, speed_ms, battery)
    select id, seq, ${asTime('ts')}, lat, lon, accuracy_m, speed_ms, battery
    from unnest(
      ${column(points, point => point.participantId)}::int[],
      ${column(points, ({fix}) => fix.seq)}::int[],
      ${column(points, ({fix}) => fix.at)}::float8[],
      ${column(points, ({fix}) => fix.lat)}::float8[],
      ${column(points, ({fix}) => fix.lon)}::float8[],
      ${column(points, ({fix}) => fix.accuracyM)}::float8[],
      ${column(points, ({fix}) => fix.speedMs)}::float8[],
      ${column(points, ({fix}) => fix.battery)}::int2[]
    ) u (id, seq, ts, lat, lon, accuracy_m, speed_ms, battery)
    on conflict do nothing
  `.execute(trx.withoutPlugins());
};

/** Runs one upload through the rules, adds to `writes`, and returns the response body. */
const processUpload = (
  body: UploadBody,
  sender: Sender,
  event: EventFacts,
  {now, serverTime}: {now: number; serverTime: string},
  writes: Writes,
): UploadAnswer => {
  const {id, eventId} = sender;
  const checked = checkUpload(body, now);
  const earlier = writes.runners.get(id);
  let state = earlier?.state ?? runnerStateOf(sender.state);
  if (checked.fixes.length > 0 || checked.latest) {
    const race = event.byCourse.get(sender.courseId)!;
    const outcome = applyUpload(state, race, now, checked);
    state = outcome.state;
    writes.runners.set(id, {
      id,
      eventId,
      state,
      effects: earlier?.effects.concat(outcome.effects) ?? outcome.effects,
      eventRevision: event.revision,
      dueAt: nextDueAt(state, race),
    });
    for (const fix of checked.fixes) {
      writes.points.push({participantId: id, fix});
    }
  }

  const messages: UploadAnswer['messages'] = [];
  for (const message of event.messages) {
    if (
      !isAddressedTo(message, sender) ||
      sender.receivedMessageIds?.includes(message.id)
    ) {
      continue;
    }
    if (body.confirmedMessageIds?.includes(message.forPhone.id)) {
      (sender.receivedMessageIds ??= []).push(message.id);
      writes.receipts.push({messageId: message.id, participantId: id});
    } else {
      messages.push(message.forPhone);
    }
  }

  return {
    highestSeq: Math.max(0, state.seq),
    rejected: checked.rejected,
    serverTime,
    revision: `${event.revision}.${sender.revision}`,
    state: state.phone,
    raceStatus: raceStatusOf(state.standing),
    sos: sender.sos,
    messages,
  };
};

export const createUploadTransaction = (
  db: Db,
  clock: Clock,
  readRaces: RaceReader,
): UploadTransaction => {
  const knownEvents = new LRUCache<number, EventFacts>({max: 200});

  const eventOf = async (trx: Db, sender: Sender): Promise<EventFacts> => {
    const {eventId, eventVersion: version} = sender;
    let event = knownEvents.get(eventId);
    if (event?.version !== version) {
      event = {
        ...(await readRaces(trx, eventId)),
        messages: await readAddressedMessages(trx, eventId),
        version,
      };
      knownEvents.set(eventId, event);
    }
    return event;
  };

  return uploads =>
    db.transaction().execute(async trx => {
      const tokenHashes = uploads.map(([token]) => hashTokenToHex(token));
      const senders = new Map<string, Sender>();
      const events = new Map<number, EventFacts>();
      for (const sender of await lockSenders(trx, tokenHashes)) {
        senders.set(sender.tokenHash, sender);
        if (!events.has(sender.eventId)) {
          events.set(sender.eventId, await eventOf(trx, sender));
        }
      }

      const now = clock.now();
      const time = {now, serverTime: new Date(now).toISOString()};
      const writes: Writes = {points: [], runners: new Map(), receipts: []};
      const results = uploads.map(([, bodyJson], index) => {
        const sender = senders.get(tokenHashes[index]);
        if (!sender) {
          return serializeError(notJoined());
        }
        const body = parseUploadBody(bodyJson);
        if (body instanceof ApiError) {
          return serializeError(body);
        }
        const event = events.get(sender.eventId)!;
        return event.closed
          ? serializeError(eventClosed())
          : JSON.stringify(processUpload(body, sender, event, time, writes));
      });

      const changes = [...writes.runners.values()];
      await writePoints(trx, writes.points);
      await writeRunners(trx, changes);
      await writeEffects(trx, now, changes);
      await writeReceipts(trx, now, writes.receipts);
      return results;
    });
};
