import type {PushPayload} from '../../core/pushChannel';
import type {Mail} from '../mail/mailer';

// Mail and push pass through other people's servers, so neither holds a position.

export type SosCaller = {
  eventId: number;
  eventName: string;
  bib: string;
  name: string;
};

const headline = ({bib, name}: SosCaller): string =>
  `SOS from bib ${bib}, ${name}`.replace(/\s+/g, ' ');

export const sosMail = (
  caller: SosCaller,
  publicUrl: string,
  to: string,
): Mail => ({
  to,
  subject: headline(caller),
  text: [
    `${caller.name} (bib ${caller.bib}) has called for help in ${caller.eventName}.`,
    '',
    'See where they are, and acknowledge it:',
    `${publicUrl}/console/alerts?eventId=${caller.eventId}`,
    '',
  ].join('\n'),
});

export const sosPush = (caller: SosCaller, alertId: number): PushPayload => ({
  eventId: String(caller.eventId),
  alertId: String(alertId),
  title: headline(caller),
  body: `${caller.eventName}. Open Alerts to see where they are.`,
});
