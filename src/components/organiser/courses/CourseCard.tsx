import {useState} from 'react';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Course, StaffEvent} from '../../../../core/api/events';
import type {RouteUploadAnswer} from '../../../../core/api/routes';
import {countText, eventDateText, lengthText} from '../../../../core/format';
import {courseStartsAt} from '../../../../core/rules/raceWindow';
import {useStaffAction} from '../../../api/staffQueries';
import type {PickedFile} from '../../../platform/ports';
import AppText from '../../AppText';
import Button from '../../Button';
import Callout from '../../Callout';
import Card from '../../Card';
import Cluster from '../../Cluster';
import ConfirmDialog from '../../ConfirmDialog';
import Failure from '../../Failure';
import FileButton from '../FileButton';
import UploadProgress from '../UploadProgress';
import {useFileUpload} from '../useFileUpload';
import CourseDialog from './CourseDialog';
import RoutePicture from './RoutePicture';

type CourseCardProps = {event: StaffEvent; course: Course};

const CourseCard = ({event, course}: CourseCardProps): ReactElement => {
  const {route} = course;
  const oneOfSeveral = event.courses.length > 1;
  // A course that outlives the others may have kept a start time of its own.
  const hasOwnDetails = oneOfSeveral || course.startsAt !== null;
  const [editing, setEditing] = useState(false);
  const [replacement, setReplacement] = useState<PickedFile | null>(null);
  const {upload, sentShare} = useFileUpload();
  const uploading = useStaffAction((_, file: PickedFile) =>
    upload<RouteUploadAnswer>(`/events/${event.id}/route`, file, {
      fileName: file.name,
      courseId: course.id,
    }),
  );

  return (
    <View role="group" aria-label={course.name}>
      <Card title={oneOfSeveral ? course.name : undefined}>
        {hasOwnDetails && (
          <AppText>
            Starts {eventDateText(event, courseStartsAt(event, course))}
          </AppText>
        )}
        {route ? (
          <>
            <RoutePicture routeId={route.id} />
            <View>
              <AppText variant="title">{lengthText(route.lengthM)}</AppText>
              <AppText variant="caption">{route.gpxFileName}</AppText>
            </View>
          </>
        ) : (
          <View>
            <AppText variant="title">No route yet</AppText>
            <AppText>
              Without one there are no off-route alerts, distances or finishes.
            </AppText>
          </View>
        )}
        {uploading.isPending && (
          <UploadProgress
            fileName={uploading.variables.name}
            sentShare={sentShare}
          />
        )}
        <Failure error={uploading.error} />
        {uploading.data && (
          <Callout
            tone="good"
            title={`Route saved, with ${countText(uploading.data.pointCount, 'point')}`}
          />
        )}
        {uploading.data?.warnings.map(warning => (
          <Callout key={warning} tone="warn" title={warning} />
        ))}
        <Cluster>
          <FileButton
            kind={route ? 'secondary' : 'primary'}
            label={route ? 'Replace GPX file' : 'Upload GPX file'}
            busy={uploading.isPending}
            onPick={
              route && event.status !== 'draft'
                ? setReplacement
                : uploading.mutate
            }
          />
          {hasOwnDetails && (
            <Button
              kind="secondary"
              icon="pencil"
              label="Edit"
              spokenLabel={`Edit ${course.name}`}
              onPress={() => setEditing(true)}
            />
          )}
        </Cluster>
      </Card>
      {editing && (
        <CourseDialog
          event={event}
          course={course}
          onClose={() => setEditing(false)}
        />
      )}
      {replacement && (
        <ConfirmDialog
          title="Replace the route?"
          text={`From now on, everyone on this course is checked against ${replacement.name}.`}
          confirmLabel="Replace"
          onConfirm={() => uploading.mutate(replacement)}
          onClose={() => setReplacement(null)}
        />
      )}
    </View>
  );
};

export default CourseCard;
