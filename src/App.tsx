import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import type {ReactElement} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {createStaffApi} from './api/staffApi';
import {queryClient} from './api/staffQueries';
import CrashGuard from './components/CrashGuard';
import {PortsContext} from './contexts/PortsContext';
import {StaffApiContext} from './contexts/StaffApiContext';
import {TrackerContext} from './contexts/TrackerContext';
import AppStack from './navigation/AppStack';
import type {AppPorts} from './platform/ports';
import {restoreStaffSession} from './stores/staffStore';
import type {Tracker} from './tasks/tracker';

type AppProps = {
  ports: AppPorts;
  /** A browser console has none, and so no participant screens. */
  tracker?: Tracker;
};

const App = ({ports, tracker}: AppProps): ReactElement => {
  const staffApi = useMemo(() => createStaffApi(ports), [ports]);

  useEffect(() => {
    void restoreStaffSession(ports);
  }, [ports]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="dark-content" />
        <QueryClientProvider client={queryClient}>
          <PortsContext value={ports}>
            <StaffApiContext value={staffApi}>
              <TrackerContext value={tracker}>
                <CrashGuard>
                  <AppStack />
                </CrashGuard>
              </TrackerContext>
            </StaffApiContext>
          </PortsContext>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
