import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import Icon from '../../../src/components/Icon';
import {TEST_LOGINS} from '../../logins';
import {signConsoleIn} from '../visit';
import {loadConsole, mapPath} from './consoleFrame';
import DeskCard from './DeskCard';

type LoginsCardProps = {eventId: string; onSignedIn(): void};

const LoginsCard = ({eventId, onSignedIn}: LoginsCardProps): ReactElement => {
  const signIn = useMutation({
    mutationFn: signConsoleIn,
    onSuccess: () => {
      loadConsole(mapPath(eventId));
      onSignedIn();
    },
  });
  return (
    <DeskCard title="Test logins" hint="Press to sign in" error={signIn.error}>
      <ul>
        {Object.values(TEST_LOGINS).map(email => (
          <li key={email}>
            <button
              disabled={signIn.isPending}
              onClick={() => signIn.mutate(email)}>
              <Icon name="sign-in" size={15} />
              <strong>{email}</strong>
            </button>
          </li>
        ))}
      </ul>
    </DeskCard>
  );
};

export default LoginsCard;
