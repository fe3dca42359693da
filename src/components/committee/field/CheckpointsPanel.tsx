import {useState} from 'react';
import type {ReactElement} from 'react';
import type {StaffEvent} from '../../../../core/api/events';
import type {CheckpointList} from '../../../live/checkpointLists';
import {useCheckpoints} from '../../../live/courseQueries';
import {onCourse} from '../../../live/filters';
import {useField} from '../../../live/useField';
import {useCourseId} from '../../../live/viewStore';
import Loading from '../../Loading';
import EmptyState from '../../organiser/EmptyState';
import {useWide} from '../../useWide';
import CourseFilter from '../CourseFilter';
import FieldLoading from '../FieldLoading';
import PanelScroll from '../PanelScroll';
import CheckpointCard from './CheckpointCard';
import CheckpointRunners from './CheckpointRunners';

type CheckpointsPanelProps = {event: StaffEvent};

const CheckpointsPanel = ({event}: CheckpointsPanelProps): ReactElement => {
  const {runners, now} = useField();
  const wide = useWide();
  const courseId = useCourseId(event);
  const query = useCheckpoints(event.id);
  const [opened, setOpened] = useState<{id: string; list: CheckpointList}>();

  if (!runners) {
    return <FieldLoading eventId={event.id} />;
  }
  if (!query.data) {
    return <Loading what="checkpoints" query={query} />;
  }
  const checkpoints = onCourse(query.data.items, courseId);
  const openCheckpoint = checkpoints.find(({id}) => id === opened?.id);

  return opened && openCheckpoint ? (
    <CheckpointRunners
      event={event}
      checkpoint={openCheckpoint}
      list={opened.list}
      runners={runners}
      now={now}
      onBack={() => setOpened(undefined)}
    />
  ) : (
    <PanelScroll>
      {!wide && <CourseFilter event={event} />}
      {checkpoints.length === 0 && (
        <EmptyState
          icon="map-signs"
          title="No checkpoints"
          text="They come from the GPX file’s waypoints, or an organiser adds them under Events."
        />
      )}
      {checkpoints.map(checkpoint => (
        <CheckpointCard
          key={checkpoint.id}
          event={event}
          checkpoint={checkpoint}
          runners={runners}
          now={now}
          onOpen={list => setOpened({id: checkpoint.id, list})}
        />
      ))}
    </PanelScroll>
  );
};

export default CheckpointsPanel;
