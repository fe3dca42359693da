import type {ReactElement} from 'react';
import {useTrackerState} from '../../contexts/TrackerContext';
import {numberToDial} from '../../live/phoneNumbers';
import type {Entry} from '../../tasks/session';
import OutsideLink from './OutsideLink';

type RaceControlButtonsProps = {
  entry: Entry;
  /** Adds a button that drafts this as a text message. */
  text?: string;
};

/** A call or a text can get through where data cannot. Draws nothing if the event has no number. */
const RaceControlButtons = ({
  entry,
  text,
}: RaceControlButtonsProps): ReactElement | null => {
  const {readiness} = useTrackerState();
  const number = numberToDial(entry.raceControlPhone);
  if (!number) {
    return null;
  }
  const otherwise = `Race control is on ${entry.raceControlPhone}.`;
  const beforeBody = readiness?.os === 'ios' ? '&' : '?';

  return (
    <>
      <OutsideLink
        icon="phone"
        label="Call race control"
        url={`tel:${number}`}
        otherwise={otherwise}
      />
      {text !== undefined && (
        <OutsideLink
          kind="secondary"
          icon="comment"
          label="Text race control"
          url={`sms:${number}${beforeBody}body=${encodeURIComponent(text)}`}
          otherwise={otherwise}
        />
      )}
    </>
  );
};

export default RaceControlButtons;
