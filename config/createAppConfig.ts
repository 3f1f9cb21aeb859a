import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';
import type { BuildSettings } from '../src/adapters/buildSettings';
import { colors } from '../src/domain/overlay/colors';
import type { BuildEnvironment } from './buildEnvironment';

const PHOTOS_READ_TEXT = 'Import the videos that you choose from your photo library.';
const PHOTOS_ADD_TEXT = 'Save exported videos and frames to your photo library.';
const LOCAL_NETWORK_TEXT = 'Find your dashcam hub on your Wi-Fi network and download footage from it.';

const REQUIRED_REASON_APIS = {
  // Checks and shows the free space before an import or an export.
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1', '85F4.1'],
  // Reads the metadata of files in the container and in directories that the user picked.
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

/** Sent to the backend only after the user turns on sync or signs in for vehicle data. */
const COLLECTED_DATA_TYPES = ['EmailAddress', 'DeviceID', 'OtherUserContent'];

function createIosConfig(environment: BuildEnvironment): ExpoConfig['ios'] {
  return {
    bundleIdentifier: environment.APP_IDENTIFIER,
    buildNumber: String(environment.BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      BGTaskSchedulerPermittedIdentifiers: [`${environment.APP_IDENTIFIER}.export.*`],
      UIBackgroundModes: ['processing'],
      NSLocalNetworkUsageDescription: LOCAL_NETWORK_TEXT,
      NSBonjourServices: ['_http._tcp'],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASON_APIS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: (environment.BACKEND_URL ? COLLECTED_DATA_TYPES : []).map((type) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  };
}

/** modules/video-exporter declares the foreground service and its permissions in its own manifest. */
function createAndroidConfig(environment: BuildEnvironment): ExpoConfig['android'] {
  return {
    package: environment.APP_IDENTIFIER,
    versionCode: environment.BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-icon.png',
      monochromeImage: './assets/icons/adaptive-icon.png',
      backgroundColor: colors.background,
    },
    permissions: ['android.permission.ACCESS_LOCAL_NETWORK'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  };
}

function createPlugins(environment: BuildEnvironment): ExpoConfig['plugins'] {
  return [
    // A hub serves plain HTTP at an address that is not known in advance.
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    'expo-iap',
    [
      'expo-image-picker',
      { photosPermission: PHOTOS_READ_TEXT, cameraPermission: false, microphonePermission: false },
    ],
    [
      'expo-media-library',
      { photosPermission: PHOTOS_READ_TEXT, savePhotosPermission: PHOTOS_ADD_TEXT, granularPermissions: [] },
    ],
    // Its backup rules include only shared preferences, which keeps footage out of device transfers too.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
    [
      'expo-splash-screen',
      { image: './assets/icons/splash-icon.png', imageWidth: 120, backgroundColor: colors.background },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: environment.GOOGLE_MAPS_API_KEY }],
  ];
}

/** The part of the config that the app reads at run time. It refers to no file. */
export function createRuntimeConfig(environment: BuildEnvironment): ExpoConfig {
  const buildSettings: BuildSettings = {
    backendUrl: environment.BACKEND_URL,
    supportUrl: environment.SUPPORT_URL,
    hasGoogleMapsKey: environment.GOOGLE_MAPS_API_KEY !== undefined,
    legacyCutoffBuildNumber: environment.LEGACY_CUTOFF_BUILD_NUMBER,
    legacyProductId: environment.LEGACY_PRODUCT_ID,
  };
  return {
    name: 'Dashcam Viewer',
    slug: 'dashcam-video-viewer',
    version,
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'dark',
    backgroundColor: colors.background,
    extra: { buildSettings },
  };
}

export function createAppConfig(environment: BuildEnvironment): ExpoConfig {
  return {
    ...createRuntimeConfig(environment),
    icon: './assets/icons/icon.png',
    ios: createIosConfig(environment),
    android: createAndroidConfig(environment),
    plugins: createPlugins(environment),
  };
}
