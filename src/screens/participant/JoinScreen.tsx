import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect} from 'react';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {z} from 'zod';
import {failureText} from '../../api/client';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Callout from '../../components/Callout';
import Logo from '../../components/Logo';
import Page from '../../components/Page';
import JoinCodeField, {
  tidyCode,
} from '../../components/participant/JoinCodeField';
import UnsentWarning from '../../components/participant/UnsentWarning';
import {useTracker, useTrackerState} from '../../contexts/TrackerContext';
import type {ScreenProps} from '../../navigation/routes';
import {mayJoin} from '../../tasks/trackerState';
import {space} from '../../theme';
import {useAttendance} from './useAttendance';

const joinForm = z.object({
  code: z.string().min(6, 'A code has 6 to 10 letters and digits'),
});

const JoinScreen = ({navigation, route}: ScreenProps<'Join'>): ReactElement => {
  const tracker = useTracker();
  const {session, token} = useTrackerState();
  const form = useForm({
    resolver: zodResolver(joinForm),
    defaultValues: {code: ''},
  });
  const {field, fieldState} = useController({
    control: form.control,
    name: 'code',
  });
  const {reset} = form;
  const linkedCode = route.params?.code;

  useAttendance();

  useEffect(() => {
    if (typeof linkedCode === 'string') {
      reset({code: tidyCode(linkedCode)});
    }
  }, [linkedCode, reset]);

  const handleReturn = (): void => navigation.popTo('TrackingHome');

  const handleJoin = form.handleSubmit(async ({code}) => {
    try {
      await tracker.join(code);
      if (tracker.store.getState().session?.confirmed) {
        handleReturn();
      }
    } catch (error) {
      form.setError('code', {message: failureText(error as Error)});
    }
  });

  const returnButton = (
    <Button kind="secondary" label="Back to my race" onPress={handleReturn} />
  );

  if (session && !mayJoin(session, tracker.now())) {
    return (
      <Page title="Already joined" layout="centred">
        <Callout
          tone="info"
          title={`This phone is in ${session.entry.eventName} as ${session.entry.name}`}
          detail="To use another code, leave the event in Settings first."
        />
        {returnButton}
      </Page>
    );
  }

  return (
    <Page layout="centred">
      <View style={styles.welcome}>
        <Logo size={88} />
        <AppText role="heading" variant="greeting" centred>
          Sweepline
        </AppText>
        <AppText centred>
          Let the race committee see where you are, from the start line to the
          finish.
        </AppText>
      </View>
      {!session && token !== null && (
        <Callout
          tone="warn"
          title="Telling the committee that you left"
          detail="Keep the app open, with signal, until this goes. Until then they may think that you are still out."
        />
      )}
      {session?.refusal !== 'ended' && (
        <UnsentWarning detail="Your own code sends what is waiting. A code for another entry deletes it." />
      )}
      <JoinCodeField
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
        onSubmit={handleJoin}
      />
      <Button
        kind="main"
        label="Join"
        busy={form.formState.isSubmitting}
        onPress={handleJoin}
      />
      {session ? (
        returnButton
      ) : (
        <Button
          kind="link"
          label="Committee sign-in"
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  welcome: {alignItems: 'center', gap: space.s, marginBottom: space.m},
});

export default JoinScreen;
