import type {ComponentProps, ReactElement} from 'react';
import type {EventStatus} from '../../../core/api/events';
import Chip from '../Chip';

const chips: Record<EventStatus, ComponentProps<typeof Chip>> = {
  draft: {label: 'Draft', tone: 'info', icon: 'pencil'},
  live: {label: 'Live', tone: 'good', icon: 'circle'},
  closed: {label: 'Closed', tone: 'quiet', icon: 'lock'},
};

type EventStatusChipProps = {status: EventStatus};

const EventStatusChip = ({status}: EventStatusChipProps): ReactElement => (
  <Chip {...chips[status]} />
);

export default EventStatusChip;
