import type {RaceEvent} from '../../core/api/events';
import type {LogEntry} from '../../core/api/incidentLog';
import type {Participant} from '../../core/api/participants';
import {eventTimeText} from '../../core/format';
import {isStillOut} from '../../core/rules/raceStatus';
import type {Assignment} from '../access/rules';
import type {Db} from '../db/database';
import {readLog} from '../incidentLog/readLog';
import {
  pageOfField,
  readParticipantRows,
  toParticipant,
} from '../participants/readParticipants';
import type {Sheet} from './sendCsv';

export type SheetOf<Row> = (
  db: Db,
  viewer: Assignment,
  event: RaceEvent,
) => Sheet<Row>;

const localTime = (event: RaceEvent, time: string | null): string | null =>
  time && eventTimeText(event, time, 'yyyy-MM-dd HH:mm:ss');

const inWords = (state: string): string => state.replaceAll('_', ' ');

const createParticipantPageReader =
  (db: Db, {eventId, role}: Assignment): Sheet<Participant>['readPage'] =>
  async (last, limit) => {
    const afterId = Number(last?.id ?? 0);
    const page = pageOfField(db, eventId, {afterId, limit});
    return (await readParticipantRows(page, afterId)).map(row =>
      toParticipant(row, role),
    );
  };

export const codeSheet: SheetOf<Participant> = (db, viewer) => ({
  readPage: createParticipantPageReader(db, viewer),
  columns: {Bib: row => row.bib, Name: row => row.name, Code: row => row.code},
});

export const rollCallSheet: SheetOf<Participant> = (db, viewer, event) => ({
  readPage: createParticipantPageReader(db, viewer),
  columns: {
    Bib: row => row.bib,
    Name: row => row.name,
    Course: row => event.courses.find(({id}) => id === row.courseId)?.name,
    Status: row => inWords(row.raceStatus),
    'Still out': row => (isStillOut(row.raceStatus) ? 'yes' : 'no'),
    'Phone state': row => row.state,
    Marker: row => inWords(row.marker),
    [`Last fix (${event.timeZone})`]: row => localTime(event, row.lastPointAt),
    'Route km': row => row.progressM && Math.round(row.progressM / 10) / 100,
    Latitude: row => row.lastLat,
    Longitude: row => row.lastLon,
    'Battery %': row => row.lastBattery,
    Mobile: row => row.phone,
    'Emergency contact': row => row.emergencyContact,
  },
});

export const logSheet: SheetOf<LogEntry> = (db, {eventId}, event) => ({
  readPage: (last, limit) =>
    readLog(db, eventId, {limit, beforeId: last && Number(last.id)}),
  columns: {
    [`Time (${event.timeZone})`]: row => localTime(event, row.at),
    UTC: row => row.at,
    Kind: row => row.kind,
    Bib: row => row.bib,
    Name: row => row.name,
    Entry: row => row.text,
    By: row => row.staffEmail,
  },
});
