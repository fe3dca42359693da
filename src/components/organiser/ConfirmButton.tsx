import {useState} from 'react';
import type {ComponentProps, ReactElement, ReactNode} from 'react';
import Button from '../Button';
import ConfirmDialog from '../ConfirmDialog';

type ConfirmButtonProps = Omit<ComponentProps<typeof Button>, 'onPress'> & {
  question: string;
  consequence: string;
  /** Defaults to `label`. */
  confirmLabel?: string;
  destructive?: boolean;
  onConfirm(): unknown;
  /** Shown with the question. */
  children?: ReactNode;
};

const ConfirmButton = ({
  question,
  consequence,
  confirmLabel,
  destructive,
  onConfirm,
  children,
  ...button
}: ConfirmButtonProps): ReactElement => {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button
        kind="secondary"
        {...button}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={question}
          text={consequence}
          confirmLabel={confirmLabel ?? button.label}
          destructive={destructive}
          onConfirm={onConfirm}
          onClose={() => setIsDialogOpen(false)}>
          {children}
        </ConfirmDialog>
      )}
    </>
  );
};

export default ConfirmButton;
