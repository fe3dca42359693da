import {zodResolver} from '@hookform/resolvers/zod';
import {StackActions} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {signInCodeRequest} from '../../../core/api/staff';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Callout from '../../components/Callout';
import Failure from '../../components/Failure';
import FormField from '../../components/FormField';
import Logo from '../../components/Logo';
import MailedCodeForm from '../../components/organiser/MailedCodeForm';
import Page from '../../components/Page';
import {useStaffApi} from '../../contexts/StaffApiContext';
import type {ScreenProps} from '../../navigation/routes';
import {useStaffStore} from '../../stores/staffStore';

const SignInScreen = ({navigation}: ScreenProps<'SignIn'>): ReactElement => {
  const api = useStaffApi();
  const expired = useStaffStore(state => state.ended === 'expired');
  const form = useForm({
    resolver: zodResolver(signInCodeRequest),
    defaultValues: {email: ''},
  });
  const [mailedTo, setMailedTo] = useState<string | null>(null);
  const requestCode = (email: string): Promise<unknown> =>
    api.post('/auth/code', {email});
  const request = useMutation({
    mutationFn: requestCode,
    onSuccess: (_, email) => setMailedTo(email),
  });
  // The browser console has no screen for participants.
  const participantScreen = navigation
    .getState()
    .routeNames.find(name => name !== 'SignIn');

  const handleRequest = form.handleSubmit(({email}) => request.mutate(email));

  return (
    <Page layout="centred">
      <Logo size={72} />
      <AppText role="heading" variant="greeting" centred>
        Sweepline
      </AppText>
      <AppText variant="heading" centred>
        COMMITTEE SIGN-IN
      </AppText>
      {mailedTo === null ? (
        <>
          {expired && (
            <Callout
              tone="warn"
              title="Your session has expired"
              detail="Sign in again to see the race and hear its alarms."
            />
          )}
          <FormField
            control={form.control}
            name="email"
            label="E-mail address"
            hint="We mail you a code. There is no password."
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={() => handleRequest()}
          />
          <Failure error={request.error} />
          <Button
            kind="main"
            label="Sign in"
            busy={request.isPending}
            onPress={handleRequest}
          />
        </>
      ) : (
        <MailedCodeForm
          email={mailedTo}
          onResend={() => requestCode(mailedTo)}
          onChangeAddress={() => setMailedTo(null)}
        />
      )}
      {participantScreen && (
        <Button
          kind="link"
          label="I am a participant"
          onPress={() =>
            navigation.dispatch(StackActions.popTo(participantScreen))
          }
        />
      )}
    </Page>
  );
};

export default SignInScreen;
