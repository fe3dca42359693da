import {useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {Alert, AlertChange} from '../../../../core/api/alerts';
import {colors} from '../../../theme';
import AppText from '../../AppText';
import Button from '../../Button';
import Cluster from '../../Cluster';
import ConfirmDialog from '../../ConfirmDialog';
import Failure from '../../Failure';
import {useAlertChange} from './useAlertChange';

type AlertButtonsProps = {alert: Alert; resolveLabel: string};

const AlertButtons = ({
  alert,
  resolveLabel,
}: AlertButtonsProps): ReactElement => {
  const change = useAlertChange(alert.id);
  const [sosToResolve, setSosToResolve] = useState<Alert>();
  const pending = change.isPending ? change.variables.state : null;
  const handleChange = (
    state: AlertChange['state'],
    displayedAlert: Alert = alert,
  ): void => change.mutate({state, raisedAt: displayedAlert.raisedAt});

  return (
    <>
      <Cluster>
        {alert.state === 'open' && (
          <Button
            kind={alert.type === 'sos' ? 'danger' : 'primary'}
            label="Acknowledge"
            busy={pending === 'acknowledged'}
            onPress={() => handleChange('acknowledged')}
            style={styles.grow}
          />
        )}
        {alert.state === 'acknowledged' && (
          // It takes the button's place, so that a second tap cannot land on Resolve.
          <AppText variant="caption" color={colors.body} style={styles.taken}>
            Acknowledged by {alert.acknowledgedByEmail}
          </AppText>
        )}
        <Button
          kind="secondary"
          label={resolveLabel}
          busy={pending === 'resolved'}
          // An SOS needs confirmation: a new one shifts the list, so the press may target another alert.
          onPress={() =>
            alert.type === 'sos'
              ? setSosToResolve(alert)
              : handleChange('resolved')
          }
          style={styles.resolve}
        />
      </Cluster>
      <Failure error={change.error} />
      {sosToResolve && (
        <ConfirmDialog
          title={`Resolve the SOS from ${alert.bib}?`}
          text={`This ends the call for help for all staff. Be sure that ${alert.name} is safe or has help.`}
          confirmLabel="Resolve SOS"
          onConfirm={() => handleChange('resolved', sosToResolve)}
          onClose={() => setSosToResolve(undefined)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  grow: {flexGrow: 1},
  taken: {flex: 1, minWidth: 120, alignSelf: 'center'},
  resolve: {alignSelf: 'center'},
});

export default AlertButtons;
