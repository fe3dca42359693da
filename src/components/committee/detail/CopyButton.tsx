import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import type {ComponentProps, ReactElement} from 'react';
import {usePorts} from '../../../contexts/PortsContext';
import AppText from '../../AppText';
import Button from '../../Button';
import Dialog from '../../Dialog';

const CONFIRM_MS = 2500;

type CopyButtonProps = Omit<ComponentProps<typeof Button>, 'onPress'> & {
  text: string;
};

const CopyButton = ({text, ...button}: CopyButtonProps): ReactElement => {
  const {clipboard} = usePorts();
  const {mutate, reset, variables, isSuccess, isError} = useMutation({
    mutationFn: (words: string) => clipboard.copy(words),
  });

  useEffect(() => {
    const timer = isSuccess ? setTimeout(reset, CONFIRM_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isSuccess, reset]);

  return (
    <>
      <Button
        {...button}
        {...(isSuccess && {label: 'Copied', icon: 'check'})}
        onPress={() => mutate(text)}
      />
      {isError && (
        <Dialog
          title="Could not copy"
          onClose={reset}
          buttons={<Button label="Close" onPress={reset} />}>
          <AppText variant="caption">Select the text, or read it out.</AppText>
          <AppText selectable>{variables}</AppText>
        </Dialog>
      )}
    </>
  );
};

export default CopyButton;
