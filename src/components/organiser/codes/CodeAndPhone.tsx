import type {ReactElement} from 'react';
import type {Participant} from '../../../../core/api/participants';
import {useStaffAction} from '../../../api/staffQueries';
import Button from '../../Button';
import Callout from '../../Callout';
import Cluster from '../../Cluster';
import Failure from '../../Failure';
import InfoRow from '../../InfoRow';
import ConfirmButton from '../ConfirmButton';
import {useCodeMailing} from './useCodeMailing';

type CodeAndPhoneProps = {participant: Participant};

/** A participant's code, with the actions to resend it and to reset its device binding. */
const CodeAndPhone = ({participant}: CodeAndPhoneProps): ReactElement => {
  const {id, eventId, name, code, email, deviceId, state} = participant;
  const mailMutation = useCodeMailing(eventId);
  const resetMutation = useStaffAction(api =>
    api.post(`/participants/${id}/reset-device`, {}),
  );
  return (
    <>
      <InfoRow
        icon="qrcode"
        text={code ?? 'No code yet'}
        detail={deviceId ? 'In use on a phone' : 'Not in use on any phone'}
      />
      <Failure error={mailMutation.error} />
      {mailMutation.isSuccess && (
        <Callout tone="good" title={`Queued for ${email}`} />
      )}
      {(deviceId !== null || email !== '') && (
        <Cluster>
          {deviceId !== null && (
            <ConfirmButton
              destructive
              icon="refresh"
              label="Reset phone"
              question="Reset this phone?"
              consequence={`The phone that ${name} ${state === 'tracking' ? 'is tracking with right now' : 'joined with'} can then send no position and no SOS. The same code can be entered again, on any phone.`}
              onConfirm={resetMutation.mutateAsync}
            />
          )}
          {email !== '' && (
            <Button
              kind="secondary"
              icon="envelope"
              label="Mail the code"
              busy={mailMutation.isPending}
              onPress={() => mailMutation.mutate([id])}
            />
          )}
        </Cluster>
      )}
    </>
  );
};

export default CodeAndPhone;
