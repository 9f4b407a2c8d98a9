import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from './src/components/common/CrashBoundary';
import { ContentProvider } from './src/context/ContentContext';
import { InstallProvider } from './src/context/InstallContext';
import { LocationProvider } from './src/context/LocationContext';
import { NetworkProvider } from './src/context/NetworkContext';
import { PlannerProvider } from './src/context/PlannerContext';
import { PlaybackProvider } from './src/context/PlaybackContext';
import { QueryProvider } from './src/context/QueryProvider';
import { ServicesContext } from './src/context/ServicesContext';
import { SettingsProvider } from './src/context/SettingsContext';
import { SnackbarProvider } from './src/context/SnackbarContext';
import { SyncEffects } from './src/context/SyncEffects';
import { WalkProvider } from './src/context/WalkContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/services';

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <SettingsProvider>
            <CrashBoundary>
              <GuideApp />
            </CrashBoundary>
          </SettingsProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function GuideApp() {
  return (
    <QueryProvider>
      <NetworkProvider>
        <LocationProvider>
          <SnackbarProvider>
            <ContentProvider>
              <InstallProvider>
                <PlaybackProvider>
                  <PlannerProvider>
                    <SyncEffects />
                    <WalkProvider>
                      <RootNavigator />
                    </WalkProvider>
                  </PlannerProvider>
                </PlaybackProvider>
              </InstallProvider>
            </ContentProvider>
          </SnackbarProvider>
        </LocationProvider>
      </NetworkProvider>
    </QueryProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
