import { atom } from 'jotai';
import type { ByteSource } from '../../domain/files/byteSource';
import {
  CONTAINER_ROOT_ID,
  type FileLocation,
  type MediaReference,
  type TransferOptions,
} from '../../domain/files/fileLocation';
import { getParentPath } from '../../domain/files/filePath';
import { createSilentTransfer } from '../../domain/files/transfer';
import { addReadAhead } from '../../domain/files/readAhead';
import { probeClip, type ClipProbe } from '../../domain/mp4/probeClip';
import type { ContainerFiles } from '../../services/containerFiles';
import { getServices } from '../../services/services';
import { getSource } from '../sources/getSource';
import type { StoreAccess } from '../storeAccess';
import { fetchToCache, findCachedPath } from './streamCache';

/** Returns a uri that can be read in place. A cloud or hub file is fetched into the stream cache first. */
export async function resolveUri(
  store: StoreAccess,
  { rootId, filePath }: FileLocation,
  knownSizeBytes: number | null = null,
  options: TransferOptions = createSilentTransfer(),
): Promise<string> {
  const { files } = getServices(store.get);
  if (rootId === CONTAINER_ROOT_ID) return files.getUri(filePath);
  const source = getSource(store, rootId);
  if (source.getLocalUri) return source.getLocalUri(filePath);
  return files.getUri(await fetchToCache(store, source, filePath, knownSizeBytes, options));
}

export function requiresDownload(store: StoreAccess, { rootId, filePath }: FileLocation): boolean {
  if (rootId === CONTAINER_ROOT_ID) return false;
  const source = getSource(store, rootId);
  return source.getLocalUri === null && findCachedPath(store, source, filePath) === null;
}

export async function readFromUri<Result>(
  files: ContainerFiles,
  uri: string,
  read: (byteSource: ByteSource) => Promise<Result>,
): Promise<Result> {
  const byteSource = await files.openByteSource(uri);
  try {
    return await read(byteSource);
  } finally {
    await byteSource.close();
  }
}

/** One block holds the leading box headers of a car's clip, and a second one its `moov`. */
const PROBE_BLOCK_BYTES = 32 << 10;

export function probeUri(files: ContainerFiles, uri: string): Promise<ClipProbe> {
  return readFromUri(files, uri, (source) => probeClip(addReadAhead(source, PROBE_BLOCK_BYTES)));
}

export const resolveMediaAtom = atom(
  null,
  async (get, set, location: FileLocation): Promise<MediaReference> => ({
    uri: await resolveUri({ get, set }, location),
  }),
);

/** The caller closes the returned source. */
export const openByteSourceAtom = atom(null, async (get, set, location: FileLocation): Promise<ByteSource> =>
  getServices(get).files.openByteSource(await resolveUri({ get, set }, location)),
);

/** Writes a byte-identical copy to the container path `destinationPath`. A failure leaves no file there. */
export const copyToContainerAtom = atom(
  null,
  async (
    get,
    set,
    location: FileLocation,
    destinationPath: string,
    options: TransferOptions,
  ): Promise<void> => {
    const { externalStorage, files } = getServices(get);
    const isDownload = requiresDownload({ get, set }, location);
    const uri = await resolveUri({ get, set }, location, null, options);
    await files.createDirectory(getParentPath(destinationPath));
    try {
      const copyOptions = isDownload ? createSilentTransfer(options.signal) : options;
      await externalStorage.copyFile(uri, files.getUri(destinationPath), copyOptions);
    } catch (error) {
      await files.deletePath(destinationPath);
      throw error;
    }
  },
);
