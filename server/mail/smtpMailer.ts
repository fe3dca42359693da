import {createTransport} from 'nodemailer';
import {SECOND_MS} from '../../core/clock';
import {MailRefused} from './mailer';
import type {Mailer} from './mailer';
import {MAIL_CONCURRENCY} from './delivery';

export type SmtpMailer = Mailer & {close(): void};

type SmtpFailure = {command?: string; response?: string; responseCode?: number};

export const createSmtpMailer = (url: string, from: string): SmtpMailer => {
  const transport = createTransport({
    url,
    pool: true,
    // Enough for both of the outbox's lanes, so that an SOS never waits for a connection.
    maxConnections: 2 * MAIL_CONCURRENCY,
    connectionTimeout: 10 * SECOND_MS,
    greetingTimeout: 10 * SECOND_MS,
    socketTimeout: 20 * SECOND_MS,
  });
  return {
    send: async mail => {
      try {
        await transport.sendMail({...mail, from});
      } catch (error) {
        const {command, response, responseCode = 0} = error as SmtpFailure;
        const aboutThisMail = command === 'RCPT TO' || command === 'DATA';
        throw aboutThisMail && responseCode >= 500
          ? new MailRefused(response)
          : error;
      }
    },
    close: () => transport.close(),
  };
};
