import type {AxiosInstance} from 'axios';
import type {StaffSession} from '../core/api/staff';
import {signInCodeIn} from './mailbox';
import type {ReceivedMail} from './mailbox';

const LOOK_EVERY_MS = 50;
const MOST_LOOKS = 200;

/** Does what a person does: asks for a code, reads it in the mailbox and sends it back. */
export const signInByMail = async (
  api: AxiosInstance,
  email: string,
  readMail: () => ReceivedMail[] | Promise<ReceivedMail[]>,
): Promise<string> => {
  const lastSeenId = (await readMail())[0]?.id ?? 0;
  await api.post('/auth/code', {email});

  for (let look = 0; look < MOST_LOOKS; look++) {
    const code = (await readMail())
      .filter(mail => mail.id > lastSeenId && mail.to === email)
      .map(signInCodeIn)
      .find(Boolean);
    if (code) {
      const body = {email, code};
      return (await api.post<StaffSession>('/auth/session', body)).data.token;
    }
    await new Promise<void>(resolve => setTimeout(resolve, LOOK_EVERY_MS));
  }
  throw new Error(`No sign-in code reached ${email}. Try again in a minute.`);
};
