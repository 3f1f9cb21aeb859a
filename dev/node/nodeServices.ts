import { systemClock } from '../../src/adapters/systemClock';
import type { Services } from '../../src/services/services';
import { createKeyValueSecureStorage } from '../keyValueSecureStorage';
import { createMemoryKeyValueStore } from './memoryKeyValueStore';
import { createNodeContainerFiles } from './nodeContainerFiles';
import { createNodeDevice } from './nodeDevice';
import { createNodeExternalStorage } from './nodeExternalStorage';

/** Returns a service whose every function throws, so that an unexpected call is reported by name. */
function createUnavailableService<Service extends object>(serviceName: string): Service {
  return new Proxy({} as Service, {
    get: (_target, functionName) => () => {
      throw new Error(`${serviceName}.${String(functionName)} is unavailable in Node: pass an override`);
    },
  });
}

/** Services for scripts, benchmarks and tests: real files in `containerDirectory` and records in memory. */
export function createNodeServices(containerDirectory: string, overrides: Partial<Services> = {}): Services {
  return {
    archiver: createUnavailableService('archiver'),
    backend: null,
    backgroundTask: createUnavailableService('backgroundTask'),
    billing: createUnavailableService('billing'),
    clock: systemClock,
    device: createNodeDevice(),
    externalStorage: createNodeExternalStorage(() => null),
    files: createNodeContainerFiles(containerDirectory),
    frameExtractor: createUnavailableService('frameExtractor'),
    hardwareKeyboard: { subscribeToKeys: () => () => undefined },
    hubNetwork: createUnavailableService('hubNetwork'),
    keyValueStore: createMemoryKeyValueStore(),
    photoLibrary: createUnavailableService('photoLibrary'),
    satelliteMap: null,
    secureStorage: createKeyValueSecureStorage(createMemoryKeyValueStore()),
    sharing: createUnavailableService('sharing'),
    supportUrl: null,
    vehicleData: null,
    videoExporter: createUnavailableService('videoExporter'),
    videoPlayers: createUnavailableService('videoPlayers'),
    ...overrides,
  };
}
