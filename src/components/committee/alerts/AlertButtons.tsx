import {useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {Alert, AlertChange} from '../../../../core/api/alerts';
import {useNoticeStore} from '../../../live/noticeStore';
import {colors} from '../../../theme';
import AppText from '../../AppText';
import Button from '../../Button';
import Cluster from '../../Cluster';
import ConfirmDialog from '../../ConfirmDialog';
import Failure from '../../Failure';
import {useAlertChange} from './useAlertChange';
import {useIsSettled} from './useIsSettled';

type AlertButtonsProps = {
  alert: Alert;
  /** Must change whenever the list moves this alert on screen. */
  positionKey: string;
  resolveLabel: string;
};

const AlertButtons = ({
  alert,
  positionKey,
  resolveLabel,
}: AlertButtonsProps): ReactElement => {
  const change = useAlertChange(alert.id);
  const [sosToResolve, setSosToResolve] = useState<Alert>();
  const noticesHeight = useNoticeStore(state => state.height);
  // A press just after a move was aimed at the alert that was there before.
  const isSettled = useIsSettled([positionKey, noticesHeight].join());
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
            disabled={!isSettled}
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
          disabled={!isSettled}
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
