import {uploadAnswer, uploadRequest} from '../../core/api/points';
import {findParticipantCaller, notJoined} from '../access/callers';
import {tokenCheckedByHandler} from '../access/rules';
import type {Feature} from '../context';
import {createAcceptQueueWaiter} from '../http/connections';
import {startEventClosingJob} from './eventClosing';
import {createGroupCommit} from './groupCommit';
import {startUploadWorker} from './startUploadWorker';
import {startSweeper} from './sweeper';
import {limitUploads} from './uploadLimit';
import {openUploadStore} from './uploadStore';
import type {UploadStore} from './uploadStore';

/** A phone that has missed a minute of uploads is still live. */
const LIVE_POINTS = 5;
/** About ten times a full batch. It bounds the memory of the upload queue. */
const MAX_UPLOAD_BYTES = 32 * 1024;

export const trackingRoutes: Feature = async (app, context) => {
  const {settings, clock, db, uploadWorkerPath} = context;
  const waitForAcceptQueue = createAcceptQueueWaiter(app.server);

  const openLane = (): UploadStore['commitGroup'] => {
    const store = uploadWorkerPath
      ? startUploadWorker(uploadWorkerPath, settings.databaseUrl)
      : openUploadStore(settings.databaseUrl, clock);
    app.addHook('onClose', () => store.close());
    return async uploads => {
      await waitForAcceptQueue();
      return store.commitGroup(uploads);
    };
  };
  const storeUpload = limitUploads(
    createGroupCommit({live: openLane(), backlog: openLane()}),
  );
  startSweeper(context);
  startEventClosingJob(context);

  app.post(
    '/points',
    {
      config: tokenCheckedByHandler,
      schema: {
        summary: 'Store points, and get the news for the phone',
        body: uploadRequest,
        response: {200: uploadAnswer},
      },
      bodyLimit: MAX_UPLOAD_BYTES,
      attachValidation: true,
      // The answer has the schema's type, and checking it again costs every upload.
      serializerCompiler: () => JSON.stringify,
    },
    async ({body, bodyJson, tokenHash, validationError}) => {
      if (validationError) {
        const isJoined = await findParticipantCaller(db, tokenHash);
        throw isJoined ? validationError : notJoined();
      }
      const points = body.items.length;
      return storeUpload({
        phone: tokenHash.toString('hex'),
        lane: body.latest || points > LIVE_POINTS ? 'backlog' : 'live',
        points,
        bodyJson,
      });
    },
  );
};
