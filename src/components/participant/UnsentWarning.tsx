import type {ReactElement} from 'react';
import {countText} from '../../../core/format';
import {useTrackerState} from '../../contexts/TrackerContext';
import {hasUnsentSos} from '../../tasks/trackerState';
import Callout from '../Callout';

type UnsentWarningProps = {detail: string};

/** Names whatever would be lost with the session. Draws nothing when all has been sent. */
const UnsentWarning = ({detail}: UnsentWarningProps): ReactElement | null => {
  const {session, queued} = useTrackerState();
  const stint = session?.stint;
  const unsent = [
    hasUnsentSos(session) && 'your SOS',
    stint?.withdrawing && !stint.stopSent && 'your withdrawal',
    queued > 0 && countText(queued, 'point'),
  ].filter(Boolean);

  return unsent.length === 0 ? null : (
    <Callout
      tone={hasUnsentSos(session) ? 'danger' : 'warn'}
      title={`Not sent yet: ${unsent.join(' and ')}`}
      detail={detail}
    />
  );
};

export default UnsentWarning;
