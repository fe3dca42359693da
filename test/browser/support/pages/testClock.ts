import type {Clock} from '../../../../core/clock';

declare global {
  interface Window {
    readServerClock(): Promise<number>;
    syncClock?(): Promise<void>;
  }
}

/** The page's copy of the server's movable clock. */
export const followServerClock = async (): Promise<Clock> => {
  let now = 0;
  window.syncClock = async () => {
    now = await window.readServerClock();
  };
  await window.syncClock();
  return {now: () => now};
};
