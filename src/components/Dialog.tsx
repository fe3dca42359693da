import {useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, MIN_TARGET, radii, space} from '../theme';
import AppText from './AppText';
import Cluster from './Cluster';

type DialogProps = {
  title: string;
  /** Called by the Android back button and the Escape key. */
  onClose(): void;
  buttons: ReactNode;
  children: ReactNode;
};

/** Visible while mounted. */
const Dialog = ({
  title,
  onClose,
  buttons,
  children,
}: DialogProps): ReactElement => {
  const insets = useSafeAreaInsets();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  // The two heights are rounded separately, so they can differ by 1 without overflow.
  const isScrollable = contentHeight > viewportHeight + 1;
  const safeAreaMargins = {
    // Keeps the first line of the SOS banner visible above a tall dialog.
    marginTop: insets.top + MIN_TARGET,
    marginBottom: insets.bottom + space.l,
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      onRequestClose={() => onClose()}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.card, safeAreaMargins]}>
          <AppText role="heading" variant="title" centred style={styles.header}>
            {title}
          </AppText>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            onLayout={({nativeEvent}) =>
              setViewportHeight(nativeEvent.layout.height)
            }
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
          <Cluster style={[styles.footer, isScrollable && styles.footerShadow]}>
            {buttons}
          </Cluster>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  card: {
    flexShrink: 1,
    width: '92%',
    maxWidth: 480,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.white,
  },
  header: {padding: space.l, paddingBottom: space.s},
  body: {paddingHorizontal: space.l, paddingVertical: space.s, gap: space.m},
  footer: {justifyContent: 'flex-end', padding: space.l, paddingTop: space.m},
  footerShadow: {boxShadow: '0 -2px 8px rgba(0, 0, 0, 0.14)'},
});

export default Dialog;
