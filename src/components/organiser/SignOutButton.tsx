import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePorts} from '../../contexts/PortsContext';
import {useStaffApi} from '../../contexts/StaffApiContext';
import {forgetStaffSession} from '../../stores/staffStore';
import {space} from '../../theme';
import AppText from '../AppText';
import ConfirmButton from './ConfirmButton';
import {useAccount} from './queries';

const SignOutButton = (): ReactElement => {
  const ports = usePorts();
  const api = useStaffApi();
  const account = useAccount().data;

  // A borrowed laptop must forget the session even when the server is out of reach.
  const handleSignOut = (): Promise<unknown> =>
    api
      .delete('/auth/session')
      .finally(() => forgetStaffSession(ports, 'signed_out'));

  return (
    <View style={styles.account}>
      {account && (
        <AppText variant="caption" centred>
          Signed in as {account.email}
        </AppText>
      )}
      <ConfirmButton
        icon="sign-out"
        label="Sign out"
        question="Sign out?"
        consequence="This device will stop showing the race and sounding its alarms."
        onConfirm={handleSignOut}
        style={styles.button}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  account: {gap: space.s, marginTop: space.l},
  button: {alignSelf: 'center'},
});

export default SignOutButton;
