import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import type {ReactElement} from 'react';
import {statusOf} from '../../api/client';
import {useWatchedEvent} from '../../api/eventQueries';
import LastKnownPosition from '../../components/committee/detail/LastKnownPosition';
import ParticipantFacts from '../../components/committee/detail/ParticipantFacts';
import UnwatchedSosPosition from '../../components/committee/detail/UnwatchedSosPosition';
import Failure from '../../components/Failure';
import IconButton from '../../components/IconButton';
import Loading from '../../components/Loading';
import EmptyState from '../../components/organiser/EmptyState';
import Page from '../../components/Page';
import {useWide} from '../../components/useWide';
import {usePorts} from '../../contexts/PortsContext';
import {useParticipant} from '../../live/participantQueries';
import {useField, useRunner} from '../../live/useField';
import {useViewStore} from '../../live/viewStore';
import type {ScreenProps} from '../../navigation/routes';
import {watchEvent} from '../../stores/staffStore';

const ParticipantDetailScreen = ({
  navigation,
  route,
}: ScreenProps<'ParticipantDetail'>): ReactElement => {
  const {participantId} = route.params;
  const ports = usePorts();
  const wide = useWide();
  const focused = useIsFocused();
  const event = useWatchedEvent();
  const {board, now} = useField();
  const runner = useRunner(participantId);
  const query = useParticipant(participantId, runner);
  const respondCount = useViewStore(state => state.respondCount);
  const respondedToId = useViewStore(state => state.respondedToId);
  const person = query.data;
  const eventId = person?.eventId;

  // A link to a participant says which event to watch.
  useEffect(() => {
    if (focused && eventId) {
      void watchEvent(ports, eventId);
    }
  }, [ports, focused, eventId]);

  const handleClose = (): void => {
    if (wide) {
      useViewStore.setState({centred: null});
    }
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      navigation.replace(wide ? 'LiveMap' : 'Participants');
    }
  };

  const renderContent = (): ReactElement => {
    if ([400, 403, 404].includes(statusOf(query.error) ?? 0)) {
      return (
        <EmptyState
          icon="user-times"
          title="Participant not found"
          text="They have been removed, or are in an event that you have no access to."
        />
      );
    }
    return person && board && event?.id === person.eventId ? (
      <>
        <Failure error={query.error} onRetry={query.refetch} />
        <ParticipantFacts event={event} person={person} runner={runner} />
      </>
    ) : (
      <>
        {runner && <LastKnownPosition runner={runner} now={now} />}
        <UnwatchedSosPosition participantId={participantId} />
        <Loading what="the participant" query={query} />
      </>
    );
  };

  return (
    <Page
      key={[participantId, respondCount].join()}
      autoFocus={participantId === respondedToId}
      title="Participant"
      left={
        !wide && (
          <IconButton icon="arrow-left" label="Back" onPress={handleClose} />
        )
      }
      right={
        wide && <IconButton icon="close" label="Close" onPress={handleClose} />
      }>
      {renderContent()}
    </Page>
  );
};

export default ParticipantDetailScreen;
