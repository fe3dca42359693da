import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {checkpointInput} from '../../../../core/api/checkpoints';
import type {Checkpoint} from '../../../../core/api/checkpoints';
import type {StaffEvent} from '../../../../core/api/events';
import FormField from '../../FormField';
import TextField from '../../TextField';
import CheckRow from '../CheckRow';
import FormDialog from '../FormDialog';
import OptionalTimeField from '../OptionalTimeField';
import RemoveButton from '../RemoveButton';
import {wallClock} from '../wallClock';

type CheckpointDialogProps = {
  event: StaffEvent;
  courseId: string;
  /** With none, the dialog adds one. */
  checkpoint?: Checkpoint;
  onClose(): void;
};

/** Many keypads have a decimal comma. */
const metresOf = (typedKm: string): number =>
  typedKm.trim() ? Math.round(Number(typedKm.replace(',', '.')) * 1000) : NaN;

const CheckpointDialog = ({
  event,
  courseId,
  checkpoint,
  onClose,
}: CheckpointDialogProps): ReactElement => {
  const form = useForm({
    resolver: zodResolver(checkpointInput),
    defaultValues: {
      courseId,
      name: checkpoint?.name ?? '',
      distanceM: checkpoint?.distanceM,
      staffed: checkpoint?.staffed ?? false,
      cutoffAt: checkpoint?.cutoffAt
        ? wallClock(event, checkpoint.cutoffAt)
        : null,
    },
  });
  const {control} = form;
  const distance = useController({control, name: 'distanceM'});
  const staffed = useController({control, name: 'staffed'}).field;
  const [typedKm, setTypedKm] = useState(
    checkpoint ? String(Math.round(checkpoint.distanceM / 10) / 100) : '',
  );
  const path = checkpoint
    ? `/checkpoints/${checkpoint.id}`
    : `/events/${event.id}/checkpoints`;

  const handleKm = (typed: string): void => {
    setTypedKm(typed);
    distance.field.onChange(metresOf(typed));
  };

  return (
    <FormDialog
      what="checkpoint"
      isNew={!checkpoint}
      path={path}
      form={form}
      onClose={onClose}>
      <FormField
        control={control}
        name="name"
        label="Checkpoint name"
        autoFocus={!checkpoint}
      />
      <TextField
        ref={distance.field.ref}
        label="Kilometres from the start"
        inputMode="decimal"
        value={typedKm}
        error={distance.fieldState.error?.message}
        onChangeText={handleKm}
      />
      <CheckRow
        label="Staffed"
        hint="Someone there would notice a runner in trouble, so a rest of up to 30 minutes raises no alert."
        checked={Boolean(staffed.value)}
        onChange={staffed.onChange}
      />
      <OptionalTimeField
        control={control}
        name="cutoffAt"
        event={event}
        option="Has a cut-off"
        label="Cut-off"
      />
      {checkpoint && (
        <RemoveButton
          what="checkpoint"
          path={path}
          consequence={`${checkpoint.name} goes with its record of who has passed.`}
          onRemoved={onClose}
        />
      )}
    </FormDialog>
  );
};

export default CheckpointDialog;
