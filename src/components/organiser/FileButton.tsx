import {useMutation} from '@tanstack/react-query';
import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePorts} from '../../contexts/PortsContext';
import type {PickedFile} from '../../platform/ports';
import Button from '../Button';
import Failure from '../Failure';

type FileButtonProps = Omit<ComponentProps<typeof Button>, 'onPress'> & {
  onPick(file: PickedFile): void;
};

const FileButton = ({
  onPick,
  busy,
  ...button
}: FileButtonProps): ReactElement => {
  const {files} = usePorts();
  const picking = useMutation({
    mutationFn: () => files.pick(),
    onSuccess: file => file && onPick(file),
  });
  return (
    <>
      <Button
        icon="upload"
        {...button}
        busy={busy || picking.isPending}
        onPress={picking.mutate}
      />
      {picking.error && (
        <View style={styles.failure}>
          <Failure error={picking.error} />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({failure: {width: '100%'}});

export default FileButton;
