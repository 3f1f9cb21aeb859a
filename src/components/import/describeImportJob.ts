import type { StorageErrorCode } from '../../domain/files/storageError';
import { formatByteSize, formatCount, formatInteger } from '../../domain/format/formatMeasurement';
import { formatRemainingTime } from '../../domain/format/formatTime';
import type { ImportJob } from '../../storage/import/importJob';
import type { ImportOutcome } from '../../storage/import/importListedEvent';

type JobText = { title: string; message: string };

export function describeImportJob(job: ImportJob): JobText {
  if (job.status === 'running') return describeProgress(job);
  const importedCount = job.importedEventIds.length;
  if (job.status === 'completed') {
    return {
      title:
        importedCount === 0
          ? 'Nothing was imported'
          : `${formatCount(importedCount, 'event')} ${job.mode === 'copy' ? 'copied' : 'added'}`,
      message: hasImportProblems(job) ? 'Some footage needs your attention.' : 'Ready to watch.',
    };
  }
  const keptText =
    importedCount === 0
      ? 'No event was finished.'
      : `${formatInteger(importedCount)} of ${formatCount(job.eventCount, 'event')} ${importedCount === 1 ? 'is' : 'are'} in your library.`;
  if (job.status === 'cancelled') return { title: 'Import stopped', message: keptText };
  const { title, message } = describeFailure(job.errorCode, job.sourceKind);
  return { title, message: `${message} ${keptText}` };
}

export function hasImportProblems(job: ImportOutcome): boolean {
  return (
    job.skippedEvents.length + job.damagedClipCount + job.encryptedClipCount + job.unreadableClipCount > 0
  );
}

export function getImportFraction(job: ImportJob): number {
  return job.mode === 'copy' && job.totalBytes > 0
    ? job.transferredBytes / job.totalBytes
    : job.finishedEventCount / Math.max(job.eventCount, 1);
}

function describeProgress(job: ImportJob): JobText {
  const positionText = `${formatInteger(Math.min(job.finishedEventCount + 1, job.eventCount))} of ${formatCount(job.eventCount, 'event')}`;
  if (job.mode === 'link')
    return { title: `Adding ${positionText}`, message: 'Nothing is copied to this phone.' };
  if (job.totalBytes === 0) return { title: `Copying ${positionText}`, message: 'Keep the app open.' };
  const sizeText = `${formatByteSize(job.transferredBytes)} of ${formatByteSize(job.totalBytes)}`;
  return {
    title: `Copying ${positionText}`,
    message: job.remainingMs === null ? sizeText : `${sizeText} · ${formatRemainingTime(job.remainingMs)}`,
  };
}

function describeFailure(errorCode: StorageErrorCode | null, sourceKind: ImportJob['sourceKind']): JobText {
  if (errorCode === 'diskFull')
    return { title: 'This phone is out of storage', message: 'Free up some space, then continue.' };
  if (errorCode === 'accessDenied')
    return { title: 'Access was refused', message: 'Choose the source again to continue.' };
  if (errorCode !== 'sourceUnavailable' && errorCode !== 'notFound') {
    return {
      title: 'The import failed',
      message: "A file couldn't be read or saved. Check the connection, then continue.",
    };
  }
  return sourceKind === 'drive'
    ? { title: 'The drive was unplugged', message: 'Plug it back in, then continue.' }
    : { title: 'The connection was lost', message: 'Check your network, then continue.' };
}
