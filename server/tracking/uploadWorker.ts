// Entry point of the worker thread that `startUploadWorker` starts.
import {parentPort, workerData} from 'node:worker_threads';
import {systemClock} from '../../core/clock';
import {isDatabaseAway} from '../db/failures';
import {unavailable} from '../http/errors';
import {openUploadStore} from './uploadStore';
import {serializeError} from './uploadWorkerMessages';
import type {WorkerRequest, WorkerResponse} from './uploadWorkerMessages';

const store = openUploadStore(workerData.databaseUrl, systemClock);

const handleRequest = async ({
  groupId,
  uploads,
}: WorkerRequest): Promise<WorkerResponse> => {
  try {
    const results = await store.commitGroup(uploads);
    return {
      groupId,
      results: results.map(result =>
        result instanceof Error ? {error: serializeError(result)} : result,
      ),
    };
  } catch (error) {
    if (isDatabaseAway(error)) {
      // Reported per upload, because the caller splits and retries a failed group.
      const result = {error: serializeError(unavailable())};
      return {groupId, results: uploads.map(() => result)};
    }
    return {groupId, error: serializeError(error)};
  }
};

parentPort!.on('message', async (request: WorkerRequest) => {
  parentPort!.postMessage(await handleRequest(request));
});
