import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Alert} from '../../../../core/api/alerts';
import type {StaffEvent} from '../../../../core/api/events';
import {agoText, spanText} from '../../../../core/format';
import {
  alertPlaceLines,
  describeMovement,
  resolutionLines,
} from '../../../live/alertWords';
import {useRunner} from '../../../live/useField';
import {markerWords} from '../../../live/words';
import {colors, radii, shadow, space, tones} from '../../../theme';
import AppText from '../../AppText';
import Icon from '../../Icon';
import Tappable from '../../Tappable';
import StateChips from '../StateChips';
import {useOpenParticipant} from '../useOpenParticipant';
import AlertButtons from './AlertButtons';

type AlertCardProps = {
  event: StaffEvent;
  alert: Alert;
  now: number;
  /** For someone in a silent stretch who should have come out of it by then. */
  overdueSince?: number;
  /** For the buttons of an unresolved alert. */
  positionKey?: string;
};

const AlertCard = ({
  event,
  alert,
  now,
  overdueSince,
  positionKey = '',
}: AlertCardProps): ReactElement => {
  const openParticipant = useOpenParticipant();
  const resolved = alert.state === 'resolved';
  const sos = alert.type === 'sos' && !resolved;
  const fix = useRunner(alert.participantId)?.fix ?? null;
  const movement = resolved ? null : describeMovement(alert, fix);
  return (
    <View
      role="group"
      aria-label={`${markerWords[alert.type]}: ${alert.bib} ${alert.name}`}
      style={[styles.card, sos && styles.sos]}>
      <Tappable onPress={() => openParticipant(alert.participantId)}>
        <View style={[styles.line, styles.top]}>
          <StateChips marker={alert.type} />
          <AppText variant="caption">
            {agoText(now - Date.parse(alert.raisedAt))}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText variant="heading" numberOfLines={2} style={styles.name}>
            <AppText variant="heading" color={colors.navy}>
              {alert.bib}
            </AppText>{' '}
            {alert.name}
          </AppText>
          <Icon name="angle-right" size={22} />
        </View>
        {overdueSince !== undefined && (
          <AppText variant="label" color={colors.danger}>
            Overdue by {spanText(now - overdueSince)}
          </AppText>
        )}
        <AppText variant="caption">
          {alertPlaceLines(alert, event, now).join('\n')}
        </AppText>
        {movement && <AppText variant="label">{movement}</AppText>}
      </Tappable>
      {resolved ? (
        <AppText variant="label">
          {resolutionLines(alert, event).join('\n')}
        </AppText>
      ) : (
        // The list reuses this card for other alerts, which must not inherit its errors.
        <AlertButtons
          key={alert.id}
          alert={alert}
          positionKey={positionKey}
          resolveLabel="Resolve"
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: space.s,
    margin: space.xs,
    padding: 10,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.row,
    backgroundColor: colors.row,
    ...shadow,
  },
  sos: {borderColor: tones.danger.ink, backgroundColor: tones.danger.tint},
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
  top: {flexWrap: 'wrap', marginBottom: space.xs},
  name: {flex: 1},
});

export default AlertCard;
