import type {ScreenTable} from '../../navigation/routes';
import CodesScreen from './CodesScreen';
import CoursesScreen from './CoursesScreen';
import EditEventScreen from './EditEventScreen';
import EventCheckpointsScreen from './EventCheckpointsScreen';
import EventScreen from './EventScreen';
import EventsScreen from './EventsScreen';
import ImportStartListScreen from './ImportStartListScreen';
import NewEventScreen from './NewEventScreen';
import ReadinessScreen from './ReadinessScreen';
import StaffScreen from './StaffScreen';
import StartListScreen from './StartListScreen';

/** Not `eventId`, which chooses the event to watch: preparing one race must not silence another. */
type OneEvent = {id: string};

export type OrganiserRoutes = {
  Events: {eventId?: string} | undefined;
  NewEvent: undefined;
  Event: OneEvent;
  EditEvent: OneEvent;
  Courses: OneEvent;
  EventCheckpoints: OneEvent;
  StartList: OneEvent;
  ImportStartList: OneEvent;
  Codes: OneEvent;
  Staff: OneEvent;
  Readiness: OneEvent;
};

export const organiserScreens: ScreenTable<keyof OrganiserRoutes> = {
  Events: {component: EventsScreen, title: 'Events', path: 'console/events'},
  NewEvent: {
    component: NewEventScreen,
    title: 'New event',
    path: 'console/events/new',
  },
  Event: {component: EventScreen, title: 'Event', path: 'console/events/:id'},
  EditEvent: {
    component: EditEventScreen,
    title: 'Edit event',
    path: 'console/events/:id/edit',
  },
  Courses: {
    component: CoursesScreen,
    title: 'Routes',
    path: 'console/events/:id/courses',
  },
  EventCheckpoints: {
    component: EventCheckpointsScreen,
    title: 'Checkpoints',
    path: 'console/events/:id/checkpoints',
  },
  StartList: {
    component: StartListScreen,
    title: 'Start list',
    path: 'console/events/:id/start-list',
  },
  ImportStartList: {
    component: ImportStartListScreen,
    title: 'Import a start list',
    path: 'console/events/:id/start-list/import',
  },
  Codes: {
    component: CodesScreen,
    title: 'Codes',
    path: 'console/events/:id/codes',
  },
  Staff: {
    component: StaffScreen,
    title: 'Staff',
    path: 'console/events/:id/staff',
  },
  Readiness: {
    component: ReadinessScreen,
    title: 'Readiness',
    path: 'console/events/:id/readiness',
  },
};
