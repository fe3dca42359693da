import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {HOUR_MS, MINUTE_MS} from '../../../core/clock';
import {spanText} from '../../../core/format';
import {colors} from '../../theme';
import AppText from '../AppText';
import Ring from './Ring';
import {useDialSize} from './useDialSize';

type TimerRingProps = {elapsedMs: number; bib: string};

/** The hours run past 24, as an ultra does. */
const stopwatchText = (ms: number): string =>
  `${Math.floor(ms / HOUR_MS)}:${new Date(ms).toISOString().slice(14, 19)}`;

const TimerRing = ({elapsedMs, bib}: TimerRingProps): ReactElement => {
  const durationMs = Math.max(0, elapsedMs);
  // A two-digit hour at the `figure` size overlaps the smallest ring.
  const hasLongText = durationMs >= 10 * HOUR_MS;
  return (
    <View
      accessible
      role="timer"
      aria-label={`Elapsed time: ${spanText(durationMs)}`}
      style={styles.timer}>
      <Ring
        size={useDialSize()}
        stroke={10}
        color={colors.navy}
        share={(durationMs % MINUTE_MS) / MINUTE_MS}>
        <AppText variant="caption" maxFontSizeMultiplier={1.3}>
          Elapsed
        </AppText>
        <AppText
          variant={hasLongText ? 'greeting' : 'figure'}
          maxFontSizeMultiplier={1}>
          {stopwatchText(durationMs)}
        </AppText>
        <AppText
          variant="strong"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.bib}>
          Bib {bib}
        </AppText>
      </Ring>
    </View>
  );
};

const styles = StyleSheet.create({
  timer: {alignSelf: 'center'},
  bib: {maxWidth: '65%'},
});

export default TimerRing;
