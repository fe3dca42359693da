import {useEffect} from 'react';
import {AppState} from 'react-native';
import {SECOND_MS} from '../../../core/clock';
import {useTracker} from '../../contexts/TrackerContext';

/** Drives the tracker while the app is in view, when its service may not be running. */
export const useAttendance = (): void => {
  const tracker = useTracker();

  useEffect(() => {
    void tracker.refresh();
    const timer = setInterval(() => {
      if (AppState.currentState === 'active') {
        void tracker.attend();
      }
    }, 2 * SECOND_MS);
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        void tracker.refresh();
      }
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [tracker]);
};
