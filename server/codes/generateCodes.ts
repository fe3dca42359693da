import {randomInt} from 'node:crypto';
import {sql} from 'kysely';
import {JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH} from '../../core/api/phone';
import type {Db} from '../db/database';
import {violates} from '../db/failures';
import {inTurns} from '../inTurns';

const CODES_PER_STATEMENT = 5000;

const randomCode = (): string => {
  let code = '';
  while (code.length < JOIN_CODE_LENGTH) {
    code += JOIN_CODE_ALPHABET[randomInt(JOIN_CODE_ALPHABET.length)];
  }
  return code;
};

/** Draws again on the rare code that some event already has. */
const giveCodes = async (db: Db, ids: number[]): Promise<number> => {
  try {
    const {numAffectedRows} = await sql`
      update participants p set code = drawn.code
      from unnest(${ids}::int[], ${ids.map(randomCode)}::text[]) drawn (id, code)
      where p.id = drawn.id and p.code is null
        and p.id between ${ids[0]} and ${ids.at(-1)}
    `.execute(db);
    return Number(numAffectedRows);
  } catch (error) {
    if (violates(error, 'participants_code')) {
      return giveCodes(db, ids);
    }
    throw error;
  }
};

/** Gives a code to everyone who has none, and resolves to how many that was. */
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
  let generated = 0;
  for await (const some of inTurns(ids ?? [], CODES_PER_STATEMENT)) {
    generated += await giveCodes(db, some);
  }
  return generated;
};
