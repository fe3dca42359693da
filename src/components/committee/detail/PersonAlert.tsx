import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Alert} from '../../../../core/api/alerts';
import {agoText} from '../../../../core/format';
import {markerWords} from '../../../live/words';
import {markerTones, radii, space, tones} from '../../../theme';
import AppText from '../../AppText';
import AlertButtons from '../alerts/AlertButtons';

type PersonAlertProps = {alert: Alert; now: number};

const PersonAlert = ({alert, now}: PersonAlertProps): ReactElement => {
  const {ink, tint} = tones[markerTones[alert.type]];
  return (
    <View style={[styles.alert, {backgroundColor: tint, borderColor: ink}]}>
      <AppText variant="strong" color={ink}>
        {markerWords[alert.type]} alert raised{' '}
        {agoText(now - Date.parse(alert.raisedAt))}
      </AppText>
      <AlertButtons
        alert={alert}
        resolveLabel={alert.type === 'sos' ? 'Mark SOS resolved' : 'Resolve'}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  alert: {gap: space.s, padding: 10, borderRadius: radii.card, borderWidth: 1},
});

export default PersonAlert;
