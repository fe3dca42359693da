import {useState} from 'react';
import type {ReactElement} from 'react';
import type {ParticipantDetail} from '../../../core/api/participants';
import {useStaffQuery} from '../../api/staffQueries';
import Button from '../Button';
import Dialog from '../Dialog';
import Loading from '../Loading';

type ParticipantGateProps = {
  participantId: string;
  onClose(): void;
  children(participant: ParticipantDetail): ReactElement;
};

/** Holds a dialog back until its participant has been read afresh. */
const ParticipantGate = ({
  participantId,
  onClose,
  children,
}: ParticipantGateProps): ReactElement => {
  const participant = useStaffQuery<ParticipantDetail>(
    `/participants/${participantId}`,
  );
  const [cachedAt] = useState(participant.dataUpdatedAt);

  return participant.data && participant.dataUpdatedAt !== cachedAt ? (
    children(participant.data)
  ) : (
    <Dialog
      title="Participant"
      onClose={onClose}
      buttons={<Button kind="secondary" label="Cancel" onPress={onClose} />}>
      <Loading what="their details" query={participant} />
    </Dialog>
  );
};

export default ParticipantGate;
