import {useState} from 'react';
import type {ReactElement} from 'react';
import {messageInput} from '../../../core/api/messages';
import type {MessageInput} from '../../../core/api/messages';
import {useStaffAction} from '../../api/staffQueries';
import Button from '../Button';
import Cluster from '../Cluster';
import ConfirmDialog from '../ConfirmDialog';
import Failure from '../Failure';
import InfoRow from '../InfoRow';
import TextField from '../TextField';
import {useDraft} from './useDraft';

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
  const path = `/events/${eventId}/messages`;
  const draft = useDraft(
    [path, to.participantIds].join(),
    messageInput.shape.text,
  );
  const [unconfirmed, setUnconfirmed] = useState<string | null>(null);
  const sending = useStaffAction(async (api, text: string) => {
    const answer = await api.post(path, {...to, text});
    draft.clearSubmitted();
    return answer;
  });

  return (
    <>
      <TextField
        {...draft.field}
        label="Message"
        hint="A phone that is tracking gets it with its next upload, even when locked."
        multiline
      />
      <Cluster>
        <Button
          icon="paper-plane"
          label="Send message"
          busy={sending.isPending}
          onPress={() =>
            draft.submit(question ? setUnconfirmed : sending.mutate)
          }
        />
      </Cluster>
      {unconfirmed === null && <Failure error={sending.error} />}
      {question && unconfirmed !== null ? (
        <ConfirmDialog
          title={question}
          text="It sounds on each of their phones, and cannot be taken back."
          confirmLabel="Send"
          onConfirm={() => sending.mutateAsync(unconfirmed)}
          onClose={() => setUnconfirmed(null)}>
          <InfoRow icon="comment" text={unconfirmed} />
        </ConfirmDialog>
      ) : null}
    </>
  );
};

export default MessageForm;
