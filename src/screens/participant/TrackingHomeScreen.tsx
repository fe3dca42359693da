import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Failure from '../../components/Failure';
import IconButton from '../../components/IconButton';
import CommitteeMessage from '../../components/participant/CommitteeMessage';
import DeliveryCallouts from '../../components/participant/DeliveryCallouts';
import RaceCallout from '../../components/participant/RaceCallout';
import RaceControls from '../../components/participant/RaceControls';
import ReadinessFixes from '../../components/participant/ReadinessFixes';
import RouteChip from '../../components/participant/RouteChip';
import SosCallout from '../../components/participant/SosCallout';
import StartAdvice from '../../components/participant/StartAdvice';
import StartDisc from '../../components/participant/StartDisc';
import TimerRing from '../../components/participant/TimerRing';
import TrackingLayout from '../../components/participant/TrackingLayout';
import TrackingTiles from '../../components/participant/TrackingTiles';
import TitleBar from '../../components/TitleBar';
import {useTracker, useTrackerState} from '../../contexts/TrackerContext';
import type {ScreenProps} from '../../navigation/routes';
import type {Session} from '../../tasks/session';
import {isTracking, startBlock} from '../../tasks/trackerState';
import {useAttendance} from './useAttendance';
import {useRaceTime} from './useRaceTime';

/** Changes when a callout or a message appears at the top of the screen. */
const getScrollResetKey = (session: Session): string =>
  [
    isTracking(session),
    session.sos?.state,
    session.refusal,
    session.raceStatus,
    session.messages[0]?.id,
  ].join();

const TrackingHomeScreen = ({
  navigation,
}: ScreenProps<'TrackingHome'>): ReactElement | null => {
  const tracker = useTracker();
  const state = useTrackerState();
  const now = useRaceTime();
  const startMutation = useMutation({mutationFn: tracker.start});
  useAttendance();

  const {session} = state;
  if (!session) {
    return null;
  }
  const {entry, stint} = session;
  const blockReason = startBlock(state, now);
  const [newestMessage, ...olderMessages] = session.messages.map(message => (
    <CommitteeMessage key={message.id} entry={entry} message={message} />
  ));

  return (
    <TrackingLayout
      scrollResetKey={getScrollResetKey(session)}
      controls={<RaceControls session={session} now={now} />}>
      <TitleBar
        title={entry.eventName}
        right={
          <IconButton
            icon="cog"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      <SosCallout session={session} now={now} />
      <RaceCallout session={session} now={now} />
      {newestMessage}
      <DeliveryCallouts session={session} />
      {stint && isTracking(session) && (
        <>
          <RouteChip session={session} now={now} />
          <ReadinessFixes blocking />
          <ReadinessFixes />
          <TimerRing elapsedMs={now - stint.startedAt} bib={entry.bib} />
        </>
      )}
      {!isTracking(session) && blockReason !== 'over' && (
        <>
          <AppText variant="strong" centred numberOfLines={1}>
            Bib {entry.bib} · {entry.name}
          </AppText>
          <StartDisc
            disabled={blockReason !== null || startMutation.isPending}
            onPress={startMutation.mutate}
          />
          <Failure error={blockReason ? null : startMutation.error} />
          <StartAdvice session={session} block={blockReason} />
          {blockReason !== 'disclosure' && <ReadinessFixes />}
        </>
      )}
      {stint && <TrackingTiles entry={entry} />}
      {entry.courseName !== null && (
        <AppText variant="strong" centred>
          Your course: {entry.courseName}
        </AppText>
      )}
      {olderMessages}
    </TrackingLayout>
  );
};

export default TrackingHomeScreen;
