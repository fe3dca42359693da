import type {Alert} from './alerts';
import {phoneState, raceStatus, routeStatus} from './participants';
import type {PhoneState, RaceStatus, RouteStatus} from './participants';

/** What the live stream says of one participant. An SOS comes as an alert. */
export type LiveRunner = {
  id: string;
  state: PhoneState;
  raceStatus: RaceStatus;
  routeStatus: RouteStatus;
  stale: boolean;
  notMoving: boolean;
  fix: {
    lat: number;
    lon: number;
    at: number;
    progressM: number | null;
    battery: number | null;
  } | null;
};

/** Rows count from here, which keeps their numbers short. */
export type LiveOrigin = {lat: number; lon: number; now: number};

export type LiveRow =
  | [id: number, flags: number]
  | [
      id: number,
      flags: number,
      latE5: number,
      lonE5: number,
      ageS: number,
      progressTensOfM: number | null,
      battery: number | null,
    ];

export type LiveRows = {origin: LiveOrigin; rows: LiveRow[]};

/** Something to read again over HTTP. */
export type LiveTopic = 'event' | 'roster' | 'checkpoints' | 'messages';

/** The data of each named server-sent event. */
export type LiveEvents = {
  snapshot: LiveRows & {alerts: Alert[]};
  markers: LiveRows;
  alert: Alert;
  changed: {topic: LiveTopic};
  ping: {now: number};
};

const E5 = 1e5;

export const packRunner = (runner: LiveRunner, origin: LiveOrigin): LiveRow => {
  const flags =
    phoneState.options.indexOf(runner.state) |
    (routeStatus.options.indexOf(runner.routeStatus) << 2) |
    (raceStatus.options.indexOf(runner.raceStatus) << 4) |
    (Number(runner.stale) << 7) |
    (Number(runner.notMoving) << 8);
  const {fix} = runner;
  if (!fix) {
    return [Number(runner.id), flags];
  }
  return [
    Number(runner.id),
    flags,
    Math.round((fix.lat - origin.lat) * E5),
    Math.round((fix.lon - origin.lon) * E5),
    Math.max(0, Math.round((origin.now - fix.at) / 1000)),
    fix.progressM === null ? null : Math.round(fix.progressM / 10),
    fix.battery,
  ];
};

export const unpackRunner = (row: LiveRow, origin: LiveOrigin): LiveRunner => {
  const flags = row[1];
  return {
    id: String(row[0]),
    state: phoneState.options[flags & 3],
    routeStatus: routeStatus.options[(flags >> 2) & 3],
    raceStatus: raceStatus.options[(flags >> 4) & 7],
    stale: Boolean((flags >> 7) & 1),
    notMoving: Boolean((flags >> 8) & 1),
    fix:
      row.length === 2
        ? null
        : {
            lat: origin.lat + row[2] / E5,
            lon: origin.lon + row[3] / E5,
            at: origin.now - row[4] * 1000,
            progressM: row[5] === null ? null : row[5] * 10,
            battery: row[6],
          },
  };
};
