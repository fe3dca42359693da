import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Checkpoint} from '../../../../core/api/checkpoints';
import type {StaffEvent} from '../../../../core/api/events';
import {formatEventTime, numberText} from '../../../../core/format';
import {checkpointListWords} from '../../../live/checkpointLists';
import type {CheckpointList} from '../../../live/checkpointLists';
import type {Runner} from '../../../live/field';
import {space} from '../../../theme';
import AppText from '../../AppText';
import IconButton from '../../IconButton';
import Loading from '../../Loading';
import PanelList from '../PanelList';
import ParticipantRow from './ParticipantRow';
import {useCheckpointLists} from './useCheckpointLists';

type CheckpointRunnersProps = {
  event: StaffEvent;
  checkpoint: Checkpoint;
  list: CheckpointList;
  runners: readonly Runner[];
  now: number;
  onBack(): void;
};

const CheckpointRunners = ({
  event,
  checkpoint,
  list,
  runners,
  now,
  onBack,
}: CheckpointRunnersProps): ReactElement => {
  const {query, times, lists} = useCheckpointLists(checkpoint, runners, now);
  const listed = lists?.[list];

  const renderRunner = (runner: Runner): ReactElement => {
    const passedAt = times?.[runner.index];
    const note =
      passedAt === undefined
        ? undefined
        : `Passed ${formatEventTime(event, passedAt, 'EEE HH:mm')}`;
    return (
      <ParticipantRow event={event} runner={runner} now={now} note={note} />
    );
  };

  return (
    <>
      <View style={styles.header}>
        <IconButton
          icon="arrow-left"
          label="All checkpoints"
          onPress={onBack}
        />
        <View style={styles.words}>
          <AppText
            role="heading"
            aria-level={2}
            variant="heading"
            numberOfLines={2}>
            {checkpoint.name}
          </AppText>
          <AppText variant="caption">
            {checkpointListWords[list]}:{' '}
            {listed ? numberText(listed.length) : '…'}
          </AppText>
        </View>
      </View>
      {listed ? (
        <PanelList
          data={listed}
          keyExtractor={runner => runner.id}
          renderItem={({item}) => renderRunner(item)}
          ListEmptyComponent={
            <AppText variant="empty">Nobody at the moment.</AppText>
          }
        />
      ) : (
        <Loading what="passing times" query={query} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: space.m},
  words: {flex: 1},
});

export default CheckpointRunners;
