import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import type {List} from '../../../../core/api/common';
import type {StaffEvent} from '../../../../core/api/events';
import {staffAssignment} from '../../../../core/api/staff';
import type {StaffAssignment, StaffMember} from '../../../../core/api/staff';
import {useStaffAction, useStaffQuery} from '../../../api/staffQueries';
import {usePorts} from '../../../contexts/PortsContext';
import AppText from '../../AppText';
import Button from '../../Button';
import Callout from '../../Callout';
import Card from '../../Card';
import ChoiceChips from '../../ChoiceChips';
import Cluster from '../../Cluster';
import Failure from '../../Failure';
import FormField from '../../FormField';
import InfoRow from '../../InfoRow';
import Loading from '../../Loading';
import ConfirmButton from '../ConfirmButton';
import Columns from '../Columns';
import {useAccount} from '../queries';

type StaffEditorProps = {event: StaffEvent};

const ROLE_OPTIONS = {
  operator: {
    value: 'operator',
    label: 'Operator',
    description:
      'An operator watches the race, answers alerts and is mailed each SOS. They see no codes.',
  },
  organiser: {
    value: 'organiser',
    label: 'Organiser',
    description:
      'An organiser can also change the event, see its codes, assign staff and close it.',
  },
} as const;

const StaffEditor = ({event}: StaffEditorProps): ReactElement => {
  const {serverUrl} = usePorts();
  const path = `/events/${event.id}/staff`;
  const staff = useStaffQuery<List<StaffMember>>(path);
  const ownId = useAccount().data?.userId;
  const form = useForm<StaffAssignment>({
    resolver: zodResolver(staffAssignment),
    defaultValues: {email: '', role: 'operator'},
  });
  const role = useController({control: form.control, name: 'role'}).field;
  const addMutation = useStaffAction((api, input: StaffAssignment) =>
    api.post(path, input),
  );
  const removeMutation = useStaffAction((api, userId: string) =>
    api.delete(`${path}/${userId}`),
  );
  const organisers = staff.data?.items.filter(
    member => member.role === 'organiser',
  );

  const handleAdd = form.handleSubmit(input =>
    addMutation.mutate(input, {onSuccess: () => form.reset()}),
  );

  const renderMember = (member: StaffMember): ReactElement => (
    <InfoRow
      key={member.userId}
      icon="user"
      text={member.email}
      detail={
        ROLE_OPTIONS[member.role].label +
        (member.userId === ownId ? ' · you' : '')
      }>
      {organisers?.some(other => other !== member) && (
        <ConfirmButton
          destructive
          kind="link"
          label="Remove"
          spokenLabel={`Remove ${member.email}`}
          question="Remove from the staff?"
          consequence={`${member.email} loses this event at once, on screens that are open too.`}
          onConfirm={() => removeMutation.mutateAsync(member.userId)}
        />
      )}
    </InfoRow>
  );

  return (
    <Columns
      first={
        <Card title="Add someone">
          <ChoiceChips
            wrap
            label="Role"
            options={Object.values(ROLE_OPTIONS)}
            value={role.value}
            onChange={role.onChange}
          />
          <AppText variant="caption">
            {ROLE_OPTIONS[role.value].description}
          </AppText>
          <FormField
            control={form.control}
            name="email"
            label="E-mail address"
            inputMode="email"
            autoComplete="off"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="done"
            onSubmitEditing={() => handleAdd()}
          />
          <Failure error={addMutation.error} />
          {addMutation.isSuccess && (
            <Callout
              tone="good"
              title={`${addMutation.variables.email} can sign in now`}
              detail={`Tell them to open ${serverUrl}, or the Sweepline app.`}
            />
          )}
          <Cluster>
            <Button
              icon="plus"
              label="Add to staff"
              busy={addMutation.isPending}
              onPress={handleAdd}
            />
          </Cluster>
        </Card>
      }
      second={
        staff.data?.items.map(renderMember) ?? (
          <Loading what="the staff" query={staff} />
        )
      }
    />
  );
};

export default StaffEditor;
