import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {eventDateText} from '../../../core/format';
import {startOpensAt} from '../../../core/rules/raceWindow';
import {useTrackerState} from '../../contexts/TrackerContext';
import type {Session} from '../../tasks/session';
import {problemsOf} from '../../tasks/trackerState';
import type {StartBlock} from '../../tasks/trackerState';
import Button from '../Button';
import Callout from '../Callout';
import InfoRow from '../InfoRow';
import ReadinessFixes from './ReadinessFixes';

type StartAdviceProps = {session: Session; block: StartBlock | null};

/** Under the START disc: what stands in its way, or that nothing does. */
const StartAdvice = ({
  session,
  block,
}: StartAdviceProps): ReactElement | null => {
  const navigation = useNavigation();
  const isReady = problemsOf(useTrackerState()).length === 0;
  const {entry, stint} = session;

  if (block === 'over' || block === 'signed_out') {
    return null;
  }
  if (block === 'settings') {
    return <ReadinessFixes blocking />;
  }
  if (block === 'disclosure') {
    return (
      <Callout
        tone="warn"
        title="Tracking needs your location"
        detail="Without it you can still send an SOS, but the committee will not know where you are.">
        <Button
          label="Set up location"
          onPress={() => navigation.navigate('Disclosure')}
        />
      </Callout>
    );
  }
  return (
    <>
      {block === 'too_early' && (
        <InfoRow
          icon="clock-o"
          text={`Opens ${eventDateText(entry, startOpensAt(entry.window.startsAt))}`}
          detail="Come back and press it just before your race begins."
        />
      )}
      {isReady && !stint && (
        <Callout
          tone="good"
          title="This phone is ready"
          detail="Location, notifications and battery are all set. Once you have started, lock the phone and put it away. Do not swipe the app closed."
        />
      )}
    </>
  );
};

export default StartAdvice;
