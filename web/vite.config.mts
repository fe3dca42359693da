import {defineConfig, mergeConfig} from 'vite';
import {reactNativeWeb} from './reactNativeWeb.mts';

export default defineConfig(({mode}) =>
  mergeConfig(reactNativeWeb(mode), {
    root: import.meta.dirname,
    build: {outDir: '../dist/web', emptyOutDir: true},
  }),
);
