// Entry point of a worker thread. `workerData` is the server's `Settings`.
import {workerData} from 'node:worker_threads';
import {systemClock} from '../../core/clock';
import type {Settings} from '../settings';
import {openUploadStore} from '../tracking/uploadStore';
import {exposeService} from './rpc';

const settings: Settings = workerData;

exposeService(openUploadStore(settings.databaseUrl, systemClock));
