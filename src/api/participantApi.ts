import type {AxiosRequestConfig} from 'axios';
import {alert} from '../../core/api/alerts';
import type {Alert, SosRequest} from '../../core/api/alerts';
import {me, redeemAnswer} from '../../core/api/phone';
import type {Me, PhoneChange, RedeemAnswer} from '../../core/api/phone';
import {uploadAnswer} from '../../core/api/points';
import type {UploadAnswer, UploadRequest} from '../../core/api/points';
import type {ReadinessReport} from '../../core/api/readiness';
import {route} from '../../core/api/routes';
import type {Route} from '../../core/api/routes';
import {MINUTE_MS} from '../../core/clock';
import {createClient} from './client';

/** Every call that a participant's phone makes. A failure rejects as axios does. */
export type ParticipantApi = {
  redeem(code: string, deviceId: string): Promise<RedeemAnswer>;
  me(token: string): Promise<Me>;
  route(token: string): Promise<Route>;
  changeState(token: string, change: PhoneChange): Promise<Me>;
  reportReadiness(token: string, report: ReadinessReport): Promise<void>;
  upload(token: string, request: UploadRequest): Promise<UploadAnswer>;
  raiseSos(token: string, request: SosRequest): Promise<SosReceipt>;
  releaseCode(token: string): Promise<void>;
  leave(token: string): Promise<void>;
};

type SosReceipt = Pick<Alert, 'id' | 'state'>;

const sosReceipt = alert.pick({id: true, state: true});

const bearing = (token: string): AxiosRequestConfig => ({
  headers: {Authorization: `Bearer ${token}`},
});

/** Answers are parsed, so that a 200 from a Wi-Fi portal never passes for a delivery. */
export const createParticipantApi = (serverUrl: string): ParticipantApi => {
  const client = createClient(serverUrl);
  return {
    redeem: async (code, deviceId) => {
      const {data} = await client.post('/codes/redeem', {code, deviceId});
      return redeemAnswer.parse(data);
    },
    me: async token => {
      const {data} = await client.get('/me', bearing(token));
      return me.parse(data);
    },
    route: async token => {
      const patiently = {...bearing(token), timeout: MINUTE_MS};
      const {data} = await client.get('/me/route', patiently);
      return route.parse(data);
    },
    changeState: async (token, change) => {
      const {data} = await client.patch('/me', change, bearing(token));
      return me.parse(data);
    },
    reportReadiness: async (token, report) => {
      await client.put('/me/readiness', report, bearing(token));
    },
    upload: async (token, request) => {
      const {data} = await client.post('/points', request, bearing(token));
      return uploadAnswer.parse(data);
    },
    raiseSos: async (token, request) => {
      const {data} = await client.post('/alerts', request, bearing(token));
      return sosReceipt.parse(data);
    },
    releaseCode: async token => {
      await client.delete('/me/device', bearing(token));
    },
    leave: async token => {
      await client.delete('/me/session', bearing(token));
    },
  };
};
