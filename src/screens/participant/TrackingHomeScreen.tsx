import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Failure from '../../components/Failure';
import IconButton from '../../components/IconButton';
import Page from '../../components/Page';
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
import TrackingTiles from '../../components/participant/TrackingTiles';
import {useTracker, useTrackerState} from '../../contexts/TrackerContext';
import type {ScreenProps} from '../../navigation/routes';
import {isTracking, startBlock} from '../../tasks/trackerState';
import {useAttendance} from './useAttendance';
import {useRaceTime} from './useRaceTime';

const TrackingHomeScreen = ({
  navigation,
}: ScreenProps<'TrackingHome'>): ReactElement | null => {
  const tracker = useTracker();
  const state = useTrackerState();
  const now = useRaceTime();
  const starting = useMutation({mutationFn: tracker.start});
  useAttendance();

  const {session} = state;
  if (!session) {
    return null;
  }
  const {entry, stint} = session;
  const block = startBlock(state, now);
  const [newestMessage, ...olderMessages] = session.messages.map(message => (
    <CommitteeMessage key={message.id} entry={entry} message={message} />
  ));

  return (
    <Page
      title={entry.eventName}
      right={
        <IconButton
          icon="cog"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
      footer={<RaceControls session={session} now={now} />}>
      <SosCallout session={session} now={now} />
      <RaceCallout session={session} now={now} />
      {newestMessage}
      {stint && isTracking(session) ? (
        <>
          <RouteChip session={session} now={now} />
          <ReadinessFixes blocking />
          <TimerRing elapsedMs={now - stint.startedAt} bib={entry.bib} />
        </>
      ) : (
        <>
          <AppText variant="strong" centred>
            {entry.name} · Bib {entry.bib}
          </AppText>
          <StartDisc
            disabled={block !== null || starting.isPending}
            onPress={starting.mutate}
          />
          <Failure error={block ? null : starting.error} />
          <StartAdvice session={session} block={block} />
        </>
      )}
      {stint && <TrackingTiles entry={entry} />}
      <DeliveryCallouts session={session} />
      {block !== 'over' && block !== 'disclosure' && <ReadinessFixes />}
      {entry.courseName !== null && (
        <AppText variant="strong" centred>
          Your course: {entry.courseName}
        </AppText>
      )}
      {olderMessages}
    </Page>
  );
};

export default TrackingHomeScreen;
