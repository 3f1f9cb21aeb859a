import Constants from 'expo-constants';
import { AppState, Platform } from 'react-native';
import { externalStorageModule } from '../../modules/external-storage/externalStorageModule';
import { hardwareKeyboardModule } from '../../modules/hardware-keyboard/hardwareKeyboardModule';
import { videoExporterModule } from '../../modules/video-exporter/videoExporterModule';
import type { Services } from '../services/services';
import { createBackendVehicleData } from './backend/backendVehicleData';
import { createHttpBackend } from './backend/httpBackend';
import { createExpoIapBilling } from './billing/expoIapBilling';
import { parseEmbeddedSettings } from './buildSettings';
import { createExpoDevice } from './expoDevice';
import { expoSecureStorage } from './expoSecureStorage';
import { createNativeBackgroundTask } from './export/nativeBackgroundTask';
import { createNativeVideoExporter } from './export/nativeVideoExporter';
import { createExpoContainerFiles } from './files/expoContainerFiles';
import { createNativeExternalStorage } from './files/nativeExternalStorage';
import { createZipArchiver } from './files/zipArchiver';
import { loadFontUris } from './fonts';
import { createPhoneHubNetwork } from './hub/phoneHubNetwork';
import { createExpoFrameExtractor } from './media/expoFrameExtractor';
import { createExpoPhotoLibrary } from './media/expoPhotoLibrary';
import { createExpoSharing } from './media/expoSharing';
import { createMmkvKeyValueStore } from './mmkvKeyValueStore';
import { createNativeHardwareKeyboard } from './nativeHardwareKeyboard';
import { NativeSatelliteMap } from './NativeSatelliteMap';
import { systemClock } from './systemClock';
import { createExpoVideoPlayers } from './video/expoVideoPlayers';

export function createPhoneServices(): Services {
  const settings = parseEmbeddedSettings(Constants.expoConfig?.extra?.buildSettings);
  const device = createExpoDevice();
  const files = createExpoContainerFiles(externalStorageModule);
  const backend = settings.backendUrl
    ? createHttpBackend({
        baseUrl: settings.backendUrl,
        secureStorage: expoSecureStorage,
        deviceName: device.name,
      })
    : null;
  const isInForeground = (): boolean => AppState.currentState === 'active';

  return {
    archiver: createZipArchiver(files),
    backend,
    backgroundTask: createNativeBackgroundTask(videoExporterModule, systemClock, isInForeground),
    billing: createExpoIapBilling(settings),
    clock: systemClock,
    device,
    externalStorage: createNativeExternalStorage(externalStorageModule),
    files,
    frameExtractor: createExpoFrameExtractor(files),
    hardwareKeyboard: createNativeHardwareKeyboard(hardwareKeyboardModule),
    hubNetwork: createPhoneHubNetwork(files),
    keyValueStore: createMmkvKeyValueStore(),
    photoLibrary: createExpoPhotoLibrary(files),
    satelliteMap: Platform.OS === 'ios' || settings.hasGoogleMapsKey ? NativeSatelliteMap : null,
    secureStorage: expoSecureStorage,
    sharing: createExpoSharing(files),
    supportUrl: settings.supportUrl ?? null,
    vehicleData: backend && createBackendVehicleData(backend),
    videoExporter: createNativeVideoExporter(videoExporterModule, loadFontUris),
    videoPlayers: createExpoVideoPlayers(),
  };
}
