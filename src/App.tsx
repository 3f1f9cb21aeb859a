import { Provider } from 'jotai';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { colors } from './domain/overlay/colors';
import { AppNavigator } from './navigation/AppNavigator';
import type { Services } from './services/services';
import { createAppStore } from './storage/appStore';
import { startExportQueue } from './storage/export/startExportQueue';
import { startDownloadQueue } from './storage/hub/startDownloadQueue';
import { startLibraryMaintenance } from './storage/library/startLibraryMaintenance';
import { startEntitlementRefresh } from './storage/pro/startEntitlementRefresh';
import { startSync } from './storage/sync/startSync';
import { startSignOutRetry } from './storage/vehicleData/startSignOutRetry';
import { ToastHost } from './ui/ToastHost';

/** Work that outlives every screen. Each function returns the function that stops it. */
const BACKGROUND_WORKERS = [
  startLibraryMaintenance,
  startEntitlementRefresh,
  startExportQueue,
  startDownloadQueue,
  startSync,
  startSignOutRetry,
];

export function App({ services }: { services: Services }): ReactNode {
  const [store] = useState(() => createAppStore(services));

  useEffect(() => {
    const stopFunctions = BACKGROUND_WORKERS.map((startWorker) => startWorker(store));
    return () => stopFunctions.forEach((stopWorker) => stopWorker());
  }, [store]);

  return (
    <Provider store={store}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <StatusBar style="light" />
          <AppNavigator />
          <ToastHost />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
