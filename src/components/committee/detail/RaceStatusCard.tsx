import {useState} from 'react';
import type {ReactElement} from 'react';
import {isStillOut} from '../../../../core/rules/raceStatus';
import {raceStatus} from '../../../../core/api/participants';
import type {
  ParticipantDetail,
  RaceStatus,
} from '../../../../core/api/participants';
import {useParticipantChange} from '../../../live/participantQueries';
import {raceStatusWords} from '../../../live/words';
import AppText from '../../AppText';
import Button from '../../Button';
import Card from '../../Card';
import ChoiceChips from '../../ChoiceChips';
import ConfirmDialog from '../../ConfirmDialog';
import Failure from '../../Failure';

const OPTIONS = raceStatus.options.map(value => ({
  value,
  label: raceStatusWords[value],
}));

type RaceStatusCardProps = {person: ParticipantDetail};

const RaceStatusCard = ({person}: RaceStatusCardProps): ReactElement => {
  const change = useParticipantChange(person.id);
  const [toConfirm, setToConfirm] = useState<RaceStatus>();

  // A slip of the thumb must not count someone home.
  const handleChoose = (status: RaceStatus): void => {
    if (isStillOut(person.raceStatus) && !isStillOut(status)) {
      setToConfirm(status);
    } else if (status !== person.raceStatus) {
      change.mutate({raceStatus: status});
    }
  };

  return (
    <Card title="Race status">
      <ChoiceChips
        wrap
        label="Race status"
        options={OPTIONS}
        value={person.raceStatus}
        onChange={handleChoose}
      />
      <AppText variant="caption">
        {change.isPending
          ? 'Saving…'
          : 'Withdrawing is still out. Withdrawn is confirmed safe.'}
      </AppText>
      {person.raceStatusByStaff && (
        <Button
          kind="secondary"
          icon="undo"
          label="Undo: let tracking decide"
          onPress={() => change.mutate({raceStatus: null})}
        />
      )}
      {toConfirm ? (
        <ConfirmDialog
          title={`Mark as “${raceStatusWords[toConfirm]}”?`}
          text={`${person.name} will no longer count as out on the course, and only their SOS will sound. Be sure that they are safe.`}
          confirmLabel="They are safe"
          onConfirm={() => change.mutateAsync({raceStatus: toConfirm})}
          onClose={() => setToConfirm(undefined)}
        />
      ) : (
        <Failure error={change.error} />
      )}
    </Card>
  );
};

export default RaceStatusCard;
