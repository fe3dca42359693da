import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {SECOND_MS} from '../../../core/clock';
import {readDemo} from '../devData';
import DeskCard from './DeskCard';

type JoinCodesCardProps = {onJoinCode(code: string): void};

const JoinCodesCard = ({onJoinCode}: JoinCodesCardProps): ReactElement => {
  const {data, error} = useQuery({
    queryKey: ['demo'],
    queryFn: readDemo,
    refetchInterval: 2 * SECOND_MS,
  });
  return (
    <DeskCard
      title="Unused join codes"
      hint="Press for a fresh phone"
      error={error}>
      {data?.unusedCodes.length === 0 && (
        <p>
          All are in use. Add a participant under Events, and generate a code.
        </p>
      )}
      <ul className="join-codes">
        {data?.unusedCodes.map(({bib, name, code}) => (
          <li key={code}>
            <button
              title={`Bib ${bib}, ${name}`}
              onClick={() => onJoinCode(code)}>
              <strong>{code}</strong>
            </button>
          </li>
        ))}
      </ul>
    </DeskCard>
  );
};

export default JoinCodesCard;
