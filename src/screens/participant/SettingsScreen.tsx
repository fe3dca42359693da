import {useState} from 'react';
import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ConfirmDialog from '../../components/ConfirmDialog';
import IconButton from '../../components/IconButton';
import InfoRow from '../../components/InfoRow';
import Page from '../../components/Page';
import EventRows from '../../components/participant/EventRows';
import PrivacyLink from '../../components/participant/PrivacyLink';
import RaceControlButtons from '../../components/participant/RaceControlButtons';
import UnsentWarning from '../../components/participant/UnsentWarning';
import {useTracker, useTrackerState} from '../../contexts/TrackerContext';
import type {ScreenProps} from '../../navigation/routes';
import {hasUnresolvedSos, isTracking} from '../../tasks/trackerState';

const SettingsScreen = ({
  navigation,
}: ScreenProps<'Settings'>): ReactElement | null => {
  const tracker = useTracker();
  const {session} = useTrackerState();
  const [leaving, setLeaving] = useState(false);

  if (!session) {
    return null;
  }
  const {entry} = session;

  return (
    <Page
      title="Settings"
      left={
        <IconButton
          icon="arrow-left"
          label="Back"
          onPress={navigation.goBack}
        />
      }>
      <InfoRow icon="user" text={entry.name} detail={`Bib ${entry.bib}`} />
      <EventRows entry={entry} />
      <RaceControlButtons entry={entry} />
      <Card title="Privacy">
        <AppText>
          From START until tracking stops, this phone sends its position, speed
          and battery level, even when the app is closed. Before START it sends
          no position, only whether it is ready.
        </AppText>
        <AppText>
          Only this event’s committee can see any of it. Tracking stops by
          itself two hours after the event ends, or when the organiser closes
          it. Ask the organiser to erase what they hold.
        </AppText>
        <PrivacyLink />
      </Card>
      <Button
        kind="secondary"
        icon="sign-out"
        label="Leave event"
        onPress={() => setLeaving(true)}
      />
      {/* The committee's screens would hide STOP and SOS. */}
      {!isTracking(session) && !hasUnresolvedSos(session) && (
        <Button
          kind="link"
          label="Committee sign-in"
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      {leaving && (
        <ConfirmDialog
          title="Leave this event?"
          text="Tracking stops, SOS stops working, and the event is removed from this phone. Your code will still work on this phone, but not on another."
          confirmLabel="Leave"
          cancelLabel="Stay"
          destructive
          onConfirm={tracker.leave}
          onClose={() => setLeaving(false)}>
          <UnsentWarning detail="Leaving deletes what is waiting. Stay, and find signal first." />
        </ConfirmDialog>
      )}
    </Page>
  );
};

export default SettingsScreen;
