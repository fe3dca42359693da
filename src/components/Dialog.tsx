import type {ReactElement, ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {colors, radii, space} from '../theme';
import AppText from './AppText';
import Cluster from './Cluster';

type DialogProps = {
  title: string;
  /** Called by the back button and the Escape key. */
  onClose(): void;
  buttons: ReactNode;
  children: ReactNode;
};

/** Shown for as long as it is mounted. */
const Dialog = ({
  title,
  onClose,
  buttons,
  children,
}: DialogProps): ReactElement => (
  <Modal
    transparent
    statusBarTranslucent
    aria-label={title}
    onRequestClose={() => onClose()}>
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <View style={styles.card}>
        <AppText role="heading" variant="title" centred style={styles.edge}>
          {title}
        </AppText>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.body}>
          {children}
        </ScrollView>
        <Cluster style={[styles.edge, styles.buttons]}>{buttons}</Cluster>
      </View>
    </KeyboardAvoidingView>
  </Modal>
);

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  card: {
    width: '92%',
    maxWidth: 480,
    maxHeight: '86%',
    borderRadius: radii.card,
    backgroundColor: colors.white,
  },
  edge: {padding: space.l},
  body: {paddingHorizontal: space.l, paddingVertical: space.xs, gap: space.m},
  buttons: {justifyContent: 'flex-end'},
});

export default Dialog;
