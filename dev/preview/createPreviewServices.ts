import { createBackendVehicleData } from '../../src/adapters/backend/backendVehicleData';
import { createHttpBackend } from '../../src/adapters/backend/httpBackend';
import { createExpoDevice } from '../../src/adapters/expoDevice';
import { createMmkvKeyValueStore } from '../../src/adapters/mmkvKeyValueStore';
import { systemClock } from '../../src/adapters/systemClock';
import type { KeyValueStore } from '../../src/services/keyValueStore';
import type { Services } from '../../src/services/services';
import { createFakeBilling } from '../fakeBilling';
import { createKeyValueSecureStorage } from '../keyValueSecureStorage';
import { createPreviewBackgroundTask } from './export/previewBackgroundTask';
import { createWebCodecsVideoExporter } from './export/webCodecsVideoExporter';
import { createPreviewArchiver } from './files/previewArchiver';
import { createPreviewContainerFiles } from './files/previewContainerFiles';
import { createPreviewExternalStorage } from './files/previewExternalStorage';
import { createPreviewPhotoLibrary } from './files/previewPhotoLibrary';
import { createPreviewSharing } from './files/previewSharing';
import { createLoopbackHubNetwork } from '../hub/loopbackHubNetwork';
import type { PreviewConfig } from './previewConfig';
import { previewKeyboard } from './previewKeyboard';
import { openPreviewKeyValueStore } from './previewKeyValueStore';
import { createPreviewFrameExtractor } from './video/previewFrameExtractor';
import { createPreviewVideoPlayers } from './video/previewVideoPlayers';

const CONTAINER_ID_KEY = 'preview/containerId';

function getOrCreateContainerId(keyValueStore: KeyValueStore): string {
  const containerId = keyValueStore.getString(CONTAINER_ID_KEY) ?? crypto.randomUUID();
  keyValueStore.setString(CONTAINER_ID_KEY, containerId);
  return containerId;
}

export async function createPreviewServices(config: PreviewConfig): Promise<Services> {
  const keyValueStore = await openPreviewKeyValueStore(createMmkvKeyValueStore());
  const secureStorage = createKeyValueSecureStorage(keyValueStore);
  const files = createPreviewContainerFiles(
    config,
    config.containerId ?? getOrCreateContainerId(keyValueStore),
  );
  const device = {
    ...createExpoDevice(),
    openSystemSettings: async () => window.alert("On a phone, this opens the app's page in Settings."),
  };
  const backend = config.backendUrl
    ? createHttpBackend({ baseUrl: config.backendUrl, secureStorage, deviceName: device.name })
    : null;

  return {
    archiver: createPreviewArchiver(files),
    backend,
    backgroundTask: createPreviewBackgroundTask(),
    billing: createFakeBilling({ accountStore: keyValueStore, initialSource: config.ownedSource }),
    clock: { ...systemClock, getEpochMs: () => systemClock.getEpochMs() + (config.clockOffsetMs ?? 0) },
    device,
    externalStorage: createPreviewExternalStorage(config),
    files,
    frameExtractor: createPreviewFrameExtractor(files),
    hardwareKeyboard: previewKeyboard,
    hubNetwork: createLoopbackHubNetwork(files, config.hubUrls, !config.isLocalNetworkDenied),
    keyValueStore,
    photoLibrary: createPreviewPhotoLibrary(files, config.photoPermission ?? 'granted'),
    satelliteMap: null,
    secureStorage,
    sharing: createPreviewSharing(files),
    supportUrl: config.backendUrl,
    vehicleData: backend && createBackendVehicleData(backend),
    videoExporter: createWebCodecsVideoExporter(files),
    videoPlayers: createPreviewVideoPlayers(),
  };
}
