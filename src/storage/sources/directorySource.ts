import { getFileName, getParentPath, joinPath } from '../../domain/files/filePath';
import { StorageError } from '../../domain/files/storageError';
import { createSilentTransfer, throwIfCancelled } from '../../domain/files/transfer';
import { isIgnoredDirectory } from '../../domain/recording/fileNames';
import type { ExternalDirectory, ExternalEntry } from '../../services/externalStorage';
import { getServices } from '../../services/services';
import { STREAM_CACHE_DIRECTORY } from '../library/containerPaths';
import type { StoreAccess } from '../storeAccess';
import { directoryRoots, type DirectoryKind } from './directoryRoots';
import type { FootageSource, ListingVisitor } from './footageSource';

/** A drive has 3 levels. The limit ends a cycle of symbolic links. */
const MAX_DIRECTORY_DEPTH = 16;
const MAX_DIRECTORY_COUNT = 200_000;

type EntriesByName = Map<string, ExternalEntry>;

export function createDirectorySource(
  { get, set }: StoreAccess,
  rootId: string,
  kind: DirectoryKind,
): FootageSource {
  const { device, externalStorage, files } = getServices(get);
  const listingsByPath = new Map<string, EntriesByName>();

  async function resolveRoot(): Promise<ExternalDirectory> {
    const root = get(directoryRoots.getRecordAtom(rootId));
    if (!root) throw new StorageError('sourceUnavailable', `rootId ${rootId} has no record`);
    const directory = await externalStorage.resolveDirectory(root.bookmark);
    const { bookmark } = directory;
    if (bookmark !== root.bookmark) set(directoryRoots.saveRecordsAtom, [{ ...root, bookmark }]);
    return directory;
  }

  async function listEntries(directoryPath: string): Promise<EntriesByName> {
    const cachedEntries = listingsByPath.get(directoryPath);
    if (cachedEntries) return cachedEntries;
    const directory = directoryPath === '' ? await resolveRoot() : await findEntry(directoryPath);
    const entries = directory ? await externalStorage.listDirectory(directory.uri) : [];
    const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
    listingsByPath.set(directoryPath, entriesByName);
    return entriesByName;
  }

  /** A uri cannot be built from names, so each ancestor is listed. */
  async function findEntry(path: string): Promise<ExternalEntry | undefined> {
    return (await listEntries(getParentPath(path))).get(getFileName(path));
  }

  async function getFileUri(filePath: string): Promise<string> {
    const entry = await findEntry(filePath);
    if (!entry) throw new StorageError('notFound', `filePath ${filePath} is absent from rootId ${rootId}`);
    return entry.uri;
  }

  /** If the provider reports no size, the file is downloaded to measure it. */
  async function getFileSize(filePath: string): Promise<number | null> {
    const entry = await findEntry(filePath);
    if (!entry) return null;
    if (entry.sizeBytes !== null) return entry.sizeBytes;
    const temporaryPath = `${STREAM_CACHE_DIRECTORY}/${device.createRandomId()}`;
    try {
      await files.createDirectory(STREAM_CACHE_DIRECTORY);
      await externalStorage.copyFile(entry.uri, files.getUri(temporaryPath), createSilentTransfer());
      entry.sizeBytes = await files.getFileSize(temporaryPath);
      return entry.sizeBytes;
    } finally {
      await files.deletePath(temporaryPath);
    }
  }

  async function connect(): Promise<void> {
    listingsByPath.clear();
    // An unplugged drive can list as empty on Android.
    if ((await listEntries('')).size === 0) {
      throw new StorageError('sourceUnavailable', `rootId ${rootId} lists as empty`);
    }
  }

  async function listDirectories(visitor: ListingVisitor, signal: AbortSignal): Promise<void> {
    let directoryCount = 0;

    async function visitDirectory(
      directoryPath: string,
      lineage: string[],
      entries: ExternalEntry[],
    ): Promise<void> {
      // Descending names put the newest events first.
      const childNames = entries
        .filter((entry) => entry.isDirectory && !isIgnoredDirectory(entry.name))
        .map((entry) => entry.name)
        .sort()
        .reverse();
      for (const childName of childNames) {
        throwIfCancelled(signal);
        directoryCount += 1;
        const childPath = joinPath(directoryPath, childName);
        const isWithinLimits = lineage.length <= MAX_DIRECTORY_DEPTH && directoryCount <= MAX_DIRECTORY_COUNT;
        const childEntries = isWithinLimits
          ? await listEntries(childPath).catch(skipUnlessDisconnected)
          : null;
        if (childEntries)
          await visitDirectory(childPath, [...lineage, childName], [...childEntries.values()]);
        else visitor.onUnreadableDirectory();
      }
      await visitor.onDirectory({
        directoryPath,
        lineage,
        files: entries.filter((entry) => !entry.isDirectory),
      });
    }

    listingsByPath.clear();
    const { name } = await resolveRoot();
    const rootEntries = [...(await listEntries('')).values()];
    await visitDirectory('', [name], rootEntries);
    // Without this check, a drive that was unplugged midway and lists as empty would look completely scanned.
    if (rootEntries.length > 0) await connect();
  }

  async function skipUnlessDisconnected(): Promise<null> {
    await connect();
    return null;
  }

  return {
    rootId,
    kind,
    connect,
    listDirectories,
    getFileSize,
    copyFile: async (filePath, destinationPath, options) =>
      externalStorage.copyFile(await getFileUri(filePath), files.getUri(destinationPath), options),
    getLocalUri: kind === 'drive' ? getFileUri : null,
  };
}
