import type {ScreenTable} from '../../navigation/routes';
import AlertsScreen from './AlertsScreen';
import LiveMapScreen from './LiveMapScreen';
import ParticipantDetailScreen from './ParticipantDetailScreen';
import ParticipantsScreen from './ParticipantsScreen';

/** A link can name the event to watch. */
type EventLink = {eventId?: string};

export type CommitteeRoutes = {
  LiveMap: EventLink | undefined;
  Participants: EventLink | undefined;
  ParticipantDetail: EventLink & {participantId: string};
  Alerts: EventLink | undefined;
};

export const committeeScreens: ScreenTable<keyof CommitteeRoutes> = {
  LiveMap: {component: LiveMapScreen, title: 'Live map', path: 'console/map'},
  Participants: {
    component: ParticipantsScreen,
    title: 'Participants',
    path: 'console/participants',
  },
  ParticipantDetail: {
    component: ParticipantDetailScreen,
    title: 'Participant',
    path: 'console/participants/:participantId',
  },
  Alerts: {component: AlertsScreen, title: 'Alerts', path: 'console/alerts'},
};
