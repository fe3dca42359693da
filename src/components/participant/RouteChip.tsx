import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {lengthText} from '../../../core/format';
import {isAccurate} from '../../../core/rules/offRoute';
import {useTrackerState} from '../../contexts/TrackerContext';
import type {Session} from '../../tasks/session';
import {hasGps, isLocationCut} from '../../tasks/trackerState';
import type {TrackerState} from '../../tasks/trackerState';
import {space} from '../../theme';
import AppText from '../AppText';
import Chip from '../Chip';
import Cluster from '../Cluster';

type RouteChipProps = {session: Session; now: number};

const chips = {
  on: {label: 'On route', tone: 'good', icon: 'check-circle'},
  off: {label: 'Off route', tone: 'warn', icon: 'exclamation-triangle'},
  unknown: {label: 'GPS found', tone: 'info', icon: 'location-arrow'},
  none: {label: 'No GPS', tone: 'danger', icon: 'ban'},
} satisfies Record<string, ComponentProps<typeof Chip>>;

const getChipStatus = (
  state: TrackerState,
  {refusal}: Session,
  now: number,
): [keyof typeof chips, reason: string] => {
  const {lastFix, routeStatus, routeDistanceM} = state;
  if (refusal) {
    return ['none', 'Your positions are kept until you join again.'];
  }
  if (isLocationCut(state)) {
    return ['none', 'The committee cannot see where you are.'];
  }
  if (!lastFix || !hasGps(state, now)) {
    return ['none', 'Searching. Give the phone a view of the sky.'];
  }
  if (routeStatus === 'off' && routeDistanceM !== null) {
    return ['off', `You are ${lengthText(routeDistanceM)} from the route.`];
  }
  if (state.uploadFailing) {
    return [
      routeStatus,
      'The committee cannot see you now. Your positions are sent when the signal returns.',
    ];
  }
  return isAccurate(lastFix.accuracyM)
    ? [routeStatus, 'Sharing your position with the committee.']
    : [
        routeStatus,
        `Weak GPS: right to about ${lengthText(lastFix.accuracyM)}.`,
      ];
};

const RouteChip = ({session, now}: RouteChipProps): ReactElement => {
  const state = useTrackerState();
  const [status, reason] = getChipStatus(state, session, now);
  return (
    <View style={styles.status}>
      <Cluster role="status" aria-live="polite" style={styles.chips}>
        <Chip large {...chips[status]} />
        {state.uploadFailing && (
          <Chip large label="No signal" tone="warn" icon="signal" />
        )}
      </Cluster>
      <AppText variant="strong" centred>
        {reason}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  status: {gap: space.xs},
  chips: {justifyContent: 'center'},
});

export default RouteChip;
