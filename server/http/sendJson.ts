import type {FastifyReply} from 'fastify';

export const JSON_CONTENT_TYPE = 'application/json; charset=utf-8';

/** Sends `json`, which is already serialised, without checking it against the response schema. */
export const sendJson = async (
  reply: FastifyReply,
  json: Uint8Array,
): Promise<void> => {
  await reply.type(JSON_CONTENT_TYPE).send(json);
};
