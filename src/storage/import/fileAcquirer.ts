import { CONTAINER_ROOT_ID } from '../../domain/files/fileLocation';
import { getFileName } from '../../domain/files/filePath';
import { throwIfCancelled } from '../../domain/files/transfer';
import type { ListedFile } from '../../domain/import/listing';
import type { ImportMode } from '../../domain/import/reimportRules';
import type { StoredClip } from '../../domain/recording/manifest';
import type { ContainerFiles } from '../../services/containerFiles';
import { probeUri } from '../library/mediaAccess';
import { copySourceFile, type SourceFile } from '../sources/copySourceFile';
import { isSingleFileError, type FootageSource } from '../sources/footageSource';

export type ImportOptions = {
  mode: ImportMode;
  /** Probes the clips of a drive although they are only linked. */
  shouldProbeLinks?: boolean;
  /** Skips a source event that the library does not hold, because the user has deleted it. */
  isLimitedToLibrary?: boolean;
  /** The caller deletes it. A complete file that is already there is not copied again. */
  stagingDirectory: string;
  signal: AbortSignal;
  /**
   * Reports the bytes that were finished since the previous call: negative if a file restarts, and not
   * `isTransferred` for a file that was already there.
   */
  onBytes: (byteCount: number, isTransferred: boolean) => void;
};

/** Each function resolves to null for a file that is missing or cannot be read while its source can. */
export type FileAcquirer = {
  resolveSize(file: ListedFile): Promise<SourceFile | null>;
  /** Resolves to the staged path. */
  stageFile(file: SourceFile): Promise<string | null>;
  /** Stages a linked clip in copy mode, and probes it unless that would download a clip that stays linked. */
  acquireClip(linkedClip: StoredClip): Promise<StoredClip | null>;
};

export function createFileAcquirer(
  files: ContainerFiles,
  source: FootageSource,
  { mode, stagingDirectory, signal, onBytes }: ImportOptions,
): FileAcquirer {
  const acquiredClipsByPath = new Map<string, StoredClip | null>();

  async function skipUnlessSourceFailed(error: unknown): Promise<null> {
    throwIfCancelled(signal);
    if (!isSingleFileError(source, error)) throw error;
    await source.connect();
    return null;
  }

  async function copyToStaging(file: SourceFile): Promise<string> {
    const stagedPath = `${stagingDirectory}/${getFileName(file.filePath)}`;
    if ((await files.getFileSize(stagedPath)) === file.sizeBytes) {
      onBytes(file.sizeBytes, false);
      return stagedPath;
    }
    let reportedBytes = 0;
    const onProgress = (transferredBytes: number): void => {
      onBytes(transferredBytes - reportedBytes, true);
      reportedBytes = transferredBytes;
    };
    await copySourceFile(files, source, file, stagedPath, { signal, onProgress });
    onProgress(file.sizeBytes);
    return stagedPath;
  }

  async function readClip(clip: StoredClip): Promise<StoredClip> {
    throwIfCancelled(signal);
    const { location, sizeBytes } = clip;
    if (mode === 'copy') {
      const filePath = await copyToStaging({ filePath: location.filePath, sizeBytes });
      const probe = await probeUri(files, files.getUri(filePath));
      return { ...clip, location: { rootId: CONTAINER_ROOT_ID, filePath }, probe };
    }
    if (!source.getLocalUri) return clip;
    return { ...clip, probe: await probeUri(files, await source.getLocalUri(location.filePath)) };
  }

  return {
    async resolveSize({ filePath, sizeBytes: listedBytes }) {
      throwIfCancelled(signal);
      const sizeBytes = listedBytes ?? (await source.getFileSize(filePath));
      return sizeBytes === null ? null : { filePath, sizeBytes };
    },
    stageFile: (file) => copyToStaging(file).catch(skipUnlessSourceFailed),
    async acquireClip(linkedClip) {
      const { filePath } = linkedClip.location;
      if (!acquiredClipsByPath.has(filePath)) {
        acquiredClipsByPath.set(filePath, await readClip(linkedClip).catch(skipUnlessSourceFailed));
      }
      return acquiredClipsByPath.get(filePath) ?? null;
    },
  };
}
