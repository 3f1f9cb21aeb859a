import type { DataDeletionScope, LinkedDevice } from '../../protocol/devices';
import type { PullResponse, PushResult } from '../../protocol/sync';

/** Sync and pairing. It sends nothing until a function is called; a failure rejects with a `BackendError`. */
export interface Backend {
  /** Idempotent. Until it has succeeded, the functions for records and devices reject with `not_linked`. */
  enableSync(): Promise<void>;
  pullRecords(cursor: string | null): Promise<PullResponse>;
  /** Returns one result per record, in the same order. */
  pushRecords(records: readonly unknown[]): Promise<PushResult[]>;
  createPairingCode(): Promise<string>;
  redeemPairingCode(code: string): Promise<void>;
  listLinkedDevices(): Promise<LinkedDevice[]>;
  unlinkDevice(deviceId: string): Promise<void>;
  /** Deletes the synced records and links, and with `all` also the vehicle data of the signed-in address. */
  deleteServerData(scope: DataDeletionScope): Promise<void>;
}
