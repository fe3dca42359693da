import {useShallow} from 'zustand/react/shallow';
import type {Alert} from '../../core/api/alerts';
import {unansweredSos} from './alertBoard';
import {useFieldStore} from './fieldStore';

/** The watched event's unacknowledged SOS alerts. Unlike `useField`, it renders without a transition. */
export const useOpenSos = (): Alert[] =>
  useFieldStore(useShallow(({board}) => unansweredSos(board)));
