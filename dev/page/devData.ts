import {createClient} from '../../src/api/client';
import type {DemoSummary} from '../demo/summary';
import type {ReceivedMail} from '../mailbox';

export const api = createClient(location.origin);

export const readMail = async (): Promise<ReceivedMail[]> =>
  (await api.get<ReceivedMail[]>('/dev/data/mail')).data;

export const readDemo = async (): Promise<DemoSummary> =>
  (await api.get<DemoSummary>('/dev/data/demo')).data;
