import {useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePorts} from '../../contexts/PortsContext';
import {useStaffApi} from '../../contexts/StaffApiContext';
import {forgetStaffSession} from '../../stores/staffStore';
import {space} from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import ConfirmDialog from '../ConfirmDialog';
import {useAccount} from './queries';

const SignOutButton = (): ReactElement => {
  const ports = usePorts();
  const api = useStaffApi();
  const account = useAccount().data;
  const [asking, setAsking] = useState(false);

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
      <Button
        kind="secondary"
        icon="sign-out"
        label="Sign out"
        onPress={() => setAsking(true)}
        style={styles.button}
      />
      {asking && (
        <ConfirmDialog
          title="Sign out?"
          text="This device will stop showing the race and sounding its alarms."
          confirmLabel="Sign out"
          onConfirm={handleSignOut}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  account: {gap: space.s, marginTop: space.l},
  button: {alignSelf: 'center'},
});

export default SignOutButton;
