import type { DisplayFormat } from '../domain/format/displayFormat';

export type Unsubscribe = () => void;

export interface Device {
  /** The model name, such as "iPhone 17". */
  readonly name: string;
  readonly appVersion: string;
  /** The units and hour cycle of the phone's region. */
  getRegionalFormat(): DisplayFormat;
  /** Returns a UUID from a secure random source. */
  createRandomId(): string;
  playHaptic(type: 'selection' | 'success' | 'warning'): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): Unsubscribe;
  copyText(text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
  subscribeToForeground(listener: (isInForeground: boolean) => void): Unsubscribe;
  /** Calls `listener` with the current state, then with every change. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe;
}
