import {useState} from 'react';
import type {ComponentProps, ReactElement, ReactNode} from 'react';
import Button from '../Button';
import ConfirmDialog from '../ConfirmDialog';

type AskFirstButtonProps = Omit<ComponentProps<typeof Button>, 'onPress'> & {
  question: string;
  consequence: string;
  destructive?: boolean;
  onConfirm(): unknown;
  /** Shown with the question. */
  children?: ReactNode;
};

const AskFirstButton = ({
  question,
  consequence,
  destructive,
  onConfirm,
  children,
  ...button
}: AskFirstButtonProps): ReactElement => {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button kind="secondary" {...button} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          title={question}
          text={consequence}
          confirmLabel={button.label}
          destructive={destructive}
          onConfirm={onConfirm}
          onClose={() => setAsking(false)}>
          {children}
        </ConfirmDialog>
      )}
    </>
  );
};

export default AskFirstButton;
