import { randomUUID } from 'node:crypto';
import type { Device } from '../../src/services/device';

/** A device without a screen that stays connected and in the foreground. */
export function createNodeDevice(): Device {
  return {
    name: 'Computer',
    appVersion: '0.0.0',
    getRegionalFormat: () => ({ distanceUnit: 'kilometer', temperatureUnit: 'celsius', hourCycle: '12' }),
    createRandomId: () => randomUUID(),
    playHaptic: () => undefined,
    keepScreenAwake: () => () => undefined,
    copyText: async () => undefined,
    openUrl: async () => undefined,
    openSystemSettings: async () => undefined,
    subscribeToForeground: () => () => undefined,
    subscribeToConnectivity(listener) {
      listener(true);
      return () => undefined;
    },
  };
}
