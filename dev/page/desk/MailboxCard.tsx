import {useQuery} from '@tanstack/react-query';
import {format} from 'date-fns';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {SECOND_MS} from '../../../core/clock';
import {RACE_DIRECTOR} from '../../logins';
import type {ReceivedMail} from '../../mailbox';
import {readMail} from '../devData';
import DeskCard from './DeskCard';
import MailDialog from './MailDialog';
import type {MailLinks} from './MailDialog';

const MailboxCard = (links: MailLinks): ReactElement => {
  const [opened, setOpened] = useState<ReceivedMail | null>(null);
  const {data = [], error} = useQuery({
    queryKey: ['mail'],
    queryFn: readMail,
    refetchInterval: SECOND_MS,
  });
  return (
    <DeskCard title="Mailbox" hint="All that the server sends" error={error}>
      <ul className="mails">
        {data
          .filter(mail => mail.to !== RACE_DIRECTOR)
          .map(mail => (
            <li key={mail.id}>
              <button onClick={() => setOpened(mail)}>
                <strong>{mail.subject}</strong>
                <span>{mail.to}</span>
                <time>{format(mail.receivedAt, 'HH:mm')}</time>
              </button>
            </li>
          ))}
      </ul>
      {opened && (
        <MailDialog {...links} mail={opened} onClose={() => setOpened(null)} />
      )}
    </DeskCard>
  );
};

export default MailboxCard;
