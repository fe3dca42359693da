import type {FastifyReply} from 'fastify';
import {inTurns} from '../inTurns';

const ITEMS_A_TURN = 10_000;

const listInTurns = async (list: unknown[]): Promise<string> => {
  const parts: string[] = [];
  for await (const slice of inTurns(list, ITEMS_A_TURN)) {
    parts.push(JSON.stringify(slice).slice(1, -1));
  }
  return `[${parts.join()}]`;
};

/** An object with long lists in it as JSON, written so that an SOS gets in between. */
export const jsonInTurns = async (value: object): Promise<Buffer> => {
  const members: string[] = [];
  for (const [name, member] of Object.entries(value)) {
    const json = Array.isArray(member)
      ? await listInTurns(member)
      : JSON.stringify(member);
    members.push(`${JSON.stringify(name)}:${json}`);
  }
  return Buffer.from(`{${members.join()}}`);
};

export const sendJson = async (
  reply: FastifyReply,
  json: Buffer,
): Promise<void> => {
  await reply.type('application/json; charset=utf-8').send(json);
};
