import { atom, useAtomValue, type Getter } from 'jotai';
import type { Archiver } from './archiver';
import type { Backend } from './backend';
import type { BackgroundTask } from './backgroundTask';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { ContainerFiles } from './containerFiles';
import type { Device } from './device';
import type { ExternalStorage } from './externalStorage';
import type { FrameExtractor } from './frameExtractor';
import type { HardwareKeyboard } from './hardwareKeyboard';
import type { HubNetwork } from './hubNetwork';
import type { KeyValueStore } from './keyValueStore';
import type { PhotoLibrary } from './photoLibrary';
import type { SatelliteMap } from './satelliteMap';
import type { SecureStorage } from './secureStorage';
import type { Sharing } from './sharing';
import type { VehicleData } from './vehicleData';
import type { VideoExporter } from './videoExporter';
import type { VideoPlayers } from './videoPlayers';

/** Every outside dependency of the app. An entry point creates them and passes them to `registerApp`. */
export type Services = {
  archiver: Archiver;
  /** Null if the build has no backend address. */
  backend: Backend | null;
  backgroundTask: BackgroundTask;
  billing: Billing;
  clock: Clock;
  device: Device;
  externalStorage: ExternalStorage;
  files: ContainerFiles;
  frameExtractor: FrameExtractor;
  hardwareKeyboard: HardwareKeyboard;
  hubNetwork: HubNetwork;
  keyValueStore: KeyValueStore;
  photoLibrary: PhotoLibrary;
  /** Null where no map view can work. */
  satelliteMap: SatelliteMap | null;
  secureStorage: SecureStorage;
  sharing: Sharing;
  /** Null if the build has no support link. */
  supportUrl: string | null;
  /** Null if the build has no backend address. */
  vehicleData: VehicleData | null;
  videoExporter: VideoExporter;
  videoPlayers: VideoPlayers;
};

/** Set once per store, by `createAppStore`. */
export const servicesAtom = atom<Services | null>(null);

export function getServices(get: Getter): Services {
  const services = get(servicesAtom);
  if (!services) throw new Error('servicesAtom is null: create the store with createAppStore');
  return services;
}

const requiredServicesAtom = atom(getServices);

export function useServices(): Services {
  return useAtomValue(requiredServicesAtom);
}
