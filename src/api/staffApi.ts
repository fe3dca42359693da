import type {AxiosInstance} from 'axios';
import type {AppPorts} from '../platform/ports';
import {forgetStaffSession, useStaffStore} from '../stores/staffStore';
import {createClient, statusOf} from './client';

/** Sends the staff token, and goes back to Sign-in when the server refuses it. */
export const createStaffApi = (ports: AppPorts): AxiosInstance => {
  const api = createClient(ports.serverUrl);
  api.interceptors.request.use(request => {
    const {token} = useStaffStore.getState();
    request.headers.setAuthorization(token && `Bearer ${token}`);
    return request;
  });
  api.interceptors.response.use(undefined, async (error: unknown) => {
    if (statusOf(error) === 401 && useStaffStore.getState().token) {
      await forgetStaffSession(ports, 'expired');
    }
    throw error;
  });
  return api;
};
