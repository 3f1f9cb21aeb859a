import type { TransferOptions } from '../domain/files/fileLocation';

export type ExternalDirectory = {
  /** Opaque value that restores access after a relaunch. Store the latest one. */
  bookmark: string;
  /** Valid during this process. */
  uri: string;
  name: string;
};

export type ExternalEntry = {
  name: string;
  isDirectory: boolean;
  /** Cannot be derived from the parent's: Android addresses documents by identifier. */
  uri: string;
  /** Null if the provider reports no size. */
  sizeBytes: number | null;
};

/** Read-only access to USB drives and cloud directories. Every failure is a `StorageError`. */
export interface ExternalStorage {
  /** Returns null if the user dismisses the picker. */
  pickDirectory(): Promise<ExternalDirectory | null>;
  /** Rejects with `sourceUnavailable` if the directory is absent and `accessDenied` if access is revoked. */
  resolveDirectory(bookmark: string): Promise<ExternalDirectory>;
  /** Downloads no cloud file. An unplugged drive can list as empty on Android. */
  listDirectory(directoryUri: string): Promise<ExternalEntry[]>;
  /**
   * Copies a file, downloading it first if it is in the cloud. `sourceUri` can also be a container file.
   * `destinationUri` comes from `ContainerFiles.getUri`, and its parent directory exists.
   */
  copyFile(sourceUri: string, destinationUri: string, options: TransferOptions): Promise<void>;
}
