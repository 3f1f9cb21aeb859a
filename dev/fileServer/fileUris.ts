import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { StorageError } from '../../src/domain/files/storageError';

const FOOTAGE_FILE_PATTERN = /(\.(mp4|mov|m4v|png)|event\.json)$/i;

/** Converts between `file://` URIs and the HTTP addresses under which the browser sees the same files. */
export type FileUris = {
  toHttpUri(fileUri: string): string;
  toFileUri(httpUri: string): string;
  /** Throws unless the file is footage or lies in `dataDirectory`. */
  toReadablePath(httpUri: string): string;
};

export function createFileUris(getServerUrl: () => string, dataDirectory: string): FileUris {
  const toFileUri = (httpUri: string): string => httpUri.replace(/^.*?\/files\//, 'file:///');
  return {
    toHttpUri: (fileUri) => fileUri.replace('file://', `${getServerUrl()}/files`),
    toFileUri,
    toReadablePath(httpUri) {
      const filePath = fileURLToPath(toFileUri(httpUri));
      if (filePath.startsWith(dataDirectory + path.sep) || FOOTAGE_FILE_PATTERN.test(filePath))
        return filePath;
      throw new StorageError('accessDenied', `filePath ${filePath} is not a footage file`);
    },
  };
}
