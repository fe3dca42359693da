import EventChooser from '../../components/organiser/EventChooser';
import type {ScreenTable} from '../../navigation/routes';

export type OrganiserRoutes = {
  Events: {eventId?: string} | undefined;
};

export const organiserScreens: ScreenTable<keyof OrganiserRoutes> = {
  Events: {component: EventChooser, title: 'Events', path: 'console/events'},
};
