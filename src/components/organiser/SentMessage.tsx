import {useState} from 'react';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {StaffEvent} from '../../../core/api/events';
import type {Message} from '../../../core/api/messages';
import {countText, formatEventTime, numberText} from '../../../core/format';
import {useRoster} from '../../live/useRoster';
import {joinFacts} from '../../live/words';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import Meter from '../Meter';
import {courseLabel} from './courseOptions';
import WaitingList from './WaitingList';

type SentMessageProps = {event: StaffEvent; message: Message};

const SentMessage = ({event, message}: SentMessageProps): ReactElement => {
  const {participantIds, recipients, received} = message;
  const roster = useRoster(event.id).data;
  const [listing, setListing] = useState(false);
  const person =
    participantIds?.length === 1 &&
    roster?.find(({id}) => id === participantIds[0]);
  const crowd = participantIds
    ? countText(participantIds.length, 'participant')
    : courseLabel(event, message.courseId) || 'everyone';

  return (
    <Card>
      <View>
        <AppText variant="strong">{message.text}</AppText>
        <AppText variant="caption">
          {joinFacts(
            `To ${person ? `${person.bib} ${person.name}` : crowd}`,
            formatEventTime(event, message.sentAt, 'd MMM, HH:mm'),
            message.sentByEmail,
          )}
        </AppText>
      </View>
      <Meter
        label={`Received by ${numberText(received)} of ${numberText(recipients)}`}
        value={received}
        total={recipients}
      />
      {received < recipients && !person && (
        <>
          <Button
            kind="link"
            label={listing ? 'Hide the list' : 'Who has not received it?'}
            onPress={() => setListing(!listing)}
          />
          {listing && <WaitingList messageId={message.id} />}
        </>
      )}
    </Card>
  );
};

export default SentMessage;
