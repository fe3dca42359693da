import type {ReactElement} from 'react';
import {useEvents} from '../../../api/eventQueries';
import {usePorts} from '../../../contexts/PortsContext';
import {alertPlaceLines} from '../../../live/alertWords';
import {useFieldStore} from '../../../live/fieldStore';
import {useNoticeStore} from '../../../live/noticeStore';
import Callout from '../../Callout';

type UnwatchedSosPositionProps = {participantId: string};

/** Shows the polled SOS of another event while `GET /participants/:id` is pending or has failed. */
const UnwatchedSosPosition = ({
  participantId,
}: UnwatchedSosPositionProps): ReactElement | null => {
  const {clock} = usePorts();
  const serverNow = useFieldStore(state => state.now);
  const sos = useNoticeStore(({unwatchedSos}) =>
    unwatchedSos.find(alert => alert.participantId === participantId),
  );
  const event = useEvents().data?.items.find(({id}) => id === sos?.eventId);
  if (!sos || !event) {
    return null;
  }
  return (
    <Callout
      tone="danger"
      title={`${sos.bib} ${sos.name}`}
      detail={alertPlaceLines(sos, event, serverNow || clock.now()).join('\n')}
    />
  );
};

export default UnwatchedSosPosition;
