import type {ReactElement} from 'react';
import {agoText, coordinatesText, formatEventTime} from '../../../core/format';
import {useTracker, useTrackerState} from '../../contexts/TrackerContext';
import type {Entry, Position, Session} from '../../tasks/session';
import {sosPosition} from '../../tasks/sos';
import {hasFixSinceSos} from '../../tasks/sosPositionUpdate';
import {isTracking} from '../../tasks/trackerState';
import AppText from '../AppText';
import Button from '../Button';
import Callout from '../Callout';
import RaceControlButtons from './RaceControlButtons';

type SosCalloutProps = {session: Session; now: number};

const smsText = (entry: Entry, position: Position | null): string =>
  `SOS from bib ${entry.bib}, ${entry.name}. ${
    position
      ? `At ${coordinatesText(position)} (within ${position.accuracyM} m) at ${formatEventTime(entry, position.at)}.`
      : 'Position unknown.'
  }`;

const EMERGENCY_ADVICE = 'If life is at risk, call the emergency services.';

/** Instructions for the current SOS. RaceControls shows its state beside the SOS button. */
const SosCallout = ({session, now}: SosCalloutProps): ReactElement | null => {
  const tracker = useTracker();
  const state = useTrackerState();
  const position = sosPosition(state);
  const {entry, sos, refusal} = session;

  if (!sos) {
    return null;
  }
  if (sos.state === 'resolved') {
    return (
      <Callout
        tone="info"
        title="Your SOS is closed"
        detail="If you still need help, hold SOS again.">
        <Button
          kind="secondary"
          label="Dismiss"
          onPress={tracker.dismissResolvedSos}
        />
      </Callout>
    );
  }

  const fallbackContacts = (
    <>
      <RaceControlButtons entry={entry} text={smsText(entry, position)} />
      {position && (
        <AppText variant="strong" selectable>
          {coordinatesText(position)} ({agoText(now - position.at)})
        </AppText>
      )}
    </>
  );
  if (refusal) {
    return (
      <Callout
        tone="danger"
        title={
          sos.state === 'unsent'
            ? 'The app cannot send your SOS'
            : 'The app has lost touch with the committee'
        }
        detail={`Phone for help. ${EMERGENCY_ADVICE}`}>
        {fallbackContacts}
      </Callout>
    );
  }
  if (sos.state === 'unsent') {
    const retryAdvice = state.serviceRefused
      ? 'Keep this screen open: it tries every 10 seconds.'
      : 'The app tries every 10 seconds.';
    return (
      <Callout
        tone="danger"
        title="Your SOS has not arrived yet"
        detail={`${retryAdvice} ${EMERGENCY_ADVICE}`}>
        {fallbackContacts}
      </Callout>
    );
  }

  const waitingAdvice =
    isTracking(session) || hasFixSinceSos(sos)
      ? 'Stay where you are if that is safe.'
      : 'They cannot see where you are now: start tracking if you can.';
  return (
    <Callout
      tone="info"
      title={
        sos.state === 'open'
          ? 'Waiting for someone to see your SOS'
          : 'Someone is dealing with your SOS'
      }
      detail={`${waitingAdvice} ${EMERGENCY_ADVICE}`}>
      {entry.raceControlPhone && <RaceControlButtons entry={entry} />}
    </Callout>
  );
};

export default SosCallout;
