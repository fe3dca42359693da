import {hash, randomBytes} from 'node:crypto';
import type {FastifyRequest} from 'fastify';

export const newToken = (): string => randomBytes(32).toString('base64url');

/** Only this is stored, so a copy of the database signs nobody in. */
export const hashToken = (token: string): Buffer =>
  hash('sha256', token, 'buffer');

export const bearerHash = (request: FastifyRequest): Buffer | null => {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '');
  return token && hashToken(token[1]);
};
