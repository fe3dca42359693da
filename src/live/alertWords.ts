import type {Alert} from '../../core/api/alerts';
import type {RaceEvent} from '../../core/api/events';
import {
  agoText,
  coordinatesText,
  countText,
  formatEventTime,
  lengthText,
  numberText,
  routeKmText,
} from '../../core/format';
import {metresBetween} from '../../core/geo';
import {unansweredSilences} from './alertBoard';
import type {AlertBoard} from './alertBoard';
import type {Runner} from './field';
import {courseText, joinFacts} from './words';

/** Where the runner was when the alert was raised, and how old that fix is now. */
export const alertPlaceLines = (
  alert: Alert,
  event: RaceEvent,
  now: number,
): string[] => {
  const {lat, lon, accuracyM, progressM, positionAt} = alert;
  if (lat === null || lon === null) {
    return [event.erasedAt ? 'Position erased' : 'Position unknown'];
  }
  return [
    joinFacts(
      courseText(event, alert.courseId),
      progressM !== null && routeKmText(progressM),
      positionAt && `fix ${agoText(now - Date.parse(positionAt))}`,
    ),
    joinFacts(
      coordinatesText({lat, lon}),
      accuracyM !== null && `±${lengthText(accuracyM)}`,
    ),
  ].filter(Boolean);
};

/** Shorter distances may be GPS noise. */
const MIN_MOVEMENT_M = 50;

/** Returns null unless `fix` is newer than the alert's position and well away from it. */
export const describeMovement = (
  {lat, lon, positionAt}: Alert,
  fix: Runner['fix'],
): string | null => {
  if (!fix || lat === null || lon === null) {
    return null;
  }
  const distanceM = metresBetween({lat, lon}, fix);
  const isNewer = positionAt === null || fix.at > Date.parse(positionAt);
  return isNewer && distanceM >= MIN_MOVEMENT_M
    ? `Has since moved ${lengthText(distanceM)}`
    : null;
};

/** Shown on the Urgent tab, so that it cannot read as all clear during a network outage. */
export const summariseStaleAlerts = (board: AlertBoard): string | null => {
  const openCount = unansweredSilences(board).length;
  if (openCount > 0) {
    return `${countText(openCount, 'silent runner')} to check`;
  }
  const {staleGroups} = board;
  const groupedCount = staleGroups.reduce(
    (sum, {runners}) => sum + runners.length,
    0,
  );
  return groupedCount > 0
    ? `${numberText(groupedCount)} silent in ${countText(staleGroups.length, 'stretch', 'stretches')}`
    : null;
};

export const resolutionLines = (alert: Alert, event: RaceEvent): string[] => {
  const {acknowledgedAt, resolvedAt, resolvedByEmail} = alert;
  return [
    acknowledgedAt &&
      `Acknowledged by ${alert.acknowledgedByEmail} at ${formatEventTime(event, acknowledgedAt)}`,
    resolvedAt &&
      `${resolvedByEmail ? `Resolved by ${resolvedByEmail}` : 'Cleared by itself'} at ${formatEventTime(event, resolvedAt)}`,
  ].filter(line => line !== null);
};
