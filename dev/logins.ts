/** They have no password: each sign-in mails a fresh code to the stand-in mailbox. */
export const TEST_LOGINS = {
  organiser: 'organiser@example.org',
  operator: 'operator@example.org',
} as const;

/** Owns the demo races and plays their committee. */
export const RACE_DIRECTOR = 'director@example.org';
