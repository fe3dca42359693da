import {format} from 'date-fns';
import {useSyncExternalStore} from 'react';
import {SECOND_MS} from '../../../core/clock';

const eachSecond = (listener: () => void): (() => void) => {
  const timer = setInterval(listener, SECOND_MS);
  return () => clearInterval(timer);
};

export const useTimeOfDay = (): string =>
  useSyncExternalStore(eachSecond, () => format(Date.now(), 'HH:mm'));
