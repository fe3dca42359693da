import type {ReactElement} from 'react';
import type {Participant} from '../../../../core/api/participants';
import {useStaffAction} from '../../../api/staffQueries';
import Button from '../../Button';
import Callout from '../../Callout';
import Cluster from '../../Cluster';
import Failure from '../../Failure';
import InfoRow from '../../InfoRow';
import AskFirstButton from '../AskFirstButton';
import {useCodeMailing} from './useCodeMailing';

type CodeAndPhoneProps = {participant: Participant};

/** What the help desk does for someone who has lost their code or changed phones. */
const CodeAndPhone = ({participant}: CodeAndPhoneProps): ReactElement => {
  const {id, eventId, name, code, email, deviceId, state} = participant;
  const mailing = useCodeMailing(eventId);
  const resetting = useStaffAction(api =>
    api.post(`/participants/${id}/reset-device`, {}),
  );
  return (
    <>
      <InfoRow
        icon="qrcode"
        text={code ?? 'No code yet'}
        detail={deviceId ? 'In use on a phone' : 'Not in use on any phone'}
      />
      <Failure error={mailing.error} />
      {mailing.isSuccess && (
        <Callout tone="good" title={`Queued for ${email}`} />
      )}
      <Cluster>
        {deviceId !== null && (
          <AskFirstButton
            destructive
            icon="refresh"
            label="Reset phone"
            question="Reset this phone?"
            consequence={`The phone that ${name} ${state === 'tracking' ? 'is tracking with right now' : 'joined with'} can then send no position and no SOS. The same code can be entered again, on any phone.`}
            onConfirm={resetting.mutateAsync}
          />
        )}
        {email !== '' && (
          <Button
            kind="secondary"
            icon="envelope"
            label="Mail the code"
            busy={mailing.isPending}
            onPress={() => mailing.mutate([id])}
          />
        )}
      </Cluster>
    </>
  );
};

export default CodeAndPhone;
