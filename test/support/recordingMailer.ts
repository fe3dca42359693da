import type {Mail, Mailer} from '../../server/mail/mailer';
import {waitUntil} from './waitUntil';

export class RecordingMailer implements Mailer {
  readonly sent: Mail[] = [];
  /** Return an error to fail that mail. */
  failWith: (mail: Mail) => Error | undefined = () => undefined;
  private readonly taken = new Set<Mail>();

  async send(mail: Mail): Promise<void> {
    const failure = this.failWith(mail);
    if (failure) {
      throw failure;
    }
    this.sent.push(mail);
  }

  /** Waits for the oldest such mail that no earlier call has returned. */
  take(to: string, subject = /./): Promise<Mail> {
    return waitUntil(() => {
      const found = this.sent.find(
        mail =>
          mail.to === to && subject.test(mail.subject) && !this.taken.has(mail),
      );
      if (!found) {
        throw new Error(`No mail to ${to} matches ${subject}`);
      }
      this.taken.add(found);
      return found;
    });
  }
}
