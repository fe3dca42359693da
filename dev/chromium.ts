import type {LaunchOptions} from '@playwright/test';
import which from 'which';
import {StartError} from '../server/startError';

const DEFAULT_EXECUTABLES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Playwright drives the system's browser, and downloads none. */
export const getChromiumLaunchOptions = (): LaunchOptions => {
  const {CHROMIUM_PATH} = process.env;
  const executablePath = (CHROMIUM_PATH ? [CHROMIUM_PATH] : DEFAULT_EXECUTABLES)
    .map(executable => which.sync(executable, {nothrow: true}))
    .find(Boolean);
  if (!executablePath) {
    throw new StartError(
      'Chromium was not found, so install it or set CHROMIUM_PATH to its executable.',
    );
  }
  // Playwright itself turns off updates, sync and background networking.
  return {executablePath, args: ['--disable-gpu', '--disable-quic']};
};
