import { createHash } from 'node:crypto';
import { createReadStream, existsSync, mkdirSync, statSync } from 'node:fs';
import { mkdir, open, rename, rm, statfs, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { StorageError } from '../../src/domain/files/storageError';
import type { ContainerFiles } from '../../src/services/containerFiles';
import { listNodeDirectory, openNodeByteSource } from './nodeFiles';
import { throwStorageError } from './throwStorageError';

/** Returns the absolute form of `relativePath`, and throws if that lies outside `rootDirectory`. */
export function resolveInside(rootDirectory: string, relativePath: string): string {
  const absolutePath = path.resolve(rootDirectory, relativePath);
  if (path.relative(rootDirectory, absolutePath).split(path.sep)[0] === '..') {
    throw new StorageError('accessDenied', `path ${relativePath} is outside rootDirectory ${rootDirectory}`);
  }
  return absolutePath;
}

/** The container as a directory of the computer, for scripts, tests and the preview's file server. */
export function createNodeContainerFiles(rootDirectory: string): ContainerFiles {
  mkdirSync(rootDirectory, { recursive: true });
  const resolvePath = (relativePath: string): string => resolveInside(rootDirectory, relativePath);

  async function prepareDestination(relativePath: string): Promise<string> {
    await mkdir(path.dirname(resolvePath(relativePath)), { recursive: true }).catch(throwStorageError);
    return resolvePath(relativePath);
  }

  return {
    getUri: (filePath) => pathToFileURL(resolvePath(filePath)).href,
    listDirectory: async (directoryPath) =>
      existsSync(resolvePath(directoryPath)) ? listNodeDirectory(resolvePath(directoryPath)) : [],
    getFileSize: async (filePath) => statSync(resolvePath(filePath), { throwIfNoEntry: false })?.size ?? null,
    async createDirectory(directoryPath) {
      await mkdir(resolvePath(directoryPath), { recursive: true }).catch(throwStorageError);
    },
    async moveFile(sourcePath, destinationPath) {
      await rename(resolvePath(sourcePath), await prepareDestination(destinationPath)).catch(
        throwStorageError,
      );
    },
    async adoptFile(temporaryUri, destinationPath) {
      await rename(fileURLToPath(temporaryUri), await prepareDestination(destinationPath)).catch(
        throwStorageError,
      );
    },
    async deletePath(deletedPath) {
      await rm(resolvePath(deletedPath), { recursive: true, force: true }).catch(throwStorageError);
    },
    async writeText(filePath, text) {
      await writeFile(await prepareDestination(filePath), text).catch(throwStorageError);
    },
    async openByteSink(filePath) {
      const fileHandle = await open(await prepareDestination(filePath), 'w').catch(throwStorageError);
      return {
        async writeBytes(offset, bytes) {
          await fileHandle.write(bytes, 0, bytes.length, offset).catch(throwStorageError);
        },
        close: () => fileHandle.close(),
      };
    },
    openByteSource: (uri) => openNodeByteSource(fileURLToPath(uri)),
    async computeSha256(filePath) {
      const hash = createHash('sha256');
      await pipeline(createReadStream(resolvePath(filePath)), hash).catch(throwStorageError);
      return hash.digest('hex');
    },
    async getCapacity() {
      const { bavail, blocks, bsize } = await statfs(rootDirectory);
      return { availableBytes: bavail * bsize, totalBytes: blocks * bsize };
    },
  };
}
