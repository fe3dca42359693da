import type {ReactElement} from 'react';
import Button from '../../components/Button';
import Callout from '../../components/Callout';
import Page from '../../components/Page';
import {useTracker} from '../../contexts/TrackerContext';
import {useAttendance} from './useAttendance';

const UnreadableScreen = (): ReactElement => {
  const tracker = useTracker();
  useAttendance();

  return (
    <Page title="Not tracking" layout="centred">
      <Callout
        tone="danger"
        title="Sweepline cannot read this phone’s storage"
        detail="Nothing has been deleted. If trying again does not help, restart the phone. If you need help now, call the emergency services."
      />
      <Button kind="main" label="Try again" onPress={tracker.refresh} />
    </Page>
  );
};

export default UnreadableScreen;
