import {sql} from 'kysely';
import type {CodeMailProgress} from '../../core/api/participants';
import type {Db} from '../db/database';
import {MAIL_TTL_MS} from '../mail/outbox';

const MAX_LISTED_FAILURES = 1000;

/** Queues those not yet reached, or else the named ones whatever came of their last mail. */
export const queueCodeMails = async (
  db: Db,
  eventId: number,
  named: number[] | undefined,
  now: number,
): Promise<void> => {
  await sql`
    insert into mail_outbox (lane, participant_id, due_at, expires_at)
    select 'codes', id, ${new Date(now)}, ${new Date(now + MAIL_TTL_MS)}
    from participants
    where event_id = ${eventId} and email <> '' and code is not null
      and ${named ? sql`id = any(${named})` : sql`true`}
    order by id
    on conflict (participant_id) do update
      set state = 'queued', attempts = 0, failure = null,
        due_at = excluded.due_at, expires_at = excluded.expires_at
      where mail_outbox.state = any(${named ? ['failed', 'sent'] : ['failed']})
  `.execute(db);
};

export const readCodeMailProgress = async (
  db: Db,
  eventId: number,
): Promise<CodeMailProgress> => {
  const {rows} = await sql<CodeMailProgress>`
    select
      count(*) filter (where p.email <> '' and m.id is null) as unsent,
      count(*) filter (where m.state = 'queued') as queued,
      count(*) filter (where m.state = 'sent') as sent,
      count(*) filter (where m.state = 'failed') as failed,
      count(*) filter (where p.email = '') as no_address,
      max(m.failure) filter (where m.state = 'queued') as delay,
      coalesce(to_json((array_agg(json_build_object(
        'participantId', p.id::text, 'bib', p.bib, 'name', p.name,
        'email', p.email, 'reason', m.failure
      ) order by p.id) filter (where m.state = 'failed')
      )[:${MAX_LISTED_FAILURES}]), '[]') as failures
    from participants p
    left join mail_outbox m on m.participant_id = p.id
    where p.event_id = ${eventId}
  `.execute(db);
  const [progress] = rows;
  return {
    ...progress,
    delay:
      progress.delay &&
      `The mail server is holding things up (${progress.delay}). Sweepline keeps trying.`,
  };
};
