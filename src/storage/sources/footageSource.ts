import type { TransferOptions } from '../../domain/files/fileLocation';
import { hasStorageErrorCode } from '../../domain/files/storageError';
import type { ListedDirectory } from '../../domain/import/listing';
import type { SourceKind } from '../../domain/recording/eventSummary';

export type ListingVisitor = {
  /** The listing continues when the promise resolves. */
  onDirectory: (directory: ListedDirectory) => Promise<void>;
  onUnreadableDirectory: () => void;
};

/** Read-only access to a drive, a cloud directory or a hub. Every failure is a `StorageError`. */
export interface FootageSource {
  readonly rootId: string;
  readonly kind: SourceKind;
  /** Checks that the source is reachable now, and discards what was cached about its content. */
  connect(): Promise<void>;
  /** Reports each directory after its descendants, and reads no file. */
  listDirectories(visitor: ListingVisitor, signal: AbortSignal): Promise<void>;
  /** Returns null for an absent file. */
  getFileSize(filePath: string): Promise<number | null>;
  /** `destinationPath` is a container path whose parent directory exists. */
  copyFile(filePath: string, destinationPath: string, options: TransferOptions): Promise<void>;
  /** Returns a uri that can be read in place. Null for a source where reading one byte downloads the file. */
  readonly getLocalUri: ((filePath: string) => Promise<string>) | null;
}

/** Whether `error` concerns one file, such as one on a bad sector, provided that `source` still connects. */
export function isSingleFileError(source: FootageSource, error: unknown): boolean {
  const isUnreadable =
    hasStorageErrorCode(error, 'inputOutput') || hasStorageErrorCode(error, 'accessDenied');
  return hasStorageErrorCode(error, 'notFound') || (source.kind === 'drive' && isUnreadable);
}
