import type {ReactElement} from 'react';
import {consolePathIn, joinCodeIn, signInCodeIn} from '../../mailbox';
import type {ReceivedMail} from '../../mailbox';

export type MailLinks = {
  onJoinCode(code: string): void;
  onConsoleLink(path: string): void;
};

type MailDialogProps = MailLinks & {mail: ReceivedMail; onClose(): void};

const showModal = (dialog: HTMLDialogElement | null): void =>
  dialog?.showModal();

const MailDialog = ({
  mail,
  onJoinCode,
  onConsoleLink,
  onClose,
}: MailDialogProps): ReactElement => {
  const signInCode = signInCodeIn(mail);
  const joinCode = joinCodeIn(mail);
  const consolePath = consolePathIn(mail);
  return (
    <dialog
      ref={showModal}
      className="mail"
      aria-label={mail.subject}
      onClose={onClose}>
      <h2>{mail.subject}</h2>
      <p>To {mail.to}</p>
      {mail.html ? (
        <iframe
          title="The mail"
          sandbox="allow-popups allow-popups-to-escape-sandbox"
          srcDoc={`${mail.html}<base target="_blank">`}
        />
      ) : (
        <pre>{mail.text}</pre>
      )}
      <form method="dialog">
        <button>Close</button>
        {signInCode && (
          <button
            className="primary"
            onClick={() => navigator.clipboard.writeText(signInCode)}>
            Copy the code
          </button>
        )}
        {joinCode && (
          <button className="primary" onClick={() => onJoinCode(joinCode)}>
            Open on the phone
          </button>
        )}
        {consolePath && (
          <button
            className="primary"
            onClick={() => onConsoleLink(consolePath)}>
            Open in the console
          </button>
        )}
      </form>
    </dialog>
  );
};

export default MailDialog;
