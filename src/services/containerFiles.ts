import type { ByteSink, ByteSource } from '../domain/files/byteSource';
import type { DirectoryEntry } from '../domain/files/fileLocation';

export type StorageCapacity = { availableBytes: number; totalBytes: number };

/**
 * The app's private storage, which is excluded from device backups. A `path` is relative to its root and
 * uses `/`. Functions that write create missing parent directories and replace an existing file.
 * Every failure is a `StorageError`.
 */
export interface ContainerFiles {
  getUri(path: string): string;
  /** Returns an empty list for an absent directory. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Returns null for an absent file. */
  getFileSize(path: string): Promise<number | null>;
  createDirectory(path: string): Promise<void>;
  /** Renames one file. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Takes over a temporary file that the photo picker returned. */
  adoptFile(temporaryUri: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its content. An absent `path` is not an error. */
  deletePath(path: string): Promise<void>;
  writeText(path: string, text: string): Promise<void>;
  /** Creates an empty file. */
  openByteSink(path: string): Promise<ByteSink>;
  /** `uri` comes from `getUri` or from `ExternalStorage`. */
  openByteSource(uri: string): Promise<ByteSource>;
  /** Returns lowercase hexadecimal. */
  computeSha256(path: string): Promise<string>;
  getCapacity(): Promise<StorageCapacity>;
}
