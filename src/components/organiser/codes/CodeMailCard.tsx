import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {CodeMailProgress} from '../../../../core/api/participants';
import {SECOND_MS} from '../../../../core/clock';
import {countText, numberText} from '../../../../core/format';
import {useStaffQuery} from '../../../api/staffQueries';
import {joinFacts} from '../../../live/words';
import AppText from '../../AppText';
import BibRow from '../../BibRow';
import Button from '../../Button';
import Callout from '../../Callout';
import Card from '../../Card';
import Failure from '../../Failure';
import Icon from '../../Icon';
import Loading from '../../Loading';
import Meter from '../../Meter';
import ConfirmButton from '../ConfirmButton';
import FirstFew from '../FirstFew';
import {useCodeMailing} from './useCodeMailing';

type CodeMailCardProps = {eventId: string; onOpen(participantId: string): void};

const CodeMailCard = ({eventId, onOpen}: CodeMailCardProps): ReactElement => {
  const progress = useStaffQuery<CodeMailProgress>(
    `/events/${eventId}/codes/send`,
    {
      refetchInterval: ({state}) => Boolean(state.data?.queued) && SECOND_MS,
    },
  );
  const mailing = useCodeMailing(eventId);
  const retrying = useCodeMailing(eventId);

  if (!progress.data) {
    return <Loading what="the mailing" query={progress} />;
  }
  const {unsent, queued, sent, noAddress, delay, failures} = progress.data;
  const addressed = unsent + queued + sent + failures.length;
  const due = countText(unsent + failures.length, 'code');

  const renderFailure = (failure: (typeof failures)[number]): ReactElement => (
    <BibRow
      key={failure.participantId}
      bib={failure.bib}
      name={failure.name}
      detail={joinFacts(failure.email, failure.reason)}
      onPress={() => onOpen(failure.participantId)}>
      <Icon name="pencil" />
    </BibRow>
  );

  return (
    <Card title="Send by e-mail">
      {addressed > 0 && (
        <Meter
          label={`${numberText(sent)} of ${numberText(addressed)} sent`}
          value={sent}
          total={addressed}
        />
      )}
      {queued > 0 && (
        <AppText>Sending carries on if you leave this page.</AppText>
      )}
      {noAddress > 0 && (
        <AppText>
          No address for {countText(noAddress, 'participant')}. Give them a
          printed card.
        </AppText>
      )}
      {delay !== null && <Callout tone="warn" title={delay} />}
      <Failure error={progress.error ?? retrying.error} />
      {unsent > 0 && (
        <ConfirmButton
          kind="primary"
          icon="envelope"
          label={`Mail ${due}`}
          question={`Mail ${due}?`}
          consequence="Each person gets their own code, and a link that opens the app with it filled in. Nobody gets it twice."
          onConfirm={mailing.mutateAsync}
        />
      )}
      {failures.length > 0 && (
        <>
          <Callout
            tone="warn"
            title={`${countText(failures.length, 'mail')} failed`}
            detail="Open a row to correct the address.">
            {unsent === 0 && (
              <Button
                kind="secondary"
                icon="refresh"
                label="Send again"
                busy={retrying.isPending}
                onPress={retrying.mutate}
              />
            )}
          </Callout>
          <View>
            <FirstFew items={failures} renderItem={renderFailure} />
          </View>
        </>
      )}
    </Card>
  );
};

export default CodeMailCard;
