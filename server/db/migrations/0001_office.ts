import {sql} from 'kysely';
import type {Kysely} from 'kysely';

const staff = sql`
  create table staff (
    id integer primary key generated always as identity,
    email text not null unique,
    push_endpoint text
  );

  create table sign_in_codes (
    id integer primary key generated always as identity,
    staff_id integer not null references staff,
    code_hash bytea not null,
    network text not null,
    tries_from_network integer not null default 0,
    tries_from_elsewhere integer not null default 0,
    expires_at timestamptz not null
  );
  create index on sign_in_codes (staff_id);

  create table sessions (
    token_hash bytea primary key,
    staff_id integer not null references staff,
    expires_at timestamptz not null
  );

  create table download_tickets (
    ticket_hash bytea primary key,
    session_hash bytea not null references sessions on delete cascade,
    path text not null,
    expires_at timestamptz not null
  );
`;

const events = sql`
  create table events (
    id integer primary key generated always as identity,
    name text not null,
    starts_at timestamptz not null,
    ends_at timestamptz not null check (ends_at > starts_at),
    time_zone text not null,
    status text not null default 'draft'
      check (status in ('draft', 'live', 'closed')),
    off_route_threshold_m integer not null,
    ping_interval_s integer not null,
    not_moving_min integer not null,
    race_control_phone text not null default '',
    created_by integer not null references staff,
    erased_at timestamptz,
    revision integer not null default 1
  );

  create table event_staff (
    event_id integer not null references events,
    staff_id integer not null references staff,
    role text not null check (role in ('organiser', 'operator')),
    primary key (event_id, staff_id)
  );
  create index on event_staff (staff_id);

  create table routes (
    id integer primary key generated always as identity,
    event_id integer not null references events,
    gpx_file_name text not null,
    length_m double precision not null,
    points json not null,
    simplified_points json not null,
    waypoints json not null
  );

  create table courses (
    id integer primary key generated always as identity,
    event_id integer not null references events,
    name text not null,
    starts_at timestamptz,
    route_id integer references routes,
    unique (event_id, id)
  );

  create table checkpoints (
    id integer primary key generated always as identity,
    event_id integer not null,
    course_id integer not null,
    name text not null,
    distance_m double precision not null,
    lat double precision not null,
    lon double precision not null,
    staffed boolean not null default false,
    cutoff_at timestamptz,
    from_waypoint boolean not null default false,
    foreign key (event_id, course_id) references courses (event_id, id)
      on delete cascade
  );
  create index on checkpoints (event_id, course_id);
`;

const participants = sql`
  create table participants (
    id integer primary key generated always as identity,
    event_id integer not null,
    course_id integer not null,
    name text not null,
    bib text not null,
    emergency_contact text not null default '',
    email text not null default '',
    phone text not null default '',
    code text collate "C",
    device_id text,
    device_started boolean not null default false,
    token_hash bytea,
    first_seq integer not null default 1,
    revision integer not null default 1,
    constraint participants_course
      foreign key (event_id, course_id) references courses (event_id, id)
  );
  create index on participants (event_id, id);
  create unique index participants_bib
    on participants (event_id, ltrim(lower(bib), '0') collate "C");
  -- Being partial, these make no key, so changing them blocks no foreign key's insert.
  create unique index participants_code on participants (code)
    where code is not null;
  create unique index on participants (token_hash) where token_hash is not null;

  create table readiness (
    participant_id integer primary key references participants on delete cascade,
    report jsonb not null,
    reported_at timestamptz not null
  );
`;

/** Phones learn of a change by its revision, so no writer may forget to raise it. */
const revisions = sql`
  create function raise_revision() returns trigger language plpgsql as $$
  begin
    new.revision := old.revision + 1;
    return new;
  end $$;

  create trigger revise before update on events
    for each row execute function raise_revision();

  create trigger revise before update on participants
    for each row when (
      (old.name, old.bib, old.course_id, old.emergency_contact) is distinct from
      (new.name, new.bib, new.course_id, new.emergency_contact)
    ) execute function raise_revision();

  create function revise_event_of_course() returns trigger language plpgsql as $$
  begin
    update events set revision = revision + 1
      where id = coalesce(new.event_id, old.event_id);
    return null;
  end $$;

  create trigger revise_event after insert or update or delete on courses
    for each row execute function revise_event_of_course();
`;

const messages = sql`
  create table messages (
    id integer primary key generated always as identity,
    event_id integer not null references events,
    text text not null,
    sent_at timestamptz not null,
    sent_by integer not null references staff,
    course_id integer references courses on delete cascade,
    participant_ids integer[]
  );
  create index on messages (event_id);

  create table message_receipts (
    message_id integer not null references messages on delete cascade,
    participant_id integer not null references participants on delete cascade,
    received_at timestamptz not null,
    primary key (message_id, participant_id)
  );
  create index on message_receipts (participant_id);
`;

/** An entry keeps its own bib and name, because it outlives a removed participant. */
const incidentLog = sql`
  create table incident_log (
    id integer primary key generated always as identity,
    event_id integer not null references events,
    at timestamptz not null,
    kind text not null,
    text text not null,
    staff_id integer references staff,
    participant_id integer,
    bib text,
    name text
  );
  create index on incident_log (event_id, id);
  create index on incident_log (participant_id, id);

  create function keep_incident_log() returns trigger language plpgsql as $$
  begin
    if tg_op = 'UPDATE' and
      (select erased_at is not null from events where id = old.event_id) then
      return new;
    end if;
    raise exception 'The incident log is append-only';
  end $$;

  create trigger append_only before update or delete on incident_log
    for each row execute function keep_incident_log();
`;

const mail = sql`
  create table mail_outbox (
    id integer primary key generated always as identity,
    lane text not null check (lane in ('urgent', 'codes')),
    mail json,
    participant_id integer unique references participants on delete cascade,
    state text not null default 'queued'
      check (state in ('queued', 'sent', 'failed')),
    attempts integer not null default 0,
    due_at timestamptz not null,
    expires_at timestamptz not null,
    failure text,
    check ((mail is null) <> (participant_id is null))
  );
  create index on mail_outbox (lane, due_at, id) where state = 'queued';

  create function forget_code_mail() returns trigger language plpgsql as $$
  begin
    delete from mail_outbox where participant_id = new.id;
    return null;
  end $$;

  -- A new address has not had the code, whatever the old one got.
  create trigger forget_code_mail after update of email on participants
    for each row when (old.email <> new.email)
    execute function forget_code_mail();
`;

export const up = async (db: Kysely<unknown>): Promise<void> => {
  for (const part of [
    staff,
    events,
    participants,
    revisions,
    messages,
    incidentLog,
    mail,
  ]) {
    await part.execute(db);
  }
};
