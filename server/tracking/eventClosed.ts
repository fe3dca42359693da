import {ApiError} from '../http/errors';

export const eventClosed = (): ApiError =>
  new ApiError(403, 'ended', 'The event has ended.');
