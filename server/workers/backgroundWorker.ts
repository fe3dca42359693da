// Entry point of a worker thread. `workerData` is the server's `Settings`.
import {workerData} from 'node:worker_threads';
import {pino} from 'pino';
import {systemClock} from '../../core/clock';
import {redactError} from '../http/logging';
import {createSmtpMailer} from '../mail/smtpMailer';
import type {Settings} from '../settings';
import {startBackgroundService} from './backgroundService';
import {exposeService} from './rpc';

const settings: Settings = workerData;

exposeService(
  startBackgroundService(
    {
      settings,
      clock: systemClock,
      log: pino({level: settings.logLevel, serializers: {err: redactError}}),
    },
    createSmtpMailer(settings.smtpUrl, settings.mailFrom),
  ),
);
