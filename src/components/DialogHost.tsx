import {useEffect, useRef} from 'react';
import type {ReactElement} from 'react';
import {KeyboardAvoidingView, Modal, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDialogStore} from '../stores/dialogStore';
import {colors, space} from '../theme';
import SosBanners from './committee/SosBanners';
import DialogCard from './DialogCard';

/**
 * Shows the newest dialog, and the SOS banners that the modal would block. All dialogs share
 * one `Modal`: when iOS dismisses two in one commit, one can stay and block every touch.
 */
const DialogHost = (): ReactElement | null => {
  const insets = useSafeAreaInsets();
  const dialogs = Object.entries(useDialogStore());
  const [topId, topDialog] = dialogs.at(-1) ?? [];

  // `Modal` moves keyboard focus only as it opens.
  const cardArea = useRef<View>(null);
  const previousTopId = useRef(topId);
  useEffect(() => {
    if (previousTopId.current !== undefined) {
      cardArea.current?.focus();
    }
    previousTopId.current = topId;
  }, [topId]);

  if (!topDialog) {
    return null;
  }

  const handleRespond = (): void => {
    for (const [, dialog] of dialogs) {
      if (!dialog.hasUnsavedInput) {
        dialog.onClose();
      }
    }
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={topDialog.title}
      onRequestClose={() => topDialog.onClose()}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, {paddingTop: insets.top}]}>
        <SosBanners onRespond={handleRespond} />
        <View
          ref={cardArea}
          tabIndex={-1}
          style={[styles.cardArea, {marginBottom: insets.bottom}]}>
          {dialogs.map(([id, dialog]) => (
            <DialogCard key={id} dialog={dialog} isHidden={id !== topId} />
          ))}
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
    outlineWidth: 0,
  },
});

export default DialogHost;
