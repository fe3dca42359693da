import {hash, randomBytes} from 'node:crypto';
import type {FastifyRequest} from 'fastify';

export const newToken = (): string => randomBytes(32).toString('base64url');

export const hashTokenToHex = (token: string): string => hash('sha256', token);

/** Only this is stored, so a copy of the database signs nobody in. */
export const hashToken = (token: string): Buffer =>
  Buffer.from(hashTokenToHex(token), 'hex');

export const getBearerToken = (request: FastifyRequest): string | undefined =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
