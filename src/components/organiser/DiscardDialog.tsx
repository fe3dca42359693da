import type {ReactElement} from 'react';
import ConfirmDialog from '../ConfirmDialog';

type DiscardDialogProps = {onDiscard(): void; onClose(): void};

const DiscardDialog = ({
  onDiscard,
  onClose,
}: DiscardDialogProps): ReactElement => (
  <ConfirmDialog
    title="Discard your changes?"
    text="What you entered has not been saved."
    confirmLabel="Discard"
    cancelLabel="Keep editing"
    destructive
    onConfirm={onDiscard}
    onClose={onClose}
  />
);

export default DiscardDialog;
