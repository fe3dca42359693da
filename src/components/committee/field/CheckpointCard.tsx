import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Checkpoint} from '../../../../core/api/checkpoints';
import type {StaffEvent} from '../../../../core/api/events';
import {
  formatEventTime,
  numberText,
  routeKmText,
} from '../../../../core/format';
import {checkpointListWords} from '../../../live/checkpointLists';
import type {CheckpointList} from '../../../live/checkpointLists';
import type {Runner} from '../../../live/field';
import {courseText, joinFacts} from '../../../live/words';
import {colors, radii, space, tones} from '../../../theme';
import AppText from '../../AppText';
import Card from '../../Card';
import Cluster from '../../Cluster';
import Loading from '../../Loading';
import Tappable from '../../Tappable';
import {useCheckpointLists} from './useCheckpointLists';

type CheckpointCardProps = {
  event: StaffEvent;
  checkpoint: Checkpoint;
  runners: readonly Runner[];
  now: number;
  onOpen(list: CheckpointList): void;
};

const CheckpointCard = ({
  event,
  checkpoint,
  runners,
  now,
  onOpen,
}: CheckpointCardProps): ReactElement => {
  const {query, lists} = useCheckpointLists(checkpoint, runners, now);
  const {name, cutoffAt} = checkpoint;

  const renderCount = (
    list: CheckpointList,
    {length}: Runner[],
  ): ReactElement => {
    const {ink, tint} =
      list === 'pastCutoff' && length > 0 ? tones.danger : tones.info;
    return (
      <Tappable
        aria-label={`${name}, ${checkpointListWords[list]}: ${numberText(length)}`}
        onPress={() => onOpen(list)}
        style={[styles.count, {backgroundColor: tint}]}>
        <AppText variant="heading" color={ink}>
          {numberText(length)}
        </AppText>
        <AppText variant="caption" color={colors.body} centred>
          {checkpointListWords[list]}
        </AppText>
      </Tappable>
    );
  };

  return (
    <Card>
      <View>
        <AppText role="heading" aria-level={2} variant="heading">
          {name}
        </AppText>
        <AppText variant="caption">
          {joinFacts(
            courseText(event, checkpoint.courseId),
            routeKmText(checkpoint.distanceM),
            checkpoint.staffed && 'Staffed',
            cutoffAt &&
              `Cut-off ${formatEventTime(event, cutoffAt, 'EEE HH:mm')}`,
          )}
        </AppText>
      </View>
      {lists ? (
        <Cluster>
          {renderCount('passed', lists.passed)}
          {renderCount('toCome', lists.toCome)}
          {cutoffAt && renderCount('pastCutoff', lists.pastCutoff)}
        </Cluster>
      ) : (
        <Loading what="passing times" query={query} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  count: {
    flexBasis: '28%',
    flexGrow: 1,
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radii.card,
  },
});

export default CheckpointCard;
