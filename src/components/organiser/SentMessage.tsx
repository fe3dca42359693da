import type {ReactElement} from 'react';
import type {StaffEvent} from '../../../core/api/events';
import type {Message} from '../../../core/api/messages';
import {eventTimeText, numberText} from '../../format';
import AppText from '../AppText';
import Card from '../Card';
import Meter from '../Meter';

type SentMessageProps = {event: StaffEvent; message: Message};

const SentMessage = ({event, message}: SentMessageProps): ReactElement => (
  <Card>
    <AppText variant="strong">{message.text}</AppText>
    <AppText variant="caption">
      {eventTimeText(event, message.sentAt, 'd MMM, HH:mm')} ·{' '}
      {message.sentByEmail}
    </AppText>
    <Meter
      label={`Received by ${numberText(message.received)} of ${numberText(message.recipients)}`}
      value={message.received}
      total={message.recipients}
    />
  </Card>
);

export default SentMessage;
