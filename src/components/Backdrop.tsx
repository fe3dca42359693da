import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {usePorts} from '../contexts/PortsContext';
import {gradient} from '../theme';

type BackdropProps = {children?: ReactNode};

/** Behind every screen: the gradient, clear of the system's bars and the keyboard. */
const Backdrop = ({children}: BackdropProps): ReactElement => {
  const {Gradient} = usePorts();
  return (
    <Gradient colors={gradient} style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SafeAreaView style={styles.fill}>{children}</SafeAreaView>
      </KeyboardAvoidingView>
    </Gradient>
  );
};

const styles = StyleSheet.create({fill: {flex: 1}});

export default Backdrop;
