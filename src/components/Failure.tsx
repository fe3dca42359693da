import type {ReactElement} from 'react';
import {failureText} from '../api/client';
import Button from './Button';
import Callout from './Callout';

type FailureProps = {error: Error | null; onRetry?(): unknown};

/** Says why a call failed. Draws nothing while there is no error. */
const Failure = ({error, onRetry}: FailureProps): ReactElement | null =>
  error && (
    <Callout tone="danger" title={failureText(error)}>
      {onRetry && (
        <Button
          kind="secondary"
          icon="refresh"
          label="Try again"
          onPress={onRetry}
        />
      )}
    </Callout>
  );

export default Failure;
