import type {z} from 'zod';
import {uploadRequest} from '../../core/api/points';
import {createSchemaError, createSyntaxError} from '../http/errors';
import type {ApiError} from '../http/errors';

export type UploadBody = z.infer<typeof uploadRequest>;

/** Returns the 400 error instead of throwing it, because it must not fail the group's transaction. */
export const parseUploadBody = (bodyJson: string): UploadBody | ApiError => {
  let body: unknown;
  try {
    // trimStart() also removes a byte-order mark, which JSON.parse() rejects.
    body = JSON.parse(bodyJson.trimStart());
  } catch {
    return createSyntaxError('The body is not valid JSON');
  }
  const {data, error} = uploadRequest.safeParse(body);
  if (error) {
    const [{message, path}] = error.issues;
    return createSchemaError(message, path.join('.'));
  }
  return data;
};
