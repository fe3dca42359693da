import {uploadAnswer, uploadRequest} from '../../core/api/points';
import {tokenCheckedByHandler} from '../access/rules';
import type {Feature} from '../context';
import {acceptUnparsedJson} from '../http/bodies';
import {createAcceptQueueWaiter} from '../http/connections';
import {JSON_CONTENT_TYPE} from '../http/sendJson';
import {deserializeError} from '../workers/serializedError';
import {createGroupCommit} from './groupCommit';
import type {Commit, Queued} from './groupCommit';
import {limitUploads} from './uploadLimit';

/** About six points, so a phone that has missed a minute of uploads is still live. */
const MAX_LIVE_BODY_LENGTH = 900;
/** About ten times a full batch. It bounds the memory of the upload queue. */
const MAX_UPLOAD_BYTES = 32 * 1024;

export const trackingRoutes: Feature = async (app, context) => {
  const waitForAcceptQueue = createAcceptQueueWaiter(app.server);

  const openLane = (): Commit<Queued, string> => {
    const store = context.serviceFactory.startUploadStore(context);
    app.addHook('onClose', () => store.close());
    return async uploads => {
      await waitForAcceptQueue();
      const results = await store.commitGroup(
        uploads.map(({token, bodyJson}) => [token, bodyJson]),
      );
      return results.map(result =>
        typeof result === 'string' ? result : deserializeError(result),
      );
    };
  };
  const storeUpload = limitUploads(
    createGroupCommit({live: openLane(), backlog: openLane()}),
    context.clock,
  );

  acceptUnparsedJson(app);
  app.post<{Body: string; Reply: string}>(
    '/points',
    {
      config: tokenCheckedByHandler,
      schema: {
        summary: 'Store points, and get the news for the phone',
        body: uploadRequest,
        response: {200: uploadAnswer},
      },
      bodyLimit: MAX_UPLOAD_BYTES,
      // The upload store parses, validates and serialises, off the HTTP thread.
      validatorCompiler: () => () => true,
    },
    ({token, body}, reply) => {
      reply.type(JSON_CONTENT_TYPE);
      return storeUpload({
        token,
        lane: body.length > MAX_LIVE_BODY_LENGTH ? 'backlog' : 'live',
        bodyJson: body,
      });
    },
  );
};
