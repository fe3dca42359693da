import type {NavigationState} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import {useWatchedEvent} from '../../api/eventQueries';
import {usePorts} from '../../contexts/PortsContext';
import type {CommitteeRoutes} from '../../screens/committee/routes';
import {useStaffStore} from '../../stores/staffStore';
import {colors, gradient} from '../../theme';
import AlertsPanel from './alerts/AlertsPanel';
import CheckpointsPanel from './field/CheckpointsPanel';
import ParticipantList from './field/ParticipantList';
import RollCallPanel from './field/RollCallPanel';
import MapPanel from './map/MapPanel';
import Notices from './Notices';
import {tabOf} from './TabBar';
import {useWide} from '../useWide';
import WallColumn from './WallColumn';
import WallHeader from './WallHeader';

/** Below this, a fourth column would leave the map no room. */
const FOUR_COLUMNS_FROM = 1270;

type WallProps = {state: NavigationState; children: ReactNode};

/**
 * On a wide screen, sets the live panels side by side around the stack, where they
 * keep their zoom and scroll as screens change. The stack then shows only
 * Participant Detail, as a column, and the organiser's screens.
 */
const Wall = ({state, children}: WallProps): ReactElement => {
  const {Gradient} = usePorts();
  const {width} = useWindowDimensions();
  const signedIn = useStaffStore(({token}) => token !== null);
  const wide = useWide() && signedIn;
  const event = useWatchedEvent();

  const {name, params} = state.routes[state.index];
  const selectedId =
    name === 'ParticipantDetail'
      ? (params as CommitteeRoutes[typeof name]).participantId
      : undefined;
  const tab = selectedId ? 'LiveMap' : tabOf(name);
  const live = wide && tab !== 'Events' ? event : undefined;
  const columnWidth = Math.round(Math.min(400, Math.max(300, width * 0.22)));
  const detailColumn = [styles.detail, {width: columnWidth + 40}];
  const showsAlerts =
    tab !== 'Participants' && (!selectedId || width >= FOUR_COLUMNS_FROM);

  // The stack stays mounted at every width, so that rotating a tablet preserves form state.
  return (
    <Gradient colors={gradient} style={styles.fill}>
      <SafeAreaView edges={wide ? undefined : []} style={styles.fill}>
        {wide && <Notices />}
        {wide && <WallHeader event={event} tab={tab} />}
        <View style={styles.columns}>
          {live && tab !== 'Alerts' && (
            <WallColumn
              title="Participants"
              width={tab === 'LiveMap' ? columnWidth : undefined}>
              <ParticipantList event={live} selectedId={selectedId} />
            </WallColumn>
          )}
          {live && tab === 'Participants' && (
            <>
              <WallColumn title="Roll call">
                <RollCallPanel event={live} />
              </WallColumn>
              <WallColumn title="Checkpoints">
                <CheckpointsPanel event={live} />
              </WallColumn>
            </>
          )}
          {live && tab !== 'Participants' && (
            <View style={styles.map}>
              <MapPanel key={live.id} event={live} selectedId={selectedId} />
            </View>
          )}
          <View
            style={
              !live ? styles.fill : selectedId ? detailColumn : styles.gone
            }>
            <SafeAreaProvider>{children}</SafeAreaProvider>
          </View>
          {live && showsAlerts && (
            <WallColumn
              title="Alerts"
              width={tab === 'Alerts' ? columnWidth + 60 : columnWidth}>
              <AlertsPanel
                event={live}
                tabs={['urgent', 'stale', 'resolved']}
              />
            </WallColumn>
          )}
          {live && tab === 'Alerts' && (
            <WallColumn title="Log and messages" width={columnWidth + 60}>
              <AlertsPanel event={live} tabs={['log', 'messages']} />
            </WallColumn>
          )}
        </View>
      </SafeAreaView>
    </Gradient>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  gone: {display: 'none'},
  columns: {flex: 1, flexDirection: 'row'},
  map: {
    flex: 1,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.tabBar,
  },
  detail: {borderRightWidth: 1, borderColor: colors.tabBar},
});

export default Wall;
