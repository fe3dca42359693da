import {execFileSync} from 'node:child_process';
import {resolve} from 'node:path';

/** Inside the project, so that the build can resolve its dependencies. */
export const RELEASE_DIRECTORY = resolve('node_modules/.cache/release/server');

/** Jest's `globalSetup`. One build serves all workers, because Vite refuses concurrent builds. */
const buildRelease = (): void => {
  execFileSync('npx', [
    'vite',
    'build',
    '--config=server/vite.config.mts',
    `--outDir=${RELEASE_DIRECTORY}`,
  ]);
};

export default buildRelease;
