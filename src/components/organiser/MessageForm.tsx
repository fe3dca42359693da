import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {messageInput} from '../../../core/api/messages';
import type {MessageInput} from '../../../core/api/messages';
import {useStaffAction} from '../../api/staffQueries';
import Button from '../Button';
import Cluster from '../Cluster';
import ConfirmDialog from '../ConfirmDialog';
import Failure from '../Failure';
import FormField from '../FormField';
import InfoRow from '../InfoRow';

type MessageFormProps = {
  eventId: string;
  to: Omit<MessageInput, 'text'>;
  /** Asked before a message goes to a crowd. */
  question?: string;
};

const MessageForm = ({
  eventId,
  to,
  question,
}: MessageFormProps): ReactElement => {
  const form = useForm({
    resolver: zodResolver(messageInput),
    defaultValues: {text: ''},
  });
  const [unconfirmed, setUnconfirmed] = useState<string | null>(null);
  const sending = useStaffAction((api, text: string) =>
    api.post(`/events/${eventId}/messages`, {...to, text}),
  );
  const thenClear = {onSuccess: () => form.reset()};

  const handleSend = form.handleSubmit(({text}) =>
    question ? setUnconfirmed(text) : sending.mutate(text, thenClear),
  );

  return (
    <>
      <FormField
        control={form.control}
        name="text"
        label="Message"
        hint="A phone that is tracking gets it with its next upload, even when locked."
        multiline
      />
      <Cluster>
        <Button
          icon="paper-plane"
          label="Send message"
          busy={sending.isPending}
          onPress={handleSend}
        />
      </Cluster>
      {unconfirmed === null && <Failure error={sending.error} />}
      {question && unconfirmed !== null ? (
        <ConfirmDialog
          title={question}
          text="It sounds on each of their phones, and cannot be taken back."
          confirmLabel="Send"
          onConfirm={() => sending.mutateAsync(unconfirmed, thenClear)}
          onClose={() => setUnconfirmed(null)}>
          <InfoRow icon="comment" text={unconfirmed} />
        </ConfirmDialog>
      ) : null}
    </>
  );
};

export default MessageForm;
