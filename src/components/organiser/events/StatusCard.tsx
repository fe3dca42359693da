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
import ConfirmButton from '../ConfirmButton';
import {PATIENTLY} from '../queries';
import CloseEventDialog from './CloseEventDialog';

type StatusCardProps = {event: StaffEvent};

const STATUS_TITLES = {
  draft: 'This event is a draft',
  live: 'This event is live',
  closed: 'This event is closed',
};

const describeStatus = (event: StaffEvent): string => {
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
  const [isCloseDialogOpen, setIsCloseDialogOpen] = useState(false);
  const goLiveMutation = useStaffAction(api =>
    api.patch(path, {status: 'live'}),
  );
  const eraseMutation = useStaffAction(api =>
    api.post(`${path}/erase`, {}, PATIENTLY),
  );

  return (
    <Card title={STATUS_TITLES[event.status]}>
      <AppText>{describeStatus(event)}</AppText>
      {event.role === 'organiser' && !event.erasedAt && (
        <Cluster>
          {event.status === 'draft' && (
            <ConfirmButton
              kind="primary"
              icon="play"
              label="Go live"
              question="Go live now?"
              consequence="Participants can start tracking from now on. A live event cannot become a draft again."
              onConfirm={goLiveMutation.mutateAsync}>
              {event.courses.some(({route}) => !route) && (
                <Callout
                  tone="warn"
                  title="A route is missing"
                  detail="Nobody on a course without one raises an off-route alert."
                />
              )}
            </ConfirmButton>
          )}
          {event.status === 'closed' ? (
            <ConfirmButton
              destructive
              icon="trash"
              label="Erase positions and contacts"
              question="Erase them for good?"
              confirmLabel="Erase"
              consequence="Every position, emergency contact, e-mail address and phone number of this event's participants is deleted, and cannot be brought back. Export any trail that you need first."
              onConfirm={eraseMutation.mutateAsync}
            />
          ) : (
            <Button
              kind="secondary"
              icon="lock"
              label="Close event"
              onPress={() => setIsCloseDialogOpen(true)}
            />
          )}
        </Cluster>
      )}
      {isCloseDialogOpen && (
        <CloseEventDialog
          event={event}
          onClose={() => setIsCloseDialogOpen(false)}
        />
      )}
    </Card>
  );
};

export default StatusCard;
