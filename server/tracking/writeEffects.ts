import {sql} from 'kysely';
import type {RawBuilder} from 'kysely';
import type {AlertType} from '../../core/api/alerts';
import type {Effect} from '../../core/rules/effects';
import {RAISE_AGAIN} from '../alerts/raiseAgain';
import type {Db} from '../db/database';
import {writeLog} from '../incidentLog/writeLog';
import type {NewLogEntry} from '../incidentLog/writeLog';
import {asTime, column} from './columns';
import {alertLogText, statusLogText} from './logTexts';
import type {RunnerChange} from './runnerRows';

type Owner = {participantId: number; eventId: number};
type Owned<Kind = Effect['kind']> = Extract<Effect, {kind: Kind}> & Owner;
type ChangedAlert = Owner & {type: AlertType};

const ofKind = <Kind extends Effect['kind']>(
  effects: Owned[],
  kind: Kind,
): Owned<Kind>[] =>
  effects.filter((effect): effect is Owned<Kind> => effect.kind === kind);

const alertEntry = (
  {participantId, eventId, type}: ChangedAlert,
  happening: string,
): NewLogEntry => ({
  participantId,
  eventId,
  kind: 'alert',
  text: alertLogText(type, happening),
});

const insertAlerts = async (
  trx: Db,
  at: Date,
  effects: Owned<'raise' | 'renew'>[],
  onConflict: RawBuilder<unknown>,
): Promise<NewLogEntry[]> => {
  if (effects.length === 0) {
    return [];
  }
  const {rows} = await sql<ChangedAlert & {silent: boolean}>`
    insert into alerts (
      created_at, raised_at, event_id, participant_id, type, silent,
      lat, lon, accuracy_m, position_at, progress_m, pace_ms
    )
    select ${at}, ${at}, event_id, participant_id, type, silent,
      lat, lon, accuracy_m, ${asTime('positionAt')}, progress_m, pace_ms
    from unnest(
      ${column(effects, effect => effect.eventId)}::int[],
      ${column(effects, effect => effect.participantId)}::int[],
      ${column(effects, effect => effect.type)}::text[],
      ${column(effects, effect => effect.silent)}::bool[],
      ${column(effects, ({place}) => place?.lat)}::float8[],
      ${column(effects, ({place}) => place?.lon)}::float8[],
      ${column(effects, ({place}) => place?.accuracyM)}::float8[],
      ${column(effects, ({place}) => place?.positionAt)}::float8[],
      ${column(effects, ({place}) => place?.progressM)}::float8[],
      ${column(effects, ({place}) => place?.paceMs)}::float8[]
    ) u (
      event_id, participant_id, type, silent,
      lat, lon, accuracy_m, position_at, progress_m, pace_ms
    )
    ${onConflict}
    returning event_id, participant_id, type, silent
  `.execute(trx);
  return rows.map(row =>
    alertEntry(row, row.silent ? 'raised without a sound' : 'raised'),
  );
};

const changeUnresolved = async (
  trx: Db,
  effects: ChangedAlert[],
  change: {silent: true} | {state: 'resolved'; resolvedAt: Date},
): Promise<ChangedAlert[]> =>
  effects.length === 0
    ? []
    : trx
        .updateTable('alerts')
        .set(change)
        .where('state', '<>', 'resolved')
        .where(
          sql<boolean>`(participant_id, type) in (select * from unnest(
            ${column(effects, effect => effect.participantId)}::int[],
            ${column(effects, effect => effect.type)}::text[]
          ))`,
        )
        .returning(['eventId', 'participantId', 'type'])
        .execute();

/** A backlog can raise and clear one alert several times. A round holds each alert once. */
const inRounds = (effects: Owned[]): Owned[][] => {
  const rounds: Owned[][] = [];
  const nextRound = new Map<string, number>();
  for (const effect of effects) {
    if ('type' in effect) {
      const alert = `${effect.participantId} ${effect.type}`;
      const round = nextRound.get(alert) ?? 0;
      nextRound.set(alert, round + 1);
      (rounds[round] ??= []).push(effect);
    }
  }
  return rounds;
};

const writeAlerts = async (
  trx: Db,
  at: Date,
  effects: Owned[],
): Promise<NewLogEntry[]> => {
  const entries: NewLogEntry[] = [];
  for (const round of inRounds(effects)) {
    await changeUnresolved(trx, ofKind(round, 'silence'), {silent: true});
    const cleared = await changeUnresolved(trx, ofKind(round, 'resolve'), {
      state: 'resolved',
      resolvedAt: at,
    });
    entries.push(
      ...cleared.map(alert => alertEntry(alert, 'cleared')),
      ...(await insertAlerts(trx, at, ofKind(round, 'raise'), RAISE_AGAIN)),
      ...(await insertAlerts(
        trx,
        at,
        ofKind(round, 'renew'),
        sql`on conflict do nothing`,
      )),
    );
  }
  return entries;
};

const writePassages = async (
  trx: Db,
  passages: Owned<'passage'>[],
): Promise<void> => {
  if (passages.length === 0) {
    return;
  }
  // A checkpoint that is being removed is passed over, and holds up no upload.
  await sql`
    insert into passages (checkpoint_id, participant_id, passed_at)
    select c.id, participant_id, ${asTime('passedAt')}
    from unnest(
      ${column(passages, passage => passage.checkpointId)}::int[],
      ${column(passages, passage => passage.participantId)}::int[],
      ${column(passages, passage => passage.passedAt)}::float8[]
    ) u (checkpoint_id, participant_id, passed_at)
    join checkpoints c on c.id = checkpoint_id
    for key share of c skip locked
    on conflict do nothing
  `.execute(trx);
};

/** Stores alerts, passages and log entries, in a few statements however many runners there are. */
export const writeEffects = async (
  trx: Db,
  now: number,
  changes: RunnerChange[],
  staffId?: number,
): Promise<void> => {
  const effects = changes.flatMap(({id, eventId, effects: own}) =>
    own.map((effect): Owned => ({...effect, participantId: id, eventId})),
  );
  await writePassages(trx, ofKind(effects, 'passage'));
  await writeLog(trx, now, [
    ...ofKind(effects, 'status').map(
      ({participantId, eventId, from, to, cause}): NewLogEntry => ({
        participantId,
        eventId,
        kind: 'status',
        text: statusLogText(from, to, cause),
        staffId: cause === 'staff' ? staffId : null,
      }),
    ),
    ...(await writeAlerts(trx, new Date(now), effects)),
  ]);
};
