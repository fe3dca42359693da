import type {ReactElement} from 'react';
import type {StaffEvent} from '../../../../core/api/events';
import type {ParticipantDetail} from '../../../../core/api/participants';
import {
  agoText,
  coordinatesText,
  formatEventTime,
} from '../../../../core/format';
import type {LatLon} from '../../../../core/geo';
import {staleAt} from '../../../../core/rules/staleness';
import {landmarkText, progressText, strayText} from '../../../live/rescueText';
import {courseText, joinFacts} from '../../../live/words';
import {tones} from '../../../theme';
import InfoRow from '../../InfoRow';

type PositionFactsProps = {
  event: StaffEvent;
  person: ParticipantDetail;
  position: LatLon;
  now: number;
};

const PositionFacts = ({
  event,
  person,
  position,
  now,
}: PositionFactsProps): ReactElement => {
  const {place, waypoint} = person;
  const fixAt = Date.parse(person.lastPointAt!);
  const isStale = now >= staleAt(fixAt);
  const offRouteText = strayText(person, event);
  const progress = progressText(person);
  const [landmark, secondLandmark] = [place, waypoint].flatMap(found =>
    found ? landmarkText(found) : [],
  );

  return (
    <>
      <InfoRow
        icon={isStale ? 'clock-o' : 'map-marker'}
        iconColor={isStale ? tones.warn.ink : undefined}
        text={coordinatesText(position)}
        detail={`Last position ${agoText(now - fixAt)}, at ${formatEventTime(event, fixAt, 'HH:mm:ss')}`}
      />
      {(progress !== '' || offRouteText) && (
        <InfoRow
          icon={offRouteText ? 'exclamation-triangle' : 'road'}
          iconColor={offRouteText ? tones.warn.ink : undefined}
          text={joinFacts(progress, offRouteText)}
          detail={joinFacts(
            courseText(event, person.courseId),
            person.progressOptionsM.length > 1 &&
              'The route passes here more than once',
          )}
        />
      )}
      {landmark && (
        <InfoRow icon="map-signs" text={landmark} detail={secondLandmark} />
      )}
    </>
  );
};

export default PositionFacts;
