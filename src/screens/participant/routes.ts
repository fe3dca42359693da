import {useContext, useSyncExternalStore} from 'react';
import {TrackerContext} from '../../contexts/TrackerContext';
import type {ScreenTable} from '../../navigation/routes';
import type {TrackerState} from '../../tasks/trackerState';
import DisclosureScreen from './DisclosureScreen';
import EventConfirmScreen from './EventConfirmScreen';
import JoinScreen from './JoinScreen';
import SettingsScreen from './SettingsScreen';
import TrackingHomeScreen from './TrackingHomeScreen';
import UnreadableScreen from './UnreadableScreen';

export type ParticipantRoutes = {
  Join: {code?: string} | undefined;
  EventConfirm: undefined;
  Disclosure: undefined;
  TrackingHome: undefined;
  Settings: undefined;
  Unreadable: undefined;
};

type Screens = ScreenTable<keyof ParticipantRoutes>;

export const participantScreens: Screens = {
  Join: {component: JoinScreen, title: 'Join', path: 'join'},
  EventConfirm: {component: EventConfirmScreen, title: 'Is this you?'},
  Disclosure: {component: DisclosureScreen, title: 'Your location'},
  TrackingHome: {component: TrackingHomeScreen, title: 'Tracking'},
  Settings: {component: SettingsScreen, title: 'Settings'},
  Unreadable: {component: UnreadableScreen, title: 'Storage problem'},
};

const {Join, EventConfirm, Disclosure, TrackingHome, Settings, Unreadable} =
  participantScreens;

/** The first screen of a stage is the one that opens. */
const stages = {
  noTracker: {},
  unreadable: {Unreadable},
  join: {Join},
  confirm: {EventConfirm},
  disclose: {Disclosure, TrackingHome},
  race: {TrackingHome, Settings, Disclosure, Join},
};

const screensOf = ({
  loading,
  session,
}: TrackerState): Partial<Screens> | null => {
  if (loading !== 'done') {
    return loading === 'failed' ? stages.unreadable : null;
  }
  if (!session) {
    return stages.join;
  }
  if (!session.confirmed) {
    return stages.confirm;
  }
  return session.disclosure === 'unseen' ? stages.disclose : stages.race;
};

const neverChanges = (): (() => void) => () => {};

/** The screens that may be seen now, or null while the stored session loads. */
export const useParticipantScreens = (): Partial<Screens> | null => {
  const store = useContext(TrackerContext)?.store;
  return useSyncExternalStore(store?.subscribe ?? neverChanges, () =>
    store ? screensOf(store.getState()) : stages.noTracker,
  );
};
