import {sql} from 'kysely';

/**
 * Ends an insert into `alerts`: the participant's unresolved alert of that type is
 * opened again in place of a second one. `raised_at` always moves on, because an
 * operator's answer names the raising that they saw.
 */
export const RAISE_AGAIN = sql`
  on conflict (participant_id, type) where state <> 'resolved' do update set
    state = 'open', acknowledged_at = null, acknowledged_by = null,
    raised_at = greatest(excluded.raised_at, alerts.raised_at + interval '1 ms'),
    silent = excluded.silent, lat = excluded.lat, lon = excluded.lon,
    accuracy_m = excluded.accuracy_m, position_at = excluded.position_at,
    progress_m = excluded.progress_m, pace_ms = excluded.pace_ms
`;
