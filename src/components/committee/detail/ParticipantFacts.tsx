import type {ReactElement} from 'react';
import type {StaffEvent} from '../../../../core/api/events';
import type {ParticipantDetail} from '../../../../core/api/participants';
import {agoText} from '../../../../core/format';
import {readinessProblems} from '../../../../core/readinessProblems';
import {useDownload} from '../../../api/eventQueries';
import type {Runner} from '../../../live/field';
import {stoppedMidCourse} from '../../../live/filters';
import {useField} from '../../../live/useField';
import {joinFacts} from '../../../live/words';
import {tones} from '../../../theme';
import Button from '../../Button';
import Callout from '../../Callout';
import Card from '../../Card';
import Failure from '../../Failure';
import InfoRow from '../../InfoRow';
import IncidentLog from '../../organiser/IncidentLog';
import MessageComposer from '../../organiser/MessageComposer';
import ContactRow from './ContactRow';
import CourseCard from './CourseCard';
import Identity from './Identity';
import ParticipantAlerts from './ParticipantAlerts';
import PassingTimes from './PassingTimes';
import RaceStatusCard from './RaceStatusCard';
import Whereabouts from './Whereabouts';

type ParticipantFactsProps = {
  event: StaffEvent;
  person: ParticipantDetail;
  runner: Runner | undefined;
};

const ParticipantFacts = ({
  event,
  person,
  runner,
}: ParticipantFactsProps): ReactElement => {
  const {now} = useField();
  const download = useDownload();
  const {readiness} = person;
  const problems = readiness ? readinessProblems(readiness) : [];

  return (
    <>
      <Identity person={person} marker={runner?.marker ?? person.marker} />
      <ParticipantAlerts participantId={person.id} />
      <Whereabouts event={event} person={person} runner={runner} now={now} />
      {person.phone !== '' && (
        <ContactRow
          icon="user"
          title="Their mobile"
          callLabel="Call the runner"
          contact={person.phone}
        />
      )}
      <ContactRow
        icon="heartbeat"
        title="Emergency contact"
        callLabel="Call the emergency contact"
        contact={person.emergencyContact}
        isErased={event.erasedAt !== null}
      />
      {readiness && problems.length > 0 && (
        <InfoRow
          icon="cog"
          iconColor={tones.warn.ink}
          text={joinFacts(...problems.map(({label}) => label))}
          detail={`As their phone reported ${agoText(now - Date.parse(readiness.reportedAt))}`}
        />
      )}
      {runner && stoppedMidCourse.includes(runner) && (
        <Callout
          tone="warn"
          title="Stopped tracking mid-course"
          detail="They count as still out until you set their race status."
        />
      )}
      <RaceStatusCard person={person} />
      {event.courses.length > 1 && <CourseCard event={event} person={person} />}
      <PassingTimes event={event} person={person} />
      {event.status !== 'closed' && (
        <Card title="Message to their phone">
          <MessageComposer event={event} participantId={person.id} />
        </Card>
      )}
      <Card title="Incident log">
        <IncidentLog event={event} participantId={person.id} />
      </Card>
      {person.lastPointAt && (
        <Button
          kind="secondary"
          icon="download"
          label="Export trail as GPX"
          busy={download.isPending}
          onPress={() =>
            download.mutate(`/participants/${person.id}/trail.gpx`)
          }
        />
      )}
      <Failure error={download.error} />
    </>
  );
};

export default ParticipantFacts;
