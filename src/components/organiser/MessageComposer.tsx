import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {List} from '../../../core/api/common';
import type {StaffEvent} from '../../../core/api/events';
import type {Message} from '../../../core/api/messages';
import {formatEventTime} from '../../../core/format';
import {space, tones} from '../../theme';
import Failure from '../Failure';
import InfoRow from '../InfoRow';
import MessageForm from './MessageForm';
import {usePolled} from './queries';

type MessageComposerProps = {event: StaffEvent; participantId: string};

/** Writes to one participant, and shows whether their phone has each such message. */
const MessageComposer = ({
  event,
  participantId,
}: MessageComposerProps): ReactElement => {
  const messages = usePolled<List<Message>>(`/events/${event.id}/messages`);
  const personal = messages.data?.items.filter(
    ({participantIds}) =>
      participantIds?.length === 1 && participantIds[0] === participantId,
  );

  const renderMessage = ({
    id,
    text,
    sentAt,
    received,
  }: Message): ReactElement => (
    <InfoRow
      key={id}
      icon={received ? 'check-circle' : 'clock-o'}
      iconColor={received ? tones.good.ink : tones.warn.ink}
      text={text}
      detail={`Sent ${formatEventTime(event, sentAt, 'd MMM, HH:mm')} · ${received ? 'Received' : 'Not yet received'}`}
    />
  );

  return (
    <View style={styles.composer}>
      <MessageForm
        key={participantId}
        eventId={event.id}
        to={{participantIds: [participantId]}}
      />
      <Failure error={messages.error} onRetry={messages.refetch} />
      {personal?.map(renderMessage)}
    </View>
  );
};

const styles = StyleSheet.create({composer: {gap: space.m}});

export default MessageComposer;
