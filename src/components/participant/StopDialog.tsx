import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTracker} from '../../contexts/TrackerContext';
import {space} from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import Dialog from '../Dialog';

type StopDialogProps = {midCourse: boolean; onClose(): void};

const StopDialog = ({midCourse, onClose}: StopDialogProps): ReactElement => {
  const tracker = useTracker();

  const handleAnswer = (withdrawing: boolean): void => {
    void tracker.stop({withdrawing});
    onClose();
  };

  return (
    <Dialog
      title="Stop tracking?"
      onClose={onClose}
      buttons={
        <View style={styles.answers}>
          {midCourse && (
            <Button
              kind="danger"
              label="Stop and withdraw"
              onPress={() => handleAnswer(true)}
            />
          )}
          <Button label="Stop tracking" onPress={() => handleAnswer(false)} />
          <Button kind="secondary" label="Keep tracking" onPress={onClose} />
        </View>
      }>
      <AppText>
        The committee will no longer see where you are. SOS keeps working.
      </AppText>
      {midCourse && (
        <>
          <AppText variant="heading">
            Are you withdrawing from the race?
          </AppText>
          <AppText>
            If you still have to walk off the course, keep tracking until you
            are safe.
          </AppText>
        </>
      )}
    </Dialog>
  );
};

const styles = StyleSheet.create({answers: {flex: 1, gap: space.s}});

export default StopDialog;
