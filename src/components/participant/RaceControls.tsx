import {useEffect, useState} from 'react';
import type {ReactElement} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useTracker} from '../../contexts/TrackerContext';
import type {Session} from '../../tasks/session';
import {isHome, isTracking} from '../../tasks/trackerState';
import {colors, radii, shadow, space, tones} from '../../theme';
import type {Tone} from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Tappable from '../Tappable';
import SosButton from './SosButton';
import StopDialog from './StopDialog';

const STOP_SIZE = 76;

type RaceControlsProps = {session: Session; now: number};

type SosStatus = {text: string; tone: Tone};

const sosStatuses = {
  refused: {text: 'Not sent', tone: tones.danger},
  unsent: {text: 'Sending…', tone: tones.warn},
  open: {text: 'Committee alerted', tone: tones.info},
  acknowledged: {text: 'The committee has seen it', tone: tones.good},
  resolved: {text: 'SOS closed by the committee', tone: tones.quiet},
} satisfies Record<string, SosStatus>;

const sosStatusOf = ({sos, refusal}: Session): SosStatus | null =>
  sos && sosStatuses[refusal && sos.state === 'unsent' ? 'refused' : sos.state];

/** The SOS status, and the STOP and SOS buttons at opposite edges. */
const RaceControls = ({session, now}: RaceControlsProps): ReactElement => {
  const tracker = useTracker();
  const [isStopDialogOpen, setStopDialogOpen] = useState(false);
  const [secondsLeft, setSecondsLeft] = useState<number | null>(null);
  const status = sosStatusOf(session);

  useEffect(() => {
    if (status) {
      AccessibilityInfo.announceForAccessibility(status.text);
    }
  }, [status]);

  return (
    <>
      {status && (
        <View style={[styles.status, {backgroundColor: status.tone.fill}]}>
          <AppText
            variant="heading"
            color={status.tone.onFill}
            centred
            maxFontSizeMultiplier={1.5}>
            {status.text}
          </AppText>
        </View>
      )}
      <View style={styles.controls}>
        {isTracking(session) && (
          <Tappable onPress={() => setStopDialogOpen(true)} style={styles.stop}>
            <Icon name="stop" size={20} />
            <AppText
              variant="strong"
              color={colors.navy}
              maxFontSizeMultiplier={1.3}>
              STOP
            </AppText>
          </Tappable>
        )}
        <AppText
          variant={secondsLeft === null ? 'label' : 'heading'}
          maxFontSizeMultiplier={1.3}
          style={styles.hint}>
          {secondsLeft === null
            ? 'Need help?\nHold for 3 seconds'
            : `Keep holding\n${secondsLeft}`}
        </AppText>
        <SosButton onRaise={tracker.raiseSos} onCountdown={setSecondsLeft} />
      </View>
      {isStopDialogOpen && (
        <StopDialog
          midCourse={now >= session.entry.courseStartsAt && !isHome(session)}
          onClose={() => setStopDialogOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  status: {padding: space.s, borderRadius: radii.card},
  controls: {flexDirection: 'row', alignItems: 'center', gap: space.s},
  stop: {
    width: STOP_SIZE,
    height: STOP_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: STOP_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.navy,
    backgroundColor: colors.white,
    ...shadow,
  },
  hint: {flex: 1, textAlign: 'right'},
});

export default RaceControls;
