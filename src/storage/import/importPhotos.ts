import { atom } from 'jotai';
import { CONTAINER_ROOT_ID } from '../../domain/files/fileLocation';
import { throwIfCancelled } from '../../domain/files/transfer';
import { parseClipName } from '../../domain/recording/fileNames';
import type { ReadableProbe, StoredClip } from '../../domain/recording/manifest';
import { createVideoEventId } from '../../domain/recording/sourceEventId';
import {
  convertEpochToLocalMs,
  toLocalTimestamp,
  type LocalTimestamp,
} from '../../domain/time/localTimestamp';
import type { PickedVideo } from '../../services/photoLibrary';
import { getServices } from '../../services/services';
import { IMPORT_STAGING_DIRECTORY } from '../library/containerPaths';
import { readManifest } from '../library/manifests';
import { probeUri } from '../library/mediaAccess';
import type { StoreAccess } from '../storeAccess';
import { commitSourceEvent } from './commitSourceEvent';
import { runImportJob, type ImportTask } from './importJob';
import { combineOutcomes, type ImportOutcome } from './importListedEvent';

/** A cut-off time, so that an implausible `creation_time` is not shown as the recording date. */
const MIN_CREATION_EPOCH_MS = Date.UTC(2000, 0, 1);

/** Keeps the name for the evidence package. iOS chooses its demuxer by the extension. */
function createSafeFileName(fileName: string): string {
  const [, stem = '', extension = 'mp4'] = /^(.*?)(?:\.(mp4|mov|m4v|3gp))?$/is.exec(fileName) ?? [];
  return `${stem.replace(/[^\w-]+/g, '_').slice(0, 100) || 'video'}.${extension}`;
}

function chooseTimestamp(
  fileName: string,
  probe: ReadableProbe | null,
  currentEpochMs: number,
): LocalTimestamp {
  const creationEpochMs = probe?.creationEpochMs ?? 0;
  const isPlausible = creationEpochMs >= MIN_CREATION_EPOCH_MS && creationEpochMs <= currentEpochMs;
  const localMs = convertEpochToLocalMs(isPlausible ? creationEpochMs : currentEpochMs);
  return parseClipName(fileName)?.timestamp ?? toLocalTimestamp(localMs);
}

async function importVideo(
  store: StoreAccess,
  filePath: string,
  fileName: string,
  signal: AbortSignal,
): Promise<ImportOutcome> {
  const { clock, files } = getServices(store.get);
  const sizeBytes = (await files.getFileSize(filePath)) ?? 0;
  const probe = await probeUri(files, files.getUri(filePath));
  const timestamp = chooseTimestamp(fileName, probe.status === 'ok' ? probe : null, clock.getEpochMs());
  if (probe.status !== 'ok') {
    await files.deletePath(filePath);
    const reason = probe.status === 'encrypted' ? 'encrypted' : 'unreadable';
    const skippedEvent = {
      key: filePath,
      startLocalTime: timestamp,
      reason,
      repairableEventId: null,
    } as const;
    return { ...combineOutcomes([]), skippedEvents: [skippedEvent] };
  }

  const id = createVideoEventId(await files.computeSha256(filePath));
  throwIfCancelled(signal);
  const clip: StoredClip = {
    // The same content under another name or date replaces the stored clip, and keeps its time.
    segmentTimestamp: readManifest(store.get, id)?.clips[0]?.segmentTimestamp ?? timestamp,
    camera: 'front',
    location: { rootId: CONTAINER_ROOT_ID, filePath },
    sizeBytes,
    probe,
    estimatedDurationMs: probe.durationMs,
    repairedCopy: null,
  };
  const origin = { kind: 'photos', name: fileName } as const;
  const sidecars = { info: null, eventJsonPath: null, thumbnailPath: null };
  await commitSourceEvent(store, { id, kind: 'imported', origin, clips: [clip], ...sidecars }, null);
  return { ...combineOutcomes([]), importedEventIds: [id] };
}

/** The picker's copies can be taken over only once, so they wait in a directory that outlives a failed task. */
async function createTask(
  store: StoreAccess,
  { temporaryUri, fileName }: PickedVideo,
  directory: string,
): Promise<ImportTask> {
  const { files } = getServices(store.get);
  const filePath = `${directory}/${createSafeFileName(fileName)}`;
  await files.adoptFile(temporaryUri, filePath);
  const sizeBytes = (await files.getFileSize(filePath)) ?? 0;
  return { sizeBytes, run: ({ signal }) => importVideo(store, filePath, fileName, signal) };
}

/** Opens the photo picker and imports the chosen videos as an import job. Resolves when the job has ended. */
export const importPhotosAtom = atom(null, async (get, set): Promise<void> => {
  const { device, files, photoLibrary } = getServices(get);
  const videos = await photoLibrary.pickVideos();
  if (videos.length === 0) return;
  const directory = `${IMPORT_STAGING_DIRECTORY}/${device.createRandomId()}`;
  const dispose = (): Promise<void> => files.deletePath(directory);
  try {
    const tasks: ImportTask[] = [];
    for (const [index, video] of videos.entries())
      tasks.push(await createTask({ get, set }, video, `${directory}/${index}`));
    await runImportJob({ get, set }, { sourceKind: 'photos', mode: 'copy', tasks, dispose });
  } catch (error) {
    await dispose();
    throw error;
  }
});
