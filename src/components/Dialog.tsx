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
import {useOpenSos} from '../live/useOpenSos';
import {colors, radii, space} from '../theme';
import AppText from './AppText';
import Cluster from './Cluster';
import SosBanner from './committee/SosBanner';

type DialogProps = {
  title: string;
  visible?: boolean;
  /** Whether a press on the SOS banner also calls `onClose`. */
  closesOnRespond?: boolean;
  /** Called by the Android back button and the Escape key. */
  onClose(): void;
  buttons: ReactNode;
  children: ReactNode;
};

/** A modal blocks the screen's SOS banner, so the dialog renders its own. */
const Dialog = ({
  title,
  visible = true,
  closesOnRespond = true,
  onClose,
  buttons,
  children,
}: DialogProps): ReactElement => {
  const insets = useSafeAreaInsets();
  const openSos = useOpenSos();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  // The two heights are rounded separately, so they can differ by 1 without overflow.
  const isScrollable = contentHeight > viewportHeight + 1;

  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      aria-label={title}
      onRequestClose={() => onClose()}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, {paddingTop: insets.top}]}>
        {openSos.length > 0 && (
          <SosBanner
            alerts={openSos}
            onRespond={closesOnRespond ? onClose : undefined}
          />
        )}
        <View style={[styles.cardArea, {marginBottom: insets.bottom}]}>
          <View style={styles.card}>
            <AppText
              role="heading"
              variant="title"
              centred
              style={styles.header}>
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
            <Cluster
              style={[styles.footer, isScrollable && styles.footerShadow]}>
              {buttons}
            </Cluster>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  cardArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.l,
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
