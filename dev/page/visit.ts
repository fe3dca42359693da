import {createBrowserStores} from '../../web/adapters/browserStores';
import type {DemoSummary} from '../demo/summary';
import {TEST_LOGINS} from '../logins';
import {signInByMail} from '../signInByMail';
import {api, readDemo, readMail} from './devData';

/** Begins the name of everything that the dev pages store. */
export const STORED = 'sweepline-dev';
const RUN_KEY = `${STORED}.run`;

export const consoleStores = createBrowserStores(`${STORED}.console`);

export const signConsoleIn = async (email: string): Promise<void> =>
  consoleStores.tokens.set('staff', await signInByMail(api, email, readMail));

/** The first visit of each run forgets the last run's race, and signs the organiser in. */
export const beginVisit = async (): Promise<DemoSummary> => {
  const demo = await readDemo();
  if (localStorage.getItem(RUN_KEY) !== demo.runId) {
    Object.keys(localStorage)
      .filter(key => key.startsWith(STORED))
      .forEach(key => localStorage.removeItem(key));
    localStorage.setItem(RUN_KEY, demo.runId);
    // Should this fail, the console opens at Sign-in.
    await signConsoleIn(TEST_LOGINS.organiser).catch(console.error);
  }
  return demo;
};
