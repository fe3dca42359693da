import {AxiosError} from 'axios';
import type {AxiosResponse} from 'axios';
import type {Clock} from '../../core/clock';
import {aroundCalls} from '../../dev/standIns/aroundCalls';
import type {ParticipantApi} from '../../src/api/participantApi';
import {HttpError, MemoryRace} from './memoryRace';

export type ApiMethod = keyof ParticipantApi;

/** `fail` is a 503 and `refuse` a 401. `drop_response` applies the request and then times out. */
type Fault = 'fail' | 'refuse' | 'drop_response' | undefined;

export type MemoryServer = {
  race: MemoryRace;
  /** The API without HTTP. `listenOnLoopback` serves the same methods over HTTP. */
  api: ParticipantApi;
  /** Runs before each request. Assign to it to inject a fault; a pending promise delays the request. */
  selectFault(method: ApiMethod, body: any): Fault | Promise<Fault>;
};

export const createAxiosError = (status: number, data: unknown): AxiosError =>
  new AxiosError(`HTTP ${status}`, undefined, undefined, undefined, {
    status,
    data,
  } as AxiosResponse);

const createApi = (race: MemoryRace): ParticipantApi => ({
  redeem: async (code, deviceId) => race.redeemCode(code, deviceId),
  me: async token => race.getMe(race.authenticateToken(token)),
  route: async token => {
    race.authenticateToken(token);
    return race.getRoute();
  },
  changeState: async (token, change) =>
    race.changeState(race.authenticateToken(token), change),
  reportReadiness: async (token, report) => {
    race.authenticateToken(token).readiness = report;
  },
  upload: async (token, body) =>
    race.storePoints(race.authenticateToken(token), body),
  raiseSos: async (token, body) =>
    race.raiseSos(race.authenticateToken(token), body),
  releaseCode: async token => race.releaseCode(race.authenticateToken(token)),
  leave: async token => race.endSession(race.authenticateToken(token)),
});

const rethrowAsAxiosError = (cause: unknown): never => {
  if (cause instanceof HttpError) {
    const {status, error, message} = cause;
    throw createAxiosError(status, {error, message});
  }
  throw cause;
};

export const createMemoryServer = (clock: Clock): MemoryServer => {
  const race = new MemoryRace(clock);
  const server: MemoryServer = {
    race,
    selectFault: () => undefined,
    api: aroundCalls(createApi(race), async (call, method, [, body]) => {
      const fault = await server.selectFault(method, body);
      if (fault === 'fail') {
        throw createAxiosError(503, {
          error: 'unavailable',
          message: 'Try again.',
        });
      }
      if (fault === 'refuse') {
        throw createAxiosError(401, {
          error: 'unauthorised',
          message: 'Join again.',
        });
      }
      const response = await call().catch(rethrowAsAxiosError);
      if (fault === 'drop_response') {
        throw new AxiosError('Request timeout', AxiosError.ECONNABORTED);
      }
      return response;
    }),
  };
  return server;
};
