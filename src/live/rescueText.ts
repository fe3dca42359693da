import type {RaceEvent} from '../../core/api/events';
import type {Landmark, ParticipantDetail} from '../../core/api/participants';
import {
  agoText,
  coordinatesText,
  formatEventTime,
  lengthText,
  routeKmText,
} from '../../core/format';
import type {LatLon} from '../../core/geo';
import {courseText, markerWords} from './words';

export const lastPlaceOf = ({
  lastLat,
  lastLon,
}: ParticipantDetail): LatLon | null =>
  lastLat === null || lastLon === null ? null : {lat: lastLat, lon: lastLon};

export const landmarkText = ({name, distanceM, direction}: Landmark): string =>
  `${lengthText(distanceM)} ${direction} of ${name}`;

/** Every kilometre that fits, where tracking cannot tell one lap from another. */
export const progressText = ({progressOptionsM}: ParticipantDetail): string =>
  progressOptionsM.map(routeKmText).join(' or ');

/** Says so from the first fix beyond the threshold, before any alert does. */
export const strayText = (
  {routeDistanceM}: ParticipantDetail,
  event: RaceEvent,
): string | null =>
  routeDistanceM !== null && routeDistanceM > event.offRouteThresholdM
    ? `${lengthText(routeDistanceM)} off the route`
    : null;

/** To paste into a message or read over a radio. */
export const rescueText = (
  person: ParticipantDetail,
  event: RaceEvent,
  now: number,
): string => {
  const {accuracyM, lastPointAt, lastBattery, place, waypoint} = person;
  const position = lastPlaceOf(person);
  const facts: Record<string, (string | null | undefined | false)[]> = {
    Alert: person.alerts
      .filter(alert => alert.state !== 'resolved')
      .map(alert => markerWords[alert.type]),
    Position: [
      position ? coordinatesText(position) : 'unknown',
      accuracyM !== null && `accurate to ${lengthText(accuracyM)}`,
    ],
    'Last fix': [
      lastPointAt && formatEventTime(event, lastPointAt, 'EEE HH:mm:ss'),
      lastPointAt && agoText(now - Date.parse(lastPointAt)),
    ],
    Route: [
      courseText(event, person.courseId),
      progressText(person),
      strayText(person, event),
    ],
    'Nearest place': [place && landmarkText(place)],
    'Nearest waypoint': [waypoint && landmarkText(waypoint)],
    Phone: [person.phone, lastBattery !== null && `battery ${lastBattery}%`],
  };
  return [
    `${person.name}, bib ${person.bib}, ${event.name}`,
    ...Object.entries(facts).flatMap(([heading, parts]) => {
      const known = parts.filter(Boolean);
      return known.length > 0 ? `${heading}: ${known.join(', ')}` : [];
    }),
  ].join('\n');
};
