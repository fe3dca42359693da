import {SIGN_IN_CODE_MINUTES} from '../../core/api/staff';
import {writeCodeLetter} from '../mail/codeLetter';
import type {Mail} from '../mail/mailer';

export const signInMail = (to: string, code: string): Mail => ({
  to,
  subject: `${code} is your Sweepline sign-in code`,
  ...writeCodeLetter({
    heading: 'Sign in to Sweepline',
    opening: `Enter this code within ${SIGN_IN_CODE_MINUTES} minutes. It works once.`,
    code,
    closing: 'If you did not ask for it, there is nothing to do.',
  }),
});
