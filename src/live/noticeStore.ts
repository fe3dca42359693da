import {create} from 'zustand';
import type {Alert} from '../../core/api/alerts';

type NoticeState = {
  /** The name of an event that the server stopped showing while it was watched. */
  lostEvent: string | null;
  knowsToStayOpen: boolean;
  /** The unwatched live events whose notice the user has dismissed. */
  dismissedEventIds: string[];
  /** The open SOS alerts of the user's other events, newest first. */
  unwatchedSos: Alert[];
  /** Of all banners and notices. A change moves everything below them. */
  height: number;
};

export const useNoticeStore = create<NoticeState>(() => ({
  lostEvent: null,
  knowsToStayOpen: false,
  dismissedEventIds: [],
  unwatchedSos: [],
  height: 0,
}));
