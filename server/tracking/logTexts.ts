import type {AlertType} from '../../core/api/alerts';
import type {RaceStatus} from '../../core/api/participants';
import type {StatusCause} from '../../core/rules/effects';

const ALERT_NAMES: Record<AlertType, string> = {
  sos: 'SOS',
  off_route: 'Off-route alert',
  stale: 'Stale alert',
  not_moving: 'Not-moving alert',
};

const CAUSES: Record<StatusCause, string> = {
  tracking: 'by tracking',
  participant: 'by the participant',
  staff: 'by staff',
};

/** Such as "SOS acknowledged". */
export const alertLogText = (type: AlertType, happening: string): string =>
  `${ALERT_NAMES[type]} ${happening}`;

export const statusLogText = (
  from: RaceStatus,
  to: RaceStatus,
  cause: StatusCause,
): string =>
  `Changed from ${from} to ${to} ${CAUSES[cause]}`.replaceAll('_', ' ');
