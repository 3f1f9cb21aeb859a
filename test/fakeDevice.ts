import { createNodeDevice } from '../dev/node/nodeDevice';

/** A `Device` whose foreground and connectivity changes are triggered by the test. */
export function createFakeDevice() {
  const foregroundListeners = new Set<(isInForeground: boolean) => void>();
  const connectivityListeners = new Set<(isConnected: boolean) => void>();
  let isCurrentlyConnected = true;

  return {
    ...createNodeDevice(),
    openUrl: jest.fn(async () => undefined),
    openSystemSettings: jest.fn(async () => undefined),
    copyText: jest.fn(async () => undefined),
    subscribeToForeground(listener: (isInForeground: boolean) => void) {
      foregroundListeners.add(listener);
      return () => void foregroundListeners.delete(listener);
    },
    subscribeToConnectivity(listener: (isConnected: boolean) => void) {
      connectivityListeners.add(listener);
      listener(isCurrentlyConnected);
      return () => void connectivityListeners.delete(listener);
    },
    setForeground(isInForeground: boolean) {
      foregroundListeners.forEach((listener) => listener(isInForeground));
    },
    setConnected(isConnected: boolean) {
      isCurrentlyConnected = isConnected;
      connectivityListeners.forEach((listener) => listener(isConnected));
    },
  };
}
