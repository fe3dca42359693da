import {useEffect, useState} from 'react';

/** Longer than the usual double-click interval and visual reaction time. */
const SETTLE_DELAY_MS = 600;

/** Whether `key` has been unchanged for `SETTLE_DELAY_MS`. Mounting counts as a change. */
export const useIsSettled = (key: string): boolean => {
  const [settledKey, setSettledKey] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(key), SETTLE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setSettledKey(null);
    };
  }, [key]);
  return settledKey === key;
};
