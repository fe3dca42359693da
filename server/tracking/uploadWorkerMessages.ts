import type {FastifyError} from 'fastify';
import type {UploadAnswer} from '../../core/api/points';
import {ApiError} from '../http/errors';
import {redactError} from '../http/logging';
import type {RedactedError} from '../http/logging';
import type {PhoneUpload} from './storeUploads';

export type WorkerRequest = {groupId: number; uploads: PhoneUpload[]};

/** `results[i]` belongs to `uploads[i]`. `error` means that the transaction failed. */
export type WorkerResponse =
  | {groupId: number; results: (UploadAnswer | {error: SerializedError})[]}
  | {groupId: number; error: SerializedError};

/** The structured clone algorithm drops an error's class and custom properties. */
type SerializedError =
  Pick<ApiError, 'status' | 'code' | 'message' | 'details'> | RedactedError;

export const serializeError = (error: unknown): SerializedError => {
  if (error instanceof ApiError) {
    const {status, code, message, details} = error;
    return {status, code, message, details};
  }
  return redactError(error as FastifyError);
};

export const deserializeError = (error: SerializedError): Error =>
  'status' in error
    ? new ApiError(error.status, error.code, error.message, error.details)
    : Object.assign(new Error(), error, {name: error.type});
