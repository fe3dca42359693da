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

export type Section = {name: SectionName; label: string; icon: IconName};

/** The parts of an event that the signed-in person may open. Each is a screen. */
export const sectionsOf = (event: StaffEvent): Section[] => {
  const forOrganisers: Section[] = [
    {
      name: 'Courses',
      label: event.courses.length > 1 ? 'Courses' : 'Route',
      icon: 'road',
    },
    {name: 'EventCheckpoints', label: 'Checkpoints', icon: 'map-signs'},
    {name: 'StartList', label: 'Start list', icon: 'users'},
    {name: 'Codes', label: 'Codes', icon: 'qrcode'},
    {name: 'Staff', label: 'Staff', icon: 'id-badge'},
  ];
  return [
    {name: 'Event', label: 'Overview', icon: 'flag-checkered'},
    ...(event.role === 'organiser' ? forOrganisers : []),
    {name: 'Readiness', label: 'Readiness', icon: 'signal'},
  ];
};
