import type {ReactElement} from 'react';
import type {StaffEvent} from '../../../../core/api/events';
import type {RaceStatus} from '../../../../core/api/participants';
import {numberText} from '../../../../core/format';
import {lastOnCourse, rollCall} from '../../../../core/rules/rollCall';
import {useDownload} from '../../../api/eventQueries';
import {useCourseRoutes} from '../../../live/courseQueries';
import {
  onCourse,
  stillOut,
  stoppedMidCourse,
  withStatus,
} from '../../../live/filters';
import type {CourseRoute} from '../../../live/map/courseSigns';
import {useField} from '../../../live/useField';
import {showList, useCourseId, useViewStore} from '../../../live/viewStore';
import {tones} from '../../../theme';
import AppText from '../../AppText';
import Button from '../../Button';
import Card from '../../Card';
import Cluster from '../../Cluster';
import Failure from '../../Failure';
import HeroCard from '../../HeroCard';
import InfoRow from '../../InfoRow';
import StatTile from '../../StatTile';
import Tappable from '../../Tappable';
import CourseFilter from '../CourseFilter';
import FieldLoading from '../FieldLoading';
import PanelScroll from '../PanelScroll';
import FieldProfile from './FieldProfile';
import ParticipantRow from './ParticipantRow';

/** Those not yet accounted for come first. */
const STATUSES: RaceStatus[] = [
  'on_course',
  'withdrawing',
  'not_started',
  'finished',
  'withdrawn',
  'did_not_start',
];

type RollCallPanelProps = {event: StaffEvent};

const RollCallPanel = ({event}: RollCallPanelProps): ReactElement => {
  const {runners, now} = useField();
  const courseId = useCourseId(event);
  const courses = useCourseRoutes(event, courseId);
  const listFilter = useViewStore(state => state.listFilter);
  const download = useDownload();

  if (!runners) {
    return <FieldLoading eventId={event.id} />;
  }
  const call = rollCall(onCourse(runners, courseId));

  const renderCourse = (shown: CourseRoute): ReactElement => {
    const {id, name} = shown.course;
    const out = runners.filter(
      runner => runner.courseId === id && stillOut.includes(runner),
    );
    const last = lastOnCourse(out);
    return (
      <Card
        key={id}
        title={event.courses.length > 1 ? name : 'Along the course'}>
        <FieldProfile index={shown.index} runners={out} last={last} />
        {last && <AppText variant="label">Last runner on course</AppText>}
        {last && <ParticipantRow event={event} runner={last} now={now} />}
      </Card>
    );
  };

  return (
    <PanelScroll>
      <CourseFilter event={event} />
      <Tappable onPress={() => showList(stillOut)}>
        <HeroCard
          figure={numberText(call.stillOut)}
          caption={`Still out, of ${numberText(call.field)}`}
        />
      </Tappable>
      <Cluster>
        {STATUSES.map(status => (
          <StatTile
            key={status}
            across={3}
            value={numberText(call.counts[status])}
            label={withStatus[status].label}
            selected={listFilter === withStatus[status]}
            onPress={() => showList(withStatus[status])}
          />
        ))}
      </Cluster>
      {call.stoppedMidCourse > 0 && (
        <InfoRow
          icon="flag"
          iconColor={tones.warn.ink}
          text={`${numberText(call.stoppedMidCourse)} stopped mid-course`}
          detail="No longer tracking, and counted as out until you set a status."
          onPress={() => showList(stoppedMidCourse)}
        />
      )}
      {courses.map(renderCourse)}
      <Button
        kind="secondary"
        icon="download"
        label="Export roll call"
        busy={download.isPending}
        onPress={() => download.mutate(`/events/${event.id}/roll-call.csv`)}
      />
      <Failure error={download.error} />
    </PanelScroll>
  );
};

export default RollCallPanel;
