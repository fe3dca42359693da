import type {ReactElement} from 'react';
import {useStaffAction} from '../../api/staffQueries';
import ConfirmButton from './ConfirmButton';

type RemoveButtonProps = {
  what: string;
  /** The API path to delete. */
  path: string;
  consequence: string;
  onRemoved(): void;
};

const RemoveButton = ({
  what,
  path,
  consequence,
  onRemoved,
}: RemoveButtonProps): ReactElement => {
  const removing = useStaffAction(api => api.delete(path));
  return (
    <ConfirmButton
      destructive
      kind="link"
      icon="trash"
      label={`Remove ${what}`}
      question={`Remove this ${what}?`}
      consequence={consequence}
      onConfirm={() => removing.mutateAsync().then(onRemoved)}
    />
  );
};

export default RemoveButton;
