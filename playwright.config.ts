import {availableParallelism} from 'node:os';
import {defineConfig} from '@playwright/test';
import {getChromiumLaunchOptions} from './dev/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/buildPages.ts',
  // Playwright empties this folder as it starts, so each run has its own.
  outputDir: `test-results/${(process.env.TEST_RUN ??= String(process.pid))}`,
  fullyParallel: true,
  workers: Math.min(4, availableParallelism()),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
