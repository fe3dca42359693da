import {randomInt} from 'node:crypto';
import {sql} from 'kysely';
import {JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH} from '../../core/api/phone';
import type {Db} from '../db/database';
import {violates} from '../db/failures';
import {inTurns} from '../inTurns';

const CODES_PER_STATEMENT = 5000;

const LETTERS = JOIN_CODE_ALPHABET.replace(/\d/g, '');

/** The first and last characters are letters: a spreadsheet parses 23456E78 as a number and 2MAR2345 as a date. */
export const generateJoinCode = (): string => {
  let code = '';
  for (let index = 0; index < JOIN_CODE_LENGTH; index++) {
    const isFirstOrLast = index === 0 || index === JOIN_CODE_LENGTH - 1;
    const alphabet = isFirstOrLast ? LETTERS : JOIN_CODE_ALPHABET;
    code += alphabet[randomInt(alphabet.length)];
  }
  return code;
};

/** Retries with new codes on a violation of the unique constraint `participants_code`. */
const assignCodes = async (db: Db, ids: number[]): Promise<number> => {
  try {
    const {numAffectedRows} = await sql`
      update participants p set code = assignment.code
      from unnest(${ids}::int[], ${ids.map(generateJoinCode)}::text[]) assignment (id, code)
      where p.id = assignment.id and p.code is null
        and p.id between ${ids[0]} and ${ids.at(-1)}
    `.execute(db);
    return Number(numAffectedRows);
  } catch (error) {
    if (violates(error, 'participants_code')) {
      return assignCodes(db, ids);
    }
    throw error;
  }
};

/** Assigns a code to each participant of `eventId` whose code is null. Returns the number assigned. */
export const generateCodes = async (
  db: Db,
  eventId: number,
): Promise<number> => {
  const {ids} = await db
    .selectFrom('participants')
    .select(sql<number[] | null>`json_agg(id order by id)`.as('ids'))
    .where('eventId', '=', eventId)
    .where('code', 'is', null)
    .executeTakeFirstOrThrow();
  let assignedCount = 0;
  for await (const batchIds of inTurns(ids ?? [], CODES_PER_STATEMENT)) {
    assignedCount += await assignCodes(db, batchIds);
  }
  return assignedCount;
};
