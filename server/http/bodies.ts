import type {FastifyInstance} from 'fastify';
import {ApiError} from './errors';

export const MAX_JSON_BYTES = 256 * 1024;

/** Bodies are JSON. An empty one counts as `{}`, whatever type it claims. */
export const acceptJson = (app: FastifyInstance): void => {
  const parseJson = app.getDefaultJsonParser('remove', 'remove');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) =>
      body ? parseJson(request, body, done) : done(null),
  );
  app.addContentTypeParser('*', {parseAs: 'buffer'}, (_request, body, done) =>
    done(
      body.length
        ? new ApiError(400, 'invalid', 'Send the body as application/json.')
        : null,
    ),
  );
  app.addHook('preValidation', (request, _reply, done) => {
    request.body ??= {};
    done();
  });
};

/** The routes of this plugin get their JSON body as a string, which is empty for a request without one. */
export const acceptUnparsedJson = (scope: FastifyInstance): void => {
  scope.removeContentTypeParser('application/json');
  scope.addContentTypeParser(
    'application/json',
    {parseAs: 'string'},
    (_request, body, done) => done(null, body),
  );
  scope.addHook('preValidation', (request, _reply, done) => {
    if (typeof request.body !== 'string') {
      request.body = '';
    }
    done();
  });
};

/** The routes of this plugin get their body as a Buffer, which may be empty. */
export const acceptFiles = (scope: FastifyInstance): void => {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', {parseAs: 'buffer'}, (_request, body, done) =>
    done(null, body),
  );
  scope.addHook('preValidation', async request => {
    if (!Buffer.isBuffer(request.body)) {
      request.body = Buffer.alloc(0);
    }
  });
};
