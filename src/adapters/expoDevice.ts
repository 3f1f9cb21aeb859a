import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Linking } from 'react-native';
import type { DisplayFormat } from '../domain/format/displayFormat';
import type { Device } from '../services/device';

const REGIONS_WITH_MILES = ['US', 'GB', 'PR'];

const HAPTIC_FUNCTIONS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

/** Haptics and the wake lock are optional hardware features, so their failure is not reported. */
function ignoreError(): void {}

function getRegionalFormat(): DisplayFormat {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    distanceUnit: REGIONS_WITH_MILES.includes(locale.regionCode ?? '') ? 'mile' : 'kilometer',
    temperatureUnit: locale.temperatureUnit ?? 'celsius',
    hourCycle: calendar.uses24hourClock ? '24' : '12',
  };
}

export function createExpoDevice(): Device {
  // By default NetInfo polls a third-party address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    name: modelName ?? 'Phone',
    appVersion: Constants.expoConfig?.version ?? '',
    getRegionalFormat,
    createRandomId: () => randomUUID(),
    playHaptic: (type) => void HAPTIC_FUNCTIONS[type]().catch(ignoreError),
    keepScreenAwake() {
      const tag = randomUUID();
      const activation = activateKeepAwakeAsync(tag);
      activation.catch(ignoreError);
      return () => void activation.then(() => deactivateKeepAwake(tag)).catch(ignoreError);
    },
    async copyText(text) {
      await setStringAsync(text);
    },
    async openUrl(url) {
      await Linking.openURL(url);
    },
    openSystemSettings: () => Linking.openSettings(),
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        // iOS reports `inactive` while a system sheet covers the app, which keeps running.
        if (state !== 'inactive') listener(state === 'active');
      });
      return () => subscription.remove();
    },
    subscribeToConnectivity: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
