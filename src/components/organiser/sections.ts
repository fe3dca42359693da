import type {StaffEvent} from '../../../core/api/events';
import type {IconName} from '../Icon';

export type SectionName =
  | 'Event'
  | 'Courses'
  | 'EventCheckpoints'
  | 'StartList'
  | 'Codes'
  | 'Staff'
  | 'Readiness';

export type Section = {
  name: SectionName;
  label: string;
  description?: string;
  icon: IconName;
};

const OPERATOR_SECTIONS: SectionName[] = ['Event', 'Readiness'];
/** The server rejects course, checkpoint and code changes for a closed event. */
const CLOSED_EVENT_SECTIONS: SectionName[] = ['Event', 'StartList', 'Staff'];

/** The event's screens that are available for its `status` and the user's `role`. */
export const getSections = ({role, status, courses}: StaffEvent): Section[] => {
  const sections: Section[] = [
    {name: 'Event', label: 'Overview', icon: 'flag-checkered'},
    {
      name: 'Courses',
      label: courses.length > 1 ? 'Courses' : 'Route',
      icon: 'road',
    },
    {
      name: 'EventCheckpoints',
      label: 'Checkpoints',
      description: 'Aid stations and cut-offs',
      icon: 'map-signs',
    },
    {
      name: 'StartList',
      label: 'Start list',
      description: 'Names, bibs and contacts',
      icon: 'users',
    },
    {name: 'Codes', label: 'Codes', icon: 'qrcode'},
    {
      name: 'Staff',
      label: 'Staff',
      description: 'Who can see this event',
      icon: 'id-badge',
    },
    {
      name: 'Readiness',
      label: 'Readiness',
      description: 'Whose phone is ready to track',
      icon: 'signal',
    },
  ];
  return sections
    .filter(
      ({name}) => role === 'organiser' || OPERATOR_SECTIONS.includes(name),
    )
    .filter(
      ({name}) => status !== 'closed' || CLOSED_EVENT_SECTIONS.includes(name),
    );
};
