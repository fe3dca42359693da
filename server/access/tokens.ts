import {hash, randomBytes} from 'node:crypto';
import type {FastifyRequest} from 'fastify';

export const newToken = (): string => randomBytes(32).toString('base64url');

/** Only this is stored, so a copy of the database signs nobody in. */
export const hashToken = (token: string): Buffer =>
  // Buffer.from() uses the buffer pool, so this is faster than the 'buffer' encoding.
  Buffer.from(hash('sha256', token), 'hex');

export const bearerHash = (request: FastifyRequest): Buffer | null => {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '');
  return token && hashToken(token[1]);
};
