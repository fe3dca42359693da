import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTrackerState} from '../../contexts/TrackerContext';
import type {Session} from '../../tasks/session';
import {isHome, isTracking, startBlock} from '../../tasks/trackerState';
import Button from '../Button';
import Callout from '../Callout';
import RaceControlButtons from './RaceControlButtons';

type RaceCalloutProps = {session: Session; now: number};

/** Where the participant stands in the race, when that is anything but waiting or running. */
const RaceCallout = ({session, now}: RaceCalloutProps): ReactElement | null => {
  const navigation = useNavigation();
  const block = startBlock(useTrackerState(), now);
  const {entry, stint, raceStatus} = session;
  const handleJoin = (): void => navigation.navigate('Join');

  if (block === 'over') {
    return (
      <Callout
        tone="info"
        title="Event has ended"
        detail="This phone no longer shares its location.">
        <Button label="Join another event" onPress={handleJoin} />
      </Callout>
    );
  }
  if (block === 'signed_out') {
    return (
      <Callout
        tone="danger"
        title="The committee cannot see you"
        detail="This phone was signed out of the event, and SOS will not work. Enter your code again, or ask the organiser.">
        <Button label="Join again" onPress={handleJoin} />
      </Callout>
    );
  }
  if (isHome(session)) {
    return (
      <Callout
        tone="good"
        title={
          raceStatus === 'finished' ? 'You have finished' : 'You have withdrawn'
        }
        detail={
          isTracking(session)
            ? 'Press STOP, so that you are not tracked on your way home.'
            : 'Tracking is off, and the committee has you down as safe.'
        }
      />
    );
  }
  if (!stint || isTracking(session)) {
    return null;
  }
  return stint.withdrawing ? (
    <Callout
      tone="warn"
      title="You are withdrawing"
      detail="Tracking is off. You count as out on the course until you tell a marshal or race control that you are safe.">
      {entry.raceControlPhone && <RaceControlButtons entry={entry} />}
    </Callout>
  ) : (
    <Callout
      tone="warn"
      title="Tracking is off"
      detail="The committee cannot see where you are."
    />
  );
};

export default RaceCallout;
