export type Mail = {to: string; subject: string; text: string; html?: string};

/** The mail server will never take this mail, so trying again is of no use. */
export class MailRefused extends Error {}

export interface Mailer {
  /** Resolves once the mail server has the mail. */
  send(mail: Mail): Promise<void>;
}
