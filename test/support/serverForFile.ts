import {startTestServer} from './testServer';
import type {TestServer} from './testServer';

/** One server for the calling Jest file. It is filled in before the first test. */
export const serverForFile = (
  ...options: Parameters<typeof startTestServer>
): TestServer => {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(...options));
  });
  afterAll(() => server.close());
  return server;
};
