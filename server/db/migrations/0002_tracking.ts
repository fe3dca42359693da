import {sql} from 'kysely';
import type {Kysely} from 'kysely';

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await sql`
    -- Rewritten by every upload. With spare room in each page and no index on
    -- a changing column, PostgreSQL does that in place.
    create table runners (
      participant_id integer primary key references participants on delete cascade,
      event_id integer not null,
      changed_by xid8 not null default pg_current_xact_id(),
      due_at timestamptz,
      fix_at timestamptz,
      lat double precision,
      lon double precision,
      progress_m double precision,
      event_revision integer not null default 0,
      battery smallint,
      stale boolean not null default false,
      not_moving boolean not null default false,
      phone_state text not null default 'registered',
      race_status text not null default 'not_started',
      route_status text not null default 'unknown',
      state text
    ) with (fillfactor = 70);
    create index on runners (event_id);

    create function add_runners() returns trigger language plpgsql as $$
    begin
      insert into runners (participant_id, event_id) select id, event_id from added;
      return null;
    end $$;
    create trigger add_runners after insert on participants
      referencing new table as added
      for each statement execute function add_runners();

    -- A foreign key would cost a lookup and a lock for each point. Uploads hold
    -- the runner's row instead, and the trigger below does the cascade.
    create table points (
      participant_id integer not null,
      seq integer not null,
      ts timestamptz not null,
      lat double precision not null,
      lon double precision not null,
      accuracy_m double precision not null,
      speed_ms double precision,
      battery smallint,
      primary key (participant_id, seq)
    );

    create function remove_points() returns trigger language plpgsql as $$
    begin
      delete from points where participant_id = old.participant_id;
      return null;
    end $$;
    create trigger remove_points after delete on runners
      for each row execute function remove_points();

    create table passages (
      checkpoint_id integer not null references checkpoints on delete cascade,
      participant_id integer not null references runners on delete cascade,
      passed_at timestamptz not null,
      primary key (checkpoint_id, participant_id)
    );
    create index on passages (participant_id);

    create table alerts (
      id integer generated always as identity primary key,
      event_id integer not null,
      participant_id integer not null references runners on delete cascade,
      type text not null check (type in ('sos', 'off_route', 'stale', 'not_moving')),
      state text not null default 'open' check (state in ('open', 'acknowledged', 'resolved')),
      version integer not null default 1,
      changed_by xid8 not null default pg_current_xact_id(),
      created_at timestamptz not null,
      raised_at timestamptz not null,
      silent boolean not null default false,
      lat double precision,
      lon double precision,
      accuracy_m double precision,
      position_at timestamptz,
      progress_m double precision,
      pace_ms double precision,
      acknowledged_at timestamptz,
      acknowledged_by integer references staff,
      resolved_at timestamptz,
      resolved_by integer references staff
    );
    create unique index on alerts (participant_id, type) where state <> 'resolved';
    create index on alerts (participant_id, type, id);
    create index on alerts (event_id, changed_by);
    create index on alerts (event_id, resolved_at);

    create function version_alert() returns trigger language plpgsql as $$
    begin
      new.version := old.version + 1;
      new.changed_by := pg_current_xact_id();
      return new;
    end $$;
    create trigger version_alert before update on alerts
      for each row execute function version_alert();

    -- Each press of SOS, so that a retry is known however late it arrives.
    create table sos_calls (
      participant_id integer not null,
      client_id text not null,
      alert_id integer not null references alerts on delete cascade,
      primary key (participant_id, client_id)
    );

    create table event_changes (
      event_id integer not null,
      topic text not null,
      changed_by xid8 not null default pg_current_xact_id()
    );
    create index on event_changes (event_id, changed_by);
    create index on event_changes (event_id) where topic <> 'roster';

    create function ring_change_bus() returns trigger language plpgsql as $$
    begin
      perform pg_notify('event_changed', new.event_id::text);
      return null;
    end $$;
    create trigger ring_change_bus after insert on event_changes
      for each row execute function ring_change_bus();
    create trigger ring_change_bus after insert or update on alerts
      for each row execute function ring_change_bus();

    -- One row, which tells silent runners from a server that was away.
    create table watch (
      only_row boolean primary key default true check (only_row),
      kept_at timestamptz not null,
      resumed_at timestamptz
    );
  `.execute(db);
};
