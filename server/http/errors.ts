import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {hasZodFastifySchemaValidationErrors} from 'fastify-type-provider-zod';
import type {ErrorBody, RowProblem} from '../../core/api/common';
import {isDatabaseAway, isLostRace} from '../db/failures';

type Details = {problems?: RowProblem[]; retryAfterS?: number};

/** A refusal. Its message is a sentence for a person. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Details = {},
  ) {
    super(message);
  }
}

export const invalid = (message: string, problems?: RowProblem[]): ApiError =>
  new ApiError(422, 'invalid', message, {problems});

export const notFound = (thing: string): ApiError =>
  new ApiError(404, 'not_found', `That ${thing} was not found.`);

export const forbidden = (message: string): ApiError =>
  new ApiError(403, 'forbidden', message);

export const conflict = (code: string, message: string): ApiError =>
  new ApiError(409, code, message);

export const unavailable = (): ApiError =>
  new ApiError(
    503,
    'unavailable',
    'The server cannot take this just now. Try again in a moment.',
    {retryAfterS: 5},
  );

/** `field` is the dotted path of the invalid value, or empty for the whole body. */
export const createSchemaError = (
  message: string | undefined,
  field: string,
): ApiError =>
  new ApiError(
    400,
    'invalid',
    field ? `${message} (${field}).` : `${message}.`,
  );

export const createSyntaxError = (message: string): ApiError =>
  new ApiError(400, 'invalid', `The request cannot be read: ${message}.`);

const sizeInWords = (bytes: number): string =>
  bytes < 2 ** 20
    ? `${Math.round(bytes / 2 ** 10)} KB`
    : `${Math.round(bytes / 2 ** 20)} MB`;

const asRefusal = (
  error: FastifyError,
  request: FastifyRequest,
): ApiError | null => {
  const {statusCode = 500, message} = error;
  if (error instanceof ApiError) {
    return error;
  }
  if (hasZodFastifySchemaValidationErrors(error)) {
    const [first] = error.validation;
    const field = first.instancePath.slice(1).replaceAll('/', '.');
    return createSchemaError(first.message, field);
  }
  if (statusCode === 413) {
    const limit = sizeInWords(request.routeOptions.bodyLimit);
    return new ApiError(413, 'too_large', `Send at most ${limit}.`);
  }
  if (statusCode < 500) {
    return createSyntaxError(message);
  }
  if (isLostRace(error)) {
    return conflict(
      'conflict',
      'Someone else has just changed this. Try again.',
    );
  }
  return isDatabaseAway(error) ? unavailable() : null;
};

export const answerError = (
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void => {
  let refusal = asRefusal(error, request);
  if (!refusal) {
    const route = `${request.method} ${request.routeOptions.url}`;
    request.log.error({err: error, route}, 'A request failed');
    refusal = new ApiError(500, 'internal', 'The server failed. Try again.');
  }
  const {status, code, message, details} = refusal;
  if (details.retryAfterS !== undefined) {
    reply.header('retry-after', details.retryAfterS);
  }
  if (status === 413) {
    // Fastify sets `Connection: close`, so a client still sending would get EPIPE instead of this response.
    reply.removeHeader('connection');
  }
  const body: ErrorBody = {error: code, message, problems: details.problems};
  reply
    .code(status)
    .removeHeader('content-disposition')
    .type('application/json; charset=utf-8')
    .send(body);
};
