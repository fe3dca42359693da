import {useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {List} from '../../../core/api/common';
import type {StaffEvent} from '../../../core/api/events';
import type {Message} from '../../../core/api/messages';
import {space} from '../../theme';
import AppText from '../AppText';
import ChoiceChips from '../ChoiceChips';
import Failure from '../Failure';
import Loading from '../Loading';
import {courseOptions} from './courseOptions';
import MessageForm from './MessageForm';
import {usePolled} from './queries';
import SentMessage from './SentMessage';

type MessageBoardProps = {event: StaffEvent};

const MessageBoard = ({event}: MessageBoardProps): ReactElement => {
  const messages = usePolled<List<Message>>(`/events/${event.id}/messages`);
  const [courseId, setCourseId] = useState<string>();
  const course = event.courses.find(({id}) => id === courseId);

  return (
    <View style={styles.board}>
      {event.courses.length > 1 && (
        <ChoiceChips
          wrap
          label="Send to"
          options={[
            {value: undefined, label: 'Everyone'},
            ...courseOptions(event),
          ]}
          value={course?.id}
          onChange={setCourseId}
        />
      )}
      <MessageForm
        eventId={event.id}
        to={{courseId: course?.id}}
        question={
          course ? `Send to everyone on ${course.name}?` : 'Send to everyone?'
        }
      />
      <Failure error={messages.error} onRetry={messages.refetch} />
      {messages.isPending && <Loading what="messages" />}
      {messages.data?.items.length === 0 && (
        <AppText variant="empty">No message has been sent yet.</AppText>
      )}
      {messages.data?.items.map(message => (
        <SentMessage key={message.id} event={event} message={message} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({board: {gap: space.m}});

export default MessageBoard;
