import type {Db} from '../db/database';
import {serializeList} from '../db/serializeList';
import {pageOfField} from '../participants/readParticipants';

/** Returns a list of `codeRow` as JSON. */
export const readCodeListJson = (db: Db, eventId: number): Promise<Buffer> =>
  serializeList({
    readPage: page =>
      pageOfField(db, eventId, page)
        .select('p.code')
        .where('p.code', 'is not', null)
        .execute(),
    toItem: ({id, code}) => [String(id), code],
  });
