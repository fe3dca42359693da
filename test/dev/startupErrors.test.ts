import {execFile} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';
import type {AddressInfo} from 'node:net';
import {promisify} from 'node:util';
import {spawnDevServer} from './spawnDevServer';

/** Occupies a port, and resets each connection as a stopping PostgreSQL server does. */
const tcpServer = createServer(socket => socket.destroy());
const getOccupiedPort = () => (tcpServer.address() as AddressInfo).port;
const getUnreachableDatabaseUrl = () =>
  `postgres://127.0.0.1:${getOccupiedPort()}/postgres`;

beforeAll(() => once(tcpServer.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(tcpServer.close(), 'close'));

describe('npm run dev', () => {
  const runUntilExit = async (
    options: Parameters<typeof spawnDevServer>[0],
  ) => {
    const devServer = spawnDevServer(options);
    return {exitCode: await devServer.exitCode, output: devServer.getOutput()};
  };

  test('an occupied port exits with a one-line instruction', async () => {
    const environment = {PORT: String(getOccupiedPort())};

    expect(await runUntilExit({environment})).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/^Port \d+ is taken, .*set PORT.*\n$/),
    });
  });

  test('an unreachable database exits with a one-line instruction', async () => {
    const environment = {DATABASE_URL: getUnreachableDatabaseUrl()};

    expect(await runUntilExit({environment})).toEqual({
      exitCode: 1,
      output: expect.stringMatching(
        /^PostgreSQL .*start it or set DATABASE_URL.*\n$/,
      ),
    });
  });

  test('a missing --gpx file exits with a one-line instruction', async () => {
    expect(await runUntilExit({args: ['--gpx', 'missing.gpx']})).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/^.*missing\.gpx cannot be read.*\n$/),
    });
  });
});

describe('the prerequisite check of npm test', () => {
  const runCheck = (environment: Record<string, string>) =>
    promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'dev/checkPrerequisites.ts'],
      {
        env: {...process.env, ...environment},
      },
    );

  test('a missing Chromium exits with a one-line instruction', async () => {
    await expect(
      runCheck({CHROMIUM_PATH: 'missing-chromium'}),
    ).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^Chromium was not found.*\n$/),
    });
  });

  test('an unreachable database exits with a one-line instruction', async () => {
    await expect(
      runCheck({DATABASE_URL: getUnreachableDatabaseUrl()}),
    ).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(
        /^PostgreSQL .*start it or set DATABASE_URL.*\n$/,
      ),
    });
  });
});
