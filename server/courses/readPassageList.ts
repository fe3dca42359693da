import type {Passage} from '../../core/api/checkpoints';
import type {Db} from '../db/database';
import {serializeList} from '../db/serializeList';

/** Returns `{items: Passage[]}` as JSON. */
export const readPassageListJson = (
  db: Db,
  checkpointId: number,
): Promise<Buffer> =>
  serializeList({
    readPage: ({afterId, limit}) =>
      db
        .selectFrom('passages')
        .select(['participantId as id', 'passedAt'])
        .where('checkpointId', '=', checkpointId)
        .where('participantId', '>', afterId)
        .orderBy('participantId')
        .limit(limit)
        .execute(),
    toItem: ({id, passedAt}): Passage => ({
      participantId: String(id),
      passedAt: passedAt.toISOString(),
    }),
  });
