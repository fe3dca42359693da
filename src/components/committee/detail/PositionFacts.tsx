import type {ReactElement} from 'react';
import type {StaffEvent} from '../../../../core/api/events';
import type {ParticipantDetail} from '../../../../core/api/participants';
import {
  agoText,
  coordinatesText,
  eventTimeText,
  lengthText,
} from '../../../../core/format';
import type {LatLon} from '../../../../core/geo';
import {isLowBattery} from '../../../../core/rules/battery';
import {staleAt} from '../../../../core/rules/staleness';
import {landmarkText, progressText, strayText} from '../../../live/rescueText';
import {courseText, joinFacts} from '../../../live/words';
import {tones} from '../../../theme';
import Cluster from '../../Cluster';
import InfoRow from '../../InfoRow';
import StatTile from '../../StatTile';

type PositionFactsProps = {
  event: StaffEvent;
  person: ParticipantDetail;
  position: LatLon;
  now: number;
};

const UNKNOWN = 'Unknown';

const PositionFacts = ({
  event,
  person,
  position,
  now,
}: PositionFactsProps): ReactElement => {
  const {accuracyM, speedMs, lastBattery, place, waypoint} = person;
  const fixAt = Date.parse(person.lastPointAt!);
  const old = now >= staleAt(fixAt);
  const stray = strayText(person, event);
  const progress = progressText(person);
  const low = isLowBattery(lastBattery);
  const [near, alsoNear] = [place, waypoint].flatMap(found =>
    found ? landmarkText(found) : [],
  );

  return (
    <>
      <InfoRow
        icon={old ? 'clock-o' : 'map-marker'}
        iconColor={old ? tones.warn.ink : undefined}
        text={coordinatesText(position)}
        detail={`Last position ${agoText(now - fixAt)}, at ${eventTimeText(event, fixAt, 'HH:mm:ss')}`}
      />
      {(progress !== '' || stray) && (
        <InfoRow
          icon={stray ? 'exclamation-triangle' : 'road'}
          iconColor={stray ? tones.warn.ink : undefined}
          text={joinFacts(progress, stray)}
          detail={joinFacts(
            courseText(event, person.courseId),
            person.progressOptionsM.length > 1 &&
              'The route passes here more than once',
          )}
        />
      )}
      {near && <InfoRow icon="map-signs" text={near} detail={alsoNear} />}
      <Cluster>
        <StatTile
          across={3}
          icon="bullseye"
          label="Accuracy"
          value={accuracyM === null ? UNKNOWN : `±${lengthText(accuracyM)}`}
        />
        <StatTile
          across={3}
          icon="tachometer"
          label="Speed"
          value={
            speedMs === null ? UNKNOWN : `${(speedMs * 3.6).toFixed(1)} km/h`
          }
        />
        <StatTile
          across={3}
          icon={low ? 'battery-1' : 'battery-3'}
          label={low ? 'Low battery' : 'Battery'}
          value={lastBattery === null ? UNKNOWN : `${lastBattery}%`}
        />
      </Cluster>
    </>
  );
};

export default PositionFacts;
