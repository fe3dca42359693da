import type {FastifyError, FastifyRequest} from 'fastify';
import {DatabaseError} from 'pg';
import type {LoggerOptions} from 'pino';

export type LogStream = {write(line: string): void};

export type RedactedError = {
  type: string;
  code: string;
  message: string;
  stack: string;
};

/** PostgreSQL quotes the values of a failed row, which may be a position or a code. */
export const redactError = (error: FastifyError): RedactedError => {
  const {name, code, message, stack = ''} = error;
  const quotesData = error instanceof DatabaseError && code.startsWith('22');
  return {
    type: name,
    code,
    message: quotesData ? 'The database refused a value' : message,
    stack: stack.slice(stack.indexOf('\n    at ') + 1),
  };
};

export const getLoggerOptions = (level: string): LoggerOptions => ({
  level,
  serializers: {
    err: redactError,
    req: (request: FastifyRequest) => ({
      method: request.method,
      url: request.routeOptions?.url,
    }),
  },
});
