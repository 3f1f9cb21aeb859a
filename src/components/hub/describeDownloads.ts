import type { StorageErrorCode } from '../../domain/files/storageError';
import { formatByteSize, formatCount, formatInteger } from '../../domain/format/formatMeasurement';

import type { DownloadQueue } from '../../storage/hub/downloadQueue';
import type { DownloadProgress } from '../../storage/hub/runDownload';
import { hasImportProblems } from '../import/describeImportJob';

export type QueueDescription = {
  status: 'running' | 'paused' | 'failed' | 'completed';
  title: string;
  message: string;
};

const FAILURE_TEXTS: Partial<Record<StorageErrorCode, string>> = {
  sourceUnavailable: "The hub isn't answering.",
  accessDenied: 'The hub refused the password. Open the hub to enter it again.',
  diskFull: 'This phone is out of storage. Free up some space.',
};

export function describeDownloadFailure(errorCode: StorageErrorCode): string {
  return FAILURE_TEXTS[errorCode] ?? "A file didn't arrive complete.";
}

function describeDownloadProgress(progress: DownloadProgress | null): string {
  if (!progress) return 'Connecting…';
  const { transferredBytes, totalBytes, bytesPerSecond } = progress;
  return [
    `${formatByteSize(transferredBytes)} of ${formatByteSize(totalBytes)}`,
    bytesPerSecond !== null && `${formatByteSize(bytesPerSecond)}/s`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function getDownloadFraction(progress: DownloadProgress | null): number {
  return progress && progress.totalBytes > 0 ? progress.transferredBytes / progress.totalBytes : 0;
}

/** Returns null if there is nothing to report. */
export function describeQueue({
  downloads,
  isPaused,
  active,
  errorCodesById,
  outcome,
}: DownloadQueue): QueueDescription | null {
  const countText = formatCount(downloads.length, 'event');
  if (downloads.length === 0) {
    if (!outcome) return null;
    const title = `${formatCount(outcome.importedEventIds.length, 'event')} downloaded`;
    const message = hasImportProblems(outcome)
      ? 'Some footage needs your attention.'
      : 'Ready to watch in your library.';
    return { status: 'completed', title, message };
  }
  if (isPaused) return { status: 'paused', title: 'Downloads paused', message: `${countText} waiting` };
  const errorCodes = downloads.flatMap(({ id }) => errorCodesById.get(id) ?? []);
  if (errorCodes[0] && errorCodes.length === downloads.length) {
    return {
      status: 'failed',
      title: `${countText} not downloaded`,
      message: describeDownloadFailure(errorCodes[0]),
    };
  }
  const waitingCount = downloads.length - errorCodes.length - 1;
  return {
    status: 'running',
    title: waitingCount > 0 ? `Downloading · ${formatInteger(waitingCount)} waiting` : 'Downloading 1 event',
    message: describeDownloadProgress(active?.progress ?? null),
  };
}
