import {TZDate} from '@date-fns/tz';
import {format} from 'date-fns/format';
import type {Foundation} from '../context';
import {writeCodeLetter} from '../mail/codeLetter';
import {MailRefused} from '../mail/mailer';
import type {Mail} from '../mail/mailer';
import type {QueuedMail} from '../mail/delivery';
import {joinLink} from '../pages/JoinPage';

/** Written as it is sent, so that a correction made meanwhile is in it. */
export const joinCodeMail = async (
  {db, settings}: Pick<Foundation, 'db' | 'settings'>,
  {participantId}: QueuedMail,
): Promise<Mail> => {
  const {name, bib, email, code, eventName, status, startsAt, timeZone} =
    await db
      .selectFrom('participants as p')
      .innerJoin('events as e', 'e.id', 'p.eventId')
      .innerJoin('courses as c', 'c.id', 'p.courseId')
      .select(['p.name', 'p.bib', 'p.email', 'p.code'])
      .select(['e.name as eventName', 'e.status', 'e.timeZone'])
      .select(eb => eb.fn.coalesce('c.startsAt', 'e.startsAt').as('startsAt'))
      .where('p.id', '=', participantId)
      .executeTakeFirstOrThrow();
  if (!code || status === 'closed') {
    throw new MailRefused('The code no longer works.');
  }
  const start = format(
    new TZDate(startsAt, timeZone),
    "EEEE d MMMM yyyy 'at' HH:mm",
  );
  return {
    to: email,
    subject: `Your tracking code for ${eventName}`,
    ...writeCodeLetter({
      heading: eventName,
      opening: `Hello ${name}. You start on ${start}, with bib ${bib}. This code lets the race committee follow your phone, and find you if you need help.`,
      code,
      link: {
        label: 'Join on this phone',
        url: joinLink(settings.publicUrl, code),
      },
      steps: [
        'Install Sweepline on the phone that you will carry.',
        'Before race day, join with the code and allow location all the time.',
        'Press START TRACKING just before the race begins.',
      ],
      closing:
        'The code works on one phone, so keep it to yourself. Only the race committee sees your position.',
    }),
  };
};
