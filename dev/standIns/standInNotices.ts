import type {StoreApi} from 'zustand/vanilla';
import type {Clock} from '../../core/clock';
import type {Notice, Notices} from '../../src/platform/trackerPorts';
import type {PhoneState} from './phoneState';

type StandInNotices = {port: Notices; showDue(): void};

export const createStandInNotices = (
  {getState, setState}: StoreApi<PhoneState>,
  clock: Clock,
): StandInNotices => {
  const shownBut = (id: string): Notice[] =>
    getState().shown.filter(notice => notice.id !== id);

  const scheduledBut = (id: string): PhoneState['scheduled'] =>
    getState().scheduled.filter(({notice}) => notice.id !== id);

  const show = (notice: Notice): void => {
    if (getState().notifications) {
      setState({shown: [...shownBut(notice.id), notice]});
    }
  };

  return {
    port: {
      showOngoing: async ongoing => setState({ongoing}),
      show: async notice => show(notice),
      schedule: async (notice, atMs) => {
        if (atMs <= clock.now()) {
          throw new Error('A notice can only be scheduled in the future');
        }
        setState({scheduled: [...scheduledBut(notice.id), {notice, atMs}]});
      },
      cancel: async id =>
        setState({shown: shownBut(id), scheduled: scheduledBut(id)}),
    },
    showDue: () => {
      for (const {notice, atMs} of getState().scheduled) {
        if (atMs <= clock.now()) {
          setState({scheduled: scheduledBut(notice.id)});
          show(notice);
        }
      }
    },
  };
};
