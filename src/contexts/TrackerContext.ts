import {useStore} from 'zustand';
import type {Tracker} from '../tasks/tracker';
import type {TrackerState} from '../tasks/trackerState';
import {requiredContext} from './requiredContext';

export const [TrackerContext, useTracker] =
  requiredContext<Tracker>('TrackerContext');

export const useTrackerState = (): TrackerState => useStore(useTracker().store);
