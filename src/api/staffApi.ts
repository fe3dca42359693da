import type {AxiosError, AxiosInstance} from 'axios';
import type {AppPorts} from '../platform/ports';
import {forgetStaffSession, useStaffStore} from '../stores/staffStore';
import {createClient, statusOf} from './client';

const getAuthorizationHeader = (): string | null => {
  const {token} = useStaffStore.getState();
  return token && `Bearer ${token}`;
};

/** Sends the staff token, and clears the session on a 401 for that token. */
export const createStaffApi = (ports: AppPorts): AxiosInstance => {
  const api = createClient(ports.serverUrl);
  api.interceptors.request.use(request => {
    request.headers.setAuthorization(getAuthorizationHeader());
    return request;
  });
  api.interceptors.response.use(undefined, async (error: AxiosError) => {
    // A late response to a request from before sign-in must not end the new session.
    const authorization = getAuthorizationHeader();
    const usedCurrentToken =
      authorization !== null &&
      error.config?.headers.get('Authorization') === authorization;
    if (statusOf(error) === 401 && usedCurrentToken) {
      await forgetStaffSession(ports, 'expired');
    }
    throw error;
  });
  return api;
};
