import {useMutation} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import AppText from './AppText';
import Button from './Button';
import Dialog from './Dialog';
import Failure from './Failure';

type ConfirmDialogProps = {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The dialog closes when this succeeds, and shows why when it fails. */
  onConfirm(): unknown;
  onClose(): void;
  children?: ReactNode;
};

const ConfirmDialog = ({
  title,
  text,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps): ReactElement => {
  const confirmation = useMutation({
    mutationFn: async () => onConfirm(),
    onSuccess: () => onClose(),
  });
  return (
    <Dialog
      title={title}
      onClose={onClose}
      buttons={
        <>
          <Button kind="secondary" label={cancelLabel} onPress={onClose} />
          <Button
            kind={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            busy={confirmation.isPending}
            onPress={confirmation.mutate}
          />
        </>
      }>
      <AppText>{text}</AppText>
      {children}
      <Failure error={confirmation.error} />
    </Dialog>
  );
};

export default ConfirmDialog;
