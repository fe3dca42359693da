import type {FastifyError} from 'fastify';
import {DatabaseUnavailableError, isDatabaseAway} from '../db/failures';
import {ApiError} from '../http/errors';
import {redactError} from '../http/logging';
import type {RedactedError} from '../http/logging';

/** The structured clone algorithm drops an error's class and custom properties. */
export type SerializedError =
  | {kind: 'api'; args: ConstructorParameters<typeof ApiError>}
  | {kind: 'databaseUnavailable'}
  | {kind: 'unexpected'; redacted: RedactedError};

export const serializeError = (error: unknown): SerializedError => {
  if (error instanceof ApiError) {
    const {status, code, message, details} = error;
    return {kind: 'api', args: [status, code, message, details]};
  }
  if (isDatabaseAway(error)) {
    return {kind: 'databaseUnavailable'};
  }
  return {kind: 'unexpected', redacted: redactError(error as FastifyError)};
};

export const deserializeError = (error: SerializedError): Error => {
  switch (error.kind) {
    case 'api':
      return new ApiError(...error.args);
    case 'databaseUnavailable':
      return new DatabaseUnavailableError();
    case 'unexpected':
      return Object.assign(new Error(), error.redacted, {
        name: error.redacted.type,
      });
  }
};
