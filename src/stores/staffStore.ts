import {create} from 'zustand';
import {queryClient} from '../api/staffQueries';
import type {AppPorts} from '../platform/ports';

type SessionEnd = 'signed_out' | 'expired';

type StaffState = {
  restored: boolean;
  token: string | null;
  /** The event being watched. */
  eventId: string | null;
  ended: SessionEnd | null;
};

const WATCHED_EVENT_KEY = 'staff.watchedEvent';

export const useStaffStore = create<StaffState>(() => ({
  restored: false,
  token: null,
  eventId: null,
  ended: null,
}));

export const restoreStaffSession = async ({
  tokens,
  storage,
}: AppPorts): Promise<void> => {
  try {
    const token = await tokens.get('staff');
    const stored = await storage.getMany([WATCHED_EVENT_KEY]);
    useStaffStore.setState({
      restored: true,
      token,
      eventId: stored[WATCHED_EVENT_KEY],
    });
  } catch {
    // Signing in again replaces a token that cannot be read.
    useStaffStore.setState({restored: true});
  }
};

export const keepStaffSession = async (
  {tokens}: AppPorts,
  token: string,
): Promise<void> => {
  await tokens.set('staff', token);
  useStaffStore.setState({token, ended: null});
};

export const forgetStaffSession = async (
  {tokens}: AppPorts,
  ended: SessionEnd,
): Promise<void> => {
  useStaffStore.setState({token: null, ended});
  queryClient.clear();
  await tokens.remove('staff');
};

export const watchEvent = async (
  {storage}: AppPorts,
  eventId: string,
): Promise<void> => {
  useStaffStore.setState({eventId});
  await storage.setMany({[WATCHED_EVENT_KEY]: eventId});
};
