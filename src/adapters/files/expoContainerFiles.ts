import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { ExternalStorageModule } from '../../../modules/external-storage/externalStorageModule';
import type { DirectoryEntry } from '../../domain/files/fileLocation';
import { getParentPath } from '../../domain/files/filePath';
import { StorageError } from '../../domain/files/storageError';
import type { ContainerFiles } from '../../services/containerFiles';
import { createByteSink, createByteSource } from './fileHandles';
import { runFileOperation } from './toStorageError';

const CREATE_DIRECTORY_OPTIONS = { intermediates: true, idempotent: true };

function describeEntry(entry: Directory | File): DirectoryEntry {
  const isDirectory = entry instanceof Directory;
  return { name: entry.name, isDirectory, sizeBytes: isDirectory ? 0 : entry.size };
}

export function createExpoContainerFiles(nativeModule: ExternalStorageModule): ContainerFiles {
  const rootDirectory = new Directory(Paths.document, 'container');
  rootDirectory.create(CREATE_DIRECTORY_OPTIONS);
  nativeModule.excludeFromBackup(rootDirectory.uri);

  function getUri(path: string): string {
    const segments = path.split('/').filter((segment) => segment !== '');
    if (segments.includes('..')) throw new StorageError('accessDenied', `path ${path} leaves the container`);
    return `${rootDirectory.uri.replace(/\/$/, '')}/${segments.map(encodeURIComponent).join('/')}`;
  }

  const getFile = (path: string): File => new File(getUri(path));
  const getDirectory = (path: string): Directory => new Directory(getUri(path));

  function prepareDestination(path: string): File {
    // `File.parentDirectory` decodes characters such as `|`, which Android's URI parser rejects.
    getDirectory(getParentPath(path)).create(CREATE_DIRECTORY_OPTIONS);
    return getFile(path);
  }

  function createEmptyFile(path: string): File {
    const file = prepareDestination(path);
    file.create({ overwrite: true });
    return file;
  }

  const adoptFile = (sourceUri: string, destinationPath: string): Promise<void> =>
    runFileOperation(() =>
      new File(sourceUri).move(prepareDestination(destinationPath), { overwrite: true }),
    );

  return {
    getUri,
    listDirectory: (path) =>
      runFileOperation(() => {
        const directory = getDirectory(path);
        return directory.exists ? directory.list().map(describeEntry) : [];
      }),
    getFileSize: (path) =>
      runFileOperation(() => {
        const file = getFile(path);
        return file.exists ? file.size : null;
      }),
    createDirectory: (path) => runFileOperation(() => getDirectory(path).create(CREATE_DIRECTORY_OPTIONS)),
    moveFile: async (sourcePath, destinationPath) => adoptFile(getUri(sourcePath), destinationPath),
    adoptFile,
    // `exists` is false for an entry of the other type.
    deletePath: (path) =>
      runFileOperation(() => [getFile(path), getDirectory(path)].find((entry) => entry.exists)?.delete()),
    writeText: (path, text) => runFileOperation(() => createEmptyFile(path).write(text)),
    openByteSink: (path) =>
      runFileOperation(() => createByteSink(createEmptyFile(path).open(FileMode.WriteOnly))),
    openByteSource: (uri) => runFileOperation(() => createByteSource(new File(uri).open(FileMode.ReadOnly))),
    computeSha256: (path) => runFileOperation(() => nativeModule.computeSha256(getUri(path))),
    getCapacity: () =>
      runFileOperation(async () => ({
        availableBytes: await nativeModule.getAvailableCapacity(),
        totalBytes: Paths.totalDiskSpace,
      })),
  };
}
