import { atom } from 'jotai';
import { createEvidenceProject } from '../../domain/edit/createProject';
import {
  convertRange,
  listSegmentsInRange,
  type EvidenceSelection,
} from '../../domain/evidence/evidenceSelection';
import {
  countOriginalClips,
  GENERATED_FILE_NAMES,
  planEvidence,
  VIEWING_COPY_QUALITY,
} from '../../domain/evidence/planEvidence';
import { getParentPath } from '../../domain/files/filePath';
import { StorageError } from '../../domain/files/storageError';
import { throwIfCancelled } from '../../domain/files/transfer';
import { getLocalMsAt } from '../../domain/recording/eventTimeline';
import { formatFileTimestamp } from '../../domain/recording/fileNames';
import { toLocalTimestamp } from '../../domain/time/localTimestamp';
import type { ContainerFiles } from '../../services/containerFiles';
import { getServices } from '../../services/services';
import { renderRequestToFileAtom } from '../export/exportActions';
import { EVIDENCE_STAGING_DIRECTORY, SHARED_FILES_DIRECTORY } from '../library/containerPaths';
import { listLinkedClips, prepareEventClips, type OpenedEvent } from '../library/eventAccess';
import { readEventManifests } from '../library/manifests';
import { requireOpenedEventAtom } from '../library/openedEvent';
import type { PreparationOptions } from '../library/probeStoredClips';
import type { StoreAccess } from '../storeAccess';
import { copyEvidenceFiles } from './copyEvidenceFiles';
import { createStepStarter, type EvidenceProgress } from './evidenceProgress';
import { writeDocuments } from './writeDocuments';

export type EvidencePackage = {
  path: string;
  sizeBytes: number;
  clipCount: number;
  missingFileCount: number;
};

type EvidenceRequest = {
  /** The event whose timeline `selection.range` refers to. */
  event: OpenedEvent;
  selection: EvidenceSelection;
  signal: AbortSignal;
  onProgress: (progress: EvidenceProgress) => void;
};

/** Writes the format of `sha256sum`. An archive path has only characters that need no escape. */
async function writeChecksums(
  files: ContainerFiles,
  directoryPath: string,
  archivePaths: string[],
  { signal, onProgress }: PreparationOptions,
): Promise<void> {
  const lines: string[] = [];
  for (const archivePath of [...archivePaths].sort()) {
    throwIfCancelled(signal);
    lines.push(`${await files.computeSha256(`${directoryPath}/${archivePath}`)}  ${archivePath}\n`);
    onProgress(lines.length / archivePaths.length);
  }
  await files.writeText(`${directoryPath}/${GENERATED_FILE_NAMES.checksums}`, lines.join(''));
}

async function writePackage(
  store: StoreAccess,
  request: EvidenceRequest,
  workDirectory: string,
  outputDirectory: string,
): Promise<EvidencePackage> {
  const { archiver, files } = getServices(store.get);
  const { event, selection, signal } = request;
  const { hasViewingCopy } = selection;
  const eventId = event.summary.id;
  const selectedSegments = listSegmentsInRange(event.timeline, selection.range);
  const unprobedClips = listLinkedClips(selectedSegments).filter((clip) => !clip.isProbed);
  const startStep = createStepStarter(request, {
    downloading: unprobedClips.length > 0,
    rendering: hasViewingCopy,
  });

  if (unprobedClips.length > 0)
    await prepareEventClips(store, eventId, unprobedClips, startStep('downloading'));
  const { summary, timeline } = await store.set(requireOpenedEventAtom, eventId);
  const range = convertRange(selection.range, event.timeline, timeline);
  const cameras = timeline.cameras.filter((camera) => selection.cameras.includes(camera));
  const plan = planEvidence(timeline, readEventManifests(store.get, summary), { ...selection, range });
  const { availableBytes } = await files.getCapacity();
  if (availableBytes < plan.requiredBytes) {
    throw new StorageError(
      'diskFull',
      `availableBytes ${availableBytes} < requiredBytes ${plan.requiredBytes}`,
    );
  }

  const contentDirectory = `${workDirectory}/content`;
  const copiedFiles = await copyEvidenceFiles(store, plan.files, contentDirectory, startStep('copying'));
  const clipCount = countOriginalClips(copiedFiles);
  if (clipCount === 0) throw new StorageError('notFound', `no selected clip of eventId ${eventId} exists`);
  const missingFileCount = plan.files.length - copiedFiles.length;
  const documentInput = { ...plan, files: copiedFiles, missingFileCount, kind: summary.kind };
  const archivePaths = [
    ...copiedFiles.map(({ archivePath }) => archivePath),
    ...(await writeDocuments(
      store,
      { ...documentInput, timeline, range, cameras, hasViewingCopy },
      contentDirectory,
      signal,
    )),
  ];

  if (hasViewingCopy) {
    const project = createEvidenceProject(timeline, { cameras, range });
    await store.set(renderRequestToFileAtom, {
      ...startStep('rendering'),
      request: { title: GENERATED_FILE_NAMES.viewingCopy, parts: [{ eventId, project }] },
      quality: VIEWING_COPY_QUALITY,
      outputPath: `${contentDirectory}/${GENERATED_FILE_NAMES.viewingCopy}`,
    });
    archivePaths.push(GENERATED_FILE_NAMES.viewingCopy);
  }
  await writeChecksums(files, contentDirectory, archivePaths, startStep('hashing'));

  const partialPath = `${workDirectory}/package.zip`;
  await archiver.createZip(contentDirectory, partialPath, startStep('archiving').onProgress, signal);
  const sizeBytes = (await files.getFileSize(partialPath)) ?? 0;
  const startTimestamp = toLocalTimestamp(getLocalMsAt(timeline, range.startMs));
  const path = `${outputDirectory}/Dashcam_evidence_${formatFileTimestamp(startTimestamp)}.zip`;
  throwIfCancelled(signal);
  await files.moveFile(partialPath, path);
  return { path, sizeBytes, clipCount, missingFileCount };
}

/**
 * Writes the ZIP file into the directory of shared files, which the next launch empties. A failure leaves no
 * file. Storage failures and a cancellation reject with a `StorageError`.
 */
export const createEvidencePackageAtom = atom(null, async (get, set, request: EvidenceRequest) => {
  const { device, files } = getServices(get);
  const id = device.createRandomId();
  const workDirectory = `${EVIDENCE_STAGING_DIRECTORY}/${id}`;
  const allowScreenSleep = device.keepScreenAwake();
  try {
    return await writePackage({ get, set }, request, workDirectory, `${SHARED_FILES_DIRECTORY}/${id}`);
  } finally {
    allowScreenSleep();
    // The next launch deletes what a failure here leaves.
    await files.deletePath(workDirectory).catch(() => undefined);
  }
});

export const deleteEvidencePackageAtom = atom(null, (get, _set, { path }: EvidencePackage) =>
  getServices(get).files.deletePath(getParentPath(path)),
);
