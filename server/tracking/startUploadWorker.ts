import {Worker} from 'node:worker_threads';
import type {UploadStore} from './uploadStore';
import {deserializeError} from './uploadWorkerMessages';
import type {WorkerRequest, WorkerResponse} from './uploadWorkerMessages';

/**
 * Runs an upload store in a worker thread, which keeps route matching off the thread
 * that serves SOS calls. The worker has no `error` listener on purpose: if it crashes,
 * the process exits and its supervisor restarts it.
 */
export const startUploadWorker = (
  scriptPath: string,
  databaseUrl: string,
): UploadStore => {
  const worker = new Worker(scriptPath, {workerData: {databaseUrl}});
  const resolversByGroupId = new Map<
    number,
    (response: WorkerResponse) => void
  >();
  let nextGroupId = 0;

  worker.on('message', (response: WorkerResponse) => {
    resolversByGroupId.get(response.groupId)!(response);
    resolversByGroupId.delete(response.groupId);
  });

  const sendRequest = (request: WorkerRequest): Promise<WorkerResponse> =>
    new Promise(resolve => {
      resolversByGroupId.set(request.groupId, resolve);
      worker.postMessage(request);
    });

  return {
    commitGroup: async uploads => {
      const response = await sendRequest({groupId: nextGroupId++, uploads});
      if ('error' in response) {
        throw deserializeError(response.error);
      }
      return response.results.map(result =>
        'error' in result ? deserializeError(result.error) : result,
      );
    },
    close: async () => {
      await worker.terminate();
    },
  };
};
