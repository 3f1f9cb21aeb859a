import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { Provider } from 'jotai';
import type { ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { AppStore } from '../../src/storage/appStore';
import { ToastHost } from '../../src/ui/ToastHost';

const Stack = createNativeStackNavigator();

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 393, height: 852 },
  insets: { top: 59, right: 0, bottom: 34, left: 0 },
};

/** Renders one screen with the app's providers. `navigationActions` records its attempts to navigate. */
export async function renderScreen(screenComponent: ComponentType<never>, store: AppStore, params?: object) {
  const navigationActions: unknown[] = [];
  await render(
    <Provider store={store}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={PHONE_METRICS}>
          <NavigationContainer onUnhandledAction={(action) => navigationActions.push(action)}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Tested" component={screenComponent} initialParams={params} />
            </Stack.Navigator>
          </NavigationContainer>
          <ToastHost />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>,
  );
  return { navigationActions };
}
