import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {agoText} from '../../../../core/format';
import {useField} from '../../../live/useField';
import {markerWords} from '../../../live/words';
import {markerTones, radii, space, tones} from '../../../theme';
import AppText from '../../AppText';
import AlertButtons from '../alerts/AlertButtons';

type ParticipantAlertsProps = {participantId: string};

/** The participant's unresolved alerts, SOS first. */
const ParticipantAlerts = ({
  participantId,
}: ParticipantAlertsProps): ReactElement[] => {
  const {board, now} = useField();
  const alerts = (board?.all ?? [])
    .filter(alert => alert.participantId === participantId)
    .sort((a, b) => Number(b.type === 'sos') - Number(a.type === 'sos'));
  const positionKey = alerts.map(({id, state}) => `${id} ${state}`).join();

  return alerts.map(alert => {
    const {ink, tint} = tones[markerTones[alert.type]];
    return (
      <View
        key={alert.id}
        style={[styles.alert, {backgroundColor: tint, borderColor: ink}]}>
        <AppText variant="strong" color={ink}>
          {markerWords[alert.type]} alert raised{' '}
          {agoText(now - Date.parse(alert.raisedAt))}
        </AppText>
        <AlertButtons
          alert={alert}
          positionKey={positionKey}
          resolveLabel={alert.type === 'sos' ? 'Mark SOS resolved' : 'Resolve'}
        />
      </View>
    );
  });
};

const styles = StyleSheet.create({
  alert: {gap: space.s, padding: 10, borderRadius: radii.card, borderWidth: 1},
});

export default ParticipantAlerts;
