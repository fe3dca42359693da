import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

/** Builds the console and the phone once for the whole run, and returns the clean-up. */
const buildPages = async () => {
  const {build} = await import('vite');
  const outDir = await mkdtemp(join(tmpdir(), 'sweepline-pages-'));
  await build({
    configFile: join(__dirname, '../../../web/vite.config.mts'),
    root: join(__dirname, 'pages'),
    logLevel: 'error',
    build: {
      outDir,
      minify: false,
      rolldownOptions: {
        input: ['index.html', 'phone.html'].map(page =>
          join(__dirname, 'pages', page),
        ),
        // Rolldown requires this for more than one input.
        output: {codeSplitting: true},
      },
    },
  });
  process.env.TEST_PAGES_DIR = outDir;
  return () => rm(outDir, {recursive: true});
};

export default buildPages;
