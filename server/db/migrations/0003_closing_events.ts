import {sql} from 'kysely';
import type {Kysely} from 'kysely';

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await sql`
    -- Closed events whose runners above last_participant_id are still to be stopped.
    create table closing_events (
      event_id integer primary key references events on delete cascade,
      last_participant_id integer not null
    );
  `.execute(db);
};
