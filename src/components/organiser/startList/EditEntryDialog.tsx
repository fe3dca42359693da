import type {ReactElement} from 'react';
import type {StaffEvent} from '../../../../core/api/events';
import {isStillOut} from '../../../../core/rules/raceStatus';
import CodeAndPhone from '../codes/CodeAndPhone';
import ParticipantGate from '../ParticipantGate';
import RemoveButton from '../RemoveButton';
import EntryDialog from './EntryDialog';

type EditEntryDialogProps = {
  event: StaffEvent;
  participantId: string;
  onClose(): void;
};

const EditEntryDialog = ({
  event,
  participantId,
  onClose,
}: EditEntryDialogProps): ReactElement => (
  <ParticipantGate participantId={participantId} onClose={onClose}>
    {participant => (
      <EntryDialog
        event={event}
        participant={participant}
        onClose={onClose}
        header={
          event.status !== 'closed' && (
            <CodeAndPhone participant={participant} />
          )
        }>
        <RemoveButton
          what="participant"
          path={`/participants/${participantId}`}
          consequence={`${participant.name}${isStillOut(participant.raceStatus) ? ', who is still out on the course,' : ''} leaves the map and the roll call. Their code stops working and their trail is deleted.`}
          onRemoved={onClose}
        />
      </EntryDialog>
    )}
  </ParticipantGate>
);

export default EditEntryDialog;
