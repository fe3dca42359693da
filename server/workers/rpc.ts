import {parentPort, Worker} from 'node:worker_threads';
import {deserializeError, serializeError} from './serializedError';
import type {SerializedError} from './serializedError';

/** Every method is async, and its arguments and result must survive structured cloning. */
type Service = Record<string, (...args: never[]) => Promise<unknown>> & {
  close(): Promise<void>;
};

type RpcRequest = {id: number; method: string; args: never[]};
type RpcResponse = {id: number; result?: unknown; error?: SerializedError};

/** In a worker thread, answers the calls of the proxy from `startServiceThread`. */
export const exposeService = (service: Service): void => {
  const handleRequest = ({
    id,
    method,
    args,
  }: RpcRequest): Promise<RpcResponse> =>
    service[method](...args).then(
      result => ({id, result}),
      error => ({id, error: serializeError(error)}),
    );

  parentPort!.on('message', async (request: RpcRequest) => {
    parentPort!.postMessage(await handleRequest(request));
  });
};

/**
 * Runs `scriptPath` in a worker thread, and returns a proxy of the service that it exposes.
 * The worker has no `error` listener on purpose: if it crashes, the process exits and its
 * supervisor restarts it.
 */
export const startServiceThread = <Exposed extends Service>(
  scriptPath: string,
  workerData: unknown,
): Exposed => {
  const worker = new Worker(scriptPath, {workerData});
  const resolversById = new Map<number, (response: RpcResponse) => void>();
  let nextId = 0;

  worker.on('message', (response: RpcResponse) => {
    resolversById.get(response.id)!(response);
    resolversById.delete(response.id);
  });

  const callMethod = async (
    method: string,
    ...args: never[]
  ): Promise<unknown> => {
    const request: RpcRequest = {id: nextId++, method, args};
    const {result, error} = await new Promise<RpcResponse>(resolve => {
      resolversById.set(request.id, resolve);
      worker.postMessage(request);
    });
    if (error) {
      throw deserializeError(error);
    }
    return result;
  };

  const closeThread = async (): Promise<void> => {
    await callMethod('close');
    await worker.terminate();
  };

  return new Proxy({} as Exposed, {
    get: (_target, method: string) =>
      method === 'close' ? closeThread : callMethod.bind(null, method),
  });
};
