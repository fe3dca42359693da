import {create} from 'zustand';

type NoticeState = {
  /** The name of an event that the server stopped showing while it was watched. */
  lostEvent: string | null;
  knowsToStayOpen: boolean;
};

export const useNoticeStore = create<NoticeState>(() => ({
  lostEvent: null,
  knowsToStayOpen: false,
}));
