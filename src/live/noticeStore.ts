import {create} from 'zustand';

type NoticeState = {
  /** The name of an event that the server stopped showing while it was watched. */
  lostEvent: string | null;
  knowsToStayOpen: boolean;
  /** The unwatched live events whose notice the user has dismissed. */
  dismissedEventIds: string[];
};

export const useNoticeStore = create<NoticeState>(() => ({
  lostEvent: null,
  knowsToStayOpen: false,
  dismissedEventIds: [],
}));
