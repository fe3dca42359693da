import type {EventSummary, RaceEvent} from '../../../../core/api/events';
import {countText, lengthText, numberText} from '../../../../core/format';
import type {SectionName} from '../sections';

export type Step = {
  screen: SectionName | 'EditEvent';
  done: boolean;
  /** What to do or, once done, what it is. */
  title: string;
  detail: string;
};

const routeStep = ({courses}: RaceEvent): Omit<Step, 'screen'> => {
  const missing = courses.filter(({route}) => !route);
  const several = courses.length > 1;
  if (missing.length > 0) {
    return {
      done: false,
      title: 'Upload the route',
      detail: several
        ? `No GPX file yet for ${missing.map(({name}) => name).join(', ')}`
        : 'A GPX file, for off-route alerts and distances',
    };
  }
  return {
    done: true,
    title: several ? 'Courses' : 'Route',
    detail: courses.map(({route}) => lengthText(route!.lengthM)).join(' · '),
  };
};

/** What an organiser does before the race, in order. */
export const preparationOf = (
  event: RaceEvent,
  {participants, withCode, staff}: EventSummary,
): Step[] => [
  {screen: 'Courses', ...routeStep(event)},
  {
    screen: 'StartList',
    ...(participants > 0
      ? {
          done: true,
          title: 'Start list',
          detail: countText(participants, 'participant'),
        }
      : {
          done: false,
          title: 'Add participants',
          detail: 'One by one, or from a CSV file',
        }),
  },
  {
    screen: 'Codes',
    ...(participants > 0 && withCode === participants
      ? {done: true, title: 'Codes', detail: 'Mail, print or export them'}
      : {
          done: false,
          title: 'Generate codes',
          detail:
            withCode > 0
              ? `${numberText(participants - withCode)} still without one`
              : 'Each participant joins with their own',
        }),
  },
  {
    screen: 'Staff',
    ...(staff > 1
      ? {
          done: true,
          title: 'Staff',
          detail: countText(staff, 'person', 'people'),
        }
      : {
          done: false,
          title: 'Assign operators',
          detail: 'So far only you would get an SOS',
        }),
  },
  {
    screen: 'EditEvent',
    ...(event.raceControlPhone
      ? {
          done: true,
          title: 'Race-control number',
          detail: event.raceControlPhone,
        }
      : {
          done: false,
          title: 'Set a race-control number',
          detail: 'For an SOS that cannot get through',
        }),
  },
];
