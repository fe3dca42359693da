import type {ReactElement} from 'react';
import {eventDateText} from '../../../core/format';
import type {Entry} from '../../tasks/session';
import InfoRow from '../InfoRow';

type EventRowsProps = {entry: Entry};

const EventRows = ({entry}: EventRowsProps): ReactElement => (
  <>
    <InfoRow
      icon="flag-checkered"
      text={entry.eventName}
      detail={entry.courseName ?? 'Event'}
    />
    <InfoRow
      icon="clock-o"
      text={eventDateText(entry, entry.courseStartsAt)}
      detail="Start, in the event’s local time"
    />
  </>
);

export default EventRows;
