import type {ReactElement} from 'react';
import {agoText, coordinatesText, routeKmText} from '../../../../core/format';
import type {Runner} from '../../../live/field';
import {joinFacts} from '../../../live/words';
import InfoRow from '../../InfoRow';
import CopyButton from './CopyButton';
import Identity from './Identity';
import ParticipantAlerts from './ParticipantAlerts';

type LastKnownPositionProps = {runner: Runner; now: number};

/** Shows the live feed's data while `GET /participants/:id` is pending or has failed. */
const LastKnownPosition = ({
  runner,
  now,
}: LastKnownPositionProps): ReactElement => {
  const {fix} = runner;
  return (
    <>
      <Identity person={runner} marker={runner.marker} />
      <ParticipantAlerts participantId={runner.id} />
      {fix && (
        <>
          <InfoRow
            icon="map-marker"
            text={coordinatesText(fix)}
            detail={joinFacts(
              `Last position ${agoText(now - fix.at)}`,
              fix.progressM !== null && `about ${routeKmText(fix.progressM)}`,
            )}
          />
          <CopyButton
            kind="secondary"
            label="Copy coordinates"
            text={coordinatesText(fix)}
          />
        </>
      )}
    </>
  );
};

export default LastKnownPosition;
