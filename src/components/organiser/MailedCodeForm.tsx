import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {
  sessionRequest,
  SIGN_IN_CODE_DIGITS,
  SIGN_IN_CODE_MINUTES,
} from '../../../core/api/staff';
import type {StaffSession} from '../../../core/api/staff';
import {usePorts} from '../../contexts/PortsContext';
import {useStaffApi} from '../../contexts/StaffApiContext';
import {keepStaffSession} from '../../stores/staffStore';
import AppText from '../AppText';
import Button from '../Button';
import Callout from '../Callout';
import Cluster from '../Cluster';
import Failure from '../Failure';
import FormField from '../FormField';

type MailedCodeFormProps = {
  email: string;
  onResend(): Promise<unknown>;
  onChangeAddress(): void;
};

const filledRequest = sessionRequest.extend({
  code: sessionRequest.shape.code.min(1, 'Enter the code from the mail'),
});

/** The second step of signing in. */
const MailedCodeForm = ({
  email,
  onResend,
  onChangeAddress,
}: MailedCodeFormProps): ReactElement => {
  const ports = usePorts();
  const api = useStaffApi();
  const form = useForm({
    resolver: zodResolver(filledRequest),
    defaultValues: {email, code: ''},
  });
  const signIn = useMutation({
    mutationFn: async (code: string) => {
      const session = await api.post<StaffSession>('/auth/session', {
        email,
        code,
      });
      await keepStaffSession(ports, session.data.token);
    },
  });
  const resend = useMutation({
    mutationFn: onResend,
    onMutate: () => signIn.reset(),
    onSuccess: () => form.reset(),
  });

  const handleSignIn = form.handleSubmit(({code}) => {
    resend.reset();
    signIn.mutate(code);
  });

  return (
    <>
      <AppText centred>
        If <AppText variant="strong">{email}</AppText> belongs to a member of
        staff, a code is on its way there.
      </AppText>
      <FormField
        control={form.control}
        name="code"
        label="Sign-in code"
        hint={`${SIGN_IN_CODE_DIGITS} digits. It works once, within ${SIGN_IN_CODE_MINUTES} minutes.`}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        onSubmitEditing={() => handleSignIn()}
      />
      <Failure error={signIn.error ?? resend.error} />
      {resend.isSuccess && (
        <Callout tone="good" title="A new code is on its way" />
      )}
      <Button
        kind="main"
        label="Sign in"
        busy={signIn.isPending}
        onPress={handleSignIn}
      />
      <Cluster style={styles.links}>
        <Button
          kind="link"
          label="Send a new code"
          busy={resend.isPending}
          onPress={resend.mutate}
        />
        <Button kind="link" label="Change address" onPress={onChangeAddress} />
      </Cluster>
    </>
  );
};

const styles = StyleSheet.create({links: {justifyContent: 'center'}});

export default MailedCodeForm;
