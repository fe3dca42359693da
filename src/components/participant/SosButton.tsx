import {useEffect, useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, Vibration, View} from 'react-native';
import {
  GestureDetector,
  useLongPressGesture,
} from 'react-native-gesture-handler';
import {SECOND_MS} from '../../../core/clock';
import {colors, shadow} from '../../theme';
import AppText from '../AppText';
import ConfirmDialog from '../ConfirmDialog';
import Ring from './Ring';

const HOLD_MS = 3 * SECOND_MS;
const RING_SIZE = 104;
const DISC_SIZE = 82;

type SosButtonProps = {
  onRaise(): unknown;
  /** The whole seconds still to hold, or null once let go. A thumb hides the ring. */
  onCountdown(secondsLeft: number | null): void;
};

const SosButton = ({onRaise, onCountdown}: SosButtonProps): ReactElement => {
  const [holding, setHolding] = useState(false);
  const [heldMs, setHeldMs] = useState(0);
  const [asking, setAsking] = useState(false);

  const hold = useLongPressGesture({
    minDuration: HOLD_MS,
    // A cold or shaking hand drifts.
    maxDistance: RING_SIZE,
    shouldCancelWhenOutside: false,
    onBegin: () => setHolding(true),
    onActivate: () => {
      setHolding(false);
      onRaise();
      Vibration.vibrate();
    },
    onFinalize: () => setHolding(false),
  });

  useEffect(() => {
    if (!holding) {
      return;
    }
    const from = Date.now();
    const timer = setInterval(() => {
      const ms = Math.min(HOLD_MS - 1, Date.now() - from);
      setHeldMs(ms);
      onCountdown(Math.ceil((HOLD_MS - ms) / SECOND_MS));
    }, 30);
    return () => {
      clearInterval(timer);
      setHeldMs(0);
      onCountdown(null);
    };
  }, [holding, onCountdown]);

  // A screen reader takes over touches, so its double tap asks in place of the hold.
  const handleAsk = (): void => setAsking(true);

  return (
    <>
      <GestureDetector gesture={hold}>
        <View
          accessible
          role="button"
          aria-label="SOS"
          accessibilityHint="Alerts the race committee, after asking you"
          accessibilityActions={[{name: 'activate'}]}
          onAccessibilityAction={handleAsk}
          onAccessibilityTap={handleAsk}
          collapsable={false}>
          <Ring
            size={RING_SIZE}
            stroke={8}
            color={colors.danger}
            share={heldMs / HOLD_MS}>
            <View style={[styles.disc, holding && styles.held]}>
              <AppText
                variant="title"
                color={colors.white}
                maxFontSizeMultiplier={1.3}>
                SOS
              </AppText>
            </View>
          </Ring>
        </View>
      </GestureDetector>
      {asking && (
        <ConfirmDialog
          title="Send an SOS?"
          text="This tells the race committee that you need help."
          confirmLabel="Send SOS"
          destructive
          onConfirm={onRaise}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DISC_SIZE / 2,
    backgroundColor: colors.danger,
    ...shadow,
  },
  held: {transform: [{scale: 0.92}]},
});

export default SosButton;
