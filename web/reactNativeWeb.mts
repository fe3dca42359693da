import react from '@vitejs/plugin-react';
import type {UserConfig} from 'vite';

// React Native libraries ship their browser code as `.web.js`, and JSX inside `.js`.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = {'.js': 'jsx'} as const;

/** What Vite needs to run React Native code in a browser. */
export const reactNativeWeb = (mode: string): UserConfig => ({
  plugins: [react()],
  define: {__DEV__: mode !== 'production', global: 'globalThis'},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  optimizeDeps: {rolldownOptions: {resolve: {extensions}, moduleTypes}},
  build: {chunkSizeWarningLimit: 2500, rolldownOptions: {moduleTypes}},
});
