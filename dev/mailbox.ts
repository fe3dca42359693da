import type {Clock} from '../core/clock';
import type {Mail, Mailer} from '../server/mail/mailer';

export type ReceivedMail = Mail & {id: number; receivedAt: number};

export type Mailbox = Mailer & {
  /** Newest first. */
  read(): ReceivedMail[];
};

const KEPT_MAILS = 300;

/** Stands in for the mail server. Nothing leaves the process. */
export const createMailbox = (clock: Clock): Mailbox => {
  let mails: ReceivedMail[] = [];
  return {
    send: async mail => {
      const id = (mails[0]?.id ?? 0) + 1;
      const received = {...mail, id, receivedAt: clock.now()};
      mails = [received, ...mails].slice(0, KEPT_MAILS);
    },
    read: () => mails,
  };
};

export const signInCodeIn = ({subject}: Mail): string | undefined =>
  subject.match(/^(\d+) .*sign-in code/)?.[1];

export const joinCodeIn = ({text}: Mail): string | undefined =>
  text.match(/\/join#(\w+)/)?.[1];

export const consolePathIn = ({text}: Mail): string | undefined =>
  text.match(/\/console\/\S+/)?.[0];
