import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';

type SpawnOptions = {environment?: Record<string, string>; args?: string[]};

/** Runs the entry point of `npm run dev`, on a free port unless `environment` sets PORT. */
export const spawnDevServer = ({environment, args = []}: SpawnOptions = {}) => {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/main.ts', ...args],
    {
      cwd: join(__dirname, '../..'),
      env: {...process.env, NODE_ENV: undefined, PORT: '0', ...environment},
    },
  );
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  return {
    child,
    exitCode: once(child, 'close').then(([exitCode]) => exitCode),
    /** stdout and stderr, interleaved. */
    getOutput: () => output,
  };
};
