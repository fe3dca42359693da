import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import type {StaffEvent} from '../../../../core/api/events';
import type {Readiness} from '../../../../core/api/readiness';
import {eventDateText} from '../../../../core/format';
import {readinessProblems} from '../../../../core/readinessProblems';
import {usePorts} from '../../../contexts/PortsContext';
import {numberToDial} from '../../../live/phoneNumbers';
import {joinFacts} from '../../../live/words';
import AppText from '../../AppText';
import Button from '../../Button';
import Callout from '../../Callout';
import Dialog from '../../Dialog';
import Failure from '../../Failure';
import ParticipantGate from '../ParticipantGate';

type PhoneReportDialogProps = {
  event: StaffEvent;
  participantId: string;
  onClose(): void;
};

const PhoneReportDialog = ({
  event,
  participantId,
  onClose,
}: PhoneReportDialogProps): ReactElement => {
  const {openLink} = usePorts();
  const calling = useMutation({
    mutationFn: (phone: string) => openLink(`tel:${numberToDial(phone)}`),
  });

  const renderReport = (report: Readiness): ReactElement => {
    const problems = readinessProblems(report);
    return (
      <>
        {problems.length === 0 && (
          <Callout tone="good" title="This phone is ready" />
        )}
        {problems.map(({label, blocksStart}) => (
          <Callout
            key={label}
            tone={blocksStart ? 'danger' : 'warn'}
            title={label}
            detail={
              blocksStart ? 'It cannot track until this is fixed.' : undefined
            }
          />
        ))}
        {problems.length > 0 && (
          <AppText>Ask them to open Sweepline, which shows each fix.</AppText>
        )}
        <AppText variant="caption">
          {joinFacts(
            report.os === 'ios' ? 'iPhone' : 'Android',
            report.battery !== null && `battery ${report.battery}%`,
            `reported ${eventDateText(event, report.reportedAt)}`,
          )}
        </AppText>
      </>
    );
  };

  return (
    <ParticipantGate participantId={participantId} onClose={onClose}>
      {({bib, name, phone, state, readiness}) => (
        <Dialog
          title={joinFacts(bib, name)}
          onClose={onClose}
          buttons={
            <>
              <Button kind="secondary" label="Close" onPress={onClose} />
              {numberToDial(phone) !== undefined && (
                <Button
                  icon="phone"
                  label={`Call ${phone}`}
                  onPress={() => calling.mutate(phone)}
                />
              )}
            </>
          }>
          {state === 'registered' ? (
            <AppText>No phone has joined with their code.</AppText>
          ) : readiness ? (
            renderReport(readiness)
          ) : (
            <AppText>Their phone has not reported its settings.</AppText>
          )}
          <Failure error={calling.error} />
        </Dialog>
      )}
    </ParticipantGate>
  );
};

export default PhoneReportDialog;
