import type {Mailer} from '../server/mail/mailer';
import {openUploadStore} from '../server/tracking/uploadStore';
import {startBackgroundService} from '../server/workers/backgroundService';
import type {ServiceFactory} from '../server/workers/serviceFactory';

/** The services run on the caller's thread, with its clock and log and with `mailer`. */
export const createInlineServiceFactory = (mailer: Mailer): ServiceFactory => ({
  startUploadStore: ({settings, clock}) =>
    openUploadStore(settings.databaseUrl, clock),
  startBackgroundService: context => startBackgroundService(context, mailer),
});
