import {useEffect, useReducer} from 'react';
import {AppState} from 'react-native';
import {SECOND_MS} from '../../../core/clock';
import {useTracker} from '../../contexts/TrackerContext';

/** The tracker's time, drawn again each second, but not from inside a pocket. */
export const useRaceTime = (): number => {
  const [, redraw] = useReducer((draws: number) => draws + 1, 0);

  useEffect(() => {
    const timer = setInterval(() => {
      if (AppState.currentState !== 'background') {
        redraw();
      }
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  return useTracker().now();
};
