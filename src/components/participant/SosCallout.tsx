import type {ReactElement} from 'react';
import {agoText, coordinatesText, eventTimeText} from '../../../core/format';
import {useTrackerState} from '../../contexts/TrackerContext';
import type {Entry, Position, Session} from '../../tasks/session';
import {sosPosition} from '../../tasks/sos';
import {isTracking} from '../../tasks/trackerState';
import AppText from '../AppText';
import Callout from '../Callout';
import RaceControlButtons from './RaceControlButtons';

type SosCalloutProps = {session: Session; now: number};

const smsText = (entry: Entry, position: Position | null): string =>
  `SOS from bib ${entry.bib}, ${entry.name}. ${
    position
      ? `At ${coordinatesText(position)} (within ${position.accuracyM} m) at ${eventTimeText(entry, position.at)}.`
      : 'Position unknown.'
  }`;

/** What to do while an SOS is unresolved. Its state is beside the button, always in view. */
const SosCallout = ({session, now}: SosCalloutProps): ReactElement | null => {
  const position = sosPosition(useTrackerState());
  const {entry, sos, refusal} = session;

  if (!sos || sos.state === 'resolved') {
    return null;
  }
  if (sos.state === 'unsent') {
    return (
      <Callout
        tone="danger"
        title={
          refusal
            ? 'The app cannot send your SOS'
            : 'Your SOS has not arrived yet'
        }
        detail={`${refusal ? 'Phone for help.' : 'The app tries every 10 seconds.'} If life is at risk, call the emergency services.`}>
        <RaceControlButtons entry={entry} text={smsText(entry, position)} />
        {position && (
          <AppText variant="strong" selectable>
            {coordinatesText(position)} ({agoText(now - position.at)})
          </AppText>
        )}
      </Callout>
    );
  }
  return (
    <Callout
      tone="info"
      title={
        sos.state === 'open'
          ? 'Waiting for someone to see your SOS'
          : 'Someone is dealing with your SOS'
      }
      detail={`${
        isTracking(session)
          ? 'Stay where you are if that is safe.'
          : 'They cannot see where you are now: start tracking if you can.'
      } If life is at risk, call the emergency services too.`}>
      {entry.raceControlPhone && <RaceControlButtons entry={entry} />}
    </Callout>
  );
};

export default SosCallout;
