import { formatCount } from '../../../domain/format/formatMeasurement';
import type { SyncStatus } from '../../../storage/sync/syncStatus';

type SyncStatusText = { title: string; message: string };

function describeUnsentChanges(unsentCount: number): string {
  return unsentCount > 0 ? `${formatCount(unsentCount, 'change')} waiting. ` : '';
}

export function describeSyncStatus(
  status: SyncStatus,
  formatInstant: (epochMs: number) => string,
): SyncStatusText {
  switch (status.type) {
    case 'off':
      return { title: 'Off', message: 'Annotations and templates stay on this phone.' };
    case 'unlinked':
      return {
        title: 'This device was unlinked',
        message: 'Your annotations and templates are still here. Turn on cloud sync to link it again.',
      };
    case 'syncing':
      return { title: 'Syncing…', message: 'This usually takes a moment.' };
    case 'upToDate':
      return { title: 'Up to date', message: formatInstant(status.lastSyncedAt) };
    case 'offline':
      return {
        title: 'Offline',
        message: `${describeUnsentChanges(status.unsentCount)}Sync continues when you're online.`,
      };
    case 'backendFailed':
      return {
        title: "Can't reach the server",
        message: `${describeUnsentChanges(status.unsentCount)}The app keeps trying.`,
      };
    case 'storageFailed':
      return { title: "Can't save changes", message: 'Free up some space on this phone.' };
    case 'rejected':
      return {
        title: `${formatCount(status.rejectedCount, 'item')} not synced`,
        message:
          'The server refused to store them, so they stay on this phone. Everything else is up to date.',
      };
  }
}
