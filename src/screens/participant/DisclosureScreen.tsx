import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Cluster from '../../components/Cluster';
import Failure from '../../components/Failure';
import InfoRow from '../../components/InfoRow';
import Page from '../../components/Page';
import PrivacyLink from '../../components/participant/PrivacyLink';
import {useTracker, useTrackerState} from '../../contexts/TrackerContext';
import type {ScreenProps} from '../../navigation/routes';

const promptAdvice = {
  android: 'Choose “While using the app”, and then “Allow all the time”.',
  ios: 'Choose “Allow While Using App”, and then “Change to Always Allow”.',
};

const DisclosureScreen = ({
  navigation,
}: ScreenProps<'Disclosure'>): ReactElement => {
  const tracker = useTracker();
  const {readiness} = useTrackerState();
  const answer = useMutation({
    mutationFn: (accepted: boolean) =>
      accepted ? tracker.acceptDisclosure() : tracker.declineDisclosure(),
    onSuccess: () => navigation.popTo('TrackingHome'),
  });

  return (
    <Page
      title="Your location"
      layout="centred"
      footer={
        <>
          <Failure error={answer.error} />
          <Cluster>
            <Button
              kind="secondary"
              label="Not now"
              disabled={answer.isPending}
              onPress={() => answer.mutate(false)}
              style={styles.choice}
            />
            <Button
              label="Continue"
              busy={answer.isPending}
              onPress={() => answer.mutate(true)}
              style={styles.choice}
            />
          </Cluster>
        </>
      }>
      {/* Google Play's reviewers look for this sentence, in this form. */}
      <AppText variant="heading" centred>
        Sweepline collects location data to enable live race tracking, route
        checks and SOS, even when the app is closed or not in use.
      </AppText>
      <InfoRow
        icon="flag-checkered"
        text="Only for this event"
        detail="In the background, from START until you stop or the event is over."
      />
      <InfoRow
        icon="lock"
        text="Shared only with the committee"
        detail="No spectator, advertiser or other participant sees it."
      />
      <InfoRow
        icon="location-arrow"
        text="Your phone asks next"
        detail={promptAdvice[readiness?.os ?? 'android']}
      />
      <PrivacyLink />
    </Page>
  );
};

const styles = StyleSheet.create({choice: {flexGrow: 1, minHeight: 52}});

export default DisclosureScreen;
