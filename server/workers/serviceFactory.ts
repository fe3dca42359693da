import {join} from 'node:path';
import type {UploadStore} from '../tracking/uploadStore';
import type {BackgroundService, ServiceContext} from './backgroundService';
import {startServiceThread} from './rpc';

/** Starts the services whose work grows with the field. The caller closes each. */
export type ServiceFactory = {
  startUploadStore(context: ServiceContext): UploadStore;
  startBackgroundService(context: ServiceContext): BackgroundService;
};

/** Each service runs in its own thread, with the system clock, SMTP and standard output. */
export const createThreadedServiceFactory = (
  buildDirectory: string,
): ServiceFactory => ({
  startUploadStore: ({settings}) =>
    startServiceThread(join(buildDirectory, 'uploadWorker.mjs'), settings),
  startBackgroundService: ({settings}) =>
    startServiceThread(join(buildDirectory, 'backgroundWorker.mjs'), settings),
});
