import {defineConfig, mergeConfig} from 'vite';
import {compression} from 'vite-plugin-compression2';
import {reactNativeWeb} from './reactNativeWeb.mts';

export default defineConfig(({mode}) =>
  mergeConfig(reactNativeWeb(mode), {
    root: import.meta.dirname,
    // Writes the `.gz` files that the server sends in place of the originals.
    plugins: [compression({include: /\.(js|css|ttf)$/, algorithms: ['gzip']})],
    build: {
      outDir: '../dist/web',
      emptyOutDir: true,
      // One script, so that an open console never requests a chunk that an upgrade has removed.
      rolldownOptions: {output: {codeSplitting: false}},
    },
  }),
);
