import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '../domain/overlay/colors';
import { EditorScreen } from '../features/editor/EditorScreen';
import { EvidenceScreen } from '../features/evidence/EvidenceScreen';
import { ExportHistoryScreen } from '../features/export/ExportHistoryScreen';
import { ExportJobScreen } from '../features/export/ExportJobScreen';
import { ExportScreen } from '../features/export/ExportScreen';
import { HubImportScreen } from '../features/hub/HubImportScreen';
import { HubSettingsScreen } from '../features/hub/HubSettingsScreen';
import { CloudImportScreen } from '../features/import/CloudImportScreen';
import { DriveImportScreen } from '../features/import/DriveImportScreen';
import { PhotosImportScreen } from '../features/import/PhotosImportScreen';
import { LibraryScreen } from '../features/library/LibraryScreen';
import { ProScreen } from '../features/pro/ProScreen';
import { RecapScreen } from '../features/recap/RecapScreen';
import { AboutScreen } from '../features/settings/AboutScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { StorageSettingsScreen } from '../features/settings/StorageSettingsScreen';
import { SyncSettingsScreen } from '../features/settings/SyncSettingsScreen';
import { VehicleDataSettingsScreen } from '../features/settings/VehicleDataSettingsScreen';
import { motion } from '../ui/tokens';
import { PlayerWithLibrary } from './PlayerWithLibrary';
import type { RouteParams } from './routes';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

const Stack = createNativeStackNavigator<RouteParams>();

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.background,
    card: colors.background,
    primary: colors.accent,
  },
};

const REDUCED_MOTION_OPTIONS = { animation: 'fade', animationDuration: motion.reducedMotionMs } as const;

export function AppNavigator(): ReactNode {
  const motionOptions = useReducedMotion() ? REDUCED_MOTION_OPTIONS : {};
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, ...motionOptions }}
        screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      >
        <Stack.Screen name="Library" component={LibraryScreen} />
        {/* The source tabs replace one import screen with another, which a cross-fade presents as one screen. */}
        <Stack.Group screenOptions={{ animation: 'fade', animationDuration: motion.toggleMs }}>
          <Stack.Screen name="DriveImport" component={DriveImportScreen} />
          <Stack.Screen name="HubImport" component={HubImportScreen} />
          <Stack.Screen name="CloudImport" component={CloudImportScreen} />
          <Stack.Screen name="PhotosImport" component={PhotosImportScreen} />
        </Stack.Group>
        {/* A swipe from the screen's edge would conflict with scrubbing and dragging. */}
        <Stack.Screen name="Player" component={PlayerWithLibrary} options={{ gestureEnabled: false }} />
        <Stack.Group
          screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false, ...motionOptions }}
        >
          <Stack.Screen name="Recap" component={RecapScreen} />
          <Stack.Screen name="Editor" component={EditorScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="ExportJob" component={ExportJobScreen} />
          <Stack.Screen name="Evidence" component={EvidenceScreen} />
          <Stack.Screen name="Pro" component={ProScreen} />
        </Stack.Group>
        <Stack.Screen name="ExportHistory" component={ExportHistoryScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="VehicleDataSettings" component={VehicleDataSettingsScreen} />
        <Stack.Screen name="SyncSettings" component={SyncSettingsScreen} />
        <Stack.Screen name="HubSettings" component={HubSettingsScreen} />
        <Stack.Screen name="StorageSettings" component={StorageSettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
