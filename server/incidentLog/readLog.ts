import type {LogEntry} from '../../core/api/incidentLog';
import type {Db} from '../db/database';

type LogPage = {limit: number; beforeId?: number; participantId?: number};

/** Newest first. */
export const readLog = async (
  db: Db,
  eventId: number,
  {limit, beforeId, participantId}: LogPage,
): Promise<LogEntry[]> => {
  const newest = db
    .selectFrom('incidentLog as l')
    .leftJoin('staff', 'staff.id', 'l.staffId')
    .select(['l.id', 'at', 'kind', 'text', 'participantId', 'bib', 'name'])
    .select('staff.email as staffEmail')
    .where(eb => eb.and({eventId, participantId}))
    .orderBy('l.id', 'desc')
    .limit(limit);
  const page = beforeId ? newest.where('l.id', '<', beforeId) : newest;
  return (await page.execute()).map(row => ({
    ...row,
    id: String(row.id),
    at: row.at.toISOString(),
    participantId: row.participantId?.toString() ?? null,
  }));
};
