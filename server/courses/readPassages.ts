import type {Passage, PassageColumns} from '../../core/api/checkpoints';
import type {Db} from '../db/database';
import {readColumns, toEpochMs} from '../db/readColumns';

export const readPassageColumns = (
  db: Db,
  checkpointId: number,
): Promise<PassageColumns> =>
  readColumns(
    db,
    db
      .selectFrom('passages')
      .select(['participantId', toEpochMs('passedAt').as('passedAtMs')])
      .where('checkpointId', '=', checkpointId)
      .orderBy('participantId'),
    ['participantId', 'passedAtMs'],
  );

export const readPassages = async (
  db: Db,
  checkpointId: number,
): Promise<Passage[]> => {
  const {participantId, passedAtMs} = await readPassageColumns(
    db,
    checkpointId,
  );
  return participantId.map((id, index) => ({
    participantId: String(id),
    passedAt: new Date(passedAtMs[index]).toISOString(),
  }));
};
