import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Checkpoint} from '../../../../core/api/checkpoints';
import type {Course, StaffEvent} from '../../../../core/api/events';
import {formatEventTime, routeKmText} from '../../../../core/format';
import {useCheckpoints} from '../../../live/courseQueries';
import {joinFacts} from '../../../live/words';
import AppText from '../../AppText';
import BibRow from '../../BibRow';
import Button from '../../Button';
import Card from '../../Card';
import Chip from '../../Chip';
import Loading from '../../Loading';
import Columns from '../Columns';
import EmptyState from '../EmptyState';
import CheckpointDialog from './CheckpointDialog';
import RoutePicture from './RoutePicture';

type CheckpointEditorProps = {event: StaffEvent; course: Course};

const CheckpointEditor = ({
  event,
  course,
}: CheckpointEditorProps): ReactElement => {
  const navigation = useNavigation();
  const all = useCheckpoints(event.id);
  const [editing, setEditing] = useState<{checkpoint?: Checkpoint} | null>(
    null,
  );

  if (!course.route) {
    return (
      <EmptyState
        icon="map-signs"
        title="Checkpoints need a route"
        text="Waypoints in the GPX file become checkpoints, and you can add more by kilometre.">
        <Button
          label="Upload the route"
          onPress={() =>
            navigation.navigate('Courses', {id: event.id}, {pop: true})
          }
        />
      </EmptyState>
    );
  }
  if (!all.data) {
    return <Loading what="checkpoints" query={all} />;
  }
  const checkpoints = all.data.items
    .filter(({courseId}) => courseId === course.id)
    .sort((a, b) => a.distanceM - b.distanceM);

  const renderCheckpoint = (
    checkpoint: Checkpoint,
    index: number,
  ): ReactElement => (
    <BibRow
      key={checkpoint.id}
      bib={String(index + 1)}
      name={checkpoint.name}
      detail={joinFacts(
        routeKmText(checkpoint.distanceM),
        checkpoint.cutoffAt &&
          `cut-off ${formatEventTime(event, checkpoint.cutoffAt, 'EEE HH:mm')}`,
      )}
      onPress={() => setEditing({checkpoint})}>
      {checkpoint.staffed && <Chip tone="info" icon="user" label="Staffed" />}
    </BibRow>
  );

  return (
    <>
      <Columns
        first={
          <Card>
            <RoutePicture routeId={course.route.id} checkpoints={checkpoints} />
            <Button
              icon="plus"
              label="Add checkpoint"
              onPress={() => setEditing({})}
            />
          </Card>
        }
        second={
          checkpoints.length > 0 ? (
            <View>{checkpoints.map(renderCheckpoint)}</View>
          ) : (
            <AppText variant="empty">
              No checkpoints yet. Add the aid stations and cut-offs, to see who
              has passed each.
            </AppText>
          )
        }
      />
      {editing && (
        <CheckpointDialog
          {...editing}
          event={event}
          courseId={course.id}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
};

export default CheckpointEditor;
