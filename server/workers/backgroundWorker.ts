// Entry point of a worker thread. `workerData` is the server's `Settings`.
import {workerData} from 'node:worker_threads';
import {pino} from 'pino';
import {systemClock} from '../../core/clock';
import {getLoggerOptions} from '../http/logging';
import {createSmtpMailer} from '../mail/smtpMailer';
import type {Settings} from '../settings';
import {startBackgroundService} from './backgroundService';
import {exposeService} from './rpc';

const settings: Settings = workerData;
const log = pino(getLoggerOptions(settings.logLevel));
const mailer = createSmtpMailer(settings.smtpUrl, settings.mailFrom);
const service = startBackgroundService(
  {settings, clock: systemClock, log},
  mailer,
);

exposeService({
  ...service,
  close: async () => {
    mailer.close();
    await service.close();
  },
});
