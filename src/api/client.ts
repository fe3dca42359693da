import axios, {isAxiosError} from 'axios';
import type {AxiosInstance} from 'axios';
import {errorBody} from '../../core/api/common';
import type {ErrorBody} from '../../core/api/common';

/** Shorter than the 10 s between two tries of an SOS. */
const TIMEOUT_MS = 9000;

/** On a phone axios uses XHR, whose timeout is native and so fires in the background. */
export const createClient = (serverUrl: string): AxiosInstance =>
  axios.create({baseURL: serverUrl, timeout: TIMEOUT_MS});

export const statusOf = (error: unknown): number | undefined =>
  isAxiosError(error) ? error.response?.status : undefined;

/** What the server said, when it was the server that refused. */
export const refusalOf = (error: unknown): ErrorBody | undefined =>
  isAxiosError(error)
    ? errorBody.safeParse(error.response?.data).data
    : undefined;

export const failureText = (error: Error): string =>
  refusalOf(error)?.message ??
  (isAxiosError(error)
    ? 'Could not reach the server. Check your connection and try again.'
    : error.message);
