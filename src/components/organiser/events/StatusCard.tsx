import {useState} from 'react';
import type {ReactElement} from 'react';
import type {StaffEvent} from '../../../../core/api/events';
import {eventDateText} from '../../../../core/format';
import {useStaffAction} from '../../../api/staffQueries';
import AppText from '../../AppText';
import Button from '../../Button';
import Callout from '../../Callout';
import Card from '../../Card';
import Cluster from '../../Cluster';
import AskFirstButton from '../AskFirstButton';
import {PATIENTLY} from '../queries';
import CloseEventDialog from './CloseEventDialog';

type StatusCardProps = {event: StaffEvent};

const titles = {
  draft: 'This event is a draft',
  live: 'This event is live',
  closed: 'This event is closed',
};

const explanationOf = (event: StaffEvent): string => {
  switch (event.status) {
    case 'draft':
      return 'Participants can join now, and start tracking an hour before the start. With a route, it goes live by itself at the start.';
    case 'live':
      return `Phones can track until ${eventDateText(event, event.trackingEndsAt)}. Close it once everyone is accounted for.`;
    case 'closed':
      return event.erasedAt
        ? `Its positions and contacts were erased on ${eventDateText(event, event.erasedAt)}.`
        : 'Codes no longer work and phones have stopped. Positions and contacts are kept until an organiser erases them.';
  }
};

const StatusCard = ({event}: StatusCardProps): ReactElement => {
  const path = `/events/${event.id}`;
  const [closing, setClosing] = useState(false);
  const goingLive = useStaffAction(api => api.patch(path, {status: 'live'}));
  const erasing = useStaffAction(api =>
    api.post(`${path}/erase`, {}, PATIENTLY),
  );

  return (
    <Card title={titles[event.status]}>
      <AppText>{explanationOf(event)}</AppText>
      {event.role === 'organiser' && !event.erasedAt && (
        <Cluster>
          {event.status === 'draft' && (
            <AskFirstButton
              kind="primary"
              icon="play"
              label="Go live"
              question="Go live now?"
              consequence="Participants can start tracking from now on. A live event cannot become a draft again."
              onConfirm={goingLive.mutateAsync}>
              {event.courses.some(({route}) => !route) && (
                <Callout
                  tone="warn"
                  title="A route is missing"
                  detail="Nobody on a course without one raises an off-route alert."
                />
              )}
            </AskFirstButton>
          )}
          {event.status === 'closed' ? (
            <AskFirstButton
              destructive
              icon="trash"
              label="Erase positions and contacts"
              question="Erase them for good?"
              consequence="Every position, emergency contact, e-mail address and phone number of this event's participants is deleted, and cannot be brought back. Export any trail that you need first."
              onConfirm={erasing.mutateAsync}
            />
          ) : (
            <Button
              kind="secondary"
              icon="lock"
              label="Close event"
              onPress={() => setClosing(true)}
            />
          )}
        </Cluster>
      )}
      {closing && (
        <CloseEventDialog event={event} onClose={() => setClosing(false)} />
      )}
    </Card>
  );
};

export default StatusCard;
