import type {RaceEvent} from '../../core/api/events';
import type {LogEntry} from '../../core/api/incidentLog';
import type {Participant} from '../../core/api/participants';
import {toEventLocalMs} from '../../core/format';
import {isStillOut} from '../../core/rules/raceStatus';
import type {Assignment} from '../access/rules';
import type {Db} from '../db/database';
import type {PageReader} from '../db/serializePages';
import {readLog} from '../incidentLog/readLog';
import {
  pageOfField,
  readParticipantRows,
  toParticipant,
} from '../participants/readParticipants';

export type Sheet<Row> = {
  columns: Record<string, (row: Row) => string | number | null | undefined>;
  readPage: PageReader<Row>;
};

type SheetOf<Row> = (
  db: Db,
  viewer: Assignment,
  event: RaceEvent,
) => Sheet<Row>;

/** Returns `yyyy-MM-dd HH:mm:ss`. date-fns is too slow to call for every row. */
const formatLocalTime = (event: RaceEvent, time: string): string =>
  new Date(toEventLocalMs(event, time))
    .toISOString()
    .replace('T', ' ')
    .split('.')[0];

const inWords = (state: string): string => state.replaceAll('_', ' ');

const createParticipantPageReader =
  (db: Db, {eventId, role}: Assignment): Sheet<Participant>['readPage'] =>
  async (last, limit) => {
    const afterId = Number(last?.id ?? 0);
    const page = pageOfField(db, eventId, {afterId, limit});
    return (await readParticipantRows(db, page, afterId)).map(row =>
      toParticipant(row, role),
    );
  };

type CodeRow = {id: number; bib: string; name: string; code: string | null};

export const createCodeSheet: SheetOf<CodeRow> = (db, {eventId}) => ({
  readPage: (lastRow, limit) =>
    pageOfField(db, eventId, {afterId: lastRow?.id ?? 0, limit})
      .select(['bib', 'name', 'code'])
      .execute(),
  columns: {Bib: row => row.bib, Name: row => row.name, Code: row => row.code},
});

export const createRollCallSheet: SheetOf<Participant> = (
  db,
  viewer,
  event,
) => ({
  readPage: createParticipantPageReader(db, viewer),
  columns: {
    Bib: row => row.bib,
    Name: row => row.name,
    Course: row => event.courses.find(({id}) => id === row.courseId)?.name,
    Status: row => inWords(row.raceStatus),
    'Still out': row => (isStillOut(row.raceStatus) ? 'yes' : 'no'),
    'Phone state': row => row.state,
    Marker: row => inWords(row.marker),
    [`Last fix (${event.timeZone})`]: row =>
      row.lastPointAt && formatLocalTime(event, row.lastPointAt),
    'Route km': row => row.progressM && Math.round(row.progressM / 10) / 100,
    Latitude: row => row.lastLat,
    Longitude: row => row.lastLon,
    'Battery %': row => row.lastBattery,
    Mobile: row => row.phone,
    'Emergency contact': row => row.emergencyContact,
  },
});

export const createLogSheet: SheetOf<LogEntry> = (db, {eventId}, event) => ({
  readPage: (last, limit) =>
    readLog(db, eventId, {limit, beforeId: last && Number(last.id)}),
  columns: {
    [`Time (${event.timeZone})`]: row => formatLocalTime(event, row.at),
    UTC: row => row.at,
    Kind: row => row.kind,
    Bib: row => row.bib,
    Name: row => row.name,
    Entry: row => row.text,
    By: row => row.staffEmail,
  },
});
