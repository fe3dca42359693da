import {useIsFocused, useRoute} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import Notices from './Notices';
import TabBar, {tabOf} from './TabBar';
import {useWide} from '../useWide';

type CommitteeFrameProps = {children: ReactNode};

const onKeyboardChange = (listener: () => void): (() => void) => {
  const shown = Keyboard.addListener('keyboardDidShow', listener);
  const hidden = Keyboard.addListener('keyboardDidHide', listener);
  return () => [shown, hidden].forEach(subscription => subscription.remove());
};

/** Surrounds each staff screen on a phone. On a wide screen, the wall does. */
const CommitteeFrame = ({children}: CommitteeFrameProps): ReactElement => {
  const {name} = useRoute();
  const focused = useIsFocused();
  const framed = !useWide() && focused;
  const typing = useSyncExternalStore(onKeyboardChange, () =>
    Keyboard.isVisible(),
  );

  return (
    <View style={styles.fill}>
      {framed && <Notices />}
      <View style={styles.fill}>{children}</View>
      {framed && !typing && <TabBar current={tabOf(name)} />}
    </View>
  );
};

const styles = StyleSheet.create({fill: {flex: 1}});

export default CommitteeFrame;
