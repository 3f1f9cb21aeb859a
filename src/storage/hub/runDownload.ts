import { sumBy } from '../../domain/collections/sumBy';
import { throwIfCancelled } from '../../domain/files/transfer';
import type { ListedClip, ListedEvent } from '../../domain/import/listing';
import { estimateRemainingMs, measureRate } from '../../domain/import/transferRate';
import { getServices } from '../../services/services';
import { PROGRESS_INTERVAL_MS } from '../import/importJob';
import { importListedEvent, type ImportOutcome } from '../import/importListedEvent';
import type { FootageSource } from '../sources/footageSource';
import { getSource } from '../sources/getSource';
import type { StoreAccess } from '../storeAccess';
import { getStagingDirectory, type QueuedDownload } from './downloadRecords';

export type DownloadProgress = {
  totalBytes: number;
  transferredBytes: number;
  bytesPerSecond: number | null;
  remainingMs: number | null;
};

/** Asks for the sizes that teslausb's listing lacks, so that progress has a total from the start. */
async function addSizes(
  source: FootageSource,
  listedEvent: ListedEvent,
  signal: AbortSignal,
): Promise<ListedEvent> {
  const sizedEvent = [];
  for (const listed of listedEvent) {
    const clips: ListedClip[] = [];
    for (const clip of listed.clips) {
      throwIfCancelled(signal);
      clips.push({ ...clip, sizeBytes: clip.sizeBytes ?? (await source.getFileSize(clip.filePath)) });
    }
    sizedEvent.push({ ...listed, clips });
  }
  return sizedEvent;
}

/** Copies one event. After a failure its finished files stay in the staging directory for the next attempt. */
export async function runDownload(
  store: StoreAccess,
  download: QueuedDownload,
  signal: AbortSignal,
  onProgress: (progress: DownloadProgress) => void,
): Promise<ImportOutcome> {
  const { clock } = getServices(store.get);
  const source = getSource(store, download.rootId);
  await source.connect();
  const listedEvent = await addSizes(source, download.listedEvent, signal);
  const totalBytes = sumBy(
    listedEvent.flatMap((listed) => listed.clips),
    (clip) => clip.sizeBytes ?? 0,
  );
  const startMs = clock.getMonotonicMs();
  let finishedBytes = 0;
  let receivedBytes = 0;
  let publishedMs = -Infinity;

  function countBytes(byteCount: number, isTransferred: boolean): void {
    finishedBytes += byteCount;
    if (isTransferred) receivedBytes += Math.max(byteCount, 0);
    const currentMs = clock.getMonotonicMs();
    if (currentMs - publishedMs < PROGRESS_INTERVAL_MS) return;
    publishedMs = currentMs;
    const transferredBytes = Math.min(finishedBytes, totalBytes);
    const bytesPerSecond = measureRate(receivedBytes, currentMs - startMs);
    const remainingMs = estimateRemainingMs(totalBytes - transferredBytes, bytesPerSecond);
    onProgress({ totalBytes, transferredBytes, bytesPerSecond, remainingMs });
  }

  const stagingDirectory = getStagingDirectory(download.id);
  return importListedEvent(store, source, listedEvent, {
    mode: 'copy',
    stagingDirectory,
    signal,
    onBytes: countBytes,
  });
}
